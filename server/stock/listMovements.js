import { sql } from 'kysely';

import { fromThousandths } from '../../domain/quantity.js';
import { boundWarehouseId, requireWarehouse } from '../../domain/roles.js';
import { toInstant } from '../storage/columns.js';
import { whereGiven } from '../storage/companyTables.js';
import { encodeCursor, readPage } from '../storage/paging.js';
import { createDocumentReader } from './documentReader.js';
import { explainMovement } from './explainMovement.js';

const toMovement = row => ({
  id: row.id,
  productId: row.productId,
  productName: row.productName,
  unit: row.unit,
  warehouseId: row.warehouseId,
  warehouseName: row.warehouseName,
  type: row.type,
  qtyDelta: fromThousandths(row.qtyDelta),
  refId: row.refId,
  note: row.note,
  at: toInstant(row.at),
  by: row.by,
  byName: row.byName,
});

// Not a join: with one, SQLite reads all of a product's movements before it takes a page of them.
const lookUp = (tables, table, column, idColumn) =>
  tables.from(table).select(column).whereRef(`${table}.id`, '=', `movements.${idColumn}`);

/** Conditions that keep the same movements, but let an index find them. */
const indexHints =
  (tables, { productId, warehouseId, type }) =>
  rows => {
    // The indexes on type leave sales out, and serve only a query that says so too.
    if (type && type !== 'sale') return rows.where('type', '<>', sql.lit('sale'));
    // A product's index has a run for each warehouse. Once they are named, only their ends are read.
    return productId && !warehouseId
      ? rows.where('warehouseId', 'in', tables.from('warehouses').select('id'))
      : rows;
  };

const readRows = (tables, { productId, warehouseId, type, ...page }) =>
  readPage(
    tables
      .from('movements')
      .selectAll()
      .select([
        lookUp(tables, 'products', 'name', 'productId').as('productName'),
        lookUp(tables, 'products', 'unit', 'productId').as('unit'),
        lookUp(tables, 'products', 'serialTracked', 'productId').as('serialTracked'),
        lookUp(tables, 'warehouses', 'name', 'warehouseId').as('warehouseName'),
        lookUp(tables, 'employees', 'name', 'by').as('byName'),
      ])
      .$call(whereGiven({ productId, warehouseId, type }))
      .$call(indexHints(tables, { productId, warehouseId, type })),
    page,
    { order: ['seq', 'n'], direction: 'desc', toRecord: row => row }
  );

/**
 * A page of movements, each with what it was. It ends early when their documents are large. They
 * tell of receipts and sales, so staff with a warehouse read only its own.
 */
export const listMovements = async ({ tables, actor }, query) => {
  const warehouseId = query.warehouseId ?? boundWarehouseId(actor) ?? undefined;
  if (warehouseId) requireWarehouse(actor, warehouseId);
  const { items: rows, next } = await readRows(tables, { ...query, warehouseId });
  const documents = createDocumentReader(tables);
  const items = [];
  for (const row of rows) {
    if (documents.isSpent(row.refId)) {
      const { seq, n } = rows[items.length - 1];
      return { items, next: encodeCursor([seq, n]) };
    }
    items.push({ ...toMovement(row), ...(await explainMovement(tables, documents, row)) });
  }
  return { items, next };
};
