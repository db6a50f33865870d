import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caller, signUp } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();
const owner = await signUp(server);

test('a rejected event is a problem until it is sent corrected, and a reused id stays one', async () => {
  const restaurant = await owner.link();
  const event = restaurant.event('bill_paid', { id: 'b', total: '12.50' });
  await restaurant.post({ ...event, data: { id: 'b', total: '12,50' } });
  assertHas(await restaurant.read('connection'), { problems: [{ kind: 'rejected', field: 'data.total' }] });
  assertHas(await restaurant.read('dashboard'), { doubts: { rejected: 1, reusedIds: 0 } });
  await restaurant.post([event, event]);
  await restaurant.post(event);
  assertHas(await restaurant.read('connection'), { problems: [], sent: { sales: true, tables: false } });
  await restaurant.post({ ...event, data: { id: 'c', total: 3 } });
  assertHas(await restaurant.read('dashboard'), { revenue: '12.50', doubts: { rejected: 0, reusedIds: 1 } });
});

test('a batch that is too long is a problem until all its parts have come', async () => {
  const restaurant = await owner.link();
  const events = Array.from({ length: 1001 }, () => restaurant.event('cash_moved', { amount: 1 }));
  async function rejectedAfter(batch) {
    await restaurant.post(batch);
    return (await restaurant.read('dashboard')).doubts;
  }
  assertHas(await rejectedAfter(events), { rejected: 1 });
  assertHas(await rejectedAfter(events.slice(0, 500)), { rejected: 1 });
  assertHas(await rejectedAfter(events.slice(500)), { rejected: 0 });
  assertHas(await rejectedAfter(events), { rejected: 0, reusedIds: 0 });
});

test('the log is bounded, and a problem is listed for two weeks', async () => {
  const restaurant = await owner.link();
  await restaurant.post(Array.from({ length: 300 }, (_, id) => ({ id })));
  assert.equal((await restaurant.read('connection')).problems.length, 100);
  server.clock.set('2026-06-26T20:31:00+02:00');
  assertHas(await restaurant.read('connection'), { problems: [] });
});

test('a clock that is off is told from a backlog', async () => {
  const restaurant = await owner.link();
  async function offAfter(type, minutesOff) {
    await restaurant.send(
      type,
      { id: 'b' },
      new Date(server.clock.now() + minutesOff * 60_000).toISOString(),
    );
    server.clock.advanceMinutes(3);
    return (await restaurant.read('connection')).doubts.clockOffMinutes;
  }
  assert.deepEqual([await offAfter('bill_opened', -600), await offAfter('bill_opened', -300)], [0, 0]);
  assert.deepEqual([await offAfter('bill_opened', -60), await offAfter('bill_opened', -60)], [0, -60]);
  assert.deepEqual(
    [await offAfter('bill_opened', 5), await offAfter('bill_opened', 6), await offAfter('heartbeat', -9)],
    [0, 6, -9],
  );
});

test('each day is held against the till’s closing total', async () => {
  const restaurant = await owner.link();
  await restaurant.send('day_closed', { date: '2026-06-12', revenue: 30 });
  assertHas(await restaurant.read('dashboard'), { doubts: { closingDifference: '-30.00' } });
  await restaurant.send('bill_paid', { id: 'late', total: 30 });
  assertHas(await restaurant.read('connection'), {
    closings: [{ matches: true }],
    doubts: { closingDifference: null },
  });
});

test('a replaced link code is a doubt until the till uses the new one', async () => {
  const restaurant = await owner.link();
  await restaurant.send('heartbeat');
  const { linkCode } = (await restaurant.call('POST /link-code')).body;
  assertHas(await restaurant.read('dashboard'), { doubts: { awaitsNewCode: true } });
  await caller(server.url, linkCode)('POST /events', { type: 'heartbeat' });
  assertHas(await restaurant.read('dashboard'), { doubts: { awaitsNewCode: false } });
});
