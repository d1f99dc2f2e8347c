import { businessDay } from '../../domain/businessDay.js';
import { stockedLines } from '../../domain/commands/saleGoods.js';
import { RuleError, invalidField } from '../../domain/errors.js';
import { convert } from '../../domain/money.js';
import { addQty, qtyByProduct } from '../../domain/quantity.js';
import { canVoidOn } from '../../domain/saleRules.js';
import { accountEntries } from '../../domain/settlement.js';
import { moveCash } from '../cash/cashLedger.js';
import { rateInForce } from '../companies/rates.js';
import { cancelContract } from '../contracts/contracts.js';
import { countAfter } from '../counts/counts.js';
import { paymentsOf } from '../payments/paymentRecords.js';
import { addToBalance } from '../records/balances.js';
import { findRow } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { closeReviewOfSale } from '../reviews/reviews.js';
import { loanOf } from '../stock/covers.js';
import { moveGoods, prepareReturn } from '../stock/moveGoods.js';
import { momentsOfTaking, shelfId } from '../stock/shelfHistory.js';
import { toInstant } from '../storage/columns.js';
import { reopenHolders } from './reopenHolders.js';
import { changeSale, findSale } from './saleRows.js';

const netByAccount = entries => {
  const nets = new Map();
  for (const { accountId, accountName, currency, amount } of entries) {
    const earlier = nets.get(accountId)?.amount ?? 0;
    nets.set(accountId, { accountId, accountName, currency, amount: earlier + amount });
  }
  return [...nets.values()].filter(({ amount }) => amount !== 0);
};

const planCreditReversal = async (tables, { credit, customerId }) => {
  if (credit === 0) return { debtReduction: 0, refund: 0, refundAccountId: null };
  const debtReduction = Math.min(credit, (await findRow(tables, 'customer', customerId)).balance);
  const refund = credit - debtReduction;
  const repayments = refund > 0 ? await paymentsOf(tables, 'debt', customerId) : [];
  const last = repayments.find(({ voided, amountUzs }) => !voided && amountUzs > 0);
  return { debtReduction, refund, refundAccountId: last?.accountId ?? null };
};

/**
 * What voiding a sale does with money. `handBack` leaves the accounts that took it; a negative
 * amount is change that returns. `refund` is the so'm of its credit that were repaid already.
 */
const planVoid = async (tables, sale) => {
  if (sale.status === 'voided') throw new RuleError('already_done', 'This sale is already voided');
  const payments = sale.contractId ? await paymentsOf(tables, 'contract', sale.contractId) : [];
  // An excess is handed back from Review, whatever becomes of the sale.
  const applied = payments
    .filter(({ voided }) => !voided)
    .map(each => ({ ...each, amount: each.amount - each.excess }));
  const handBack = netByAccount([...accountEntries(sale), ...applied]);
  return { handBack, ...(await planCreditReversal(tables, sale)) };
};

const returnLines = async (context, { id: refId, warehouseId, lines }, neverLeft) => {
  const stocked = stockedLines(lines);
  const productIds = stocked.map(line => line.productId);
  const returning = await prepareReturn(context, { refId, warehouseId, neverLeft }, productIds);
  const movements = stocked.map(({ productId, serialId, qty }) =>
    returning({ productId, type: 'void', qtyDelta: qty, serialIds: serialId ? [serialId] : [] })
  );
  await moveGoods(context, movements, 'in_stock');
};

/**
 * The `goods` that a void puts back in stock, less what was only lent to cover the sale. For those
 * that were `countedSince`, it depends on whether they ever left.
 */
const planGoods = async (tables, { id, warehouseId, lines }) => {
  const plan = { goods: [], countedSince: [] };
  const stocked = stockedLines(lines);
  const soldQty = qtyByProduct(stocked);
  const moments = await momentsOfTaking(tables, { refId: id, warehouseId }, soldQty.keys());
  for (const [productId, sold] of soldQty) {
    const { name, unit } = stocked.find(line => line.productId === productId);
    const shelf = { productId, warehouseId };
    const count = await countAfter(tables, shelfId(shelf), moments.get(productId));
    const qty = addQty(sold, -(await loanOf(tables, shelf, id)));
    if (count) plan.countedSince.push({ productId, name, at: toInstant(count.at) });
    else if (qty > 0) plan.goods.push({ productId, name, unit, qty });
  }
  return plan;
};

const refundEntries = async (context, sale, { refund, refundAccountId }, pickedId) => {
  if (refund === 0) return [];
  const accountId = pickedId ?? refundAccountId;
  if (!accountId) throw invalidField('accountId', 'choose the account that hands the money back');
  const { name, currency } = await referTo(context, 'account', accountId, { field: 'accountId' });
  const amount = convert(refund, 'UZS', currency, sale.rate ?? (await rateInForce(context)));
  return amount > 0 ? [{ accountId, accountName: name, currency, amount }] : [];
};

/** Reverses all that a sale did, and gives its new record. */
export const reverseSale = async (context, sale, request) => {
  const { reason, accountId: pickedId, nothingChangedHands } = request;
  const plan = await planVoid(context.tables, sale);
  const { debtReduction } = plan;
  const handedBack = [...plan.handBack, ...(await refundEntries(context, sale, plan, pickedId))];

  await returnLines(context, sale, nothingChangedHands);
  for (const { accountId, amount } of handedBack) {
    const operation = { accountId, delta: -amount, category: 'void', refId: sale.id };
    await moveCash(context, { ...operation, note: reason });
  }
  if (debtReduction > 0) await addToBalance(context, 'customer', sale.customerId, -debtReduction);
  if (sale.contractId) await cancelContract(context, sale.contractId);
  await reopenHolders(context, { entries: handedBack, warehouseId: sale.warehouseId });

  const { id: by, name: byName } = context.actor;
  const voiding = { reason, at: toInstant(context.at), by, byName, handedBack };
  return changeSale(context, sale, { status: 'voided', void: voiding, flags: [], debtReduction });
};

export const previewVoid = async ({ tables, id }) => {
  const sale = await findSale(tables, id);
  const plan = await planVoid(tables, sale);
  return { ...plan, contract: sale.contract, ...(await planGoods(tables, sale)) };
};

export const voidSale = async (context, body) => {
  const sale = await findSale(context.tables, context.id);
  if (sale.status === 'done' && !canVoidOn(sale, businessDay(context.at))) {
    throw new RuleError(
      'void_too_late',
      'A sale can be voided only on the day it was made, or arrived'
    );
  }
  const voided = await reverseSale(context, sale, body);
  await closeReviewOfSale(context, sale.id, body.reason);
  return voided;
};
