// Each loss counts once, at its size, and for the right person.
import { test } from 'node:test';
import { signUp } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { stepsSender } from '../support/steps.js';
import { serverForSuite } from '../support/suite.js';

const restaurantAfter = stepsSender(await signUp(await serverForSuite()));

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

test('a bill zeroed after its deletion is still a loss, and names who deleted it', async () => {
  const { readAll } = await restaurantAfter([
    ['12:00', 'bill_deleted', { id: 'a', total: 80, staffName: 'Ana' }],
    ['12:01', 'bill_updated', { id: 'a', total: 0 }],
  ]);
  assertHas(await readAll('losses?measure=deletions&from=2026-06-12&to=2026-06-12'), [
    { amount: '80.00', staffName: 'Ana' },
  ]);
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

const lossesAfter = async (steps) => (await restaurantAfter(steps)).read('loss-watch');

test('a dish returned after payment is lost once, with or without its refund', async () => {
  const returned = [
    ['12:00', 'bill_paid', { id: 'a', total: 50 }],
    ['12:05', 'dish_removed', { billId: 'a', dishName: 'Soup', amount: 20 }],
  ];
  assertHas(await lossesAfter(returned), { total: '20.00' });
  assertHas(
    await lossesAfter([...returned, ['12:06', 'bill_refunded', { id: 'r', billId: 'a', amount: 20 }]]),
    {
      total: '20.00',
    },
  );
});

test('a line removed twice is lost once, and a line removed in two steps in full', async () => {
  const removal = { billId: 'a', lineId: '1', dishName: 'Ale', amount: 5 };
  const lossesAfterTwo = (first, second) =>
    lossesAfter([
      ['12:00', 'bill_opened', { id: 'a', total: 50 }],
      ['12:01', 'dish_removed', { ...removal, ...first }],
      ['12:02', 'dish_removed', { ...removal, ...second }],
    ]);
  assertHas(await lossesAfterTwo({ billTotal: 45 }, { billTotal: 45 }), { total: '5.00' });
  assertHas(await lossesAfterTwo({ qtyLeft: 1 }, { qtyLeft: 0 }), { total: '10.00' });
});

test('a merged bill that the till then deletes is no loss', async () => {
  const watch = await lossesAfter([
    ['12:00', 'bill_opened', { id: 'a', total: 20, waiterName: 'Ann' }],
    ['12:01', 'bill_merged', { id: 'a', intoId: 'b' }],
    ['12:02', 'bill_deleted', { id: 'a' }],
  ]);
  assertHas(watch, { total: '0.00', staff: [] });
});

test('a removal counts for whoever had the bill then, not for whoever took it over', async () => {
  const { staff } = await lossesAfter([
    ['12:00', 'bill_opened', { id: 'a', total: 50, waiterName: 'Ann' }],
    ['12:01', 'dish_removed', { billId: 'a', dishName: 'Soup', amount: 20, billTotal: 30 }],
    ['12:02', 'bill_paid', { id: 'a', total: 30, waiterName: 'Bo' }],
  ]);
  assertHas(staff, [
    { name: 'Ann', rates: [{}, { measure: 'removedDishes', count: 1 }, {}, {}] },
    { name: 'Bo', rates: [{}, { measure: 'removedDishes', count: 0 }, {}, {}] },
  ]);
});

test('an amount with a minus sign cancels no other loss', async () => {
  const { read } = await restaurantAfter([
    ['12:00', 'write_off', { productId: 'p', qty: 1, amount: -80 }],
    ['12:00', 'dish_removed', { billId: 'a', dishName: 'Soup', amount: -20 }],
    ['12:00', 'bill_deleted', { id: 'sale', total: 50 }],
    ['12:00', 'bill_deleted', { id: 'return', total: -50 }],
  ]);
  assertHas(await read('loss-watch'), { total: '150.00' });
  assertHas(await read('products/p'), { writeOffs: { amount: '80.00' } });
});

test('a mistyped count is corrected by counting again, but not by a colleague’s count', async () => {
  for (const [typed, staffName, amount, total] of [
    [20, 'Ann', 200, '0.00'],
    [2000, 'Ann', 195, '5.00'],
    [180, 'Bo', 200, '20.00'],
  ]) {
    const watch = await lossesAfter([
      ['09:00', 'cash_reported', { amount: 100 }],
      ['10:00', 'cash_moved', { amount: 100 }],
      ['11:00', 'cash_reported', { amount: typed, counted: true, staffName: 'Ann' }],
      ['11:01', 'cash_reported', { amount, counted: true, staffName }],
    ]);
    assertHas(watch, { total });
  }
});
