import { PRODUCT_KIND } from '../products/productKind.js';
import { forEachLine } from '../products/productLines.js';
import { createNamed } from '../records/namedRecords.js';

/** Adds the product of each line that brings a `newProduct`, with that line's id and price. */
export const addNewProducts = (context, lines) =>
  forEachLine(lines, ({ newProduct, productId: id, salePrice, priceCurrency }) => {
    if (!newProduct) return null;
    return createNamed(context, PRODUCT_KIND, { ...newProduct, id, salePrice, priceCurrency });
  });
