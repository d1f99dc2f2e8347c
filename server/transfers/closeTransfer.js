import { RuleError, invalidField } from '../../domain/errors.js';
import { addQty } from '../../domain/quantity.js';
import { requireWarehouse } from '../access/permissions.js';
import { checkQuantity } from '../products/productLines.js';
import { findRow } from '../records/findRecord.js';
import { checkSerialCount } from '../serials/serials.js';
import { moveGoods, returnGoods } from '../stock/moveGoods.js';
import { storedRecord, toInstant } from '../storage/columns.js';
import { mergeByProduct } from './transferLines.js';

const NOTHING = { qty: 0, serialIds: [] };

const findOpenTransfer = async ({ store, id, actor }, side) => {
  const transfer = storedRecord(await findRow(store, 'transfer', id));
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
const landLine = async (context, transfer, line, arrived, { note, neverLeft }) => {
  const movement = { productId: line.productId, type: 'transfer_in', refId: transfer.id };
  if (arrived.qty > 0) {
    const inward = { ...movement, warehouseId: transfer.toWh, qtyDelta: arrived.qty };
    await moveGoods(context, inward, arrived.serialIds, 'in_stock');
  }
  const shortage = addQty(line.qty, -arrived.qty);
  if (shortage > 0) {
    const arrivedIds = new Set(arrived.serialIds);
    const missingIds = line.serialIds.filter(id => !arrivedIds.has(id));
    const back = { ...movement, warehouseId: transfer.fromWh, qtyDelta: shortage, note };
    await returnGoods(context, back, missingIds, { neverLeft });
  }
  return { ...line, acceptedQty: arrived.qty, acceptedSerialIds: arrived.serialIds };
};

const close = async (context, transfer, arrivals, { note, neverLeft, ...outcome }) => {
  const lines = [];
  for (const line of transfer.lines) {
    const arrived = arrivals.get(line.productId) ?? NOTHING;
    lines.push(await landLine(context, transfer, line, arrived, { note, neverLeft }));
  }
  const closedByName = context.actor.name;
  const closed = { ...transfer, ...outcome, lines, note: note ?? transfer.note, closedByName };
  const changes = { status: closed.status, record: JSON.stringify(closed) };
  await context.store.update('transfers', { id: transfer.id }, changes);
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
