import { lineFigures } from '../../domain/money.js';
import { lineCostProblem } from '../../domain/saleRules.js';
import { onLine } from '../products/productLines.js';
import { toInstant } from '../storage/columns.js';

/** The log entry for a price under its minimum that an owner allowed. */
export const overrideOf = ({ actor, at }, { productId, name, price }, minPrice, minCurrency) => ({
  productId,
  name,
  minPrice,
  minCurrency,
  price,
  by: actor.id,
  byName: actor.name,
  at: toInstant(at),
});

/** Checks each line's price, and gives the overrides to log. */
export const checkPrices = (context, body, products, rate) => {
  // A queued installment keeps the price that it was sold at, and answers only to the minimum.
  const terms = { currency: body.currency, rate, payType: context.queued ? 'cash' : body.payType };
  return body.lines.flatMap((line, index) => {
    const product = products[index];
    const problem = lineCostProblem(product, line, terms);
    if (problem?.code === 'below_min_price' && body.allowBelowMin) {
      const { name, minPrice, priceCurrency } = product;
      return [
        overrideOf(context, { ...line, ...lineFigures(line), name }, minPrice, priceCurrency),
      ];
    }
    context.tolerate(onLine(problem, index));
    return [];
  });
};
