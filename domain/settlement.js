import { downPaymentProblem } from './contracts.js';
import { RuleError, invalidField } from './errors.js';
import { formatMoney } from './format.js';
import { convert, isWithinACent, linesTotal, sumAmounts } from './money.js';

/**
 * What is still to pay in so'm after `{ currency, amount }` entries; negative when change is due.
 * Dollars are netted before they convert, so that several dollar tenders round once.
 */
export const unpaidUzs = ({ total, currency, rate }, entries) => {
  const netOf = wanted =>
    sumAmounts(entries.filter(entry => entry.currency === wanted).map(entry => entry.amount));
  const dollars = netOf('USD');
  const paid = netOf('UZS') + (dollars && convert(dollars, 'USD', 'UZS', rate));
  const unpaid = convert(total, currency, 'UZS', rate) - paid;
  const hasDollars = entries.some(entry => entry.currency === 'USD');
  const isMixed = currency === 'UZS' || entries.some(entry => entry.currency === 'UZS');
  return hasDollars && isMixed && isWithinACent(unpaid, rate) ? 0 : unpaid;
};

const settleInOneAccount = (sale, amount, currencyOf) => {
  if (amount === 0 && !sale.accountId) return [];
  if (!sale.accountId) throw invalidField('accountId', 'choose the account that takes the money');
  const currency = currencyOf(sale.accountId);
  const converted = convert(amount, sale.currency, currency, sale.rate);
  return converted > 0 ? [{ accountId: sale.accountId, currency, amount: converted }] : [];
};

const withCurrency = ({ accountId, amount }, currencyOf) => ({
  accountId,
  currency: currencyOf(accountId),
  amount,
});

const tendersOf = (sale, currencyOf) =>
  (sale.tenders ?? [])
    .filter(({ amount }) => amount > 0)
    .map(each => withCurrency(each, currencyOf));

const settleDownPayment = (sale, currencyOf) => {
  const downPayment = sale.contract.downPayment - sale.prepaid;
  if (!sale.tenders?.length) return settleInOneAccount(sale, downPayment, currencyOf);
  const tenders = tendersOf(sale, currencyOf);
  if (unpaidUzs({ ...sale, total: downPayment }, tenders) !== 0) {
    throw invalidField('tenders', 'must add up to the down payment');
  }
  return tenders;
};

const settleInstallment = (sale, total, currencyOf) => {
  if (sale.currency !== 'UZS') throw invalidField('currency', 'an installment sale is in UZS');
  if (!sale.contract) throw invalidField('contract', 'an installment sale needs its terms');
  if (sale.change) throw invalidField('change', 'a down payment has no change');
  const problem = downPaymentProblem(total, sale.contract.downPayment);
  if (problem) throw problem;
  const tenders = settleDownPayment(sale, currencyOf);
  return { payType: 'installment', tenders, change: null, credit: 0 };
};

/** What a sale put into each account, with the change as a negative amount. */
export const accountEntries = ({ tenders, change }) =>
  change ? [...tenders, { ...change, amount: -change.amount }] : tenders;

const settleTenders = (sale, total, currencyOf) => {
  const tenders = tendersOf(sale, currencyOf);
  const change = sale.change?.amount ? withCurrency(sale.change, currencyOf) : null;
  const credit = unpaidUzs({ ...sale, total }, accountEntries({ tenders, change }));
  if (credit < 0) {
    throw new RuleError(
      'overpayment',
      `The payment is ${formatMoney(-credit, 'UZS')} over the total; give it as change`,
      { owed: convert(total, sale.currency, 'UZS', sale.rate) }
    );
  }
  // Otherwise a sale could pay cash out of the drawer and book it as the buyer's debt.
  if (change && credit > 0) throw invalidField('change', 'is more than was paid over the total');
  return { payType: credit > 0 ? 'credit' : 'cash', tenders, change, credit };
};

const settleByType = (sale, total, currencyOf) => {
  if (sale.payType === 'installment') return settleInstallment(sale, total, currencyOf);
  if (sale.contract) throw invalidField('contract', 'only an installment sale has a contract');
  if (sale.payType === 'credit' || sale.tenders?.length || sale.change) {
    return settleTenders(sale, total - sale.prepaid, currencyOf);
  }
  const tenders = settleInOneAccount(sale, total - sale.prepaid, currencyOf);
  return { payType: 'cash', tenders, change: null, credit: 0 };
};

/**
 * Where the money of a sale's request goes, given `currencyOf(accountId)`. `entries` are the signed
 * amounts for the accounts, and `credit` is the so'm added to the customer's debt. `payType` is the
 * one to store: a remainder makes a credit sale. A return has `prepaid` some of an exchange.
 */
export const settleSale = (sale, currencyOf, prepaid = 0) => {
  const total = linesTotal(sale.lines);
  const totalUzs = convert(total, sale.currency, 'UZS', sale.rate);
  const settled = settleByType({ ...sale, prepaid }, total, currencyOf);
  if (settled.payType !== 'cash' && !sale.customerId) {
    throw invalidField('customerId', 'a sale that is not paid in full needs a customer');
  }
  const entries = accountEntries(settled);
  const converts =
    entries.some(entry => entry.currency !== sale.currency) ||
    (settled.credit > 0 && sale.currency !== 'UZS');
  return { ...settled, total, totalUzs, prepaid, entries, converts };
};
