import { fromThousandths, toThousandths } from '../../domain/quantity.js';
import { insufficientStock } from '../../domain/saleRules.js';
import { orderedUuid } from '../storage/orderedUuid.js';
import { precompiled } from '../storage/store.js';

const keyOf = $ => ({ tenant: $.tenant, productId: $.productId, warehouseId: $.warehouseId });

const addStock = precompiled((db, $) =>
  db
    .insertInto('stock')
    .values({ ...keyOf($), qty: $.delta })
    .onConflict(conflict =>
      conflict
        .columns(['tenant', 'productId', 'warehouseId'])
        .doUpdateSet(eb => ({ qty: eb('stock.qty', '+', $.delta) }))
    )
    .returning('qty')
);

const takeStock = precompiled((db, $) =>
  db
    .updateTable('stock')
    .set(eb => ({ qty: eb('qty', '+', $.delta) }))
    .where(eb => eb.and(keyOf($)))
    .where(eb => eb(eb('qty', '+', $.delta), '>=', 0))
    .returning('qty')
);

export const stockOf = async (store, productId, warehouseId) =>
  fromThousandths((await store.find('stock', { productId, warehouseId }))?.qty ?? 0);

/** Whether a warehouse has any goods in it. */
export const holdsStock = async (store, warehouseId) => {
  const rows = store.from('stock').select('qty').where('warehouseId', '=', warehouseId);
  return Boolean(await rows.where('qty', '>', 0).limit(1).executeTakeFirst());
};

/** The only way that stock changes: by a signed `qtyDelta`, with its Movement, and never below 0. */
export const moveStock = async (context, movement) => {
  const { store } = context;
  const { productId, warehouseId, type, refId, note } = movement;
  const delta = toThousandths(movement.qtyDelta);
  const changed = await store.run(delta < 0 ? takeStock : addStock, {
    productId,
    warehouseId,
    delta,
  });
  if (changed.length === 0) {
    throw insufficientStock(productId, await stockOf(store, productId, warehouseId));
  }
  await store.insert('movements', {
    id: orderedUuid(),
    productId,
    warehouseId,
    type,
    qtyDelta: delta,
    refId,
    note,
    ...context.nextLedgerRow(),
  });
  context.touch('stock', `${productId}:${warehouseId}`);
};
