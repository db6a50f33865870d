import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../pos/random.js';
import { caller, newRestaurant } from '../support/api.js';
import { eventually } from '../support/checks.js';
import { scratchDatabase } from '../support/database.js';
import { listenToFeed } from '../support/feed.js';
import { createClock, recordingChannel, startServer } from '../support/server.js';
import { startDatabaseRelay, startTcpServer } from './relay.js';
import { keepTrading, times } from './trading.js';

test('through cut connections and an outage, the server answers 503, loses nothing, and recovers with its feed', async (t) => {
  const [database, pushChannel, clock, random] = [
    await scratchDatabase(),
    recordingChannel(),
    createClock(),
    seededRandom('cuts'),
  ];
  const relay = await startDatabaseRelay(database.url);
  const start = () => startServer({ database, pushChannel, clock, settings: { DATABASE_URL: relay.url } });
  const [server, twin] = [await start(), await start()];
  t.after(() => Promise.all([server.close(), twin.close()]).then(relay.close).then(database.drop));

  const restaurant = await newRestaurant(server);
  const feed = await listenToFeed(t, twin, restaurant.owner);
  const till = keepTrading(restaurant, 'cuts');
  for (let cuts = 0; cuts < times(8, 100); cuts += 1) {
    await sleep(random.between(50, 400));
    relay.cut();
  }

  relay.isDown = true;
  relay.cut();
  for (const reply of [
    await restaurant.post({ type: 'heartbeat' }),
    await caller(server.url)('GET /health'),
    await restaurant.call('GET /dashboard'),
  ]) {
    assert.deepEqual([reply.status, reply.headers.get('retry-after')], [503, '2']);
  }
  await sleep(times(1000, 70_000));
  relay.isDown = false;

  const due = await till.finish();
  await eventually(async () => {
    clock.advanceMinutes(1);
    await server.runDueJobs();
    const pushed = pushChannel.sentFor(restaurant).flatMap(({ alert }) => alert.alertIds);
    assert.deepEqual(
      due.filter((id) => !pushed.includes(id)),
      [],
    );
  });

  // With no help from the test, the other process's feed and the push workers are back.
  const later = await restaurant.owner.link();
  await later.send('bill_deleted', { id: 'b' });
  await eventually(async () => {
    await later.send('heartbeat');
    assert.ok(feed.signals.some(({ restaurantId }) => restaurantId === later.id));
    assert.equal(pushChannel.sentFor(later).length, 1);
  });
});

test('intake goes on while the mail server and the push channel both hang', async (t) => {
  const smtp = await startTcpServer(() => {});
  const hanging = [];
  let isHung = true;
  const pushChannel = { send: () => isHung && new Promise((resolve) => hanging.push(resolve)) };
  const server = await startServer({ pushChannel, settings: { SMTP_URL: `smtp://127.0.0.1:${smtp.port}` } });
  t.after(() => {
    isHung = false;
    hanging.forEach((release) => release());
    smtp.close();
    return server.close();
  });

  const restaurant = await newRestaurant(server);
  await caller(server.url)('POST /sign-in-codes', { email: restaurant.owner.email });
  await restaurant.send('bill_deleted', { id: 'first' });
  await eventually(() => assert.ok(smtp.sockets.size > 0 && hanging.length > 0));
  for (let id = 0; id < 40; id += 1) await restaurant.send('bill_deleted', { id });
  assert.equal((await restaurant.read('dashboard')).unreadAlerts, 41);
});
