import { invalidField } from '../../domain/errors.js';
import { addQty } from '../../domain/quantity.js';
import { checkQuantity } from '../products/productLines.js';
import { findRow } from '../records/findRecord.js';
import { markUsed, referTo } from '../records/referTo.js';
import { addSerials, checkSerialCount, takeSerials, writeOffSerials } from '../serials/serials.js';
import { moveStock, stockOf } from './stockLedger.js';

/** Writes off the lost units and records the found ones. Each side is a movement of its own. */
const adjustSerials = async (context, product, qtyDelta, body) => {
  const { warehouseId } = body;
  const [lost, found] = [body.serialIds ?? [], body.serials ?? []];
  if (found.length - lost.length !== qtyDelta) {
    const [field, what] = qtyDelta < 0 ? ['serialIds', 'missing'] : ['serials', 'found'];
    throw invalidField(field, `name the ${Math.abs(qtyDelta)} units that were ${what}`, {
      reason: 'serialCount',
    });
  }
  const taken = await takeSerials(context, product, warehouseId, lost);
  await writeOffSerials(context, taken);
  await addSerials(context, { productId: product.id, warehouseId, batchId: null }, found);
  return [
    { qtyDelta: -lost.length, serials: { serialsOut: taken.map(({ codes }) => codes) } },
    { qtyDelta: found.length, serials: { serialsIn: found.map(unit => [unit].flat()) } },
  ];
};

const adjustUntracked = (product, qtyDelta, { serialIds, serials }) => {
  checkSerialCount(product, 0, [...(serialIds ?? []), ...(serials ?? [])], 'serials');
  return [{ qtyDelta }];
};

/** Sets a product's stock to what the owner counted. An archived product can still be written off. */
export const adjustStock = async (context, body) => {
  const { productId, warehouseId, qty, reason } = body;
  const product = await findRow(context.store, 'product', productId, { field: 'productId' });
  await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  checkQuantity(product, qty);
  await markUsed(context, 'product', product);

  const id = context.newId('count');
  const qtyDelta = addQty(qty, -(await stockOf(context.store, productId, warehouseId)));
  const changes = product.serialTracked
    ? await adjustSerials(context, product, qtyDelta, body)
    : adjustUntracked(product, qtyDelta, body);
  const movement = { productId, warehouseId, type: 'adjust', refId: id, note: reason };
  for (const change of changes) {
    if (change.qtyDelta !== 0) await moveStock(context, { ...movement, ...change });
  }
  return { id, productId, warehouseId, qty, qtyDelta, reason };
};
