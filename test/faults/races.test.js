import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import pg from 'pg';
import { createTill } from '../pos/till.js';
import { createTrade } from '../pos/trade.js';
import { caller, newRestaurant } from '../support/api.js';
import { assertHas, eventually } from '../support/checks.js';
import { startServer } from '../support/server.js';

const server = await startServer({ settings: { LOG_LEVEL: 'silent' } });
const twin = await startServer({ database: server.database, clock: server.clock });
after(() => twin.close().then(server.close));

const sale = (restaurant, id = randomUUID()) => restaurant.event('bill_paid', { id, total: 1 });

test('the same events sent to two processes at once are each accepted once', async () => {
  const [restaurant, trade] = [await newRestaurant(server), createTrade()];
  const events = trade.eventsOf('2026-06-10');
  const sendTo = ({ url }, batchSize) =>
    createTill({ url, code: restaurant.linkCode }).sendAll(events, batchSize);
  const results = (await Promise.all([sendTo(server, 15), sendTo(twin, 15), sendTo(twin, 40)])).flat();
  assert.equal(results.filter(({ status }) => status === 'accepted').length, events.length);
  assertHas(await restaurant.read('dashboard?date=2026-06-10'), trade.books('2026-06-10', ['2026-06-10']));
});

for (const route of ['POST /link-code', 'DELETE /']) {
  test(`under load, nothing is accepted on the old code once ${route} has answered`, async () => {
    const restaurant = await newRestaurant(server);
    const storedCount = async () =>
      (await server.database.query('SELECT FROM events WHERE restaurant_id = $1', [restaurant.id])).length;
    let accepted = 0;
    async function sell({ url }) {
      for (;;) {
        const { status } = await caller(url, restaurant.linkCode)('POST /events', sale(restaurant));
        if (status !== 200) return status;
        accepted += 1;
      }
    }
    const tills = Promise.all([server, twin, server, twin].map(sell));
    await eventually(() => assert.ok(accepted > 20));
    assert.ok((await restaurant.call(route)).status < 300);
    const atReply = await storedCount();
    assert.deepEqual(await tills, [401, 401, 401, 401]);
    assert.deepEqual([atReply, await storedCount()], Array(2).fill(route === 'DELETE /' ? 0 : accepted));
  });
}

test('an event that the database refuses fails no request that shared its transaction', async () => {
  await server.database.query("ALTER TABLE bills ADD CHECK (id <> 'poison')");
  const restaurants = [await newRestaurant(server), await newRestaurant(server)];
  const post = (_, index) =>
    restaurants[index % 2].post(sale(restaurants[0], index === 10 ? 'poison' : undefined));
  const replies = await Promise.all(Array.from({ length: 20 }, post));
  assert.deepEqual(
    replies.flatMap(({ status }, index) => (status === 200 ? [] : index)),
    [10],
  );
  assertHas(await restaurants[0].read('dashboard'), { revenue: '9.00' });
});

test('while one restaurant is locked, as for refiling, its till gets 503 and the others trade', async (t) => {
  const [locked, free] = [await newRestaurant(server), await newRestaurant(server)];
  const holder = new pg.Client(server.database.url);
  await holder.connect();
  t.after(() => holder.end());
  await holder.query(`BEGIN; SELECT FROM restaurants WHERE id = '${locked.id}' FOR UPDATE`);
  const order = [];
  await Promise.all(
    [locked, free].map(async (restaurant) => order.push((await restaurant.post(sale(restaurant))).status)),
  );
  assert.deepEqual(order, [200, 503]);
});
