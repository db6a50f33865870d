// On the production build, which has no push channel.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { askForDiscount } from '../pos/live.js';
import { createTrade } from '../pos/trade.js';
import { newRestaurant } from '../support/api.js';
import { appSuite } from '../support/appSuite.js';
import { assertHas, eventually } from '../support/checks.js';

const { server, open, openAt } = await appSuite();

const deletion = (restaurant, number) => restaurant.event('bill_deleted', { id: number, number, total: 10 });
const unreadIs = (app, count) => app.sees(new RegExp(`^Unread ${count}$`));

test('an alert at another restaurant is announced, a tap opens it, and old alerts are not replayed', async (t) => {
  const grill = await newRestaurant(server);
  const cafe = await grill.owner.link({ name: 'Café Lumen' });
  await grill.post(deletion(grill, 1));
  const app = await openAt(t, grill, 'tables');
  await app.button('1 unread alert in all').waitFor();
  await cafe.post(deletion(cafe, 2));
  await app.sees('Café Lumen', app.part('banner'));
  assert.equal(await app.part('banner').count(), 1);
  await app.button('2 unread alerts in all').waitFor();
  await app.press('Bill 2 deleted');
  await app.sees('Bill 2 deleted', app.part('detail'));
  assert.ok(app.page.url().includes(cafe.id));

  await grill.post(Array.from({ length: 40 }, (_, index) => deletion(grill, 100 + index)));
  await app.sees('40 alerts at Harbour Grill');
  assert.equal(await app.part('banner').count(), 1);
});

test('behind other windows, an alert is a system notification', async (t) => {
  const restaurant = await newRestaurant(server);
  // It notes each one that Chromium has accepted. Asking for the list instead can drop one that is being shown.
  const before = (page) =>
    page.addInitScript(() => {
      document.hasFocus = () => false;
      window.shownTitles = [];
      const { showNotification } = ServiceWorkerRegistration.prototype;
      ServiceWorkerRegistration.prototype.showNotification = async function (title, options) {
        await showNotification.call(this, title, options);
        window.shownTitles.push(title);
      };
    });
  const app = await openAt(t, restaurant, 'dashboard', {
    serviceWorkers: 'allow',
    permissions: ['notifications'],
    before,
  });
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await restaurant.post(deletion(restaurant, 7));
  await app.part('banner').waitFor();
  const titles = () => app.page.evaluate(() => window.shownTitles);
  await eventually(async () => assert.deepEqual(await titles(), ['Bill 7 deleted']));
});

test('a swipe marks one read and "Mark all read" the rest, on both devices', async (t) => {
  const restaurant = await newRestaurant(server);
  for (const number of [1, 2, 3]) await restaurant.post(deletion(restaurant, number));
  const other = await openAt(t, restaurant, 'alerts', { owner: await restaurant.owner.signInAgain() });
  const app = await openAt(t, restaurant, 'alerts', { permissions: ['notifications'] });
  await unreadIs(app, 3);
  await app.button('Bill 2 deleted').hover();
  const { x, y } = await app.button('Bill 2 deleted').boundingBox();
  await app.page.mouse.down();
  await app.page.mouse.move(x + 40, y + 30, { steps: 12 });
  await app.page.mouse.up();
  for (const device of [app, other]) await unreadIs(device, 2);
  assertHas(await restaurant.readAll('alerts'), [{ read: false }, { read: true }, { read: false }]);
  await app.sees('Bill 3 deleted', app.part('detail'));
  await eventually(async () => {
    await app.press('Bill 2 deleted');
    assert.match(await app.part('detail').textContent(), /Bill 2 deleted/);
  });
  await app.press('Mark all read');
  for (const device of [app, other]) await unreadIs(device, 0);
});

test('a note saves itself, and can be edited and deleted', async (t) => {
  const restaurant = await newRestaurant(server);
  await restaurant.send('dish_removed', { billId: 'b', dishName: 'Soup' });
  const app = await openAt(t, restaurant, 'alerts');
  const noteIs = (note) => eventually(async () => assertHas(await restaurant.readAll('alerts'), [{ note }]));
  await app.sees('Bill not received yet');
  await app.field('Your note').fill('Ask why.');
  await app.sees('8 / 500');
  await app.sees('Note saved at 20:30');
  await app.field('Your note').fill('x'.repeat(503));
  await app.sees('Shorten it by 3');
  await noteIs('x'.repeat(500));
  await app.press('Delete note');
  await app.press(/^Delete$/);
  await noteIs(null);
  await restaurant.send('bill_opened', { id: 'b', number: 9 });
  await app.sees('Open bill 9');
});

test('the till asks, the owner approves from the banner over a dialog, and the bill’s total changes', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await openAt(t, restaurant, 'bills');
  const asking = askForDiscount({ till: restaurant.till, trade: createTrade(), clock: server.clock });
  await app.figureIs('bill-total', '€83.00');
  await app.sees('Bill 2001 stands at €83.00', app.part('banner'));
  await app.sees(/\d:\d\d left/, app.part('banner'));
  await app.press('Switch restaurant');
  await app.press('Approve');
  assert.equal(await asking, 'approved');
  await app.press('Close');
  await app.figureIs('bill-total', '€66.40');
  await app.sees('You approved the 20% discount', app.part('detail'));
  await app.button('0 unread alerts in all').waitFor();
});

test('a setting that fails to save is undone, and a denied permission is explained', async (t) => {
  const before = (page) =>
    page.addInitScript(() => Object.defineProperty(Notification, 'permission', { value: 'denied' }));
  const app = await openAt(t, await newRestaurant(server), 'settings', { before });
  await app.sees('select the icon left of the address bar');
  await app.press('Send a test notification');
  await app.sees('Test notification', app.part('banner'));

  await app.page.route('**/settings', (route) =>
    route.fulfill({ status: 500, json: { error: { code: 'unexpected', message: 'It broke.' } } }),
  );
  await app.page.getByRole('switch', { name: 'Write-offs' }).click();
  await app.sees('That change wasn’t saved, so it was undone.');
  await app.page.getByRole('switch', { name: 'Write-offs', checked: true }).waitFor();
});

test('requests queue in order, leave room for other news, and come back after a reload', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await openAt(t, restaurant, 'dashboard');
  const bannersAre = (titles) =>
    eventually(async () =>
      assert.deepEqual(
        (await app.part('banner').allTextContents()).map((text) => /\d+%|Bill 7/.exec(text)[0]),
        titles,
      ),
    );
  for (const percent of [10, 50, 70]) {
    await restaurant.send('discount_requested', { billId: 'b', percent, answerWithinSeconds: 600 });
    if (percent < 70) await app.sees(`${percent}% discount`, app.part('banner'));
  }
  await app.sees('1 more request waiting');
  await restaurant.post(deletion(restaurant, 7));
  await bannersAre(['10%', '50%', 'Bill 7']);
  await eventually(async () =>
    assert.equal(await app.part('alert-row').getByText('Needs your answer').count(), 3),
  );

  server.clock.advanceMinutes(1);
  await app.page.reload();
  await bannersAre(['10%', '50%']);
  await app.press('Dismiss');
  await bannersAre(['10%', '70%']);
});

test('a note left in focus doesn’t overwrite a newer one from another device', async (t) => {
  const restaurant = await newRestaurant(server);
  await restaurant.post(deletion(restaurant, 1));
  const app = await openAt(t, restaurant, 'alerts');
  await app.field('Your note').fill('From the tablet');
  await app.sees('Note saved');
  const [{ id }] = await restaurant.readAll('alerts');
  await restaurant.call(`PATCH /alerts/${id}`, { note: 'From the phone', read: true });
  await app.sees('Mark unread');
  await eventually(async () => assert.equal(await app.field('Your note').inputValue(), 'From the phone'));
  await app.page.keyboard.type(', and more');
  await eventually(async () =>
    assertHas(await restaurant.read(`alerts/${id}`), { note: 'From the phone, and more' }),
  );
});

test('a time and a threshold are saved as they are typed, and a wrong number puts the old one back', async (t) => {
  const restaurant = await newRestaurant(server);
  await restaurant.call('PATCH /settings', { quietStart: '23:00', quietEnd: '07:00' });
  const app = await openAt(t, restaurant, 'settings');
  await app.field('End').pressSequentially('1045', { delay: 100 });
  await app.field('Discount threshold').fill('35');
  await eventually(async () =>
    assertHas(await restaurant.read('settings'), { quietEnd: '10:45', discountThresholdPct: 35 }),
  );

  await app.field('Discount threshold').blur();
  for (const [typed, discountThresholdPct] of [
    ['15', 15],
    ['150', 35],
  ]) {
    await app.field('Discount threshold').fill(typed);
    await eventually(async () => assertHas(await restaurant.read('settings'), { discountThresholdPct }));
  }
});

test('an alert opens from the restaurant list, with Mark read in view however long its history', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await open(t, 'restaurants', { owner: restaurant.owner });
  await app.sees('No alerts');
  const changes = Array.from({ length: 30 }, (_, total) =>
    restaurant.event('bill_updated', { id: 1, total }),
  );
  await restaurant.post([...changes, deletion(restaurant, 1)]);
  await app.part('alert-row').click();
  await app.sees('What led to it');
  const { y, height } = await app.button(/^Mark read$/).boundingBox();
  assert.ok(y + height < app.page.viewportSize().height);
});
