// Shows each notifying alert once, whether we learn of it from the push channel or from live data.
import { noticesFor } from '@tillsight/core/notices';
import { create } from 'zustand';
import { call } from '../sync/client';
import { onServerClock } from '../sync/connection';
import { restaurantPath } from '../sync/sources';
import { chime } from './chime';
import { system } from './system';

const BANNERS_SHOWN = 3;
const IDS_REMEMBERED = 5000;

export const useBanners = create(() => ({ banners: [] }));

export const dismissBanner = (id) =>
  useBanners.setState(({ banners }) => ({ banners: banners.filter((banner) => banner.id !== id) }));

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
  useBanners.setState({ banners: [] });
}

const cameWhileWatching = ({ receivedAt }) => Date.parse(receivedAt) >= onServerClock(watch.startedAt);

/** Announces a notice, unless it was announced before or arrived before the app was opened. */
export async function announce(notice) {
  const ids = [notice.id, ...notice.alertIds];
  if (!watch || ids.every((id) => watch.announcedIds.has(id)) || !cameWhileWatching(notice)) return;
  watch.announcedIds = new Set([...watch.announcedIds, ...ids].slice(-IDS_REMEMBERED));

  // Requests that await an answer keep their places, so that no other Approve slides under the owner's finger.
  const isAwaited = ({ decision }) => decision === 'pending';
  useBanners.setState(({ banners }) => ({
    banners: [
      ...[...banners, notice].filter(isAwaited),
      ...[notice, ...banners].filter((each) => !isAwaited(each)),
    ].slice(0, BANNERS_SHOWN),
  }));
  if (system.isInFront() || (await system.permission()) !== 'granted') await chime();
  else await system.show(notice, targetOf(notice));
}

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
