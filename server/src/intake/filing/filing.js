import { createBulkWriter } from '../../db/bulkWriter.js';
import { prepared } from '../../db/preparingPg.js';
import { createDayChanges } from './days.js';

export const keyOf = (restaurant, id) => `${restaurant.id} ${id}`;

const instantsOf = (keys, field) => keys.map((key) => (key[field] == null ? null : new Date(key[field])));

/** What the filers of one transaction share: reads, pending writes, day changes and alerts. */
export function startFiling({ db, clock, pushChannel, mailer }, transaction, { isRefiling = false } = {}) {
  const select = (sql, bind) => db.select(prepared(sql), bind, transaction);

  /**
   * Runs `sql` once for each key `{ restaurant, id, since?, until? }`, in one round trip, and gives each key's rows.
   * The SQL sees the key as `k`. `OFFSET 0` holds the planner to one index look-up for each key.
   */
  async function lookUp(keys, sql) {
    const rowsByKey = keys.map(() => []);
    if (keys.length === 0) return rowsByKey;
    const rows = await select(
      `SELECT k.nth::integer, found.*
       FROM unnest($restaurantIds::uuid[], $ids::text[], $since::timestamptz[], $until::timestamptz[])
         WITH ORDINALITY AS k(restaurant_id, id, since, until, nth), LATERAL (${sql} OFFSET 0) found`,
      {
        restaurantIds: keys.map(({ restaurant }) => restaurant.id),
        ids: keys.map(({ id }) => id),
        since: instantsOf(keys, 'since'),
        until: instantsOf(keys, 'until'),
      },
    );
    for (const { nth, ...row } of rows) rowsByKey[nth - 1].push(row);
    return rowsByKey;
  }

  return {
    ...createBulkWriter(db, transaction),
    select,
    lookUp,
    now: clock.now(),
    isRefiling,
    canPush: Boolean(pushChannel),
    canMail: Boolean(mailer),
    days: createDayChanges(),
    alerts: [],
    touched: new Set(),
    hasPushDue: false,
  };
}
