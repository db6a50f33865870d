import Big from 'big.js';

/** An exact decimal. Big rounds half away from zero, which is the rule for every figure. */
export const decimal = (value) => new Big(value);

export const ZERO = decimal(0);

export const sum = (values) => values.reduce((total, value) => total.plus(value ?? ZERO), ZERO);

/** An amount as the API writes it: at least 2 places, and no digit lost. Unknown stays `null`. */
export function amountText(value) {
  if (value == null) return null;
  const amount = decimal(value);
  return amount.round(2).eq(amount) ? amount.toFixed(2) : amount.toFixed();
}

export const negated = (value) => amountText(decimal(value).neg());

/** A quantity or percentage with no trailing zeros. Unknown stays `null`. */
export const quantityText = (value) => (value == null ? null : decimal(value).toFixed());

/** `part` as a percentage of `whole`, to one place, or `null` when `whole` is not above zero. */
export function percentOf(part, whole) {
  if (part == null || whole == null || decimal(whole).lte(ZERO)) return null;
  return decimal(part).times(100).div(whole).round(1).toNumber();
}

export const UNKNOWN_FIGURE = '–';

const zeroByCurrency = new Map();

function formatZero(currency) {
  if (!zeroByCurrency.has(currency)) {
    const style = { style: 'currency', currency, minimumFractionDigits: 2, maximumFractionDigits: 2 };
    zeroByCurrency.set(currency, new Intl.NumberFormat('en', style).format(0));
  }
  return zeroByCurrency.get(currency);
}

/**
 * An amount as owners read it, with 2 decimals in every currency: "€4,212.00".
 * Intl gives only the symbol, because on Hermes it would pass the digits through a float.
 */
export function formatMoney(value, currency) {
  if (value == null) return UNKNOWN_FIGURE;
  const amount = decimal(value).round(2);
  const digits = amount
    .abs()
    .toFixed(2)
    .replace(/\B(?=(\d{3})+\.)/g, ',');
  return (amount.lt(ZERO) ? '-' : '') + formatZero(currency).replace('0.00', digits);
}
