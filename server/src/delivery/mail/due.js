import { MINUTE_MS } from '@tillsight/core/limits';
import camelCase from 'lodash-es/camelCase.js';
import { isQuietTime } from '../../ledger/muting.js';
import { restaurantView } from '../../restaurants/view.js';

// A claimed row falls due again after this, which is also how a failed send is retried.
const CLAIM_MS = 2 * MINUTE_MS;

/**
 * Claims, one at a time, each row of `table` whose time in `column` has come, and hands it to `send`,
 * which gives the row's next time or `null`. A time that someone else sets meanwhile is left alone.
 */
export async function forEachDue(
  { clock, db, log, mailer, stopping },
  { table, key, column, where = 'true' },
  send,
) {
  while (mailer && !stopping.aborted) {
    const claimUntil = new Date(clock.now() + CLAIM_MS);
    const [row] = await db.select(
      `UPDATE ${table} SET ${column} = $claimUntil WHERE ${key} = (
         SELECT ${key} FROM ${table} WHERE ${column} <= $now AND ${where} LIMIT 1 FOR NO KEY UPDATE SKIP LOCKED)
       RETURNING *`,
      { now: new Date(clock.now()), claimUntil },
    );
    if (!row) return;
    try {
      const next = await send(row);
      await db.select(
        `UPDATE ${table} SET ${column} = $next WHERE ${key} = $id AND ${column} = $claimUntil`,
        {
          next: next && new Date(next),
          id: row[camelCase(key)],
          claimUntil,
        },
      );
    } catch (error) {
      log.warn({ error }, 'A mail could not be sent, and will be tried again');
    }
  }
}

/** A restaurant with what decides whether its owner may be mailed. `address` is `null` until it is confirmed. */
export async function mailableRestaurant(context, id) {
  const [row] = await context.db.select(
    `SELECT r.*, s.*, CASE WHEN email_confirmed THEN email END AS address
     FROM restaurants r JOIN alert_settings s ON s.restaurant_id = r.id JOIN owners o ON o.id = r.owner_id WHERE r.id = $id`,
    { id },
  );
  if (!row) return null;
  const restaurant = restaurantView(context, row);
  return {
    ...restaurant,
    isQuiet: isQuietTime(row, restaurant.calendar.clockTimeOf(restaurant.now)),
    linkTo: (screen) => `${context.publicUrl}/app/restaurants/${id}/${screen}`,
  };
}
