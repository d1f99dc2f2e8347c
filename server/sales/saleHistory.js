import { sql } from 'kysely';

import { boundWarehouseId, requireWarehouse } from '../../domain/roles.js';
import { buyersFound } from '../customers/customerSearch.js';
import { productsFound } from '../products/productSearch.js';
import { listOf, whereGiven } from '../storage/companyTables.js';
import { limitBySize, madeBefore, madeOnDays, readPage, withinPage } from '../storage/paging.js';
import { numbersNamedBy } from './saleKeys.js';
import { toSales } from './saleRows.js';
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

// A name or a phone may find thousands of sales, so only those that could be on this page are collected.
const numbersFound = async (context, sales, query) => {
  const { tables } = context;
  const productIds = await productsFound(context, query.q);
  const ofProducts = await pageOfSalesWith(tables, sales, productIds, query);
  const rows = await (await numbersNamedBy(context, query.q)).execute();
  const customers = await buyersFound(context, query.q);
  if (customers) {
    const bought = sales.select('number').where('customerId', 'in', customers);
    rows.push(...(await withinPage(bought, query, NEWEST_FIRST).execute()));
  }
  return listOf(tables, [...ofProducts, ...rows.map(row => row.number)], 'bigint');
};

/** A page of the sales that the filters keep, newest first. A number or serial finds any warehouse's. */
export const listSales = async (context, query) => {
  const own = filteredSales(context.tables, inOwnWarehouse(context, query));
  const found = query.q && (await numbersFound(context, own, query));
  const listed = found ? filteredSales(context.tables, query).where('number', 'in', found) : own;
  const page = await limitBySize(listed, query, { ...NEWEST_FIRST, bytes: SALE_SIZE });
  const { items, next } = await readPage(listed.selectAll(), page, NEWEST_FIRST);
  return { items: await toSales(context.tables, items), next };
};
