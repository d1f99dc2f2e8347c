import { convert } from '../../../domain/money.js';
import { accountEntries } from '../../../domain/settlement.js';

const transferLegs = ({ accountId, toAccountId, amount, rate, note }, shop) => {
  const [from, to] = [accountId, toAccountId].map(id => shop.get('account', id));
  const shared = { type: 'transfer', fromAccountId: accountId, toAccountId, note };
  // The server holds a transfer whose account is gone, so nothing will arrive.
  if (!from || !to) return [];
  return [
    { ...shared, accountId, delta: -amount },
    { ...shared, accountId: toAccountId, delta: convert(amount, from.currency, to.currency, rate) },
  ];
};

/** For each kind of command, the cash operations that the server will write for it. */
const CASH_OPS_OF = {
  cashOp: ({ body }, shop) =>
    body.type === 'transfer'
      ? transferLegs(body, shop)
      : [{ ...body, delta: body.type === 'income' ? body.amount : -body.amount }],

  payment: ({ body: { kind, refId, accountId, amount, note } }) => [
    { category: kind, refId, accountId, note, delta: kind === 'supplier' ? -amount : amount },
  ],

  // A void has handed the money back, and only the server has the rows that say so.
  sale: ({ answer, preview, body }) =>
    (answer?.status === 'voided' ? [] : accountEntries(answer ?? preview))
      .map(({ accountId, amount: delta }) => ({
        category: delta > 0 ? 'sale' : 'change',
        refId: body.id,
        accountId,
        delta,
      }))
      .reverse(),
};

/** The rows, newest first, that this phone's commands add to an account's `posted` history. */
export const ownCashOps = (shop, commands, accountId, posted) => {
  const known = new Set(posted.flatMap(({ clientId, refId }) => [clientId, refId]));
  return commands
    .filter(
      ({ kind, clientId, body }) => CASH_OPS_OF[kind] && !known.has(clientId) && !known.has(body.id)
    )
    .reverse()
    .flatMap(command =>
      CASH_OPS_OF[command.kind](command, shop)
        .filter(row => row.accountId === accountId)
        .map((row, index) => ({
          ...row,
          id: `${command.clientId} ${index}`,
          at: command.answer?.at ?? command.at,
          byName: command.makerName,
          overdraftBy: row.delta < 0 && command.answer?.overdraftBy,
          pending: command.pending,
        }))
    );
};
