import { pageSchema, uuid } from '../../domain/schemas/fields.js';
import { paymentKind } from '../../domain/schemas/money.js';
import {
  EVERYONE,
  MONEY_TAKERS,
  SELLERS,
  STOCK_KEEPERS,
  requireRole,
} from '../access/permissions.js';
import { hiddenAccountIds } from '../cash/accountAccess.js';
import { lookup } from '../commands/defineRoute.js';
import { readPage } from '../storage/paging.js';
import { whereGiven } from '../storage/store.js';
import { paymentRows, toPayment } from './paymentRecords.js';

const READERS = { contract: MONEY_TAKERS, debt: SELLERS, supplier: STOCK_KEEPERS };

const listPayments = async ({ store, actor }, { kind, refId, ...page }) => {
  if (kind) requireRole(actor, READERS[kind]);
  const kinds = kind ? [kind] : Object.keys(READERS).filter(k => READERS[k].includes(actor.role));
  const rows = paymentRows(store).where('payments.kind', 'in', kinds).$call(whereGiven({ refId }));
  const hidden = await hiddenAccountIds({ store, actor });
  // Otherwise this list would add up to the history of the owner's safe.
  const toRecord = row =>
    toPayment(
      hidden.includes(row.accountId) ? { ...row, accountId: null, accountName: null } : row
    );
  return readPage(rows, page, { order: ['seq'], direction: 'desc', toRecord });
};

export const PAYMENT_ROUTES = [
  lookup('GET /payments', {
    summary: 'List the payments that your role may see, newest first',
    roles: EVERYONE,
    schema: pageSchema.extend({ kind: paymentKind.optional(), refId: uuid.optional() }),
    run: listPayments,
  }),
];
