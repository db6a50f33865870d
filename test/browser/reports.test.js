import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { formatMoney } from '@tillsight/core/money';
import { createTrade } from '../pos/trade.js';
import { newRestaurant } from '../support/api.js';
import { appSuite } from '../support/appSuite.js';
import { SIZES } from '../support/browser.js';
import { eventually } from '../support/checks.js';

const { server, open, openAt } = await appSuite();

const busy = await newRestaurant(server);
await busy.till.sendAll(
  createTrade().eventsBetween(createTrade().historyStart(server.clock.now(), 2), server.clock.now()),
);

const isAt = (app, title) =>
  eventually(async () => assert.equal(await app.page.title(), `${title} · Tillsight`));

test('each tile opens its screen, and Back returns', async (t) => {
  const app = await openAt(t, busy, 'dashboard');
  const screens = {
    revenue: ['Revenue', 'Sales by waiter'],
    profit: ['Profit', 'Cost of goods'],
    cash: ['Cash', 'Moved since'],
    'open-bills': ['Bills', 'History'],
    tables: ['Tables', 'Dining room'],
    staff: ['Staff', 'Clocked in'],
    'low-stock': ['Stock', 'Write-off history'],
  };
  for (const [tile, [title, text]] of Object.entries(screens)) {
    await app.part(`${tile}-tile`).click();
    await isAt(app, title);
    await app.sees(text);
    await app.page.goBack();
    await isAt(app, 'Dashboard');
  }
});

for (const size of ['landscape', 'phone']) {
  test(`from table to bill to alert to product, with Back and reload, on ${size}`, async (t) => {
    const restaurant = await newRestaurant(server, { name: '<i>Grill</i>' });
    const lines = [{ id: 1, dishName: '<b>Sea bass</b>', qty: 1, price: 24 }];
    await restaurant.send(
      'bill_opened',
      { id: 'a/1?#%', number: '1076', tableId: 7, total: 24, lines },
      '2026-06-12T19:00',
    );
    await restaurant.send('bill_opened', { id: 'b', number: '1077', tableId: 7, total: 5 });
    await restaurant.send('dish_removed', {
      billId: 'a/1?#%',
      lineId: 1,
      dishName: '<b>Sea bass</b>',
      staffName: '<img src=x>',
    });
    await restaurant.send('write_off', { productId: 'p', productName: 'Mussels', qty: 2 });
    const app = await openAt(t, restaurant, 'tables', { viewport: SIZES[size] });

    await app.sees('<i>Grill</i>');
    await app.part('table').click();
    await app.press('Bill 1076');
    await app.sees(/^Removed$/, app.part('detail'));
    await app.part('detail').getByTestId('alert-row').click();
    await app.sees('<b>Sea bass</b> removed by <img src=x>');
    await app.sees('What led to it');
    await app.page.goBack();
    await app.figureIs('bill-total', '€24.00');
    await app.page.reload();
    await app.figureIs('bill-total', '€24.00');

    await app.tab('Alerts');
    await app.press('Mussels written off');
    await app.press('Open Mussels in Stock');
    await app.sees('1 write-off · 2 in all');
    await app.page.goBack();
    await app.sees('Open Mussels in Stock');
  });
}

test('the bill list searches, and reads on to the day’s first bill', async (t) => {
  const bills = await busy.readAll('bills?date=2026-06-12');
  const app = await openAt(t, busy, 'bills');
  await app.sees(`All ${bills.length}`);
  await eventually(async () => {
    await app.part('list').evaluate((list) => list.scrollBy(0, 2000));
    assert.ok(await app.part('bill-row').getByText(bills.at(-1).number).count());
  });
  await app.page.getByRole('searchbox').fill('ZOE');
  await app.sees(`All ${bills.filter(({ waiterName }) => waiterName === 'Zoë').length}`);
});

test('a bar opens its day, and the day exports as CSV', async (t) => {
  const { revenue } = await busy.read('dashboard?date=2026-06-11');
  const app = await openAt(t, busy, 'revenue?period=week');
  await app.part('bar-Thu').click();
  await app.figureIs('revenue', formatMoney(revenue, 'EUR'));
  await app.press('Export');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.press('Daily figures')]);
  assert.equal(download.suggestedFilename(), 'harbour-grill-days-2026-06-11-to-2026-06-11.csv');
  assert.match(
    await readFile(await download.path(), 'utf8'),
    new RegExp(`^\ufeffDate,Revenue.*\r\n2026-06-11,${revenue},`),
  );
});

test('a loss figure opens the entries behind it, which wait for a return but not for a new visit', async (t) => {
  const { measures } = await busy.read('loss-watch');
  const app = await openAt(t, busy, 'alerts');
  await app.press('Loss watch');
  await app.press(/^Write-offs/);
  await eventually(async () => assert.equal(await app.part('loss-entry').count(), measures.writeOffs.count));
  for (const leave of [() => app.press('Back'), () => app.page.goBack(), () => app.tab('Alerts')]) {
    await app.part('loss-entry').first().click();
    await app.sees(/in Stock$/, app.part('detail'));
    await leave();
  }
  await app.press('Loss watch');
  await app.press('7 days');
});

test('a rejected event leads from the Dashboard to Connection, where the link is looked after', async (t) => {
  const restaurant = await newRestaurant(server);
  await restaurant.send('bill_paid', { id: 'night', total: 30 }, '2026-06-12T01:00');
  const app = await openAt(t, restaurant, 'dashboard');
  await restaurant.post(restaurant.event('bill_paid', { id: 'b', total: '12,50' }));
  await app.press('couldn’t be read today');
  await app.sees('Write a number with a decimal point');

  await app.press('Restaurant details');
  await app.field('Restaurant name').fill('Night Grill');
  await app.press('The day starts at');
  await app.press('04:00');
  await app.press(/^Save$/);
  await app.sees('Night Grill · EUR · Europe/Berlin · days from 04:00');

  await app.press('Regenerate code');
  await app.press(/^Regenerate$/);
  await app.part('link-code').waitFor();
  assert.equal((await restaurant.post({ type: 'heartbeat' })).status, 401);
  await app.tab('Dashboard');
  await app.figureIs('revenue', '€0.00');
});

test('the keyboard reaches the rail, the chart and the tiles, and skips hidden screens', async (t) => {
  const app = await openAt(t, busy, 'settings');
  await app.tab('Dashboard');
  await app.part('revenue').waitFor();
  const tabTo = (selector) =>
    eventually(async () => {
      await app.page.keyboard.press('Tab');
      const [isThere, isHidden] = await app.page.evaluate(
        (wanted) => [wanted, '[aria-hidden=true] *'].map((each) => document.activeElement.matches(each)),
        selector,
      );
      hiddenStops += isHidden;
      assert.ok(isThere);
    });
  let hiddenStops = 0;
  await tabTo('[role=slider]');
  await app.page.keyboard.press('ArrowRight');
  await app.part('bar-amount').waitFor();
  await tabTo('[role=tab]');
  await tabTo('[data-testid=profit-tile]');
  await app.page.keyboard.press('Enter');
  await isAt(app, 'Profit');
  assert.equal(hiddenStops, 0);
});

test('Back and Forward move between the list and a restaurant, and a senseless address opens today', async (t) => {
  const app = await open(t, 'restaurants', { owner: busy.owner });
  await app.press('Harbour Grill');
  await isAt(app, 'Dashboard');
  await app.tab('Tables');
  await isAt(app, 'Tables');
  for (const [go, title] of [
    ['goBack', 'Dashboard'],
    ['goBack', 'Restaurants'],
    ['goForward', 'Dashboard'],
  ]) {
    await app.page[go]();
    await isAt(app, title);
  }
  await app.page.goto(`restaurants/${busy.id}/bills?date=2026-02-31&status=x`);
  await app.sees('Today, Fri 12 Jun');
  await app.sees('History');
});

test('on a phone, a list keeps its place while a bill is open', async (t) => {
  const app = await openAt(t, busy, 'bills', { viewport: SIZES.phone });
  await app.part('bill-row').first().waitFor();
  const place = () => app.part('list').evaluate((list) => list.scrollTop);
  await eventually(async () => {
    await app.part('list').evaluate((list) => (list.scrollTop = 1200));
    assert.ok((await place()) > 1000);
  });
  await app.press((await busy.read('bills?date=2026-06-12')).items[17].number);
  await app.sees('History');
  await app.page.goBack();
  await isAt(app, 'Bills');
  assert.ok((await place()) > 1000);
});
