import { EventEmitter, once } from 'node:events';
import { createAdapter } from '@socket.io/postgres-adapter';
import chunk from 'lodash-es/chunk.js';
import throttle from 'lodash-es/throttle.js';
import { LRUCache } from 'lru-cache';
import { Server } from 'socket.io';
import { sessionOf } from '../accounts/sessions.js';
import { createPool } from '../db/connect.js';

const COALESCE_MS = 100;
// As many as fit one PostgreSQL notification.
const CHANGES_PER_MESSAGE = 80;

const ownerRoom = (id) => `owner:${id}`;
const sessionRoom = (id) => `session:${id}`;

function createAdapterPool(context) {
  const pool = createPool(context, 4);
  // The adapter replaces a listening connection that was cut, but never gives it back.
  const held = new Set();
  pool.on('acquire', (client) => held.add(client));
  pool.on('release', (_error, client) => held.delete(client));
  pool.on('connect', (client) => client.on('end', () => held.has(client) && client.release(true)));
  const endPool = () => {
    const ending = pool.end();
    for (const client of held) client.end();
    return ending;
  };
  return { pool, endPool };
}

/** The live feed: tells an owner's sockets, on every process, that a restaurant has changed. It carries no figures. */
export function createFeed(context) {
  const { pool, endPool } = createAdapterPool(context);
  const io = new Server({
    adapter: createAdapter(pool),
    serveClient: false,
    maxHttpBufferSize: 4096,
    cors: { origin: context.config.allowedOrigins },
  });
  const waiters = new EventEmitter().setMaxListeners(0);

  io.use(async (socket, next) => {
    try {
      const { id, ownerId } = await sessionOf(context, socket.handshake.auth.token);
      socket.join([ownerRoom(ownerId), sessionRoom(id)]);
      next();
    } catch (error) {
      next(new Error(error.code === 'not_signed_in' ? error.code : 'unavailable'));
    }
  });

  const signals = new LRUCache({
    max: 10_000,
    memoMethod: (restaurantId) =>
      throttle((room) => io.local.to(room).emit('changed', { restaurantId }), COALESCE_MS),
  });

  function signalHere(changes) {
    for (const [restaurantId, ownerId] of changes) {
      waiters.emit(restaurantId);
      if (io.sockets.adapter.rooms.has(ownerRoom(ownerId))) signals.memo(restaurantId)(ownerRoom(ownerId));
    }
  }
  io.on('changes', signalHere);

  const untold = new Map();
  const tellOtherProcesses = throttle(() => {
    for (const part of chunk([...untold], CHANGES_PER_MESSAGE)) io.serverSideEmit('changes', part);
    untold.clear();
  }, COALESCE_MS / 2);

  return {
    attach: (httpServer) => io.attach(httpServer),

    /** Call after the commit. */
    changed(...restaurants) {
      const changes = restaurants.map(({ id, ownerId }) => [id, ownerId]);
      signalHere(changes);
      for (const change of changes) untold.set(...change);
      tellOtherProcesses();
    },

    /** Resolves at a restaurant's next change, or after `withinMs`. */
    nextChange: (restaurantId, withinMs) =>
      once(waiters, restaurantId, { signal: AbortSignal.timeout(Math.ceil(withinMs)) }).catch(() => {}),

    disconnect(sessionIds) {
      for (const part of chunk(sessionIds, CHANGES_PER_MESSAGE))
        io.in(part.map(sessionRoom)).disconnectSockets(true);
    },

    /** Also closes the HTTP server, once its requests are answered. */
    async close() {
      tellOtherProcesses.flush();
      await io.close();
      await endPool();
    },
  };
}
