import { randomUUID } from 'node:crypto';
import { noticesFor, testNotice } from '@tillsight/core/notices';
import groupBy from 'lodash-es/groupBy.js';
import pTimeout from 'p-timeout';
import { signedInDevices } from '../accounts/devices.js';
import { findAlerts } from '../alerts/list.js';
import { restaurantView } from '../restaurants/view.js';

const SEND_TIMEOUT_MS = 10_000;
// A claimed alert falls due again after this, in case its process dies before sending.
const CLAIM_MS = 15_000;
const RETRY_AFTER_MS = [2000, 10_000, 60_000, 300_000];
const CLAIMED_AT_ONCE = 2000;

async function send(context, ownerId, notice) {
  const devices = await signedInDevices(context, ownerId);
  try {
    await pTimeout(Promise.resolve(context.pushChannel.send(ownerId, notice, devices)), {
      milliseconds: SEND_TIMEOUT_MS,
    });
    return true;
  } catch (error) {
    context.log.warn({ error, restaurantId: notice.restaurantId }, 'A push could not be sent');
    return false;
  }
}

async function pushForRestaurant(context, restaurantId, claimed) {
  const { clock, db } = context;
  const row = await db.Restaurant.findByPk(restaurantId);
  if (!row) return;
  const restaurant = restaurantView(context, row);
  const alerts = await findAlerts(restaurant, 'id = ANY($ids)', { ids: claimed.map(({ id }) => id) });

  async function deliver(notice) {
    const where = { id: notice.alertIds };
    if (await send(context, row.ownerId, notice)) return db.Alert.update({ pushDueAt: null }, { where });
    const tries = Math.min(
      ...claimed.filter(({ id }) => notice.alertIds.includes(id)).map(({ pushTries }) => pushTries),
    );
    const afterMs = RETRY_AFTER_MS[tries];
    await db.Alert.update(
      { pushDueAt: afterMs ? clock.now() + afterMs : null, pushTries: tries + 1 },
      { where },
    );
  }
  await Promise.all(noticesFor(restaurant, alerts.toReversed()).map(deliver));
}

export async function sendDuePushes(context) {
  const { clock, db, pushChannel } = context;
  if (!pushChannel) return;
  const claimed = await db.select(
    `UPDATE alerts SET push_due_at = $claimUntil WHERE id = ANY(ARRAY(
       SELECT id FROM alerts WHERE push_due_at <= $now ORDER BY push_due_at, id LIMIT ${CLAIMED_AT_ONCE} FOR UPDATE))
     RETURNING id, restaurant_id, push_tries`,
    { now: new Date(clock.now()), claimUntil: new Date(clock.now() + CLAIM_MS) },
  );
  if (claimed.length === CLAIMED_AT_ONCE) context.jobs.wake('push');
  const byRestaurant = Object.entries(groupBy(claimed, 'restaurantId'));
  await Promise.all(byRestaurant.map(([id, alerts]) => pushForRestaurant(context, id, alerts)));
}

/** Sends a test through the channel, if there is one, and gives the notice for the asking device to show. */
export async function sendTestPush(context, restaurant) {
  const notice = testNotice(restaurant, randomUUID(), restaurant.calendar.timeText(restaurant.now));
  return { notice, pushed: context.pushChannel ? await send(context, restaurant.ownerId, notice) : null };
}
