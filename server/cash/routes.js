import { MONEY_TAKERS, OWNER, SELLERS } from '../../domain/roles.js';
import { instant, pageSchema, uuid } from '../../domain/schemas/fields.js';
import { accountChangesSchema, accountSchema } from '../../domain/schemas/setup.js';
import { lookup } from '../commands/defineRoute.js';
import { namedRecordRoutes } from '../records/namedRecordRoutes.js';
import { ACCOUNT_KIND } from './accountKind.js';
import { listCashOps } from './cashOps.js';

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
];
