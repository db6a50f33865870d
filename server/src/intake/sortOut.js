import { isDeepStrictEqual } from 'node:util';
import { DAY_MS } from '@tillsight/core/limits';
import { invalid } from '../errors.js';
import { keyOf } from './filing/filing.js';

const EARLIEST_MS = Date.UTC(2000, 0, 1);

function timeError(at, now) {
  if (at < EARLIEST_MS) return invalid('occurredAt', 'The time is before 2000. Check the till’s clock.');
  return at > now + DAY_MS
    ? invalid('occurredAt', 'The time is over 24 hours ahead. Check the till’s clock.')
    : null;
}

const isSameEvent = (a, b) => a.type === b.type && a.at === b.at && isDeepStrictEqual(a.data, b.data);

function judge({ id, type, event, error }, restaurant, known, now) {
  const at = event?.occurredAt && restaurant.calendar.instantOf(event.occurredAt);
  if (type === 'heartbeat' && !error) return { status: 'accepted', at };

  const key = keyOf(restaurant, id);
  const earlier = id === null ? undefined : known.get(key);
  if (earlier) return { status: 'duplicate', isReused: !event || !isSameEvent(earlier, { ...event, at }) };

  const refusal = error ?? timeError(at, now);
  if (refusal) return { status: 'rejected', error: refusal };

  const fresh = {
    restaurant,
    id,
    type,
    occurredAt: event.occurredAt,
    at,
    sequence: event.sequence ?? 0,
    data: event.data,
  };
  known.set(key, fresh);
  return { status: 'accepted', at, fresh };
}

/**
 * Decides whether each item of each request is accepted, a duplicate or rejected, and gives a Map from request
 * to verdicts. A verdict's `fresh` is the event to store. The restaurant's lock keeps the known ids true.
 */
export async function sortOut(filing, requests) {
  const ids = requests.flatMap(({ restaurant, items }) =>
    items.filter(({ id }) => id !== null).map(({ id }) => ({ restaurant, id })),
  );
  const found = await filing.lookUp(
    ids,
    'SELECT type, at, data FROM events WHERE (id, restaurant_id) = (k.id, k.restaurant_id)',
  );
  const known = new Map(ids.map(({ restaurant, id }, index) => [keyOf(restaurant, id), found[index][0]]));
  return new Map(
    requests.map((request) => {
      const { restaurant, items } = request;
      const verdictOn = (item) => ({
        restaurant,
        id: item.id,
        type: item.type,
        ...judge(item, restaurant, known, filing.now),
      });
      return [request, items.map(verdictOn)];
    }),
  );
}
