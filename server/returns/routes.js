import { SELLERS } from '../../domain/roles.js';
import { calendarDate, instant, pageSchema, uuid } from '../../domain/schemas/fields.js';
import { payType } from '../../domain/schemas/sales.js';
import { lookup } from '../commands/defineRoute.js';
import { listReturns } from './returnHistory.js';
import { findReturn } from './returnRows.js';

export const RETURN_ROUTES = [
  lookup('GET /returns', {
    summary: "List returns, newest first; sellerId and payType are those of the return's sale",
    roles: SELLERS,
    schema: pageSchema.extend({
      from: calendarDate.optional(),
      to: calendarDate.optional(),
      before: instant.optional(),
      saleId: uuid.optional(),
      warehouseId: uuid.optional(),
      sellerId: uuid.optional(),
      customerId: uuid.optional(),
      payType: payType.optional(),
    }),
    run: listReturns,
  }),
  lookup('GET /returns/:id', {
    summary: 'Read one return',
    roles: SELLERS,
    run: ({ tables, id }) => findReturn(tables, id),
  }),
];
