import { decimal, sum } from '@tillsight/core/money';
import { setFieldsIfLater } from './order.js';

/** A write-off only suggests a name: the one in a stock report always wins. */
export function applyProductEvent(product, event) {
  if (event.type === 'stock_updated') return setFieldsIfLater(product, event, event.data);
  const writeOffName = event.data.productName;
  return writeOffName ? setFieldsIfLater(product, event, { writeOffName }) : product;
}

/** The product's quantity less those of `writeOffs` that are strictly later than its last stock report. */
export function quantityAfter(product, writeOffs) {
  if (product.quantity == null) return null;
  const later = writeOffs.filter(({ at }) => at > product.stamps.quantity.at);
  return decimal(product.quantity).minus(sum(later.map(({ data }) => data.qty)));
}

export const isLow = ({ quantity, minLevel }) =>
  quantity != null && minLevel != null && decimal(quantity).lt(minLevel);

export const productName = ({ id, name, writeOffName }) => name ?? writeOffName ?? `Product ${id}`;
