import assert from 'node:assert/strict';
import { once } from 'node:events';
import net from 'node:net';
import { test } from 'node:test';
import { signUp } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();
const owner = await signUp(server);

const paid = (data, envelope) => ({
  id: 'e1',
  type: 'bill_paid',
  occurredAt: '2026-06-12T12:00:00+02:00',
  data: { id: 'b1', total: '10.00', ...data },
  ...envelope,
});
const nested = (levels) => (levels === 0 ? 1 : [nested(levels - 1)]);

test('a duplicate changes nothing, not even the last data time, also on a new link code', async () => {
  const restaurant = await owner.link();
  assertHas(await restaurant.post(paid()), { status: 200, body: { id: 'e1', status: 'accepted' } });
  server.clock.advanceMinutes(6);
  const { linkCode } = (await restaurant.call('POST /link-code')).body;
  const again = await restaurant.callAsTill('POST /events', paid({ total: 99 }), {
    authorization: `Bearer ${linkCode}`,
  });
  assert.deepEqual(again.body, { id: 'e1', status: 'duplicate' });
  assertHas(await restaurant.read('dashboard'), {
    revenue: '10.00',
    status: 'stale',
    lastEventAt: '2026-06-12T20:30:00+02:00',
  });
});

test('a heartbeat connects a restaurant, which is stale only after more than 5 minutes', async () => {
  const restaurant = await owner.link();
  assertHas(await restaurant.read('dashboard'), { status: 'waiting', lastEventAt: null });
  assertHas(await restaurant.post({ type: 'heartbeat' }), { body: { id: null, status: 'accepted' } });
  server.clock.advanceMinutes(5);
  assertHas(await restaurant.read('dashboard'), { status: 'connected' });
  server.clock.advanceMinutes(0.1);
  assertHas(await restaurant.read('dashboard'), { status: 'stale' });
});

test('a batch answers for each event in order, and an invalid one keeps its id free', async () => {
  const restaurant = await owner.link();
  const { body } = await restaurant.post([
    paid({ total: 'x' }),
    paid(),
    paid({ total: 5 }),
    null,
    paid({ id: 7 }, { id: 2 }),
  ]);
  assert.deepEqual(
    body.results.map(({ id, status }) => `${id} ${status}`),
    ['e1 rejected', 'e1 accepted', 'e1 duplicate', 'null rejected', '2 accepted'],
  );
  assertHas(await restaurant.read('dashboard'), { revenue: '20.00' });
  assertHas(await restaurant.post([]), { status: 200, body: { results: [] } });
});

test('each kind of invalid event is refused with its field and cause', async () => {
  const restaurant = await owner.link();
  const line = { dishName: 'Tea', qty: 1, price: 1 };
  const cases = [
    [paid({ total: '12,50' }), 'data.total', /12\.50/],
    [paid({ total: null }), 'data.total', /required/],
    [paid({ total: 1e12 }), 'data.total', /below 10\^12/],
    [paid({ total: '999999999999.9999995' }), 'data.total', /below 10\^12/],
    [paid({ lines: [{ ...line, qty: '4006381333931' }] }), 'data.lines.0.qty', /below 10\^12/],
    [paid({ lines: Array(2001).fill(line) }), 'data.lines', /at most 2000/],
    [paid({ id: 2 ** 53 }), 'data.id', /as text/],
    [paid({}, { id: 'x'.repeat(129) }), 'id', /1 to 128/],
    [paid({}, { type: '__proto__' }), 'type', /bill_paid/],
    [paid({}, { sequence: 1.5 }), 'sequence', /whole number/],
    [paid({}, { occurredAt: '2026-02-30T12:00:00Z' }), 'occurredAt', /real date/],
    [paid({}, { occurredAt: '12/06/2026 12:00' }), 'occurredAt', /ISO 8601/],
    [paid({}, { occurredAt: '1999-12-31T23:59:59Z' }), 'occurredAt', /before 2000/],
    [paid({}, { occurredAt: '2026-06-13T20:30:01+02:00' }), 'occurredAt', /24 hours ahead/],
    [paid({}, { extra: nested(16) }), null, /16 levels/],
    [paid({ amount: -5 }, { type: 'bill_refunded' }), 'data.amount', /minus sign/],
    [paid({ productId: 'p', qty: -3 }, { type: 'write_off' }), 'data.qty', /minus sign/],
    ['{"id":', null, /not valid JSON/],
  ];
  for (const [event, field, message] of cases) {
    const { status, body } = await restaurant.post(event);
    assert.deepEqual([status, body.error?.field], [400, field]);
    assert.match(body.error.message, message);
  }
  assertHas(await restaurant.read('dashboard'), { status: 'waiting' });
  assertHas(await restaurant.post(paid({ lines: Array(2000).fill(line) }, { extra: nested(15) })), {
    status: 200,
  });
});

test('too much at once gets 413', async () => {
  const restaurant = await owner.link();
  assert.equal((await restaurant.post(Array(1001).fill(paid()))).status, 413);
  assert.equal((await restaurant.post(paid({ note: 'x'.repeat(5 * 1024 * 1024) }))).status, 413);
});

test('every spelling of a time gives its instant, and a local one takes the offset before a change', async () => {
  server.clock.set('2026-11-01T00:00:00Z');
  const restaurant = await (await signUp(server)).link();
  const spellings = {
    '2026-06-12T10:00:00Z': '2026-06-12T12:00:00+02:00',
    ' 2026-06-12 12:00:00+0200 ': '2026-06-12T12:00:00+02:00',
    '2026-06-12t04:30:00.1239-05:30': '2026-06-12T12:00:00.123+02:00',
    '20260612T100000Z': '2026-06-12T12:00:00+02:00',
    '2026-06-12 12:00': '2026-06-12T12:00:00+02:00',
    '2026-10-25T02:30:00': '2026-10-25T02:30:00+02:00',
    '2026-03-29T02:30:00': '2026-03-29T03:30:00+02:00',
  };
  for (const [index, [occurredAt, closedAt]] of Object.entries(spellings).entries()) {
    await restaurant.send('bill_paid', { id: index, total: 1 }, occurredAt);
    assertHas(await restaurant.read(`bills/${index}`), { closedAt });
  }
});

test('text is cleaned and cut, words may come in any case, and odd ids are just ids', async () => {
  const restaurant = await owner.link();
  const bill = {
    id: '__proto__',
    number: 17,
    tableId: 'constructor',
    total: ' +12.5000005 ',
    paymentMethod: ' CASH.',
  };
  await restaurant.send(' Bill_Paid', {
    ...bill,
    waiterName: 'Zo\0ë\u00a0 \ud800 李',
    lines: [{ dishName: '🍕'.repeat(600), qty: '1', price: 1 }],
  });
  assertHas(await restaurant.read('bills/__proto__'), {
    number: '17',
    total: '12.500001',
    paymentMethod: 'cash',
    waiterName: 'Zoë \ufffd 李',
    lines: [{ dishName: '🍕'.repeat(500) }],
  });
  assertHas(await restaurant.read('tables'), { items: [{ id: 'constructor', state: 'free' }] });
});

test('a left-out field keeps its value, null clears it, and a sequence breaks a tie', async () => {
  const restaurant = await owner.link();
  const update = (id, sequence, data) => paid(data, { id, sequence, type: 'bill_updated' });
  await restaurant.post([
    update('a', 2, { total: null, tableId: null }),
    update('b', 1, { total: 7, tableId: 't', waiterName: 'Ines' }),
  ]);
  assertHas(await restaurant.read('bills/b1'), {
    status: 'open',
    total: '7.00',
    tableId: null,
    waiterName: 'Ines',
  });
});

test('a body is UTF-8 whatever its label, and empty texts mean nothing', async () => {
  const restaurant = await owner.link();
  const text = JSON.stringify(
    paid({ waiterName: 'José', tip: '', openedAt: '', paymentMethod: '', guests: '2.0' }),
  );
  const headers = {
    authorization: `Bearer ${restaurant.linkCode}`,
    'content-type': 'text/plain; charset=ISO-8859-1',
  };
  const post = async (body) =>
    (await fetch(`${server.url}/events`, { method: 'POST', headers, body })).json();
  assertHas(await post(Buffer.from(text, 'latin1')), { error: { code: 'not_json' } });
  assertHas(await post(`\ufeff${text.normalize('NFD')}`), { status: 'accepted' });
  assertHas(await restaurant.read('bills/b1'), {
    waiterName: 'José',
    tip: null,
    paymentMethod: null,
    guests: 2,
  });
});

test('an upload that breaks off leaves no warning', async () => {
  const restaurant = await owner.link();
  const socket = net.connect(new URL(server.url).port, '127.0.0.1').resume();
  socket.end(
    `POST /events HTTP/1.1\r\nHost: x\r\nAuthorization: Bearer ${restaurant.linkCode}\r\nContent-Length: 99\r\n\r\n{"id":`,
  );
  await once(socket, 'close');
  await restaurant.post(paid());
  assertHas(await restaurant.read('connection'), { problems: [] });
});
