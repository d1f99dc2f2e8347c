import { businessDay } from './businessDay.js';
import { RuleError, invalidField } from './errors.js';
import { formatMoney } from './format.js';
import { hasOwnTotal, totalOfLine } from './money.js';
import { isBelowMinimum, listPrice, listTotal } from './pricing.js';
import { isMeasured, qtyByProduct, toThousandths } from './quantity.js';

// These return their refusal rather than throw it: the till marks the line with it, the server
// throws it for a live sale, and it becomes a flag on a sale that was made offline.

/** The refusal for a quantity that this product cannot be counted in, or null. */
export const quantityProblem = (product, qty) =>
  Number.isInteger(qty) || (isMeasured(product.unit) && !product.serialTracked)
    ? null
    : invalidField('qty', `${product.name} is counted in whole units`, {
        reason: 'wholeUnits',
        productId: product.id,
      });

const belowMinimum = (productId, minPrice, currency) =>
  new RuleError(
    'below_min_price',
    `Price is below the minimum of ${formatMoney(minPrice, currency)}`,
    { productId, minPrice, currency }
  );

/** The refusal for a price of one unit, in `{ currency, rate }`, that is under the minimum, or null. */
export const priceProblem = (product, price, { currency, rate }) =>
  isBelowMinimum(product, price, currency, rate)
    ? belowMinimum(product.id, listPrice(product, 'minPrice', currency, rate), currency)
    : null;

const minimumProblem = (product, line, terms) => {
  const lowest = listTotal(product, 'minPrice', line.qty, terms.currency, terms.rate);
  if (totalOfLine(line) >= lowest) return null;
  // Rounding alone can put a line under that, although its price for one unit is allowed.
  if (!hasOwnTotal(line)) return priceProblem(product, line.price, terms);
  return belowMinimum(product.id, product.minPrice, product.priceCurrency);
};

const installmentProblem = (product, line, { currency, rate }) => {
  const price = listPrice(product, 'installmentPrice', currency, rate);
  const isListed = hasOwnTotal(line)
    ? line.total === listTotal(product, 'installmentPrice', line.qty, currency, rate)
    : line.price === price;
  if (isListed) return null;
  return new RuleError(
    'price_changed',
    `The installment price of ${product.name} is ${formatMoney(price, currency)}`,
    { productId: product.id, price, currency }
  );
};

/** The refusal for what a line costs in a sale of `{ currency, rate, payType }`, or null. */
export const lineCostProblem = (product, line, terms) =>
  (terms.payType === 'installment' ? installmentProblem : minimumProblem)(product, line, terms);

/** The refusal for taking more of a product than is left. */
export const insufficientStock = (productId, left, details = {}) =>
  new RuleError('insufficient_stock', `Insufficient stock: ${left} left`, {
    productId,
    left,
    ...details,
  });

/** A refusal for each product whose lines together ask for more than `stockOf(productId)`. */
export const stockProblems = (lines, stockOf) =>
  [...qtyByProduct(lines)]
    .filter(([productId, qty]) => toThousandths(qty) > toThousandths(stockOf(productId)))
    .map(([productId]) =>
      insufficientStock(productId, stockOf(productId), {
        line: lines.findIndex(line => line.productId === productId),
      })
    );

/** Whether any price or payment of a sale depends on the rate. */
export const saleConverts = (currency, products, settlement) =>
  settlement.converts || products.some(product => product.priceCurrency !== currency);

/**
 * Whether a sale can be voided on a day: its own, the later one on which it reached the server, or
 * any if it was sent again after a restore.
 */
export const canVoidOn = ({ at, arrivedAt, resent }, day) =>
  resent || [at, arrivedAt].some(instant => instant && businessDay(instant) === day);
