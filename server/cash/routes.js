import { pageSchema, uuid } from '../../domain/schemas/fields.js';
import { cashOpSchema } from '../../domain/schemas/money.js';
import { accountChangesSchema, accountSchema } from '../../domain/schemas/setup.js';
import { MONEY_TAKERS, OWNER, SELLERS } from '../access/permissions.js';
import { command, lookup } from '../commands/defineRoute.js';
import { namedRecordRoutes } from '../records/namedRecordRoutes.js';
import { ACCOUNT_KIND } from './accountKind.js';
import { listCashOps, postCashOp } from './cashOps.js';

export const CASH_ROUTES = [
  ...namedRecordRoutes(ACCOUNT_KIND, {
    readers: MONEY_TAKERS,
    editors: OWNER,
    schema: accountSchema,
    changesSchema: accountChangesSchema,
  }),
  command('POST /cash-ops', {
    summary: 'Record an income, an expense or a transfer between accounts',
    roles: SELLERS,
    schema: cashOpSchema,
    creates: true,
    queuedAs: 'cashOp',
    run: postCashOp,
  }),
  lookup('GET /cash-ops', {
    summary: 'List cash operations, newest first',
    roles: SELLERS,
    schema: pageSchema.extend({ accountId: uuid.optional() }),
    run: listCashOps,
  }),
];
