import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parse } from 'csv-parse/sync';
import { signUp } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { stepsSender } from '../support/steps.js';
import { serverForSuite } from '../support/suite.js';

const restaurantAfter = stepsSender(await signUp(await serverForSuite()));

const idsOf = (records) => records.map(({ id }) => id);

test('today’s bills include older open ones, with counts and a literal search', async () => {
  const { read } = await restaurantAfter([
    ['06-10 19:00', 'bill_opened', { id: 'old', number: '900', waiterName: 'Zoë' }],
    ['06-11 19:00', 'bill_paid', { id: 'yesterday', total: 1 }],
    ['12:00', 'bill_paid', { id: 'paid', total: 1, number: '100%', tableId: 't' }],
    ['13:00', 'bill_merged', { id: 'merged', intoId: 'paid' }],
    ['14:00', 'table_updated', { id: 't', label: 'Terraço 2' }],
  ]);
  assertHas(await read('bills?date=2026-06-12'), {
    items: [
      { id: 'merged', status: 'deleted', mergedInto: { number: '100%' } },
      { id: 'paid' },
      { id: 'old' },
    ],
    counts: { open: 1, paid: 1, deleted: 1 },
  });
  for (const [search, ids] of [
    [' ZOE ', ['old']],
    ['terraco', ['paid']],
    ['%', ['paid']],
    ['_', []],
  ]) {
    assert.deepEqual(idsOf((await read(`bills?search=${encodeURIComponent(search)}`)).items), ids);
  }
  assert.deepEqual(idsOf((await read('bills?date=2026-06-11')).items), ['yesterday']);
});

test('stock lists low products first across pages, and totals a product’s write-offs', async () => {
  const { read, readAll } = await restaurantAfter([
    ['08:00', 'stock_updated', { id: 'a', name: 'Apples', quantity: 9, minLevel: 5 }],
    ['08:00', 'stock_updated', { id: 'c', name: 'Crème', quantity: 3, minLevel: 1, costPrice: 4 }],
    ['08:00', 'stock_updated', { id: 'gone', quantity: 0, minLevel: 1, removed: true }],
    ['08:00', 'write_off', { productId: 'c', qty: 1 }],
    ['09:00', 'write_off', { productId: 'c', qty: 3 }],
    ['09:00', 'write_off', { productId: 'b', productName: 'Basil', qty: 1 }],
  ]);
  assertHas(await readAll('products?limit=1'), [
    { id: 'c', quantity: '0', low: true, outOfStock: true },
    { id: 'a' },
    { name: 'Basil', quantity: null, low: false },
  ]);
  assert.deepEqual(idsOf(await readAll('products?search=CREME')), ['c']);
  assertHas(await read('products/c'), { writeOffs: { count: 2, qty: '4', amount: '16.00' } });
});

test('tables come in natural order, and one seated for 20 minutes with no bill is marked', async () => {
  const { readAll } = await restaurantAfter([
    ['20:10', 'table_updated', { id: '10', state: 'occupied' }],
    ['20:11', 'table_updated', { id: '9', state: 'Occupied' }],
    ['19:00', 'bill_opened', { id: 'a', tableId: '2', total: 5 }],
    ['19:30', 'bill_opened', { id: 'b', tableId: '2', total: 6 }],
  ]);
  assertHas(await readAll('tables?limit=2'), [
    {
      name: 'Table 2',
      openBillId: 'a',
      openTotal: '11.00',
      seatedAt: '2026-06-12T19:00:00+02:00',
      awaitsBill: false,
    },
    { name: 'Table 9', awaitsBill: false },
    { name: 'Table 10', awaitsBill: true },
  ]);
});

test('shifts show their sales, and a forgotten clock-out is listed but not counted', async () => {
  const { read, readAll } = await restaurantAfter([
    ['04:29', 'shift_started', { id: 'forgot', staffName: 'Luis' }],
    ['08:00', 'shift_started', { id: 'done', staffName: 'Ines' }],
    ['14:00', 'shift_ended', { id: 'done' }],
    ['16:00', 'shift_started', { id: 'now', staffName: 'Ines', role: 'Waiter' }],
    ['12:00', 'bill_paid', { id: 'a', total: 10, waiterName: 'Ines' }],
    ['17:00', 'bill_paid', { id: 'b', total: 25, waiterName: 'INES ' }],
  ]);
  assertHas(await readAll('shifts'), [
    { status: 'on_duty', sales: '25.00' },
    { status: 'finished', sales: '10.00' },
    { status: 'no_clock_out', sales: null },
  ]);
  assertHas(await read('dashboard'), { staffOnDuty: 1 });
});

test('a running period is compared with the one before up to the same moment', async () => {
  const paid = (time, total) => [time, 'bill_paid', { id: time, total }];
  const { read } = await restaurantAfter([
    paid('05-12 20:30', 1),
    paid('05-12 20:31', 2),
    paid('06-01 12:00', 4),
    paid('06-05 20:30', 8),
    paid('06-05 20:31', 16),
    paid('12:00', 32),
  ]);
  assertHas(await read('dashboard'), {
    revenue: '32.00',
    previous: { revenue: '8.00', paidBills: 1, until: { time: '20:30' } },
  });
  assertHas(await read('revenue?period=week'), {
    from: '2026-06-08',
    revenue: '32.00',
    previous: { revenue: '12.00' },
  });
  assertHas(await read('revenue?period=month'), {
    revenue: '60.00',
    averageBill: '15.00',
    previous: { revenue: '1.00' },
  });
  assertHas(await read('revenue?date=2026-05-19'), { previous: { revenue: '3.00', until: null } });
});

test('a balance is its last report plus each movement since, and a count shows its difference', async () => {
  const { read, readAll } = await restaurantAfter([
    ['09:00', 'cash_reported', { amount: 100 }],
    ['12:00', 'cash_moved', { amount: 40, kind: 'sale' }],
    ['16:00', 'cash_reported', { amount: 135, counted: true, staffName: 'Ines' }],
    ['17:00', 'cash_moved', { amount: -20, kind: 'pay_out' }],
  ]);
  assertHas(await read('cash'), {
    registers: [{ amount: '115.00', movedSince: '-20.00', lastReport: { amount: '135.00' } }],
    counts: [{ expected: '140.00', difference: '-5.00', staffName: 'Ines' }],
  });
  assertHas(await readAll('cash-movements'), [{ amount: '-20.00', kind: 'pay_out' }]);
  assertHas(await read('loss-watch'), { measures: { cashShortfalls: { amount: '5.00' } } });
});

test('a till with balances and no movements gets its cash sales added, and no false shortfall', async () => {
  const { read } = await restaurantAfter([
    ['06-11 09:00', 'cash_reported', { amount: 500 }],
    ['06-11 21:00', 'bill_paid', { id: 'before', total: 1, paymentMethod: 'cash' }],
    ['06-11 22:00', 'cash_reported', { amount: 100, counted: true }],
    ['06-11 23:00', 'bill_paid', { id: 'a', total: 7, paymentMethod: 'cash' }],
    [
      '12:00',
      'bill_paid',
      {
        id: 'b',
        total: 30,
        payments: [
          { method: 'cash', amount: 10 },
          { method: 'card', amount: 20 },
        ],
      },
    ],
  ]);
  assertHas(await read('dashboard'), {
    cash: '100.00',
    cashSalesSince: '17.00',
    registers: [{ lastReport: { difference: null } }],
  });
  assertHas(await read('loss-watch'), { total: '0.00' });
});

test('CSV keeps accents, guards formulas, and leaves negative amounts as numbers', async () => {
  const { read } = await restaurantAfter([
    ['12:00', 'bill_paid', { id: '@a', total: -5, number: '=1+1', waiterName: 'Zoë;=2,"x"\n<b>' }],
  ]);
  const text = await read('exports/bills?from=2026-06-01&to=2026-06-30');
  assert.ok(text.startsWith('\ufeff'));
  assertHas(parse(text, { bom: true, columns: true }), [
    { Bill: "'=1+1", Staff: 'Zoë;=2,"x"\n<b>', Revenue: '-5.00', Id: "'@a" },
  ]);
});

test('an export longer than one read has every bill once', async () => {
  const { read } = await restaurantAfter(
    Array.from({ length: 2100 }, (_, id) => ['12:00', 'bill_paid', { id, total: 1 }]),
  );
  const rows = parse(await read('exports/bills?from=2026-06-12&to=2026-06-12'), { bom: true, columns: true });
  assert.deepEqual([rows.length, new Set(rows.map(({ Id }) => Id)).size], [2100, 2100]);
});

test('loss watch counts a case for the bill’s waiter, not for the manager who signs', async () => {
  const bills = (waiterName, paid, deleted) =>
    Array.from({ length: paid + deleted }, (_, index) => [
      '12:00',
      index < paid ? 'bill_paid' : 'bill_deleted',
      { id: waiterName + index, total: 10, waiterName, staffName: 'Greta' },
    ]);
  const { read, readAll } = await restaurantAfter([
    ...bills('Marco', 80, 20),
    ...bills('Ines', 198, 2),
    ...bills('Greta', 50, 0),
    ...bills('New', 1, 3),
  ]);
  const { staff, measures, from, to } = await read('loss-watch?days=7');
  assert.deepEqual(
    staff.filter(({ worthALook }) => worthALook).map(({ name }) => name),
    ['Marco'],
  );
  assertHas(staff[0].rates[0], { measure: 'deletions', count: 20, bills: 100, restCount: 5, restBills: 254 });
  assertHas(measures.deletions, { amount: '250.00', count: 25 });
  assert.equal(
    (await readAll(`losses?measure=deletions&waiter=marco&from=${from}&to=${to}&limit=7`)).length,
    20,
  );
});
