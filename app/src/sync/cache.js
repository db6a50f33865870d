import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { notifyManager, QueryClient } from '@tanstack/react-query';
import { persistQueryClientRestore, persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { forgetReplies } from './read';
import { useSession } from './session';

const QUERIES_KEPT = 120;
// Android can't read back a stored value of over 2 MB.
const CHARACTERS_STORED = 900_000;

/** Every key is `[ownerId, path, params]`, so nothing shows under another owner or restaurant. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: false, gcTime: Infinity, refetchOnWindowFocus: false },
  },
});

const queries = queryClient.getQueryCache();

export const restaurantIdOf = ({ queryKey: [, path] }) => path.split('/')[2];

// Main screens are kept before details and past days, and the recent before the old.
const isMainScreen = ({ queryKey: [, path, params] }) =>
  path.split('/').length <= 4 && !params.search && !params.date;
const byWorth = (a, b) => isMainScreen(b) - isMainScreen(a) || b.state.dataUpdatedAt - a.state.dataUpdatedAt;
const byRecency = (a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt;

function ranked(all) {
  const recent = [...all].sort(byRecency);
  return [...recent.slice(0, QUERIES_KEPT / 4), ...recent.slice(QUERIES_KEPT / 4).sort(byWorth)];
}

queries.subscribe(({ type }) => {
  if (type !== 'added') return;
  const unused = queries.findAll({
    type: 'inactive',
    fetchStatus: 'idle',
    predicate: ({ state }) => state.status !== 'pending',
  });
  for (const query of ranked(unused).slice(QUERIES_KEPT)) queries.remove(query);
});

function serialize(stored) {
  let room = CHARACTERS_STORED;
  const fitting = ranked(stored.clientState.queries).filter((query) => {
    const size = JSON.stringify(query).length;
    if (size > room) return false;
    room -= size;
    return true;
  });
  return JSON.stringify({ ...stored, clientState: { queries: fitting, mutations: [] } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: 'tillsight.cache', serialize });

export async function restoreCache() {
  const options = { queryClient, persister, buster: '1' };
  // A cache that can't be read is thrown away by the library, and the app starts without it.
  await persistQueryClientRestore({ ...options, maxAge: Infinity }).catch(() => {});
  // A failed refresh keeps its last data, which is just what an offline start needs.
  persistQueryClientSubscribe({
    ...options,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) => state.data !== undefined && state.error?.status !== 404,
    },
  });
}

export function clearCache() {
  queryClient.clear();
  forgetReplies();
  persister.removeClient();
}

useSession.subscribe(({ token }, before) => before.token && token !== before.token && clearCache());

/** Rewrites cached replies, without making them look newly read. */
export function editCached(predicate, edit) {
  for (const { queryKey, state } of queries.findAll({ predicate })) {
    if (state.data !== undefined)
      queryClient.setQueryData(queryKey, edit(state.data), { updatedAt: state.dataUpdatedAt });
  }
}

/** Drops what is kept of restaurants that no longer exist. */
export function forgetRestaurants(isGone) {
  editCached(
    (query) => !restaurantIdOf(query) && Boolean(query.state.data?.items),
    ({ items }) => ({ items: items.filter(({ id, restaurantId = id }) => !isGone(restaurantId)) }),
  );
  queryClient.removeQueries({
    type: 'inactive',
    predicate: (query) => Boolean(restaurantIdOf(query)) && isGone(restaurantIdOf(query)),
  });
}

export const watchCache = (listener) => queries.subscribe(notifyManager.batchCalls(listener));

/** When the oldest data on screen was read. Inside a restaurant, only that restaurant's data counts. */
export function oldestOnScreen() {
  const shown = queries.findAll({ type: 'active', predicate: ({ state }) => state.data !== undefined });
  const relevant = shown.some(restaurantIdOf) ? shown.filter(restaurantIdOf) : shown;
  return relevant.length ? Math.min(...relevant.map(({ state }) => state.dataUpdatedAt)) : null;
}
