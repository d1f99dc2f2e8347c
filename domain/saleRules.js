import { RuleError, invalidField } from './errors.js';
import { formatMoney } from './format.js';
import { isBelowMinimum, listPrice } from './pricing.js';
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

/** The refusal for a line's price in a sale of `{ currency, rate, payType }`, or null. */
export const priceProblem = (product, price, { currency, rate, payType }) => {
  const productId = product.id;
  if (payType === 'installment') {
    const expected = listPrice(product, 'installmentPrice', currency, rate);
    if (price === expected) return null;
    return new RuleError(
      'price_changed',
      `The installment price of ${product.name} is ${formatMoney(expected, currency)}`,
      { productId, price: expected, currency }
    );
  }
  if (!isBelowMinimum(product, price, currency, rate)) return null;
  const minPrice = listPrice(product, 'minPrice', currency, rate);
  return new RuleError(
    'below_min_price',
    `Price is below the minimum of ${formatMoney(minPrice, currency)}`,
    { productId, minPrice, currency }
  );
};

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
