import { setTimeout as sleep } from 'node:timers/promises';

const BATCH_SIZE = 500;

/**
 * Speaks to the server as a good till does: it repeats a request, unchanged, after a network failure, a 429 or
 * a 5xx, and stops at any other refusal.
 */
export function createTill({ url, code, longestWaitMs = 30_000, signal }) {
  async function call(path, body) {
    const headers = { authorization: `Bearer ${code}`, 'content-type': 'application/json' };
    for (let waitMs = 250; ; waitMs *= 2) {
      const request = {
        method: body ? 'POST' : 'GET',
        headers,
        body: JSON.stringify(body),
        signal: AbortSignal.timeout(60_000),
      };
      const response = await fetch(url + path, request).catch(() => null);
      const reply = await response?.json().catch(() => null);
      if (reply && response.ok) return reply;
      if (reply && response.status < 500 && response.status !== 429) {
        throw Object.assign(new Error(reply.error.message), { status: response.status });
      }
      await sleep(Math.min(response?.headers.get('retry-after') * 1000 || waitMs, longestWaitMs), null, {
        signal,
      });
    }
  }

  return {
    post: (body) => call('/events', body),

    async sendAll(events, batchSize = BATCH_SIZE) {
      const results = [];
      for (let start = 0; start < events.length; start += batchSize) {
        results.push(...(await call('/events', events.slice(start, start + batchSize))).results);
      }
      const rejected = results.find(({ error }) => error);
      if (rejected) throw new Error(`Event ${rejected.id} was rejected: ${rejected.error.message}`);
      return results;
    },

    async awaitDecision(eventId) {
      for (;;) {
        const { decision } = await call(`/events/${encodeURIComponent(eventId)}/decision?wait=20`);
        if (decision !== 'pending') return decision;
      }
    },
  };
}
