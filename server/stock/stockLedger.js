import { fromThousandths, toThousandths } from '../../domain/quantity.js';
import { insufficientStock } from '../../domain/saleRules.js';
import { orderedUuid } from '../storage/orderedUuid.js';
import { precompiled } from '../storage/store.js';

const keyOf = $ => ({ tenant: $.tenant, productId: $.productId, warehouseId: $.warehouseId });

const addStock = precompiled((db, ...rows) =>
  db
    .insertInto('stock')
    .values(rows.map($ => ({ ...keyOf($), qty: $.qtyDelta })))
    .onConflict(conflict =>
      conflict
        .columns(['tenant', 'productId', 'warehouseId'])
        .doUpdateSet(eb => ({ qty: eb('stock.qty', '+', eb.ref('excluded.qty')) }))
    )
);

const takeStock = precompiled((db, $) =>
  db
    .updateTable('stock')
    .set(eb => ({ qty: eb('qty', '+', $.qtyDelta) }))
    .where(eb => eb.and(keyOf($)))
    .where(eb => eb(eb('qty', '+', $.qtyDelta), '>=', 0))
    .returning('qty')
);

export const stockOf = async (store, productId, warehouseId) =>
  fromThousandths((await store.find('stock', { productId, warehouseId }))?.qty ?? 0);

/** Whether a warehouse has any goods in it. */
export const holdsStock = async (store, warehouseId) => {
  const rows = store.from('stock').select('qty').where('warehouseId', '=', warehouseId);
  return Boolean(await rows.where('qty', '>', 0).limit(1).executeTakeFirst());
};

const take = async (store, row) => {
  if ((await store.run(takeStock, row)).length > 0) return;
  throw insufficientStock(row.productId, await stockOf(store, row.productId, row.warehouseId));
};

/**
 * The only way that stock changes: by a signed `qtyDelta`, with its Movement, and never below 0.
 * Movements that are given together must each be of a different product or warehouse.
 * One with no document to name its units brings `serials: { serialsIn, serialsOut }`.
 */
export const moveStock = async (context, ...movements) => {
  const { store } = context;
  const rows = movements.map(
    ({ productId, warehouseId, type, qtyDelta, refId, note, serials }) => ({
      id: orderedUuid(),
      productId,
      warehouseId,
      type,
      qtyDelta: toThousandths(qtyDelta),
      refId,
      note: note ?? null,
      serials: serials ? JSON.stringify(serials) : null,
      ...context.nextLedgerRow(),
    })
  );
  const additions = [];
  for (const row of rows) {
    if (row.qtyDelta < 0) await take(store, row);
    else additions.push(row);
  }
  await store.runForRows(addStock, additions);
  await store.insertAll('movements', rows);
  for (const row of rows) context.touch('stock', `${row.productId}:${row.warehouseId}`);
};
