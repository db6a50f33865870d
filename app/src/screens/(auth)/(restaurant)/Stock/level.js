import { UNKNOWN_FIGURE } from '@tillsight/core/money';

export const withUnit = (quantity, unit) =>
  quantity === null ? UNKNOWN_FIGURE : `${quantity} ${unit ?? ''}`.trim();

/** A product's level as a pill's props. */
export function levelOf({ removed, quantity, outOfStock, low }) {
  if (removed) return { label: 'No longer stocked', tone: 'muted' };
  if (quantity === null) return { label: 'Level not sent', tone: 'muted' };
  if (outOfStock) return { label: 'Out of stock', tone: 'danger' };
  return low ? { label: 'Low', tone: 'warning' } : { label: 'In stock', tone: 'good' };
}

/** How full its bar is. The minimum is halfway. */
export function levelParts(product) {
  const full = 2 * product.minLevel;
  const level = Math.min(full, Math.max(0, product.quantity));
  return [
    [level, levelOf(product).tone],
    [full - level, 'border'],
  ];
}
