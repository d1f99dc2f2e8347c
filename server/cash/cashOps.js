import { accountForbidden } from '../../domain/accounts.js';
import { fromRateColumn, toInstant } from '../storage/columns.js';
import { joinById, whereGiven } from '../storage/companyTables.js';
import { madeBefore, readPage } from '../storage/paging.js';
import { hiddenAccountIds, showingHistory } from './accountAccess.js';

/** A query for the rows that `toCashOp` reads. */
export const cashOpRows = tables =>
  tables
    .from('cashOps')
    .$call(joinById('accounts', 'cashOps.accountId'))
    .$call(joinById('employees', 'cashOps.by'))
    .selectAll('cashOps')
    .select(['accounts.name as accountName', 'accounts.currency', 'employees.name as byName']);

export const toCashOp = row => ({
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

/** The operations of one account by time, or of all that the reader may use as they arrived. */
export const listCashOps = async (context, { accountId, before, ...page }) => {
  const hidden = await hiddenAccountIds(context);
  if (hidden.includes(accountId)) throw accountForbidden(accountId);
  const shown = await showingHistory(context, 'cashOp');
  const rows = cashOpRows(context.tables)
    .$call(whereGiven({ accountId }))
    .$call(madeBefore(before))
    .$if(hidden.length > 0, each => each.where('accountId', 'not in', hidden));
  return readPage(rows, page, {
    order: accountId ? ['at', 'seq', 'n'] : ['seq', 'n'],
    direction: 'desc',
    toRecord: row => shown(toCashOp(row)),
  });
};
