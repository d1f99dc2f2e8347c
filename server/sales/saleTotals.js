import { businessDay } from '../../domain/businessDay.js';
import { financedAmount } from '../../domain/contracts.js';
import { accountEntries } from '../../domain/settlement.js';
import { precompiled } from '../storage/store.js';

// Sums are kept for each business day and for all time, so that a total need not read the sales.

/** The `period` of the sums over every day. It sorts after any date. */
export const ALL_TIME = 'all';

/** The `period` of one customer's sums over every day. */
export const allTimeOf = customerId => `${ALL_TIME}:${customerId}`;

export const TOTAL_KEYS = ['period', 'sellerId', 'payType', 'accountId'];
export const TOTAL_FIGURES = ['count', 'sold', 'credit', 'financed', 'collected'];

const addFigures = precompiled((db, $) =>
  db
    .insertInto('saleTotals')
    .values(Object.fromEntries(['tenant', ...TOTAL_KEYS, ...TOTAL_FIGURES].map(n => [n, $[n]])))
    .onConflict(conflict =>
      conflict
        .columns(['tenant', ...TOTAL_KEYS])
        .doUpdateSet(eb =>
          Object.fromEntries(TOTAL_FIGURES.map(n => [n, eb(`saleTotals.${n}`, '+', $[n])]))
        )
    )
);

/** What a sale adds, one row for each account. Its own figures ride on the first row. */
export const figuresOf = sale => {
  const { sellerId, payType, contract } = sale;
  const entries = accountEntries(sale);
  const own = {
    count: 1,
    sold: sale.totalUzs,
    credit: sale.credit,
    financed: contract ? financedAmount(contract) : 0,
  };
  return (entries.length > 0 ? entries : [{ accountId: '', amount: 0 }]).map((entry, index) => ({
    sellerId,
    payType,
    accountId: entry.accountId,
    collected: entry.amount,
    ...(index === 0 ? own : { count: 0, sold: 0, credit: 0, financed: 0 }),
  }));
};

/** The periods whose sums count a sale. */
export const periodsOf = ({ at, customerId }) => [
  businessDay(at),
  ALL_TIME,
  ...(customerId ? [allTimeOf(customerId)] : []),
];

/** Adds a sale to the sums, or with a `sign` of -1 takes it out. */
export const countSale = async (context, sale, sign) => {
  const periods = periodsOf(sale);
  for (const figures of figuresOf(sale)) {
    for (const name of TOTAL_FIGURES) figures[name] *= sign;
    for (const period of periods) await context.store.run(addFigures, { period, ...figures });
  }
  context.touch('day', periods[0]);
};
