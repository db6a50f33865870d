// Small days whose right figures other POS products have got wrong.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { signUp, succeeds } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();
server.clock.set('2026-10-26T12:00:00Z');
const owner = await signUp(server);

const [FRIDAY, SATURDAY] = ['2026-06-12', '2026-06-13'];
const fri = (time) => `${FRIDAY}T${time}:00+02:00`;
const sat = (time) => `${SATURDAY}T${time}:00+02:00`;

/** Sends `[time, type, data]` steps one by one, backwards, and as a batch, and expects the same dashboards. */
function day(name, steps, dashboards, timeZone = 'Europe/Berlin') {
  test(name, async () => {
    server.clock.set('2026-10-26T12:00:00Z');
    const events = steps.map(([occurredAt, type, data], index) => ({
      id: `e${index}`,
      type,
      occurredAt,
      data,
    }));
    for (const requests of [events, events.toReversed(), [events]]) {
      const restaurant = await owner.link({ timeZone });
      for (const body of requests) await succeeds(restaurant.post(body));
      for (const [date, { hours, ...figures }] of Object.entries(dashboards)) {
        const dashboard = await restaurant.read(`dashboard?date=${date}`);
        assertHas(dashboard, figures);
        const busyHours = dashboard.hourly.filter(({ revenue }) => revenue !== '0.00');
        if (hours)
          assert.deepEqual(Object.fromEntries(busyHours.map(({ hour, revenue }) => [hour, revenue])), hours);
      }
    }
  });
}

day(
  'profit is revenue less goods and expenses, and a safe drop is no expense',
  [
    [
      fri('12:00'),
      'bill_paid',
      {
        id: 'a',
        total: '500.00',
        lines: [{ dishName: 'Set menu', qty: 10, price: '50.00', costPrice: '20.00' }],
      },
    ],
    [fri('13:00'), 'expense_recorded', { id: 'x', amount: '50.00' }],
    [fri('22:00'), 'cash_moved', { amount: '-400.00', kind: 'safe_drop' }],
  ],
  { [FRIDAY]: { profit: '250.00', cash: null } },
);

day(
  'an evening sale west of Greenwich stays on its local day',
  [['2026-06-13T01:30:00Z', 'bill_paid', { id: 'a', total: '400.00' }]],
  { [FRIDAY]: { revenue: '400.00', hours: { 19: '400.00' } }, [SATURDAY]: { revenue: '0.00' } },
  'America/Mexico_City',
);

day(
  'a 25-hour day sums its repeated hour',
  [
    ['2026-10-25T00:30:00Z', 'bill_paid', { id: 'a', total: '10.00' }],
    ['2026-10-25T01:30:00Z', 'bill_paid', { id: 'b', total: '20.00' }],
    ['2026-10-25T22:30:00Z', 'bill_paid', { id: 'c', total: '5.00' }],
  ],
  { '2026-10-25': { revenue: '35.00', hours: { 2: '30.00', 23: '5.00' } } },
);

day(
  'a bill opened one day counts on the next, when it is paid',
  [
    [fri('23:40'), 'bill_opened', { id: 'a', total: '80.00', tableId: 't1' }],
    [sat('00:20'), 'bill_paid', { id: 'a', total: '80.00' }],
  ],
  { [FRIDAY]: { revenue: '0.00' }, [SATURDAY]: { revenue: '80.00', openBills: { count: 0, value: '0.00' } } },
);

day(
  'paid stays paid when the opening arrives late',
  [
    [fri('20:05'), 'bill_paid', { id: 'a', total: '42.00' }],
    [fri('19:10'), 'bill_opened', { id: 'a', total: '12.00', tableId: 't4' }],
  ],
  {
    [FRIDAY]: { revenue: '42.00', openBills: { count: 0, value: '0.00' }, tables: { occupied: 0, total: 1 } },
  },
);

day(
  'two bills may have one number',
  [
    [fri('12:00'), 'bill_paid', { id: 'a', total: '20.00', number: '17' }],
    [fri('18:00'), 'bill_paid', { id: 'b', total: '35.00', number: '17' }],
  ],
  { [FRIDAY]: { revenue: '55.00', paidBills: 2 } },
);

day(
  'the total is already net, and rounded the till’s way',
  [
    [fri('11:55'), 'discount_requested', { billId: 'a', percent: 10, amount: '0.99' }],
    [
      fri('12:00'),
      'bill_paid',
      {
        id: 'a',
        total: '9.06',
        discountTotal: '0.99',
        lines: [{ dishName: 'Tea', qty: 3, price: '3.35', discountPct: 10 }],
      },
    ],
  ],
  { [FRIDAY]: { revenue: '9.06', unreadAlerts: 1 } },
);

day(
  'a refund lowers its own day',
  [
    [fri('12:00'), 'bill_paid', { id: 'a', total: '60.00' }],
    [sat('09:00'), 'bill_refunded', { id: 'r', billId: 'a', amount: '15.00' }],
  ],
  { [FRIDAY]: { revenue: '60.00' }, [SATURDAY]: { revenue: '-15.00', hours: { 9: '-15.00' } } },
);

day(
  'a deletion corrects the day of the sale',
  [
    [
      fri('12:00'),
      'bill_paid',
      {
        id: 'a',
        total: '40.00',
        lines: [{ dishName: 'Platter', qty: 1, price: '40.00', costPrice: '12.00' }],
      },
    ],
    [sat('10:00'), 'bill_deleted', { id: 'a' }],
  ],
  { [FRIDAY]: { revenue: '0.00', costOfGoods: '0.00' }, [SATURDAY]: { revenue: '0.00', unreadAlerts: 1 } },
);

const steakAndSoup = [
  { id: '1', dishName: 'Steak', qty: 1, price: '24.00', costPrice: '9.00' },
  { id: '2', dishName: 'Soup', qty: 1, price: '6.00', costPrice: '1.50' },
];

day(
  'a removed dish costs nothing',
  [
    [fri('19:00'), 'bill_opened', { id: 'a', total: '30.00', tableId: 't1', lines: steakAndSoup }],
    [fri('19:10'), 'dish_removed', { billId: 'a', lineId: '1', dishName: 'Steak', amount: '24.00' }],
    [fri('20:00'), 'bill_paid', { id: 'a', total: '6.00' }],
  ],
  { [FRIDAY]: { costOfGoods: '1.50', profit: '4.50', unreadAlerts: 1 } },
);

day(
  'a new cost price leaves old profit alone',
  [
    [fri('15:00'), 'stock_updated', { id: 'p', costPrice: '5.00' }],
    [
      fri('12:00'),
      'bill_paid',
      { id: 'a', total: '20.00', lines: [{ dishName: 'Cider', qty: 2, price: '10.00', productId: 'p' }] },
    ],
    [fri('08:00'), 'stock_updated', { id: 'p', name: 'Cider', costPrice: '3.00' }],
  ],
  { [FRIDAY]: { profit: '14.00', uncostedLines: 0 } },
);

day(
  'tax is no profit, and a tip is no revenue',
  [[fri('12:00'), 'bill_paid', { id: 'a', total: '119.00', tax: '19.00', tip: '10.00' }]],
  {
    [FRIDAY]: { revenue: '119.00', expenses: '19.00', profit: '100.00', billsWithoutLines: 1 },
  },
);

day(
  'a reported balance already holds the sale of the same moment',
  [
    [fri('09:00'), 'cash_reported', { amount: '100.00' }],
    [fri('12:00'), 'bill_paid', { id: 'a', total: '37.00', paymentMethod: 'cash' }],
    [fri('12:00'), 'cash_moved', { amount: '37.00', kind: 'sale' }],
    [fri('12:00'), 'cash_reported', { amount: '137.00' }],
    [fri('13:00'), 'cash_moved', { amount: '-20.00', kind: 'pay_out' }],
    [fri('09:00'), 'cash_reported', { amount: '50.00', registerId: 'bar' }],
  ],
  { [FRIDAY]: { cash: '167.00' } },
);

day(
  'stock keeps fractions and negatives, and at the minimum is not low',
  [
    [
      fri('08:00'),
      'stock_updated',
      { id: 's', name: 'Saffron', unit: 'kg', quantity: '0.004', minLevel: '0.005' },
    ],
    [fri('08:00'), 'stock_updated', { id: 'o', name: 'Oil', unit: 'l', quantity: '0.3', minLevel: '0.2' }],
    [fri('09:00'), 'write_off', { productId: 'o', qty: '0.1' }],
    [fri('08:00'), 'stock_updated', { id: 'f', name: 'Flour', unit: 'kg', quantity: '-1.5', minLevel: 0 }],
  ],
  { [FRIDAY]: { lowStock: 2, unreadAlerts: 1 } },
);

day(
  'a table with two bills stays occupied when one is paid',
  [
    [fri('19:00'), 'bill_opened', { id: 'a', total: '30.00', tableId: 't5' }],
    [fri('19:02'), 'bill_opened', { id: 'b', total: '20.00', tableId: 't5' }],
    [fri('20:00'), 'bill_paid', { id: 'a', total: '30.00' }],
  ],
  { [FRIDAY]: { tables: { occupied: 1, total: 1 }, openBills: { count: 1, value: '20.00' } } },
);

day(
  'merging and moving raise no alert',
  [
    [fri('19:00'), 'bill_opened', { id: 'a', total: '25.00', tableId: 't1' }],
    [fri('19:05'), 'bill_opened', { id: 'b', total: '40.00', tableId: 't2' }],
    [fri('19:30'), 'bill_merged', { id: 'a', intoId: 'b' }],
    [fri('19:30'), 'bill_updated', { id: 'b', total: '65.00', tableId: 't7' }],
  ],
  {
    [FRIDAY]: { openBills: { count: 1, value: '65.00' }, tables: { occupied: 1, total: 3 }, unreadAlerts: 0 },
  },
);

day(
  'a refund is void while its bill is deleted, and back when the bill is paid again',
  [
    [fri('12:00'), 'bill_paid', { id: 'a', total: '60.00' }],
    [fri('12:10'), 'bill_refunded', { id: 'r', billId: 'a', amount: '15.00', tax: '1.00', cost: '4.00' }],
    [fri('12:20'), 'bill_deleted', { id: 'a' }],
    [fri('13:00'), 'bill_refunded', { id: 's', billId: 'b', amount: '2.00', tax: '0.10', cost: '0.50' }],
    [fri('13:10'), 'bill_deleted', { id: 'b' }],
    [sat('09:00'), 'bill_paid', { id: 'b', total: '10.00' }],
  ],
  {
    [FRIDAY]: { revenue: '-2.00', expenses: '-0.10', costOfGoods: '-0.50' },
    [SATURDAY]: { revenue: '10.00' },
  },
);

day(
  'paying a paid bill keeps its time, and paying a reopened one does not',
  [
    [fri('12:00'), 'bill_paid', { id: 'a', total: '10.00' }],
    [sat('12:00'), 'bill_paid', { id: 'a', total: '11.00' }],
    [fri('12:00'), 'bill_paid', { id: 'b', total: '20.00' }],
    [sat('11:00'), 'bill_reopened', { id: 'b', total: null }],
    [sat('12:00'), 'bill_paid', { id: 'b', total: '22.00' }],
  ],
  { [FRIDAY]: { revenue: '11.00' }, [SATURDAY]: { revenue: '22.00' } },
);

day(
  'an expense moves to its date, and 0 cancels it',
  [
    [sat('08:00'), 'expense_recorded', { id: 'x', amount: '30.00' }],
    [sat('09:00'), 'expense_recorded', { id: 'x', amount: '35.00', date: FRIDAY }],
    [sat('08:00'), 'expense_recorded', { id: 'y', amount: '7.00' }],
    [sat('09:00'), 'expense_recorded', { id: 'y', amount: 0 }],
  ],
  { [FRIDAY]: { expenses: '35.00' }, [SATURDAY]: { expenses: '0.00' } },
);

const halfCent = (qty) => ({ dishName: 'Tea', qty, price: 1, costPrice: '0.335' });

day(
  'cost is rounded once for each bill, half away from zero',
  [
    [fri('12:00'), 'bill_paid', { id: 'a', total: 0.1, lines: [halfCent(1), halfCent(1), halfCent(1)] }],
    [fri('12:01'), 'bill_paid', { id: 'b', total: 0.2 }],
    [sat('12:00'), 'bill_paid', { id: 'c', total: -1, lines: [halfCent(-1)] }],
  ],
  { [FRIDAY]: { revenue: '0.30', costOfGoods: '1.01' }, [SATURDAY]: { costOfGoods: '-0.34' } },
);

day(
  'a table follows its last report until a bill leaves it, and a later "free" clears an open bill',
  [
    [fri('12:00'), 'table_updated', { id: 'left', state: 'occupied' }],
    [fri('13:00'), 'bill_paid', { id: 'a', total: 1, tableId: 'left' }],
    [fri('13:00'), 'table_updated', { id: 'same-moment', state: 'occupied' }],
    [fri('13:00'), 'bill_paid', { id: 'b', total: 1, tableId: 'same-moment' }],
    [fri('12:00'), 'bill_opened', { id: 'c', tableId: 'freed' }],
    [fri('12:30'), 'table_updated', { id: 'freed', state: 'free' }],
    [fri('12:40'), 'dish_removed', { billId: 'c', dishName: 'Tea' }],
    [fri('12:00'), 'table_updated', { id: 'gone', state: 'occupied', removed: true }],
  ],
  { [FRIDAY]: { tables: { occupied: 1, total: 3 } } },
);
