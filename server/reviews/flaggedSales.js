import { valuingRate } from '../../domain/commands/moneyChecks.js';
import { overrideOf } from '../../domain/commands/sale.js';
import { printedCodes } from '../../domain/commands/saleGoods.js';
import { revalued } from '../../domain/commands/saleMoney.js';
import { RuleError, invalidField } from '../../domain/errors.js';
import { accountEntries } from '../../domain/settlement.js';
import { readRate } from '../companies/rates.js';
import { countAfter } from '../counts/counts.js';
import { forEachLine } from '../products/productLines.js';
import { addToBalance } from '../records/balances.js';
import { findRow } from '../records/findRecord.js';
import { reopenHolders } from '../sales/reopenHolders.js';
import { changeSale, findSale } from '../sales/saleRows.js';
import { reverseSale } from '../sales/voidSale.js';
import { setSerial } from '../serials/placeUnits.js';
import { findNamedUnit, requireFree, reviveUnit } from '../serials/serials.js';
import { adjustStock } from '../stock/adjustStock.js';
import { matchUnits } from '../stock/moveGoods.js';
import { momentAfterCounts, readShelf, shelfId } from '../stock/shelfHistory.js';
import { moveStock } from '../stock/stockLedger.js';

const COUNT_REASON = 'Counted in review';

/** A unit that is on the shelf, or that a count has written off because this sale took it. */
const findFreeUnit = async (context, warehouseId, productId, { serialId, code }) => {
  const serial = await findNamedUnit(context, productId, { serialId, serialCode: code });
  if (!serial.removed) await requireFree(context, [serial], warehouseId);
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

const sellRealSerial = async (context, { id, warehouseId }, soldMoment, line, given) => {
  const { productId } = line;
  const serial = given
    ? await findFreeUnit(context, warehouseId, productId, given)
    : await findOwnUnit(context, warehouseId, line);
  const movement = { productId, warehouseId, type: 'sale', qtyDelta: -1, refId: id };
  // The owner's word that a unit left outweighs a later count that kept it on the books.
  const isKept =
    !serial.removed && (await countAfter(context.tables, shelfId(movement), soldMoment));
  const moment = isKept
    ? momentAfterCounts(context, await readShelf(context.tables, movement))
    : soldMoment;
  if (serial.removed) await reviveUnit(context, serial.id);
  await setSerial(context, serial.id, { status: 'sold', warehouseId, placedAt: moment.at });
  await moveStock(context, { ...movement, moment });
  await matchUnits(context, id, [movement]);
  const { serialMissing, moreSerialCodes, ...sold } = line;
  return { ...sold, serialId: serial.id, ...printedCodes(serial) };
};

const countGoods = async (context, { warehouseId, lines }, counts) => {
  for (const [productId, qty] of new Map(counts.map(each => [each.productId, each.qty]))) {
    if (!lines.some(line => line.productId === productId)) {
      throw invalidField('correction.counts', 'names goods that are not in this sale', {
        productId,
      });
    }
    await adjustStock(context, { productId, warehouseId, qty, reason: COUNT_REASON });
  }
};

/**
 * After a restore, a sale can arrive before its rate has come back, and is then valued at the one
 * before. Gives its figures at the rate that would value it if it arrived now.
 */
const valueAgain = async (context, sale, { reasons, body }) => {
  const isAtOtherRate = reasons.includes('rate_changed') && body.rate && body.rate !== sale.rate;
  // Its returns were valued as it stands.
  if (!isAtOtherRate || sale.returned) return {};
  const asQueued = { tables: context.tables, queued: true, at: Date.parse(sale.at) };
  const rightRate = valuingRate(body.rate, await readRate(asQueued, body.rate));
  if (rightRate === sale.rate) return {};
  const money = {
    total: sale.total,
    prepaid: sale.exchange?.amount,
    credit: sale.credit,
    entries: accountEntries(sale),
  };
  const { rate, totalUzs, credit } = revalued(money, sale.currency, rightRate);
  if (credit !== sale.credit) {
    const { balance } = await findRow(context.tables, 'customer', sale.customerId);
    // It is already repaid as it stands.
    if (balance + credit < sale.credit) return {};
    await addToBalance(context, 'customer', sale.customerId, credit - sale.credit);
  }
  return { rate, totalUzs, credit };
};

/** Accepts a flagged sale. Each line whose serial was gone gets its real one, and goods may be counted. */
export const confirmFlaggedSale = async (context, review, { correction }) => {
  const sale = await findSale(context.tables, review.refId);
  await countGoods(context, sale, correction?.counts ?? []);
  const soldMoment = { at: Date.parse(sale.at), seq: context.seq };
  const lines = await forEachLine(sale.lines, (line, index) => {
    const given = correction?.serials?.find(serial => serial.line === index);
    return line.serialMissing ? sellRealSerial(context, sale, soldMoment, line, given) : line;
  });
  const allowed = review.details
    .filter(({ code }) => code === 'below_min_price')
    .map(({ details }) =>
      overrideOf(context, lines[details.line], details.minPrice, details.currency)
    );
  const overrides = [...sale.overrides, ...allowed];
  const worth = await valueAgain(context, sale, review);
  const confirmed = await changeSale(context, sale, { ...worth, lines, overrides, flags: [] });
  await reopenHolders(context, { entries: accountEntries(sale), warehouseId: sale.warehouseId });
  return confirmed;
};

/** Voids a flagged sale, on any day. Unless told otherwise, it never happened. */
export const rejectFlaggedSale = async (
  context,
  review,
  { note, correction, nothingChangedHands, shown }
) =>
  reverseSale(context, await findSale(context.tables, review.refId), {
    reason: note ?? 'Rejected in review',
    accountId: correction?.accountId,
    nothingChangedHands: nothingChangedHands ?? true,
    shown,
  });
