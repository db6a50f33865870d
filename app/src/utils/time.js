// The server writes every time with the restaurant's offset, so its local date and time are read off the text.
import { MINUTE_MS } from '@tillsight/core/limits';
import { addToDate, formatDate, periodAround } from '@tillsight/core/periods';
import dayjs from 'dayjs';

export const clockTime = (time) => time.slice(11, 16);

const shortDate = (date, today, pattern = 'D MMM') =>
  formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? pattern : `${pattern} YYYY`);

/** "20:24", or "7 Jan, 20:24" when that is not today. */
export function timeLabel(time, today) {
  const date = time.slice(0, 10);
  return date === today ? clockTime(time) : `${shortDate(date, today)}, ${clockTime(time)}`;
}

/** "Today", "Yesterday" or "Wed 6 Jan". */
export const dayLabel = (date, today) =>
  ({ [today]: 'Today', [addToDate(today, -1)]: 'Yesterday' })[date] ?? shortDate(date, today, 'ddd D MMM');

export function periodLabel(period, date, today) {
  if (period === 'day') return `${date === today ? 'Today, ' : ''}${shortDate(date, today, 'ddd D MMM')}`;
  const { from, to } = periodAround(period, date);
  return period === 'week'
    ? `${formatDate(from, 'D MMM')} – ${shortDate(to, today)}`
    : formatDate(from, 'MMMM YYYY');
}

/** "50 min", "1 h 42 min" or "3 days". */
export function durationLabel(ms) {
  const minutes = Math.max(0, Math.floor(ms / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  if (hours >= 48) return `${Math.floor(hours / 24)} days`;
  return [hours > 0 && `${hours} h`, (minutes % 60 > 0 || hours === 0) && `${minutes % 60} min`]
    .filter(Boolean)
    .join(' ');
}

const offsetMs = (utcOffset) => -Date.parse(`1970-01-01T00:00:00${utcOffset}`);

/** An instant as a clock at `utcOffset` shows it, or as this device's does. */
export const localTimeAt = (ms, utcOffset = dayjs(ms).format('Z')) =>
  new Date(ms + offsetMs(utcOffset)).toISOString().slice(0, 19);

/** A restaurant's `HH:MM` on this device's clock. */
export const onDeviceClock = (time, { today, utcOffset }) =>
  dayjs(Date.parse(`${today}T${time}:00${utcOffset}`)).format('HH:mm');

export const hourLabel = (hour) => `${String(hour % 24).padStart(2, '0')}:00`;
