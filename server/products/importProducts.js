import { invalidField } from '../../domain/errors.js';
import { createNamed } from '../records/namedRecords.js';
import { markUsed, referTo } from '../records/referTo.js';
import { moveStock } from '../stock/stockLedger.js';
import { PRODUCT_KIND } from './productKind.js';
import { checkQuantity, forEachLine } from './productLines.js';

const openStock = async (context, product, qty, warehouseId) => {
  if (!warehouseId) throw invalidField('warehouseId', 'is required for an opening quantity');
  if (product.serialTracked) throw invalidField('qty', 'is received with its serials');
  checkQuantity(product, qty);
  await markUsed(context, 'product', product);
  await moveStock(context, {
    productId: product.id,
    warehouseId,
    type: 'adjust',
    qtyDelta: qty,
    refId: context.clientId,
    note: 'Opening stock',
  });
};

/** Adds many products at once. An opening quantity is an adjustment, and no supplier is owed. */
export const importProducts = async (context, { warehouseId, products }) => {
  if (warehouseId) await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  await forEachLine(products, async ({ qty, ...fields }) => {
    const product = await createNamed(context, PRODUCT_KIND, fields);
    if (qty) await openStock(context, product, qty, warehouseId);
  });
  return { count: products.length };
};
