import { businessDay, shiftDay } from '../../../domain/businessDay.js';
import { financedAmount } from '../../../domain/contracts.js';
import { accountEntries } from '../../../domain/settlement.js';

const PERIOD_DATES = {
  today: (_, today) => ({ from: today, to: today }),
  yesterday: (_, today) => ({ from: shiftDay(today, -1), to: shiftDay(today, -1) }),
  range: ({ from, to }) => ({ from, to }),
  all: () => ({}),
};

export const PERIODS = Object.keys(PERIOD_DATES);

/** The query for `GET /sales`. A search looks through every day, as a buyer seldom knows the date. */
export const salesQuery = (filter, text, today) => ({
  ...(text ? { q: text } : PERIOD_DATES[filter.period](filter, today)),
  sellerId: filter.sellerId ?? undefined,
  customerId: filter.customerId ?? undefined,
});

const mentions = (sale, text) => {
  const wanted = text.replace(/[\s()+-]/g, '').toUpperCase();
  const codes = [sale.reference, sale.customerPhone, ...sale.lines.map(line => line.serialCode)];
  if (sale.number && sale.number === Number(wanted.replace(/^[#№]/, ''))) return true;
  return codes.some(code => code?.replace(/[\s-]/g, '').toUpperCase().endsWith(wanted));
};

/** Whether a sale made on this phone belongs under a `salesQuery`. */
export const matchesQuery = (sale, { from, to, sellerId, customerId, q }) => {
  const day = businessDay(sale.at);
  return (
    (!from || (from <= day && day <= to)) &&
    (!sellerId || sale.sellerId === sellerId) &&
    (!customerId || sale.customerId === customerId) &&
    (!q || mentions(sale, q))
  );
};

const NO_TOTALS = { count: 0, sold: 0, credit: 0, financed: 0, accounts: [] };

/** The server's totals with the sales that they lack, whose money is in the drawer already. */
export const totalsWith = (serverTotals, uncounted) => {
  const totals = { ...(serverTotals ?? NO_TOTALS) };
  const accounts = new Map(totals.accounts.map(account => [account.accountId, account]));

  for (const sale of uncounted.filter(({ status }) => status !== 'voided')) {
    const { totalUzs, credit, contract } = sale;
    totals.count += 1;
    totals.sold += totalUzs;
    totals.credit += credit;
    if (contract) totals.financed += financedAmount(contract);
    for (const entry of accountEntries(sale)) {
      const earlier = accounts.get(entry.accountId)?.amount ?? 0;
      accounts.set(entry.accountId, { ...entry, amount: earlier + entry.amount });
    }
  }
  return { ...totals, accounts: [...accounts.values()] };
};
