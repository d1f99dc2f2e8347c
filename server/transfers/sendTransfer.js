import { onLine } from '../../domain/errors.js';
import { requireWarehouse } from '../access/permissions.js';
import { referToProducts } from '../products/productLines.js';
import { claimId } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { checkSerialCount, setSerials, takeSerials } from '../serials/serials.js';
import { moveStock } from '../stock/stockLedger.js';
import { toInstant } from '../storage/columns.js';
import { mergeByProduct } from './transferLines.js';

const sendLine = async (context, product, { productId, qty, serialIds }, { id, fromWh }) => {
  checkSerialCount(product, qty, serialIds, 'serialIds');
  const serials = await takeSerials(context, product, fromWh, serialIds);
  await setSerials(context, serialIds, { status: 'in_transit' });
  const movement = { productId, warehouseId: fromWh, qtyDelta: -qty, refId: id };
  await moveStock(context, { ...movement, type: 'transfer_out' });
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
