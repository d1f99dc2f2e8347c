import { sql } from 'kysely';

import { shiftDay } from '../../domain/businessDay.js';
import { boundWarehouseId, requireWarehouse } from '../../domain/roles.js';
import { buyersFound } from '../customers/customerSearch.js';
import { productsFound } from '../products/productSearch.js';
import { listOf, whereGiven } from '../storage/companyTables.js';
import { limitBySize, madeBefore, madeOnDays, readPage, withinPage } from '../storage/paging.js';
import { numbersNamedBy } from './saleKeys.js';
import { toSales } from './saleRows.js';
import { WHOLE_COMPANY } from './saleTotals.js';
import { NEWEST_FIRST, pageOfSalesWith } from './salesOfProducts.js';

// Building a line takes about as long as sending 1,000 stored bytes does.
const SALE_SIZE = sql`"lineCount" * 1000`;

/** A query for the sales that every filter but the search keeps. */
export const filteredSales = (
  tables,
  { from, to, before, warehouseId, sellerId, customerId, payType }
) =>
  tables
    .from('sales')
    .$call(whereGiven({ warehouseId, sellerId, 'sales.customerId': customerId, payType }))
    .$call(madeBefore(before))
    .$call(madeOnDays(from, to))
    .$if(Boolean(payType) && payType !== 'cash', sales =>
      // The indexes on payType leave cash out, and serve only a query that says so too.
      sales.where('payType', '<>', sql.lit('cash'))
    );

/** A query's filters, kept to the reader's own warehouse if they have one. */
export const inOwnWarehouse = ({ actor }, query) => {
  if (query.warehouseId) requireWarehouse(actor, query.warehouseId);
  return { ...query, warehouseId: boundWarehouseId(actor) ?? query.warehouseId };
};

// No index has a warehouse together with a seller or a product. So a search for what a branch never
// sold would read all that others did, unless it is kept to the months in which the sums have any.
const withinTradingMonths = async (tables, query) => {
  const { warehouseId, sellerId, q, from, to } = query;
  if (!warehouseId || !(sellerId || q) || from) return query;
  const { first, last } = await tables
    .from('saleSums')
    .select(({ fn }) => [fn.min('period').as('first'), fn.max('period').as('last')])
    .$call(whereGiven({ customerId: WHOLE_COMPANY, span: 'month', warehouseId, sellerId }))
    .executeTakeFirst();
  if (!first) return null;
  const end = shiftDay(`${last}-01`, 30);
  return { ...query, from: `${first}-01`, to: to < end ? to : end };
};

// A name or a phone may find thousands of sales, so only those that could be on this page are collected.
const ownSalesFound = async (context, sales, query) => {
  const productIds = await productsFound(context, query.q);
  const ofProducts = await pageOfSalesWith(context.tables, sales, productIds, query);
  const customers = await buyersFound(context, query.q);
  if (!customers) return ofProducts;
  const bought = sales.select('number').where('customerId', 'in', customers);
  return [...ofProducts, ...(await withinPage(bought, query, NEWEST_FIRST).execute())];
};

const listedSales = async (context, query) => {
  const { tables } = context;
  const filters = await withinTradingMonths(tables, inOwnWarehouse(context, query));
  const own = filters && filteredSales(tables, filters);
  if (own && !query.q) return own;
  const named = query.q ? await (await numbersNamedBy(context, query.q)).execute() : [];
  const found = [...named, ...(own ? await ownSalesFound(context, own, query) : [])];
  const numbers = found.map(row => row.number);
  return filteredSales(tables, query).where('number', 'in', listOf(tables, numbers, 'bigint'));
};

/** A page of the sales that the filters keep, newest first. A number or serial finds any warehouse's. */
export const listSales = async (context, query) => {
  const listed = await listedSales(context, query);
  const page = await limitBySize(listed, query, { ...NEWEST_FIRST, bytes: SALE_SIZE });
  const { items, next } = await readPage(listed.selectAll(), page, NEWEST_FIRST);
  return { items: await toSales(context.tables, items), next };
};
