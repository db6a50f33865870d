import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { newRestaurant } from '../support/api.js';
import { eventually } from '../support/checks.js';
import { listenToFeed } from '../support/feed.js';
import { startServer } from '../support/server.js';

const server = await startServer();
const twin = await startServer({ database: server.database, clock: server.clock });
after(() => twin.close().then(server.close));

test('an owner’s sockets, on any process, hear of a change and of no figures; nobody else’s do', async (t) => {
  const [mine, theirs] = [await newRestaurant(server), await newRestaurant(server)];
  const feeds = [await listenToFeed(t, server, mine.owner), await listenToFeed(t, twin, mine.owner)];
  const stranger = await listenToFeed(t, twin, theirs.owner);
  await mine.send('bill_paid', { id: 'a', total: 1 });
  for (const { signals } of feeds)
    await eventually(() => assert.deepEqual(signals.at(-1), { restaurantId: mine.id }));
  assert.ok(stranger.signals.every(({ restaurantId }) => restaurantId !== mine.id));
  await assert.rejects(listenToFeed(t, server, { token: mine.linkCode }), /not_signed_in/);
});

test('a burst is coalesced without losing its last change', async (t) => {
  const restaurant = await newRestaurant(server);
  const { socket, signals } = await listenToFeed(t, server, restaurant.owner);
  const seen = [];
  socket.on('changed', () => seen.push(restaurant.read('dashboard')));
  await Promise.all(Array.from({ length: 60 }, (_, id) => restaurant.send('bill_paid', { id, total: 1 })));
  await eventually(async () => assert.equal((await seen.at(-1)).revenue, '60.00'));
  assert.ok(signals.length < 60);
});

test('an ended sign-in loses its feed, on another process too', async (t) => {
  const { owner } = await newRestaurant(server);
  const { socket } = await listenToFeed(t, twin, owner);
  await owner.call('DELETE /sessions/current');
  await eventually(() => assert.equal(socket.connected, false));
});

test('a till waiting on one process gets the answer given on another', async () => {
  const restaurant = await newRestaurant(server);
  const { id } = await restaurant.send('discount_requested', {
    billId: 'b',
    percent: 20,
    answerWithinSeconds: 60,
  });
  const waiting = fetch(`${twin.url}/events/${id}/decision?wait=25`, {
    headers: { authorization: `Bearer ${restaurant.linkCode}` },
  });
  const [alert] = await restaurant.readAll('alerts');
  await restaurant.call(`PUT /alerts/${alert.id}/decision`, { decision: 'approved' });
  assert.deepEqual(await (await waiting).json(), { decision: 'approved' });
});
