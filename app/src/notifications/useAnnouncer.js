import { POLL_INTERVAL_MS } from '@tillsight/core/limits';
import { useEffect, useRef } from 'react';
import { useIsOffline } from '../sync/connection';
import { usePreferences } from '../sync/preferences';
import { totalUnread, useInbox } from '../sync/useLive';
import {
  announce,
  announceNewAlerts,
  announceWaitingRequests,
  startAnnouncing,
  stopAnnouncing,
} from './announcer';
import { system } from './system';

// It only names this installation. It is no secret, since a device is reached only through its own sign-in.
function installationToken() {
  const token =
    usePreferences.getState().installationToken ??
    [1, 2, 3].map(() => Math.random().toString(36).slice(2)).join('');
  usePreferences.setState({ installationToken: token });
  return token;
}

// A system that refuses badges, or a server that is out of reach, is no reason to trouble the owner.
const ignore = () => {};

/** Watches all the owner's restaurants for as long as they are signed in. */
export function useAnnouncer(pushChannel) {
  const restaurants = useInbox({
    refetchInterval: POLL_INTERVAL_MS,
    refetchIntervalInBackground: true,
    refetchOnMount: true,
  });
  const isOffline = useIsOffline();
  const isFirstLook = useRef(true);

  useEffect(() => {
    startAnnouncing();
    const stopReceiving = pushChannel?.onReceive(announce);
    return () => {
      stopReceiving?.();
      stopAnnouncing();
      Promise.all([system.clear(), system.setBadge(0)]).catch(ignore);
    };
  }, [pushChannel]);

  useEffect(() => {
    if (!isOffline) pushChannel?.register(installationToken()).catch(ignore);
  }, [pushChannel, isOffline]);

  useEffect(() => {
    if (!restaurants) return;
    for (const restaurant of restaurants) announceNewAlerts(restaurant, isFirstLook.current);
    if (isFirstLook.current) announceWaitingRequests(restaurants).catch(ignore);
    isFirstLook.current = false;
    system.setBadge(totalUnread(restaurants)).catch(ignore);
  }, [restaurants, isOffline]);
}
