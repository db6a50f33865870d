import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { eventSchemas } from '@tillsight/server/intake/eventSchemas';
import { caller, newRestaurant } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();
const guide = readFileSync(new URL('../../docs/till-integration.md', import.meta.url), 'utf8');

test('every example in the integrator’s guide is accepted, and together they give the figures it states', async () => {
  const restaurant = await newRestaurant(server);
  const examples = [...guide.matchAll(/```jsonl\n([^`]+)```/g)].flatMap(([, lines]) =>
    lines.trim().split('\n'),
  );
  for (const example of examples) assertHas(await restaurant.post(example), { body: { status: 'accepted' } });
  assert.deepEqual(
    new Set(examples.map((example) => JSON.parse(example).type)),
    new Set(eventSchemas.keys()),
  );

  const [, revenue, profit, cash] = /revenue (\S+), profit (\S+) and cash (\S+)\./.exec(guide);
  assertHas(await restaurant.read('dashboard'), {
    revenue,
    profit,
    cash,
    doubts: { closingDifference: null },
  });
});

test('so is its first event', async () => {
  const restaurant = await newRestaurant(server);
  await restaurant.post(/-d '(.+)'\n/.exec(guide)[1].replace(/'"\$\(date.+\)"'/, '2026-06-12T18:30:00Z'));
  assertHas(await restaurant.read('dashboard'), { status: 'connected', revenue: '92.20' });
});

test('OpenAPI has each event type with its required fields', async () => {
  const { paths } = (await caller(server.url)('GET /openapi.json')).body;
  const events = paths['/events'].post.requestBody.content['application/json'].schema.anyOf[0].anyOf;
  assert.deepEqual(
    events.map(({ title }) => title),
    [...eventSchemas.keys()],
  );
  assert.deepEqual(events.find(({ title }) => title === 'bill_paid').properties.data.required, [
    'id',
    'total',
  ]);
  const required = paths['/restaurants/{restaurantId}/bills'].get.parameters.filter(
    (parameter) => parameter.required,
  );
  assertHas(required, [{ name: 'restaurantId', in: 'path' }]);
});
