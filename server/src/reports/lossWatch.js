import { amountText, sum } from '@tillsight/core/money';
import { addToDate } from '@tillsight/core/periods';
import { readDays } from './figures.js';
import { LOSS_MEASURES, lossEntries, lossTotal } from './losses.js';
import { compareWithTeam, STAFF_MEASURES } from './worthALook.js';

async function totalsOf(restaurant, range) {
  const days = await readDays(restaurant, range);
  const tradingDays = days.filter(({ paidBills }) => paidBills > 0).length;
  const revenue = sum(days.map((day) => day.revenue));
  const measures = {};
  for (const measure of LOSS_MEASURES) measures[measure] = await lossTotal(restaurant, measure, range);
  const total = sum(Object.values(measures).map(({ amount }) => amount));
  return { ...range, tradingDays, revenue: amountText(revenue), total: amountText(total), measures };
}

// A case counts for the bill's waiter and not for whoever signed it off, since managers sign for everyone.
async function staffOf(restaurant, range) {
  const cases = STAFF_MEASURES.map(
    (measure) =>
      `SELECT '${measure}', waiter_name, count(DISTINCT bill_id) FROM ${lossEntries(measure)} GROUP BY 2`,
  );
  const rows = await restaurant.select(
    `SELECT 'paid' AS measure, key AS name, sum(count)::integer AS count FROM daily_tallies
     WHERE restaurant_id = $restaurantId AND dimension = 'waiter' AND date BETWEEN $from AND $to AND count <> 0 GROUP BY 2
     UNION ALL ${cases.join(' UNION ALL ')} ORDER BY 2`,
    range,
  );
  const people = new Map();
  for (const { measure, name, count } of rows.filter((row) => row.name)) {
    const person = people.get(name.toLowerCase()) ?? { name, bills: 0, counts: {} };
    people.set(name.toLowerCase(), person);
    person.counts[measure] = (person.counts[measure] ?? 0) + Number(count);
    if (measure === 'paid' || measure === 'deletions') person.bills += Number(count);
  }
  return compareWithTeam([...people.values()]).sort((a, b) => b.worthALook - a.worthALook);
}

export async function lossWatch(restaurant, { days }) {
  const daysUpTo = (to) => ({ from: addToDate(to, 1 - days), to });
  const range = daysUpTo(restaurant.today);
  const [totals, previous, staff] = await Promise.all([
    totalsOf(restaurant, range),
    totalsOf(restaurant, daysUpTo(addToDate(range.from, -1))),
    staffOf(restaurant, range),
  ]);
  return { days, ...totals, previous, staff };
}
