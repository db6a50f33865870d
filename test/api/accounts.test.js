import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caller, ownerHandle, PASSWORD, signUp } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { confirmAddress, mailedCode } from '../support/mail.js';
import { startServer } from '../support/server.js';
import { serverForSuite } from '../support/suite.js';

const settings = { TRUST_PROXY: 'loopback' };
const server = await serverForSuite({ settings });
const call = caller(server.url);
const signIn = async (body) => (await call('POST /sessions', body)).status;
const isSignedIn = async (owner) => (await owner.call('GET /account')).status === 200;

test('an address is trimmed and lower-cased, and neither password nor token is stored', async () => {
  const { token } = await signUp(server, '  Ada@Example.COM ');
  assert.equal(await signIn({ email: 'ADA@example.com', password: PASSWORD }), 201);
  assert.equal(await signIn({ email: 'ada@example.com', password: 'wrong' }), 401);
  assert.equal(await signIn({ email: 'nobody@example.com', password: PASSWORD }), 401);
  assert.equal((await call('POST /accounts', { email: 'ada@example.com', password: PASSWORD })).status, 409);
  assertHas(await call('POST /accounts', { email: 'b@example.com', password: '1234567' }), {
    body: { error: { field: 'password' } },
  });
  const stored = JSON.stringify(
    await server.database.query('SELECT * FROM owners o JOIN sessions ON owner_id = o.id'),
  );
  assert.match(stored, /\$argon2id\$/);
  assert.ok(!stored.includes(token) && !stored.includes(PASSWORD));
});

test('a sign-in ends on sign-out, from another device, or after 90 idle days', async () => {
  const first = await signUp(server);
  const [second, third] = [await first.signInAgain(), await first.signInAgain()];
  await second.call('DELETE /sessions/current');
  assert.deepEqual([await isSignedIn(second), await isSignedIn(third)], [false, true]);
  await first.call('DELETE /sessions/others');
  assert.equal(await isSignedIn(third), false);
  for (const [days, expected] of [
    [89, true],
    [89, true],
    [91, false],
  ]) {
    server.clock.advanceMinutes(days * 24 * 60);
    assert.equal(await isSignedIn(first), expected);
  }
});

test('changing the password needs the old one, and signs other devices out', async () => {
  const owner = await signUp(server);
  const other = await owner.signInAgain();
  assert.equal((await owner.call('PUT /account/password', { password: 'a new password' })).status, 403);
  assert.equal(
    (await owner.call('PUT /account/password', { oldPassword: PASSWORD, password: 'a new password' })).status,
    204,
  );
  assert.deepEqual([await isSignedIn(owner), await isSignedIn(other)], [true, false]);
  assert.equal(await signIn({ email: owner.email, password: 'a new password' }), 201);
});

test('a code is good once, for 10 minutes and 5 tries', async () => {
  const { email } = await signUp(server);
  const used = await mailedCode(server, email);
  assert.equal(await signIn({ email, code: `${used.slice(0, 3)} ${used.slice(3)}` }), 201);
  assert.equal(await signIn({ email, code: used }), 401);

  const late = await mailedCode(server, email);
  server.clock.advanceMinutes(10);
  assert.equal(await signIn({ email, code: late }), 401);

  const guessedAt = await mailedCode(server, email);
  for (let tries = 0; tries < 5; tries += 1) assert.equal(await signIn({ email, code: 'wrong' }), 401);
  assert.equal(await signIn({ email, code: guessedAt }), 401);
});

test('asking for codes is capped, and answers alike whether or not the account exists', async () => {
  for (const email of [(await signUp(server)).email, 'stranger@example.com']) {
    const statuses = [];
    for (let asked = 0; asked < 6; asked += 1)
      statuses.push((await call('POST /sign-in-codes', { email })).status);
    assert.deepEqual(statuses, [202, 202, 202, 202, 202, 429]);
  }
  assert.deepEqual(server.inbox.to('stranger@example.com'), []);
});

async function signInByCode({ email }) {
  const { body } = await call('POST /sessions', { email, code: await mailedCode(server, email) });
  return ownerHandle(server, { email, ...body });
}

test('a code takes an unconfirmed account from whoever made it', async () => {
  const squatter = await signUp(server);
  const owner = await signInByCode(squatter);
  assert.equal(await isSignedIn(squatter), false);
  assert.equal(await signIn({ email: owner.email, password: PASSWORD }), 401);
  assertHas((await owner.call('GET /account')).body, { emailConfirmed: true, needsOldPassword: false });
});

test('a code lets a confirmed owner set a new password, once', async () => {
  const tablet = await signUp(server);
  await confirmAddress(server, tablet);
  const phone = await signInByCode(tablet);
  assert.equal(await isSignedIn(tablet), true);
  assert.equal((await phone.call('PUT /account/password', { password: 'remembered now' })).status, 204);
  assert.equal((await phone.call('PUT /account/password', { password: 'and once more' })).status, 403);
});

test('wrong guesses are limited across processes, and don’t lock the owner out', async (t) => {
  const twin = await startServer({ database: server.database, settings });
  t.after(twin.close);
  const { email } = await signUp(server);
  const guess = async ({ url }, password, from) =>
    (await caller(url)('POST /sessions', { email, password }, { 'x-forwarded-for': from })).status;
  for (let tries = 0; tries < 10; tries += 1)
    assert.equal(await guess(tries % 2 ? server : twin, 'a guess', `2001:db8::${tries}`), 401);
  assert.equal(await guess(server, PASSWORD, '2001:db8::ff'), 429);
  assert.equal(await guess(server, PASSWORD, '198.51.100.7'), 201);
});

test('with no proxy stated, a forwarded address dodges no limit, and with no SMTP there are no codes', async (t) => {
  const plain = await startServer({ settings: { SIGN_UPS_PER_HOUR: '1', SMTP_URL: '' } });
  t.after(plain.close);
  const { email } = await signUp(plain);
  const second = await caller(plain.url)(
    'POST /accounts',
    { email: 'b@example.com', password: PASSWORD },
    { 'x-forwarded-for': '198.51.100.8' },
  );
  assert.equal(second.status, 429);
  assertHas(await caller(plain.url)('GET /server'), { body: { mail: false } });
  assertHas(await caller(plain.url)('POST /sign-in-codes', { email }), { status: 202 });
  assert.deepEqual(await plain.database.query('TABLE sign_in_codes'), []);
});
