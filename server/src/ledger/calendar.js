import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tillsight/core/limits';
import { addToDate } from '@tillsight/core/periods';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import memoize from 'lodash-es/memoize.js';
import { LRUCache } from 'lru-cache';
import { readTimestamp } from './timestamp.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const twoDigits = (number) => String(number).padStart(2, '0');
const dates = new LRUCache({
  max: 1000,
  memoMethod: (day) => new Date(day * DAY_MS).toISOString().slice(0, 10),
});
const dateOfWall = (wallMs) => dates.memo(Math.floor(wallMs / DAY_MS));

// Clocks only ever change on a quarter hour.
const QUARTER_HOUR_MS = 15 * MINUTE_MS;

/** Gives a zone's offset at an instant. dayjs is slow at this, so it is asked once for a day with no clock change. */
const offsetsOf = memoize((timeZone) => {
  const known = new LRUCache({
    max: 512,
    memoMethod: (ms) => dayjs(ms).tz(timeZone).utcOffset() * MINUTE_MS,
  });
  return (ms) => {
    const midnight = ms - (ms % DAY_MS);
    const offset = known.memo(midnight);
    return offset === known.memo(midnight + DAY_MS) ? offset : known.memo(ms - (ms % QUARTER_HOUR_MS));
  };
});

/** The one place where instants (milliseconds or Dates) and a restaurant's local days and hours meet. */
export const calendarOf = memoize(
  ({ timeZone, dayStartHour }) => {
    const offsetAt = offsetsOf(timeZone);
    const wallAt = (instant) => Number(instant) + offsetAt(Number(instant));

    // A repeated or skipped hour takes the offset from before the change.
    function instantOfWall(wallMs) {
      const offsets = [offsetAt(wallMs - DAY_MS), offsetAt(wallMs + DAY_MS)];
      return wallMs - (offsets.find((offset) => offsetAt(wallMs - offset) === offset) ?? offsets[0]);
    }

    const atHour = (date, hour) => instantOfWall(dayjs.utc(date).hour(hour).valueOf());
    const startOfDay = (date) => new Date(atHour(date, dayStartHour));

    return {
      atHour,
      boundsOf: (date) => ({ dayStart: startOfDay(date), dayEnd: startOfDay(addToDate(date, 1)) }),
      dayOf: (instant) => dateOfWall(wallAt(instant) - dayStartHour * HOUR_MS),
      hourOf: (instant) => Math.floor(wallAt(instant) / HOUR_MS) % 24,
      clockTimeOf: (instant) => new Date(wallAt(instant)).toISOString().slice(11, 16),
      sameTimeDaysBefore: (instant, days) => instantOfWall(wallAt(instant) - days * DAY_MS),

      instantOf(timestamp) {
        const { wallMs, offsetMs } = readTimestamp(timestamp);
        return offsetMs === null ? instantOfWall(wallMs) : wallMs - offsetMs;
      },

      /** ISO 8601 with the restaurant's offset, so that the app needs no zone rules. */
      timeText(instant) {
        if (instant == null) return null;
        const minutes = offsetAt(Number(instant)) / MINUTE_MS;
        const size = Math.abs(minutes);
        const offset = `${minutes < 0 ? '-' : '+'}${twoDigits(Math.floor(size / 60))}:${twoDigits(size % 60)}`;
        return new Date(wallAt(instant)).toISOString().replace(/(\.000)?Z$/, offset);
      },
    };
  },
  ({ timeZone, dayStartHour }) => `${timeZone} ${dayStartHour}`,
);
