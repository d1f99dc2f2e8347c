import { z } from 'zod';

import { STOCK_KEEPERS } from '../../domain/roles.js';
import { pageSchema, uuid } from '../../domain/schemas/fields.js';
import {
  acceptanceSchema,
  cancellationSchema,
  transferSchema,
} from '../../domain/schemas/stock.js';
import { command, lookup } from '../commands/defineRoute.js';
import { findRow } from '../records/findRecord.js';
import { storedRecord } from '../storage/columns.js';
import { whereGiven } from '../storage/companyTables.js';
import { readStoredPage } from '../storage/paging.js';
import { acceptTransfer, cancelTransfer } from './closeTransfer.js';
import { sendTransfer } from './sendTransfer.js';

const SIDE_BY_DIRECTION = { incoming: 'toWh', outgoing: 'fromWh' };

const listTransfers = ({ tables, actor }, { direction, status, ...query }) => {
  const warehouseId = query.warehouseId ?? (direction && actor.warehouseId);
  const sides = direction ? [SIDE_BY_DIRECTION[direction]] : Object.values(SIDE_BY_DIRECTION);
  const rows = tables
    .from('transfers')
    .$call(whereGiven({ status }))
    .$if(Boolean(warehouseId), each =>
      each.where(eb => eb.or(sides.map(side => eb(side, '=', warehouseId))))
    );
  return readStoredPage(rows, query);
};

export const TRANSFER_ROUTES = [
  command('POST /transfers', {
    summary: 'Send goods to another warehouse',
    roles: STOCK_KEEPERS,
    schema: transferSchema,
    creates: true,
    run: sendTransfer,
  }),
  lookup('GET /transfers', {
    summary: 'List transfers, newest first',
    roles: STOCK_KEEPERS,
    schema: pageSchema.extend({
      warehouseId: uuid.optional(),
      direction: z.enum(Object.keys(SIDE_BY_DIRECTION)).optional(),
      status: z.enum(['sent', 'accepted', 'partial', 'cancelled']).optional(),
    }),
    run: listTransfers,
  }),
  lookup('GET /transfers/:id', {
    summary: 'Read one transfer',
    roles: STOCK_KEEPERS,
    run: async ({ tables, id }) => storedRecord(await findRow(tables, 'transfer', id)),
  }),
  command('POST /transfers/:id/accept', {
    summary: 'Accept a transfer; a shortage returns to the warehouse that sent it',
    roles: STOCK_KEEPERS,
    schema: acceptanceSchema,
    run: acceptTransfer,
  }),
  command('POST /transfers/:id/cancel', {
    summary: 'Cancel a transfer that is on its way',
    roles: STOCK_KEEPERS,
    schema: cancellationSchema,
    run: cancelTransfer,
  }),
];
