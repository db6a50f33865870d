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

test('a table once reported free doesn’t get its old bill back', async () => {
  const { readAll } = await restaurantAfter([
    ['12:00', 'bill_opened', { id: 'a', tableId: 't', total: 30 }],
    ['13:00', 'table_updated', { id: 't', state: 'free' }],
    ['14:00', 'table_updated', { id: 't', state: 'reserved' }],
  ]);
  assertHas(await readAll('tables'), [{ state: 'reserved', openTotal: null }]);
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

test('clocking in again after a break doesn’t mark the morning’s alerts as off the clock', async () => {
  const { read } = await restaurantAfter([
    ['10:00', 'shift_started', { id: 's', staffName: 'Bo' }],
    ['11:00', 'dish_removed', { billId: 'a', dishName: 'Soup', staffName: 'Bo' }],
    ['12:00', 'shift_ended', { id: 's' }],
    ['13:00', 'shift_started', { id: 's', staffName: 'Bo' }],
  ]);
  assertHas(await read(`alerts/${(await read('alerts')).items[0].id}`), { flags: [] });
});

test('a method listed with nothing paid doesn’t make a split bill', async () => {
  const payments = [
    { method: 'cash', amount: 0 },
    { method: 'card', amount: 30 },
  ];
  const { read } = await restaurantAfter([['12:00', 'bill_paid', { id: 'a', total: 30, payments }]]);
  assertHas(await read('bills/a'), { paymentMethod: 'card' });
});

test('a month is not held against one that the records only half cover', async () => {
  const { read } = await restaurantAfter([
    ['05-08 12:00', 'bill_paid', { id: 'a', total: 10 }],
    ['06-02 12:00', 'bill_paid', { id: 'b', total: 10 }],
  ]);
  assertHas(await read('revenue?period=month'), { previous: { recordsFrom: '2026-05-08' } });
  assertHas(await read('revenue?period=week'), { previous: { recordsFrom: undefined } });
});

test('a day’s cash movements are that day’s, whatever was counted since', async () => {
  const { readAll } = await restaurantAfter([
    ['06-10 23:59', 'cash_moved', { amount: 1 }],
    ['06-11 00:00', 'cash_moved', { amount: 2 }],
    ['06-11 12:00', 'cash_reported', { amount: 100 }],
    ['06-12 00:00', 'cash_moved', { amount: 3 }],
  ]);
  assertHas(await readAll('cash-movements?date=2026-06-11'), [{ amount: '2.00' }]);
});
