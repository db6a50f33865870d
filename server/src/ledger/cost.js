import { decimal, ZERO } from '@tillsight/core/money';

export const reportsCost = ({ type, data }) => type === 'stock_updated' && data.costPrice !== undefined;

/** A product's cost at an instant, from its cost reports in order, or `null` if it is unknown. */
export const costAt = (reports, at) => reports.findLast((report) => report.at <= at)?.data.costPrice ?? null;

export const takesProductCost = (line) => !line.removed && line.costPrice == null && line.productId != null;

/** What a paid bill's goods cost, and how many of its lines have no known cost. */
export function costOfBill(bill, productCostAt) {
  let cost = ZERO;
  let uncostedLines = 0;
  for (const line of bill.status === 'paid' ? bill.lines : []) {
    if (line.removed) continue;
    const costPrice = takesProductCost(line) ? productCostAt(line.productId, bill.closedAt) : line.costPrice;
    if (costPrice == null) uncostedLines += 1;
    else cost = cost.plus(decimal(line.qty).times(costPrice));
  }
  return { costOfGoods: cost.round(2), uncostedLines };
}
