import { sql } from 'kysely';

import { stockId } from '../../domain/commands/entries.js';
import { fromThousandths } from '../../domain/quantity.js';
import {
  byMoment,
  countAfter,
  countBefore,
  expectedBy,
  isAfter,
  momentOf,
} from '../counts/counts.js';
import { toInstant } from '../storage/columns.js';
import { atMost, precompiledForList } from '../storage/companyTables.js';

// A shelf is one product in one warehouse, as `{ productId, warehouseId }`. Its counts cut its
// movements into periods. Quantities here are in thousandths.

/** A shelf's id, which is also the subject of its counts. */
export const shelfId = ({ productId, warehouseId }) => stockId(productId, warehouseId);

/** The shelf with an id. */
export const shelfOf = id => {
  const [productId, warehouseId] = id.split(':');
  return { productId, warehouseId };
};

const productIdsOf = shelves => shelves.map(shelf => shelf.productId);

/** Reads some shelves together, and gives `rowOf(shelf)` for their rows of `stock`. */
export const readShelves = async (tables, shelves) => {
  const rows = await tables.findAll('stock', 'productId', productIdsOf(shelves));
  const byId = new Map(rows.map(row => [shelfId(row), row]));
  return shelf => byId.get(shelfId(shelf)) ?? { qty: 0, countedAt: null };
};

/** A shelf's row of `stock`. */
export const readShelf = async (tables, shelf) => (await readShelves(tables, [shelf]))(shelf);

/** The first count after a moment, if any, of the shelf with this `row` of `stock`. */
export const nextCountOf = (tables, row, moment) =>
  moment && row.countedAt !== null && row.countedAt >= moment.at
    ? countAfter(tables, shelfId(row), moment)
    : undefined;

/** Whether the shelf with this `row` of `stock` has been counted since a moment. */
export const isCountedSince = async (tables, row, moment) =>
  Boolean(moment && (row.countedAt > moment.at || (await nextCountOf(tables, row, moment))));

/** The record of a row of `stock`. One that was ever counted says when it last was. */
export const toStock = ({ qty, countedAt, ...shelf }) => ({
  ...shelf,
  qty: fromThousandths(qty),
  ...(countedAt && { countedAt: toInstant(countedAt) }),
});

/** Whether a warehouse has any goods in it. */
export const holdsStock = async (tables, warehouseId) => {
  const rows = tables.from('stock').select('qty').where('warehouseId', '=', warehouseId);
  return Boolean(await rows.where('qty', '>', 0).limit(1).executeTakeFirst());
};

const movementsOn = (tables, { productId, warehouseId }) =>
  tables
    .from('movements')
    .select(['seq', 'n', 'at', 'datedAt', 'datedSeq', 'qtyDelta', 'refId', 'cause'])
    .where(eb => eb.and({ productId, warehouseId }));

const latestOf = rows =>
  rows.orderBy('seq', 'desc').orderBy('n', 'desc').$call(atMost(1)).executeTakeFirst();

/** Whether a movement is a count's difference, and so lies between periods rather than in one. */
export const isDifference = ({ cause }) => cause === 'count' || cause === 'count_corrected';

/** A shelf's movements that arrived after a place in the log, in that order. */
export const movementsSince = (tables, shelf, seq) =>
  movementsOn(tables, shelf).where('seq', '>', seq).orderBy('seq').orderBy('n').execute();

/** A shelf's covers, and the movements that took them back. */
export const coverMovements = (tables, shelf) =>
  movementsOn(tables, shelf).where('cause', '=', sql.lit('cover')).execute();

const selectCovered = precompiledForList((db, $, productIds) =>
  db
    .selectFrom('movements')
    .select(['productId', 'warehouseId'])
    .distinct()
    .where('tenant', '=', $.tenant)
    .where('productId', 'in', productIds)
    .where('cause', '=', sql.lit('cover'))
);

/** Those of some shelves that have ever had a cover. */
export const everCovered = async (tables, shelves) => {
  const ids = new Set((await tables.runForList(selectCovered, productIdsOf(shelves))).map(shelfId));
  return shelves.filter(shelf => ids.has(shelfId(shelf)));
};

/** Keeps the movements that lie between two counts, either of which may be missing. */
export const between = (rows, previous, next) =>
  rows.filter(
    row =>
      !isDifference(row) && (!previous || isAfter(row, previous)) && !(next && isAfter(row, next))
  );

/** A place in the log up to which none of a shelf's movements is dated after the time `at`. */
export const seqBefore = async (tables, shelf, at) => {
  const onArrival = movementsOn(tables, shelf).where('datedAt', 'is', null);
  return (await latestOf(onArrival.where('at', '<=', at)))?.seq ?? 0;
};

/** The balance at the end of a period: just before its `next` count, or else now. */
export const closingBalance = async (tables, shelf, next) =>
  next ? expectedBy(next) : (await readShelf(tables, shelf)).qty;

/** The moment of a movement that must change a `row` of `stock` as it stands, after every count. */
export const momentAfterCounts = ({ now, seq }, row) => ({ at: Math.max(now, row.countedAt), seq });

// No index finds a document's movements, so each shelf's are read from the latest back.
const selectTakings = precompiledForList((db, $, productIds) => {
  const takings = db
    .selectFrom('movements')
    .where(eb => eb.and({ tenant: $.tenant, warehouseId: $.warehouseId, refId: $.refId }))
    .where('type', '<>', 'adjust')
    .where('qtyDelta', '<', 0);
  const lastSeq = takings
    .select('seq')
    .whereRef('productId', '=', 'products.id')
    .orderBy('seq', 'desc')
    .$call(atMost(1));
  const lastSeqs = db
    .selectFrom('products')
    .select(lastSeq.as('seq'))
    .where('tenant', '=', $.tenant)
    .where('id', 'in', productIds);
  return takings.selectAll().where('seq', 'in', lastSeqs);
});

const momentOfTaking = async (tables, row, { countedAt }) => {
  // Releases up to 0.2.0 took a late sale off the stock as it arrived, after any count by then.
  const mayPrecedeCount = row.datedAt === null && countedAt >= row.at;
  const count = mayPrecedeCount && (await countBefore(tables, shelfId(row), null));
  const isAfterCount = count && isAfter(row, count) && byMoment(momentOf(row), count) < 0;
  return isAfterCount ? { at: count.at, seq: row.seq } : momentOf(row);
};

/**
 * By product, the moment at which a sale or a transfer took it from a warehouse. Its correction
 * takes the same.
 */
export const momentsOfTaking = async (tables, { refId, warehouseId }, productIds) => {
  const rows = await tables.runForList(selectTakings, productIds, { refId, warehouseId });
  rows.sort((a, b) => a.seq - b.seq || a.n - b.n);
  const rowOf = await readShelves(tables, rows);
  const moments = new Map();
  for (const [productId, row] of new Map(rows.map(each => [each.productId, each]))) {
    moments.set(productId, await momentOfTaking(tables, row, rowOf(row)));
  }
  return moments;
};
