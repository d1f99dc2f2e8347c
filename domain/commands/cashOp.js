import { transferredAmount } from '../payments.js';
import { SELLERS } from '../roles.js';
import { cashOpSchema } from '../schemas/money.js';
import { defineCommand } from './defineCommand.js';
import { cashEntry } from './entries.js';
import { accountFor, checkFunds, checkedRate, rateKey } from './moneyChecks.js';

/** What a transfer adds `to` the other account, and the fields that both of its rows share. */
const planTransfer = (books, from, body) => {
  const to = books.use('account', body.toAccountId, { field: 'toAccountId' });
  const rate = to.currency === from.currency ? null : checkedRate(books, body);
  const received = transferredAmount(body.amount, from.currency, to.currency, rate);
  return { to, received, shared: { fromAccountId: from.id, toAccountId: to.id, rate } };
};

const post = (books, body, facts) => {
  const { id, clientId, type, amount, note } = body;
  const account = accountFor(books, body.accountId, facts.actor);
  const transfer = type === 'transfer' ? planTransfer(books, account, body) : null;
  const isIncome = type === 'income';
  const overdraftBy = isIncome ? null : checkFunds(books, account, body, facts.actor);

  const shared = { type, note, clientId, category: body.category ?? type, ...transfer?.shared };
  const delta = isIncome ? amount : -amount;
  const entries = [cashEntry(account, delta, { ...shared, id, overdraftBy }, facts)];
  const record = entries[0].operation;
  if (transfer) {
    entries.push(cashEntry(transfer.to, transfer.received, { ...shared, refId: record.id }, facts));
  }
  return { record, entries };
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
