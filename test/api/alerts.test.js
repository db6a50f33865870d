import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newRestaurant, signUp } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();
const owner = await signUp(server);
const at = (time) => `2026-06-12T${time}`;
const newest = async (restaurant) => restaurant.read(`alerts/${(await restaurant.readAll('alerts'))[0].id}`);

test('a deletion’s amount and flag follow the bill’s late events, and a zeroed total is ignored', async () => {
  const restaurant = await owner.link();
  await restaurant.send('bill_deleted', { id: 'b', total: 0, staffName: 'Marco' }, at('20:24'));
  assertHas(await newest(restaurant), { amount: '0.00', flags: [] });
  await restaurant.send('bill_paid', { id: 'b', total: '86.50', number: '1071', tableId: 7 }, at('20:21'));
  assertHas(await newest(restaurant), {
    amount: '86.50',
    billNumber: '1071',
    tableLabel: 'Table 7',
    flags: ['after_payment'],
    history: [{ type: 'bill_paid' }, { type: 'bill_deleted', staffName: 'Marco' }],
  });
});

test('an alert may come before its bill, and is flagged just before cash or off the clock', async () => {
  const restaurant = await owner.link();
  await restaurant.send(
    'dish_removed',
    { billId: 'b', dishName: 'Sea bass', staffName: 'marco' },
    at('20:00'),
  );
  assertHas(await newest(restaurant), { bill: null, flags: [] });
  assert.equal((await restaurant.call('GET /bills/b')).status, 404);
  await restaurant.send('bill_paid', { id: 'b', total: 9, paymentMethod: 'cash' }, at('20:02'));
  await restaurant.send('shift_started', { id: 's1', staffName: 'Ines' }, at('16:00'));
  assertHas(await newest(restaurant), {
    bill: { id: 'b' },
    flags: ['before_cash_payment', 'not_clocked_in'],
  });
  await restaurant.send('shift_started', { id: 's2', staffName: 'Marco' }, at('16:00'));
  assertHas(await newest(restaurant), { flags: ['before_cash_payment'] });
});

test('a write-off is priced once, on arrival', async () => {
  const restaurant = await owner.link();
  await restaurant.send(
    'stock_updated',
    { id: 'm', name: 'Mussels', unit: 'kg', costPrice: '8.50' },
    at('08:00'),
  );
  await restaurant.send('write_off', { productId: 'm', qty: 2.5 }, at('17:00'));
  await restaurant.send('stock_updated', { id: 'm', costPrice: '99' }, at('09:00'));
  assertHas(await newest(restaurant), { amount: '21.25', productName: 'Mussels', unit: 'kg', qty: '2.5' });
});

test('filters, pages and the unread count agree, and "mark all" spares later arrivals', async () => {
  const restaurant = await owner.link();
  await restaurant.post(Array.from({ length: 7 }, (_, id) => restaurant.event('bill_deleted', { id })));
  const { lastAlertSeq, items } = await restaurant.read('alerts');
  await restaurant.send('write_off', { productId: 'p', qty: 1 }, at('01:00'));
  await Promise.all([1, 2, 3].map(() => restaurant.call(`PATCH /alerts/${items[0].id}`, { read: true })));
  assert.equal(new Set((await restaurant.readAll('alerts?limit=3')).map(({ id }) => id)).size, 8);
  assert.equal((await restaurant.readAll('alerts?unread=true&type=bill_deleted')).length, 6);
  assertHas(await restaurant.read(''), { unreadAlerts: 7 });
  await restaurant.call('POST /read-marks', { upToSeq: lastAlertSeq });
  assertHas(await restaurant.readAll('alerts?unread=true'), [{ type: 'write_off' }]);
  assertHas(await restaurant.read(''), { unreadAlerts: 1 });
});

test('a note holds 500 characters, and can be deleted', async () => {
  const restaurant = await owner.link();
  await restaurant.send('bill_deleted', { id: 'b' });
  const { id } = await newest(restaurant);
  const save = (note) => restaurant.call(`PATCH /alerts/${id}`, { note });
  assertHas(await save('🍋'.repeat(500)), { body: { note: '🍋'.repeat(500), read: false } });
  assertHas(await save('x'.repeat(501)), { status: 400, body: { error: { field: 'note' } } });
  assertHas(await save(null), { body: { note: null } });
});

test('the latest alerts span the owner’s restaurants and zones, newest first, and no one else’s', async () => {
  const berlin = await newRestaurant(server);
  const tokyo = await berlin.owner.link({ timeZone: 'Asia/Tokyo' });
  const removal = (restaurant, minute) =>
    restaurant.send('dish_removed', { billId: 'b', dishName: minute }, `2026-06-12T16:${minute}Z`);
  for (let minute = 10; minute < 30; minute += 1) await removal(minute % 3 ? berlin : tokyo, minute);
  await removal(await newRestaurant(server), 30);
  const { items } = (await berlin.owner.call('GET /latest-alerts')).body;
  assert.deepEqual(
    items.map(({ dishName }) => Number(dishName)),
    Array.from({ length: 15 }, (_, index) => 29 - index),
  );
  assertHas(items[2], { restaurantId: tokyo.id, occurredAt: '2026-06-13T01:27:00+09:00' });
});
