// The test owner and two sample restaurants, made through the real API.
import { randomBytes } from 'node:crypto';
import { catchUp, newMemory } from '../test/pos/live.js';
import { createTrade } from '../test/pos/trade.js';
import { VENUES } from '../test/pos/venues.js';
import { caller, ownerHandle, restaurantHandle, succeeds } from '../test/support/api.js';

const HISTORY_DAYS = 35;

const SAMPLES = [
  { venue: VENUES.grill, timeZone: 'Europe/Berlin', leftUnread: 3 },
  { venue: VENUES.cafe, timeZone: 'Europe/Lisbon', leftUnread: 1 },
];

/** Signs in with `state.login`. If that no longer works, as on a new database, it signs up a new owner. */
async function testOwner(server, state) {
  const call = caller(server.url);
  let reply = state.login && (await call('POST /sessions', state.login));
  for (let attempt = 1; reply?.status !== 201; attempt += 1) {
    state.login = {
      email: `owner${attempt > 1 ? attempt : ''}@example.com`,
      password: randomBytes(8).toString('hex'),
    };
    state.restaurants = {};
    reply = await call('POST /accounts', state.login);
    if (reply.status !== 409) await succeeds(reply);
  }
  return ownerHandle(server, { ...state.login, ...reply.body });
}

/** Links the samples if need be, and sends their trade up to now. `state` is plain data to keep between runs. */
export async function prepareSamples(server, state, historyDays = HISTORY_DAYS) {
  const now = (server.clock ?? Date).now();
  const owner = await testOwner(server, state);
  const shops = [];
  for (const { venue, timeZone, leftUnread } of SAMPLES) {
    const trade = createTrade({ venue, timeZone, seed: venue.name });
    let saved = state.restaurants[venue.name];
    if (!saved || (await owner.call(`GET /restaurants/${saved.id}`)).status === 404) {
      const { id, linkCode } = await owner.link({ name: venue.name, timeZone });
      saved = state.restaurants[venue.name] = { id, linkCode, memory: newMemory(trade, historyDays, now) };
    } else if ((await caller(server.url, saved.linkCode)('POST /events', [])).status === 401) {
      Object.assign(saved, await succeeds(owner.call(`POST /restaurants/${saved.id}/link-code`)));
    }
    const restaurant = restaurantHandle(server, owner, saved);
    const shop = { restaurant, trade, till: restaurant.till, memory: saved.memory };
    await catchUp(shop, now);
    const { lastAlertSeq } = await restaurant.read('alerts?limit=1');
    await succeeds(restaurant.call('POST /read-marks', { upToSeq: Math.max(0, lastAlertSeq - leftUnread) }));
    shops.push(shop);
  }
  return shops;
}
