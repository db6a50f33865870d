import assert from 'node:assert/strict';
import { test } from 'node:test';
import { caller, newRestaurant, PASSWORD } from '../support/api.js';
import { appSuite } from '../support/appSuite.js';
import { assertHas, eventually } from '../support/checks.js';
import { codeIn, nextMail } from '../support/mail.js';

const { server, open, openAt } = await appSuite();

test('a forgotten password: a code from the mail signs in, and sets a new one', async (t) => {
  const { email } = (await newRestaurant(server)).owner;
  const app = await open(t, 'sign-in');
  await app.field('E-mail').fill(email);
  await app.press('E-mail me a sign-in code');
  await app.press('Send code');
  await app.field('Code').fill(codeIn(await nextMail(server, email)));
  await app.page.keyboard.press('Enter');
  await app.press('Set a new password');
  await app.field('New password').fill('remembered now');
  await app.page.keyboard.press('Enter');
  await app.seesNo('Set a new password');
  assert.equal(
    (await caller(server.url)('POST /sessions', { email, password: 'remembered now' })).status,
    201,
  );
});

test('once the address is confirmed, an alert’s mail leads through Sign-in to that alert', async (t) => {
  const restaurant = await newRestaurant(server);
  const { email } = restaurant.owner;
  const tablet = await openAt(t, restaurant, 'settings');
  await tablet.press('Confirm my e-mail');
  await tablet.field('Code').fill(codeIn(await nextMail(server, email)));
  await tablet.page.keyboard.press('Enter');
  await tablet.seesNo('Confirm my e-mail');

  await restaurant.send('bill_deleted', { id: 'a', number: '1071' });
  server.clock.advanceMinutes(5);
  await restaurant.send('bill_deleted', { id: 'b', number: '1072' });
  await server.runDueJobs();
  const app = await open(t, /http\S+/.exec((await nextMail(server, email, 1)).text)[0]);
  await app.signIn(email, PASSWORD);
  await app.sees('Bill 1071 deleted', app.part('detail'));
});

async function withUnsentNote(t, restaurant) {
  await restaurant.send('bill_deleted', { id: 'a', number: '1071' });
  const app = await openAt(t, restaurant, 'alerts');
  await eventually(async () => assert.match(await app.stored(), /\/server/));
  await app.page.context().setOffline(true);
  await app.field('Your note').fill('Ask Marco.');
  await app.sees('Waiting to send');
  return app;
}

test('after a 401 the app goes to Sign-in, and the queue waits for the same owner', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await withUnsentNote(t, restaurant);
  const elsewhere = await restaurant.owner.signInAgain();
  await elsewhere.call('DELETE /sessions/others');
  await app.page.context().setOffline(false);
  await app.signIn(elsewhere.email, PASSWORD);
  await eventually(async () =>
    assertHas((await elsewhere.call(`GET ${restaurant.path}/alerts`)).body.items, [{ note: 'Ask Marco.' }]),
  );
});

test('a note on a restaurant deleted elsewhere is dropped with its text, and holds up nothing behind it', async (t) => {
  const gone = await newRestaurant(server, { name: 'Vanishing Bistro' });
  const kept = await gone.owner.link();
  for (const restaurant of [gone, kept]) await restaurant.send('bill_deleted', { id: 'a', number: '1071' });
  const app = await openAt(t, gone, 'alerts');
  await app.page.route('**/alerts/*', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );
  await app.field('Your note').fill('Ask Marco.');
  await app.press('Switch restaurant');
  await app.press('Harbour Grill');
  await app.press(/^Mark read$/);
  await gone.call('DELETE /');
  await app.page.unrouteAll();

  await app.sees('A note wasn’t saved');
  await app.sees('Ask Marco.');
  await app.press(/^OK$/);
  await eventually(async () => assertHas(await kept.readAll('alerts'), [{ read: true }]));
  await eventually(async () => assert.doesNotMatch(await app.stored(), new RegExp(`Vanishing|${gone.id}`)));
});

test('signing out offline warns of unsent changes, wipes the device, and tells the server on reconnect', async (t) => {
  const restaurant = await newRestaurant(server);
  const app = await withUnsentNote(t, restaurant);
  await app.tab('Settings');
  await app.press('Sign out');
  await app.press('Sign out anyway');
  await app.sees('New here?');
  await eventually(async () => assert.doesNotMatch(await app.stored(), /Harbour|Marco|1071/));
  assert.equal((await restaurant.call('GET /')).status, 200);
  await app.page.context().setOffline(false);
  await eventually(async () => assert.equal((await restaurant.call('GET /')).status, 401));
});

test('deleting a restaurant link and then the account asks first, and other devices drop their copy', async (t) => {
  const restaurant = await newRestaurant(server);
  const other = await openAt(t, restaurant, 'dashboard', { owner: await restaurant.owner.signInAgain() });
  const app = await openAt(t, restaurant, 'settings');
  await app.press('Delete restaurant link');
  await app.press('Delete for good');
  await app.sees('No restaurants yet');
  await other.sees('Restaurant not found');
  await eventually(async () => assert.doesNotMatch(await other.stored(), /Harbour/));

  await app.press(/^Account$/);
  await app.press('Delete account');
  await app.field('Password').fill('not my password');
  await app.press('Delete for good');
  await app.sees('That isn’t your password.');
  await app.field('Password').fill(PASSWORD);
  await app.press('Delete for good');
  for (const device of [app, other]) await device.sees('New here?');
});
