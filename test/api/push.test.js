import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newRestaurant, signUp, succeeds } from '../support/api.js';
import { assertHas, eventually } from '../support/checks.js';
import { recordingChannel } from '../support/server.js';
import { serverForSuite } from '../support/suite.js';

const channel = recordingChannel();
const server = await serverForSuite({ pushChannel: channel });

const dueCount = async ({ id }) =>
  (
    await server.database.query('SELECT FROM alerts WHERE restaurant_id = $1 AND push_due_at IS NOT NULL', [
      id,
    ])
  ).length;

async function pushesOf(restaurant) {
  await eventually(async () => assert.equal(await dueCount(restaurant), 0));
  return channel.sentFor(restaurant);
}

/** Sends one critical event, and checks that it was pushed exactly when it was not muted. */
async function assertMuted(restaurant, mutedBy, ...event) {
  const { id } = await restaurant.send(...event);
  assertHas(
    (await restaurant.readAll('alerts')).find(({ eventId }) => eventId === id),
    { mutedBy, read: false },
  );
  assert.equal(
    (await pushesOf(restaurant)).filter(({ alert }) => alert.eventId === id).length,
    mutedBy ? 0 : 1,
  );
}

async function restaurantWith(settings) {
  const restaurant = await newRestaurant(server);
  await succeeds(restaurant.call('PATCH /settings', settings));
  return restaurant;
}

test('exactly at a threshold notifies, just below does not, and an unknown size does', async () => {
  const restaurant = await restaurantWith({ discountThresholdPct: 20, writeOffThreshold: '12,50' });
  await restaurant.send('bill_opened', { id: 'b', total: '50.00' });
  const discounts = [
    [{ percent: 20 }, null],
    [{ percent: 19.99 }, 'threshold'],
    [{ amount: 10 }, null],
    [{ amount: 9.99 }, 'threshold'],
    [{}, null],
    [{ billId: 'other', amount: 1 }, null],
  ];
  for (const [size, mutedBy] of discounts)
    await assertMuted(restaurant, mutedBy, 'discount_requested', { billId: 'b', ...size });
  for (const [amount, mutedBy] of [
    ['12.50', null],
    ['12.49', 'threshold'],
    [null, null],
  ]) {
    await assertMuted(restaurant, mutedBy, 'write_off', { productId: 'p', qty: 1, amount });
  }
});

test('quiet hours from 23:00 to 07:00', async () => {
  const restaurant = await restaurantWith({ quietStart: '23:00', quietEnd: '7:00' });
  for (const [time, isQuiet] of Object.entries({
    '22:59': false,
    '23:00': true,
    '00:30': true,
    '06:59': true,
    '07:00': false,
  })) {
    server.clock.set(`2026-06-13T${time}:00+02:00`);
    await assertMuted(restaurant, isQuiet ? 'quiet_hours' : null, 'bill_deleted', { id: time });
  }
});

test('the first reason against is the one stored, and toggles merge by key', async () => {
  const restaurant = await restaurantWith({ enabled: { write_off: false }, writeOffThreshold: 5 });
  const { body } = await restaurant.call('PATCH /settings', { enabled: { dish_removed: false } });
  assert.deepEqual(body.enabled, {
    bill_deleted: true,
    discount_requested: true,
    dish_removed: false,
    write_off: false,
  });
  await assertMuted(
    restaurant,
    'disabled',
    'write_off',
    { productId: 'p', qty: 1, amount: 1 },
    '2026-06-01T12:00',
  );
  await assertMuted(restaurant, 'too_old', 'bill_deleted', { id: 'a' }, '2026-06-11T20:29');
  await assertMuted(restaurant, null, 'bill_deleted', { id: 'b' }, '2026-06-11T20:30');
});

test('a duplicate event is pushed once, in an owner’s words', async () => {
  const restaurant = await newRestaurant(server);
  const event = restaurant.event('bill_deleted', { id: 'b', number: 1071, total: 86.5, staffName: 'Marco' });
  for (const body of [event, event, [event]]) await restaurant.post(body);
  assertHas(await pushesOf(restaurant), [
    {
      ownerId: restaurant.owner.ownerId,
      alert: { title: 'Bill 1071 deleted', body: 'Harbour Grill · €86.50 · Marco' },
    },
  ]);
});

test('three alerts at once are three pushes, and a burst of 40 is one', async () => {
  for (const [count, expected] of [
    [3, Array(3).fill('1: Bill deleted')],
    [40, ['40: 40 alerts at Harbour Grill']],
  ]) {
    const restaurant = await newRestaurant(server);
    await restaurant.post(Array.from({ length: count }, (_, id) => restaurant.event('bill_deleted', { id })));
    assert.deepEqual(
      (await pushesOf(restaurant)).map(({ alert }) => `${alert.alertIds.length}: ${alert.title}`),
      expected,
    );
  }
});

test('a throwing channel is tried five times, and the alert stays listed', async (t) => {
  const restaurant = await newRestaurant(server);
  const send = t.mock.method(channel, 'send', () => assert.fail('The channel is down'));
  await restaurant.send('bill_deleted', { id: 'b' });
  for (let tries = 1; tries <= 5; tries += 1) {
    const sql = 'SELECT push_tries FROM alerts WHERE restaurant_id = $1';
    await eventually(async () =>
      assert.deepEqual(await server.database.query(sql, [restaurant.id]), [{ push_tries: tries }]),
    );
    server.clock.advanceMinutes(6);
    await server.runDueJobs();
  }
  assert.deepEqual([send.mock.callCount(), await dueCount(restaurant)], [5, 0]);
  assertHas(await restaurant.readAll('alerts'), [{ read: false, mutedBy: null }]);
});

test('a token counts once, and follows its sign-in', async () => {
  const restaurant = await newRestaurant(server);
  const [tablet, phone] = [restaurant.owner, await restaurant.owner.signInAgain()];
  const register = (owner, pushToken) =>
    succeeds(owner.call('POST /devices', { pushToken, platform: 'ios' }));
  async function reached() {
    await restaurant.send('write_off', { productId: 'p', qty: 1 });
    return (await pushesOf(restaurant))
      .at(-1)
      .devices.map(({ pushToken }) => pushToken)
      .sort();
  }
  for (let times = 0; times < 3; times += 1) await register(tablet, 'tablet');
  await register(phone, 'phone');
  assert.deepEqual(await reached(), ['phone', 'tablet']);
  await phone.call('DELETE /sessions/current');
  assert.deepEqual(await reached(), ['tablet']);
  await register(await signUp(server), 'tablet');
  assert.deepEqual(await reached(), []);
});
