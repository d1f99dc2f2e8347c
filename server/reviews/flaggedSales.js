import { overrideOf } from '../../domain/commands/sale.js';
import { RuleError, invalidField } from '../../domain/errors.js';
import { accountEntries } from '../../domain/settlement.js';
import { forEachLine } from '../products/productLines.js';
import { reopenHolders } from '../sales/reopenHolders.js';
import { changeSale, findSale } from '../sales/saleRows.js';
import { reverseSale } from '../sales/voidSale.js';
import { findNamedUnit, obstacleFor, obstacleProblem, setSerial } from '../serials/serials.js';
import { moveStock } from '../stock/stockLedger.js';

const findFreeUnit = async (context, warehouseId, productId, { serialId, code }) => {
  const serial = await findNamedUnit(context, productId, { serialId, serialCode: code });
  const obstacle = obstacleFor(context, serial, warehouseId);
  if (obstacle) throw await obstacleProblem(context.store, serial, obstacle);
  return serial;
};

// A line's own unit may be back by now: its first sale was voided, or its transfer has ended.
const findOwnUnit = (context, warehouseId, { productId, name, serialCode }) =>
  findFreeUnit(context, warehouseId, productId, { code: serialCode }).catch(error => {
    if (!(error instanceof RuleError)) throw error;
    throw invalidField('correction.serials', `give the real serial of ${name}`, {
      productId,
      reason: 'serialNeeded',
    });
  });

const sellRealSerial = async (context, { id, warehouseId }, line, given) => {
  const { productId } = line;
  const serial = given
    ? await findFreeUnit(context, warehouseId, productId, given)
    : await findOwnUnit(context, warehouseId, line);
  await setSerial(context, serial.id, { status: 'sold' });
  await moveStock(context, { productId, warehouseId, type: 'sale', qtyDelta: -1, refId: id });
  return { ...line, serialId: serial.id, serialCode: serial.code, serialMissing: undefined };
};

/** Accepts a flagged sale. Each line whose serial was gone gets its real one. */
export const confirmFlaggedSale = async (context, review, { correction }) => {
  const sale = await findSale(context.store, review.refId);
  const lines = await forEachLine(sale.lines, (line, index) => {
    const given = correction?.serials?.find(serial => serial.line === index);
    return line.serialMissing ? sellRealSerial(context, sale, line, given) : line;
  });
  const allowed = review.details
    .filter(({ code }) => code === 'below_min_price')
    .map(({ details }) =>
      overrideOf(context, lines[details.line], details.minPrice, details.currency)
    );
  const overrides = [...sale.overrides, ...allowed];
  const confirmed = await changeSale(context, sale, { lines, overrides, flags: [] });
  await reopenHolders(context, { entries: accountEntries(sale), warehouseId: sale.warehouseId });
  return confirmed;
};

/** Voids a flagged sale, on any day. */
export const rejectFlaggedSale = async (context, review, { note, correction }) =>
  reverseSale(context, await findSale(context.store, review.refId), {
    reason: note ?? 'Rejected in review',
    accountId: correction?.accountId,
  });
