import { EventEmitter, once } from 'node:events';
import { notFound } from '@tillsight/server/errors';
import { LRUCache } from 'lru-cache';

const KEPT_PER_DEVICE = 50;
const LONGEST_WAIT_MS = 20_000;

/** The server's half of the local PushChannel: an outbox in memory for each device, and the route that drains it. */
export function createOutbox() {
  const outboxes = new LRUCache({ max: 1000 });
  const arrivals = new EventEmitter().setMaxListeners(0);

  async function send(_ownerId, alert, devices) {
    for (const { id } of devices) {
      outboxes.set(id, [...(outboxes.get(id) ?? []), alert].slice(-KEPT_PER_DEVICE));
      arrivals.emit(id);
    }
  }

  async function drain({ db }, { session, params, untilGone }) {
    const device = await db.Device.findOne({ where: { pushToken: params.pushToken, sessionId: session.id } });
    if (!device) throw notFound();
    const signal = untilGone();
    if (!outboxes.has(device.id)) {
      const timer = setTimeout(() => arrivals.emit(device.id), LONGEST_WAIT_MS);
      await once(arrivals, device.id, { signal }).catch(() => {});
      clearTimeout(timer);
    }
    if (signal.aborted) return { items: [] };
    const items = outboxes.get(device.id) ?? [];
    outboxes.delete(device.id);
    return { items };
  }

  return {
    pushChannel: { send },
    extraRoutes: [{ route: 'POST /dev/outbox/:pushToken/drain', handle: drain }],
  };
}
