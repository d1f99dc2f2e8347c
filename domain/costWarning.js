import { isWorthLess } from './money.js';

/**
 * Whether a product may be sold for less than a `cost` of `{ amount, currency }`. The minimum is the
 * lowest of its prices. With no rate between two currencies, nobody can tell.
 */
export const sellsUnderCost = ({ minPrice, priceCurrency }, cost, rate) =>
  (Boolean(rate) || cost.currency === priceCurrency) &&
  isWorthLess({ amount: minPrice, currency: priceCurrency }, cost, rate);
