import { z } from 'zod';

import { GOODS_HANDLERS, OWNER, SELLERS, STOCK_KEEPERS } from '../../domain/roles.js';
import { pageSchema, uuid } from '../../domain/schemas/fields.js';
import { MOVEMENT_TYPES, adjustmentSchema } from '../../domain/schemas/stock.js';
import { command, lookup } from '../commands/defineRoute.js';
import { adjustStock } from './adjustStock.js';
import { listMovements } from './listMovements.js';
import { listBestSellers, listStock } from './stockLists.js';

const stockQuery = pageSchema.extend({ productId: uuid.optional(), warehouseId: uuid.optional() });

export const STOCK_ROUTES = [
  lookup('GET /stock', {
    summary: 'List stock by product name',
    roles: GOODS_HANDLERS,
    schema: stockQuery,
    run: listStock,
  }),
  command('POST /stock-adjustments', {
    summary: 'Set a stock to what was counted',
    roles: OWNER,
    schema: adjustmentSchema,
    run: adjustStock,
    againWith: ({ countedCodes }) => ({ countedCodes }),
  }),
  lookup('GET /movements', {
    summary: 'List stock movements, newest first',
    roles: STOCK_KEEPERS,
    schema: stockQuery.extend({ type: z.enum(MOVEMENT_TYPES).optional() }),
    run: listMovements,
  }),
  lookup('GET /best-sellers', {
    summary: 'List the products that sold most lately',
    roles: SELLERS,
    schema: z.object({ warehouseId: uuid.optional() }),
    run: listBestSellers,
  }),
];
