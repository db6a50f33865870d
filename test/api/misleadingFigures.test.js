// Figures that would wrong a member of staff, or flatter a day, if they were worked out the easy way.
import { test } from 'node:test';
import { signUp } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { stepsSender } from '../support/steps.js';
import { serverForSuite } from '../support/suite.js';

const restaurantAfter = stepsSender(await signUp(await serverForSuite()));

test('a void refund stays out of last week’s figure', async () => {
  const { read } = await restaurantAfter([
    ['06-05 12:00', 'bill_paid', { id: 'a', total: 100 }],
    ['06-05 22:00', 'bill_refunded', { id: 'r', billId: 'b', amount: 40 }],
    ['06-05 22:10', 'bill_deleted', { id: 'b' }],
  ]);
  assertHas(await read('dashboard'), { previous: { revenue: '100.00' } });
});

test('a first cash movement turns no earlier count, nor another register’s, into a shortfall', async () => {
  const { read } = await restaurantAfter([
    ['09:00', 'cash_reported', { amount: 900, counted: true }],
    ['10:00', 'cash_moved', { amount: 5, registerId: 'bar' }],
    ['11:00', 'cash_reported', { amount: 200, counted: true }],
    ['12:00', 'cash_moved', { amount: 5 }],
  ]);
  assertHas(await read('loss-watch'), { total: '0.00' });
  assertHas(await read('cash'), { counts: [{ difference: null }, { difference: null }] });
});

test('a table once reported free doesn’t get its old bill back', async () => {
  const { readAll } = await restaurantAfter([
    ['12:00', 'bill_opened', { id: 'a', tableId: 't', total: 30 }],
    ['13:00', 'table_updated', { id: 't', state: 'free' }],
    ['14:00', 'table_updated', { id: 't', state: 'reserved' }],
  ]);
  assertHas(await readAll('tables'), [{ state: 'reserved', openTotal: null }]);
});

test('a bill zeroed after its deletion is still a loss, and names who deleted it', async () => {
  const { readAll } = await restaurantAfter([
    ['12:00', 'bill_deleted', { id: 'a', total: 80, staffName: 'Ana' }],
    ['12:01', 'bill_updated', { id: 'a', total: 0 }],
  ]);
  assertHas(await readAll('losses?measure=deletions&from=2026-06-12&to=2026-06-12'), [
    { amount: '80.00', staffName: 'Ana' },
  ]);
});

test('change given back is not cash taken', async () => {
  const payments = [
    { method: 'cash', amount: 50 },
    { method: 'card', amount: 23 },
  ];
  const { read } = await restaurantAfter([['12:00', 'bill_paid', { id: 'a', total: 60, tip: 3, payments }]]);
  assertHas(await read('cash'), { cashTakings: '40.00' });
});

test('a reopened split bill that is paid another way keeps none of its old cash', async () => {
  const payments = [
    { method: 'cash', amount: 20 },
    { method: 'card', amount: 30 },
  ];
  const { read } = await restaurantAfter([
    ...['voucher', 'card', 'same', 'resent'].map((id) => ['12:00', 'bill_paid', { id, total: 50, payments }]),
    ...['voucher', 'card', 'same'].map((id) => ['12:05', 'bill_reopened', { id }]),
    ['12:10', 'bill_paid', { id: 'voucher', total: 50, paymentMethod: 'voucher' }],
    ['12:10', 'bill_paid', { id: 'card', total: 50, paymentMethod: 'card' }],
    ['12:10', 'bill_paid', { id: 'same', total: 50 }],
    ['12:10', 'bill_paid', { id: 'resent', total: 50, paymentMethod: 'split' }],
  ]);
  assertHas(await read('cash'), { cashTakings: '40.00' });
  for (const id of ['voucher', 'card']) assertHas(await read(`bills/${id}`), { payments: [] });
});

test('a dish removed from a bill that is then deleted is lost once, whether or not the till lowers the total', async () => {
  const removal = (more) => ['12:10', 'dish_removed', { billId: 'a', dishName: 'Soup', amount: 10, ...more }];
  const deletion = (total) => ['12:20', 'bill_deleted', { id: 'a', total }];
  const lowering = (time) => [time, 'bill_updated', { id: 'a', total: 40 }];
  for (const steps of [
    [removal(), deletion(0)],
    [removal({ billTotal: 40 }), deletion()],
    [removal(), lowering('12:11'), deletion()],
    [lowering('12:09'), removal(), deletion()],
    [removal(), deletion(40)],
  ]) {
    const { read } = await restaurantAfter([['12:00', 'bill_opened', { id: 'a', total: 50 }], ...steps]);
    assertHas(await read('loss-watch'), { total: '50.00', measures: { removedDishes: { count: 1 } } });
  }
});

test('a bill counts for one shift, when someone is clocked in twice', async () => {
  const { readAll } = await restaurantAfter([
    ['10:00', 'shift_started', { id: 'early', staffName: 'Ana' }],
    ['11:00', 'bill_paid', { id: 'a', total: 10, waiterName: 'Ana' }],
    ['17:00', 'shift_started', { id: 'late', staffName: 'Ana' }],
    ['18:00', 'bill_paid', { id: 'b', total: 25, waiterName: 'ana' }],
  ]);
  assertHas(await readAll('shifts'), [
    { id: 'late', sales: '25.00' },
    { id: 'early', sales: '10.00' },
  ]);
});
