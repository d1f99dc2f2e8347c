import { financedAmount } from '../../domain/contracts.js';
import { accountEntries } from '../../domain/settlement.js';
import { precompiled } from '../storage/store.js';
import { periodsOf } from './salePeriods.js';

const TOTAL_KEYS = ['period', 'sellerId', 'payType', 'accountId'];
export const TOTAL_FIGURES = ['count', 'sold', 'credit', 'financed', 'collected'];

const COLUMNS = ['tenant', ...TOTAL_KEYS, ...TOTAL_FIGURES];

const addFigures = precompiled((db, ...rows) =>
  db
    .insertInto('saleSums')
    .values(rows.map($ => Object.fromEntries(COLUMNS.map(name => [name, $[name]]))))
    .onConflict(conflict =>
      conflict
        .columns(['tenant', ...TOTAL_KEYS])
        .doUpdateSet(eb =>
          Object.fromEntries(
            TOTAL_FIGURES.map(name => [
              name,
              eb(`saleSums.${name}`, '+', eb.ref(`excluded.${name}`)),
            ])
          )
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

/** Adds a sale to the sums, or with a `sign` of -1 takes it out. */
export const countSale = async (context, sale, sign) => {
  const periods = periodsOf(sale);
  for (const figures of figuresOf(sale)) {
    for (const name of TOTAL_FIGURES) figures[name] *= sign;
    await context.store.runForRows(
      addFigures,
      periods.map(period => ({ period, ...figures }))
    );
  }
  context.touch('day', periods[0]);
};
