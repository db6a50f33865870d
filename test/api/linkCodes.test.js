import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caller, signUp } from '../support/api.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite({ settings: { TRUST_PROXY: '1', EVENT_REQUESTS_PER_MINUTE: '30' } });
const owner = await signUp(server);

const beat = (code, from = '198.51.100.1') =>
  caller(server.url, code)('POST /events', { type: 'heartbeat' }, { 'x-forwarded-for': from });
const statusOf = async (...parts) => (await beat(...parts)).status;

test('a code works as staff type it, and is stored only as a hash', async () => {
  const { linkCode, id } = await owner.link();
  assert.match(linkCode, /^[0-9A-HJKMNP-TV-Z]{10}$/);
  const typed = `${linkCode.slice(0, 5)} - ${linkCode.slice(5)}`
    .toLowerCase()
    .replaceAll('0', 'o')
    .replaceAll('1', 'l');
  assert.equal(await statusOf(typed), 200);
  assert.ok(
    !JSON.stringify(await server.database.query('SELECT * FROM restaurants WHERE id = $1', [id])).includes(
      linkCode,
    ),
  );
});

test('a missing, wrong or replaced code gets 401', async () => {
  const restaurant = await owner.link();
  assert.equal(await statusOf(restaurant.linkCode), 200);
  const { linkCode } = (await restaurant.call('POST /link-code')).body;
  for (const code of [undefined, 'AAAAAAAAAA', owner.token, restaurant.linkCode])
    assert.equal(await statusOf(code), 401);
  assert.equal((await restaurant.post('not json')).status, 401);
  assert.equal(await statusOf(linkCode), 200);
});

test('20 different wrong codes lock an address out for 10 minutes, but not its own till', async () => {
  const [own, other] = [await owner.link(), await owner.link()];
  const from = '198.51.100.2';
  await beat(own.linkCode, from);
  await beat(other.linkCode);
  for (let tries = 0; tries < 25; tries += 1) assert.equal(await statusOf('OLDOLDOLD0', from), 401);
  for (let guess = 1; guess < 20; guess += 1) assert.equal(await statusOf(`GUESS${guess}`, from), 401);
  assert.deepEqual([await statusOf('ONEMORE', from), await statusOf(other.linkCode, from)], [429, 429]);
  assert.deepEqual([await statusOf(own.linkCode, from), await statusOf(other.linkCode)], [200, 200]);
  server.clock.advanceMinutes(10);
  assert.equal(await statusOf('ONEMORE', from), 401);
});

test('a flood on one code gets 429 with Retry-After', async () => {
  const { linkCode } = await owner.link();
  for (let sent = 0; sent < 30; sent += 1) assert.equal(await statusOf(linkCode), 200);
  const { status, headers } = await beat(linkCode);
  assert.equal(status, 429);
  assert.ok(headers.get('retry-after') >= 1);
});
