import { MONEY_TAKERS, OWNER, SELLERS } from '../../domain/roles.js';
import { cashTotalsSchema } from '../../domain/schemas/cashCounts.js';
import { instant, pageSchema, uuid } from '../../domain/schemas/fields.js';
import { accountChangesSchema, accountSchema } from '../../domain/schemas/setup.js';
import { lookup } from '../commands/defineRoute.js';
import { namedRecordRoutes } from '../records/namedRecordRoutes.js';
import { ACCOUNT_KIND } from './accountKind.js';
import { readCashCount } from './cashCounts.js';
import { listCashOps, totalCashOps } from './cashOps.js';

export const CASH_ROUTES = [
  ...namedRecordRoutes(ACCOUNT_KIND, {
    readers: MONEY_TAKERS,
    editors: OWNER,
    schema: accountSchema,
    changesSchema: accountChangesSchema,
  }),
  lookup('GET /cash-ops', {
    summary: 'List cash operations, newest first',
    roles: SELLERS,
    schema: pageSchema.extend({ accountId: uuid.optional(), before: instant.optional() }),
    run: listCashOps,
  }),
  lookup('GET /cash-ops/totals', {
    summary: "Sum some accounts' operations of a period, by type and category",
    roles: SELLERS,
    schema: cashTotalsSchema,
    run: totalCashOps,
  }),
  lookup('GET /cash-counts/:id', {
    summary: 'Read a count of an account, as late work has corrected it',
    roles: SELLERS,
    run: readCashCount,
  }),
];
