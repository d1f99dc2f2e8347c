import { RuleError } from '../../../domain/errors.js';
import { linesTotal } from '../../../domain/money.js';
import { suggestedPrice } from '../../../domain/pricing.js';
import { productBody, productValues } from '../../parts/products/productFields.js';

// A line has its product's `name`, `unit` and `serialTracked`, and the `priceCurrency` and `rate` at
// which it was priced. One that `isNew` has the rest of a product too, and saving the receipt adds it.

// Figures past the limit, or a conversion with no rate, leave a preview blank; saving says why.
const unlessRefused = work => {
  try {
    return work();
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
};

const BLANK_LINE = { qty: null, cost: null, markupPct: null, salePrice: null, serials: [] };

/** An empty line for a product of the shop. */
export const lineFor = ({ id, name, unit, serialTracked, priceCurrency }, rate) => ({
  productId: id,
  name,
  unit,
  serialTracked,
  priceCurrency,
  rate,
  ...BLANK_LINE,
});

/** An empty line for a new product, from what is `known` of it. */
export const lineForNew = (productId, known, rate) => ({
  productId,
  isNew: true,
  ...productValues(known),
  rate,
  ...BLANK_LINE,
});

/** The form's values for a saved receipt. One that converted nothing is priced at today's `rate`. */
export const valuesOfReceipt = ({ supplierId, warehouseId, currency, ...saved }, rate) => ({
  supplierId,
  warehouseId,
  currency,
  lines: saved.lines.map(({ productName: name, total, serialIds, serials, ...line }) => ({
    ...line,
    name,
    serialTracked: serials.length > 0,
    serials: serials.map(unit => [unit].flat()),
    rate: saved.rate ?? rate,
  })),
});

/** The sale price that a line's cost in `currency` and its markup suggest, or else null. */
export const suggestionFor = ({ cost, markupPct, priceCurrency, rate }, currency) =>
  cost === null || markupPct === null
    ? null
    : unlessRefused(() =>
        suggestedPrice({ cost, costCurrency: currency, markupPct, priceCurrency, rate })
      );

/** Whether a line's price is the suggested one, rather than one that was typed over it. */
export const followsMarkup = (line, currency) => line.salePrice === suggestionFor(line, currency);

/** Whether the rate matters to what a line costs in so'm, or to its suggested price. */
export const dependsOnRate = (line, currency) => [currency, line.priceCurrency].includes('USD');

/**
 * A line at today's `rate`, for its `product` as it is now. A typed price stands, unless the product's
 * currency has changed and it would mean something else.
 */
export const repriced = (line, { product, currency, rate }) => {
  const { name, unit, serialTracked, priceCurrency } = product ?? line;
  const now = { ...line, name, unit, serialTracked, priceCurrency, rate };
  const keepsPrice = priceCurrency === line.priceCurrency && !followsMarkup(line, currency);
  return keepsPrice ? now : { ...now, salePrice: suggestionFor(now, currency) };
};

/** What the lines cost together, or null when that is past the limit. */
export const costOfLines = lines =>
  unlessRefused(() => linesTotal(lines.map(({ qty, cost }) => ({ qty, price: cost }))));

/** A line as the request has it. */
export const lineBody = line => {
  const { productId, qty, cost, markupPct } = line;
  const { salePrice, priceCurrency, ...newProduct } = productBody(line, true);
  const serials = line.serialTracked ? line.serials : [];
  const body = { productId, qty, cost, markupPct, salePrice, priceCurrency, serials };
  return line.isNew ? { ...body, newProduct } : body;
};
