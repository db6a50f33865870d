import { queryClient, restaurantIdOf } from './cache';

const awaitingTurn = new WeakSet();

// A reply under way may predate the change, so another follows it. Cancelling it instead would, on a slow link
// to a busy restaurant, let no reply through at all.
async function refetchInTurn(query) {
  const fetch = () =>
    queryClient.refetchQueries({ predicate: (other) => other === query }, { cancelRefetch: false });
  if (query.state.fetchStatus === 'fetching') {
    if (awaitingTurn.has(query)) return;
    awaitingTurn.add(query);
    await fetch();
    awaitingTurn.delete(query);
  }
  await fetch();
}

/** Refetches what is on screen: all of it, or what may depend on one restaurant. */
export function refresh(restaurantId) {
  const predicate = (query) => !restaurantId || [undefined, restaurantId].includes(restaurantIdOf(query));
  return Promise.all(queryClient.getQueryCache().findAll({ type: 'active', predicate }).map(refetchInTurn));
}
