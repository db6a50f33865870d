import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { createTrade } from '../pos/trade.js';
import { caller, newRestaurant, PASSWORD } from '../support/api.js';
import { assertHas, eventually } from '../support/checks.js';
import { scratchDatabase } from '../support/database.js';
import { mailedCode, startInbox } from '../support/mail.js';
import { sparePort, startProcess } from '../support/serverProcess.js';

const database = await scratchDatabase();
after(database.drop);

async function start(t, settings, options) {
  const server = await startProcess({ DATABASE_URL: database.url, ...settings }, options);
  t.after(() => server.stop());
  return server;
}

test('two servers may start at once on an empty database, and only the dev entry has stand-ins', async (t) => {
  const servers = await Promise.all([
    start(t),
    start(t, {}, { entry: new URL('../../dev/server.js', import.meta.url) }),
  ]);
  const statuses = (route) => Promise.all(servers.map(async ({ url }) => (await caller(url)(route)).status));
  assert.deepEqual(await statuses('GET /health'), [200, 200]);
  assert.deepEqual(await statuses('POST /dev/outbox/x/drain'), [404, 401]);
});

test('a missing or weak setting, or no database, stops the start with one clear line', async (t) => {
  const cases = [
    [{ SERVER_SECRET: 'a'.repeat(40) }, /SERVER_SECRET must be 32 or more random/],
    [{ DATABASE_URL: '' }, /DATABASE_URL must be an address/],
    [{ SMTP_URL: 'smtp://127.0.0.1', MAIL_FROM: '' }, /MAIL_FROM must be set/],
    [
      { DATABASE_URL: `postgres://nobody@127.0.0.1:${await sparePort()}/none` },
      /can’t connect to DATABASE_URL/,
    ],
  ];
  for (const [settings, message] of cases) {
    await assert.rejects(
      start(t, settings),
      ({ code, lines }) => code === 1 && lines.length === 1 && message.test(lines[0]),
    );
  }
});

test('logs are structured, and hold no password, token or code', async (t) => {
  const inbox = await startInbox();
  t.after(inbox.close);
  const server = { ...(await start(t, { LOG_LEVEL: 'debug', ...inbox.settings })), inbox };
  const { owner, linkCode, send } = await newRestaurant(server);
  const code = await mailedCode(server, owner.email);
  await send('heartbeat');
  await caller(server.url)('POST /sessions', `{"password": "${PASSWORD}`);
  await caller(server.url)('POST /sessions', { email: owner.email, code });
  await server.stop();
  const entries = server.lines.map((line) => JSON.parse(line));
  assert.ok(entries.some(({ route, status }) => route === '/sessions' && status === 201));
  const text = JSON.stringify(entries.map(({ time, pid, ...entry }) => entry));
  for (const secret of [PASSWORD, owner.token, linkCode, code]) assert.ok(!text.includes(secret));
});

test('SIGTERM finishes the work in hand', async (t) => {
  const server = await start(t);
  const restaurant = await newRestaurant(server);
  const { id } = await restaurant.send('discount_requested', { billId: 'b', answerWithinSeconds: 600 });
  const waiting = restaurant.callAsTill(`GET /events/${id}/decision?wait=25`);
  const held = database.query('BEGIN; LOCK bill_lines; SELECT pg_sleep(2); COMMIT');
  const upload = restaurant.post(createTrade().eventsOf('2026-06-10'));
  const blocked =
    "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'";
  await eventually(async () => assert.equal((await database.query(blocked)).length, 1));
  assert.equal(await server.stop(), 0);
  assertHas([await upload, await waiting], [{ status: 200 }, { body: { decision: 'pending' } }]);
  await held;
});

test('over-limit bodies are refused under a memory cap', async (t) => {
  const restaurant = await newRestaurant(await start(t, {}, { nodeOptions: ['--max-old-space-size=160'] }));
  const bodies = [...Array(4).fill(`"${'x'.repeat(100 * 2 ** 20)}"`), `[${'0,'.repeat(2_000_000)}0]`];
  const replies = await Promise.all(bodies.map((body) => restaurant.post(body)));
  assert.deepEqual(
    replies.map(({ status }) => status),
    [413, 413, 413, 413, 413],
  );
  const deep = `{"type": "heartbeat", "x": ${'['.repeat(200_000)}${']'.repeat(200_000)}}`;
  assert.deepEqual(
    [(await restaurant.post(deep)).status, (await restaurant.post({ type: 'heartbeat' })).status],
    [400, 200],
  );
});
