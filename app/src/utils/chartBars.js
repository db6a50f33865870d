import { formatDate } from '@tillsight/core/periods';
import { hourLabel } from './time';

const FEWEST_HOURS = 10;

/** The hours from the first to the last with trade in any of `days`, in the day's order. */
export function tradingHours(days, dayStartHour) {
  const hours = Array.from({ length: 24 }, (_, index) => (index + dayStartHour) % 24);
  const hasTrade = (hour) => days.some((hourly) => Number(hourly[hour].revenue) !== 0);
  const first = Math.min(hours.some(hasTrade) ? hours.findIndex(hasTrade) : 11, 24 - FEWEST_HOURS);
  return hours.slice(first, Math.max(hours.findLastIndex(hasTrade) + 1, first + FEWEST_HOURS));
}

/** Whether a period had any sales, and so is worth comparing with. */
export const hadTrade = ({ hourly, days }) => (hourly ?? days).some(({ revenue }) => Number(revenue) !== 0);

/** The bars of a day report. */
export const hourBars = ({ hourly, previous }, dayStartHour) =>
  tradingHours([hourly, previous.hourly], dayStartHour).map((hour) => ({
    label: String(hour),
    name: `${hourLabel(hour)}–${hourLabel(hour + 1)}`,
    value: hourly[hour].revenue,
    previous: hadTrade(previous) ? previous.hourly[hour].revenue : undefined,
    isCurrent: Number(previous.until?.time.slice(0, 2)) === hour,
  }));

/** The bars of a week or month report, for its `revenue` or `profit`. */
export const dayBars = ({ period, days, previous }, figure, today, openDay) =>
  days.map((day, index) => ({
    label: formatDate(day.date, period === 'week' ? 'ddd' : 'D'),
    name: formatDate(day.date, 'ddd D MMM'),
    value: day[figure],
    previous:
      hadTrade(previous) && !(previous.days[index]?.date < previous.recordsFrom)
        ? previous.days[index]?.[figure]
        : undefined,
    isCurrent: day.date === today,
    onOpen: day.date <= today ? () => openDay(day.date) : undefined,
  }));
