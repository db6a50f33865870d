// A source is something to read from the server: `{ path, params, paging }`. Screens name theirs in api.js.
import { MAX_PAGE_SIZE } from '@tillsight/core/limits';
import { queryClient } from './cache';
import { read } from './read';
import { useSession } from './session';

const PAGE_SIZE = 30;

export const INBOX = { path: '/inbox' };
export const ACCOUNT = { path: '/account' };
export const SERVER = { path: '/server' };
export const LATEST_ALERTS = { path: '/latest-alerts' };
export const RESTAURANTS = { path: '/restaurants', paging: 'whole' };

export const restaurantPath = (restaurantId, ...parts) =>
  ['/restaurants', ...[restaurantId, ...parts].map(encodeURIComponent)].join('/');

async function readWhole(path, params, signal) {
  const items = [];
  let cursor;
  do {
    const page = await read(path, { ...params, limit: MAX_PAGE_SIZE, cursor }, signal);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { items };
}

export function queryOptions(ownerId, { path, params = {}, paging }) {
  const queryKey = [ownerId, path, params];
  if (paging !== 'endless')
    return { queryKey, queryFn: ({ signal }) => (paging ? readWhole : read)(path, params, signal) };
  return {
    queryKey,
    queryFn: ({ pageParam: cursor, signal }) => read(path, { ...params, limit: PAGE_SIZE, cursor }, signal),
    initialPageParam: null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  };
}

const optionsNow = (source) => queryOptions(useSession.getState().ownerId, source);

export const cached = (source) => queryClient.getQueryData(optionsNow(source).queryKey);

/** Puts a reply into the cache, in place of any older one still under way. */
export async function store(source, data) {
  const { queryKey } = optionsNow(source);
  await queryClient.cancelQueries({ queryKey, exact: true });
  queryClient.setQueryData(queryKey, data);
}

/** Reads a source into the cache, unless it was read in the last minute. */
export function warm(source) {
  const options = { ...optionsNow(source), staleTime: 60_000 };
  return source.paging === 'endless'
    ? queryClient.prefetchInfiniteQuery(options)
    : queryClient.prefetchQuery(options);
}
