import { PAYMENT_KINDS } from '../../domain/commands/payment.js';

const reversed = (tables, table) =>
  tables.from(table).selectAll().where('reversal', 'is not', null).execute();

/** In each account, a reversed payment or cash operation and its reversal must come to 0. */
export const checkReversals = async tables => {
  const undoing = await tables
    .from('cashOps')
    .select(['refId as id', 'accountId', 'delta'])
    .where('category', '=', 'reversal')
    .where('clientId', 'is', null)
    .execute();
  const payments = (await reversed(tables, 'payments')).map(row => ({
    ...row,
    delta: PAYMENT_KINDS[row.kind].paysOut ? -row.amount : row.amount,
  }));
  // The second side of a transfer names the first.
  const entered = (await reversed(tables, 'cashOps')).map(row => ({
    ...row,
    id: row.refId ?? row.id,
  }));

  const nets = new Map();
  for (const { id, accountId, delta } of [...payments, ...entered, ...undoing]) {
    const name = `${id} in account ${accountId}`;
    nets.set(name, (nets.get(name) ?? 0) + delta);
  }
  return [...nets].map(([name, recomputed]) => ({ kind: 'reversal', name, kept: 0, recomputed }));
};

/** No customer's repayments may count as handed back beyond what their voids and returns refunded. */
export const checkRefunds = async tables => {
  const refunded = await tables
    .from('payments')
    .select(({ fn }) => ['refId', fn.sum('refundedUzs').as('kept')])
    .where('kind', '=', 'debt')
    .where('refundedUzs', '>', 0)
    .groupBy('refId')
    .execute();
  const figures = [];
  for (const { refId: customerId, kept } of refunded) {
    const { due } = await tables
      .from('sales')
      .select(eb => eb.fn.sum(eb('credit', '-', eb.ref('debtReduction'))).as('due'))
      .where(eb => eb.and({ customerId, status: 'voided' }))
      .executeTakeFirst();
    const { returned } = await tables
      .from('returns')
      .select(eb => eb.fn.sum(eb('totalUzs', '-', eb.ref('offDebt'))).as('returned'))
      .where('customerId', '=', customerId)
      .executeTakeFirst();
    const { name } = await tables.find('customers', { id: customerId });
    figures.push({ kind: 'refunds', name, kept, recomputed: Math.min(kept, due + returned) });
  }
  return figures;
};
