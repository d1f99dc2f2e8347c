import { z } from 'zod';

import { GOODS_HANDLERS, OWNER, SELLERS } from '../../domain/roles.js';
import { code, pageSchema, uuid } from '../../domain/schemas/fields.js';
import { codeCorrectionSchema, reservationSchema } from '../../domain/schemas/stock.js';
import { command, lookup } from '../commands/defineRoute.js';
import { joinById, whereGiven } from '../storage/companyTables.js';
import { readPage } from '../storage/paging.js';
import { correctCodes } from './correctCodes.js';
import { readStory } from './readStory.js';
import { releaseSerial, reserveSerial } from './reservations.js';
import { findSerialId, toSerial } from './serials.js';

const listSerials = async ({ tables, now }, query) => {
  const id = query.code && (await findSerialId(tables, query.code));
  if (id === null) return { items: [], next: null };
  const { productId, warehouseId } = query;
  const removed = Number(query.writtenOff === 'true');
  const rows = tables
    .from('serials')
    .$call(joinById('products', 'serials.productId'))
    .$call(joinById('warehouses', 'serials.warehouseId'))
    .selectAll('serials')
    .select(['products.name as productName', 'warehouses.name as warehouseName'])
    .$call(whereGiven({ 'serials.id': id, 'serials.removed': removed, productId, warehouseId }));
  return readPage(rows, query, {
    order: ['serials.id'],
    toRecord: ({ productName, warehouseName, ...row }) => ({
      ...toSerial(row, now),
      productName,
      warehouseName,
    }),
  });
};

export const SERIAL_ROUTES = [
  lookup('GET /serials', {
    summary: 'List serials, or find one by any of its codes',
    roles: GOODS_HANDLERS,
    schema: pageSchema.extend({
      code: code.optional(),
      productId: uuid.optional(),
      warehouseId: uuid.optional(),
      writtenOff: z.enum(['true', 'false']).optional(),
    }),
    run: listSerials,
  }),
  lookup('GET /serials/:id/story', {
    summary: 'Read all that has happened to a unit, and what is still owed on it',
    roles: GOODS_HANDLERS,
    run: readStory,
  }),
  command('PATCH /serials/:id', {
    summary: "Correct a unit's codes",
    roles: OWNER,
    schema: codeCorrectionSchema,
    run: correctCodes,
  }),
  command('POST /serials/:id/reservation', {
    summary: 'Hold a serial for your cart for 30 minutes, or renew the hold',
    roles: SELLERS,
    schema: reservationSchema,
    run: reserveSerial,
  }),
  command('DELETE /serials/:id/reservation', {
    summary: 'End your hold on a serial',
    roles: SELLERS,
    schema: reservationSchema,
    run: releaseSerial,
  }),
];
