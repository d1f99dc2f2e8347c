import { PAYMENT_KINDS } from '../../domain/commands/payment.js';
import { invalidField } from '../../domain/errors.js';
import { overdraftProblem } from '../../domain/payments.js';
import { moveCash } from '../cash/cashLedger.js';
import { payContract, termsOf } from '../contracts/contracts.js';
import { findPayment } from '../payments/paymentRecords.js';
import { addToBalance } from '../records/balances.js';
import { findRow, inUse } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { reopenIf } from '../sales/reopenHolders.js';

const field = 'correction.accountId';

/** Moves `amount` of a payment back, through an account of the currency that it was made in. */
const handBack = async (context, payment, amount, { note, correction, allowOverdraft }) => {
  if (amount === 0) return null;
  const { accountId } = correction ?? {};
  if (!accountId) throw invalidField(field, 'choose the account that hands the money back');
  const account = await referTo(context, 'account', accountId, { field });
  const { currency, rate } = payment;
  if (account.currency !== currency) throw invalidField(field, `must be in ${currency}`);

  const delta = PAYMENT_KINDS[payment.kind].paysOut ? amount : -amount;
  const overdraft = delta < 0 && overdraftProblem(account, amount);
  if (overdraft && !(allowOverdraft || correction.allowOverdraft)) throw overdraft;
  const overdraftBy = overdraft ? context.actor.id : null;
  const operation = { accountId, delta, category: 'handBack', refId: payment.id };
  await moveCash(context, { ...operation, note, rate, overdraftBy });
  return { amount, currency };
};

/** The so'm of a customer's repayments that no void has handed back. */
const repaidBy = async (tables, customerId) => {
  const { credit } = await tables
    .from('sales')
    .select(({ fn }) => fn.sum('credit').as('credit'))
    .where(eb => eb.and({ customerId, status: 'done' }))
    .executeTakeFirst();
  return credit - (await findRow(tables, 'customer', customerId)).balance;
};

/** For each kind of payment, makes what it paid off owed again. */
const OWE_AGAIN = {
  contract: async (context, id, amountUzs) => {
    const terms = termsOf(await findRow(context.tables, 'contract', id));
    await payContract(context, { ...terms, paid: terms.paid - amountUzs });
  },
  debt: async (context, id, amountUzs) => {
    if (amountUzs > (await repaidBy(context.tables, id))) {
      throw inUse('A void has handed this money back', { reason: 'handedBackByVoid' });
    }
    await addToBalance(context, 'customer', id, amountUzs);
  },
  supplier: async (context, id, amountUzs) => {
    await addToBalance(context, 'supplier', id, amountUzs);
    await reopenIf(context, 'supplier', id, ({ balance }) => balance !== 0);
  },
};

/** Keeps a flagged payment, as far as it was owed, and hands back its excess. */
export const keepPayment = async (context, review, body) => {
  const payment = await findPayment(context.tables, review.refId);
  return { record: payment, handedBack: await handBack(context, payment, payment.excess, body) };
};

/** Hands a flagged payment back whole. If its sale was voided, only its excess is still here. */
export const returnPayment = async (context, review, body) => {
  const payment = await findPayment(context.tables, review.refId);
  const { id, voided, amount, excess } = payment;
  const handedBack = await handBack(context, payment, voided ? excess : amount, body);
  if (!voided) {
    await OWE_AGAIN[payment.kind](context, payment.refId, payment.amountUzs);
    await context.tables.update('payments', { id }, { voided: 1 });
    context.touch('payment', id);
  }
  return { record: { ...payment, voided: true }, handedBack };
};
