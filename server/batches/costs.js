import { sql } from 'kysely';

import { toThousandths } from '../../domain/quantity.js';
import { atMost, precompiledForList } from '../storage/companyTables.js';

// `productCosts` has a row for each line of a goods receipt. Its `knownCost / knownQty` is the
// company's moving average from then on: selling changes no average, so a sale only reads.

/** The cause of a movement of opening stock that has a cost, and so a row here too. */
export const COSTED_OPENING = 'costed_opening';

const rowsOfProduct = (db, table) =>
  db
    .selectFrom(table)
    .whereRef('tenant', '=', 'products.tenant')
    .whereRef('productId', '=', 'products.id');

/** A query for the average of each of some products, from the `costs` that count. Null with none. */
const averages = (db, $, productIds, costs) => {
  const latest = costs.orderBy('seq', 'desc').orderBy('position', 'desc').$call(atMost(1));
  return db
    .selectFrom('products')
    .select(['id', ...['knownQty', 'knownCost'].map(name => latest.select(name).as(name))])
    .where('tenant', '=', $.tenant)
    .where('id', 'in', productIds);
};

const selectAveragesAt = precompiledForList((db, $, productIds) =>
  averages(db, $, productIds, rowsOfProduct(db, 'productCosts').where('at', '<=', $.at))
);

// Goods on their way are in no warehouse's stock: they are what went out and has not come in.
const selectOwned = precompiledForList((db, $, productIds) => {
  const sumOf = (table, column) =>
    rowsOfProduct(db, table).select(sql`coalesce(sum(${sql.ref(column)}), 0)`.as('sum'));
  const transferred = sumOf('movements', 'qtyDelta')
    .where('type', '<>', sql.lit('sale'))
    .where('type', 'in', ['transfer_out', 'transfer_in']);
  return averages(db, $, productIds, rowsOfProduct(db, 'productCosts')).select(
    sql`${sumOf('stock', 'qty')} - ${transferred}`.as('ownedQty')
  );
});

const byProduct = async (tables, query, lines, values) => {
  const productIds = lines.map(line => line.productId);
  return new Map((await tables.runForList(query, productIds, values)).map(row => [row.id, row]));
};

/** The cost of `qty` thousandths at an average, rounded half up. */
const costAt = ({ knownQty, knownCost }, qty) =>
  Number((BigInt(knownCost) * BigInt(qty) + BigInt(knownQty) / 2n) / BigInt(knownQty));

/** The average once `qty` more is received for `cost`, from the one `before` and the `ownedQty` then. */
export const averageAfter = (before, { qty, cost }) => {
  // Whatever is owned beyond the last known quantity has no known cost, and stays outside.
  const leftQty = Math.min(before.knownQty ?? 0, before.ownedQty);
  return {
    knownQty: leftQty + qty,
    knownCost: cost + (before.knownQty ? costAt(before, leftQty) : 0),
  };
};

/** The cost in so'm of `qty` thousandths: the unit's own, or else the average, or else null. */
export const costOfLine = (unit, average, qty) => {
  const cost = unit?.cost ?? (average?.knownQty && costAt(average, qty));
  // An absurd quantity at an absurd cost must not stop the sale.
  return Number.isSafeInteger(cost) ? cost : null;
};

/** By product, the latest average of these lines' products, and the `ownedQty` of each. */
export const readOwned = (tables, lines) => byProduct(tables, selectOwned, lines);

/** Takes a goods receipt's movements, each with its `totalUzs`, into the averages before they post. */
export const addToAverageCosts = async ({ tables, seq, at }, batchId, movements) => {
  const owned = await readOwned(tables, movements);
  const rows = movements.map(({ productId, qtyDelta, totalUzs: cost }, position) => {
    const qty = toThousandths(qtyDelta);
    const before = owned.get(productId);
    const known = averageAfter(before, { qty, cost });
    owned.set(productId, { ...known, ownedQty: before.ownedQty + qty });
    return { productId, seq, position, batchId, at, qty, cost, ...known };
  });
  await tables.insertAll('productCosts', rows);
};

/** Each line's cost, by the averages at the time `at`. */
export const costsOfSoldLines = async (tables, lines, at) => {
  const serialIds = lines.map(line => line.serialId).filter(Boolean);
  const units = await tables.findByKey('serials', 'id', serialIds);
  const averageOf = await byProduct(tables, selectAveragesAt, lines, { at });
  return lines.map(({ productId, serialId, qty, service }) => {
    if (service) return 0;
    return costOfLine(units.get(serialId), averageOf.get(productId), toThousandths(qty));
  });
};
