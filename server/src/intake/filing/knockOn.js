// The records that an event changes besides its own. (A bill's alerts are worked out with the bill.)
import { reportsCost } from '../../ledger/cost.js';
import { COST_REPORTS } from './costs.js';

async function touchFound(filing, records, kind, keys, sql) {
  const found = await filing.lookUp(keys, sql);
  keys.forEach(({ restaurant }, index) =>
    found[index].forEach(({ id }) => records.touch(kind, restaurant, id)),
  );
}

/** A table exists once a bill names it. */
export function touchNamedTables(records, events) {
  for (const { restaurant, data } of events)
    if (data.tableId) records.touch('table', restaurant, data.tableId);
}

/** A late cost price reprices the bills paid from its time up to the product's next one. */
export const touchRepricedBills = (filing, records, events) =>
  touchFound(
    filing,
    records,
    'bill',
    events.filter(reportsCost).map(({ restaurant, data, at }) => ({ restaurant, id: data.id, since: at })),
    `SELECT bill_id AS id FROM bill_lines
     WHERE (restaurant_id, product_id) = (k.restaurant_id, k.id) AND costed_at >= k.since
       AND costed_at < coalesce((SELECT at FROM ${COST_REPORTS} AND at > k.since ORDER BY at LIMIT 1), 'infinity')`,
  );

/** Deleting a bill voids its refunds, and undoing that brings them back. */
export const touchRefundsOf = (filing, records, bills) =>
  touchFound(
    filing,
    records,
    'refund',
    bills,
    'SELECT id FROM refunds WHERE (bill_id, restaurant_id) = (k.id, k.restaurant_id)',
  );
