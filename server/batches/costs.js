import { sql } from 'kysely';

import { convert } from '../../domain/money.js';
import { toThousandths } from '../../domain/quantity.js';
import { atMost, precompiled } from '../storage/store.js';

// `productCosts` has a row for each line of a goods receipt. Its `knownCost / knownQty` is the
// company's moving average from then on: selling changes no average, so a sale only reads.

const latestCost = (db, $) =>
  db
    .selectFrom('productCosts')
    .select(['knownQty', 'knownCost'])
    .where(eb => eb.and({ tenant: $.tenant, productId: $.productId }))
    .orderBy('seq', 'desc')
    .orderBy('position', 'desc')
    .$call(atMost(1));

const selectAverage = precompiled(latestCost);
const selectAverageAt = precompiled((db, $) => latestCost(db, $).where('at', '<=', $.at));

// Goods on their way are in no warehouse's stock: they are what went out and has not come in.
const selectOwnedQty = precompiled((db, $) => {
  const sumOf = (table, column) =>
    db
      .selectFrom(table)
      .select(sql`coalesce(sum(${sql.ref(column)}), 0)`.as('sum'))
      .where(eb => eb.and({ tenant: $.tenant, productId: $.productId }));
  const transferred = sumOf('movements', 'qtyDelta')
    .where('type', '<>', sql.lit('sale'))
    .where('type', 'in', ['transfer_out', 'transfer_in']);
  return db.selectNoFrom(sql`${sumOf('stock', 'qty')} - ${transferred}`.as('ownedQty'));
});

/** The cost of `qty` thousandths at an average, rounded half up. */
const costAt = ({ knownQty, knownCost }, qty) =>
  Number((BigInt(knownCost) * BigInt(qty) + BigInt(knownQty) / 2n) / BigInt(knownQty));

/** Takes a line of a goods receipt into the average. Call it before the line's stock is added. */
export const addToAverageCost = async (context, batch, position, { productId, ...line }) => {
  const { store, seq, at } = context;
  const qty = toThousandths(line.qty);
  const cost = convert(line.total, batch.currency, 'UZS', batch.rate);
  const [before] = await store.run(selectAverage, { productId });
  const [{ ownedQty }] = await store.run(selectOwnedQty, { productId });
  // Whatever is owned beyond the last known quantity has no known cost, and stays outside.
  const leftQty = Math.min(before?.knownQty ?? 0, ownedQty);
  const known = {
    knownQty: leftQty + qty,
    knownCost: cost + (before ? costAt(before, leftQty) : 0),
  };
  const place = { productId, seq, position, batchId: batch.id, at };
  await store.insert('productCosts', { ...place, qty, cost, ...known });
};

/** Gives each unit of a goods receipt's line its own cost. */
export const setSerialCosts = async (store, batch, { serialIds, cost }) => {
  if (serialIds.length === 0) return;
  const changes = { cost: convert(cost, batch.currency, 'UZS', batch.rate) };
  await store.updateAll('serials', 'id', serialIds, changes);
};

/** A line's cost in so'm: its serial's own, or else the average at the time `at`, or else null. */
export const costOfSoldLine = async (store, { productId, serialId, qty }, at) => {
  const ownCost = serialId ? (await store.find('serials', { id: serialId })).cost : null;
  if (ownCost !== null) return ownCost;
  const [average] = await store.run(selectAverageAt, { productId, at });
  const cost = average && costAt(average, toThousandths(qty));
  // An absurd quantity at an absurd cost must not stop the sale.
  return Number.isSafeInteger(cost) ? cost : null;
};
