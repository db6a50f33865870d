// "Can I trust these figures?"
import { DAY_MS, MINUTE_MS } from '@tillsight/core/limits';
import { amountText, decimal } from '@tillsight/core/money';
import { kindsSent, linkState } from '../restaurants/view.js';

const DAYS_SHOWN = 14;

// A rejected event stops being a problem once the till has sent it again, corrected.
const OPEN_PROBLEMS = `intake_problems p WHERE restaurant_id = $restaurantId
  AND (kind <> 'rejected' OR (SELECT true FROM events e WHERE (e.id, e.restaurant_id) = (p.event_id, p.restaurant_id)) IS NULL)`;

const clockOffMinutes = ({ tillClock }) => Math.round(tillClock.offMs / MINUTE_MS);

async function readClosings(restaurant, limit) {
  const rows = await restaurant.select(
    `SELECT date, revenue AS till_revenue,
       coalesce((SELECT revenue FROM daily_summaries s WHERE (s.restaurant_id, s.date) = (c.restaurant_id, c.date)), 0) AS revenue
     FROM day_closings c WHERE restaurant_id = $restaurantId AND date <= $today ORDER BY date DESC LIMIT ${limit}`,
    { today: restaurant.today },
  );
  return rows.map(({ date, revenue, tillRevenue }) => ({
    date,
    revenue: amountText(revenue),
    tillRevenue: amountText(tillRevenue),
    difference: amountText(decimal(revenue).minus(tillRevenue)),
    matches: decimal(revenue).round(2).eq(decimal(tillRevenue).round(2)),
  }));
}

/** What may be making today's figures wrong. */
export async function doubtsToday(restaurant) {
  const [[counts], [closing]] = await Promise.all([
    restaurant.select(
      `SELECT count(*) FILTER (WHERE kind = 'rejected')::integer AS rejected,
         count(*) FILTER (WHERE kind = 'id_reused')::integer AS reused_ids
       FROM ${OPEN_PROBLEMS} AND at >= $dayStart`,
      restaurant.calendar.boundsOf(restaurant.today),
    ),
    readClosings(restaurant, 1),
  ]);
  const closingDifference =
    closing?.date === restaurant.today && !closing.matches ? closing.difference : null;
  // Replacing the code forgets the till's address, until an event comes on the new one.
  const awaitsNewCode = Boolean(restaurant.lastEventAt) && restaurant.lastAddress === null;
  return { ...counts, awaitsNewCode, clockOffMinutes: clockOffMinutes(restaurant), closingDifference };
}

export async function connectionReport(restaurant) {
  const [problems, closings, doubts] = await Promise.all([
    restaurant.select(
      `SELECT kind, event_id, event_type, field, message, times, at FROM ${OPEN_PROBLEMS} AND at >= $since
       ORDER BY at DESC, event_id`,
      { since: new Date(restaurant.now - DAYS_SHOWN * DAY_MS) },
    ),
    readClosings(restaurant, DAYS_SHOWN),
    doubtsToday(restaurant),
  ]);
  return {
    ...linkState(restaurant),
    sent: kindsSent(restaurant),
    doubts,
    closings,
    problems: problems.map((problem) => ({ ...problem, at: restaurant.calendar.timeText(problem.at) })),
  };
}
