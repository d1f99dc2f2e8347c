import { PAYMENT_READERS } from '../../domain/history.js';
import { EVERYONE, requireRole } from '../../domain/roles.js';
import { instant, pageSchema, uuid } from '../../domain/schemas/fields.js';
import { paymentKind } from '../../domain/schemas/money.js';
import { showingHistory } from '../cash/accountAccess.js';
import { lookup } from '../commands/defineRoute.js';
import { whereGiven } from '../storage/companyTables.js';
import { madeBefore, readPage } from '../storage/paging.js';
import { paymentKindsOf, paymentRows, toPayment } from './paymentRecords.js';

/** A query for the ids of all that a customer pays on: their contracts, and their own debt. */
const debtsOf = (tables, customerId, kind) => {
  const contracts = tables.from('contracts').select('id').where('customerId', '=', customerId);
  const own = tables.from('customers').select('id').where('id', '=', customerId);
  return kind === 'contract' ? contracts : contracts.unionAll(own);
};

const listPayments = async (context, { kind, refId, customerId, before, ...page }) => {
  const { tables, actor } = context;
  if (kind) requireRole(actor, PAYMENT_READERS[kind]);
  const shown = await showingHistory(context, 'payment');
  const rows = paymentRows(tables)
    .where('payments.kind', 'in', kind ? [kind] : paymentKindsOf(actor))
    .$call(whereGiven({ refId }))
    .$if(Boolean(customerId), all => all.where('refId', 'in', debtsOf(tables, customerId, kind)))
    .$call(madeBefore(before));
  return readPage(rows, page, {
    order: kind || refId ? ['at', 'seq'] : ['seq'],
    direction: 'desc',
    toRecord: row => shown(toPayment(row)),
  });
};

export const PAYMENT_ROUTES = [
  lookup('GET /payments', {
    summary: 'List the payments that your role may see, newest first',
    roles: EVERYONE,
    schema: pageSchema.extend({
      kind: paymentKind.optional(),
      refId: uuid.optional(),
      customerId: uuid.optional(),
      before: instant.optional(),
    }),
    run: listPayments,
  }),
];
