import { tradeLive } from '../test/pos/live.js';
import { buildDevApp } from './build.js';
import { exitWith, prepareDatabase, runDevServer } from './devServer.js';
import { prepareSamples } from './samples.js';
import { saveState, state } from './state.js';

await prepareDatabase();
process.env.LOG_LEVEL ??= 'error';
const server = await runDevServer();

const exiting = new AbortController();
process.on('exit', () => exiting.abort());
process.on('exit', saveState);

console.log('Building the app and filling two sample restaurants. The first time takes a minute or two.');
const [shops] = await Promise.all([
  prepareSamples(server, state),
  buildDevApp({ signal: exiting.signal }),
]).catch(exitWith);
saveState();

console.log(`
Tillsight is running at ${server.url}

  E-mail    ${state.login.email}
  Password  ${state.login.password}

Mail is printed here. Ctrl-C stops everything.`);

for (const shop of shops) {
  tradeLive(shop, saveState).catch(({ message }) =>
    console.log(`The till at ${shop.trade.venue.name} has stopped until the next start. ${message}`),
  );
}
