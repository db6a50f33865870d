import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createOutbox } from '../../dev/push/outbox.js';
import { NAMED_EVENTS } from '../pos/namedEvents.js';
import { createTill } from '../pos/till.js';
import { newRestaurant, PASSWORD, signUp } from '../support/api.js';
import { appSuite } from '../support/appSuite.js';
import { BUILDS } from '../support/builds.js';
import { assertHas, eventually } from '../support/checks.js';

const outbox = createOutbox();
const send = mock.method(outbox.pushChannel, 'send');
const { server, open, openAt } = await appSuite({ webRoot: BUILDS.dev, ...outbox });

const pushesTo = ({ owner }) =>
  send.mock.calls.filter(({ arguments: [ownerId] }) => ownerId === owner.ownerId).length;
const registered = ({ ownerId }) =>
  eventually(async () =>
    assert.equal(
      (await server.database.query('SELECT FROM devices WHERE owner_id = $1', [ownerId])).length,
      1,
    ),
  );
const deleteBill = (restaurant) => restaurant.send('bill_deleted', NAMED_EVENTS.get('bill_deleted'));

test('check 1: a new account signs in to the empty state and the Link button', async (t) => {
  const app = await open(t, '/');
  await app.press('Create account');
  await app.sees('At least 8 characters');
  await app.signIn('new@example.com', PASSWORD);
  await app.sees('No restaurants yet');
  await app.press(/^Account$/);
  await app.press(/^Sign out Removes/);

  await app.signIn('new@example.com', 'a wrong password');
  await app.sees('That e-mail and password don’t match.');
  assert.deepEqual(
    [await app.field('E-mail').inputValue(), await app.field('Password').inputValue()],
    ['new@example.com', 'a wrong password'],
  );
  await app.page.context().setOffline(true);
  await app.signIn('new@example.com', PASSWORD);
  await app.sees("Can't reach server");
  await app.page.context().setOffline(false);
  await app.signIn(' New@Example.com', PASSWORD);
  await app.sees('No restaurants yet');
  await app.button('Link restaurant').waitFor();
});

test('check 2: linking shows a code and "Waiting for first data", until the code is used', async (t) => {
  const app = await open(t, 'restaurants', {
    owner: await signUp(server),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await app.press('Link restaurant');
  await app.field('Restaurant name').fill('Harbour Grill');
  await app.press('Currency: USD');
  await app.page.getByRole('searchbox').fill(' euro');
  await app.press('EUR · Euro');
  await app.press('Get link code');
  await app.sees('EUR · America/Los_Angeles');
  await app.sees('Waiting for first data', app.part('detail'));
  await app.press('Copy code');
  const code = await app.page.evaluate(() => navigator.clipboard.readText());
  assert.match(code, /^[0-9A-Z]{10}$/);
  await app.figureIs('link-code', code);

  await createTill({ url: server.url, code }).post({ type: 'heartbeat' });
  await app.sees(/^Connected$/, app.part('detail'));
  assert.ok(!(await app.stored()).includes(code));
});

test('check 3: a paid bill connects a waiting restaurant, and is today’s revenue', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await open(t, 'restaurants', { owner: restaurant.owner });
  await app.sees('Waiting for first data');
  await restaurant.till.post(restaurant.event('bill_paid', { id: 'b', total: '92.20' }));
  await app.sees('Connected');
  await app.sees('€92.20', app.part('restaurant-card'));
  await app.part('restaurant-card').click();
  await app.figureIs('revenue', '€92.20');
});

test('check 4: the same event posted twice leaves revenue unchanged', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await openAt(t, restaurant, 'dashboard');
  const event = restaurant.event('bill_paid', { id: 'b', total: '92.20' });
  for (const body of [event, event, restaurant.event('bill_opened', { id: 'later' })])
    await restaurant.till.post(body);
  await app.figureIs('open-bills', '1');
  await app.figureIs('revenue', '€92.20');
});

test('check 5: a bill deletion is pushed, announced once, and shows unread', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await openAt(t, restaurant, 'alerts', { permissions: ['notifications'] });
  await registered(restaurant.owner);
  await deleteBill(restaurant);
  await app.sees('Bill 1071 deleted', app.part('banner'));
  await app.part('alert-row').getByRole('img', { name: 'Unread' }).waitFor();
  await app.page.getByRole('tab', { name: 'Alerts, 1 unread' }).waitFor();
  await eventually(() => assert.equal(pushesTo(restaurant), 1));
  assert.equal(await app.part('banner').count(), 1);
});

test('check 5, by the channel alone: the push arrives with the live feed and polling blocked', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await openAt(t, restaurant, 'dashboard', {
    before: (page) => page.routeWebSocket(/socket\.io/, () => {}),
  });
  await registered(restaurant.owner);
  await app.page.route(new RegExp(`^${server.url}/(inbox|restaurants)`), () => {});
  await deleteBill(restaurant);
  await app.sees('Harbour Grill · €86.50 · Marco', app.part('banner'));
});

async function assertListedWithoutPush(t, settings, event, title, why) {
  const restaurant = await newRestaurant(server);
  const app = await openAt(t, restaurant, 'settings');
  const saved = await settings(app);
  await eventually(async () => assertHas(await restaurant.read('settings'), saved));
  await app.tab('Alerts');
  await restaurant.send(...event);
  await app.sees(title, app.part('alert-row'));
  await app.sees(why);
  await server.runDueJobs();
  assert.deepEqual([pushesTo(restaurant), await app.part('banner').count()], [0, 0]);
}

test('check 6: a 10% discount under a 20% threshold is listed and not pushed', (t) => {
  async function setThreshold(app) {
    await app.field('Discount threshold').fill('20');
    await app.field('Write-off threshold').fill('12,50');
    await app.page.keyboard.press('Enter');
    return { discountThresholdPct: 20, writeOffThreshold: '12.50' };
  }
  return assertListedWithoutPush(
    t,
    setThreshold,
    ['discount_requested', { billId: 'b', percent: 10 }],
    '10% discount requested',
    'below your threshold',
  );
});

test('check 7: a write-off in quiet hours is listed and not pushed', (t) => {
  async function setQuietHours(app) {
    await app.page.getByRole('switch', { name: 'Quiet hours' }).click();
    await app.field('Start').fill('20:00');
    await app.sees('That is 11:00–22:00 where you are.');
    return { quietStart: '20:00', quietEnd: '07:00' };
  }
  return assertListedWithoutPush(
    t,
    setQuietHours,
    ['write_off', NAMED_EVENTS.get('write_off')],
    'Mussels written off',
    'in your quiet hours',
  );
});

test('check 8: 500 of revenue, 200 of goods and 50 of expenses show a profit of 250.00', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await openAt(t, restaurant, 'dashboard');
  for (const qty of [6, 4])
    await restaurant.send('bill_paid', {
      id: qty,
      total: qty * 50,
      lines: [{ dishName: 'Set menu', qty, price: 50, costPrice: 20 }],
    });
  await restaurant.send('expense_recorded', { id: 'x', amount: 50 });
  await app.figureIs('profit', '€250.00');
});

test('check 9: a product below its minimum is highlighted at the top of Stock', async (t) => {
  const restaurant = await newRestaurant(server);
  await restaurant.send('stock_updated', { id: 'a', name: 'Apples', quantity: 9, minLevel: 5 });
  await restaurant.send('stock_updated', { id: 'z', name: 'Zucchini', quantity: 2, minLevel: 5 });
  const app = await openAt(t, restaurant, 'dashboard');
  await app.tab('Stock');
  for (const text of ['Zucchini', /^Low$/]) await app.sees(text, app.part('product-row').first());
  await app.sees('In stock', app.part('product-row').last());
});

test('check 10: offline, also after a reload, shows cached figures, and a note syncs on reconnect', async (t) => {
  server.clock.advanceMinutes(0.5);
  const restaurant = await newRestaurant(server);
  await restaurant.send('bill_paid', { id: 'b', number: '1076', total: '92.20' });
  await deleteBill(restaurant);
  const app = await openAt(t, restaurant, 'dashboard', { serviceWorkers: 'allow' });
  await app.page.evaluate(() => navigator.serviceWorker.ready);
  await eventually(async () => assert.match(await app.stored(), /\/connection/));

  await app.page.context().setOffline(true);
  await app.sees('Offline — showing data from 20:30');
  await app.page.reload();
  await app.figureIs('revenue', '€92.20');
  await app.sees(/Offline — showing data from 20:3\d/);
  await app.tab('Bills');
  await app.press(/^Paid 1/);
  await app.sees('1076', app.part('bill-row'));
  await app.sees('Bill 1076', app.part('detail'));
  await app.tab('Alerts');
  await app.field('Your note').fill('Ask Marco tomorrow.');
  await app.press(/^Mark read$/);
  await app.sees('Waiting to send');
  await app.page.reload();
  await app.sees('Unread 0');
  assert.equal(await app.field('Your note').inputValue(), 'Ask Marco tomorrow.');
  assertHas(await restaurant.readAll('alerts'), [{ note: null, read: false }]);

  await app.page.context().setOffline(false);
  await app.seesNo('Waiting to send');
  await app.seesNo('Offline');
  assertHas(await restaurant.readAll('alerts'), [{ note: 'Ask Marco tomorrow.', read: true }]);
});

test('check 11: after 6 minutes with no events, the poll brings the delayed-data banner', async (t) => {
  const restaurant = await newRestaurant(server);
  await restaurant.send('heartbeat');
  const app = await openAt(t, restaurant, 'dashboard');
  await app.sees(/^Live$/);
  server.clock.advanceMinutes(6);
  await app.sees('Data delayed since 20:30');
  await restaurant.send('heartbeat');
  await app.seesNo('Data delayed');
});

test('check 12: another owner’s restaurant is a 404, and nothing of it is shown', async (t) => {
  const [restaurant, stranger] = [await newRestaurant(server), await signUp(server)];
  await restaurant.send('bill_paid', { id: 'b', total: '92.20' });
  assert.equal((await stranger.call(`GET ${restaurant.path}/dashboard`)).status, 404);
  const app = await openAt(t, restaurant, 'dashboard', { owner: stranger });
  await app.sees('Restaurant not found');
  assert.doesNotMatch(await app.page.locator('body').textContent(), /Harbour|92\.20/);
});

test('a second owner on the same device gets only their own pushes', async (t) => {
  const [first, second] = [await newRestaurant(server), await newRestaurant(server, { name: 'Café Lumen' })];
  const app = await openAt(t, first, 'settings');
  await registered(first.owner);
  await app.press('Sign out');
  await app.signIn(second.owner.email, PASSWORD);
  await registered(second.owner);
  await deleteBill(first);
  await deleteBill(second);
  await app.sees('Café Lumen', app.part('banner'));
  assert.doesNotMatch((await app.page.locator('body').textContent()) + (await app.stored()), /Harbour/);
});
