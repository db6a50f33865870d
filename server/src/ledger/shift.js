import { HOUR_MS } from '@tillsight/core/limits';

/** A shift that has been open for longer is a forgotten clock-out. */
export const LONGEST_SHIFT_MS = 16 * HOUR_MS;

/** A shift after its events in order, or `null` while only its clock-out is known. */
export function foldShift(events) {
  let shift = { startAt: null, endAt: null };
  for (const { type, at, data } of events) {
    if (type === 'shift_ended') shift.endAt = at;
    else if (shift.startAt && shift.endAt) shift = { ...shift, ...data, startAt: at, endAt: null };
    else shift = { ...shift, ...data, startAt: shift.startAt ?? at };
  }
  return shift.startAt && { ...shift, endAt: shift.endAt && Math.max(shift.startAt, shift.endAt) };
}

export function shiftStatus({ startAt, endAt }, now) {
  if (endAt) return 'finished';
  return now - startAt > LONGEST_SHIFT_MS ? 'no_clock_out' : 'on_duty';
}
