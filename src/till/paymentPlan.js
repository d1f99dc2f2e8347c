import { convert } from '../../domain/money.js';
import { unpaidUzs } from '../../domain/settlement.js';

const DEFAULT_MONTHS = 6;
const QUICK_AMOUNT_COUNT = 3;

/** The round sums that buyers hand over, in so'm and in cents. */
const NOTE_STEPS = {
  UZS: [5000, 10_000, 50_000, 100_000, 200_000, 500_000, 1_000_000],
  USD: [100, 500, 1000, 2000, 5000, 10_000],
};

/** The next round amounts above what is due. */
export const quickAmounts = (due, currency) => {
  const rounded = NOTE_STEPS[currency].map(step => Math.ceil(due / step) * step);
  return [...new Set(rounded)]
    .filter(amount => amount > due)
    .sort((one, other) => one - other)
    .slice(0, QUICK_AMOUNT_COUNT);
};

/** Those of the accounts that a sale can pay into. With no rate, dollars are out. */
export const usableAccounts = (accounts, rate) =>
  accounts.filter(account => rate || account.currency === 'UZS');

const findAccount = (accounts, currency, preferredIds) =>
  preferredIds.map(id => accounts.find(account => account.id === id)).find(Boolean) ??
  accounts.find(account => account.currency === currency) ??
  accounts[0];

const asEntry = ({ account, amount }) => ({ currency: account.currency, amount: amount ?? 0 });

// In a cash sale, the last tender that is left blank takes whatever the others leave unpaid.
const planTenders = (cart, owed, accountFor) => {
  const drafts = (cart.payment.tenders ?? [{}]).map(({ accountId, amount }) => {
    const account = accountFor(owed.currency, accountId);
    // An amount typed for an account that has since gone may be in another currency.
    return { account, amount: account.id === accountId ? amount : null };
  });
  const open = cart.payType === 'cash' ? drafts.findLast(draft => draft.amount === null) : null;
  return drafts.map(draft => {
    const others = drafts.filter(other => other !== draft).map(asEntry);
    const left = Math.max(0, unpaidUzs(owed, others));
    const due = convert(left, 'UZS', draft.account.currency, owed.rate);
    return {
      ...draft,
      due,
      typed: draft.amount,
      amount: draft.amount ?? (draft === open ? due : 0),
    };
  });
};

// Change for dollars or a split comes from the drawer: the last account used may be a card's.
const planChange = (cart, overUzs, tenders, { accounts, lastAccountIds }) => {
  const givenInto =
    tenders.length === 1 && tenders[0].account.currency === 'UZS' && tenders[0].account.id;
  const account = findAccount(accounts, 'UZS', [
    cart.payment.changeAccountId,
    givenInto,
    lastAccountIds.change,
  ]);
  return { account, amount: convert(overUzs, 'UZS', account.currency, cart.rate) };
};

/**
 * How a priced cart is paid, with defaults for all that the cashier left alone: the `terms` and
 * `account` of an installment, or else the `tenders`, the `change` and the so'm left on `credit`.
 */
export const planPayment = (cart, priced, { accounts, lastAccountIds, today }) => {
  const accountFor = (currency, id) =>
    findAccount(accounts, currency, [id, lastAccountIds[currency]]);
  if (cart.payType === 'installment') {
    const { downPayment, months, startDate = today, accountId } = cart.payment;
    return {
      terms: { downPayment: downPayment ?? 0, months: months ?? DEFAULT_MONTHS, startDate },
      account: accountFor('UZS', accountId),
    };
  }
  const owed = { total: priced.total, currency: priced.currency, rate: cart.rate };
  const tenders = accounts.length > 0 ? planTenders(cart, owed, accountFor) : [];
  const unpaid = unpaidUzs(owed, tenders.filter(tender => tender.amount > 0).map(asEntry));
  return {
    tenders,
    change: unpaid < 0 ? planChange(cart, -unpaid, tenders, { accounts, lastAccountIds }) : null,
    credit: Math.max(0, unpaid),
  };
};
