import { randomBytes } from 'node:crypto';
import { readConfig } from '@tillsight/server/config';
import { createServer } from '@tillsight/server/createServer';
import { scratchDatabase } from './database.js';
import { startInbox } from './mail.js';

// Far from UTC and from the restaurants' zones, so that nothing passes by leaning on the process's own zone.
process.env.TZ = 'Pacific/Chatham';

export const NOW = '2026-06-12T20:30:00+02:00';
export const SERVER_SECRET = randomBytes(32).toString('hex');

/** Stands still until a test moves it. */
export function createClock(time = NOW) {
  let now = Date.parse(time);
  return {
    now: () => now,
    set: (to) => void (now = Date.parse(to)),
    advanceMinutes: (minutes) => void (now += minutes * 60_000),
  };
}

/** The real server in this process, on real PostgreSQL and SMTP. Pass `database` to share another server's. */
export async function startServer({
  database: shared,
  clock = createClock(),
  inbox: sharedInbox,
  settings,
  ...parts
} = {}) {
  const database = shared ?? (await scratchDatabase());
  const inbox = sharedInbox ?? (await startInbox());
  const defaults = {
    DATABASE_URL: database.url,
    SERVER_SECRET,
    PORT: '0',
    LOG_LEVEL: 'error',
    SIGN_UPS_PER_HOUR: '10000',
  };
  const server = await createServer({
    config: readConfig({ ...defaults, ...inbox.settings, ...settings }),
    clock,
    ...parts,
  });
  const closing = new AbortController();
  return {
    ...server,
    closed: closing.signal,
    clock,
    database,
    inbox,
    async close() {
      closing.abort();
      await server.close();
      if (!sharedInbox) await inbox.close();
      if (!shared) await database.drop();
    },
  };
}

/** A PushChannel that remembers what it was asked to send. */
export function recordingChannel() {
  const sent = [];
  return {
    send: async (ownerId, alert, devices) => void sent.push({ ownerId, alert, devices }),
    sentFor: (restaurant) => sent.filter(({ alert }) => alert.restaurantId === restaurant.id),
  };
}
