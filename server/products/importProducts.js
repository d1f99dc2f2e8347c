import { invalidField } from '../../domain/errors.js';
import { saveDrafts, toFlag } from '../records/namedRecords.js';
import { referTo } from '../records/referTo.js';
import { moveStock } from '../stock/stockLedger.js';
import { prepareDrafts } from './draftProducts.js';
import { PRODUCT_KIND } from './productKind.js';
import { checkQuantity, forEachLine } from './productLines.js';

const openingMovement = (context, product, qty, warehouseId) => {
  if (!warehouseId) throw invalidField('warehouseId', 'is required for an opening quantity');
  if (product.serialTracked) throw invalidField('qty', 'is received with its serials');
  checkQuantity(product, qty);
  return {
    productId: product.id,
    warehouseId,
    type: 'adjust',
    qtyDelta: qty,
    refId: context.clientId,
    note: 'Opening stock',
  };
};

/** Adds many products at once. An opening quantity is an adjustment, and no supplier is owed. */
export const importProducts = async (context, { warehouseId, products }) => {
  if (warehouseId) await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  const draft = await prepareDrafts(context, products);
  const movements = [];
  const rows = await forEachLine(products, async ({ qty, ...fields }) => {
    const row = await draft(fields);
    if (qty) movements.push(openingMovement(context, row, qty, warehouseId));
    return { ...row, used: toFlag(Boolean(qty)) };
  });
  await saveDrafts(context, PRODUCT_KIND, rows);
  await moveStock(context, ...movements);
  return { count: products.length };
};
