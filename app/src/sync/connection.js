import { useEffect, useState } from 'react';
import { create } from 'zustand';

/** Our own requests decide whether we are offline. */
export const useConnection = create(() => ({ isOffline: false }));

export const useIsOffline = () => useConnection((connection) => connection.isOffline);

let serverAheadMs = 0;

export function noteServerTime(ms) {
  serverAheadMs = ms - Date.now();
}

/** An instant of this device's clock, which may be wrong, on the server's. */
export const onServerClock = (deviceMs = Date.now()) => deviceMs + serverAheadMs;

/** The server's time, for durations and countdowns. The caller is redrawn every `everyMs`. */
export function useNow(everyMs = 30_000) {
  const [, setTick] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTick((tick) => tick + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return onServerClock();
}
