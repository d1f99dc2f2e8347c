import { barcodeKey } from '../../domain/codes.js';
import { invalidField } from '../../domain/errors.js';
import { draftNamed, saveDrafts, toFlag } from '../records/namedRecords.js';
import { referTo } from '../records/referTo.js';
import { moveStock } from '../stock/stockLedger.js';
import { productKindWith } from './productKind.js';
import { checkQuantity, forEachLine } from './productLines.js';

/** The products that already have any of these barcodes, by key. */
const findHolders = async (store, products) => {
  const keys = products.filter(each => each.barcode).map(each => barcodeKey(each.barcode));
  const rows = await store.findAll('products', 'barcodeKey', keys);
  return new Map(rows.map(row => [row.barcodeKey, row]));
};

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
  const holders = await findHolders(context.store, products);
  const kind = productKindWith(key => holders.get(key));
  const movements = [];
  const rows = await forEachLine(products, async ({ qty, ...fields }) => {
    const row = await draftNamed(context, kind, fields);
    if (row.barcodeKey) holders.set(row.barcodeKey, row);
    if (qty) movements.push(openingMovement(context, row, qty, warehouseId));
    return { ...row, used: toFlag(Boolean(qty)) };
  });
  await saveDrafts(context, kind, rows);
  await moveStock(context, ...movements);
  return { count: products.length };
};
