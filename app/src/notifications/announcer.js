// Shows each notifying alert once, whether we learn of it from the push channel or from live data.
import { noticesFor } from '@tillsight/core/notices';
import { call } from '../sync/client';
import { onServerClock } from '../sync/connection';
import { LATEST_ALERTS, restaurantPath } from '../sync/sources';
import { addBanner, clearBanners, dismissBanner } from './banners';
import { chime } from './chime';
import { system } from './system';

const IDS_REMEMBERED = 5000;

/** Where a tap on a notice leads. */
export const targetOf = ({ restaurantId, alertIds }) => ({
  restaurantId,
  alertId: alertIds.length === 1 ? alertIds[0] : undefined,
});

let watch = null;

export function startAnnouncing() {
  watch = { startedAt: Date.now(), announcedIds: new Set(), lastSeqs: new Map() };
}

export function stopAnnouncing() {
  watch = null;
  clearBanners();
}

const cameWhileWatching = ({ receivedAt }) => Date.parse(receivedAt) >= onServerClock(watch.startedAt);

async function showOnce(notice) {
  const ids = [notice.id, ...notice.alertIds];
  if (ids.every((id) => watch.announcedIds.has(id))) return;
  watch.announcedIds = new Set([...watch.announcedIds, ...ids].slice(-IDS_REMEMBERED));
  addBanner(notice);
  if (system.isInFront() || (await system.permission()) !== 'granted') await chime();
  else await system.show(notice, targetOf(notice));
}

/** Announces a notice, unless it was announced before or arrived before the app was opened. */
export const announce = async (notice) => watch && cameWhileWatching(notice) && showOnce(notice);

/** Announces what has arrived at a restaurant since the inbox last showed it. */
export async function announceNewAlerts(restaurant, isFirstLook) {
  const { id, lastAlertSeq } = restaurant;
  const current = watch;
  const afterSeq = current.lastSeqs.get(id) ?? (isFirstLook ? lastAlertSeq : 0);
  current.lastSeqs.set(id, Math.max(afterSeq, lastAlertSeq));
  if (lastAlertSeq <= afterSeq) return;

  const reply = await call(`GET ${restaurantPath(id, 'new-alerts')}?afterSeq=${afterSeq}`).catch(() => null);
  if (!reply) current.lastSeqs.set(id, afterSeq);
  if (!reply || current !== watch) return;
  const isNews = (alert) => !current.announcedIds.has(alert.id) && cameWhileWatching(alert);
  await Promise.all(noticesFor(restaurant, reply.items.filter(isNews).reverse()).map(announce));
}

/** Announces the requests that were already waiting when the app was opened. */
export async function announceWaitingRequests(restaurants) {
  const current = watch;
  const { items } = await call(`GET ${LATEST_ALERTS.path}`);
  for (const alert of items.filter(({ decision, mutedBy }) => decision === 'pending' && !mutedBy).reverse()) {
    const restaurant = restaurants.find(({ id }) => id === alert.restaurantId);
    if (restaurant && current === watch) await showOnce(noticesFor(restaurant, [alert])[0]);
  }
}

/** An alert that the owner has opened needs no announcing. */
export function skipAnnouncing({ id }) {
  watch?.announcedIds.add(id);
  dismissBanner(id);
}
