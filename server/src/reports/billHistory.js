import { amountText, quantityText } from '@tillsight/core/money';
import { billSteps } from '../ledger/bill.js';
import { inOrder } from '../ledger/order.js';
import { tableNamesOf } from './tables.js';

function entryOfStep({ event: { id, type, at, data }, before, after }, tableNames) {
  const isOwnWork = type === 'bill_opened' || type === 'bill_paid';
  return {
    eventId: id,
    type,
    at,
    status: after?.status ?? null,
    staffName: data.staffName ?? (isOwnWork ? after.waiterName : null),
    reason: data.reason ?? null,
    total: amountText(after?.total),
    totalBefore: amountText(before?.total),
    tableLabel: tableNames.get(after?.tableId) ?? null,
    moved: Boolean(before?.tableId && after.tableId && before.tableId !== after.tableId),
    paymentMethod: after?.paymentMethod ?? null,
    dishName: data.dishName,
    qty: quantityText(data.qty),
    percent: quantityText(data.percent),
    amount: amountText(data.amount),
  };
}

/** What happened to a bill, oldest first: its events, its refunds, and the owner's answers. */
export async function billHistory(restaurant, billId) {
  const [events, others, tableNames] = await Promise.all([
    restaurant.select(
      `SELECT id, type, at, sequence, data FROM events
       WHERE (restaurant_id, kind, record_id) = ($restaurantId, 'bill', $billId)`,
      { billId },
    ),
    restaurant.select(
      `SELECT 'bill_refunded' AS type, at, staff_name, reason, amount, NULL AS percent FROM refunds
       WHERE (bill_id, restaurant_id) = ($billId, $restaurantId)
       UNION ALL SELECT 'discount_' || decision, greatest(decided_at, occurred_at), NULL, NULL, amount, details->>'percent' FROM alerts
       WHERE (ref_id, restaurant_id) = ($billId, $restaurantId) AND decision IS NOT NULL
       ORDER BY at, amount, staff_name, reason`,
      { billId },
    ),
    tableNamesOf(restaurant),
  ]);
  return [
    ...billSteps(inOrder(events), restaurant.calendar).map((step) => entryOfStep(step, tableNames)),
    ...others.map((entry) => ({
      ...entry,
      amount: amountText(entry.amount),
      percent: quantityText(entry.percent),
    })),
  ]
    .sort((a, b) => a.at - b.at)
    .map(({ at, ...entry }) => ({ ...entry, occurredAt: restaurant.calendar.timeText(at) }));
}
