import { invalidField } from '../../domain/errors.js';
import { addQty } from '../../domain/quantity.js';
import { checkQuantity } from '../products/productLines.js';
import { findRow } from '../records/findRecord.js';
import { markUsed, referTo } from '../records/referTo.js';
import { addSerials, checkSerialCount, takeSerials, writeOffSerial } from '../serials/serials.js';
import { orderedUuid } from '../storage/orderedUuid.js';
import { moveStock, stockOf } from './stockLedger.js';

const adjustSerials = async (context, product, qtyDelta, body) => {
  const { warehouseId } = body;
  const [lost, found] = [body.serialIds ?? [], body.serials ?? []];
  if (product.serialTracked && found.length - lost.length !== qtyDelta) {
    const [field, what] = qtyDelta < 0 ? ['serialIds', 'missing'] : ['serials', 'found'];
    throw invalidField(field, `name the ${Math.abs(qtyDelta)} units that were ${what}`, {
      reason: 'serialCount',
    });
  }
  if (!product.serialTracked) checkSerialCount(product, 0, [...lost, ...found], 'serials');
  for (const serial of await takeSerials(context, product, warehouseId, lost)) {
    await writeOffSerial(context, serial);
  }
  await addSerials(context, { productId: product.id, warehouseId, batchId: null }, found);
};

/** Sets a product's stock to what the owner counted. An archived product can still be written off. */
export const adjustStock = async (context, body) => {
  const { productId, warehouseId, qty, reason } = body;
  const product = await findRow(context.store, 'product', productId, { field: 'productId' });
  await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  checkQuantity(product, qty);
  await markUsed(context, 'product', product);

  const id = orderedUuid();
  const qtyDelta = addQty(qty, -(await stockOf(context.store, productId, warehouseId)));
  await adjustSerials(context, product, qtyDelta, body);
  if (qtyDelta !== 0) {
    const movement = { productId, warehouseId, qtyDelta, refId: id, note: reason };
    await moveStock(context, { ...movement, type: 'adjust' });
  }
  return { id, productId, warehouseId, qty, qtyDelta, reason };
};
