import { sql } from 'kysely';

import { accountForbidden } from '../../domain/accounts.js';
import { cashSubjectOf } from '../../domain/cashSubject.js';
import { tableOf } from '../records/findRecord.js';
import { fromRateColumn, toInstant } from '../storage/columns.js';
import { joinById, whereGiven } from '../storage/companyTables.js';
import { madeBefore, readPage } from '../storage/paging.js';
import { hiddenAccountIds, showingHistory, usableAccountIds } from './accountAccess.js';
import { operationsDated } from './accountHistory.js';

/** A query for the rows that `toCashOps` reads. */
export const cashOpRows = tables =>
  tables
    .from('cashOps')
    .$call(joinById('accounts', 'cashOps.accountId'))
    .$call(joinById('employees', 'cashOps.by'))
    .selectAll('cashOps')
    .select(['accounts.name as accountName', 'accounts.currency', 'employees.name as byName']);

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
  ...(row.reversal && { reversal: JSON.parse(row.reversal) }),
  ...(row.datedAt && { datedAt: toInstant(row.datedAt) }),
});

/** The subject of each row. One record names the next, so they are read a step at a time. */
const subjectsOf = async (tables, rows) => {
  const read = new Map();
  for (;;) {
    const lacking = new Map();
    const get = (type, id) => {
      if (!read.has(type + id)) lacking.set(type, (lacking.get(type) ?? new Set()).add(id));
      return read.get(type + id);
    };
    const subjects = rows.map(row => cashSubjectOf(row, get));
    if (lacking.size === 0) return subjects;
    for (const [type, [...ids]] of lacking) {
      const found = await tables.findByKey(tableOf(type), 'id', ids);
      for (const id of ids) read.set(type + id, found.get(id));
    }
  }
};

/** The records of some rows. One that moved a buyer's money has its `subject`. */
export const toCashOps = async (tables, rows) =>
  (await subjectsOf(tables, rows)).map((subject, index) =>
    Object.assign(toCashOp(rows[index]), subject && { subject })
  );

/** The operations of one account by time, or of all that the reader may use as they arrived. */
export const listCashOps = async (context, { accountId, before, ...page }) => {
  const hidden = await hiddenAccountIds(context);
  if (hidden.includes(accountId)) throw accountForbidden(accountId);
  const shown = await showingHistory(context, 'cashOp');
  const rows = cashOpRows(context.tables)
    .$call(whereGiven({ accountId }))
    .$call(madeBefore(before))
    .$if(hidden.length > 0, each => each.where('accountId', 'not in', hidden));
  const { items, next } = await readPage(rows, page, {
    order: accountId ? ['at', 'seq', 'n'] : ['seq', 'n'],
    direction: 'desc',
  });
  return { items: (await toCashOps(context.tables, items)).map(shown), next };
};

/**
 * The sums of a period's operations, in each account that the reader may use. Each is shaped as
 * one of the operations that it adds up, so that both go into the same summary.
 */
export const totalCashOps = async (context, { from, before }) => {
  const { tables } = context;
  const items = [];
  for (const accountId of await usableAccountIds(context)) {
    for (const query of operationsDated(tables, accountId, Date.parse(from), Date.parse(before))) {
      const sums = query
        .select(['accountId', 'type', 'category'])
        .select(({ fn }) => [fn.min('refId').as('refId'), fn.sum('delta').as('delta')])
        .groupBy(['accountId', 'type', 'category', sql`"refId" is null`, sql`delta > 0`]);
      items.push(...(await sums.execute()));
    }
  }
  return { items };
};
