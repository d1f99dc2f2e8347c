import { isCountRow } from '../../domain/cashSummary.js';
import { byMoment, countAfter, countBefore, expectedBy, momentOf } from '../counts/counts.js';
import { toInstant } from '../storage/columns.js';
import { atMost } from '../storage/companyTables.js';

// An account's id is the subject of its counts, which cut its operations into periods. An operation
// lies at its own `at` and `seq`. Only one that lies elsewhere, as a correction does, has a `datedAt`.

const operationsOf = (tables, accountId) =>
  tables.from('cashOps').where('accountId', '=', accountId);

/** Two queries, each with its index, for the operations that lie from one time until before another. */
export const operationsDated = (tables, accountId, from, before = Number.MAX_SAFE_INTEGER) => {
  const within = column =>
    operationsOf(tables, accountId).where(column, '>=', from).where(column, '<', before);
  return [within('at').where('datedAt', 'is', null), within('datedAt')];
};

/** The moment at which a record, made at the instant `at`, moved an account's money. */
export const momentOfMoney = async (tables, { accountId, refId, at }) => {
  const made = { at: Date.parse(at), seq: 0 };
  const rows = operationsOf(tables, accountId).where(eb => eb.and({ refId, at: made.at }));
  return momentOf((await rows.selectAll().executeTakeFirst()) ?? made);
};

/** The moment of a count made now: after all that is there, even if the server's clock was set back. */
export const presentMoment = async ({ tables, now, seq }, { id, countedAt }) => {
  const latest = await operationsOf(tables, id)
    .select('at')
    .orderBy('at', 'desc')
    .$call(atMost(1))
    .executeTakeFirst();
  return { at: Math.max(now, countedAt, latest?.at ?? 0), seq };
};

const balanceThen = async ({ tables, moment }, accountId) => {
  const account = await tables.find('accounts', { id: accountId });
  if (!account || !moment) return account?.balance;
  const next = await countAfter(tables, accountId, moment);
  const isBetween = row =>
    byMoment(momentOf(row), moment) > 0 && (!next || byMoment(momentOf(row), next) < 0);

  let balance = next ? expectedBy(next) : account.balance;
  for (const query of operationsDated(tables, accountId, moment.at, next && next.at + 1)) {
    for (const row of await query.selectAll().execute()) {
      if (!isCountRow(row) && isBetween(row)) balance -= row.delta;
    }
  }
  return balance;
};

/** An account's `balance` and `countedAt` at a command's moment, by all that has arrived so far. */
export const readAccountThen = async (context, accountId) => {
  const count = await countBefore(context.tables, accountId, context.moment);
  return {
    balance: await balanceThen(context, accountId),
    countedAt: count && toInstant(count.at),
  };
};
