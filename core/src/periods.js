// Arithmetic on calendar dates (YYYY-MM-DD), which needs no zone.
import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc.js';

dayjs.extend(utc);

export const PERIODS = ['day', 'week', 'month'];
export const LOSS_WATCH_DAYS = [7, 30, 90];
export const FIRST_DATE = '2000-01-01';

export const formatDate = (date, pattern = 'YYYY-MM-DD') => dayjs.utc(date).format(pattern);

export const addToDate = (date, amount, unit = 'day') => formatDate(dayjs.utc(date).add(amount, unit));

export const daysBetween = (from, to) => dayjs.utc(to).diff(dayjs.utc(from), 'day');

export const datesOf = ({ from, to }) =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, day) => addToDate(from, day));

/** The first and last date of the day, week (from Monday) or month around `date`. */
export function periodAround(period, date) {
  const day = dayjs.utc(date);
  const from = period === 'week' ? addToDate(date, -((day.day() + 6) % 7)) : formatDate(day.startOf(period));
  return { from, to: addToDate(addToDate(from, 1, period), -1) };
}

/** The period to compare with. A day is held against the same weekday, since trade follows the week. */
export const periodBefore = (period, date) =>
  periodAround(period, addToDate(date, -1, period === 'month' ? 'month' : 'week'));
