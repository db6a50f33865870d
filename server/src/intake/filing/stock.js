import { cutText, searchKey } from '@tillsight/core/text';
import { upsertInto } from '../../db/bulkWriter.js';
import { writeOffAlert } from '../../ledger/alert.js';
import { applyProductEvent, isLow, productName, quantityAfter } from '../../ledger/stock.js';
import { loadCosts } from './costs.js';
import { storedEventsSql, withRows } from './records.js';

const SAVE_PRODUCT = upsertInto('Product');
// Taking accents off can lengthen a name, and the key has to fit an index entry.
const MAX_SEARCH_KEY = 500;

const isWriteOff = ({ type }) => type === 'write_off';

export async function fileProducts(filing, records) {
  const products = (await withRows(filing, 'products', records)).map(({ restaurant, id, row, fresh }) => {
    const product = fresh.reduce(applyProductEvent, row ?? { restaurantId: restaurant.id, id, stamps: {} });
    // Write-offs already stored are off the old quantity. They are read again only for a newly reported one.
    const since = product.stamps.quantity === row?.stamps.quantity ? null : product.stamps.quantity.at;
    return { restaurant, id, since, product, fresh };
  });
  const storedWriteOffs = await filing.lookUp(
    products,
    `${storedEventsSql('product')} AND at > k.since AND type = 'write_off'`,
  );

  products.forEach(({ product, fresh }, index) => {
    const quantity = quantityAfter(product, [...storedWriteOffs[index], ...fresh.filter(isWriteOff)]);
    filing.add(SAVE_PRODUCT, {
      ...product,
      quantity,
      removed: product.removed ?? false,
      stocked: !isLow({ ...product, quantity }),
      searchKey: cutText(searchKey(productName(product)), MAX_SEARCH_KEY),
    });
  });
}

export async function raiseWriteOffAlerts(filing, events) {
  const writeOffs = events.filter(isWriteOff);
  const needs = writeOffs.map(({ restaurant, data, at }) => ({ restaurant, id: data.productId, at }));
  const costs = await loadCosts(filing, needs, events);
  for (const event of writeOffs) {
    const { restaurant, data, at } = event;
    const alert = writeOffAlert(event, costs.after(restaurant, data.productId, at));
    filing.alerts.push({ ...alert, restaurant, refId: data.productId, isFresh: true });
  }
}
