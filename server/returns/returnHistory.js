import { sql } from 'kysely';

import { boundWarehouseId, requireWarehouse } from '../../domain/roles.js';
import { whereGiven } from '../storage/companyTables.js';
import { limitBySize, madeBefore, madeOnDays, readPage } from '../storage/paging.js';
import { toReturns } from './returnRows.js';

const NEWEST_FIRST = { order: ['at', 'number'], direction: 'desc' };
const RETURN_SIZE = sql`"lineCount" * 1000`;

/** A query for the returns that some filters keep. */
export const filteredReturns = (tables, { from, to, before, ...filters }) => {
  const { saleId, warehouseId, sellerId, customerId, payType } = filters;
  return tables
    .from('returns')
    .$call(whereGiven({ saleId, warehouseId, sellerId, customerId, payType }))
    .$call(madeBefore(before))
    .$call(madeOnDays(from, to));
};

/** A page of returns. Staff with a warehouse read its own, and all those of a sale that they name. */
export const listReturns = async ({ tables, actor }, query) => {
  if (query.warehouseId) requireWarehouse(actor, query.warehouseId);
  const ownId = query.saleId ? null : boundWarehouseId(actor);
  const rows = filteredReturns(tables, {
    ...query,
    warehouseId: ownId ?? query.warehouseId,
  }).selectAll();
  const page = await limitBySize(rows, query, { ...NEWEST_FIRST, bytes: RETURN_SIZE });
  const { items, next } = await readPage(rows, page, NEWEST_FIRST);
  return { items: await toReturns(tables, items), next };
};
