import { decimal, sum, ZERO } from '@tillsight/core/money';

function methodAfter(bill, { payments, paymentMethod }) {
  // Some tills list every method, with 0 for those not used.
  const used = payments?.filter(({ amount }) => !ZERO.eq(amount));
  const methods = [...new Set((used?.length ? used : payments)?.map(({ method }) => method))];
  if (methods.length > 1) return 'other';
  if (methods.length === 1) return paymentMethod ?? methods[0];
  return paymentMethod === undefined ? bill.paymentMethod : paymentMethod;
}

/**
 * How a bill is paid after one of its events. A method named with no list of payments replaces the earlier list,
 * if it is another method or if the bill was reopened since that list.
 */
export function paymentAfter(bill, { type, data }) {
  const paymentMethod = methodAfter(bill, data);
  const isListSent = data.payments !== undefined;
  const isReplaced = data.paymentMethod && (bill.isPaymentUndone || paymentMethod !== bill.paymentMethod);
  return {
    paymentMethod,
    payments: isListSent || isReplaced ? (data.payments ?? null) : bill.payments,
    isPaymentUndone: type === 'bill_reopened' || (!isListSent && bill.isPaymentUndone),
  };
}

/**
 * Splits a bill's total by how it was paid, as `[method, amount]` pairs that add up to it exactly.
 * What split payments hold beyond the total and the tip was given back in cash. Any rest goes under `difference`.
 */
export function takingsByMethod({ total, tip, paymentMethod, payments }) {
  if (paymentMethod !== 'other' || !payments?.length) return [[paymentMethod ?? 'unknown', decimal(total)]];
  const paidBy = (method) =>
    sum(payments.filter((part) => part.method === method).map((part) => part.amount));
  const excess = sum(payments.map(({ amount }) => amount)).minus(sum([total, tip]));
  const change = excess.gt(ZERO) && excess.lte(paidBy('cash')) ? excess : ZERO;
  const parts = [...new Set(payments.map((part) => part.method))].map((method) => [
    method,
    paidBy(method).minus(method === 'cash' ? change : ZERO),
  ]);
  const difference = decimal(total).minus(sum(parts.map(([, amount]) => amount)));
  return difference.eq(ZERO) ? parts : [...parts, ['difference', difference]];
}

export const cashTaken = (bill) => takingsByMethod(bill).find(([method]) => method === 'cash')?.[1] ?? ZERO;
