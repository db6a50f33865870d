// Runs the native tests against a real server that holds the sample restaurants.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { prepareSamples } from '../../dev/samples.js';
import { startServer } from '../support/server.js';

const { resolve } = createRequire(import.meta.url);

const server = await startServer();
// An owner for each platform, so that neither hears the other's alerts.
const samples = { ios: {}, android: {} };
for (const state of Object.values(samples)) await prepareSamples(server, state, 2);

const env = {
  ...process.env,
  NATIVE_TEST_SERVER: JSON.stringify({ url: server.url, now: server.clock.now(), ...samples }),
};
const jest = spawn(
  process.execPath,
  [resolve('jest/bin/jest'), '--config', resolve('./jest.config.cjs'), ...process.argv.slice(2)],
  { env, stdio: 'inherit' },
);
const [code] = await once(jest, 'exit');
await server.close();
process.exitCode = code ?? 1;
