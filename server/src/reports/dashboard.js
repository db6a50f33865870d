import { amountText } from '@tillsight/core/money';
import { addToDate } from '@tillsight/core/periods';
import { listAlerts } from '../alerts/list.js';
import { kindsSent, linkState } from '../restaurants/view.js';
import { cashNow } from './cash.js';
import { doubtsToday } from './connection.js';
import { comparePeriods, isSmallHours, presentPeriod, readDays } from './figures.js';
import { lossTotal } from './losses.js';
import { lowStock } from './products.js';
import { rolesOnDuty } from './shifts.js';
import { readTables } from './tables.js';

const LATEST_ALERTS = 5;
const LOW_PRODUCTS_NAMED = 2;

export async function openBillsOf(restaurant) {
  const [{ count, value, oldest }] = await restaurant.select(
    `SELECT count(*)::integer, coalesce(sum(total), 0) AS value, min(opened_at) AS oldest
     FROM bills WHERE restaurant_id = $restaurantId AND status = 'open'`,
  );
  return { count, value: amountText(value), oldest };
}

async function revenueYesterday(restaurant, date) {
  if (date !== restaurant.today || !isSmallHours(restaurant)) return null;
  const yesterday = addToDate(date, -1);
  const [{ revenue }] = await readDays(restaurant, { from: yesterday, to: yesterday });
  return amountText(revenue);
}

/** One day's figures, and the state of the restaurant now. */
export async function dashboard(restaurant, { date = restaurant.today }) {
  const [day, yesterday, writeOffs, { oldest, ...openBills }, cash, tables, roles, low, alerts, doubts] =
    await Promise.all([
      comparePeriods(restaurant, 'day', date),
      revenueYesterday(restaurant, date),
      lossTotal(restaurant, 'writeOffs', { from: date, to: date }),
      openBillsOf(restaurant),
      cashNow(restaurant),
      readTables(restaurant),
      rolesOnDuty(restaurant),
      lowStock(restaurant, LOW_PRODUCTS_NAMED),
      listAlerts(restaurant, { limit: LATEST_ALERTS }),
      doubtsToday(restaurant),
    ]);
  const tablesThatAre = (wanted) => tables.filter(({ state }) => state === wanted).length;
  return {
    date,
    ...linkState(restaurant),
    ...presentPeriod(day),
    revenueYesterday: yesterday,
    writeOffs: writeOffs.amount,
    openBills,
    oldestOpenAt: restaurant.calendar.timeText(oldest),
    ...cash,
    tables: { occupied: tablesThatAre('occupied'), total: tables.length },
    reservedTables: tablesThatAre('reserved'),
    staffOnDuty: roles.reduce((total, { count }) => total + count, 0),
    rolesOnDuty: roles,
    lowStock: low.count,
    lowProducts: low.products.map(({ name }) => name),
    unreadAlerts: restaurant.unreadAlerts,
    latestAlerts: alerts.items,
    sent: kindsSent(restaurant),
    doubts,
  };
}
