import { excessProblem } from '../../domain/commands/payment.js';
import { splitPayment } from '../../domain/payments.js';
import { oweAgain } from '../payments/cancelPayment.js';
import { paymentRows, toPayment } from '../payments/paymentRecords.js';
import { findRow } from '../records/findRecord.js';
import { findOpenFlag, openReview } from '../reviews/reviews.js';

const setSplit = async (context, payment, { amountUzs, excess }) => {
  await oweAgain(context, { ...payment, amountUzs: payment.amountUzs - amountUzs });
  await context.tables.update('payments', { id: payment.id }, { amountUzs, excess });
  context.touch('payment', payment.id);
};

/** Takes off a sale's debt the payments that came since, unless any of one has been handed back. */
const setAside = async (context, refId) => {
  const { tables, now } = context;
  const rows = await paymentRows(tables)
    .where(eb => eb.and({ refId, voided: 0 }))
    .where('loggedAt', '>', now)
    .orderBy('payments.seq')
    .execute();
  const payments = [];
  for (const payment of rows.map(toPayment)) {
    if (payment.refundedUzs || (payment.excess && !(await findOpenFlag(tables, payment.id))))
      continue;
    await setSplit(context, payment, { amountUzs: 0, excess: payment.amount });
    payments.push(payment);
  }
  return payments;
};

const flagExcess = async (context, payment, { code, message, details }) => {
  const { id, clientId, kind, refId, accountId, amount } = payment;
  const open = await findOpenFlag(context.tables, id);
  const others = JSON.parse(open?.details ?? '[]').filter(problem => problem.code !== code);
  const problems = [...others, { code, message, details }];
  if (open) {
    context.touch('review', open.id);
    return context.tables.update('reviews', { id: open.id }, { details: JSON.stringify(problems) });
  }
  const body = { id, clientId, kind, refId, accountId, amount };
  const made = { actor: { id: payment.by, name: payment.byName }, at: Date.parse(payment.at) };
  return openReview(
    context,
    { kind: 'payment', refId: id, state: 'flagged', problems, body },
    made
  );
};

const payAgain = async (context, payment) => {
  const { kind, refId, currency } = payment;
  const owed = kind === 'debt' ? (await findRow(context.tables, 'customer', refId)).balance : 0;
  const split = splitPayment(payment, owed);
  if (split.amountUzs > 0) await setSplit(context, { ...payment, amountUzs: 0 }, split);
  if (split.excess > payment.excess) {
    await flagExcess(context, payment, excessProblem(owed, split.excess, currency).flag);
  }
};

/**
 * Runs `voidIt` as if before the payments that were taken on its sale between a restore and the
 * void's return. It never handed those back, so what they overpay goes to Review.
 */
export const beforeLaterPayments = async (context, sale, voidIt) => {
  const refId = sale.contractId ?? (sale.credit > 0 && sale.customerId);
  const payments = context.isResent && refId ? await setAside(context, refId) : [];
  const voided = await voidIt();
  for (const payment of payments) await payAgain(context, payment);
  return voided;
};
