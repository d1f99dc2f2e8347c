import { RuleError } from '../../../domain/errors.js';
import { linesTotal } from '../../../domain/money.js';
import { suggestedPrice } from '../../../domain/pricing.js';

// Figures past the limit, or a conversion with no rate, leave a preview blank; saving says why.
const unlessRefused = work => {
  try {
    return work();
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
};

/** The sale price that a line's cost and markup suggest, or null while there is none to give. */
export const suggestionFor = ({ cost, markupPct }, { product, currency, rate }) =>
  cost === null || markupPct === null
    ? null
    : unlessRefused(() =>
        suggestedPrice({
          cost,
          costCurrency: currency,
          markupPct,
          priceCurrency: product.priceCurrency,
          rate,
        })
      );

/** What the lines cost together, or null when that is past the limit. */
export const costOfLines = lines =>
  unlessRefused(() => linesTotal(lines.map(({ qty, cost }) => ({ qty, price: cost }))));

/** The request's body for the receipt form's values. */
export const receiptBody = ({ lines, ...values }, rate) => ({
  ...values,
  rate,
  lines: lines.map(({ product, ...line }) => ({ productId: product.id, ...line })),
});
