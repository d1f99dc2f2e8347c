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
import { indexProductNames } from '../products/productSearch.js';
import { REPORT_GROUPINGS, reportSales, warmUpReport } from './reportSales.js';
import { listSales } from './saleHistory.js';
import { findSale, readSaleCosts } from './saleRows.js';
import { totalSales } from './totalSales.js';
import { previewVoid, voidSale } from './voidSale.js';

const REPORT_FILTERS = {
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  warehouseId: uuid.optional(),
  sellerId: uuid.optional(),
  customerId: uuid.optional(),
  payType: payType.optional(),
};

const FILTERS = { ...REPORT_FILTERS, before: instant.optional(), q: searchText };

export const SALE_ROUTES = [
  lookup('GET /sales', {
    summary: 'List sales, newest first; q is a number, reference, serial, product or customer',
    roles: SELLERS,
    schema: pageSchema.extend(FILTERS),
    warmUp: indexProductNames,
    run: listSales,
  }),
  lookup('GET /sales/totals', {
    summary: 'Total the unvoided sales that the same filters keep',
    roles: SELLERS,
    schema: z.object(FILTERS),
    warmUp: indexProductNames,
    run: totalSales,
  }),
  lookup('GET /sales/report', {
    summary: 'Total sales, discounts and returns by day, month, seller or product',
    roles: SELLERS,
    schema: pageSchema.extend({ ...REPORT_FILTERS, by: z.enum(REPORT_GROUPINGS) }),
    warmUp: warmUpReport,
    run: reportSales,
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
