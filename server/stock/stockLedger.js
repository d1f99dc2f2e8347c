import { fromThousandths, toThousandths } from '../../domain/quantity.js';
import { correctCount, countAfter, countBefore, saveCount } from '../counts/counts.js';
import { precompiled } from '../storage/companyTables.js';
import { orderedUuid } from '../storage/orderedUuid.js';
import { coversToTakeBack } from './covers.js';
import {
  between,
  closingBalance,
  everCovered,
  movementsSince,
  nextCountOf,
  readShelf,
  readShelves,
  seqBefore,
  shelfId,
  shelfOf,
} from './shelfHistory.js';

const COVER = { type: 'adjust', cause: 'cover', note: 'Covers a sale made offline' };
const COVER_TAKEN_BACK = { ...COVER, note: 'Takes back a cover that is no longer needed' };

const COUNTED_STOCK = { about: shelfOf, toAmount: fromThousandths, toStored: toThousandths };

const setStock = precompiled((db, ...rows) =>
  db
    .insertInto('stock')
    .values(
      rows.map(({ tenant, productId, warehouseId, qty }) => ({
        tenant,
        productId,
        warehouseId,
        qty,
      }))
    )
    .onConflict(conflict =>
      conflict
        .columns(['tenant', 'productId', 'warehouseId'])
        .doUpdateSet(eb => ({ qty: eb.ref('excluded.qty') }))
    )
);

const toRow = (context, { productId, warehouseId, type, qtyDelta, refId, moment, ...more }) => ({
  id: orderedUuid(),
  productId,
  warehouseId,
  type,
  qtyDelta,
  refId,
  note: more.note ?? null,
  serials: more.serials ? JSON.stringify(more.serials) : null,
  cause: more.cause ?? null,
  ...context.nextLedgerRow(),
  datedAt: moment?.at ?? null,
  datedSeq: moment?.seq ?? null,
});

/** A movement from before a count leaves the stock as it is. Gives the one that makes up for it. */
const makeUpFor = async (context, count, { productId, warehouseId, type, refId, qtyDelta }) => {
  await correctCount(context, count, { type, refId, delta: qtyDelta }, COUNTED_STOCK);
  const correction = { type: 'adjust', cause: 'count_corrected', refId: count.id, moment: count };
  return { ...correction, productId, warehouseId, qtyDelta: -qtyDelta };
};

const post = async (context, movements) => {
  const { tables } = context;
  const written = [];
  const rowOf = await readShelves(tables, movements);
  const changed = new Map();
  for (const movement of movements) {
    const { productId, warehouseId, qtyDelta, refId, moment } = movement;
    const id = shelfId(movement);
    context.touch('stock', id);
    const count = qtyDelta !== 0 && (await nextCountOf(tables, rowOf(movement), moment));
    if (count) {
      written.push(movement, await makeUpFor(context, count, movement));
      continue;
    }
    const { qty } = changed.get(id) ?? rowOf(movement);
    const lacking = Math.max(-qtyDelta - qty, 0);
    if (lacking > 0) {
      written.push({ ...COVER, productId, warehouseId, refId, moment, qtyDelta: lacking });
    }
    written.push(movement);
    // Taking from an empty shelf leaves it as it was, perhaps with no row.
    if (qty > 0 || qtyDelta >= 0) {
      changed.set(id, { productId, warehouseId, qty: qty + lacking + qtyDelta });
    }
  }
  await tables.runForRows(setStock, [...changed.values()]);
  await tables.insertAll(
    'movements',
    written.map(movement => toRow(context, movement))
  );
};

const takeBackCovers = async (context, { productId, warehouseId }, moment) => {
  const shelf = { productId, warehouseId };
  for (const { qty, ...cover } of await coversToTakeBack(context.tables, shelf, moment)) {
    await post(context, [{ ...COVER_TAKEN_BACK, ...shelf, ...cover, qtyDelta: -qty }]);
  }
};

/**
 * The only way that stock changes: by a signed `qtyDelta`, with its Movement. What a shelf lacks is
 * covered, so a caller that must refuse a shortage looks first. A movement may bring:
 * - `moment`, if it is not its command's
 * - `cause: 'reversal'`, if it brings back what its document took
 * - `serials: { serialsIn, serialsOut }`, if it has no document to name its units
 */
export const moveStock = async (context, ...given) => {
  const movements = given.map(({ moment = context.moment, qtyDelta, ...movement }) => ({
    ...movement,
    moment,
    qtyDelta: toThousandths(qtyDelta),
  }));
  await post(context, movements);
  const mayExplainCover = ({ qtyDelta, moment, cause }) =>
    qtyDelta > 0 && (moment || cause === 'reversal');
  for (const movement of await everCovered(context.tables, movements.filter(mayExplainCover))) {
    await takeBackCovers(context, movement, movement.moment);
  }
};

/** Where a count made now, or at the command's moment, stands, and what the books had there. */
const placeCount = async ({ tables, moment, seq, now }, shelf) => {
  if (!moment) {
    const { qty, countedAt } = await readShelf(tables, shelf);
    // Counts stay in order even if the server's clock is set back.
    return { at: Math.max(now, countedAt), sinceSeq: seq - 1, expected: qty };
  }
  const next = await countAfter(tables, shelfId(shelf), moment);
  const previous = await countBefore(tables, shelfId(shelf), moment);
  const sinceSeq = Math.max(await seqBefore(tables, shelf, moment.at), previous?.sinceSeq ?? 0);
  const since = between(
    await movementsSince(tables, shelf, sinceSeq),
    { ...moment, sinceSeq },
    next
  );
  const movedSince = since.reduce((sum, { qtyDelta }) => sum + qtyDelta, 0);
  const expected = (await closingBalance(tables, shelf, next)) - movedSince;
  return { at: moment.at, sinceSeq, expected };
};

/**
 * Records that a shelf held `qty`, and gives the count's `{ at, qtyDelta }`. `split(qtyDelta)` gives
 * the `{ qtyDelta, serials }` of each movement that this difference is written as.
 */
export const countStock = async (context, { id, productId, warehouseId, qty, note }, split) => {
  const { tables, moment } = context;
  const shelf = { productId, warehouseId };
  const { expected, ...place } = await placeCount(context, shelf);
  const fields = { id, subject: shelfId(shelf), counted: toThousandths(qty), note };
  const { at, difference } = await saveCount(context, { ...fields, ...place }, expected);

  await tables.run(setStock, { ...shelf, qty: (await readShelf(tables, shelf)).qty });
  const latest = await countBefore(tables, fields.subject, null);
  await tables.update('stock', shelf, { countedAt: latest.at });
  context.touch('stock', fields.subject);

  const qtyDelta = fromThousandths(difference);
  const movement = { ...shelf, type: 'adjust', cause: 'count', refId: id, note };
  for (const part of split(qtyDelta)) {
    if (part.qtyDelta !== 0) await moveStock(context, { ...movement, ...part });
  }
  // Shortages from after a late count no longer hold on to the covers from before it.
  if (moment) await takeBackCovers(context, shelf, { at, seq: moment.seq - 1 });
  return { at, qtyDelta };
};
