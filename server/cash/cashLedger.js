import { COUNT_CORRECTED, cashKindOf, isCountRow } from '../../domain/cashSummary.js';
import { byMoment, correctCount, countAfter } from '../counts/counts.js';
import { addToBalance } from '../records/balances.js';
import { toRateColumn } from '../storage/columns.js';
import { orderedUuid } from '../storage/orderedUuid.js';

const asItIs = amount => amount;
const COUNTED_CASH = { about: accountId => ({ accountId }), toAmount: asItIs, toStored: asItIs };

const post = async (context, operation, moment) => {
  const { accountId, delta } = operation;
  const row = {
    id: operation.id ?? orderedUuid(),
    accountId,
    delta,
    type: operation.type ?? (delta > 0 ? 'income' : 'expense'),
    category: operation.category,
    note: operation.note ?? null,
    refId: operation.refId ?? null,
    clientId: operation.clientId ?? null,
    fromAccountId: operation.fromAccountId ?? null,
    toAccountId: operation.toAccountId ?? null,
    overdraftBy: operation.overdraftBy ?? null,
    rate: toRateColumn(operation.rate),
    ...context.nextLedgerRow(),
  };
  const { countedAt } = await addToBalance(context, 'account', accountId, delta);
  // What is done now follows every count, even if the server's clock was set back.
  const dated = moment ?? { at: Math.max(row.at, countedAt), seq: row.seq };
  const isElsewhere = byMoment(dated, row) !== 0;
  row.datedAt = isElsewhere ? dated.at : null;
  row.datedSeq = isElsewhere ? dated.seq : null;
  await context.tables.insert('cashOps', row);
  context.touch('cashOp', `${row.seq}:${row.n}`);
  return row;
};

/** An operation from before a count leaves the balance as it is, and changes that count's difference. */
const makeUpFor = async (context, count, row) => {
  const { accountId, delta } = row;
  const { currency } = await context.tables.find('accounts', { id: accountId });
  const entry = { type: cashKindOf(row), refId: row.refId ?? row.id, delta, currency };
  await correctCount(context, count, entry, COUNTED_CASH);
  const correction = { accountId, delta: -delta, category: COUNT_CORRECTED, refId: count.id };
  await post(context, correction, count);
};

/**
 * The only way that an account changes: by a signed `delta`, with its CashOp. Gives that row.
 * A correction brings the `moment` of what it corrects.
 */
export const moveCash = async (context, { moment = context.moment, ...operation }) => {
  const { accountId, delta } = operation;
  const row = await post(context, operation, moment);
  const count = delta !== 0 && (await countAfter(context.tables, accountId, moment));
  if (count) await makeUpFor(context, count, row);
  // A difference depends on the order of arrival, so a restore need not find the same one.
  const { money } = context.effects;
  if (!isCountRow(row)) money.set(accountId, (money.get(accountId) ?? 0) + delta);
  return row;
};
