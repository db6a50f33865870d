import { STALE_AFTER_MS } from '@tillsight/core/limits';
import { z } from 'zod';
import { orNotFound } from '../errors.js';
import { calendarOf } from '../ledger/calendar.js';

const uuid = z.guid();

export const isUuid = (text) => uuid.safeParse(text).success;

/**
 * A restaurant as reports see it: its row, its calendar, one "now", and a `select` whose SQL can use
 * `$restaurantId`.
 */
export function restaurantView({ clock, db }, row) {
  const calendar = calendarOf(row);
  const now = clock.now();
  const select = (sql, bind, transaction) => db.select(sql, { ...bind, restaurantId: row.id }, transaction);
  return { ...row, calendar, now, today: calendar.dayOf(now), select };
}

/** The ownership check. Another owner's id and a malformed one look the same as an unknown one. */
export async function ownedRestaurant(context, ownerId, id) {
  const row = isUuid(id) && (await context.db.Restaurant.findOne({ where: { id, ownerId } }));
  return restaurantView(context, orNotFound(row));
}

const TYPES_BY_KIND = {
  sales: ['bill_paid', 'bill_refunded'],
  openBills: ['bill_opened', 'bill_updated', 'bill_reopened'],
  alerts: ['bill_deleted', 'discount_requested', 'dish_removed', 'write_off'],
  expenses: ['expense_recorded'],
  cashReports: ['cash_reported'],
  cashMovements: ['cash_moved'],
  stock: ['stock_updated'],
  tables: ['table_updated'],
  shifts: ['shift_started'],
  closings: ['day_closed'],
  heartbeat: ['heartbeat'],
};

/** Which kinds of data the till has ever sent. A figure of a kind that never came is unknown, not zero. */
export const kindsSent = ({ sentTypes }) =>
  Object.fromEntries(
    Object.entries(TYPES_BY_KIND).map(([kind, types]) => [kind, types.some((type) => sentTypes[type])]),
  );

function statusOf({ lastEventAt, now }) {
  if (!lastEventAt) return 'waiting';
  return now - lastEventAt > STALE_AFTER_MS ? 'stale' : 'connected';
}

export const linkState = (restaurant) => ({
  status: statusOf(restaurant),
  lastEventAt: restaurant.calendar.timeText(restaurant.lastEventAt),
});

export function presentRestaurant(restaurant) {
  const { id, ownerId, name, currency, timeZone, dayStartHour, unreadAlerts, today, calendar, now } =
    restaurant;
  const utcOffset = calendar.timeText(now).slice(-6);
  const sent = kindsSent(restaurant);
  return {
    id,
    ownerId,
    name,
    currency,
    timeZone,
    utcOffset,
    dayStartHour,
    today,
    unreadAlerts,
    sent,
    ...linkState(restaurant),
  };
}
