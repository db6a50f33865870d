import assert from 'node:assert/strict';
import { test } from 'node:test';
import { amountText, sum } from '@tillsight/core/money';
import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { createTrade } from '../pos/trade.js';
import { newRestaurant } from '../support/api.js';
import { tangledEvents } from '../support/arbitraries.js';
import { assertHas } from '../support/checks.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();

const total = (rows, field, less = 0) => amountText(sum(rows.map((row) => row[field])).minus(less));

/** Reads one day's revenue and profit in every way that an owner can, and gives the dashboard. */
async function assertDayAgrees(restaurant, date) {
  const csv = async (name) =>
    parse(await restaurant.read(`exports/${name}?from=${date}&to=${date}`), { bom: true, columns: true });
  const [tile, revenue, profit] = await Promise.all(
    ['dashboard', 'revenue', 'profit'].map((name) => restaurant.read(`${name}?date=${date}`)),
  );
  const refunds = total(await restaurant.readAll(`losses?measure=refunds&from=${date}&to=${date}`), 'amount');
  const [billRows, dayRows] = [await csv('bills'), await csv('days')];
  const revenues = {
    graph: total(tile.hourly, 'revenue'),
    report: revenue.revenue,
    methods: total(revenue.paymentMethods, 'amount', refunds),
    waiters: total(revenue.waiters, 'amount', refunds),
    list: total(await restaurant.readAll(`bills?status=paid&date=${date}&limit=37`), 'total', refunds),
    billsCsv: total(billRows, 'Revenue'),
    daysCsv: total(dayRows, 'Revenue'),
  };
  for (const [source, figure] of Object.entries(revenues)) assert.equal(figure, tile.revenue, source);
  assert.equal(total(billRows, 'Cost of goods'), tile.costOfGoods);
  assert.equal(
    total([...profit.expenseCategories, { amount: total(billRows, 'Tax') }], 'amount'),
    tile.expenses,
  );
  assert.deepEqual([profit.profit, total(dayRows, 'Profit')], [tile.profit, tile.profit]);
  return tile;
}

test('tile, graph, reports, list and CSV agree with the till’s own books across a clock change', () =>
  fc.assert(
    fc.asyncProperty(fc.nat(), async (seed) => {
      server.clock.set('2026-10-27T12:00:00Z');
      const [restaurant, trade] = [await newRestaurant(server), createTrade({ seed })];
      const planned = ['2026-10-23', '2026-10-24', '2026-10-25'];
      await restaurant.till.sendAll(planned.flatMap(trade.eventsOf));
      const tiles = [];
      for (const date of [...planned, '2026-10-26']) {
        tiles.push(await assertDayAgrees(restaurant, date));
        assertHas(tiles.at(-1), trade.books(date, planned));
      }
      for (const [period, days] of [
        ['week', tiles.slice(0, 3)],
        ['month', tiles],
      ]) {
        const report = await restaurant.read(`profit?period=${period}&date=2026-10-24`);
        assertHas(report, { revenue: total(days, 'revenue'), profit: total(days, 'profit') });
        assert.equal(total(report.days, 'revenue'), report.revenue);
      }
    }),
    { seed: 25, numRuns: 4, endOnFailure: true },
  ));

test('they also agree on tangled refunds, deletions and split payments', () =>
  fc.assert(
    fc.asyncProperty(tangledEvents, async (events) => {
      const restaurant = await newRestaurant(server);
      await restaurant.till.sendAll(events, 9);
      for (const date of ['2026-06-10', '2026-06-11']) await assertDayAgrees(restaurant, date);
    }),
    { seed: 26, numRuns: 15, endOnFailure: true },
  ));
