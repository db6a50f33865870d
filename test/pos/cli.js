import { randomInt } from 'node:crypto';
import { parseArgs } from 'node:util';
import { askForDiscount, catchUp, eventNow, newMemory, tradeLive } from './live.js';
import { NAMED_EVENTS } from './namedEvents.js';
import { createTill } from './till.js';
import { createTrade } from './trade.js';

const USAGE = `A stand-in till.

  npm run pos -- --code CODE                 send today's trade, then trade live
  npm run pos -- --code CODE --event TYPE    send one event: ${[...NAMED_EVENTS.keys()].join(', ')}
  npm run pos -- --code CODE --ask           ask for a discount, and wait for the owner's answer

  --url ADDRESS   the server (http://127.0.0.1:3000)
  --days N        days of history to send first (0)
  --zone ZONE     the restaurant's time zone (this computer's)
  --seed TEXT     another seed gives other trade (1)`;

const text = (byDefault) => ({ type: 'string', default: byDefault });

async function main() {
  const options = {
    code: text(''),
    event: text(''),
    ask: { type: 'boolean' },
    help: { type: 'boolean' },
    url: text(`http://127.0.0.1:${process.env.PORT ?? 3000}`),
    days: text('0'),
    zone: text(Intl.DateTimeFormat().resolvedOptions().timeZone),
    seed: text('1'),
  };
  const { code, event, ask, help, url: address, days, zone, seed } = parseArgs({ options }).values;
  if (help) return console.log(USAGE);
  if (!code || (event && !NAMED_EVENTS.has(event)) || !/^\d+$/.test(days)) throw new Error(USAGE);

  const url = address.replace(/\/+$/, '');
  await fetch(`${url}/health`).catch(() =>
    Promise.reject(new Error(`No server answers at ${url}. Start one, or pass --url.`)),
  );
  const shop = { till: createTill({ url, code }), trade: createTrade({ seed, timeZone: zone }) };

  // Each run is about a bill of its own.
  const number = randomInt(3000, 9999);
  if (event)
    return console.log(
      `${event}: ${(await shop.till.post(eventNow(event, { ...NAMED_EVENTS.get(event), number, billNumber: number }))).status}`,
    );
  if (ask) {
    console.log('Asking the owner for a discount…');
    return console.log(`The answer: ${await askForDiscount(shop)}`);
  }
  shop.memory = newMemory(shop.trade, Number(days));
  await catchUp(shop);
  console.log('Trading live. Ctrl-C stops.');
  await tradeLive(shop);
}

await main().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
