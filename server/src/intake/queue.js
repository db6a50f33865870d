import { isDatabaseUnavailable } from '../db/connect.js';
import { ApiError, unavailable } from '../errors.js';
import { commitRequests } from './commit.js';

// Small requests that wait together share a transaction. A large one, or one whose restaurant may be locked by
// another process, goes alone in a lane of its own so that it holds nobody up.
const LANES = { shared: 2, alone: 4 };
const SMALL_REQUEST = 20;
// A transaction costs as much as several events, so a second one starts only when enough are waiting for it.
const WORTH_ANOTHER_TRANSACTION = 12;
const MAX_SHARED_EVENTS = 500;
const MAX_WAITING_EVENTS = 50_000;

// Any other failure of a shared transaction may be one request's fault, so each is tried again alone.
const isFinal = (error) => error instanceof ApiError || (error && isDatabaseUnavailable(error));

export function createIntakeQueue(context) {
  const running = { shared: 0, alone: 0 };
  const busyRestaurants = new Set();
  let waiting = [];
  let unsettledEvents = 0;

  function takeFor(lane) {
    const taken = [];
    // A restaurant's requests keep their order, so that a stream of small ones can't starve a large one.
    const blocked = new Set(busyRestaurants);
    let room = lane === 'shared' ? MAX_SHARED_EVENTS : 1;
    waiting = waiting.filter((request) => {
      const { restaurantId } = request.till;
      if (request.lane !== lane || room <= 0 || blocked.has(restaurantId)) return blocked.add(restaurantId);
      taken.push(request);
      room -= request.size;
      return false;
    });
    return taken;
  }

  async function run(lane, requests) {
    const restaurantIds = requests.map(({ till }) => till.restaurantId);
    running[lane] += 1;
    for (const id of restaurantIds) busyRestaurants.add(id);

    const outcomes = await commitRequests(context, requests, { waitForLocks: lane === 'alone' }).catch(
      (error) => requests.map(() => ({ error })),
    );
    const again = [];
    requests.forEach((request, index) => {
      const { results, error } = outcomes[index];
      if (results) request.resolve(results);
      else if (lane === 'alone' || isFinal(error)) request.reject(error);
      else again.push({ ...request, lane: 'alone' });
    });

    waiting.unshift(...again);
    running[lane] -= 1;
    for (const id of restaurantIds) busyRestaurants.delete(id);
    startWhatCan();
  }

  function startWhatCan() {
    for (const lane of Object.keys(LANES)) {
      while (running[lane] < LANES[lane]) {
        if (lane === 'shared' && running.shared > 0 && waiting.length < WORTH_ANOTHER_TRANSACTION) break;
        const requests = takeFor(lane);
        if (requests.length === 0) break;
        run(lane, requests);
      }
    }
  }

  return {
    /** Resolves, after the commit, with a result for each of `items`, which come from `readEvent`. */
    async submit(till, items) {
      const size = Math.max(1, items.length);
      if (unsettledEvents + size > MAX_WAITING_EVENTS) throw unavailable();
      unsettledEvents += size;
      try {
        return await new Promise((resolve, reject) => {
          waiting.push({
            till,
            items,
            size,
            lane: size > SMALL_REQUEST ? 'alone' : 'shared',
            resolve,
            reject,
          });
          startWhatCan();
        });
      } finally {
        unsettledEvents -= size;
      }
    },
  };
}
