import {
  convert,
  lineFigures,
  lineTotal,
  scaleAmount,
  sumAmounts,
  totalOfLine,
} from '../../domain/money.js';
import { discountedPrice, listTotal, priceIn } from '../../domain/pricing.js';
import { addQty, toThousandths } from '../../domain/quantity.js';

/** The currency that a cart is priced in. An installment is always in so'm. */
export const saleCurrency = cart => (cart.payType === 'installment' ? 'UZS' : cart.currency);

/** A cart with no percent off and no agreed total. */
export const withoutDiscounts = cart => ({
  ...cart,
  discountPct: 0,
  lines: cart.lines.map(line => (line.agreed ? { ...line, agreed: undefined } : line)),
});

/** A line's price for one unit, in the currency in which it was listed or typed. */
const ownPrice = ({ prices, typedPrice }, { payType }) => {
  const listed = field => ({ amount: prices[field], currency: prices.priceCurrency });
  return payType === 'installment'
    ? listed('installmentPrice')
    : (typedPrice ?? listed('salePrice'));
};

const takesDiscount = ({ typedPrice }, { discountPct, payType }) =>
  discountPct > 0 && payType !== 'installment' && !typedPrice?.includesDiscount;

// The total is worked out in the price's own currency and converts last, so switching the cart's
// currency never drifts, and changes a line by less than a cent.
const askedCost = (line, cart) => {
  const { qty, prices } = line;
  const { amount: price, currency } = ownPrice(line, cart);
  const isDiscounted = takesDiscount(line, cart);
  if (currency === saleCurrency(cart) && !isDiscounted) return { qty, price };
  const full = lineTotal(qty, price);
  const lowest = () => listTotal(prices, 'minPrice', qty, currency, cart.rate);
  const amount = isDiscounted ? discountedPrice(full, cart.discountPct, lowest()) : full;
  return {
    qty,
    total: priceIn({ amount, currency }, saleCurrency(cart), cart.rate),
    stopsAtMinimum: isDiscounted && amount > discountedPrice(full, cart.discountPct, 0),
  };
};

// A discount does not grow with the quantity: more units cost what is asked, fewer keep their share.
const requantified = (line, cart) => {
  const { qty, amount, currency } = line.agreed;
  const lowest = each => listTotal(line.prices, 'minPrice', each, currency, cart.rate);
  const added = { ...line, qty: addQty(line.qty, -qty) };
  const total =
    added.qty > 0
      ? amount + totalOfLine(askedCost(added, { ...cart, currency }))
      : scaleAmount(amount, BigInt(toThousandths(line.qty)), BigInt(toThousandths(qty)), 'up');
  // Rounding must not take a line from its minimum to just under it.
  return amount < lowest(qty) ? total : Math.max(total, lowest(line.qty));
};

const costOf = (line, cart) => {
  const { qty, agreed } = line;
  if (!agreed || cart.payType === 'installment') return askedCost(line, cart);
  const amount = qty === agreed.qty ? agreed.amount : requantified(line, cart);
  return { qty, total: priceIn({ amount, currency: agreed.currency }, cart.currency, cart.rate) };
};

/**
 * A cart's totals and its `{ line, price, total, cost }` rows, where `cost` is the line as the sale
 * states it: by its price, or by its total. Throws a RuleError past the amount limit.
 */
export const priceCart = cart => {
  const currency = saleCurrency(cart);
  const rows = cart.lines.map(line => {
    const cost = costOf(line, cart);
    return { line, cost, ...lineFigures(cost) };
  });
  const total = sumAmounts(rows.map(row => row.total));
  const totalUzs = total && convert(total, currency, 'UZS', cart.rate);
  return { rows, currency, total, totalUzs };
};
