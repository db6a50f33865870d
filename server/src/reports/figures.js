// A span of days' figures, which the dashboard, the reports, the exports and the mail all read from here.
import { amountText } from '@tillsight/core/money';
import { addToDate, datesOf, daysBetween, periodAround, periodBefore } from '@tillsight/core/periods';
import {
  addFigures,
  averageBillOf,
  DAY_AMOUNTS,
  DAY_COUNTS,
  figuresOfExpenses,
  figuresOfRefunds,
  figuresOfSales,
  noFigures,
  profitOf,
} from '../ledger/day.js';

/** Until 06:00 a day has hardly begun, and the owner wants yesterday's figure too. */
export function isSmallHours({ calendar, now, dayStartHour }) {
  const hour = calendar.hourOf(now);
  return hour >= dayStartHour && hour < 6;
}

export const presentHours = (hourly) =>
  Array.from({ length: 24 }, (_, hour) => ({ hour, revenue: amountText(hourly?.[hour] ?? 0) }));

const presentFigures = (figures) => ({
  ...Object.fromEntries(DAY_AMOUNTS.map((name) => [name, amountText(figures[name])])),
  ...Object.fromEntries(DAY_COUNTS.map((name) => [name, figures[name]])),
  profit: amountText(profitOf(figures)),
  averageBill: amountText(averageBillOf(figures)),
});

/** One summary for each date of the range, also for those with no trade. */
export async function readDays(restaurant, range) {
  const rows = await restaurant.select(
    `SELECT *, hourly::text[] AS hourly FROM daily_summaries
     WHERE restaurant_id = $restaurantId AND date BETWEEN $from AND $to`,
    range,
  );
  const byDate = new Map(rows.map((row) => [row.date, row]));
  return datesOf(range).map((date) => byDate.get(date) ?? { date, ...noFigures() });
}

async function figuresAfter(restaurant, date, instant) {
  const total = async (columns, table, time) => {
    const where = `restaurant_id = $restaurantId AND date = $date AND ${time} > $instant`;
    return (
      await restaurant.select(`SELECT ${columns} FROM ${table} WHERE ${where}`, {
        date,
        instant: new Date(instant),
      })
    )[0];
  };
  const salesColumns = `sum(total) AS total, sum(cost_of_goods) AS cost_of_goods, sum(tax) AS tax, sum(tip) AS tip,
    count(*)::integer, sum(guests)::float AS guests, sum(uncosted_lines)::integer AS uncosted_lines,
    count(*) FILTER (WHERE line_count = 0)::integer AS without_lines`;
  return [
    figuresOfSales(await total(salesColumns, 'bills', "status = 'paid' AND listed_at")),
    figuresOfRefunds(
      await total(
        'sum(amount) AS amount, sum(tax) AS tax, sum(cost) AS cost',
        'refunds',
        'NOT voided AND at',
      ),
    ),
    figuresOfExpenses(await total('sum(amount) AS amount', 'expenses', 'at')),
  ];
}

/** The date of the restaurant's first sale, if that cuts a range of several days short. */
async function firstSaleWithin(restaurant, { from, to }) {
  if (from === to) return undefined;
  const [{ date }] = await restaurant.select(
    'SELECT min(date) AS date FROM daily_summaries WHERE restaurant_id = $restaurantId AND paid_bills > 0',
  );
  return from < date && date <= to ? date : undefined;
}

const totalOf = (days) => days.reduce((totals, day) => addFigures(totals, day), noFigures());

/**
 * The day, week or month around `date`, and the like period before it. While the period is still running,
 * the earlier one's totals stop at the same moment (`until`); its `days` are always whole.
 */
export async function comparePeriods(restaurant, period, date) {
  const { calendar, now, today } = restaurant;
  const [range, rangeBefore] = [periodAround(period, date), periodBefore(period, date)];
  const [days, daysBefore, recordsFrom] = await Promise.all([
    readDays(restaurant, range),
    readDays(restaurant, rangeBefore),
    firstSaleWithin(restaurant, rangeBefore),
  ]);
  const previous = {
    ...rangeBefore,
    days: daysBefore,
    totals: totalOf(daysBefore),
    until: null,
    recordsFrom,
  };

  const sameDay = addToDate(rangeBefore.from, daysBetween(range.from, today));
  if (range.from <= today && today <= range.to && sameDay <= rangeBefore.to) {
    const later = await figuresAfter(
      restaurant,
      sameDay,
      calendar.sameTimeDaysBefore(now, daysBetween(sameDay, today)),
    );
    const wholeDays = totalOf(daysBefore.filter((day) => day.date <= sameDay));
    previous.totals = later.reduce((totals, figures) => addFigures(totals, figures, -1), wholeDays);
    previous.until = { date: sameDay, time: calendar.clockTimeOf(now) };
  }
  return { ...range, days, totals: totalOf(days), previous };
}

/** A period from `comparePeriods`, with hours if it is one day long and with days otherwise. */
export const presentPeriod = ({ from, to, days, totals, until, recordsFrom, previous }) => ({
  from,
  to,
  until,
  recordsFrom,
  ...presentFigures(totals),
  ...(from === to
    ? { hourly: presentHours(days[0].hourly) }
    : {
        days: days.map((day) => ({
          date: day.date,
          revenue: amountText(day.revenue),
          profit: amountText(profitOf(day)),
        })),
      }),
  previous: previous && presentPeriod(previous),
});
