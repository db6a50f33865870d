import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tillsight/server/http/routes/index';
import fc from 'fast-check';
import { seededRandom } from '../pos/random.js';
import { caller, newRestaurant } from '../support/api.js';
import { anyEvent } from '../support/arbitraries.js';
import { serverForSuite } from '../support/suite.js';
import { times } from './trading.js';

const server = await serverForSuite();
const random = seededRandom('fuzz');

const cursorOf = (position) => Buffer.from(JSON.stringify(position)).toString('base64url');

const AWKWARD = [
  ...[
    null,
    true,
    [],
    {},
    [null],
    [[]],
    '',
    ' ',
    '\0',
    'a\0b',
    '\ud800',
    '\udc00\ud800',
    '__proto__',
    'constructor',
    'toString',
    '$1',
    "'",
    '\\',
    '%',
  ],
  ...[
    0,
    -0,
    -1,
    0.5,
    1e-7,
    1e21,
    1e308,
    2 ** 31,
    2 ** 53,
    999_999_999_999,
    '-999999999999.999999',
    4006381333931,
    '1e3',
    'NaN',
    '0x10',
    '1,5',
    '.',
  ],
  ...[
    '2026-02-30',
    '0000-01-01',
    '2999-12-31',
    '2000-01-01',
    '9999-12-31T00:00:00Z',
    '2026-06-12T24:00:00Z',
    '2026-03-29T02:30',
    '2000-01-01T00:00Z',
    '2999-12-31T23:59-19:00',
  ],
  ...[
    'ﷺ'.repeat(500),
    '😀'.repeat(128),
    'x'.repeat(5000),
    JSON.parse('{"__proto__": {"length": 5000}, "toString": 1}'),
  ],
  Array.from({ length: 500 }, () => String.fromCodePoint(random.between(0x20000, 0x2a6df))).join(''),
  ...[
    [0],
    [1e14, '\0'],
    ['0000-01-01', 0, ''],
    ['2026-06-12', 1, 1],
    [true, '\ud800', ''],
    ['2026-06-12', 1, ''],
  ].map(cursorOf),
];
const GENERATED = fc.sample(fc.jsonValue({ stringUnit: 'binary' }), { seed: 1, numRuns: 2000 });
const oddValue = () => structuredClone(random.pick(random.chance(0.8) ? AWKWARD : GENERATED));

/** The event with one value, at any depth, replaced. */
function spoilt(event) {
  const places = (holder) =>
    Object.keys(holder).flatMap((key) => [
      [holder, key],
      ...(Object(holder[key]) === holder[key] ? places(holder[key]) : []),
    ]);
  const [holder, key] = random.pick(places(event));
  holder[key] = oddValue();
  return event;
}

function assertNamesItsCause({ code, message }) {
  assert.ok(code && message.length > 10, message);
  assert.doesNotMatch(message, /^Invalid|undefined|Too (big|small)/);
}

const READS = [
  'dashboard',
  'bills',
  'products',
  'tables',
  'shifts',
  'alerts',
  'cash',
  'connection',
  'loss-watch',
  'revenue?period=month',
  'profit?period=month',
  'exports/bills?from=2000-01-01&to=2999-12-31',
];

test('spoilt events are accepted or refused with a cause, and every report still opens', async () => {
  const statuses = new Set();
  for (let seed = 0; seed < times(8, 200); seed += 1) {
    const restaurant = await newRestaurant(server);
    const events = fc
      .sample(anyEvent, { seed, numRuns: 500 })
      .map((event, id) => spoilt(structuredClone({ ...event, id })));
    for (const batch of [events.slice(0, 250), events.slice(250)]) {
      const { status, body } = await restaurant.post(batch);
      assert.equal(status, 200, `seed ${seed}`);
      for (const result of body.results) {
        statuses.add(result.status);
        if (result.error) assertNamesItsCause(result.error);
      }
    }
    const [alert] = (await restaurant.read('alerts')).items;
    for (const path of [...READS, 'bills/a', 'products/p', `alerts/${alert.id}`]) await restaurant.read(path);
  }
  assert.ok(statuses.has('accepted') && statuses.has('rejected'));
});

const SOUND = {
  email: 'fuzz@example.com',
  name: 'Fuzz',
  currency: 'EUR',
  timeZone: 'UTC',
  from: '2026-06-01',
  to: '2026-06-30',
  measure: 'refunds',
  platform: 'web',
  pushToken: 't',
};

test('odd input to any route gives no 5xx, and each refusal names its cause', async () => {
  const restaurant = await newRestaurant(server);
  await restaurant.post(
    fc.sample(anyEvent, { seed: 1, numRuns: 200 }).map((event, id) => ({ ...event, id })),
  );
  const ids = {
    restaurantId: restaurant.id,
    alertId: (await restaurant.read('alerts')).items[0].id,
    billId: 'a',
    productId: 'p',
    eventId: '1',
  };
  const inUrl = (value) =>
    encodeURIComponent(
      (typeof value === 'string' ? value : JSON.stringify(value)).slice(0, 200).toWellFormed(),
    );
  const fieldsFor = (schema) =>
    Object.keys(schema?.shape ?? {})
      .map((name) => [name, random.chance(0.4) ? oddValue() : SOUND[name]])
      .filter(([, value]) => value !== undefined);
  const targets = routes.filter(
    ({ route, query, body }) => query || body || route.startsWith('GET /restaurants/'),
  );

  for (let sent = 0; sent < times(1000, 20_000); sent += 1) {
    const { route, access, query, body } = targets[sent % targets.length];
    const path = route.replace(/:(\w+)/g, (_, name) =>
      random.chance(name === 'restaurantId' ? 0.05 : 0.5) ? inUrl(oddValue()) : ids[name],
    );
    const search = fieldsFor(query).map(
      ([name, value]) => `${name}=${inUrl(name === 'to' && value === '2999-12-31' ? SOUND.to : value)}`,
    );
    const content =
      body && (random.chance(0.1) ? JSON.stringify(oddValue()) : Object.fromEntries(fieldsFor(body)));
    const reply = await caller(server.url, access === 'till' ? restaurant.linkCode : restaurant.owner.token)(
      `${path}?${search.join('&')}`,
      content,
    );
    assert.ok(reply.status < 500, `${path} ${search} ${JSON.stringify(content)}`);
    if (reply.status >= 400) assertNamesItsCause(reply.body.error);
  }
});
