import { MINUTE_MS } from '@tillsight/core/limits';

const ISO_8601 =
  /^(\d{4})-?(\d\d)-?(\d\d)[T ]([01]\d|2[0-3]):?([0-5]\d)(?::?([0-5]\d)(?:[.,](\d{1,12}))?)? ?(?:(Z)|([+-])([01]\d)(?::?([0-5]\d))?)?$/i;

/**
 * Reads a till's time into what its wall clock showed (as if that were UTC) and its offset, if it states one.
 * Gives `null` for any other spelling, and for a day that does not exist, which `Date.parse` would roll over.
 */
export function readTimestamp(text) {
  const match = ISO_8601.exec(text);
  if (!match) return null;
  const [, year, month, day, hour, minute, second = 0, fraction = '', utc, sign, hoursOff, minutesOff = 0] =
    match;
  const wallMs = Date.UTC(year, month - 1, day, hour, minute, second, fraction.padEnd(3, '0').slice(0, 3));
  const wall = new Date(wallMs);
  if (wall.getUTCMonth() !== month - 1 || wall.getUTCFullYear() !== Number(year)) return null;
  if (!sign) return { wallMs, offsetMs: utc ? 0 : null };
  return { wallMs, offsetMs: Number(`${sign}1`) * (hoursOff * 60 + Number(minutesOff)) * MINUTE_MS };
}
