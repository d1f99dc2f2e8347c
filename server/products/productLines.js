import { onLine } from '../../domain/errors.js';
import { quantityProblem } from '../../domain/saleRules.js';
import { referTo } from '../records/referTo.js';

/** The results of `work(line, index)` for each line in turn. A refusal names its line. */
export const forEachLine = async (lines, work) => {
  const results = [];
  for (const [index, line] of lines.entries()) {
    try {
      results.push(await work(line, index));
    } catch (error) {
      throw onLine(error, index);
    }
  }
  return results;
};

/** Throws unless this product can be counted in this quantity. */
export const checkQuantity = (product, qty) => {
  const problem = quantityProblem(product, qty);
  if (problem) throw problem;
};

/** The product row of each `{ productId, qty }` line, in order. */
export const referToProducts = (context, lines) => {
  const seen = new Map();
  return forEachLine(lines, async ({ productId, qty }, line) => {
    if (!seen.has(productId)) {
      const details = { field: 'productId', line, productId };
      seen.set(productId, await referTo(context, 'product', productId, details));
    }
    checkQuantity(seen.get(productId), qty);
    return seen.get(productId);
  });
};
