import { mayUseAccount } from '../../domain/accounts.js';
import { invalidField } from '../../domain/errors.js';
import { inUse } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { toInstant } from '../storage/columns.js';

const seesBalance = (viewer, row) => viewer.role !== 'collector' && mayUseAccount(viewer, row);

const toAccount = (row, viewer) => ({
  id: row.id,
  name: row.name,
  currency: row.currency,
  kind: row.kind,
  warehouseId: row.warehouseId,
  holderId: row.holderId,
  sorted: Boolean(row.sorted),
  createdOrder: row.createdOrder,
  ...(seesBalance(viewer, row) && { balance: row.balance }),
  ...(row.countedAt && { countedAt: toInstant(row.countedAt) }),
  active: !row.archived,
});

/** Whose pocket the account is. Only a drawer can be one, so any other kind loses its holder. */
const holderIdOf = async (context, { kind, holderId }, before) => {
  const isDrawer = (kind ?? before?.kind ?? 'drawer') === 'drawer';
  if (holderId && holderId !== before?.holderId) {
    const holder = await referTo(context, 'employee', holderId, { field: 'holderId' });
    if (!isDrawer || holder.role !== 'collector') {
      throw invalidField('holderId', 'only a drawer has a holder, who is a collector');
    }
  }
  return isDrawer ? holderId : null;
};

const toColumns = async (context, body, before) => {
  const { currency, kind, warehouseId } = body;
  if (before && currency && currency !== before.currency) {
    throw invalidField('currency', "an account's currency never changes");
  }
  if (warehouseId && warehouseId !== before?.warehouseId) {
    await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  }
  const holderId = await holderIdOf(context, body, before);
  const createdOrder = before?.createdOrder ?? context.seq;
  return { currency, kind, warehouseId, holderId, createdOrder, ...(kind && { sorted: 1 }) };
};

export const ACCOUNT_KIND = {
  type: 'account',
  defaults: { balance: 0, kind: 'drawer', warehouseId: null, holderId: null, sorted: 0 },
  toRecord: toAccount,
  toColumns,
  checkArchivable: (context, { name, balance }) => {
    if (balance !== 0) throw inUse(`${name} still holds money`, { reason: 'holdsMoney' });
  },
};
