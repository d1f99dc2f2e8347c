import { businessDay, monthOf, shiftDay } from '../../domain/businessDay.js';
import { invalidField } from '../../domain/errors.js';
import { hiddenAccountIds } from '../cash/accountAccess.js';
import { buyersFound } from '../customers/customerSearch.js';
import { productsFound } from '../products/productSearch.js';
import { selectReturnFigures } from '../returns/returnFigures.js';
import { filteredReturns } from '../returns/returnHistory.js';
import { listOf, whereGiven } from '../storage/companyTables.js';
import { filteredSales, inOwnWarehouse } from './saleHistory.js';
import { numbersNamedBy } from './saleKeys.js';
import { SUM_FIGURES, WHOLE_COMPANY, selectFigures } from './saleTotals.js';
import { hasProducts, pageOfSalesWith } from './salesOfProducts.js';

const MOST_SALES_OF_PRODUCTS = 1000;
const [BEFORE_ANY_MONTH, AFTER_ANY_MONTH] = ['0', '9'];

/** The `[span, first, last]` runs of periods that add up to some days: whole months, and each end. */
const runsOf = ({ from, to }, span) => {
  if (span === 'day') return [['day', from ?? BEFORE_ANY_MONTH, to ?? AFTER_ANY_MONTH]];
  const firstMonth = from ? monthOf(shiftDay(`${monthOf(from)}-01`, 31)) : BEFORE_ANY_MONTH;
  const lastMonth = to ? monthOf(shiftDay(`${monthOf(to)}-01`, -1)) : AFTER_ANY_MONTH;
  if (firstMonth > lastMonth) return [['day', from, to]];
  return [
    ['month', firstMonth, lastMonth],
    ...(from ? [['day', from, `${monthOf(from)}-31`]] : []),
    ...(to ? [['day', `${monthOf(to)}-01`, to]] : []),
  ];
};

/**
 * The kept sums of `customers`, a list or subquery of ids, for each value of a `column` and each run
 * of periods. With a `span` of 'day', no month stands in for its days.
 */
export const wholeDaysFigures = async (
  tables,
  customers,
  query,
  { column = 'accountId', span } = {}
) => {
  const { warehouseId, sellerId, payType, customerId } = query;
  const sums = tables
    .from('saleSums')
    .where('customerId', 'in', customers)
    .$call(whereGiven({ warehouseId, sellerId, payType, customerId }))
    .select(column)
    .select(eb => SUM_FIGURES.map(name => eb.fn.sum(name).as(name)))
    .groupBy(column);
  const figures = [];
  for (const [length, first, last] of runsOf(query, span)) {
    const run = sums.where('span', '=', length).where(eb => eb.between('period', first, last));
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

const allSalesWith = async (tables, productIds, query) => {
  const page = { limit: MOST_SALES_OF_PRODUCTS };
  const rows = await pageOfSalesWith(tables, filteredSales(tables, query), productIds, page);
  if (rows.length <= page.limit) return rows.map(row => row.number);
  throw invalidField('q', `finds over ${page.limit} sales: choose fewer days`, {
    reason: 'tooManySales',
  });
};

// The few sales that a search names are read, less those that a customer's sums already count.
const searchedFigures = async (context, query) => {
  const { tables } = context;
  const customers = await buyersFound(context, query.q);
  const productIds = await productsFound(context, query.q);
  const byCode = await (await numbersNamedBy(context, query.q)).execute();
  const found = [
    ...byCode.map(row => row.number),
    ...(await allSalesWith(tables, productIds, query)),
  ];
  const numbers = listOf(tables, found, 'bigint');
  const ofOthers = customerId => rows =>
    rows.where(eb => eb(customerId, 'is', null).or(customerId, 'not in', customers));
  const sales = filteredSales(tables, query)
    .where('sales.number', 'in', numbers)
    .$if(customers !== null, ofOthers('sales.customerId'));
  // A return counts on its own day, so its sale may be from before these.
  const ofProducts =
    productIds.length > 0 ? [hasProducts(tables, 'returns.saleNumber', productIds)] : [];
  const returns = filteredReturns(tables, query)
    .where(eb => eb.or([eb('saleNumber', 'in', numbers), ...ofProducts.map(has => has(eb))]))
    .$if(customers !== null, ofOthers('customerId'));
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

/** Each figure's sum over some rows. */
export const addUp = rows => Object.fromEntries(SUM_FIGURES.map(name => [name, sumOf(rows, name)]));

/** For the owner alone: the `profit` of some figures, and the `uncosted` sales that it leaves out. */
export const profitFor = ({ role }, { sold, returned, cost, uncosted }) =>
  role === 'owner' ? { profit: sold - returned - uncosted - cost, uncosted } : {};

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
  const figures = addUp(rows);
  const { count, sold, discount, returned, credit, financed } = figures;
  return {
    ...{ count, sold, discount, returned, credit, financed },
    ...profitFor(context.actor, figures),
    accounts: accounts
      .filter(({ accountId }) => !hidden.includes(accountId))
      .map(account => ({ ...account, amount: collectedIn(account.accountId) }))
      .filter(({ amount }) => amount !== 0),
  };
};
