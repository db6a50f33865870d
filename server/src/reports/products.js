import { amountText, quantityText } from '@tillsight/core/money';
import { orNotFound } from '../errors.js';
import { productName } from '../ledger/stock.js';
import { allOf, cursorValue, keysetPage, pageQuery } from './paging.js';

const LISTED = 'restaurant_id = $restaurantId AND NOT removed';
const NO_WRITE_OFFS = { count: 0, unpriced: 0, amount: 0, qty: 0 };

const presentProduct = (product) => ({
  id: product.id,
  restaurantId: product.restaurantId,
  name: productName(product),
  unit: product.unit,
  quantity: quantityText(product.quantity),
  minLevel: quantityText(product.minLevel),
  costPrice: amountText(product.costPrice),
  low: !product.stocked,
  outOfStock: product.quantity !== null && Number(product.quantity) <= 0,
  removed: product.removed,
});

export const productPage = pageQuery(cursorValue.flag, cursorValue.text, cursorValue.text);

/** Products by name, with the low ones first, and how many are low in all. */
export async function listProducts(restaurant, { search, limit, cursor }) {
  const [stocked, name, id] = cursor ?? [];
  const onPage = allOf(
    LISTED,
    search && 'strpos(search_key, $search) > 0',
    cursor && '(stocked, search_key, id) > ($stocked, $name, $id)',
  );
  const [rows, [{ lowCount }]] = await Promise.all([
    restaurant.select(
      `SELECT * FROM products WHERE ${onPage} ORDER BY stocked, search_key, id LIMIT ${limit + 1}`,
      { search, stocked, name, id },
    ),
    restaurant.select(`SELECT count(*)::integer AS low_count FROM products WHERE ${LISTED} AND NOT stocked`),
  ]);
  return {
    ...keysetPage(rows, limit, (row) => [row.stocked, row.searchKey, row.id], presentProduct),
    lowCount,
  };
}

/** How many products are low, and the first few of them. */
export async function lowStock(restaurant, limit) {
  const { items, lowCount } = await listProducts(restaurant, { limit });
  return { count: lowCount, products: items.filter(({ low }) => low) };
}

/** A product with the total of its write-offs. The write-offs themselves are its alerts. */
export async function readProduct(restaurant, id) {
  const [[product], [writeOffs = NO_WRITE_OFFS]] = await Promise.all([
    restaurant.select('SELECT * FROM products WHERE (id, restaurant_id) = ($id, $restaurantId)', { id }),
    restaurant.select(
      `SELECT count, unpriced, amount, qty FROM write_off_totals
       WHERE (restaurant_id, product_id) = ($restaurantId, $id)`,
      { id },
    ),
  ]);
  return {
    ...presentProduct(orNotFound(product)),
    reportedAt: restaurant.calendar.timeText(product.stamps.quantity?.at),
    writeOffs: { ...writeOffs, amount: amountText(writeOffs.amount), qty: quantityText(writeOffs.qty) },
  };
}
