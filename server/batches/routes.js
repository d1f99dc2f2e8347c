import { STOCK_KEEPERS, boundWarehouseId, requireWarehouse } from '../../domain/roles.js';
import { pageSchema, uuid } from '../../domain/schemas/fields.js';
import { batchSchema } from '../../domain/schemas/stock.js';
import { command, lookup } from '../commands/defineRoute.js';
import { findRow } from '../records/findRecord.js';
import { storedRecord } from '../storage/columns.js';
import { whereGiven } from '../storage/companyTables.js';
import { readStoredPage } from '../storage/paging.js';
import { receiveBatch } from './receiveBatch.js';

const listBatches = ({ tables, actor }, { supplierId, ...page }) => {
  const warehouseId = boundWarehouseId(actor) ?? undefined;
  return readStoredPage(
    tables.from('batches').$call(whereGiven({ supplierId, warehouseId })),
    page
  );
};

const readBatch = async ({ tables, actor, id }) => {
  const row = await findRow(tables, 'batch', id);
  requireWarehouse(actor, row.warehouseId);
  return storedRecord(row);
};

export const BATCH_ROUTES = [
  command('POST /batches', {
    summary: 'Receive goods from a supplier',
    roles: STOCK_KEEPERS,
    schema: batchSchema,
    creates: true,
    run: receiveBatch,
  }),
  lookup('GET /batches', {
    summary: 'List goods receipts, newest first',
    roles: STOCK_KEEPERS,
    schema: pageSchema.extend({ supplierId: uuid.optional() }),
    run: listBatches,
  }),
  lookup('GET /batches/:id', {
    summary: 'Read one goods receipt',
    roles: STOCK_KEEPERS,
    run: readBatch,
  }),
];
