import { RuleError, invalidField } from '../errors.js';
import { formatMoney } from '../format.js';
import { sumAmounts } from '../money.js';
import { owedOnSale, refundIn, refundLeftIn, refundedBy } from '../returns.js';
import { accountFor, checkedRate, rateKey } from './moneyChecks.js';

/** The account that pays a return out: the one that it names, or else the first that its sale was paid into. */
export const refundAccountId = (request, sale) => request.accountId ?? sale?.accountId;

/** Gives `todaysRate()`, which checks the rate only if something converts at it. */
const rateWhenNeeded = (books, request) => {
  const { inForce } = books.get(...rateKey(request));
  let rate = request.rate ? null : inForce;
  return () => (rate ??= checkedRate(books, request));
};

/** Where a refund goes: `towards` a new sale as far as that has `room`, and the rest out of an account. */
const planRefund = (books, request, sale, refundUzs, { actor, newSale, todaysRate }) => {
  const dueIn = currency => refundIn(currency, sale, refundUzs, todaysRate);
  const towards = newSale ? Math.min(dueIn(newSale.currency), newSale.room) : 0;
  const isSpent = newSale ? towards === dueIn(newSale.currency) : refundUzs === 0;
  const accountId = refundAccountId(request, sale);
  const isPaidOut = request.amount > 0 || (!isSpent && (request.accountId || request.amount !== 0));
  if (!isPaidOut) return { towards, amount: isSpent ? 0 : null, account: null };
  if (!accountId) throw invalidField('accountId', 'choose the account that hands the money back');

  const account = accountFor(books, accountId, actor);
  if (isSpent) return { towards, amount: 0, account };
  const spent = { amount: towards, currency: newSale?.currency };
  const amount = refundLeftIn(account.currency, sale, refundUzs, todaysRate, spent);
  return { towards, amount, account };
};

const refundChanged = () =>
  new RuleError(
    'refund_changed',
    'What is owed on this sale has changed: look at the refund again'
  );

/** The flags for a return in which something else was handed over than was due. */
export const refundFlags = ({ id, offDebt, owedBack }, dueOffDebt, request) => {
  // It has a review of its own even in an exchange, which stays until the money is handed back.
  const subject = { kind: 'return', refId: id, body: request };
  return [
    ['refund_short', owedBack, 'more must go back to the buyer'],
    ['refund_over', -owedBack, 'too much was handed back'],
    ['debt_differs', Math.abs(dueOffDebt - offDebt), 'more or less came off the debt than was due'],
  ]
    .filter(([, amount]) => amount > 0)
    .map(([code, amount, words]) => {
      const flag = new RuleError(code, `${formatMoney(amount, 'UZS')} ${words}`, { amount });
      return Object.assign(flag, { subject });
    });
};

/**
 * Where a return's `totalUzs` goes: `offDebt`, `towards` a `newSale`, and `amount` out of an
 * `account`. If the request says that something else was handed over, that is what happened: the
 * debt takes the rest as far as it can, and what is left is `owedBack`.
 */
export const settleReturn = (books, request, { sale, totalUzs, ...debtors }, facts) => {
  const todaysRate = rateWhenNeeded(books, request);
  const owed = owedOnSale(sale, debtors);
  const dueOffDebt = Math.min(totalUzs, owed);
  const due = planRefund(books, request, sale, totalUzs - dueOffDebt, { ...facts, todaysRate });
  const { account } = due;
  const [amount, towards] = [request.amount ?? due.amount, request.towards ?? due.towards];
  if (amount === due.amount && towards === due.towards) {
    return { ...due, dueOffDebt, offDebt: dueOffDebt, owedBack: 0 };
  }

  books.note(refundChanged());
  const given = [
    { amount, currency: account?.currency },
    { amount: towards, currency: facts.newSale?.currency },
  ];
  const rest = totalUzs - sumAmounts(given.map(each => refundedBy(each, sale, todaysRate)));
  const offDebt = Math.max(0, Math.min(rest, owed));
  return { account, amount, towards, dueOffDebt, offDebt, owedBack: rest - offDebt };
};
