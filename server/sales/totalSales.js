import { businessDay, shiftDay } from '../../domain/businessDay.js';
import { hiddenAccountIds } from '../cash/accountAccess.js';
import { customersByPhone } from '../customers/customerSearch.js';
import { selectReturnFigures } from '../returns/returnFigures.js';
import { filteredReturns } from '../returns/returnHistory.js';
import { whereGiven } from '../storage/companyTables.js';
import { filteredSales, inOwnWarehouse } from './saleHistory.js';
import { numbersNamedBy } from './saleKeys.js';
import { SUM_FIGURES, WHOLE_COMPANY, selectFigures } from './saleTotals.js';

const [BEFORE_ANY_MONTH, AFTER_ANY_MONTH] = ['0', '9'];

const monthOf = day => day.slice(0, 7);

/** The `[span, first, last]` runs of periods that add up to some days: whole months, and each end. */
const runsOf = ({ from, to }) => {
  const firstMonth = from ? monthOf(shiftDay(`${monthOf(from)}-01`, 31)) : BEFORE_ANY_MONTH;
  const lastMonth = to ? monthOf(shiftDay(`${monthOf(to)}-01`, -1)) : AFTER_ANY_MONTH;
  if (firstMonth > lastMonth) return [['day', from, to]];
  return [
    ['month', firstMonth, lastMonth],
    ...(from ? [['day', from, `${monthOf(from)}-31`]] : []),
    ...(to ? [['day', `${monthOf(to)}-01`, to]] : []),
  ];
};

/** The kept sums of `customers`, a list or subquery of ids, for each account and run of periods. */
const wholeDaysFigures = async (tables, customers, query) => {
  const { warehouseId, sellerId, payType, customerId } = query;
  const sums = tables
    .from('saleSums')
    .where('customerId', 'in', customers)
    .$call(whereGiven({ warehouseId, sellerId, payType, customerId }))
    .select('accountId')
    .select(eb => SUM_FIGURES.map(name => eb.fn.sum(name).as(name)))
    .groupBy('accountId');
  const figures = [];
  for (const [span, first, last] of runsOf(query)) {
    const run = sums.where('span', '=', span).where(eb => eb.between('period', first, last));
    figures.push(...(await run.execute()));
  }
  return figures;
};

// The sums are of whole days, so the sales of the day that `before` cuts short are read.
const keptFigures = async (tables, customers, query) => {
  if (!query.before) return wholeDaysFigures(tables, customers, query);
  const cutDay = businessDay(query.before);
  const to = query.to < cutDay ? query.to : shiftDay(cutDay, -1);
  const from = query.from > cutDay ? query.from : cutDay;
  const ofCutDay = await filteredSales(tables, { ...query, from })
    .$if(Boolean(query.q), sales => sales.where('sales.customerId', 'in', customers))
    .$call(selectFigures)
    .execute();
  const returned = await filteredReturns(tables, { ...query, from })
    .$if(Boolean(query.q), returns => returns.where('customerId', 'in', customers))
    .$call(selectReturnFigures)
    .execute();
  return [
    ...(await wholeDaysFigures(tables, customers, { ...query, to })),
    ...ofCutDay,
    ...returned,
  ];
};

// The few sales that a search names are read, less those that a customer's sums already count.
const searchedFigures = async (context, query) => {
  const { tables } = context;
  const customers = await customersByPhone(context, query.q);
  const numbers = await numbersNamedBy(context, query.q);
  const ofNamedSales = (number, customerId) => rows =>
    rows
      .where(number, 'in', numbers)
      .$if(customers !== null, each =>
        each.where(eb => eb(customerId, 'is', null).or(customerId, 'not in', customers))
      );
  const sales = filteredSales(tables, query).$call(
    ofNamedSales('sales.number', 'sales.customerId')
  );
  const returns = filteredReturns(tables, query).$call(ofNamedSales('saleNumber', 'customerId'));
  const named = [
    ...(await sales.$call(selectFigures).execute()),
    ...(await returns.$call(selectReturnFigures).execute()),
  ];
  return customers ? [...named, ...(await keptFigures(tables, customers, query))] : named;
};

const figuresFor = (context, query) =>
  query.q
    ? searchedFigures(context, query)
    : keptFigures(context.tables, [query.customerId ?? WHOLE_COMPANY], query);

const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

/** The totals of the unvoided sales that a filter keeps: sold, and collected in the reader's accounts. */
export const totalSales = async (context, query) => {
  const rows = await figuresFor(context, inOwnWarehouse(context, query));
  const accounts = await context.tables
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
    returned: sumOf(rows, 'returned'),
    credit: sumOf(rows, 'credit'),
    financed: sumOf(rows, 'financed'),
    accounts: accounts
      .filter(({ accountId }) => !hidden.includes(accountId))
      .map(account => ({ ...account, amount: collectedIn(account.accountId) }))
      .filter(({ amount }) => amount !== 0),
  };
};
