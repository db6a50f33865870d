import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { persistedStore } from './persistedStore';

/** Our own requests decide whether we are offline. */
export const useConnection = create(() => ({ isOffline: false }));

export const useIsOffline = () => useConnection((connection) => connection.isOffline);

// Roughly how far the server's clock is ahead, kept for the next start, and exactly, once it has answered.
const useClock = persistedStore('clock', { aheadMs: 0 });
const WORTH_KEEPING_MS = 30_000;
let serverAheadMs = null;

export function noteServerTime(ms) {
  serverAheadMs = ms - Date.now();
  if (Math.abs(serverAheadMs - useClock.getState().aheadMs) > WORTH_KEEPING_MS)
    useClock.setState({ aheadMs: serverAheadMs });
}

/** An instant of this device's clock, which may be wrong, on the server's. */
export const onServerClock = (deviceMs = Date.now()) =>
  deviceMs + (serverAheadMs ?? useClock.getState().aheadMs);

/** The server's time, for durations and countdowns. The caller is redrawn every `everyMs`. */
export function useNow(everyMs = 30_000) {
  useClock();
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return onServerClock();
}
