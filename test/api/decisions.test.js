import assert from 'node:assert/strict';
import { test } from 'node:test';
import { newRestaurant } from '../support/api.js';
import { assertHas } from '../support/checks.js';
import { serverForSuite } from '../support/suite.js';

const server = await serverForSuite();

async function request(answerWithinSeconds) {
  const restaurant = await newRestaurant(server);
  await restaurant.send('bill_opened', { id: 'b', total: 50 });
  const { id } = await restaurant.send('discount_requested', {
    billId: 'b',
    percent: 20,
    answerWithinSeconds,
  });
  const [alert] = await restaurant.readAll('alerts');
  return {
    restaurant,
    answer: async (decision) =>
      (await restaurant.call(`PUT /alerts/${alert.id}/decision`, { decision })).status,
    ask: (wait = 0) => restaurant.callAsTill(`GET /events/${id}/decision?wait=${wait}`),
  };
}

test('two devices that answer at once leave one decision, which may be repeated', async () => {
  const { restaurant, answer, ask } = await request(60);
  assertHas(await ask(0.05), { body: { decision: 'pending' } });
  const statuses = await Promise.all([answer('approved'), answer('declined')]);
  assert.deepEqual(statuses.toSorted(), [200, 409]);
  const decision = statuses[0] === 200 ? 'approved' : 'declined';
  server.clock.advanceMinutes(5);
  assert.equal(await answer(decision), 200);
  assertHas(await ask(), { body: { decision } });
  assert.equal((await restaurant.read('bills/b')).history.at(-1).type, `discount_${decision}`);
});

test('a late answer is refused, and the till hears "expired"', async () => {
  const { answer, ask } = await request(60);
  server.clock.advanceMinutes(1.1);
  assert.equal(await answer('approved'), 409);
  assertHas(await ask(25), { body: { decision: 'expired' } });
});

test('there is no answer to a request that asked for none', async () => {
  const { answer, ask } = await request(undefined);
  assert.deepEqual([await answer('approved'), (await ask()).status, (await ask(26)).status], [409, 404, 400]);
});
