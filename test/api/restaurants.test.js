import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();

test('details are read as typed, and an ambiguous zone is refused', async () => {
  const owner = await signUp(server);
  assertHas(await owner.link({ name: '  Café \n Lumen ', currency: ' jpy', timeZone: 'america/new york' }), {
    name: 'Café Lumen',
    currency: 'JPY',
    timeZone: 'America/New_York',
  });
  const { timeZones } = (await owner.call('GET /choices')).body;
  for (const timeZone of ['Europe/Kyiv', 'Asia/Kolkata', 'UTC']) {
    assert.ok(timeZones.some(({ name }) => name === timeZone));
    assertHas(await owner.link({ timeZone }), { timeZone });
  }
  for (const [field, value] of [
    ['timeZone', 'IST'],
    ['timeZone', 'Mars/Base'],
    ['currency', 'EURO'],
    ['name', 'x'],
    ['name', 'x'.repeat(61)],
  ]) {
    const reply = await owner.call('POST /restaurants', {
      name: 'Nove',
      currency: 'EUR',
      timeZone: 'UTC',
      [field]: value,
    });
    assertHas(reply, { status: 400, body: { error: { field } } });
  }
});

test('each card has its own today, and yesterday too until 06:00', async () => {
  const owner = await signUp(server);
  for (const timeZone of ['Europe/Berlin', 'Asia/Tokyo']) {
    await (await owner.link({ timeZone })).send('bill_paid', { id: 'a', total: 12 }, '2026-06-12T12:00:00');
    server.clock.advanceMinutes(1);
  }
  assertHas((await owner.call('GET /restaurants')).body, {
    items: [
      { today: '2026-06-12', revenueToday: '12.00', revenueYesterday: null },
      { today: '2026-06-13', revenueToday: '0.00', revenueYesterday: '12.00' },
    ],
    nextCursor: null,
  });
});

test('a later start hour moves night trade to the evening before, and keeps marks and notes', async () => {
  const restaurant = await (await signUp(server)).link();
  await restaurant.send('bill_paid', { id: 'a', total: 30 }, '2026-06-12T01:30:00');
  await restaurant.send('bill_deleted', { id: 'b', total: 5 }, '2026-06-12T01:40:00');
  const [{ id }] = await restaurant.readAll('alerts');
  await restaurant.call(`PATCH /alerts/${id}`, { read: true, note: 'Asked' });
  assertHas(await restaurant.call('PATCH /', { dayStartHour: 5, currency: 'CHF' }), {
    body: { dayStartHour: 5, currency: 'CHF' },
  });
  assertHas(await restaurant.read('dashboard?date=2026-06-11'), { revenue: '30.00', unreadAlerts: 0 });
  assertHas(await restaurant.read('dashboard'), { revenue: '0.00' });
  assertHas(await restaurant.readAll('alerts'), [{ id, read: true, note: 'Asked', date: '2026-06-11' }]);
});

test('an unchanged poll costs a 304', async () => {
  const restaurant = await (await signUp(server)).link();
  const conditions = {
    'if-none-match': (await restaurant.call('GET /dashboard')).headers.get('etag'),
    'cache-control': 'max-age=0',
  };
  assert.equal((await restaurant.call('GET /dashboard', undefined, conditions)).status, 304);
  await restaurant.send('bill_paid', { id: 'a', total: 1 });
  assert.equal((await restaurant.call('GET /dashboard', undefined, conditions)).status, 200);
});
