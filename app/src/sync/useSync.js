import NetInfo from '@react-native-community/netinfo';
import { POLL_INTERVAL_MS } from '@tillsight/core/limits';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { io } from 'socket.io-client';
import { sendWaitingChanges } from './changeQueue';
import { useConnection } from './connection';
import { serverUrl } from './preferences';
import { refresh } from './refresh';
import { useSession } from './session';
import { revokeOldSignIns } from './signOut';

// NetInfo only prompts a retry, so it needn't ask an outside host whether we are online.
NetInfo.configure({ reachabilityShouldRun: () => false });

function openFeed(token) {
  const socket = io(serverUrl(), { auth: { token }, transports: ['websocket'], forceNew: true });
  socket.on('changed', ({ restaurantId }) => refresh(restaurantId));
  socket.on('connect', () => refresh());
  // The server cuts the feed of an ended sign-in, and the next request finds that out.
  socket.on('disconnect', (reason) => reason !== 'io client disconnect' && refresh());
  return socket;
}

/** Keeps the live feed open, and catches up after any time away. */
export function useSync() {
  const token = useSession((session) => session.token);
  useEffect(() => {
    const feed = token && openFeed(token);

    function sendWhatWaits() {
      if (feed && !feed.active) feed.connect();
      revokeOldSignIns();
      sendWaitingChanges();
    }
    function catchUp() {
      sendWhatWaits();
      refresh();
    }

    sendWhatWaits();
    const timer = setInterval(sendWhatWaits, POLL_INTERVAL_MS);
    const appState = AppState.addEventListener('change', (state) => state === 'active' && catchUp());
    const stopNetInfo = NetInfo.addEventListener(catchUp);
    const stopWatching = useConnection.subscribe(
      ({ isOffline }, before) => before.isOffline && !isOffline && sendWhatWaits(),
    );
    return () => {
      feed?.close();
      clearInterval(timer);
      appState.remove();
      stopNetInfo();
      stopWatching();
    };
  }, [token]);
}
