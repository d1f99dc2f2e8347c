import { readScan } from '../codes.js';
import { RuleError, invalidField, notFound, onLine } from '../errors.js';
import { lineFigures } from '../money.js';
import { stockProblems } from '../saleRules.js';
import { serialObstacle, serialUnavailable } from '../serialRules.js';
import { isCountedAfter, stockId } from './entries.js';
import { readsInReviewAs } from './problems.js';

// A unit's id is unknown if a restore lost it, and its code may have been entered again since.
const codeKeys = ({ serialId, serialCode }, get) =>
  serialCode && (!serialId || get('serial', serialId) === null)
    ? readScan(serialCode).serialKeys.map(key => ['serialCode', key])
    : [];

/** The id of the unit that a line names, by its id or else by its code. */
const unitIdOf = (line, get) =>
  codeKeys(line, get)
    .map(key => get(...key)?.owner)
    .find(Boolean) ?? line.serialId;

/** The keys of the records that a sale's line is decided by. */
export const lineReads = (line, warehouseId, get) => {
  const unitId = unitIdOf(line, get);
  return [
    ['product', line.productId],
    ['stock', stockId(line.productId, warehouseId)],
    ...codeKeys(line, get),
    ['serial', unitId],
    unitId && ['warehouse', get('serial', unitId)?.warehouseId],
  ];
};

const unknownUnit = ({ productId, serialId, serialCode = null }, line) =>
  readsInReviewAs(
    new RuleError('serial_unavailable', `Serial ${serialCode ?? serialId} is not on record`, {
      line,
      productId,
      code: serialCode,
      status: 'unknown',
    }),
    notFound('serial', { line, field: 'serialId', productId })
  );

/** A unit that a later count saw on the shelf cannot be the one that left. */
const obstacleOf = (unit, taker, isCountedSince) => {
  const obstacle = serialObstacle(unit, taker);
  return isCountedSince && (!obstacle || obstacle === 'reserved') ? 'counted' : obstacle;
};

/** A unit's codes as its sold line keeps them. `moreSerialCodes` is there for a second IMEI. */
export const printedCodes = ({ codes: [serialCode, ...more] }) =>
  more.length > 0 ? { serialCode, moreSerialCodes: more } : { serialCode };

/** The serial fields of a tracked line. One whose unit is gone takes no stock, and keeps its code. */
const sellUnit = (books, line, index, { taker, soldIds, isCounted }) => {
  const details = { line: index, productId: line.productId };
  if (line.qty !== 1) throw invalidField('qty', 'is 1 for a serial', details);
  if (!line.serialId && !line.serialCode) {
    throw invalidField('serialId', 'say which unit is sold', details);
  }
  const id = unitIdOf(line, books.get);
  const unit = id && books.get('serial', id);
  const isCountedSince = isCounted(line.productId);
  // A later count wrote the unit off because this sale had taken it.
  const wasMissed = isCountedSince && unit?.removed && unit.warehouseId === taker.warehouseId;
  if (!unit || (unit.removed && !wasMissed)) {
    books.note(unknownUnit(line, index));
    return { serialId: null, serialCode: line.serialCode ?? null, serialMissing: true };
  }
  if (unit.productId !== line.productId) {
    throw invalidField('serialId', `${unit.code} is a serial of another product`, details);
  }
  const obstacle = soldIds.has(id) ? 'sold' : !wasMissed && obstacleOf(unit, taker, isCountedSince);
  if (obstacle) {
    const place = books.get('warehouse', unit.warehouseId)?.name;
    books.note(onLine(serialUnavailable(unit, obstacle, place), index));
    // A buyer who left with the unit outweighs a cart that only reserved it.
    if (obstacle !== 'reserved')
      return { serialId: null, ...printedCodes(unit), serialMissing: true };
  }
  soldIds.add(id);
  return { serialId: id, ...printedCodes(unit) };
};

const soldEntry = ({ id, removed }) => ({
  kind: 'serial',
  id,
  changes: { status: 'sold' },
  wasWrittenOff: Boolean(removed),
});

const isStocked = line => !line.serialMissing && !line.service;

/** The lines of a sale that took something out of stock. */
export const stockedLines = lines => lines.filter(isStocked);

/** A sale's `lines` as its record has them, and the `entries` that take them out of its warehouse. */
export const takeGoods = (books, body, products, { id: refId, at, actor }) => {
  const { warehouseId } = body;
  const stockOf = productId => books.get('stock', stockId(productId, warehouseId));
  const isCounted = productId => isCountedAfter(stockOf(productId), at);
  const taker = { warehouseId, employeeId: actor.id, now: at };
  const units = { taker, soldIds: new Set(), isCounted };
  const lines = body.lines.map((line, index) => {
    const { id: productId, name, unit, serialTracked, service } = products[index];
    if (!serialTracked && line.serialId) {
      throw invalidField('serialId', `${name} has no serials`, { line: index, productId });
    }
    const serial = serialTracked
      ? sellUnit(books, line, index, units)
      : { serialId: null, serialCode: null };
    const kind = service ? { ...serial, service } : serial;
    return { productId, name, unit, ...kind, qty: line.qty, ...lineFigures(line) };
  });

  const takesStock = line => isStocked(line) && !isCounted(line.productId);
  const taken = lines.map(line => (takesStock(line) ? line : { ...line, qty: 0 }));
  stockProblems(taken, productId => stockOf(productId)?.qty ?? 0).forEach(books.note);

  const entries = stockedLines(lines).flatMap(({ productId, serialId, qty }) => [
    { kind: 'stock', productId, warehouseId, type: 'sale', qtyDelta: -qty, refId },
    ...(serialId ? [soldEntry(books.get('serial', serialId))] : []),
  ]);
  return { lines, entries };
};
