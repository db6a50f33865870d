import { decimal, ZERO } from '@tillsight/core/money';
import { lineAmount } from './bill.js';
import { takingsByMethod } from './payment.js';

export const DAY_AMOUNTS = ['revenue', 'costOfGoods', 'expenses', 'tax', 'refunds', 'tips'];
export const DAY_COUNTS = ['paidBills', 'guests', 'uncostedLines', 'billsWithoutLines'];

const negative = (value) => decimal(value ?? 0).neg();

// What each kind of record adds to the figures of its day. They also take a sum of such records.
export const figuresOfSales = (sales) => ({
  revenue: sales.total,
  costOfGoods: sales.costOfGoods,
  expenses: sales.tax,
  tax: sales.tax,
  tips: sales.tip,
  paidBills: sales.count ?? 1,
  guests: sales.guests,
  uncostedLines: sales.uncostedLines,
  billsWithoutLines: sales.withoutLines ?? Number(sales.lines.length === 0),
});

export const figuresOfRefunds = ({ amount, tax, cost }) => ({
  revenue: negative(amount),
  costOfGoods: negative(cost),
  expenses: negative(tax),
  tax: negative(tax),
  refunds: amount,
});

export const figuresOfExpenses = ({ amount }) => ({ expenses: amount });

/**
 * A contribution is a record's whole part in its day: `{ at, date?, figures, tallies }`.
 * A tally, `[dimension, key, amount, count]`, feeds a report's breakdown.
 */
export function billContribution(bill) {
  if (bill?.status !== 'paid') return null;
  const tallies = [['waiter', bill.waiterName ?? '', bill.total, 1]];
  for (const [method, amount] of takingsByMethod(bill)) tallies.push(['method', method, amount, 1]);
  for (const line of bill.lines) {
    if (!line.removed) tallies.push(['dish', line.dishName, lineAmount(line), line.qty]);
  }
  return { at: bill.closedAt, figures: figuresOfSales(bill), tallies };
}

export const refundContribution = (refund) =>
  refund && !refund.voided ? { at: refund.at, figures: figuresOfRefunds(refund), tallies: [] } : null;

export function expenseContribution(expense) {
  if (!expense || ZERO.eq(expense.amount)) return null;
  const { at, date, category, amount } = expense;
  return { at, date, figures: figuresOfExpenses(expense), tallies: [['expense', category ?? '', amount, 1]] };
}

const NO_FIGURES = {
  ...Object.fromEntries(DAY_AMOUNTS.map((name) => [name, ZERO])),
  ...Object.fromEntries(DAY_COUNTS.map((name) => [name, 0])),
};

export const noFigures = () => ({ ...NO_FIGURES });

export const addSigned = (total, amount, sign) => (sign > 0 ? total.plus(amount) : total.minus(amount));

/** Adds `figures` into `totals`, or takes them out when `sign` is -1. */
export function addFigures(totals, figures, sign = 1) {
  for (const name of DAY_AMOUNTS) {
    if (figures[name] != null) totals[name] = addSigned(totals[name], figures[name], sign);
  }
  for (const name of DAY_COUNTS) totals[name] += sign * (figures[name] ?? 0);
  return totals;
}

export const profitOf = ({ revenue, costOfGoods, expenses }) =>
  decimal(revenue).minus(costOfGoods).minus(expenses);

/** The mean total of the paid bills, before refunds. */
export const averageBillOf = ({ revenue, refunds, paidBills }) =>
  paidBills === 0 ? null : decimal(revenue).plus(refunds).div(paidBills).round(2);
