import { lowestTotal, spreadTotal } from '../../domain/discounts.js';
import { convert } from '../../domain/money.js';
import { listTotal } from '../../domain/pricing.js';
import { priceCart, withoutDiscounts } from './cartPricing.js';

/** The smallest sum that is haggled over, in so'm and in cents. */
const FINEST_STEP = { UZS: 500, USD: 100 };

/** No round figure is offered that takes more than this share off. */
const DEEPEST_CUT = 0.1;

const ROUND_STEPS = Array.from({ length: 13 }, (_, power) =>
  [1, 2, 5].map(digit => digit * 10 ** power)
).flat();

/** The `most` roundest figures a little under a total, nearest first. Only the last may be under `lowest`. */
export const roundFigures = (total, currency, lowest, most) => {
  const figures = ROUND_STEPS.filter(step => step >= FINEST_STEP[currency])
    .map(step => (Math.ceil(total / step) - 1) * step)
    .filter(figure => figure > 0 && total - figure <= total * DEEPEST_CUT);
  return [...new Set(figures)]
    .sort((one, other) => other - one)
    .filter((_, index, sorted) => index === 0 || sorted[index - 1] >= lowest)
    .slice(-most);
};

/**
 * What can be agreed for a cart in a currency: from the total that is `asked` with no discount,
 * down to the `lowest` that the minimums in force allow.
 */
export const hagglingRange = (cart, currency, shop) => {
  const { rows, total } = priceCart({ ...withoutDiscounts(cart), currency });
  const lines = rows.map(({ line, total: asked }) => {
    const prices = shop.get('product', line.productId) ?? line.prices;
    return { total: asked, minimum: listTotal(prices, 'minPrice', line.qty, currency, cart.rate) };
  });
  return { lines, asked: total, lowest: lowestTotal(lines) };
};

/** Whether a total is `allowed`, `needsOwner`, or is `tooHigh` or `tooLow` to be meant. */
export const verdictOn = (amount, { asked, lowest }) => {
  if (amount > asked) return 'tooHigh';
  if (amount < 0) return 'tooLow';
  return amount < lowest ? 'needsOwner' : 'allowed';
};

/** The new total of each line that gives something towards an agreed total, by the line's id. */
export const agreedLineTotals = (cart, amount, { lines }) =>
  Object.fromEntries(
    spreadTotal(lines, amount).flatMap((total, index) =>
      total < lines[index].total ? [[cart.lines[index].id, total]] : []
    )
  );

/** The `{ amount, currency }` that a short payment would pay in full. */
export const paidTotal = ({ total, totalUzs, currency }, { tenders, unpaid }, rate) => {
  const isAllDollars = tenders.every(({ way, amount }) => !amount || way.currency === 'USD');
  return currency === 'USD' && isAllDollars
    ? { amount: total - convert(unpaid, 'UZS', 'USD', rate), currency }
    : { amount: totalUzs - unpaid, currency: 'UZS' };
};
