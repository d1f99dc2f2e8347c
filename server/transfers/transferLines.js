import { addQty } from '../../domain/quantity.js';

/** One line for each product, by its id. `line` is the index at which the request first names it. */
export const mergeByProduct = lines => {
  const merged = new Map();
  for (const [line, { productId, qty, serialIds }] of lines.entries()) {
    const earlier = merged.get(productId) ?? { line, productId, qty: 0, serialIds: [] };
    merged.set(productId, {
      ...earlier,
      qty: addQty(earlier.qty, qty),
      serialIds: [...earlier.serialIds, ...(serialIds ?? [])],
    });
  }
  return merged;
};
