import { payContract, termsOf } from '../contracts/contracts.js';
import { standingOpenings } from '../openings/openings.js';
import { addToBalance } from '../records/balances.js';
import { findRow, inUse } from '../records/findRecord.js';
import { reopenIf } from '../sales/reopenHolders.js';

/** The so'm of a customer's repayments that no void or return has handed back. */
const repaidBy = async (tables, customerId) => {
  const { credit } = await tables
    .from('sales')
    .select(eb => eb.fn.sum(eb('credit', '-', eb.ref('debtReduction'))).as('credit'))
    .where(eb => eb.and({ customerId, status: 'done' }))
    .executeTakeFirst();
  const { old } = await standingOpenings(tables, 'debt')
    .select(({ fn }) => fn.sum('amount').as('old'))
    .where('customerId', '=', customerId)
    .executeTakeFirst();
  return credit + old - (await findRow(tables, 'customer', customerId)).balance;
};

/** Throws if any of what a payment paid off has gone back to the payer with their goods. */
export const requireStillHeld = async (tables, { kind, refId, amountUzs, refundedUzs }) => {
  // Voids up to 0.2.0 did not say which repayments they handed back.
  if (refundedUzs || (kind === 'debt' && amountUzs > (await repaidBy(tables, refId)))) {
    throw inUse('A void or a return has handed this money back', { reason: 'handedBackByVoid' });
  }
};

/** For each kind of payment, makes what it paid off owed again. */
const OWE_AGAIN = {
  contract: async (context, id, amountUzs) => {
    const terms = termsOf(await findRow(context.tables, 'contract', id));
    await payContract(context, { ...terms, paid: terms.paid - amountUzs });
  },
  debt: (context, id, amountUzs) => addToBalance(context, 'customer', id, amountUzs),
  supplier: async (context, id, amountUzs) => {
    await addToBalance(context, 'supplier', id, amountUzs);
    await reopenIf(context, 'supplier', id, ({ balance }) => balance !== 0);
  },
};

export const oweAgain = (context, { kind, refId, amountUzs }) =>
  OWE_AGAIN[kind](context, refId, amountUzs);

/** Voids a payment, with any other `columns`, so what it paid off is owed again. It moves no cash. */
export const cancelPayment = async (context, { id, ...payment }, columns) => {
  await oweAgain(context, payment);
  await context.tables.update('payments', { id }, { voided: 1, ...columns });
  context.touch('payment', id);
};
