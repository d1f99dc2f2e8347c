import { contractRemaining } from '../contracts.js';
import { appliedPayment } from '../payments.js';
import { MONEY_TAKERS, OWNER, SELLERS, requireRole } from '../roles.js';
import { paymentSchema } from '../schemas/money.js';
import { defineCommand } from './defineCommand.js';
import { cashEntry, madeFields } from './entries.js';
import { accountFor, checkFunds, checkedRate, rateKey } from './moneyChecks.js';

const offBalance =
  type =>
  ({ id }, amountUzs) => ({ kind: 'balance', type, id, delta: -amountUzs });

/** For each kind of payment, the `type` of record that it is on, and the `entry` that it makes there. */
const KINDS = {
  contract: {
    type: 'contract',
    roles: MONEY_TAKERS,
    owed: contractRemaining,
    entry: (contract, amountUzs) => ({
      kind: 'contract',
      contract: { ...contract, paid: contract.paid + amountUzs },
    }),
  },
  debt: {
    type: 'customer',
    roles: SELLERS,
    owed: customer => customer.creditBalance,
    entry: offBalance('customer'),
  },
  supplier: {
    type: 'supplier',
    roles: OWNER,
    owed: supplier => supplier.balance,
    entry: offBalance('supplier'),
    paysOut: true,
  },
};

const post = (books, body, facts) => {
  const { kind, refId, amount, note = null, location = null } = body;
  const { type, roles, owed, entry, paysOut } = KINDS[kind];
  requireRole(facts.actor, roles);
  const debtor = books.need(type, refId, { field: 'refId' });
  const account = accountFor(books, body.accountId, facts.actor);
  const { currency } = account;
  const rate = currency === 'UZS' ? null : checkedRate(books, body);
  const amountUzs = appliedPayment({ amount, currency, rate }, owed(debtor));
  const overdraftBy = paysOut ? checkFunds(books, account, body, facts.actor) : null;

  const record = {
    id: body.id ?? facts.newId(),
    clientId: body.clientId,
    kind,
    refId,
    amount,
    amountUzs,
    rate,
    accountId: account.id,
    accountName: account.name,
    currency,
    note,
    location,
    voided: false,
    ...madeFields(facts),
  };
  const cash = { category: kind, refId: record.id, note, rate, overdraftBy };
  const entries = [
    { kind: 'record', type: 'payment', record },
    entry(debtor, amountUzs),
    cashEntry(account, paysOut ? -amount : amount, cash, facts),
  ];
  return { record, entries };
};

export const PAYMENT = defineCommand({
  kind: 'payment',
  path: '/payments',
  summary: 'Take a payment on a contract or a debt, or pay a supplier',
  roles: MONEY_TAKERS,
  schema: paymentSchema,
  moves: 'money',
  reads: (body, get) => [
    [KINDS[body.kind].type, body.refId, 'balance'],
    ['account', body.accountId],
    get('account', body.accountId)?.currency === 'USD' && rateKey(body),
  ],
  writes: ({ id }) => [['payment', id]],
  post,
  describe: ({ kind, refId, accountId, amount }, get) => {
    const debtor = get(KINDS[kind].type, refId);
    const party = (debtor?.customer ?? debtor)?.name;
    const currency = get('account', accountId)?.currency;
    return { title: `payment.${kind}`, party, amount, currency };
  },
});
