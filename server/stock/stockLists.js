import { sql } from 'kysely';

import { fromThousandths } from '../../domain/quantity.js';
import { whereGiven } from '../storage/companyTables.js';
import { readPage } from '../storage/paging.js';

const RECENT_MOVEMENTS = 1000;
const BEST_SELLER_COUNT = 20;

const toStockRow = row => ({
  productId: row.productId,
  productName: row.productName,
  unit: row.unit,
  warehouseId: row.warehouseId,
  warehouseName: row.warehouseName,
  qty: fromThousandths(row.qty ?? 0),
});

// An archived record is listed only when it is asked for by id.
const namedOrActive = (table, id) =>
  whereGiven(id ? { [`${table}.id`]: id, [`${table}.removed`]: 0 } : { [`${table}.archived`]: 0 });

/** All goods in every warehouse, by name and oldest warehouse first, with 0 where there has never been any. */
export const listStock = ({ tables }, query) =>
  readPage(
    tables
      .from('products')
      .crossJoin('warehouses')
      .leftJoin('stock', join =>
        join
          .onRef('stock.tenant', '=', 'products.tenant')
          .onRef('stock.productId', '=', 'products.id')
          .onRef('stock.warehouseId', '=', 'warehouses.id')
      )
      .select(['products.id as productId', 'products.name as productName', 'products.nameKey'])
      .select(['warehouses.id as warehouseId', 'warehouses.name as warehouseName', 'unit', 'qty'])
      .select('warehouses.createdOrder')
      .where('warehouses.tenant', '=', tables.tenant)
      .$if(!query.productId, rows => rows.where('service', '=', 0))
      .$call(namedOrActive('products', query.productId))
      .$call(namedOrActive('warehouses', query.warehouseId)),
    query,
    {
      order: ['products.nameKey', 'products.id', 'warehouses.createdOrder', 'warehouses.id'],
      positionOf: row => [row.nameKey, row.productId, row.createdOrder, row.warehouseId],
      toRecord: toStockRow,
    }
  );

/** The products on most sale lines among the latest movements. */
export const listBestSellers = async ({ tables }, { warehouseId }) => {
  const recent = tables
    .from('movements')
    .select(['productId', 'type', 'seq'])
    .$call(whereGiven({ warehouseId }))
    .orderBy('seq', 'desc')
    .orderBy('n', 'desc')
    .limit(RECENT_MOVEMENTS);
  const linesKept = sql`sum(case type when 'sale' then 1 when 'void' then -1 else 0 end)`;
  const items = await tables.db
    .selectFrom(recent.as('recent'))
    .select('productId')
    .groupBy('productId')
    .having(linesKept, '>', 0)
    .orderBy(linesKept, 'desc')
    .orderBy(sql`max(seq)`, 'desc')
    .limit(BEST_SELLER_COUNT)
    .execute();
  return { items, next: null };
};
