import { invalidField, onLine } from '../../domain/errors.js';
import { quantityProblem } from '../../domain/saleRules.js';
import { markUsed, requireActive } from '../records/referTo.js';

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

/** Throws unless this product has stock, which can be counted in this quantity. */
export const checkQuantity = (product, qty) => {
  if (product.service) {
    const details = { reason: 'isService', productId: product.id };
    throw invalidField('productId', `${product.name} is a service, and has no stock`, details);
  }
  const problem = quantityProblem(product, qty);
  if (problem) throw problem;
};

/** The product row of each `{ productId, qty }` line, in order. */
export const referToProducts = async (context, lines) => {
  const ids = lines.map(line => line.productId);
  const rows = await context.tables.findByKey('products', 'id', ids);
  const products = await forEachLine(lines, ({ productId, qty }, line) => {
    const product = rows.get(productId);
    requireActive(context, 'product', product, { field: 'productId', line, productId });
    checkQuantity(product, qty);
    return product;
  });
  await markUsed(context, 'product', ...rows.values());
  return products;
};
