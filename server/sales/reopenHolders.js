import { tableOf } from '../records/findRecord.js';
import { holdsStock } from '../stock/shelfHistory.js';

/** Brings back an archived record if it `holdsAny(row)`, which would otherwise be out of sight. */
export const reopenIf = async (context, type, id, holdsAny) => {
  const row = await context.tables.find(tableOf(type), { id });
  if (!row.archived || !(await holdsAny(row))) return;
  await context.tables.update(tableOf(type), { id }, { archived: 0 });
  context.touch(type, id);
};

/** Brings back each archived account or warehouse in which a sale, or its void, left money or goods. */
export const reopenHolders = async (context, { entries, warehouseId }) => {
  for (const { accountId } of entries) {
    await reopenIf(context, 'account', accountId, ({ balance }) => balance !== 0);
  }
  await reopenIf(context, 'warehouse', warehouseId, () => holdsStock(context.tables, warehouseId));
};
