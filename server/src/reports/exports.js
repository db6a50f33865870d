// CSV for the accountant. Each export is a column list and a generator, so that memory stays flat.
import { amountText, decimal } from '@tillsight/core/money';
import { addToDate } from '@tillsight/core/periods';
import { stringify } from 'csv-stringify';
import { addFigures, figuresOfRefunds, figuresOfSales, noFigures, profitOf } from '../ledger/day.js';
import { readDays } from './figures.js';
import { tableNamesOf } from './tables.js';

const ROWS_PER_READ = 1000;

// Amounts are marked as such, so that only text is guarded against being read as a formula.
const money = (value) => (value == null ? null : decimal(value));

/** The byte-order mark makes spreadsheets read the file as UTF-8. */
export const csvWriter = () =>
  stringify({
    bom: true,
    record_delimiter: 'windows',
    escape_formulas: true,
    quoted_match: /[;\t\r\n]/,
    cast: { object: (amount) => ({ value: amountText(amount), escape_formulas: false }) },
  });

const PAGE = `date <= $to ORDER BY 1, 2, 3 LIMIT ${ROWS_PER_READ}`;

async function* rowsOf(restaurant, { from, to }, sql) {
  let position = { date: from, at: new Date(0), id: '' };
  for (;;) {
    const rows = await restaurant.select(sql, { ...position, to });
    yield* rows;
    if (rows.length < ROWS_PER_READ) return;
    const { date, at, id } = rows.at(-1);
    position = { date, at: new Date(at), id };
  }
}

/** Every bill of the range, then every refund. The Revenue column adds up to the period's revenue. */
export async function* billRows(restaurant, range) {
  const tableNames = await tableNamesOf(restaurant);
  function row(record, status, contribution = {}) {
    const { revenue, tax, costOfGoods } = addFigures(noFigures(), contribution);
    return [
      ...[
        record.date,
        restaurant.calendar.clockTimeOf(record.at),
        record.number,
        status,
        tableNames.get(record.tableId),
      ],
      ...[record.staffName, record.guests, record.paymentMethod],
      ...[record.total, record.discountTotal, record.tip, revenue, tax, costOfGoods].map(money),
      record.id,
    ];
  }

  yield 'Date,Time,Bill,Status,Table,Staff,Guests,Payment,Total,Discount,Tip,Revenue,Tax,Cost of goods,Id'.split(
    ',',
  );
  const bills = `SELECT date, listed_at AS at, id, number, status, table_id, waiter_name AS staff_name, guests, payment_method,
      total, discount_total, tip, tax, cost_of_goods, merged_into_id, 0 AS without_lines
    FROM bills WHERE restaurant_id = $restaurantId AND (date, listed_at, id) > ($date, $at, $id) AND ${PAGE}`;
  for await (const bill of rowsOf(restaurant, range, bills)) {
    yield row(
      bill,
      bill.mergedIntoId ? 'merged' : bill.status,
      bill.status === 'paid' ? figuresOfSales(bill) : {},
    );
  }
  const refunds = `SELECT date, at, id, staff_name, amount, -amount AS total, tax, cost,
      (SELECT number FROM bills b WHERE (b.id, b.restaurant_id) = (r.bill_id, r.restaurant_id))
    FROM refunds r WHERE restaurant_id = $restaurantId AND NOT voided AND (date, at, id) > ($date, $at, $id) AND ${PAGE}`;
  for await (const refund of rowsOf(restaurant, range, refunds))
    yield row(refund, 'refund', figuresOfRefunds(refund));
}

/** One row for each day of the range. */
export async function* dayRows(restaurant, range) {
  yield 'Date,Revenue,Cost of goods,Expenses,Profit,Tax (in expenses),Refunds,Tips,Paid bills,Guests,Lines with no cost'.split(
    ',',
  );
  for (let { from } = range; from <= range.to; from = addToDate(from, ROWS_PER_READ)) {
    const [to] = [addToDate(from, ROWS_PER_READ - 1), range.to].sort();
    for (const day of await readDays(restaurant, { from, to })) {
      const amounts = [
        day.revenue,
        day.costOfGoods,
        day.expenses,
        profitOf(day),
        day.tax,
        day.refunds,
        day.tips,
      ];
      yield [day.date, ...amounts.map(money), day.paidBills, day.guests, day.uncostedLines];
    }
  }
}
