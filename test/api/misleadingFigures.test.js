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
