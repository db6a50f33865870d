import { dotted } from '@tillsight/core/text';
import { capitalised } from './reportWording';
import { durationLabel } from './time';

const PAID = { cash: 'Paid in cash', card: 'Paid by card' };

const by = ({ staffName }) => (staffName ? ` by ${staffName}` : '');

const discount = ({ percent, amount }, money) =>
  [percent ? `${percent}%` : amount && money(amount), 'discount'].filter(Boolean).join(' ');

const WORDING = {
  bill_opened: (entry) => [
    'primary',
    `Opened${by(entry)}${entry.tableLabel ? ` at ${entry.tableLabel}` : ''}`,
  ],
  bill_reopened: (entry) => ['warning', `Reopened${by(entry)}`],
  bill_updated: ({ moved, tableLabel, total, totalBefore }, money) => [
    'muted',
    dotted(moved && `Moved to ${tableLabel}`, total !== totalBefore && `Total changed to ${money(total)}`) ||
      'Changed',
  ],
  bill_paid: ({ paymentMethod, total }, money) => [
    'good',
    `${PAID[paymentMethod] ?? 'Paid'}, ${money(total)}`,
  ],
  bill_refunded: (entry, money) => ['warning', `${money(entry.amount)} refunded${by(entry)}`],
  bill_merged: () => ['muted', 'Merged into another bill'],
  bill_deleted: (entry) => ['danger', `Deleted${by(entry)}`],
  dish_removed: (entry) => ['danger', `${entry.dishName} removed${by(entry)}`],
  discount_requested: (entry, money) => [
    'warning',
    `${capitalised(discount(entry, money))} requested${by(entry)}`,
  ],
  discount_approved: (entry, money) => ['good', `You approved the ${discount(entry, money)}`],
  discount_declined: (entry, money) => ['danger', `You declined the ${discount(entry, money)}`],
};

/** A bill's history in an owner's words, as `{ occurredAt, tone, text, reason }`. */
export const historyLines = (history, money) =>
  history.map((entry, index) => {
    const [tone, text] = WORDING[entry.type](entry, money);
    const payment =
      entry.type === 'bill_deleted' && history.slice(0, index).findLast(({ type }) => type === 'bill_paid');
    const delay = payment
      ? `, ${durationLabel(Date.parse(entry.occurredAt) - Date.parse(payment.occurredAt))} after payment`
      : '';
    return { occurredAt: entry.occurredAt, reason: entry.reason, tone, text: text + delay };
  });
