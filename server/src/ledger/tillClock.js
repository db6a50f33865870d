import { MINUTE_MS } from '@tillsight/core/limits';

const TOLERANCE_MS = 5 * MINUTE_MS;
const STEADY_WITHIN_MS = 30_000;
const STEADY_FOR_MS = 2 * MINUTE_MS;

/**
 * Updates what we believe of a till's clock from the latest time that one request states.
 * `offMs` is how far it is ahead (or behind, if negative), and 0 while it seems right.
 *
 * A time in the future, or a heartbeat's, speaks for itself. A time in the past may be a backlog, so it is
 * believed only once the till has lagged by the same amount for a while.
 */
export function judgeTillClock(known, { statedAt, isHeartbeat, now }) {
  const offMs = statedAt - now;
  if (Math.abs(offMs) <= TOLERANCE_MS) return { offMs: 0 };
  if (offMs > 0 || isHeartbeat) return { offMs };
  const isSteady = Math.abs(offMs - known.suspectedMs) <= STEADY_WITHIN_MS;
  if (!isSteady) return { offMs: known.offMs, suspectedMs: offMs, suspectedAt: now };
  return now - known.suspectedAt >= STEADY_FOR_MS ? { ...known, offMs } : known;
}
