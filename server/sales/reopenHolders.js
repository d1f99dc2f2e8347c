import { tableOf } from '../records/findRecord.js';
import { holdsStock } from '../stock/shelfHistory.js';

/**
 * Brings back each archived account or warehouse in which a sale, or its void, has left money or
 * goods: an archived one is on no working screen, so what it held would be out of sight.
 */
export const reopenHolders = async (context, { entries, warehouseId }) => {
  const { store } = context;
  const reopenIf = async (type, id, holdsAny) => {
    const row = await store.find(tableOf(type), { id });
    if (!row.archived || !(await holdsAny(row))) return;
    await store.update(tableOf(type), { id }, { archived: 0 });
    context.touch(type, id);
  };
  for (const { accountId } of entries) {
    await reopenIf('account', accountId, ({ balance }) => balance !== 0);
  }
  await reopenIf('warehouse', warehouseId, () => holdsStock(store, warehouseId));
};
