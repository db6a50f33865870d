// What intake remembers of a link, so that the owner can tell whether to trust the figures.
import { MINUTE_MS } from '@tillsight/core/limits';
import { upsertInto } from '../db/bulkWriter.js';
import { judgeTillClock } from '../ledger/tillClock.js';
import { keyOf } from './filing/filing.js';

const SILENCE_MS = 15 * MINUTE_MS;
const PROBLEMS_KEPT = 100;

const SAVE_PROBLEM = upsertInto('IntakeProblem', (column) =>
  column === 'times' ? 'least(t.times + 1, 1000000)' : `excluded.${column}`,
);

export function noteArrival({ now, touched }, { restaurant, till }, verdicts) {
  const accepted = verdicts.filter(({ status }) => status === 'accepted');
  if (accepted.length === 0) return;
  touched.add(restaurant);
  restaurant.lastEventAt = now;
  restaurant.lastAddress = till.address;
  for (const { type } of accepted) restaurant.sentTypes[type] = true;
  if (restaurant.sentTypes.heartbeat) restaurant.silenceDueAt = now + SILENCE_MS;

  const latest = accepted.reduce((a, b) => ((b.at ?? 0) > (a.at ?? 0) ? b : a));
  if (!latest.at) return;
  const reading = { statedAt: latest.at, isHeartbeat: latest.type === 'heartbeat', now };
  restaurant.tillClock = judgeTillClock(restaurant.tillClock, reading);
}

/** Logs rejected events and reused ids, and keeps only each restaurant's latest. */
export async function logProblems(filing, verdicts) {
  const problems = new Map();
  for (const { restaurant, id, type, error, isReused } of verdicts) {
    if (!error && !isReused) continue;
    const kind = error ? 'rejected' : 'id_reused';
    problems.set(keyOf(restaurant, `${kind} ${id ?? ''}`), {
      restaurantId: restaurant.id,
      kind,
      eventId: id ?? '',
      eventType: type,
      field: error?.field,
      message:
        error?.message ?? 'An earlier event with other content had the same id, so this one was not counted.',
      times: 1,
      at: filing.now,
    });
  }
  if (problems.size === 0) return;
  for (const problem of problems.values()) filing.add(SAVE_PROBLEM, problem);
  await filing.flush();
  await filing.select(
    `DELETE FROM intake_problems p USING (
       SELECT restaurant_id, kind, event_id, row_number() OVER (PARTITION BY restaurant_id ORDER BY at DESC) AS age
       FROM intake_problems WHERE restaurant_id = ANY($ids::uuid[])
     ) old
     WHERE old.age > ${PROBLEMS_KEPT} AND (p.restaurant_id, p.kind, p.event_id) = (old.restaurant_id, old.kind, old.event_id)`,
    { ids: [...new Set([...problems.values()].map(({ restaurantId }) => restaurantId))] },
  );
}
