import { contractRemaining } from '../contracts.js';
import { RuleError } from '../errors.js';
import { formatMoney } from '../format.js';
import { overpayment, splitPayment } from '../payments.js';
import { MONEY_TAKERS, OWNER, SELLERS, requireRole } from '../roles.js';
import { MAX_SEEN_PAYMENTS, paymentSchema } from '../schemas/money.js';
import { defineCommand } from './defineCommand.js';
import { cashEntry, madeFields } from './entries.js';
import { accountFor, checkFunds, checkedRate, rateKey } from './moneyChecks.js';
import { readsInReviewAs } from './problems.js';

const offBalance =
  type =>
  ({ id }, amountUzs) => ({ kind: 'balance', type, id, delta: -amountUzs });

/** For each kind of payment, the `type` of record that it is on, and the `entry` that it makes there. */
export const PAYMENT_KINDS = {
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

/** The problem of a payment above what is `owed`, if it has an `excess`. */
export const excessProblem = (owed, excess, currency) => {
  const message = `${formatMoney(excess, currency)} more than was owed must go back`;
  const flag = new RuleError('excess_payment', message, { owed, excess, currency });
  return excess > 0 && readsInReviewAs(flag, overpayment(owed));
};

const crossingProblem = ({ id, amount, currency, at, by, byName }) =>
  new RuleError('payment_crossed', `${byName} took ${formatMoney(amount, currency)} too`, {
    paymentId: id,
    amount,
    currency,
    at,
    by,
    byName,
  });

/** The key of the other payments on the same record that this one's maker did not know of. */
const crossedKey = ({ refId }) => ['crossedPayments', refId];

const post = (books, body, facts) => {
  const { kind, refId, amount, note = null, location = null } = body;
  const { type, roles, owed, entry, paysOut } = PAYMENT_KINDS[kind];
  requireRole(facts.actor, roles);
  const debtor = books.need(type, refId, { field: 'refId' });
  const account = accountFor(books, body.accountId, facts.actor);
  const { currency } = account;
  const rate = currency === 'UZS' ? null : checkedRate(books, body);
  const { amountUzs, excess } = splitPayment({ amount, currency, rate }, owed(debtor));
  books.note(excessProblem(owed(debtor), excess, currency));
  for (const other of books.get(...crossedKey(body)) ?? []) books.note(crossingProblem(other));
  const overdraftBy = paysOut ? checkFunds(books, account, body, facts.actor) : null;

  const record = {
    id: body.id ?? facts.newId(),
    clientId: body.clientId,
    kind,
    refId,
    amount,
    amountUzs,
    excess,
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
    [PAYMENT_KINDS[body.kind].type, body.refId, 'balance'],
    ['account', body.accountId],
    get('account', body.accountId)?.currency === 'USD' && rateKey(body),
    crossedKey(body),
  ],
  writes: ({ id }) => [['payment', id]],
  // It gets an id of its own, by which the next payment can say that it knew of this one.
  stamp: ({ clientId, id = clientId, refId }, { all }, syncedAt) => {
    const known = all('payment').filter(payment => payment.refId === refId);
    const newest = known.sort((one, other) => other.at.localeCompare(one.at));
    const paymentIds = newest.slice(0, MAX_SEEN_PAYMENTS).map(payment => payment.id);
    return { id, seen: { until: syncedAt, paymentIds } };
  },
  post,
  describe: ({ kind, refId, accountId, amount }, get) => {
    const debtor = get(PAYMENT_KINDS[kind].type, refId);
    const party = (debtor?.customer ?? debtor)?.name;
    const currency = get('account', accountId)?.currency;
    return { title: `payment.${kind}`, party, amount, currency };
  },
});
