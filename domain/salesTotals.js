import { financedAmount } from './contracts.js';
import { saleDiscount } from './discounts.js';
import { convert } from './money.js';
import { isReturn } from './returns.js';
import { accountEntries } from './settlement.js';

const NO_TOTALS = {
  count: 0,
  sold: 0,
  discount: 0,
  returned: 0,
  credit: 0,
  financed: 0,
  accounts: [],
};

/**
 * The totals of some sales and returns, as `GET /sales/totals` gives them, on top of its
 * totals for `older` ones if there are any. Only what the given `accounts` took is named.
 */
export const totalOfSales = (documents, accounts, older) => {
  // The older ones' profit would pass for that of them all.
  const { profit, uncosted, ...totals } = { ...NO_TOTALS, ...older };
  const taken = new Map(totals.accounts.map(({ accountId, amount }) => [accountId, amount]));
  const take = (accountId, amount) => taken.set(accountId, (taken.get(accountId) ?? 0) + amount);
  for (const { totalUzs, offDebt, contractId, paidOut } of documents.filter(isReturn)) {
    totals.returned += totalUzs;
    totals[contractId ? 'financed' : 'credit'] -= offDebt;
    if (paidOut) take(paidOut.accountId, -paidOut.amount);
  }
  for (const sale of documents.filter(({ status }) => status === 'done')) {
    totals.count += 1;
    totals.sold += sale.totalUzs;
    totals.discount += convert(saleDiscount(sale), sale.currency, 'UZS', sale.rate);
    totals.credit += sale.credit;
    if (sale.contract) totals.financed += financedAmount(sale.contract);
    for (const { accountId, amount } of accountEntries(sale)) take(accountId, amount);
  }
  totals.accounts = accounts
    .filter(({ id }) => taken.get(id))
    .map(({ id, name, currency }) => ({
      accountId: id,
      accountName: name,
      currency,
      amount: taken.get(id),
    }));
  return totals;
};
