import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { routes } from '@tillsight/server/http/routes/index';
import { createTrade } from '../pos/trade.js';
import { caller, newRestaurant, PASSWORD } from '../support/api.js';
import { mailedCode } from '../support/mail.js';
import { recordingChannel } from '../support/server.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite({ pushChannel: recordingChannel() });

// Named here, and not read from the routes, so that opening a route takes a change to this test.
const PUBLIC = ['GET /health', 'GET /server', 'POST /accounts', 'POST /sessions', 'POST /sign-in-codes'];
const FOR_TILLS = ['POST /events', 'GET /events/:eventId/decision'];

test('every route refuses no token, the wrong kind of credential, and another owner', async () => {
  const [mine, theirs] = [await newRestaurant(server), await newRestaurant(server)];
  await mine.send('write_off', { productId: 'p', qty: 1 });
  await mine.send('bill_paid', { id: 'b', total: 1 });
  const { id: eventId } = await mine.send('discount_requested', { billId: 'b', answerWithinSeconds: 60 });
  const ids = { billId: 'b', productId: 'p', eventId, alertId: (await mine.readAll('alerts'))[0].id };
  const attempt = (route, credential, restaurantId = mine.id) =>
    caller(server.url, credential)(route.replace(/:(\w+)/g, (_, name) => ids[name] ?? restaurantId));
  const unknown = (await attempt('GET /restaurants/:restaurantId', theirs.owner.token, randomUUID())).body;

  for (const { route } of routes.filter(({ route }) => !PUBLIC.includes(route))) {
    assert.equal((await attempt(route)).status, 401, route);
    assert.equal(
      (await attempt(route, FOR_TILLS.includes(route) ? mine.owner.token : mine.linkCode)).status,
      401,
      route,
    );
    if (!route.includes(':')) continue;
    for (const restaurantId of [mine.id, 'nonsense', '%E0', '%00']) {
      const { status, body } = await attempt(
        route,
        FOR_TILLS.includes(route) ? theirs.linkCode : theirs.owner.token,
        restaurantId,
      );
      assert.deepEqual([status, body], [404, unknown], route);
    }
  }
  for (const path of ['bills/b', 'products/p', `alerts/${ids.alertId}`])
    assert.equal((await theirs.call(`GET /${path}`)).status, 404);
  assert.equal((await theirs.call(`PATCH /alerts/${ids.alertId}`, { read: true })).status, 404);
});

async function tablesHolding(...texts) {
  const tables = await server.database.query(
    "SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')",
  );
  const search = tables
    .map(({ name }) => `SELECT '${name}' AS name FROM ${name} t WHERE t::text LIKE ANY($1)`)
    .join(' UNION ');
  return (await server.database.query(search, [texts.map((text) => `%${text}%`)])).map(({ name }) => name);
}

test('nothing of a deleted account is left in any table, though events keep arriving', async () => {
  const [restaurant, neighbour] = [
    await newRestaurant(server, { name: 'Vanishing Bistro' }),
    await newRestaurant(server),
  ];
  const { owner } = restaurant;
  await restaurant.till.sendAll(
    createTrade().eventsBetween(server.clock.now() - 2 * 86_400_000, server.clock.now()),
  );
  await neighbour.send('bill_paid', { id: 'a', total: 3 });
  await restaurant.post({ type: 'nonsense' });
  await owner.call('POST /devices', { pushToken: 'vanishing-token', platform: 'web' });
  await mailedCode(server, owner.email);
  const traces = [owner.ownerId, owner.email, restaurant.id, 'Vanishing Bistro', 'vanishing-token'];
  assert.ok((await tablesHolding(...traces)).length >= 20);
  assert.equal((await owner.call('DELETE /account', { password: 'not the password' })).status, 403);

  const trading = Array.from({ length: 4 }, async () => {
    let status;
    do ({ status } = await restaurant.post(restaurant.event('bill_deleted', { id: randomUUID() })));
    while (status === 200);
    return status;
  });
  assert.equal((await owner.call('DELETE /account', { password: PASSWORD })).status, 204);
  assert.deepEqual(await Promise.all(trading), [401, 401, 401, 401]);
  assert.deepEqual(await tablesHolding(...traces), []);
  assert.equal((await neighbour.read('dashboard')).revenue, '3.00');
});
