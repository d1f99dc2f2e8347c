import { invalidField } from './errors.js';
import {
  checkedAmount,
  convert,
  exchangeFraction,
  isWorthLess,
  lineTotal,
  scaleAmount,
  toHundredths,
} from './money.js';

/** A product's three prices. */
export const PRICE_FIELDS = ['salePrice', 'minPrice', 'installmentPrice'];

/** The prices, with the currency that they are in. */
export const PRICING_FIELDS = [...PRICE_FIELDS, 'priceCurrency'];

/** The price at which goods are listed for a type of payment. */
export const listField = payType => (payType === 'installment' ? 'installmentPrice' : 'salePrice');

const WHOLE_PERCENT = 10_000n;

/** A suggested price is rounded up to 1,000 so'm or one cent. */
const PRICE_STEP = { UZS: 1000, USD: 1 };

/** A price in another currency. It rounds up, so it never falls under an equal minimum. */
export const priceIn = ({ amount, currency }, toCurrency, rate) =>
  convert(amount, currency, toCurrency, rate, 'up');

/** A product's `salePrice`, `minPrice` or `installmentPrice` in a sale's currency. */
export const listPrice = (product, field, currency, rate) =>
  priceIn({ amount: product[field], currency: product.priceCurrency }, currency, rate);

/**
 * What `qty` of a product costs at one of its prices, in a sale's currency. The total converts, not
 * the price: 150 so'm rounds up to 2 cents, which for 1 000 pieces would be 70% too much.
 */
export const listTotal = (product, field, qty, currency, rate) =>
  priceIn(
    { amount: lineTotal(qty, product[field]), currency: product.priceCurrency },
    currency,
    rate
  );

/** Whether a price is under the product's minimum, compared exactly. */
export const isBelowMinimum = (product, price, currency, rate) =>
  isWorthLess(
    { amount: price, currency },
    { amount: product.minPrice, currency: product.priceCurrency },
    rate
  );

/** A price or total less a percentage. It stops at `minimum`, and one already under that stays. */
export const discountedPrice = (price, percent, minimum) => {
  const lowered = scaleAmount(
    price,
    WHOLE_PERCENT - toHundredths(percent),
    WHOLE_PERCENT,
    'halfUp'
  );
  return Math.min(price, Math.max(lowered, minimum));
};

/** The sale price that a cost and a markup suggest, in the product's currency. */
export const suggestedPrice = ({ cost, costCurrency, markupPct, priceCurrency, rate }) => {
  const step = PRICE_STEP[priceCurrency];
  const [numerator, denominator] = exchangeFraction(costCurrency, priceCurrency, rate);
  const steps = scaleAmount(
    cost,
    numerator * (WHOLE_PERCENT + toHundredths(markupPct)),
    denominator * WHOLE_PERCENT * BigInt(step),
    'up'
  );
  return checkedAmount(steps * step);
};

/** Throws unless a product's minimum is at or under both of its other prices. */
export const checkPriceOrder = ({ salePrice, minPrice, installmentPrice }) => {
  if (minPrice > salePrice || minPrice > installmentPrice) {
    throw invalidField('minPrice', 'may not exceed the sale price or the installment price', {
      reason: 'minAbovePrice',
    });
  }
};
