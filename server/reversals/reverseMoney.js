import { PAYMENT_KINDS } from '../../domain/commands/payment.js';
import { notFound } from '../../domain/errors.js';
import { momentOfMoney } from '../cash/accountHistory.js';
import { moveCash } from '../cash/cashLedger.js';
import { cashOpRows, toCashOps } from '../cash/cashOps.js';
import { momentOf } from '../counts/counts.js';
import { cancelPayment, requireStillHeld } from '../payments/cancelPayment.js';
import { findPayment } from '../payments/paymentRecords.js';
import { findRow, inUse } from '../records/findRecord.js';
import { closeReviewOf, findOpenFlag, openReviewRows, toReview } from '../reviews/reviews.js';
import { reopenIf } from '../sales/reopenHolders.js';
import { fromRateColumn } from '../storage/columns.js';
import { accountsCountedSince, newReversal, requireUnreversed } from './reversals.js';

// A side is what an entry did to one account: `{ accountId, accountName, currency, delta, rate, moment }`.

const previewSides = async (tables, sides) => ({
  money: sides.map(({ accountId, accountName, currency, delta }) => ({
    accountId,
    accountName,
    currency,
    delta: -delta,
  })),
  countedSince: await accountsCountedSince(tables, sides),
});

const undoSides = async (context, refId, sides, { reason: note, nothingChangedHands }) => {
  for (const { accountId, delta, rate, moment } of sides) {
    const operation = { accountId, delta: -delta, rate, category: 'reversal', refId, note };
    await moveCash(context, { ...operation, ...(nothingChangedHands && { moment }) });
    await reopenIf(context, 'account', accountId, ({ balance }) => balance !== 0);
  }
};

const findReversiblePayment = async (tables, id) => {
  requireUnreversed(await findRow(tables, 'payment', id));
  const payment = await findPayment(tables, id);
  const { kind, amount, excess, voided } = payment;
  // An excess leaves Review only by being handed back.
  if (voided || (excess > 0 && !(await findOpenFlag(tables, id)))) {
    throw inUse('Some of this money has been handed back', { reason: 'handedBack' });
  }
  await requireStillHeld(tables, payment);
  const moment = await momentOfMoney(tables, { ...payment, refId: id });
  const delta = PAYMENT_KINDS[kind].paysOut ? -amount : amount;
  return { payment, sides: [{ ...payment, delta, moment }] };
};

export const previewPaymentReversal = async ({ tables, id }) => {
  const { payment, sides } = await findReversiblePayment(tables, id);
  return { ...(await previewSides(tables, sides)), debtDelta: payment.amountUzs };
};

/** Takes a payment out of its account, and makes what it paid off owed again. */
export const reversePayment = async (context, body) => {
  const { payment, sides } = await findReversiblePayment(context.tables, context.id);
  const reversal = newReversal(context, body);
  await undoSides(context, payment.id, sides, reversal);
  await cancelPayment(context, payment, { reversal: JSON.stringify(reversal) });
  await closeReviewOf(context, payment.id, body.reason);
  return { ...payment, voided: true, reversal };
};

/** The rows of an operation that was entered by hand: one, or both sides of a transfer. */
export const findEnteredRows = async (tables, id) => {
  const entered = cashOpRows(tables).where('cashOps.clientId', 'is not', null);
  const row = await entered.where('cashOps.id', '=', id).executeTakeFirst();
  if (!row) throw notFound('income, expense or transfer');
  if (row.type !== 'transfer') return [row];
  return cashOpRows(tables)
    .where(eb => eb.and({ 'cashOps.seq': row.seq, type: 'transfer' }))
    .orderBy('n')
    .execute();
};

const findReversibleCashOp = async (tables, id) => {
  const rows = await findEnteredRows(tables, id);
  requireUnreversed(rows[0]);
  const toSide = row => ({ ...row, rate: fromRateColumn(row.rate), moment: momentOf(row) });
  return { rows, sides: rows.map(toSide) };
};

export const previewCashOpReversal = async ({ tables, id }) =>
  previewSides(tables, (await findReversibleCashOp(tables, id)).sides);

/** Stops asking whether a hand-over came. The review of a count stays if it says anything else. */
const closeHandOver = async (context, { seq }, note) => {
  const { tables } = context;
  const row = await openReviewRows(tables).where('reviews.seq', '=', seq).executeTakeFirst();
  const review = row && toReview(row);
  if (review?.reasons.every(code => code === 'handed_over')) {
    await closeReviewOf(context, review.refId, note);
  }
};

/** Undoes an income, an expense, or both sides of a transfer, by the id of either. */
export const reverseCashOp = async (context, body) => {
  const { tables, id } = context;
  const { rows, sides } = await findReversibleCashOp(tables, id);
  const reversal = newReversal(context, body);
  await undoSides(context, rows[0].id, sides, reversal);
  await closeHandOver(context, rows[0], body.reason);
  const columns = { reversal: JSON.stringify(reversal) };
  for (const { seq, n } of rows) {
    await tables.update('cashOps', { seq, n }, columns);
    context.touch('cashOp', `${seq}:${n}`);
  }
  await closeReviewOf(context, rows[0].id, body.reason);
  return (await toCashOps(tables, [{ ...rows.find(row => row.id === id), ...columns }]))[0];
};
