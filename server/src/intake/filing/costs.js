import { DAY_MS } from '@tillsight/core/limits';
import { costAt, reportsCost } from '../../ledger/cost.js';
import { byEffect } from '../../ledger/order.js';
import { keyOf } from './filing.js';

/** SQL for `lookUp`: the stored events that state the cost of product `k`. */
export const COST_REPORTS = `events WHERE (restaurant_id, record_id) = (k.restaurant_id, k.id)
  AND type = 'stock_updated' AND data ? 'costPrice'`;

// One span for each product and day keeps both the look-ups and the rows few.
function spansOf(needs) {
  const spans = new Map();
  for (const { restaurant, id, at } of needs) {
    const key = keyOf(restaurant, `${Math.floor(at / DAY_MS)} ${id}`);
    const { since = at, until = at } = spans.get(key) ?? {};
    spans.set(key, { restaurant, id, since: Math.min(since, at), until: Math.max(until, at) });
  }
  return [...spans.values()];
}

/**
 * Loads what is needed to price products at instants (`needs` are `{ restaurant, id, at }`).
 * Gives two look-ups, `(restaurant, productId, at) => cost`: `before` the fresh events, and `after` them.
 */
export async function loadCosts(filing, needs, freshEvents) {
  const spans = spansOf(needs);
  const found = await filing.lookUp(
    spans,
    `SELECT id, type, at, sequence, data FROM ${COST_REPORTS} AND at <= k.until
     AND at >= coalesce((SELECT at FROM ${COST_REPORTS} AND at <= k.since ORDER BY at DESC LIMIT 1), k.since)`,
  );
  const stored = spans.flatMap(({ restaurant }, index) =>
    found[index].map((event) => ({ ...event, restaurant })),
  );

  function lookUpIn(reports) {
    const byProduct = new Map(spans.map(({ restaurant, id }) => [keyOf(restaurant, id), []]));
    for (const report of reports.toSorted(byEffect))
      byProduct.get(keyOf(report.restaurant, report.data.id))?.push(report);
    return (restaurant, productId, at) => costAt(byProduct.get(keyOf(restaurant, productId)), at);
  }

  return { before: lookUpIn(stored), after: lookUpIn([...stored, ...freshEvents.filter(reportsCost)]) };
}
