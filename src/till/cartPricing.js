import { convert, lineTotal, sumAmounts } from '../../domain/money.js';
import { discountedPrice, listPrice, priceIn } from '../../domain/pricing.js';

/** The currency that a cart is priced in. An installment is always in so'm. */
export const saleCurrency = cart => (cart.payType === 'installment' ? 'UZS' : cart.currency);

// Always worked out from the price as it was listed or typed, so switching currency never drifts.
const linePrice = ({ prices, typedPrice }, cart) => {
  const currency = saleCurrency(cart);
  const listed = field => listPrice(prices, field, currency, cart.rate);
  if (cart.payType === 'installment') return listed('installmentPrice');
  const price = typedPrice ? priceIn(typedPrice, currency, cart.rate) : listed('salePrice');
  if (!cart.discountPct || typedPrice?.includesDiscount) return price;
  return discountedPrice(price, cart.discountPct, listed('minPrice'));
};

/** A cart's `{ line, price, total }` rows and totals. Throws a RuleError past the amount limit. */
export const priceCart = cart => {
  const currency = saleCurrency(cart);
  const rows = cart.lines.map(line => {
    const price = linePrice(line, cart);
    return { line, price, total: lineTotal(line.qty, price) };
  });
  const total = sumAmounts(rows.map(row => row.total));
  const totalUzs = total && convert(total, currency, 'UZS', cart.rate);
  return { rows, currency, total, totalUzs };
};
