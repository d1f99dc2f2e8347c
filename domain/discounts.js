import { scaleAmount, sumAmounts } from './money.js';

/** Shares are whole hundreds where the figures allow it, as no smaller coin could pay a return. */
const ROUND_SHARE = 100;

/** What a sold line gave away. It has a `listTotal` only if it was not sold at its list price. */
export const lineDiscount = ({ total, listTotal }) => Math.max(0, (listTotal ?? total) - total);

/** What a sale gave away, in its own currency. */
export const saleDiscount = ({ lines }) => lines.reduce((sum, line) => sum + lineDiscount(line), 0);

/** Splits an amount by weights. Running sums are rounded, so the parts add up and none overshoots. */
export const shareOut = (amount, weights, roundShare = ROUND_SHARE) => {
  if (amount === 0) return weights.map(() => 0);
  const step = [amount, ...weights].every(each => each % roundShare === 0) ? roundShare : 1;
  const whole = BigInt(sumAmounts(weights));
  let weighed = 0;
  let shared = 0;
  return weights.map(weight => {
    const before = shared;
    weighed += weight;
    shared = scaleAmount(amount / step, BigInt(weighed), whole, 'halfUp') * step;
    return shared - before;
  });
};

const floorOf = ({ total, minimum }) => Math.min(total, minimum);

/** The least that `{ total, minimum }` lines come to without the owner. */
export const lowestTotal = lines => sumAmounts(lines.map(floorOf));

/**
 * The totals that bring `{ total, minimum }` lines down to exactly `agreed`. Each gives in
 * proportion to its room above its minimum; past that, in proportion to the minimum itself.
 */
export const spreadTotal = (lines, agreed) => {
  const floors = lines.map(floorOf);
  const kept = agreed - lowestTotal(lines);
  if (kept < 0) return shareOut(agreed, floors);
  const rooms = lines.map(({ total }, index) => total - floors[index]);
  return shareOut(kept, rooms).map((share, index) => floors[index] + share);
};
