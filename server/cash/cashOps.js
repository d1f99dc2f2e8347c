import { accountForbidden } from '../../domain/accounts.js';
import { fromRateColumn, toInstant } from '../storage/columns.js';
import { readPage } from '../storage/paging.js';
import { joinById, whereGiven } from '../storage/store.js';
import { hiddenAccountIds } from './accountAccess.js';

const toCashOp = row => ({
  id: row.id,
  clientId: row.clientId,
  accountId: row.accountId,
  accountName: row.accountName,
  currency: row.currency,
  type: row.type,
  amount: Math.abs(row.delta),
  delta: row.delta,
  rate: fromRateColumn(row.rate),
  category: row.category,
  note: row.note,
  refId: row.refId,
  fromAccountId: row.fromAccountId,
  toAccountId: row.toAccountId,
  overdraftBy: row.overdraftBy,
  at: toInstant(row.at),
  by: row.by,
  byName: row.byName,
});

/** The operations of one account, or of all that the reader may use. */
export const listCashOps = async (context, query) => {
  const { accountId } = query;
  const hidden = await hiddenAccountIds(context);
  if (hidden.includes(accountId)) throw accountForbidden(accountId);
  return readPage(
    context.store
      .from('cashOps')
      .$call(joinById('accounts', 'cashOps.accountId'))
      .$call(joinById('employees', 'cashOps.by'))
      .selectAll('cashOps')
      .select(['accounts.name as accountName', 'accounts.currency', 'employees.name as byName'])
      .$call(whereGiven({ accountId }))
      .$if(hidden.length > 0, rows => rows.where('accountId', 'not in', hidden)),
    query,
    { order: ['seq', 'n'], direction: 'desc', toRecord: toCashOp }
  );
};
