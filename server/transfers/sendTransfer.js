import { onLine } from '../../domain/errors.js';
import { fromThousandths } from '../../domain/quantity.js';
import { requireWarehouse } from '../../domain/roles.js';
import { insufficientStock } from '../../domain/saleRules.js';
import { referToProducts } from '../products/productLines.js';
import { claimId } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { checkSerialCount, readUnits, requireFree } from '../serials/serials.js';
import { moveGoods } from '../stock/moveGoods.js';
import { readShelves } from '../stock/shelfHistory.js';
import { toInstant } from '../storage/columns.js';
import { mergeByProduct } from './transferLines.js';

/** A line of the transfer's record. Throws if its goods are not there to send. */
const checkLine = async (context, product, { qty, serialIds }, { fromWh, unitsOf, rowOf }) => {
  const productId = product.id;
  checkSerialCount(product, qty, serialIds, 'serialIds');
  const serials = unitsOf(productId, serialIds);
  // One that is sent again after a restore has already left.
  if (!context.queued) {
    await requireFree(context, serials, fromWh);
    const stock = fromThousandths(rowOf({ productId, warehouseId: fromWh }).qty);
    if (stock < qty) throw insufficientStock(productId, stock);
  }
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

const sendLines = async (context, { id: refId, fromWh }, products, merged) => {
  const movements = merged.map(({ productId, qty, serialIds }) => ({
    productId,
    warehouseId: fromWh,
    type: 'transfer_out',
    qtyDelta: -qty,
    serialIds,
    refId,
  }));
  const serialIds = merged.flatMap(line => line.serialIds);
  const unitsOf = await readUnits(context, serialIds);
  const rowOf = await readShelves(context.tables, movements);
  const lines = [];
  for (const each of merged) {
    const checking = checkLine(context, products[each.line], each, { fromWh, unitsOf, rowOf });
    lines.push(await checking.catch(error => Promise.reject(onLine(error, each.line))));
  }
  await moveGoods(context, movements, 'in_transit');
  return lines;
};

/** Takes goods out of one warehouse, on their way to another. */
export const sendTransfer = async (context, body) => {
  const { tables, actor, seq, at } = context;
  const { fromWh, toWh } = body;
  const from = await referTo(context, 'warehouse', fromWh, { field: 'fromWh' });
  const to = await referTo(context, 'warehouse', toWh, { field: 'toWh' });
  requireWarehouse(actor, fromWh);
  const products = await referToProducts(context, body.lines);
  const head = { id: await claimId(context, 'transfer', body.id), fromWh, toWh, status: 'sent' };
  const lines = await sendLines(context, head, products, [...mergeByProduct(body.lines).values()]);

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
  await tables.insert('transfers', { ...head, seq, record: JSON.stringify(transfer) });
  return transfer;
};
