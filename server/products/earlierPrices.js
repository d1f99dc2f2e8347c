import { PRICING_FIELDS } from '../../domain/pricing.js';

// A sale that was made offline is judged by the prices of its own time. So a product's row keeps
// its last few, oldest first, each with the instant `until` which it held.

const MOST_KEPT = 20;

const earlierOf = row => JSON.parse(row.earlierPrices ?? '[]');

/** The column to set, if any, when a product's row `before` gets these `prices` at the time `now`. */
export const earlierPricesColumn = (before, prices, now) => {
  if (!before || PRICING_FIELDS.every(field => prices[field] === before[field])) return {};
  const ended = Object.fromEntries(PRICING_FIELDS.map(field => [field, before[field]]));
  const kept = [...earlierOf(before), { ...ended, until: now }].slice(-MOST_KEPT);
  return { earlierPrices: JSON.stringify(kept) };
};

/** A product's row with the prices that it had `at` an instant. */
export const pricedAt = (row, at) => ({
  ...row,
  ...earlierOf(row).find(({ until }) => until > at),
});
