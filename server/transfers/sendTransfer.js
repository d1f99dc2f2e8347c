import { onLine } from '../../domain/errors.js';
import { insufficientStock } from '../../domain/saleRules.js';
import { requireWarehouse } from '../access/permissions.js';
import { referToProducts } from '../products/productLines.js';
import { claimId } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { checkSerialCount, findUnits, requireFree } from '../serials/serials.js';
import { moveGoods } from '../stock/moveGoods.js';
import { stockOf } from '../stock/shelfHistory.js';
import { toInstant } from '../storage/columns.js';
import { mergeByProduct } from './transferLines.js';

const requireOnShelf = async (context, { productId, warehouseId, qtyDelta }, serials) => {
  await requireFree(context, serials, warehouseId);
  const stock = await stockOf(context.store, productId, warehouseId);
  if (stock < -qtyDelta) throw insufficientStock(productId, stock);
};

const sendLine = async (context, product, { productId, qty, serialIds }, { id, fromWh }) => {
  checkSerialCount(product, qty, serialIds, 'serialIds');
  const serials = await findUnits(context, productId, serialIds);
  const movement = { productId, warehouseId: fromWh, qtyDelta: -qty, refId: id };
  // One that is sent again after a restore has already left.
  if (!context.queued) await requireOnShelf(context, movement, serials);
  await moveGoods(context, { ...movement, type: 'transfer_out' }, serialIds, 'in_transit');
  return {
    productId,
    productName: product.name,
    unit: product.unit,
    qty,
    serialIds,
    serialCodes: serials.map(serial => serial.code),
    acceptedQty: null,
    acceptedSerialIds: null,
  };
};

/** Takes goods out of one warehouse, on their way to another. */
export const sendTransfer = async (context, body) => {
  const { store, actor, seq, at } = context;
  const { fromWh, toWh } = body;
  const from = await referTo(context, 'warehouse', fromWh, { field: 'fromWh' });
  const to = await referTo(context, 'warehouse', toWh, { field: 'toWh' });
  requireWarehouse(actor, fromWh);
  const products = await referToProducts(context, body.lines);
  const head = { id: await claimId(context, 'transfer', body.id), fromWh, toWh, status: 'sent' };

  const lines = [];
  for (const merged of mergeByProduct(body.lines).values()) {
    const sending = sendLine(context, products[merged.line], merged, head);
    lines.push(await sending.catch(error => Promise.reject(onLine(error, merged.line))));
  }

  const transfer = {
    ...head,
    fromName: from.name,
    toName: to.name,
    lines,
    note: body.note ?? null,
    sentNote: body.note ?? null,
    sentAt: toInstant(at),
    sentByName: actor.name,
    acceptedAt: null,
    closedByName: null,
  };
  await store.insert('transfers', { ...head, seq, record: JSON.stringify(transfer) });
  return transfer;
};
