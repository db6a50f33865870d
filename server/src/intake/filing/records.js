import { DEFAULT_REGISTER } from '../../ledger/cash.js';
import { inOrder } from '../../ledger/order.js';
import { keyOf } from './filing.js';

const own = (kind) => (data) => [kind, data.id];
const ofBill = (data) => ['bill', data.billId];
const ofRegister = (data) => ['register', data.registerId ?? DEFAULT_REGISTER];

const RECORD_BY_TYPE = {
  bill_opened: own('bill'),
  bill_reopened: own('bill'),
  discount_requested: ofBill,
  dish_removed: ofBill,
  bill_updated: own('bill'),
  bill_paid: own('bill'),
  bill_refunded: own('refund'),
  bill_merged: own('bill'),
  bill_deleted: own('bill'),
  expense_recorded: own('expense'),
  cash_moved: ofRegister,
  cash_reported: ofRegister,
  write_off: (data) => ['product', data.productId],
  stock_updated: own('product'),
  table_updated: own('table'),
  shift_started: own('shift'),
  shift_ended: own('shift'),
  day_closed: (data) => ['day', data.date],
};

/** The `[kind, id]` of the record that an event concerns. */
export const recordOf = ({ type, data }) => RECORD_BY_TYPE[type](data);

/** The records to work out again, each `{ restaurant, id, fresh }`, where `fresh` are its events not yet stored. */
export function createTouchedRecords() {
  const kinds = {};
  return {
    touch(kind, restaurant, id) {
      const records = (kinds[kind] ??= new Map());
      const key = keyOf(restaurant, id);
      if (!records.has(key)) records.set(key, { restaurant, id, fresh: [] });
      return records.get(key);
    },
    ofKind: (kind) => [...(kinds[kind]?.values() ?? [])],
  };
}

/** SQL for `lookUp`: the stored events of the record of this kind. */
export const storedEventsSql = (kind) =>
  `SELECT id, type, at, sequence, data FROM events
   WHERE (restaurant_id, kind, record_id) = (k.restaurant_id, '${kind}', k.id)`;

/** Gives each record its `stored` events, and those with the fresh ones as `events`, both in order. */
export async function withEvents(filing, kind, records) {
  const found = await filing.lookUp(records, storedEventsSql(kind));
  return records.map((record, index) => ({
    ...record,
    stored: inOrder(found[index]),
    events: inOrder([...found[index], ...record.fresh]),
  }));
}

/** Gives each record its present `row` in a table, if it has one. */
export async function withRows(filing, table, records) {
  const found = await filing.lookUp(
    records,
    `SELECT * FROM ${table} WHERE (id, restaurant_id) = (k.id, k.restaurant_id)`,
  );
  return records.map((record, index) => ({ ...record, row: found[index][0] }));
}
