import { kindOf } from '../accounts.js';
import { RuleError } from '../errors.js';
import { formatMoney } from '../format.js';
import { transferredAmount } from '../payments.js';
import { SELLERS } from '../roles.js';
import { cashOpSchema } from '../schemas/money.js';
import { defineCommand } from './defineCommand.js';
import { cashEntry } from './entries.js';
import { accountFor, checkFunds, checkedRate, rateKey } from './moneyChecks.js';

/** Only the owner sees into a safe, and so says whether what staff put there came. */
const handOverProblem = (from, to, amount, actor) => {
  if (actor.role === 'owner' || kindOf(to) !== 'safe') return null;
  const { currency } = from;
  const message = `${actor.name} handed ${formatMoney(amount, currency)} over to ${to.name}`;
  return new RuleError('handed_over', message, { accountId: to.id, amount, currency });
};

/** A transfer's two entries: out of the account `from`, and into the other. */
export const transferEntries = (books, from, transfer, facts) => {
  const { id, clientId, toAccountId, amount, note, overdraftBy } = transfer;
  const to = books.use('account', toAccountId, { field: 'toAccountId' });
  const rate = to.currency === from.currency ? null : checkedRate(books, transfer);
  const received = transferredAmount(amount, from.currency, to.currency, rate);
  books.note(handOverProblem(from, to, amount, facts.actor));

  const category = transfer.category ?? 'transfer';
  const between = { fromAccountId: from.id, toAccountId, rate };
  const shared = { type: 'transfer', note, clientId, category, ...between };
  const out = cashEntry(from, -amount, { ...shared, id, overdraftBy }, facts);
  return [out, cashEntry(to, received, { ...shared, refId: out.operation.id }, facts)];
};

const post = (books, body, facts) => {
  const { id, clientId, type, amount, category, note } = body;
  const account = accountFor(books, body.accountId, facts.actor);
  const isIncome = type === 'income';
  const overdraftBy = isIncome ? null : checkFunds(books, account, body, facts.actor);
  const fields = { id, clientId, type, category, note, overdraftBy };
  const entries =
    type === 'transfer'
      ? transferEntries(books, account, { ...body, overdraftBy }, facts)
      : [cashEntry(account, isIncome ? amount : -amount, fields, facts)];
  return { record: entries[0].operation, entries };
};

export const CASH_OP = defineCommand({
  kind: 'cashOp',
  path: '/cash-ops',
  summary: 'Record an income, an expense or a transfer between accounts',
  roles: SELLERS,
  schema: cashOpSchema,
  moves: 'money',
  reads: body => [
    ['account', body.accountId],
    ...(body.type === 'transfer' ? [['account', body.toAccountId], rateKey(body)] : []),
  ],
  writes: ({ id }) => [['cashOp', id]],
  post,
  describe: ({ type, accountId, amount }, get) => ({
    title: `cashOp.${type}`,
    amount,
    currency: get('account', accountId)?.currency,
  }),
});
