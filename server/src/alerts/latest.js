import { restaurantView } from '../restaurants/view.js';
import { findAlerts } from './list.js';

const ALERTS_SHOWN = 15;

/** The newest alerts of all an owner's restaurants. */
export async function listLatestAlerts(context, ownerId) {
  const rows = await context.db.select(
    `SELECT r.*, alert_ids FROM restaurants r JOIN (
       SELECT restaurant_id AS id, array_agg(id) AS alert_ids FROM (
         SELECT a.* FROM restaurants r, LATERAL (
           SELECT id, restaurant_id, occurred_at, seq FROM alerts WHERE restaurant_id = r.id
           ORDER BY date DESC, occurred_at DESC, seq DESC LIMIT ${ALERTS_SHOWN}) a
         WHERE owner_id = $ownerId ORDER BY occurred_at DESC, seq DESC LIMIT ${ALERTS_SHOWN}) newest
       GROUP BY 1) found USING (id) ORDER BY id`,
    { ownerId },
  );
  const alerts = await Promise.all(
    rows.map((row) => findAlerts(restaurantView(context, row), 'id = ANY($ids)', { ids: row.alertIds })),
  );
  const newestFirst = (a, b) => Date.parse(b.occurredAt) - Date.parse(a.occurredAt) || b.seq - a.seq;
  return { items: alerts.flat().sort(newestFirst), nextCursor: null };
}
