import { accountForbidden, mayUseAccount } from '../../domain/accounts.js';
import { countBefore, expectedBy, saveCount } from '../counts/counts.js';
import { findRow } from '../records/findRecord.js';
import { toInstant } from '../storage/columns.js';
import { presentMoment } from './accountHistory.js';

const findHandOver = async (tables, { seq, subject }) => {
  const rows = await tables.findAll('cashOps', 'seq', [seq]);
  const row = rows.find(({ type, accountId }) => type === 'transfer' && accountId === subject);
  return row && !row.reversal ? { toAccountId: row.toAccountId, amount: -row.delta } : null;
};

/** One count, as late work has left it. */
export const readCashCount = async ({ tables, actor, id }) => {
  const count = await findRow(tables, 'cashCount', id);
  const account = await findRow(tables, 'account', count.subject);
  if (!mayUseAccount(actor, account)) throw accountForbidden(account.id);
  const previous = await countBefore(tables, account.id, { at: count.at, seq: count.seq - 1 });
  return {
    id,
    accountId: account.id,
    accountName: account.name,
    currency: account.currency,
    expected: expectedBy(count),
    counted: count.counted,
    difference: count.difference,
    firstDifference: count.firstDifference,
    handOver: await findHandOver(tables, count),
    note: count.note,
    previousAt: previous ? toInstant(previous.at) : null,
    at: toInstant(count.at),
    by: count.by,
    byName: (await tables.find('employees', { id: count.by })).name,
  };
};

/** Stores the record of a new count. Its difference is an operation of its own. */
export const saveCashCount = async (context, { id, accountId, expected, counted, note }) => {
  const { tables } = context;
  const account = await tables.find('accounts', { id: accountId });
  const { at } = context.moment ?? (await presentMoment(context, account));
  await saveCount(context, { id, subject: accountId, at, sinceSeq: 0, counted, note }, expected);
  const countedAt = Math.max(at, account.countedAt);
  await tables.update('accounts', { id: accountId }, { countedAt });
};
