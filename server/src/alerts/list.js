import { amountText, quantityText } from '@tillsight/core/money';
import { allOf, cursorValue, keysetPage, pageQuery } from '../reports/paging.js';
import { tableLabelSql, tableName } from '../reports/tables.js';

const MOST_FOUND = 2000;

/** `null` when the till asked for no answer. */
export function decisionOf({ answerBy, decision }, now) {
  if (!answerBy) return null;
  return decision ?? (now > answerBy ? 'expired' : 'pending');
}

function presentAlert({ calendar, now }, alert) {
  const { details, product } = alert;
  return {
    id: alert.id,
    restaurantId: alert.restaurantId,
    eventId: alert.eventId,
    seq: alert.seq,
    type: alert.type,
    staffName: alert.staffName,
    amount: amountText(alert.amount),
    refId: alert.refId,
    date: alert.date,
    occurredAt: calendar.timeText(alert.occurredAt),
    receivedAt: calendar.timeText(alert.receivedAt),
    mutedBy: alert.mutedBy,
    read: alert.read,
    note: alert.note,
    noteSavedAt: calendar.timeText(alert.noteSavedAt),
    billNumber: details.billNumber ?? null,
    tableLabel: tableName(details.tableId, alert.tableLabel),
    reason: details.reason ?? null,
    percent: quantityText(details.percent),
    dishName: details.dishName ?? null,
    qty: quantityText(details.qty),
    productName: details.productName ?? product?.[0] ?? null,
    unit: product?.[1] ?? null,
    flags: details.flags,
    decision: decisionOf(alert, now),
    answerBy: calendar.timeText(alert.answerBy),
    decidedAt: calendar.timeText(alert.decidedAt),
  };
}

const selectAlerts = (restaurant, where, bind, limit) =>
  restaurant.select(
    `SELECT a.*, ${tableLabelSql("a.details->>'tableId'")},
       (SELECT ARRAY[coalesce(name, write_off_name), unit] FROM products p
        WHERE a.type = 'write_off' AND (p.id, p.restaurant_id) = (a.ref_id, a.restaurant_id)) AS product
     FROM alerts a WHERE ${allOf('restaurant_id = $restaurantId', where)}
     ORDER BY date DESC, occurred_at DESC, seq DESC LIMIT ${limit}`,
    bind,
  );

/** A restaurant's alerts that meet an SQL condition, newest first. */
export const findAlerts = async (restaurant, where, bind) =>
  (await selectAlerts(restaurant, where, bind, MOST_FOUND)).map((alert) => presentAlert(restaurant, alert));

export const alertPage = pageQuery(cursorValue.date, cursorValue.instant, cursorValue.count);

export async function listAlerts(restaurant, { type, unread, productId, limit, cursor = [] }) {
  const [date, occurredAt, seq] = cursor;
  const where = allOf(
    type && 'type = $type',
    unread && 'NOT read',
    productId && "ref_id = $productId AND type = 'write_off'",
    date && '(date, occurred_at, seq) < ($date, $occurredAt, $seq)',
  );
  const rows = await selectAlerts(restaurant, where, { type, productId, date, occurredAt, seq }, limit + 1);
  const page = keysetPage(
    rows,
    limit,
    (row) => [row.date, row.occurredAt, row.seq],
    (row) => presentAlert(restaurant, row),
  );
  return { ...page, lastAlertSeq: restaurant.lastAlertSeq };
}

/** The unread alerts that notify, of those that arrived after `afterSeq`. The running app announces these. */
export const listNewAlerts = async (restaurant, { afterSeq }) => ({
  items: await findAlerts(
    restaurant,
    `id = ANY(ARRAY(SELECT id FROM alerts WHERE restaurant_id = $restaurantId AND muted_by IS NULL AND seq > $afterSeq)) AND NOT read`,
    { afterSeq },
  ),
  nextCursor: null,
});
