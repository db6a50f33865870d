import { amountText, quantityText } from '@tillsight/core/money';
import { searchKey } from '@tillsight/core/text';
import { findAlerts } from '../alerts/list.js';
import { orNotFound } from '../errors.js';
import { lineAmount } from '../ledger/bill.js';
import { billHistory } from './billHistory.js';
import { allOf, cursorValue, keysetPage, pageQuery } from './paging.js';
import { tableLabelSql, tableName, tableNamesOf } from './tables.js';

const COLUMNS = `b.*, ${tableLabelSql('b.table_id')},
  (SELECT number FROM bills m WHERE (m.id, m.restaurant_id) = (b.merged_into_id, b.restaurant_id)) AS merged_into_number`;

const presentBill = ({ calendar }, bill) => ({
  id: bill.id,
  restaurantId: bill.restaurantId,
  number: bill.number,
  tableId: bill.tableId,
  tableLabel: tableName(bill.tableId, bill.tableLabel),
  waiterName: bill.waiterName,
  guests: bill.guests,
  status: bill.status,
  total: amountText(bill.total),
  discountTotal: amountText(bill.discountTotal),
  tax: amountText(bill.tax),
  tip: amountText(bill.tip),
  paymentMethod: bill.paymentMethod,
  mergedInto: bill.mergedIntoId && { id: bill.mergedIntoId, number: bill.mergedIntoNumber },
  date: bill.date,
  openedAt: calendar.timeText(bill.openedAt),
  closedAt: calendar.timeText(bill.closedAt),
});

export const billPage = pageQuery(cursorValue.date, cursorValue.instant, cursorValue.text);

async function tablesMatching(restaurant, search) {
  return [...(await tableNamesOf(restaurant))]
    .filter(([, name]) => searchKey(name).includes(search))
    .map(([id]) => id);
}

/** Bills, newest first. With a date, `counts` has the number in each status. Today includes every open bill. */
export async function listBills(restaurant, { status, date, search, limit, cursor = [] }) {
  const [afterDate, afterTime, afterId] = cursor;
  const bind = {
    status,
    date,
    search,
    afterDate,
    afterTime,
    afterId,
    tableIds: search && (await tablesMatching(restaurant, search)),
  };
  const matching = allOf(
    'restaurant_id = $restaurantId',
    date && (date === restaurant.today ? "(date = $date OR status = 'open')" : 'date = $date'),
    search && '(strpos(search_key, $search) > 0 OR table_id = ANY($tableIds))',
  );
  const onPage = allOf(
    matching,
    status && 'status = $status',
    afterDate && '(date, listed_at, id) < ($afterDate, $afterTime, $afterId)',
  );
  const countOf = (name) => `count(*) FILTER (WHERE status = '${name}')::integer AS ${name}`;
  const [rows, counts] = await Promise.all([
    restaurant.select(
      `SELECT ${COLUMNS} FROM bills b WHERE ${onPage} ORDER BY date DESC, listed_at DESC, id DESC LIMIT ${limit + 1}`,
      bind,
    ),
    date &&
      restaurant.select(
        `SELECT ${['open', 'paid', 'deleted'].map(countOf)} FROM bills WHERE ${matching}`,
        bind,
      ),
  ]);
  const page = keysetPage(
    rows,
    limit,
    (bill) => [bill.date, bill.listedAt, bill.id],
    (bill) => presentBill(restaurant, bill),
  );
  return { ...page, counts: counts?.[0] };
}

const presentLine = (line) => ({
  id: line.lineId,
  billId: line.billId,
  dishName: line.dishName,
  qty: quantityText(line.qty),
  price: amountText(line.price),
  discountPct: quantityText(line.discountPct),
  amount: amountText(lineAmount(line)),
  removed: line.removed,
  productId: line.productId,
});

export async function readBill(restaurant, billId) {
  const ofBill = (table, order) =>
    restaurant.select(
      `SELECT * FROM ${table} WHERE (bill_id, restaurant_id) = ($billId, $restaurantId) ORDER BY ${order}`,
      { billId },
    );
  const [bill] = await restaurant.select(
    `SELECT ${COLUMNS} FROM bills b WHERE (id, restaurant_id) = ($billId, $restaurantId)`,
    { billId },
  );
  orNotFound(bill);
  const [lines, refunds, history, alerts] = await Promise.all([
    ofBill('bill_lines', 'position'),
    ofBill('refunds', 'at, id'),
    billHistory(restaurant, billId),
    findAlerts(restaurant, "ref_id = $billId AND type <> 'write_off'", { billId }),
  ]);
  return {
    ...presentBill(restaurant, bill),
    costOfGoods: amountText(bill.costOfGoods),
    uncostedLines: bill.uncostedLines,
    payments: (bill.payments ?? []).map(({ method, amount }) => ({ method, amount: amountText(amount) })),
    lines: lines.map(presentLine),
    refunds: refunds.map(({ id, amount, voided, at }) => ({
      id,
      amount: amountText(amount),
      voided,
      occurredAt: restaurant.calendar.timeText(at),
    })),
    history,
    alerts,
  };
}
