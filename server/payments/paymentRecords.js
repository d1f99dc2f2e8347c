import { fromRateColumn, toInstant, toRateColumn } from '../storage/columns.js';
import { joinById } from '../storage/store.js';

/** A query for the rows that `toPayment` reads. */
export const paymentRows = store =>
  store
    .from('payments')
    .$call(joinById('accounts', 'payments.accountId'))
    .$call(joinById('employees', 'payments.by'))
    .selectAll('payments')
    .select(['accounts.name as accountName', 'accounts.currency', 'employees.name as byName']);

export const toPayment = row => ({
  id: row.id,
  clientId: row.clientId,
  kind: row.kind,
  refId: row.refId,
  amount: row.amount,
  amountUzs: row.amountUzs,
  rate: fromRateColumn(row.rate),
  accountId: row.accountId,
  accountName: row.accountName,
  currency: row.currency,
  note: row.note,
  location: row.location,
  voided: Boolean(row.voided),
  at: toInstant(row.at),
  by: row.by,
  byName: row.byName,
});

/** Every payment on one contract, debt or supplier, newest first. */
export const paymentsOf = async (store, kind, refId) => {
  const rows = paymentRows(store).where(eb => eb.and({ 'payments.kind': kind, refId }));
  return (await rows.orderBy('seq', 'desc').execute()).map(toPayment);
};

/** Stores the record of a new payment. */
export const savePayment = (context, { accountName, currency, byName, ...payment }) =>
  context.store.insert('payments', {
    ...payment,
    rate: toRateColumn(payment.rate),
    voided: 0,
    at: context.at,
    seq: context.seq,
  });
