import { businessDay, dayStart } from '../../domain/businessDay.js';
import { PAYMENT_READERS } from '../../domain/history.js';
import { fromRateColumn, toInstant, toRateColumn } from '../storage/columns.js';
import { joinById } from '../storage/companyTables.js';

/** A query for the rows that `toPayment` reads. */
export const paymentRows = tables =>
  tables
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
  excess: row.excess,
  rate: fromRateColumn(row.rate),
  accountId: row.accountId,
  accountName: row.accountName,
  currency: row.currency,
  note: row.note,
  location: row.location,
  voided: Boolean(row.voided) || (row.refundedUzs > 0 && row.refundedUzs === row.amountUzs),
  ...(row.refundedUzs > 0 && { refunded: row.refunded, refundedUzs: row.refundedUzs }),
  ...(row.reversal && { reversal: JSON.parse(row.reversal) }),
  at: toInstant(row.at),
  by: row.by,
  byName: row.byName,
});

/** The kinds of payment that an employee may read. */
export const paymentKindsOf = ({ role }) =>
  Object.keys(PAYMENT_READERS).filter(kind => PAYMENT_READERS[kind].includes(role));

/** Every payment on one contract, debt or supplier, newest first. */
export const paymentsOf = async (tables, kind, refId) => {
  const rows = paymentRows(tables).where(eb => eb.and({ 'payments.kind': kind, refId }));
  return (await rows.orderBy('at', 'desc').orderBy('seq', 'desc').execute()).map(toPayment);
};

/** Notes on each payment the part of it that has gone back, from `partsToRefund`. */
export const markRefunded = async (context, refunds) => {
  for (const { paymentId: id, amount, amountUzs } of refunds) {
    const { refunded, refundedUzs } = await context.tables.find('payments', { id });
    const columns = { refunded: refunded + amount, refundedUzs: refundedUzs + amountUzs };
    await context.tables.update('payments', { id }, columns);
    context.touch('payment', id);
  }
};

const MOST_CROSSED = 10;

/**
 * The standing payments on a record that reached the server without the knowledge of this one's
 * maker. If the body does not say what they had `seen`, those are other people's since that morning.
 * One that crossed none before a restore can only cross those entered since, perhaps in its place.
 */
export const findCrossedPayments = async (context, { refId, seen }) => {
  const { tables, actor, at, now, firstRun } = context;
  const since = seen ? Date.parse(seen.until) : dayStart(businessDay(at));
  const wasClear = Boolean(firstRun) && !firstRun.reasons?.includes('payment_crossed');
  const resent = tables.from('resentWrites').select('clientId');
  const rows = await paymentRows(tables)
    .innerJoin('commands', join =>
      join
        .onRef('commands.tenant', '=', 'payments.tenant')
        .onRef('commands.seq', '=', 'payments.seq')
    )
    .where(eb => eb.and({ 'payments.refId': refId, voided: 0 }))
    .where('payments.loggedAt', '>', wasClear ? now : since)
    .$if(wasClear, payments => payments.where('commands.clientId', 'not in', resent))
    .orderBy('payments.loggedAt', 'desc')
    .orderBy('payments.seq', 'desc')
    .execute();
  const isKnown = ({ id, by }) => (seen ? seen.paymentIds?.includes(id) : by === actor.id);
  return rows
    .filter(row => !isKnown(row))
    .slice(0, MOST_CROSSED)
    .map(toPayment);
};

/** The record of one payment. */
export const findPayment = async (tables, id) =>
  toPayment(await paymentRows(tables).where('payments.id', '=', id).executeTakeFirstOrThrow());

/** Stores the record of a new payment. */
export const savePayment = (context, { accountName, currency, byName, flags, ...payment }) => {
  context.touch('payment', payment.id);
  return context.tables.insert('payments', {
    ...payment,
    rate: toRateColumn(payment.rate),
    voided: 0,
    at: context.at,
    loggedAt: context.now,
    seq: context.seq,
  });
};
