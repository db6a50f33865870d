import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { seededRandom } from '../pos/random.js';
import { newRestaurant } from '../support/api.js';
import { eventually } from '../support/checks.js';
import { scratchDatabase } from '../support/database.js';
import { createClock } from '../support/server.js';
import { sparePort, startProcess } from '../support/serverProcess.js';
import { keepTrading, times } from './trading.js';

async function restartable(t, firstSettings) {
  const [database, clock, folder] = [
    await scratchDatabase(),
    createClock(),
    mkdtempSync(path.join(tmpdir(), 'tillsight-')),
  ];
  const settings = {
    DATABASE_URL: database.url,
    PUSH_FILE: path.join(folder, 'pushes'),
    PORT: await sparePort(),
  };
  const start = (more) =>
    startProcess(
      { ...settings, CLOCK_MS: clock.now(), ...more },
      { entry: new URL('serverWithFileChannel.js', import.meta.url) },
    );
  let running = await start(firstSettings);
  t.after(async () => {
    await running.stop('SIGKILL');
    await database.drop();
    rmSync(folder, { recursive: true });
  });
  return {
    url: running.url,
    closed: t.signal,
    clock,
    async killAndRestart() {
      await running.stop('SIGKILL');
      clock.advanceMinutes(1);
      running = await start();
    },
    assertPushed: (ids) =>
      eventually(() => {
        const pushed = new Set(readFileSync(settings.PUSH_FILE, 'utf8').split('\n'));
        assert.ok(ids.length > 0);
        assert.deepEqual(
          ids.filter((id) => !pushed.has(id)),
          [],
        );
      }),
  };
}

test('killed in mid-batch again and again, the server counts every event once and sends every due push', async (t) => {
  const server = await restartable(t);
  const random = seededRandom('kills');
  const tills = await Promise.all(
    [1, 2, 3].map(async (seed) => keepTrading(await newRestaurant(server), seed)),
  );
  for (let kills = 0; kills < times(4, 100); kills += 1) {
    const before = tills[0].acknowledged();
    await eventually(() => assert.ok(tills[0].acknowledged() > before));
    await sleep(random.between(0, 150));
    await server.killAndRestart();
  }
  await server.assertPushed((await Promise.all(tills.map((till) => till.finish()))).flat());
});

test('a push survives a restart between its commit and its send', async (t) => {
  const server = await restartable(t, { PUSH_FILE: '' });
  const restaurant = await newRestaurant(server);
  await restaurant.send('bill_deleted', { id: 'b' });
  const [{ id }] = await restaurant.readAll('alerts');
  await server.killAndRestart();
  await server.assertPushed([id]);
});
