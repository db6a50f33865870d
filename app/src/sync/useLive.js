// The live-data hook: the cache first, a poll while the screen is open, and a refetch when the feed signals.
import { useIsFocused } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { POLL_INTERVAL_MS } from '@tillsight/core/limits';
import { useCallback } from 'react';
import { useChanges } from './changeQueue';
import { useIsOffline } from './connection';
import { layOver } from './layOver';
import { useOwnerId } from './session';
import { cached, INBOX, queryOptions } from './sources';

// A row that moves between two reads can be on both pages.
const joinPages = ({ pages }) => ({
  ...pages[0],
  items: [...new Map(pages.flatMap(({ items }) => items).map((item) => [item.id, item])).values()],
});

const asShown = (data, changes) => layOver(data.pages ? joinPages(data) : data, changes, { isWaiting: true });

function useLiveOptions(source) {
  const changes = useChanges('waiting');
  const select = useCallback((data) => asShown(data, changes), [changes]);
  return { ...queryOptions(useOwnerId(), source), select, refetchInterval: POLL_INTERVAL_MS };
}

/** For what stands outside the screens, such as a banner. */
export const useLiveAnywhere = (source, options) => useQuery({ ...useLiveOptions(source), ...options });

export const useLive = (source, options) =>
  useLiveAnywhere(source, { subscribed: useIsFocused(), ...options });

/**
 * The same for an endless list. `data.items` has the pages read so far. Offline, a filter that was never read is
 * worked out from the saved list that it is `within`.
 */
export function useLiveList({ within, ...source }) {
  const query = useInfiniteQuery({ ...useLiveOptions(source), subscribed: useIsFocused() });
  const [isOffline, changes] = [useIsOffline(), useChanges('waiting')];
  const saved = isOffline && query.data === undefined && within && cached(within.source);
  if (!saved) return query;
  const whole = asShown(saved, changes);
  return { data: { ...whole, items: whole.items.filter(within.keeps) } };
}

/** Each restaurant's name and unread count, on any screen. Every badge reads this, so that they all agree. */
export const useInbox = (options) =>
  useLiveAnywhere(INBOX, { refetchInterval: false, refetchOnMount: false, ...options }).data?.restaurants;

export const useUnreadCount = (restaurantId) =>
  useInbox()?.find(({ id }) => id === restaurantId)?.unreadAlerts ?? 0;

export const totalUnread = (restaurants = []) =>
  restaurants.reduce((total, { unreadAlerts }) => total + unreadAlerts, 0);
