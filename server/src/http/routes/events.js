import { z } from 'zod';
import { awaitDecision } from '../../alerts/decisions.js';
import { tooLarge } from '../../errors.js';
import { eventsBody, MAX_BATCH } from '../../intake/eventSchemas.js';
import { inSlices } from '../../intake/inSlices.js';
import { readEvent } from '../../intake/readEvent.js';

async function takeEvents({ intake }, { till, readBody }) {
  // Logged like any rejected event, so that the owner learns of it. A till repeats a broken-off request by itself.
  async function refuse(error, event) {
    if (error.code !== 'cut_off') await intake.submit(till, [{ ...readEvent(event), error }]);
    throw error;
  }

  const sent = await readBody().catch(refuse);
  if (!Array.isArray(sent)) {
    const [result] = await intake.submit(till, [readEvent(sent)]);
    if (result.error) throw result.error;
    return result;
  }
  if (sent.length > MAX_BATCH) {
    // Logged under its last event, so that the problem is over once the till has sent it all in parts.
    const last = sent.findLast((event) => event?.data);
    return refuse(tooLarge(`Send at most ${MAX_BATCH} events in one request.`), last);
  }
  return { results: await intake.submit(till, await inSlices(sent, readEvent)) };
}

export const eventRoutes = [
  {
    route: 'POST /events',
    summary: 'Send one event, or an array of them',
    access: 'till',
    // Each event is checked by itself, so that an invalid one doesn't refuse the rest.
    documentedBody: eventsBody,
    maxBodyKb: 5 * 1024,
    handle: (context, request) =>
      context.gate.inTurn(request.till, request.bodyBytes, () => takeEvents(context, request)),
  },
  {
    route: 'GET /events/:eventId/decision',
    summary: 'Wait for the owner’s answer to a discount request',
    access: 'till',
    query: z.object({ wait: z.coerce.number('Wait from 0 to 25 seconds.').min(0).max(25).default(0) }),
    handle: (context, { till, params, query, untilGone }) =>
      awaitDecision(context, till, params.eventId, { waitSeconds: query.wait, signal: untilGone() }),
  },
];
