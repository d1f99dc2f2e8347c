import { financedAmount } from './contracts.js';
import { accountEntries } from './settlement.js';

const NO_TOTALS = { count: 0, sold: 0, credit: 0, financed: 0, accounts: [] };

/**
 * The totals of the unvoided among some `sales`, as `GET /sales/totals` gives them, on top of its
 * totals for `older` ones if there are any. Only what the given `accounts` took is named.
 */
export const totalOfSales = (sales, accounts, older) => {
  const totals = { ...(older ?? NO_TOTALS) };
  const taken = new Map(totals.accounts.map(({ accountId, amount }) => [accountId, amount]));
  for (const sale of sales.filter(({ status }) => status !== 'voided')) {
    totals.count += 1;
    totals.sold += sale.totalUzs;
    totals.credit += sale.credit;
    if (sale.contract) totals.financed += financedAmount(sale.contract);
    for (const { accountId, amount } of accountEntries(sale)) {
      taken.set(accountId, (taken.get(accountId) ?? 0) + amount);
    }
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
