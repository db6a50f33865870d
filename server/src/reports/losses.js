// Where money leaks. Each measure is one list of entries, and its total, the staff's counts and the list that an
// owner opens are all read from it, so that they agree.
import { amountText } from '@tillsight/core/money';
import { EXPECTED_CASH } from './cash.js';
import { allOf, cursorValue, keysetPage, pageQuery } from './paging.js';

const ENTRY_COLUMNS =
  'restaurant_id, date, at, id, amount, subject, staff_name, waiter_name, bill_id, alert_id';

// `countedIn` is explained in ledger/loss.js.
const IS_OWN_LOSS = `(details->>'countedIn' IS NULL OR details->>'countedIn' = 'any_refund' AND (
  SELECT true FROM refunds WHERE (bill_id, restaurant_id) = (a.ref_id, a.restaurant_id) AND NOT voided LIMIT 1) IS NULL)`;

// Some tills write a loss with a minus sign, which must not cancel another.
const ENTRIES = {
  // The alert has the total at the time of the deletion, which a till may zero afterwards.
  deletions: `SELECT restaurant_id, date, listed_at, id, greatest(amount, 0), number, staff_name, details->>'waiterName', id, NULL
    FROM bills b, LATERAL (
      SELECT amount, staff_name, details FROM (
        SELECT * FROM alerts WHERE (ref_id, restaurant_id) = (b.id, b.restaurant_id) OFFSET 0) of_bill
      WHERE type = 'bill_deleted' ORDER BY occurred_at DESC, event_id DESC LIMIT 1) deletion
    WHERE status = 'deleted' AND merged_into_id IS NULL AND details->>'countedIn' IS NULL`,
  removedDishes: `SELECT restaurant_id, date, occurred_at, event_id, CASE WHEN ${IS_OWN_LOSS} THEN abs(amount) ELSE 0 END,
      details->>'dishName', staff_name, details->>'waiterName', ref_id, id
    FROM alerts a WHERE type = 'dish_removed'`,
  discounts: `SELECT restaurant_id, date, listed_at, id, abs(discount_total), number, NULL, waiter_name, id, NULL
    FROM bills WHERE status = 'paid' AND discount_total <> 0`,
  refunds: `SELECT restaurant_id, date, at, id, amount, number, staff_name, waiter_name, bill_id, NULL
    FROM refunds r LEFT JOIN LATERAL (
      SELECT number, waiter_name FROM bills WHERE (id, restaurant_id) = (r.bill_id, r.restaurant_id)) b ON true
    WHERE NOT voided`,
  writeOffs: `SELECT a.restaurant_id, date, occurred_at, event_id, abs(amount), coalesce(details->>'productName', p.name), staff_name, NULL, NULL, a.id
    FROM alerts a LEFT JOIN products p ON (p.id, p.restaurant_id) = (a.ref_id, a.restaurant_id) WHERE type = 'write_off'`,
  cashShortfalls: `SELECT restaurant_id, date, at, id, ${EXPECTED_CASH} - amount, register_id, staff_name, NULL, NULL, NULL
    FROM cash_reports r WHERE counted AND amount < ${EXPECTED_CASH}`,
};

export const LOSS_MEASURES = Object.keys(ENTRIES);

/** SQL for one measure's entries from `$from` to `$to`. */
export const lossEntries = (measure) =>
  `(${ENTRIES[measure]}) AS entries(${ENTRY_COLUMNS}) WHERE restaurant_id = $restaurantId AND date BETWEEN $from AND $to`;

export async function lossTotal(restaurant, measure, { from, to }) {
  const [{ amount, ...counts }] = await restaurant.select(
    `SELECT coalesce(sum(amount), 0) AS amount, count(*)::integer, (count(*) - count(amount))::integer AS unpriced
     FROM ${lossEntries(measure)}`,
    { from, to },
  );
  return { amount: amountText(amount), ...counts };
}

export const lossPage = pageQuery(cursorValue.instant, cursorValue.text);

export async function listLosses(restaurant, { measure, from, to, waiter, limit, cursor }) {
  const rows = await restaurant.select(
    `SELECT * FROM ${allOf(lossEntries(measure), waiter && 'lower(waiter_name) = lower($waiter)', cursor && '(at, id) < ($at, $id)')}
     ORDER BY date DESC, at DESC, id DESC LIMIT ${limit + 1}`,
    { from, to, waiter, at: cursor?.[0], id: cursor?.[1] },
  );
  const present = ({ restaurantId, at, amount, ...entry }) => ({
    ...entry,
    at: restaurant.calendar.timeText(at),
    amount: amountText(amount),
  });
  return keysetPage(rows, limit, ({ at, id }) => [at, id], present);
}
