import { MINUTE_MS } from '@tillsight/core/limits';
import { formatDate } from '@tillsight/core/periods';
import { counted } from '@tillsight/core/text';
import { hadTrade } from './chartBars';
import { LOSS_KINDS } from './kinds';
import { durationLabel } from './time';

export const capitalised = (text) => text.charAt(0).toUpperCase() + text.slice(1);

/** "last Friday" for a running period, "the Friday before" for a past one. */
export function previousName(period, { from, until }) {
  const name = period === 'day' ? formatDate(from, 'dddd') : period;
  return until ? `last ${name}` : `the ${name} before`;
}

/** "against €3,780.00 last Friday by 20:30" */
export function comparison(period, previous, figure) {
  if (!hadTrade(previous)) return `No sales ${previousName(period, previous)} to compare with`;
  if (previous.recordsFrom)
    return `Records start on ${formatDate(previous.recordsFrom, 'D MMM')}, too late to compare with ${previousName(period, previous)}`;
  const { until } = previous;
  const day =
    until &&
    { day: '', week: formatDate(until.date, 'ddd '), month: formatDate(until.date, 'D MMM, ') }[period];
  return `against ${figure} ${previousName(period, previous)}${until ? ` by ${day}${until.time}` : ''}`;
}

/** "no difference", "€5.00 short" or "€2.00 over". */
export function cashDifference(difference, money) {
  if (Number(difference) === 0) return 'no difference';
  return `${money(difference.replace('-', ''))} ${Number(difference) < 0 ? 'short' : 'over'}`;
}

/** "plus €8.00 of cash sales since", if there were any. */
export const cashSalesNote = (amount, money) =>
  Number(amount) !== 0 && `plus ${money(amount)} of cash sales since`;

/** "6 deletions in 212 bills; the rest of the team, 4 in 655" */
export const rateLine = ({ measure, count, bills, restCount, restBills }) =>
  `${counted(count, LOSS_KINDS[measure].noun)} in ${counted(bills, 'bill')}; ` +
  `the rest of the team, ${restCount.toLocaleString('en')} in ${restBills.toLocaleString('en')}`;

/** Each reason to doubt today's figures, as a sentence. */
export const doubtLines = (
  { awaitsNewCode, rejected, reusedIds, clockOffMinutes, closingDifference },
  money,
) =>
  [
    awaitsNewCode && 'Nothing arrives until your staff enter the new link code.',
    rejected > 0 && `${counted(rejected, 'message')} from the till couldn’t be read today.`,
    reusedIds > 0 && `${counted(reusedIds, 'message')} from the till looked like a repeat and didn’t count.`,
    clockOffMinutes !== 0 &&
      `The till’s clock is ${durationLabel(Math.abs(clockOffMinutes) * MINUTE_MS)} ${clockOffMinutes > 0 ? 'ahead' : 'behind'}.`,
    closingDifference &&
      `Revenue differs from the till’s closing total by ${money(closingDifference.replace('-', ''))}.`,
  ].filter(Boolean);
