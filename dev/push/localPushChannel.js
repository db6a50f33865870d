import { call } from '@tillsight/app/src/sync/client';
import { Platform } from 'react-native';

const RETRY_MS = 2000;

let pushToken = null;
let wake = () => {};

const pause = () =>
  new Promise((resolve) => {
    wake = resolve;
    setTimeout(resolve, RETRY_MS);
  });

async function drainOutbox(handler, signal) {
  while (!signal.aborted) {
    const reply =
      pushToken &&
      (await call(`POST /dev/outbox/${pushToken}/drain`, undefined, { signal, timeout: 30_000 }).catch(
        () => null,
      ));
    if (reply) reply.items.forEach((alert) => handler(alert));
    else await pause();
  }
}

/** The app's half of the local PushChannel: it holds a request open on its outbox. */
export const localPushChannel = {
  async register(token) {
    await call('POST /devices', { pushToken: token, platform: Platform.OS });
    pushToken = token;
    wake();
  },

  onReceive(handler) {
    const receiving = new AbortController();
    drainOutbox(handler, receiving.signal);
    return () => {
      receiving.abort();
      pushToken = null;
    };
  },
};
