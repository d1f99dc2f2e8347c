import { prepareDrafts } from '../products/draftProducts.js';
import { PRODUCT_KIND } from '../products/productKind.js';
import { forEachLine } from '../products/productLines.js';
import { saveDrafts } from '../records/namedRecords.js';

/** Adds the product of each line that brings a `newProduct`, with that line's id and price. */
export const addNewProducts = async (context, lines) => {
  const products = lines.map(
    ({ newProduct, productId: id, salePrice, priceCurrency }) =>
      newProduct && { ...newProduct, id, salePrice, priceCurrency }
  );
  const draft = await prepareDrafts(context, products.filter(Boolean));
  const rows = await forEachLine(products, product => product && draft(product));
  await saveDrafts(context, PRODUCT_KIND, rows.filter(Boolean));
};
