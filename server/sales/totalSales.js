import { sql } from 'kysely';

import { hiddenAccountIds } from '../cash/accountAccess.js';
import { customersByPhone } from '../customers/customerSearch.js';
import { storedRecord } from '../storage/columns.js';
import { whereGiven } from '../storage/store.js';
import { filteredSales } from './saleHistory.js';
import { numbersNamedBy } from './saleKeys.js';
import { COMPANY_MARKS, CUSTOMER_MARKS, CUSTOMER_PERIOD, spansOf } from './salePeriods.js';
import { TOTAL_FIGURES, figuresOf } from './saleTotals.js';

/** The kept sums of some `rows` over the query's days. `periodOf(end)` gives the end of a span. */
const sumKept = async (store, query, { rows, marks, periodOf }) => {
  const { sellerId, payType } = query;
  const sums = rows
    .where('saleSums.tenant', '=', store.tenant)
    .$call(whereGiven({ sellerId, payType }))
    .select('accountId')
    .select(eb => TOTAL_FIGURES.map(name => eb.fn.sum(name).as(name)))
    .groupBy('accountId');
  const figures = [];
  for (const span of spansOf(marks, query)) {
    figures.push(
      ...(await sums.where(eb => eb.between('period', ...span.map(periodOf))).execute())
    );
  }
  return figures;
};

const companyFigures = (store, query) =>
  sumKept(store, query, {
    rows: store.db.selectFrom('saleSums'),
    marks: COMPANY_MARKS,
    periodOf: end => end,
  });

/** `customers` is a subquery of `customerId`s. A cross join makes SQLite start from them. */
const customerFigures = (store, customers, query) =>
  sumKept(store, query, {
    rows: store.db
      .selectFrom(customers.as('buyers'))
      .crossJoin('saleSums')
      .$call(whereGiven({ customerId: query.customerId })),
    marks: CUSTOMER_MARKS,
    periodOf: end => sql`${CUSTOMER_PERIOD} || buyers."customerId" || ${end}`,
  });

// The few sales that a search names are read, less those that a customer's sums already count.
const searchedFigures = async (context, query) => {
  const { store } = context;
  const customers = customersByPhone(store, query.q);
  const named = await filteredSales(store, query)
    .select('record')
    .where('number', 'in', await numbersNamedBy(context, query.q))
    .$if(customers !== null, sales =>
      sales.where(eb => eb('customerId', 'is', null).or('customerId', 'not in', customers))
    )
    .execute();
  return [
    ...named
      .map(storedRecord)
      .filter(sale => sale.status === 'done')
      .flatMap(figuresOf),
    ...(customers ? await customerFigures(store, customers, query) : []),
  ];
};

const figuresFor = (context, query) => {
  const { store } = context;
  if (query.q) return searchedFigures(context, query);
  if (!query.customerId) return companyFigures(store, query);
  const customer = store.db.selectNoFrom(eb => eb.val(query.customerId).as('customerId'));
  return customerFigures(store, customer, query);
};

const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

/** The totals of the unvoided sales that a filter keeps: sold, and collected in the reader's accounts. */
export const totalSales = async (context, query) => {
  const rows = await figuresFor(context, query);
  const accounts = await context.store
    .from('accounts')
    .select(['id as accountId', 'name as accountName', 'currency'])
    .orderBy('nameKey')
    .orderBy('id')
    .execute();
  const hidden = await hiddenAccountIds(context);
  const collectedIn = id =>
    sumOf(
      rows.filter(row => row.accountId === id),
      'collected'
    );
  return {
    count: sumOf(rows, 'count'),
    sold: sumOf(rows, 'sold'),
    credit: sumOf(rows, 'credit'),
    financed: sumOf(rows, 'financed'),
    accounts: accounts
      .filter(({ accountId }) => !hidden.includes(accountId))
      .map(account => ({ ...account, amount: collectedIn(account.accountId) }))
      .filter(({ amount }) => amount !== 0),
  };
};
