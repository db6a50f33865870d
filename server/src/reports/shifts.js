import { amountText } from '@tillsight/core/money';
import { LONGEST_SHIFT_MS, shiftStatus } from '../ledger/shift.js';
import { allOf, cursorValue, keysetPage, pageQuery } from './paging.js';

/** How many are on duty in each role, the largest group first. */
export const rolesOnDuty = (restaurant) =>
  restaurant.select(
    `SELECT lower(role) AS role, count(*)::integer FROM shifts
     WHERE restaurant_id = $restaurantId AND end_at IS NULL AND start_at >= $since GROUP BY 1 ORDER BY 2 DESC, 1`,
    { since: new Date(restaurant.now - LONGEST_SHIFT_MS) },
  );

// A till may clock someone in again under the same id after a break, which moves the shift's start.
const FIRST_CLOCK_IN = `(SELECT min(at) FROM events
  WHERE (restaurant_id, kind, record_id) = (s.restaurant_id, 'shift', s.id))`;

/** Whether the till reported shifts around an instant, and yet none of this person's covers it. */
export async function wasOffTheClock(restaurant, staffName, at) {
  const [{ isCovered }] = await restaurant.select(
    `SELECT bool_or(lower(staff_name) = lower($staffName) AND (end_at IS NULL OR end_at >= $at) AND ${FIRST_CLOCK_IN} <= $at) AS is_covered
     FROM shifts s WHERE restaurant_id = $restaurantId AND start_at BETWEEN $at::timestamptz - interval '7 days' AND $at::timestamptz + interval '1 day'`,
    { staffName, at: new Date(at) },
  );
  return isCovered === false;
}

// The bills that each person's name is on, paid during their shift. Where two shifts overlap, the later has the bill.
async function salesByShift(restaurant, shifts) {
  if (shifts.length === 0) return new Map();
  const since = Math.min(...shifts.map(({ startAt }) => startAt));
  const rows = await restaurant.select(
    `WITH paid AS MATERIALIZED (
       SELECT id AS bill_id, lower(waiter_name) AS name, closed_at, total FROM bills
       WHERE restaurant_id = $restaurantId AND status = 'paid' AND date >= $sinceDate)
     SELECT id, sum(total) AS sales, count(*)::integer AS paid_bills FROM (
       SELECT DISTINCT ON (bill_id) id, total
       FROM shifts JOIN paid ON name = lower(staff_name) AND closed_at BETWEEN start_at AND coalesce(end_at, 'infinity')
       WHERE restaurant_id = $restaurantId AND start_at >= $since ORDER BY bill_id, start_at DESC, id DESC) credited
     GROUP BY id`,
    { since: new Date(since), sinceDate: restaurant.calendar.dayOf(since) },
  );
  return new Map(rows.map((row) => [row.id, row]));
}

const SHOWN = { open: 'end_at IS NULL', finished: '(end_at >= $dayStart AND end_at < $dayEnd)' };

export const shiftPage = pageQuery(cursorValue.instant, cursorValue.text);

/** Open shifts and those finished today, the latest clock-in first. */
export async function listShifts(restaurant, { status, limit, cursor }) {
  const { calendar, now, today } = restaurant;
  const shown = status ? SHOWN[status] : `(${SHOWN.open} OR ${SHOWN.finished})`;
  // Read first and sorted after: these are few, but a scan in sorted order would pass over all of history.
  const rows = await restaurant.select(
    `WITH shown AS MATERIALIZED (
       SELECT * FROM shifts WHERE ${allOf('restaurant_id = $restaurantId', shown, cursor && '(start_at, id) < ($startAt, $id)')})
     SELECT * FROM shown ORDER BY start_at DESC, id DESC LIMIT ${limit + 1}`,
    {
      ...calendar.boundsOf(today),
      startAt: cursor?.[0],
      id: cursor?.[1],
    },
  );
  const hasKnownEnd = (shift) => shiftStatus(shift, now) !== 'no_clock_out';
  const sales = await salesByShift(restaurant, rows.filter(hasKnownEnd));
  const present = (shift) => ({
    id: shift.id,
    restaurantId: restaurant.id,
    staffName: shift.staffName,
    role: shift.role,
    status: shiftStatus(shift, now),
    startAt: calendar.timeText(shift.startAt),
    endAt: calendar.timeText(shift.endAt),
    sales: hasKnownEnd(shift) ? amountText(sales.get(shift.id)?.sales ?? 0) : null,
    paidBills: sales.get(shift.id)?.paidBills ?? 0,
  });
  return keysetPage(rows, limit, ({ startAt, id }) => [startAt, id], present);
}
