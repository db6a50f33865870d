import { DAY_MS, HOUR_MS, MINUTE_MS } from '@tillsight/core/limits';
import dayjs from 'dayjs';
import timezone from 'dayjs/plugin/timezone.js';
import utc from 'dayjs/plugin/utc.js';
import memoize from 'lodash-es/memoize.js';
import { LRUCache } from 'lru-cache';
import { readTimestamp } from './timestamp.js';

dayjs.extend(utc);
dayjs.extend(timezone);

const twoDigits = (number) => String(number).padStart(2, '0');
const dateOfWall = (wallMs) => new Date(wallMs).toISOString().slice(0, 10);

/** Gives a zone's offset at an instant. Intl is slow, so it is asked once for a day on which clocks don't change. */
const offsetsOf = memoize((timeZone) => {
  const format = new Intl.DateTimeFormat('en', { timeZone, timeZoneName: 'longOffset' });
  const exactOffset = (ms) => {
    const [, sign = '+', hours = 0, minutes = 0] = /GMT(?:([+-])(\d\d):(\d\d))?/.exec(format.format(ms));
    return Number(`${sign}1`) * (hours * HOUR_MS + minutes * MINUTE_MS);
  };
  const atMidnight = new LRUCache({ max: 128, memoMethod: (day) => exactOffset(day * DAY_MS) });
  return (ms) => {
    const day = Math.floor(ms / DAY_MS);
    const offset = atMidnight.memo(day);
    return offset === atMidnight.memo(day + 1) ? offset : exactOffset(ms);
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

    const atHour = (date, hour) => dayjs.tz(`${date} ${twoDigits(hour)}:00`, timeZone).valueOf();

    return {
      atHour,
      startOfDay: (date) => atHour(date, dayStartHour),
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
