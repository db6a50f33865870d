import { amountText, decimal, sum } from '@tillsight/core/money';
import { kindsSent } from '../restaurants/view.js';
import { allOf, cursorValue, keysetPage, pageQuery } from './paging.js';

// Someone who counts again within a quarter of an hour corrects their own count.
const OWN_COUNTS = `cash_reports o WHERE (o.restaurant_id, o.register_id) = (r.restaurant_id, r.register_id)
  AND r.counted AND o.counted AND o.staff_name IS NOT DISTINCT FROM r.staff_name
  AND o.at BETWEEN r.at - interval '15 min' AND r.at + interval '15 min'`;

const IS_RECOUNTED = `EXISTS (SELECT FROM ${OWN_COUNTS} AND o.at > r.at)`;

/**
 * SQL for what report `r` should have said. There is nothing to expect of a count that was corrected, nor until
 * the register has had a movement, and a difference would be a false one.
 */
export const EXPECTED_CASH = `(
  SELECT r.expected - (SELECT coalesce(sum(o.amount - o.expected), 0) FROM ${OWN_COUNTS} AND o.at < r.at
    HAVING count(*) = count(o.expected)) AS expected
  FROM events e WHERE (e.restaurant_id, e.record_id) = (r.restaurant_id, r.register_id)
    AND e.type = 'cash_moved' AND e.at <= r.at AND NOT ${IS_RECOUNTED} ORDER BY e.at LIMIT 1)`;

const REPORT_COLUMNS = `r.*, ${EXPECTED_CASH}, ${IS_RECOUNTED} AS recounted`;

function present(restaurant, { id, registerId, at, amount, counted, recounted, staffName, expected }) {
  return {
    id,
    registerId,
    occurredAt: restaurant.calendar.timeText(at),
    amount: amountText(amount),
    counted,
    recounted,
    staffName,
    expected: amountText(expected),
    difference: expected === null ? null : amountText(decimal(amount).minus(expected)),
  };
}

const LAST_REPORTS = `cash_states s JOIN cash_reports r ON (r.id, r.restaurant_id) = (s.report_id, s.restaurant_id)
  WHERE s.restaurant_id = $restaurantId`;

const takingsSql = (method) => `SELECT coalesce(sum(amount), 0) FROM daily_tallies
  WHERE restaurant_id = $restaurantId AND dimension = 'method' AND key = '${method}'`;

async function cashSalesAfter(restaurant, at) {
  const [{ amount }] = await restaurant.select(
    `SELECT coalesce(sum(cash_taken), 0) + (${takingsSql('cash')} AND date > $date) AS amount FROM bills
     WHERE restaurant_id = $restaurantId AND date = $date AND listed_at > $at AND status = 'paid'`,
    { date: restaurant.calendar.dayOf(at), at: new Date(at) },
  );
  return amountText(amount);
}

/** The registers now. `cashSalesSince` is given only for a till that reports balances and no movements. */
export async function cashNow(restaurant) {
  const rows = await restaurant.select(
    `SELECT ${REPORT_COLUMNS}, s.amount AS balance FROM ${LAST_REPORTS} ORDER BY s.register_id <> 'main', s.register_id`,
  );
  if (rows.length === 0) return { cash: null, registers: [], cashSalesSince: null };
  return {
    cash: amountText(sum(rows.map(({ balance }) => balance))),
    registers: rows.map((row) => ({
      id: row.registerId,
      amount: amountText(row.balance),
      movedSince: amountText(row.movedAfter),
      lastReport: present(restaurant, row),
    })),
    cashSalesSince: kindsSent(restaurant).cashMovements
      ? null
      : await cashSalesAfter(restaurant, Math.max(...rows.map(({ at }) => at))),
  };
}

const MOST_COUNTS = 200;

export async function cashCountsOn(restaurant, date) {
  const rows = await restaurant.select(
    `SELECT ${REPORT_COLUMNS} FROM cash_reports r WHERE restaurant_id = $restaurantId AND date = $date AND counted
     ORDER BY at DESC, id LIMIT ${MOST_COUNTS}`,
    { date },
  );
  return rows.map((row) => present(restaurant, row));
}

export async function cashReport(restaurant, { date = restaurant.today }) {
  const [now, counts, [{ takings, unknown }]] = await Promise.all([
    cashNow(restaurant),
    cashCountsOn(restaurant, date),
    restaurant.select(
      `SELECT (${takingsSql('cash')} AND date = $date) AS takings,
         (${takingsSql('unknown')} AND date = $date) AS unknown`,
      { date },
    ),
  ]);
  return { date, ...now, counts, cashTakings: amountText(takings), takingsWithNoMethod: amountText(unknown) };
}

export const movementPage = pageQuery(cursorValue.instant, cursorValue.text);

/** A register's movements on a `date`, or else since its last report, newest first. */
export async function listMovements(restaurant, { registerId, date, withoutSales, limit, cursor }) {
  const where = allOf(
    "(restaurant_id, kind, record_id) = ($restaurantId, 'register', $registerId) AND type = 'cash_moved'",
    date
      ? 'at >= $dayStart AND at < $dayEnd'
      : `at > (SELECT r.at FROM ${LAST_REPORTS} AND s.register_id = $registerId)`,
    withoutSales && "data->>'kind' IS DISTINCT FROM 'sale'",
    cursor && '(at, id) < ($at, $id)',
  );
  const rows = await restaurant.select(
    `SELECT id, at, data FROM events WHERE ${where} ORDER BY at DESC, id DESC LIMIT ${limit + 1}`,
    {
      registerId,
      ...(date && restaurant.calendar.boundsOf(date)),
      at: cursor?.[0],
      id: cursor?.[1],
    },
  );
  return keysetPage(
    rows,
    limit,
    ({ at, id }) => [at, id],
    ({ id, at, data }) => ({
      id,
      occurredAt: restaurant.calendar.timeText(at),
      amount: amountText(data.amount),
      kind: data.kind ?? 'other',
      staffName: data.staffName ?? null,
      reason: data.reason ?? null,
    }),
  );
}
