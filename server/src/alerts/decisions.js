// The owner's answer to a discount request, and the till's wait for it.
import { badLinkCode, conflict, orNotFound } from '../errors.js';
import { findAlert, readAlert } from './detail.js';
import { decisionOf } from './list.js';

// In case a signal from another process is lost, and to notice the deadline.
const RECHECK_MS = 1000;

const REFUSALS = {
  null: () => conflict('no_answer_asked', 'The till didn’t ask for an answer to this.'),
  expired: () => conflict('too_late', 'It’s too late: the till has stopped waiting.'),
  approved: () => conflict('already_answered', 'This was already approved.'),
  declined: () => conflict('already_answered', 'This was already declined.'),
};

// The clock is read with the row held, and the till waits for that row, so that a till told "expired" is never overruled.
export async function decide({ clock, db, feed }, restaurant, alertId, decision) {
  const { id } = await findAlert(restaurant, alertId);
  await db.transaction(async (transaction) => {
    const alert = orNotFound(await db.Alert.findOne({ where: { id }, lock: true, transaction }));
    const standing = decisionOf(alert, clock.now());
    if (standing === decision) return;
    if (standing !== 'pending') throw REFUSALS[standing]();
    await db.Alert.update(
      { decision, decidedAt: clock.now(), mailDueAt: null },
      { where: { id }, transaction },
    );
  });
  feed.changed(restaurant);
  return readAlert(restaurant, id);
}

async function standingDecision({ clock, db }, { restaurantId, codeHash }, eventId) {
  if (!(await db.Restaurant.count({ where: { id: restaurantId, linkCodeHash: codeHash } })))
    throw badLinkCode();
  const now = clock.now();
  const [alert] = await db.select(
    'SELECT answer_by, decision FROM alerts WHERE (event_id, restaurant_id) = ($eventId, $restaurantId) FOR SHARE',
    { eventId, restaurantId },
  );
  return orNotFound(alert && decisionOf(alert, now));
}

export async function awaitDecision(context, till, eventId, { waitSeconds, signal }) {
  const giveUpAt = performance.now() + waitSeconds * 1000;
  for (;;) {
    const decision = await standingDecision(context, till, eventId);
    const leftMs = giveUpAt - performance.now();
    if (decision !== 'pending' || leftMs <= 0 || signal.aborted) return { decision };
    await context.feed.nextChange(till.restaurantId, Math.min(leftMs, RECHECK_MS));
  }
}
