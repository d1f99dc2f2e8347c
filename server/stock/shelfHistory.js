import { sql } from 'kysely';

import { stockId } from '../../domain/commands/entries.js';
import { fromThousandths } from '../../domain/quantity.js';
import { byMoment, countBefore, expectedBy, isAfter, momentOf } from '../counts/counts.js';
import { toInstant } from '../storage/columns.js';
import { atMost } from '../storage/store.js';

// A shelf is one product in one warehouse, as `{ productId, warehouseId }`. Its counts cut its
// movements into periods. Quantities here are in thousandths, but for `stockOf`.

/** A shelf's id, which is also the subject of its counts. */
export const shelfId = ({ productId, warehouseId }) => stockId(productId, warehouseId);

/** The shelf with an id. */
export const shelfOf = id => {
  const [productId, warehouseId] = id.split(':');
  return { productId, warehouseId };
};

/** A shelf's row of `stock`. */
export const readShelf = async (store, { productId, warehouseId }) =>
  (await store.find('stock', { productId, warehouseId })) ?? { qty: 0, countedAt: null };

/** The record of a row of `stock`. One that was ever counted says when it last was. */
export const toStock = ({ qty, countedAt, ...shelf }) => ({
  ...shelf,
  qty: fromThousandths(qty),
  ...(countedAt && { countedAt: toInstant(countedAt) }),
});

export const stockOf = async (store, productId, warehouseId) =>
  fromThousandths((await readShelf(store, { productId, warehouseId })).qty);

/** Whether a warehouse has any goods in it. */
export const holdsStock = async (store, warehouseId) => {
  const rows = store.from('stock').select('qty').where('warehouseId', '=', warehouseId);
  return Boolean(await rows.where('qty', '>', 0).limit(1).executeTakeFirst());
};

const movementsOn = (store, { productId, warehouseId }) =>
  store
    .from('movements')
    .select(['seq', 'n', 'at', 'datedAt', 'datedSeq', 'qtyDelta', 'refId', 'cause'])
    .where(eb => eb.and({ productId, warehouseId }));

const latestOf = rows =>
  rows.orderBy('seq', 'desc').orderBy('n', 'desc').$call(atMost(1)).executeTakeFirst();

/** Whether a movement is a count's difference, and so lies between periods rather than in one. */
export const isDifference = ({ cause }) => cause === 'count' || cause === 'count_corrected';

/** A shelf's movements that arrived after a place in the log, in that order. */
export const movementsSince = (store, shelf, seq) =>
  movementsOn(store, shelf).where('seq', '>', seq).orderBy('seq').orderBy('n').execute();

/** A shelf's covers, and the movements that took them back. */
export const coverMovements = (store, shelf) =>
  movementsOn(store, shelf).where('cause', '=', sql.lit('cover')).execute();

/** Keeps the movements that lie between two counts, either of which may be missing. */
export const between = (rows, previous, next) =>
  rows.filter(
    row =>
      !isDifference(row) && (!previous || isAfter(row, previous)) && !(next && isAfter(row, next))
  );

/** A place in the log up to which none of a shelf's movements is dated after the time `at`. */
export const seqBefore = async (store, shelf, at) => {
  const onArrival = movementsOn(store, shelf).where('datedAt', 'is', null);
  return (await latestOf(onArrival.where('at', '<=', at)))?.seq ?? 0;
};

/** The balance at the end of a period: just before its `next` count, or else now. */
export const closingBalance = async (store, shelf, next) =>
  next ? expectedBy(next) : (await readShelf(store, shelf)).qty;

/** The moment of a movement that must change the stock as it stands, and so follows every count. */
export const momentAfterCounts = async ({ store, now, seq }, shelf) => ({
  at: Math.max(now, (await readShelf(store, shelf)).countedAt),
  seq,
});

/** The moment at which a sale or a transfer took goods from a shelf. Its correction takes the same. */
export const momentOfTaking = async (store, shelf, refId) => {
  const taken = movementsOn(store, shelf).where('refId', '=', refId).where('type', '<>', 'adjust');
  const row = await latestOf(taken.where('qtyDelta', '<', 0));
  // Releases up to 0.2.0 took a late sale off the stock as it arrived, after any count by then.
  const count = row.datedAt === null && (await countBefore(store, shelfId(shelf), null));
  const isAfterCount = count && isAfter(row, count) && byMoment(momentOf(row), count) < 0;
  return isAfterCount ? { at: count.at, seq: row.seq } : momentOf(row);
};
