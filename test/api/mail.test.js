import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newRestaurant } from '../support/api.js';
import { eventually } from '../support/checks.js';
import { confirmAddress } from '../support/mail.js';
import { startServer } from '../support/server.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();

async function mailed({ settings = {}, isConfirmed = true, ...details } = {}) {
  const restaurant = await newRestaurant(server, details);
  if (isConfirmed) await confirmAddress(server, restaurant.owner);
  await restaurant.call('PATCH /settings', settings);
  const mails = () => server.inbox.to(restaurant.owner.email).slice(Number(isConfirmed));

  /** Lets time pass, and checks how many mails have come in all. Gives the last. */
  async function after(minutes, count) {
    server.clock.advanceMinutes(minutes);
    await server.runDueJobs();
    await eventually(() => assert.equal(mails().length, count));
    return mails().at(-1);
  }
  return { restaurant, after };
}

test('an alert left unopened for 5 minutes is mailed, and later ones are grouped an hour on', async () => {
  const { restaurant, after } = await mailed();
  for (const id of ['read', 'opened', '1071']) await restaurant.send('bill_deleted', { id, number: id });
  const [left, opened, read] = await restaurant.readAll('alerts');
  await restaurant.call(`PATCH /alerts/${read.id}`, { read: true });
  await restaurant.call(`PATCH /alerts/${opened.id}`, { opened: true });
  await after(4, 0);
  const mail = await after(1, 1);
  assert.equal(mail.subject, 'Bill 1071 deleted at Harbour Grill');
  assert.ok(mail.text.includes(`${server.url}/app${restaurant.path}/alerts?alertId=${left.id}`));

  for (const id of ['a', 'b']) await restaurant.send('bill_deleted', { id });
  await after(59, 1);
  assert.equal((await after(1, 2)).subject, '2 unread alerts at Harbour Grill');
  await after(120, 2);
});

test('no alert is mailed to an unconfirmed address, with the switch off, or until quiet hours end', async () => {
  const cases = [
    await mailed({ isConfirmed: false }),
    await mailed({ settings: { mailUnreadAlerts: false } }),
  ];
  const quiet = await mailed({ settings: { quietStart: '20:32', quietEnd: '21:00' } });
  for (const { restaurant } of [...cases, quiet]) await restaurant.send('bill_deleted', { id: 'b' });
  await quiet.after(29, 0);
  await quiet.after(1, 1);
  for (const { after } of cases) await after(1, 0);
});

test('markup in names stays text in mail', async () => {
  const { restaurant, after } = await mailed({ name: '<b>Bar</b> & Grill' });
  await restaurant.send('dish_removed', {
    billId: 'b',
    dishName: '<img src=x>\r\nBcc: a@example.com',
    staffName: '<script>',
  });
  const mail = await after(5, 1);
  assert.doesNotMatch(mail.html, /<(b|img|script)\b/);
  assert.match(mail.text, /<b>Bar<\/b> & Grill/);
  assert.equal(mail.headers.has('bcc'), false);
});

test('the daily summary comes once a day, across a second process and a clock change', async (t) => {
  server.clock.set('2026-10-24T22:00:00+02:00');
  const { restaurant, after } = await mailed({
    settings: { summaryHour: 2, quietStart: '21:00', quietEnd: '07:00' },
  });
  await restaurant.post([
    restaurant.event('bill_paid', { id: 'old', total: 80 }, '2026-10-17T23:00'),
    restaurant.event('bill_paid', { id: 'new', total: 100 }),
    restaurant.event('bill_deleted', { id: 'gone', number: 7 }),
    restaurant.event('stock_updated', { id: 'l', name: 'Lemons', quantity: 1, minLevel: 3 }),
    restaurant.event('cash_reported', { amount: 50 }, '2026-10-24T09:00'),
    restaurant.event('cash_moved', { amount: 100 }),
    restaurant.event('cash_reported', { amount: 145, counted: true }),
  ]);
  await after(239, 0);
  const { subject, text } = await after(61, 1);
  assert.equal(subject, 'Harbour Grill, Saturday 24 October');
  for (const part of [
    'Revenue: €100.00 (against €80.00 last Saturday)',
    '-€5.00',
    'Bill 7 deleted',
    'in quiet hours',
    'Lemons',
  ]) {
    assert.ok(text.includes(part), part);
  }
  const twin = await startServer({ database: server.database, clock: server.clock, inbox: server.inbox });
  t.after(twin.close);
  await twin.runDueJobs();
  await restaurant.call('PATCH /settings', { summaryHour: 3 });
  await after(120, 1);
  assert.match((await after(24 * 60, 2)).subject, /Sunday 25 October/);
});

test('a silent till gives one notice, and another only after it has recovered', async () => {
  const [busy, empty, simple, quiet] = [
    await mailed(),
    await mailed(),
    await mailed(),
    await mailed({ settings: { quietStart: '20:00', quietEnd: '06:00' } }),
  ];
  for (const { restaurant } of [busy, empty, simple, quiet])
    await restaurant.send('shift_started', { id: 's', staffName: 'Ines' });
  for (const { restaurant } of [busy, simple, quiet])
    await restaurant.send('bill_opened', { id: 'b', total: 20 });
  for (const { restaurant } of [busy, empty, quiet]) await restaurant.send('heartbeat');
  await busy.after(14, 0);
  assert.match((await busy.after(1, 1)).text, /since 20:30, with staff on duty and 1 open bill worth €20.00/);
  await busy.after(60, 1);
  await busy.restaurant.send('heartbeat');
  await busy.after(15, 2);
  for (const { after } of [empty, simple, quiet]) await after(1, 0);
});
