import { amountText } from '@tillsight/core/money';
import { comparePeriods, presentPeriod } from './figures.js';
import { lossTotal } from './losses.js';

const TOP_DISHES = 10;

// Names that differ only in case are one name. An empty key is a name that the till did not send.
async function tallies(restaurant, dimension, { from, to }, limit = 'ALL') {
  const rows = await restaurant.select(
    `SELECT min(key) AS key, sum(amount) AS amount, sum(count)::float AS count
     FROM (SELECT key, sum(amount) AS amount, sum(count) AS count FROM daily_tallies
           WHERE restaurant_id = $restaurantId AND dimension = $dimension AND date BETWEEN $from AND $to
             AND (amount <> 0 OR count <> 0) GROUP BY key) spellings
     GROUP BY lower(key COLLATE "default") ORDER BY 2 DESC, 1 LIMIT ${limit}`,
    { dimension, from, to },
  );
  return rows.map(({ key, amount, count }) => ({ name: key || null, amount: amountText(amount), count }));
}

export async function revenueReport(restaurant, { period, date = restaurant.today }) {
  const compared = await comparePeriods(restaurant, period, date);
  const [paymentMethods, waiters, topDishes] = await Promise.all([
    tallies(restaurant, 'method', compared),
    tallies(restaurant, 'waiter', compared),
    tallies(restaurant, 'dish', compared, TOP_DISHES),
  ]);
  return { period, ...presentPeriod(compared), paymentMethods, waiters, topDishes };
}

export async function profitReport(restaurant, { period, date = restaurant.today }) {
  const compared = await comparePeriods(restaurant, period, date);
  const [expenseCategories, discounts, deletions, writeOffs] = await Promise.all([
    tallies(restaurant, 'expense', compared),
    ...['discounts', 'deletions', 'writeOffs'].map((measure) => lossTotal(restaurant, measure, compared)),
  ]);
  return { period, ...presentPeriod(compared), expenseCategories, discounts, deletions, writeOffs };
}
