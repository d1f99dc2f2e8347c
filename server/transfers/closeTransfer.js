import { RuleError, invalidField } from '../../domain/errors.js';
import { addQty } from '../../domain/quantity.js';
import { requireWarehouse } from '../../domain/roles.js';
import { checkQuantity } from '../products/productLines.js';
import { findRow } from '../records/findRecord.js';
import { checkSerialCount } from '../serials/serials.js';
import { moveGoods, prepareReturn } from '../stock/moveGoods.js';
import { storedRecord, toInstant } from '../storage/columns.js';
import { mergeByProduct } from './transferLines.js';

const NOTHING = { qty: 0, serialIds: [] };

const findOpenTransfer = async ({ tables, id, actor }, side) => {
  const transfer = storedRecord(await findRow(tables, 'transfer', id));
  requireWarehouse(actor, transfer[side]);
  if (transfer.status !== 'sent') {
    const { status } = transfer;
    const outcome = status === 'cancelled' ? 'cancelled' : 'accepted';
    throw new RuleError('already_done', `This transfer is already ${outcome}`, { status });
  }
  return transfer;
};

/** What arrived of a sent line. Its serials need naming only when some did not. */
const checkArrival = (sent, { line, productId, qty, serialIds }) => {
  const details = { line, productId };
  if (!sent) throw invalidField('productId', 'is not in this transfer', details);
  if (qty > sent.qty) throw invalidField('qty', `is more than the ${sent.qty} sent`, details);
  if (qty === sent.qty && serialIds.length === 0) return sent;
  const product = {
    id: productId,
    name: sent.productName,
    unit: sent.unit,
    serialTracked: sent.serialIds.length > 0,
  };
  checkQuantity(product, qty);
  const named = new Set(serialIds);
  const arrived = sent.serialIds.filter(id => named.has(id));
  if (arrived.length < serialIds.length) {
    throw invalidField('serialIds', 'names a unit twice, or one that was not sent', details);
  }
  checkSerialCount(product, qty, arrived, 'serialIds');
  return { qty, serialIds: arrived };
};

const arrivalsOf = (transfer, lines) => {
  const sent = new Map(transfer.lines.map(line => [line.productId, line]));
  if (!lines?.length) return sent;
  return new Map(
    [...mergeByProduct(lines)].map(([id, line]) => [id, checkArrival(sent.get(id), line)])
  );
};

/** Puts what arrived into the receiving warehouse, and the rest back where it came from. */
const landLines = async (context, { id: refId, fromWh, toWh }, lines, { note, neverLeft }) => {
  const shortIds = lines.filter(line => line.acceptedQty < line.qty).map(line => line.productId);
  const sending = { refId, warehouseId: fromWh, neverLeft };
  const returning = await prepareReturn(context, sending, shortIds);
  const movements = lines.flatMap(
    ({ productId, qty, serialIds, acceptedQty, acceptedSerialIds }) => {
      const movement = { productId, type: 'transfer_in', refId };
      const arrivedIds = new Set(acceptedSerialIds);
      const missingIds = serialIds.filter(id => !arrivedIds.has(id));
      return [
        { ...movement, warehouseId: toWh, qtyDelta: acceptedQty, serialIds: acceptedSerialIds },
        returning({
          ...movement,
          qtyDelta: addQty(qty, -acceptedQty),
          serialIds: missingIds,
          note,
        }),
      ].filter(({ qtyDelta }) => qtyDelta > 0);
    }
  );
  await moveGoods(context, movements, 'in_stock');
};

const close = async (context, transfer, arrivals, { note, neverLeft, ...outcome }) => {
  const lines = transfer.lines.map(line => {
    const arrived = arrivals.get(line.productId) ?? NOTHING;
    return { ...line, acceptedQty: arrived.qty, acceptedSerialIds: arrived.serialIds };
  });
  await landLines(context, transfer, lines, { note, neverLeft });
  const closedByName = context.actor.name;
  const closed = { ...transfer, ...outcome, lines, note: note ?? transfer.note, closedByName };
  const changes = { status: closed.status, record: JSON.stringify(closed) };
  await context.tables.update('transfers', { id: transfer.id }, changes);
  return closed;
};

export const acceptTransfer = async (context, { lines, note }) => {
  const transfer = await findOpenTransfer(context, 'toWh');
  const arrivals = arrivalsOf(transfer, lines);
  const isShort = transfer.lines.some(line => arrivals.get(line.productId)?.qty !== line.qty);
  if (isShort && !note) {
    throw invalidField('note', 'is required for a shortage', { reason: 'required' });
  }
  const status = isShort ? 'partial' : 'accepted';
  const acceptedAt = toInstant(context.at);
  return close(context, transfer, arrivals, { status, note, acceptedAt, neverLeft: true });
};

export const cancelTransfer = async (context, { note, nothingChangedHands }) =>
  close(context, await findOpenTransfer(context, 'fromWh'), new Map(), {
    status: 'cancelled',
    note,
    neverLeft: nothingChangedHands,
  });
