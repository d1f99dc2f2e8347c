import { addToBalance } from '../records/balances.js';
import { toRateColumn } from '../storage/columns.js';
import { orderedUuid } from '../storage/orderedUuid.js';

/** The only way that an account changes: by a signed `delta`, with its CashOp. Gives that row. */
export const moveCash = async (context, operation) => {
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
  await addToBalance(context, 'account', accountId, delta);
  await context.tables.insert('cashOps', row);
  const { money } = context.effects;
  money.set(accountId, (money.get(accountId) ?? 0) + delta);
  context.touch('cashOp', `${row.seq}:${row.n}`);
  return row;
};
