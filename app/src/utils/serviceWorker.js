import { HOUR_MS } from '@tillsight/core/limits';
import { Platform } from 'react-native';

export const APP_PATH = '/app';

const isTyping = () =>
  [...document.querySelectorAll('input:not([type=date], [type=time], [type=checkbox])')].some(
    ({ value }) => value,
  );

/**
 * Lets the browser build start offline. A new version installs itself, and takes over at the next start or when
 * the app is next out of sight with no form filled in.
 */
export async function installServiceWorker() {
  if (Platform.OS !== 'web' || process.env.NODE_ENV !== 'production' || !navigator.serviceWorker) return;
  const reloadIfUnseen = () => document.hidden && !isTyping() && location.reload();
  let isControlled = Boolean(navigator.serviceWorker.controller);
  navigator.serviceWorker.addEventListener('controllerchange', () => {
    if (isControlled) document.addEventListener('visibilitychange', reloadIfUnseen);
    isControlled = true;
  });
  const ignoreOffline = () => {};
  const registration = await navigator.serviceWorker
    .register(`${APP_PATH}/service-worker.js`)
    .catch(ignoreOffline);
  setInterval(() => registration?.update().catch(ignoreOffline), HOUR_MS);
}
