// CSV for the accountant. Each export yields its rows a page at a time, so that memory stays flat.
import { amountText, decimal } from '@tillsight/core/money';
import { addToDate } from '@tillsight/core/periods';
import { stringify } from 'csv-stringify/sync';
import { figuresOfRefunds, figuresOfSales, profitOf } from '../ledger/day.js';
import { readDays } from './figures.js';
import { tableNamesOf } from './tables.js';

const PAGE_ROWS = 500;

// Amounts are marked as such, so that only text is guarded against being read as a formula.
const money = (value) => (value == null ? null : decimal(value));

const CSV = {
  record_delimiter: 'windows',
  escape_formulas: true,
  quoted_match: /[;\t\r\n]/,
  cast: { object: (amount) => ({ value: amountText(amount), escape_formulas: false }) },
};

/** The byte-order mark makes spreadsheets read the file as UTF-8. */
export async function* asCsv(pages) {
  yield '\ufeff';
  for await (const rows of pages) yield stringify(rows, CSV);
}

const header = (names) => [names.split(',')];

// `sql` starts with the columns date, at and id, and reads on from `$date`, `$at` and `$id`.
async function* pagesOf(restaurant, { from, to }, sql, toRow) {
  let position = { date: from, at: new Date(0), id: '' };
  for (;;) {
    const rows = await restaurant.select(`${sql} AND date <= $to ORDER BY 1, 2, 3 LIMIT ${PAGE_ROWS}`, {
      ...position,
      to,
    });
    yield rows.map(toRow);
    if (rows.length < PAGE_ROWS) return;
    const { date, at, id } = rows.at(-1);
    position = { date, at: new Date(at), id };
  }
}

const BILLS = `SELECT date, listed_at AS at, id, number, table_id, waiter_name AS staff_name, guests, payment_method,
    CASE WHEN merged_into_id IS NULL THEN status ELSE 'merged' END AS status,
    total, discount_total, tip, tax, cost_of_goods, (line_count = 0)::integer AS without_lines
  FROM bills WHERE restaurant_id = $restaurantId AND (date, listed_at, id) > ($date, $at, $id)`;

const REFUNDS = `SELECT date, at, id, 'refund' AS status, staff_name, amount, -amount AS total, tax, cost,
    (SELECT number FROM bills b WHERE (b.id, b.restaurant_id) = (r.bill_id, r.restaurant_id))
  FROM refunds r WHERE restaurant_id = $restaurantId AND NOT voided AND (date, at, id) > ($date, $at, $id)`;

const FIGURES_BY_STATUS = { paid: figuresOfSales, refund: figuresOfRefunds };

/** Every bill of the range, then every refund. The Revenue column adds up to the period's revenue. */
export async function* billPages(restaurant, range) {
  const tableNames = await tableNamesOf(restaurant);
  function toRow(record) {
    const { date, at, number, status, tableId, staffName, guests, paymentMethod, id } = record;
    const { revenue, tax, costOfGoods } = FIGURES_BY_STATUS[status]?.(record) ?? {};
    const amounts = [
      record.total,
      record.discountTotal,
      record.tip,
      revenue ?? 0,
      tax ?? 0,
      costOfGoods ?? 0,
    ];
    const [time, table] = [restaurant.calendar.clockTimeOf(at), tableNames.get(tableId)];
    return [date, time, number, status, table, staffName, guests, paymentMethod, ...amounts.map(money), id];
  }
  yield header(
    'Date,Time,Bill,Status,Table,Staff,Guests,Payment,Total,Discount,Tip,Revenue,Tax,Cost of goods,Id',
  );
  yield* pagesOf(restaurant, range, BILLS, toRow);
  yield* pagesOf(restaurant, range, REFUNDS, toRow);
}

function dayRow(day) {
  const amounts = [day.revenue, day.costOfGoods, day.expenses, profitOf(day), day.tax, day.refunds, day.tips];
  return [
    day.date,
    ...amounts.map(money),
    day.paidBills,
    day.guests,
    day.uncostedLines,
    day.billsWithoutLines,
  ];
}

/** One row for each day of the range. */
export async function* dayPages(restaurant, range) {
  yield header(
    'Date,Revenue,Cost of goods,Expenses,Profit,Tax (in expenses),Refunds,Tips,Paid bills,Guests,Lines with no cost,Bills with no lines',
  );
  for (let { from } = range; from <= range.to; from = addToDate(from, PAGE_ROWS)) {
    const [to] = [addToDate(from, PAGE_ROWS - 1), range.to].sort();
    yield (await readDays(restaurant, { from, to })).map(dayRow);
  }
}
