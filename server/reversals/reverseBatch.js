import { RuleError } from '../../domain/errors.js';
import { fromThousandths, qtyByProduct, toThousandths } from '../../domain/quantity.js';
import { dropFromCosts } from '../batches/reworkCosts.js';
import { addToBalance } from '../records/balances.js';
import { findRow } from '../records/findRecord.js';
import { reopenIf } from '../sales/reopenHolders.js';
import { isOnShelf, setSerials } from '../serials/placeUnits.js';
import { matchUnits } from '../stock/moveGoods.js';
import { nextCountOf, readShelves } from '../stock/shelfHistory.js';
import { moveStock } from '../stock/stockLedger.js';
import { storedRecord, toInstant } from '../storage/columns.js';
import { planPrices, restorePrices } from './batchPrices.js';
import { momentOfBatch } from './replacements.js';
import { newReversal, requireUnreversed } from './reversals.js';

const MOST_NAMED = 10;

/** For each product of a receipt: how much came, what is `left`, its `units`, and any `count` since. */
const readGoods = async (tables, { warehouseId, lines }, moment) => {
  const rowOf = await readShelves(tables, lines);
  const serialIds = lines.flatMap(line => line.serialIds);
  const unitRows = await tables.findByKey('serials', 'id', serialIds);
  const goods = new Map();
  for (const [productId, qty] of qtyByProduct(lines)) {
    const shelf = rowOf({ productId, warehouseId });
    const count = await nextCountOf(tables, shelf, moment);
    goods.set(productId, { productId, warehouseId, qty, left: shelf.qty, count, units: [] });
  }
  for (const line of lines) {
    const own = Object.assign(goods.get(line.productId), {
      name: line.productName,
      unit: line.unit,
    });
    own.units.push(...line.serialIds.map(id => unitRows.get(id)));
  }
  return [...goods.values()];
};

const readReversible = async (tables, id) => {
  const row = await findRow(tables, 'batch', id);
  requireUnreversed(row);
  const batch = storedRecord(row);
  const moment = await momentOfBatch(tables, row);
  return { row, batch, moment, goods: await readGoods(tables, batch, moment) };
};

/** The goods that are no longer there to take back. A count since has settled those that never came. */
const findGone = (batchId, goods, neverCame) =>
  goods.flatMap(({ productId, warehouseId, name, qty, left, count, units }) => {
    const isSettled = neverCame && Boolean(count);
    const isHere = row =>
      row.batchId === batchId &&
      row.warehouseId === warehouseId &&
      isOnShelf({ ...row, removed: row.removed && !isSettled });
    const codes = units.filter(row => !isHere(row)).map(row => JSON.parse(row.codes)[0]);
    const isShort = !isSettled && left < toThousandths(qty);
    const gone = { productId, name, left: fromThousandths(left), codes };
    return isShort || codes.length > 0 ? [gone] : [];
  });

const goneProblem = (batchId, goods, neverCame) => {
  const gone = findGone(batchId, goods, neverCame);
  if (gone.length === 0) return null;
  const names = gone
    .flatMap(({ name, codes }) => (codes.length > 0 ? codes.map(code => `${name} ${code}`) : name))
    .slice(0, MOST_NAMED);
  const [{ productId, left, codes }] = gone;
  return new RuleError(
    codes.length > 0 ? 'serial_unavailable' : 'insufficient_stock',
    `These goods have left the warehouse since: ${names.join(', ')}`,
    { reason: 'goodsGone', names, productId, left, code: codes[0] }
  );
};

/** Each unit is as it was before: sold if it was bought back, and else gone, unless a count saw it. */
const takeBackUnits = (context, { row, moment, goods }, neverCame) => {
  const placedAt = neverCame ? moment.at : context.at;
  const earlier = JSON.parse(row.earlier)?.units ?? {};
  const changes = goods.flatMap(({ warehouseId, count, units }) =>
    units
      .filter(unit => unit.batchId === row.id)
      .map(unit => {
        const { batchId = null, cost = null, ...place } = earlier[unit.id] ?? {};
        const stays = (neverCame && count) || !isOnShelf(unit) || unit.warehouseId !== warehouseId;
        const gone = { placedAt, ...(place.status === 'sold' ? place : { removed: 1 }) };
        return [unit.id, { batchId, cost, ...(!stays && gone) }];
      })
  );
  return setSerials(context, changes);
};

export const previewBatchReversal = async ({ tables, id }) => {
  const { row, batch, goods } = await readReversible(tables, id);
  const { code, message, details } = goneProblem(id, goods, true) ?? {};
  return {
    debtDelta: -batch.totalUzs,
    goods: goods.map(({ productId, name, unit, qty }) => ({ productId, name, unit, qty })),
    refusal: code ? { code, message, details } : null,
    prices: (await planPrices(tables, row, batch)).restored,
    countedSince: goods
      .filter(({ count }) => count)
      .map(({ productId, name, count }) => ({ productId, name, at: toInstant(count.at) })),
  };
};

/** Undoes a goods receipt: its stock and units, the supplier's debt, and the costs and prices it set. */
export const reverseBatch = async (context, body) => {
  const { tables, id } = context;
  const { row, batch, moment, goods } = await readReversible(tables, id);
  const reversal = newReversal(context, body);
  const neverCame = reversal.nothingChangedHands;
  const problem = goneProblem(id, goods, neverCame);
  // One that is sent again found its goods there, whatever has been sold since the restore.
  if (problem && !context.isResent) throw problem;

  const { warehouseId, supplierId, lines } = batch;
  const undoing = { warehouseId, type: 'receipt', cause: 'reversal', refId: id, note: body.reason };
  if (neverCame) undoing.moment = moment;
  await moveStock(
    context,
    ...lines.map(({ productId, qty }) => ({ ...undoing, productId, qtyDelta: -qty }))
  );
  await takeBackUnits(context, { row, moment, goods }, neverCame);
  const ofUnits = goods.filter(({ units }) => units.length > 0);
  await matchUnits(context, id, ofUnits);
  await addToBalance(context, 'supplier', supplierId, -batch.totalUzs);
  await reopenIf(context, 'supplier', supplierId, ({ balance }) => balance !== 0);

  const prices = await planPrices(tables, row, batch, body.firstPrices);
  const record = { ...batch, reversal: { ...reversal, prices: prices.restored } };
  const columns = { reversal: JSON.stringify(reversal), record: JSON.stringify(record) };
  await tables.update('batches', { id }, columns);
  await dropFromCosts(context, batch, moment);
  await restorePrices(context, prices);
  return record;
};
