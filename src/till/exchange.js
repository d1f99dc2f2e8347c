import { findOwnApproval } from '../../domain/approvals.js';
import { approvalNeeded } from '../../domain/commands/return.js';
import { overdraftProblem } from '../../domain/payments.js';
import { refundIn, refundLeftIn } from '../../domain/returns.js';
import { knownSale } from '../database/decideCommand.js';
import { emptyCart } from './cart.js';
import { planReturn, usualRefundWay } from './returnPlan.js';

// A cart's `exchange` is the return that it is saved with: `{ id, sale, lines, reason, warehouseId,
// accountId }`. It keeps the whole sale, which may be older than those on the phone.

/** An empty cart for the same buyer, which an `exchange` will pay for. */
export const exchangeCart = (exchange, newId) => ({
  ...emptyCart(newId),
  exchange,
  warehouseId: exchange.warehouseId,
  customerId: exchange.customerId,
});

/** What the owner is asked about an exchange. Its money is left open, as the new goods decide that. */
export const askedOfOwner = ({ sale, lines, reason }) => ({
  saleId: sale.id,
  lines,
  reason,
  forExchange: true,
});

/** The id of the owner's yes to a cashier's exchange, while it lasts. */
const exchangeApprovalId = (exchange, { shop, employee, now }) => {
  const asked = { command: 'return', body: askedOfOwner(exchange), employeeId: employee.id, now };
  const approval = findOwnApproval(shop.all('approval'), asked);
  return approval?.state === 'allowed' ? approval.id : undefined;
};

/**
 * What a cart's exchange takes `offDebt`, puts `towards` the cart and leaves as a `payout`, with its
 * `request` and any `refusal`. `overdraft` is for an owner to allow.
 */
export const planExchange = (cart, { total, currency }, ways, context) => {
  const { exchange, warehouseId, rate, payType } = cart;
  const { id, lines, reason } = exchange;
  const sale = knownSale(context.shop, exchange.sale.id, exchange.sale);
  const { record, problem } = planReturn(sale, { lines, reason, warehouseId }, context);
  if (problem) return { towards: 0, refusal: problem };

  const refundUzs = record.totalUzs - record.offDebt;
  const refund = refundIn(currency, sale, refundUzs, () => rate);
  const towards = payType === 'installment' ? refund : Math.min(refund, total);
  const way =
    ways.find(({ account }) => account.id === exchange.accountId) ??
    usualRefundWay(sale, ways) ??
    ways[0];
  const isPaidOut = Boolean(way) && towards < refund;
  const amount = isPaidOut
    ? refundLeftIn(way.currency, sale, refundUzs, () => rate, { amount: towards, currency })
    : 0;

  const isOwner = context.employee.role === 'owner';
  const approvalId = exchangeApprovalId(exchange, context);
  const overdraft = amount > 0 && overdraftProblem(way.account, amount);
  const accountId = isPaidOut ? way.account.id : undefined;
  return {
    sale,
    offDebt: record.offDebt,
    refund,
    towards,
    payout: amount > 0 ? { way, amount } : null,
    overdraft: isOwner && overdraft,
    refusal: isOwner ? null : (!approvalId && approvalNeeded()) || overdraft || null,
    request: { id, saleId: sale.id, lines, reason, accountId, amount, towards, approvalId },
  };
};
