import { convert } from './money.js';

/** Adds up `{ accountId, accountName, currency, amount }` entries by account, leaving out any 0. */
export const netByAccount = entries => {
  const nets = new Map();
  for (const { accountId, accountName, currency, amount } of entries) {
    const earlier = nets.get(accountId)?.amount ?? 0;
    nets.set(accountId, { accountId, accountName, currency, amount: earlier + amount });
  }
  return [...nets.values()].filter(({ amount }) => amount !== 0);
};

/**
 * The parts of some `repayments`, taken in their order, that come to `refund` so'm. Each is in its
 * payment's own currency and at its rate, and the last part of a payment is all that is left of it.
 */
export const partsToRefund = (repayments, refund) => {
  const parts = [];
  let lacking = refund;
  for (const { id: paymentId, accountId, accountName, currency, rate, ...paid } of repayments) {
    const leftUzs = paid.voided ? 0 : paid.amountUzs - (paid.refundedUzs ?? 0);
    const amountUzs = Math.min(leftUzs, lacking);
    if (amountUzs === 0) continue;
    // An excess is handed back from Review, whatever becomes of the sale.
    const left = paid.amount - paid.excess - (paid.refunded ?? 0);
    const amount =
      amountUzs === leftUzs ? left : Math.min(left, convert(amountUzs, 'UZS', currency, rate));
    parts.push({ paymentId, accountId, accountName, currency, amount, amountUzs, rate });
    lacking -= amountUzs;
  }
  return parts;
};

/** What each account hands back for those parts: each its own, unless one `account` pays them all. */
export const refundsByAccount = (parts, account) => {
  if (!account) return netByAccount(parts);
  const { id: accountId, name: accountName, currency } = account;
  const amountOf = part =>
    part.currency === currency ? part.amount : convert(part.amountUzs, 'UZS', currency, part.rate);
  return netByAccount(
    parts.map(part => ({ accountId, accountName, currency, amount: amountOf(part) }))
  );
};
