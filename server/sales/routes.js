import { z } from 'zod';

import { OWNER, SELLERS } from '../../domain/roles.js';
import {
  calendarDate,
  instant,
  pageSchema,
  searchText,
  uuid,
} from '../../domain/schemas/fields.js';
import { payType, voidSchema } from '../../domain/schemas/sales.js';
import { command, lookup } from '../commands/defineRoute.js';
import { listSales } from './saleHistory.js';
import { findSale, readSaleCosts } from './saleRows.js';
import { totalSales } from './totalSales.js';
import { previewVoid, voidSale } from './voidSale.js';

const FILTERS = {
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  before: instant.optional(),
  sellerId: uuid.optional(),
  customerId: uuid.optional(),
  payType: payType.optional(),
  q: searchText,
};

export const SALE_ROUTES = [
  lookup('GET /sales', {
    summary: 'List sales, newest first; q is a number, reference, serial or phone',
    roles: SELLERS,
    schema: pageSchema.extend(FILTERS),
    run: listSales,
  }),
  lookup('GET /sales/totals', {
    summary: 'Total the unvoided sales that the same filters keep',
    roles: SELLERS,
    schema: z.object(FILTERS),
    run: totalSales,
  }),
  lookup('GET /sales/:id', {
    summary: 'Read one sale',
    roles: SELLERS,
    run: ({ tables, id }) => findSale(tables, id),
  }),
  lookup('GET /sales/:id/costs', {
    summary: "Read what each line of a sale cost the shop, in so'm",
    roles: OWNER,
    run: readSaleCosts,
  }),
  lookup('GET /sales/:id/void-preview', {
    summary: 'See what voiding a sale would hand back, and from where',
    roles: OWNER,
    run: previewVoid,
  }),
  command('POST /sales/:id/void', {
    summary: "Void one of today's sales, reversing all that it did",
    roles: OWNER,
    schema: voidSchema,
    run: voidSale,
  }),
];
