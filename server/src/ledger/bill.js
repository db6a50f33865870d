import { decimal, ZERO } from '@tillsight/core/money';
import { paymentAfter } from './payment.js';

const COPIED_FIELDS = ['number', 'tableId', 'waiterName', 'guests', 'discountTotal', 'tax', 'tip'];
const NO_LINES = [];

const isBillEvent = ({ type }) => type.startsWith('bill_');

const newBill = ({ at, data }) => ({
  id: data.id,
  number: null,
  tableId: null,
  waiterName: null,
  guests: null,
  status: 'open',
  total: '0',
  discountTotal: null,
  tax: null,
  tip: null,
  paymentMethod: null,
  payments: null,
  lines: NO_LINES,
  mergedIntoId: null,
  openedAt: at,
  closedAt: null,
  lastEventAt: at,
});

/** The total that an event gives its bill, if any. Tills zero a voided bill, but the owner needs to know its worth. */
export const statedTotal = ({ type, data }) =>
  type === 'bill_deleted' && ZERO.eq(data.total ?? 0) ? null : (data.total ?? data.billTotal);

const STATUS_AFTER = {
  bill_reopened: 'open',
  bill_paid: 'paid',
  bill_merged: 'deleted',
  bill_deleted: 'deleted',
};

function applyBillEvent(known, event, calendar) {
  const { type, at, data } = event;
  const bill = known ? { ...known, lastEventAt: at } : newBill(event);
  for (const field of COPIED_FIELDS) if (data[field] !== undefined) bill[field] = data[field];
  if (data.lines !== undefined) bill.lines = data.lines ?? NO_LINES;
  if (data.openedAt !== undefined) bill.openedAt = data.openedAt && calendar.instantOf(data.openedAt);
  Object.assign(bill, paymentAfter(bill, event));
  bill.total = statedTotal(event) ?? bill.total;

  const status = STATUS_AFTER[type];
  if (!status) return bill;
  if (status !== bill.status) bill.closedAt = status === 'open' ? null : at;
  bill.status = status;
  bill.mergedIntoId = data.intoId ?? null;
  return bill;
}

function reduceLine(line, qtyLeft) {
  if (qtyLeft == null || ZERO.eq(qtyLeft)) return { ...line, removed: true };
  const canScale = line.amount != null && !ZERO.eq(line.qty);
  const amount = canScale ? decimal(line.amount).times(qtyLeft).div(line.qty).toFixed(2) : null;
  return { ...line, qty: qtyLeft, amount };
}

const removeDish = (bill, { lineId, qtyLeft, billTotal }) => ({
  ...bill,
  total: billTotal ?? bill.total,
  lines: bill.lines.map((line) => (lineId != null && line.id === lineId ? reduceLine(line, qtyLeft) : line)),
});

/**
 * Replays one bill's events, which are in order. Each step is `{ event, before, after }`, where the bill is
 * `null` until its first bill event. The row, the history, the alerts and the tables all come from these steps.
 */
export function billSteps(events, calendar) {
  let bill = null;
  return events.map((event) => {
    const before = bill;
    if (isBillEvent(event)) bill = applyBillEvent(bill, event, calendar);
    else if (bill && event.type === 'dish_removed') bill = removeDish(bill, event.data);
    if (bill) bill.openedAt ??= events.find(isBillEvent).at;
    return { event, before, after: bill };
  });
}

export const finalBill = (steps) => steps.at(-1)?.after ?? null;

/** When the bill last left each table, by closing or by moving while open: a Map from table id to instant. */
export function tablesLeft(steps) {
  const left = new Map();
  for (const { event, before, after } of steps) {
    if (!after || (before && before.status !== 'open')) continue;
    if (before?.tableId && before.tableId !== after.tableId) left.set(before.tableId, event.at);
    if (after.tableId && after.status !== 'open') left.set(after.tableId, event.at);
  }
  return left;
}

export function lineAmount({ amount, qty, price, discountPct }) {
  if (amount != null) return decimal(amount);
  const full = decimal(qty).times(price);
  return (discountPct == null ? full : full.minus(full.times(discountPct).div(100))).round(2);
}
