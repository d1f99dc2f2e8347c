import { z } from 'zod';

import { OWNER, SELLERS } from '../../domain/roles.js';
import { pageSchema, reason, uuid } from '../../domain/schemas/fields.js';
import { openingContractSchema, openingDebtSchema } from '../../domain/schemas/openings.js';
import { command, lookup } from '../commands/defineRoute.js';
import { enterOldContract, enterOldDebt, listOpenings, reverseOpening } from './openings.js';

export const OPENING_ROUTES = [
  command('POST /opening-debts', {
    summary: 'Enter a debt from before these books',
    roles: OWNER,
    schema: openingDebtSchema,
    creates: true,
    run: enterOldDebt,
  }),
  command('POST /opening-contracts', {
    summary: 'Enter a contract that is already running',
    roles: OWNER,
    schema: openingContractSchema,
    creates: true,
    run: enterOldContract,
  }),
  lookup('GET /openings', {
    summary: 'List the old debts and contracts that were entered, newest first',
    roles: SELLERS,
    schema: pageSchema.extend({ customerId: uuid.optional() }),
    run: listOpenings,
  }),
  command('POST /openings/:id/reverse', {
    summary: 'Take back an old debt or contract that was entered wrongly',
    roles: OWNER,
    schema: z.object({ reason }),
    run: reverseOpening,
  }),
];
