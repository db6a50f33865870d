import { dotted } from './text.js';

export const ALERT_TYPES = ['bill_deleted', 'discount_requested', 'dish_removed', 'write_off'];

const billName = ({ billNumber }) => billNumber && `Bill ${billNumber}`;

const WORDING = {
  bill_deleted: {
    title: (alert) => `${billName(alert) || 'Bill'} deleted`,
    context: ({ tableLabel }) => tableLabel,
  },
  discount_requested: {
    title: ({ percent }) => (percent == null ? 'Discount requested' : `${percent}% discount requested`),
    context: billName,
  },
  dish_removed: {
    title: ({ dishName, qty }) => `${dishName}${qty == null || qty === '1' ? '' : ` × ${qty}`} removed`,
    context: billName,
  },
  write_off: {
    title: ({ productName }) => `${productName || 'Product'} written off`,
    context: ({ qty, unit, reason }) => dotted(unit ? `${qty} ${unit}` : `Quantity ${qty}`, reason),
  },
};

/** "Bill 1071 deleted" */
export const alertTitle = (alert) => WORDING[alert.type].title(alert);

/** "Marco · Table 7 · after payment" */
export const alertSummary = (alert) =>
  dotted(
    alert.staffName,
    WORDING[alert.type].context(alert),
    alert.flags.includes('after_payment') && 'after payment',
  );
