import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { seededRandom } from '../pos/random.js';
import { createTrade } from '../pos/trade.js';
import { signUp } from '../support/api.js';
import { tangledEvents } from '../support/arbitraries.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();
const owner = await signUp(server);

const FIXED_ON_ARRIVAL =
  "'{id,seq,muted_by,mail_due_at}'::text[] - CASE type WHEN 'write_off' THEN 'amount' ELSE '' END";

/** Every ledger row of a restaurant, without those that sum to nothing. */
async function recordsOf({ id }) {
  const rows = (table, where = 'true', without = "''") =>
    `SELECT '${table}' AS name, to_jsonb(t) - 'restaurant_id' - ${without} AS row FROM ${table} t WHERE restaurant_id = $1 AND ${where}`;
  const plain =
    'events bills bill_lines refunds expenses day_closings cash_states cash_reports products dining_tables table_departures shifts';
  const parts = [
    ...plain.split(' ').map((table) => rows(table)),
    rows('daily_tallies', '(amount <> 0 OR count <> 0)'),
    rows(
      'daily_summaries',
      '0 <> ANY(hourly || ARRAY[cost_of_goods, expenses, tax, refunds, tips, paid_bills, guests::numeric, uncosted_lines])',
    ),
    rows('alerts', 'true', FIXED_ON_ARRIVAL),
  ];
  return server.database.query(`${parts.join(' UNION ALL ')} ORDER BY 1, 2`, [id]);
}

async function sendJumbled(restaurant, events, seed, largestBatch) {
  const random = seededRandom(seed);
  const queue = [...events, ...events.filter(() => random.chance(0.2))]
    .map((event) => [random.next(), event])
    .sort(([a], [b]) => a - b)
    .map(([, event]) => event);
  while (queue.length > 0) await restaurant.till.sendAll(queue.splice(0, random.between(1, largestBatch)));
}

async function assertSameRecords(events, seed, largestBatch) {
  const [punctual, jumbled] = [await owner.link(), await owner.link()];
  await punctual.till.sendAll(events, 1000);
  await sendJumbled(jumbled, events, seed, largestBatch);
  const expected = await recordsOf(punctual);
  assert.ok(expected.length >= events.length);
  assert.deepEqual(await recordsOf(jumbled), expected);
}

test('any order, batching and repetition of tangled events gives the same records', () =>
  fc.assert(
    fc.asyncProperty(tangledEvents, fc.nat(), (events, seed) => assertSameRecords(events, seed, 4)),
    { seed: 20260612, numRuns: process.env.LONG_RUN ? 200 : 25, endOnFailure: true },
  ));

test('so does any order of a believable day', () =>
  assertSameRecords(createTrade().eventsOf('2026-06-11'), 'day', 40));

test('refiling for another zone and start hour gives the records of a restaurant that always had them', () =>
  fc.assert(
    fc.asyncProperty(tangledEvents, async (events) => {
      const details = { timeZone: 'Asia/Kolkata', dayStartHour: 4 };
      const [always, corrected] = [await owner.link(details), await owner.link()];
      for (const { till } of [always, corrected]) await till.sendAll(events);
      assert.equal((await corrected.call('PATCH /', details)).status, 200);
      assert.deepEqual(await recordsOf(corrected), await recordsOf(always));
    }),
    { seed: 4, numRuns: 10, endOnFailure: true },
  ));
