import { PAYMENT_KINDS } from '../../domain/commands/payment.js';
import { invalidField } from '../../domain/errors.js';
import { overdraftProblem } from '../../domain/payments.js';
import { moveCash } from '../cash/cashLedger.js';
import { cancelPayment, requireStillHeld } from '../payments/cancelPayment.js';
import { findPayment } from '../payments/paymentRecords.js';
import { referTo } from '../records/referTo.js';

const field = 'correction.accountId';

/** Moves `amount` of a payment or a return back, through an account of its `currency`. */
export const handBack = async (context, payment, amount, { note, correction, allowOverdraft }) => {
  if (amount === 0) return null;
  const { accountId } = correction ?? {};
  if (!accountId) throw invalidField(field, 'choose the account that hands the money back');
  const account = await referTo(context, 'account', accountId, { field });
  const { currency, rate } = payment;
  if (account.currency !== currency) throw invalidField(field, `must be in ${currency}`);

  const delta = PAYMENT_KINDS[payment.kind]?.paysOut ? amount : -amount;
  const overdraft = delta < 0 && overdraftProblem(account, amount);
  if (overdraft && !(allowOverdraft || correction.allowOverdraft)) throw overdraft;
  const overdraftBy = overdraft ? context.actor.id : null;
  const operation = { accountId, delta, category: 'handBack', refId: payment.id };
  await moveCash(context, { ...operation, note, rate, overdraftBy });
  return { amount, currency };
};

/** Keeps a flagged payment, as far as it was owed, and hands back its excess. */
export const keepPayment = async (context, review, body) => {
  const payment = await findPayment(context.tables, review.refId);
  return { record: payment, handedBack: await handBack(context, payment, payment.excess, body) };
};

/** Hands a flagged payment back whole. If its sale was voided, only its excess is still here. */
export const returnPayment = async (context, review, body) => {
  const payment = await findPayment(context.tables, review.refId);
  const { voided, amount, excess, refundedUzs } = payment;
  if (!voided || refundedUzs) await requireStillHeld(context.tables, payment);
  const handedBack = await handBack(context, payment, voided ? excess : amount, body);
  if (!voided) await cancelPayment(context, payment);
  return { record: { ...payment, voided: true }, handedBack };
};
