import { MINUTE_MS } from '@tillsight/core/limits';
import { decimal, ZERO } from '@tillsight/core/money';
import { finalBill } from './bill.js';
import { countedElsewhere } from './loss.js';
import { cashTaken } from './payment.js';

const BILL_ALERT_TYPES = new Set(['bill_deleted', 'discount_requested', 'dish_removed']);
const JUST_BEFORE_MS = 5 * MINUTE_MS;

const raisesAlert = ({ event }) => BILL_ALERT_TYPES.has(event.type);

function flagsOf(step, index, payments) {
  if (payments[0]?.index < index) return ['after_payment'];
  const next = payments[0]?.step;
  const isBeforeCash =
    next && next.event.at - step.event.at <= JUST_BEFORE_MS && cashTaken(next.after).gt(ZERO);
  return isBeforeCash ? ['before_cash_payment'] : [];
}

/** The facts of each alert on a bill, as `{ event, amount, details, billTotal }`. */
export function billAlerts(steps) {
  if (!steps.some(raisesAlert)) return [];
  const bill = finalBill(steps);
  const countedIn = countedElsewhere(steps);
  const numbered = steps.map((step, index) => ({ step, index }));
  const payments = numbered.filter(({ step }) => step.event.type === 'bill_paid');
  return numbered
    .filter(({ step }) => raisesAlert(step))
    .map(({ step, index }) => {
      const { event, after } = step;
      const { billNumber, reason, percent, dishName, qty, amount } = event.data;
      return {
        event,
        amount: event.type === 'bill_deleted' ? after.total : amount,
        billTotal: (after ?? bill)?.total,
        details: {
          billNumber: billNumber ?? bill?.number,
          tableId: after?.tableId ?? bill?.tableId,
          waiterName: after?.waiterName ?? bill?.waiterName,
          flags: flagsOf(step, index, payments),
          countedIn: countedIn[index],
          reason,
          percent,
          dishName,
          qty,
        },
      };
    });
}

export function writeOffAlert(event, costPrice) {
  const { qty, productName, reason, amount } = event.data;
  const derivedAmount = costPrice == null ? null : decimal(qty).times(costPrice).round(2);
  return { event, amount: amount ?? derivedAmount, details: { qty, productName, reason, flags: [] } };
}
