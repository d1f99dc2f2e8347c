import { RuleError, invalidField } from '../../domain/errors.js';
import { lineFigures } from '../../domain/money.js';
import { addQty, qtyByProduct } from '../../domain/quantity.js';
import { stockProblems } from '../../domain/saleRules.js';
import { forEachLine, onLine } from '../products/productLines.js';
import { notFound } from '../records/findRecord.js';
import {
  findSerialId,
  findUnit,
  obstacleFor,
  obstacleProblem,
  setSerial,
} from '../serials/serials.js';
import { moveStock, stockOf } from '../stock/stockLedger.js';

const NO_SERIAL = { serialId: null, serialCode: null };

/** The record of the unit that a line names, by its id or else by its code. */
export const findNamedUnit = async (context, productId, { serialId, serialCode }) => {
  const details = { field: 'serialId', productId };
  if (!serialId && !serialCode) throw invalidField('serialId', 'say which unit is sold', details);
  const id = serialId ?? (await findSerialId(context.store, serialCode));
  if (!id) throw notFound('serial', details);
  return findUnit(context, productId, id, 'serialId');
};

const findUnitOrNote = (context, { productId, serialCode = null, ...named }, line) =>
  findNamedUnit(context, productId, { ...named, serialCode }).catch(error => {
    if (!context.lenient || error.code !== 'not_found') throw error;
    const message = `Serial ${serialCode ?? named.serialId} is not on record`;
    const details = { line, productId, code: serialCode, status: 'unknown' };
    context.tolerate(new RuleError('serial_unavailable', message, details));
    return null;
  });

/** Marks a line's unit as sold. One that is gone stays where it is, and the line keeps its code. */
const sellSerial = async (context, line, index, warehouseId) => {
  if (line.qty !== 1) throw invalidField('qty', 'is 1 for a serial', { productId: line.productId });
  const serial = await findUnitOrNote(context, line, index);
  if (!serial) return { serialId: null, serialCode: line.serialCode ?? null, serialMissing: true };

  const obstacle = obstacleFor(context, serial, warehouseId);
  // A buyer who left with the unit outweighs a cart that only held it.
  if (obstacle && !(obstacle === 'reserved' && context.lenient)) {
    context.tolerate(onLine(await obstacleProblem(context.store, serial, obstacle), index));
    return { serialId: null, serialCode: serial.code, serialMissing: true };
  }
  await setSerial(context, serial.id, { status: 'sold' });
  return { serialId: serial.id, serialCode: serial.code };
};

const describeLine = async (context, product, line, index, warehouseId) => {
  const { productId, qty } = line;
  if (!product.serialTracked && line.serialId) {
    throw invalidField('serialId', `${product.name} has no serials`, { productId });
  }
  const serial = product.serialTracked
    ? await sellSerial(context, line, index, warehouseId)
    : NO_SERIAL;
  const { name, unit } = product;
  return { productId, name, unit, ...serial, qty, ...lineFigures(line) };
};

/** The lines of a sale that took something out of stock. */
export const stockedLines = lines => lines.filter(line => !line.serialMissing);

/** Adjusts stock up to what a queued sale took, and gives each `{ productId, qty }` it added. */
const coverShortfalls = async (context, lines, { id, warehouseId }) => {
  const asked = qtyByProduct(stockedLines(lines));
  const left = new Map();
  for (const productId of asked.keys()) {
    left.set(productId, await stockOf(context.store, productId, warehouseId));
  }
  const counted = lines.map(line => (line.serialMissing ? { ...line, qty: 0 } : line));
  const covers = [];
  for (const problem of stockProblems(counted, productId => left.get(productId) ?? 0)) {
    context.tolerate(problem);
    const { productId } = problem.details;
    const qty = addQty(asked.get(productId), -left.get(productId));
    const note = 'Covers a sale made offline';
    await moveStock(context, {
      productId,
      warehouseId,
      type: 'adjust',
      qtyDelta: qty,
      refId: id,
      note,
    });
    covers.push({ productId, qty });
  }
  return covers;
};

/** Takes a sale's goods out of its warehouse, and gives its `{ lines, covers }`. */
export const takeGoods = async (context, requested, products, sale) => {
  const { id, warehouseId } = sale;
  const lines = await forEachLine(requested, (line, index) =>
    describeLine(context, products[index], line, index, warehouseId)
  );
  const covers = await coverShortfalls(context, lines, sale);
  for (const { productId, qty } of stockedLines(lines)) {
    await moveStock(context, { productId, warehouseId, type: 'sale', qtyDelta: -qty, refId: id });
  }
  return { lines, covers };
};
