import assert from 'node:assert/strict';
import { test } from 'node:test';
import { NAMED_EVENTS } from '../pos/namedEvents.js';
import { newRestaurant } from '../support/api.js';
import { appSuite } from '../support/appSuite.js';
import { eventually } from '../support/checks.js';

const { server, open, openAt } = await appSuite();

test('a till that sends only the five basic events gives dashes with reasons, never false zeros', async (t) => {
  const restaurant = await newRestaurant(server);
  for (const type of ['bill_deleted', 'discount_requested', 'dish_removed', 'write_off'])
    await restaurant.send(type, NAMED_EVENTS.get(type));
  await restaurant.send('bill_paid', { id: 'b', total: 42, tableId: 3 });
  server.clock.advanceMinutes(6);
  const app = await openAt(t, restaurant, 'dashboard');
  for (const name of ['cash', 'open-bills', 'tables', 'staff', 'low-stock']) {
    await app.figureIs(name, '–');
    await app.sees('Not sent by your till', app.part(`${name}-tile`));
  }
  await app.sees('Costs missing for 1 bill', app.part('profit-tile'));
  await app.sees('may just be quiet');

  await restaurant.send('cash_reported', { amount: 100 }, '2026-06-12T16:00');
  await restaurant.send('bill_paid', { id: 'c', total: 8, paymentMethod: 'cash' });
  await app.sees('Reported at 16:00 · plus €8.00 of cash sales since');
});

test('a bar shows its amount, a past day’s live tiles say "now", and today rolls over at the restaurant’s midnight', async (t) => {
  const restaurant = await newRestaurant(server);
  await restaurant.send('bill_paid', { id: 'a', total: 15 }, '2026-06-05T13:00');
  await restaurant.send('bill_paid', { id: 'b', total: 20 }, '2026-06-12T13:10');
  const app = await openAt(t, restaurant, 'dashboard');
  await app.sees('against €15.00 last Friday by 20:30');
  await app.part('bar-13').click();
  await app.figureIs('bar-amount', '13:00–14:00€20.00Last Friday €15.00');

  await app.field('Date').fill('2026-06-05');
  await app.figureIs('revenue', '€15.00');
  await app.sees('Staff on duty now');
  await app.field('Date').fill('2026-06-12');

  server.clock.set('2026-06-13T00:00:30+02:00');
  await restaurant.send('heartbeat');
  await app.sees('Today, Sat 13 Jun');
  await app.sees('yesterday €20.00');
  await app.figureIs('revenue', '€0.00');
});

test('currencies are never added up, and a late reply never shows under another restaurant', async (t) => {
  const grill = await newRestaurant(server);
  const izakaya = await grill.owner.link({ name: 'Izakaya', currency: 'JPY' });
  await grill.send('bill_paid', { id: 'a', total: 10 });
  await izakaya.send('bill_paid', { id: 'a', total: 1200 });
  const held = [];
  const before = (page) => page.route(`${server.url}${grill.path}/dashboard`, (route) => held.push(route));
  const app = await open(t, 'restaurants', { owner: grill.owner, before });
  await app.sees(/(€10.00 and ¥1,200.00|¥1,200.00 and €10.00) today across 2 restaurants/);

  await app.press('Harbour Grill');
  await eventually(() => assert.ok(held.length));
  await app.press('Switch restaurant');
  await app.press('Izakaya');
  await app.figureIs('revenue', '¥1,200.00');
  await Promise.all(held.map((route) => route.continue()));
  await izakaya.send('bill_opened', { id: 'b' });
  await app.figureIs('open-bills', '1');
  await app.figureIs('revenue', '¥1,200.00');
});

test('text follows the browser’s font size, and a report has no false zeros before the first data', async (t) => {
  const app = await openAt(t, await newRestaurant(server), 'revenue', { textScale: 2 });
  const title = app.page.getByText('No data yet');
  assert.equal(await title.evaluate((text) => getComputedStyle(text).fontSize), '34px');
  await app.seesNo('€0.00');
});
