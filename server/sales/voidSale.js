import { businessDay } from '../../domain/businessDay.js';
import { stockedLines } from '../../domain/commands/saleGoods.js';
import { RuleError } from '../../domain/errors.js';
import { sumAmounts } from '../../domain/money.js';
import { addQty, qtyByProduct } from '../../domain/quantity.js';
import { netByAccount, partsToRefund, refundsByAccount } from '../../domain/refunds.js';
import { canVoidOn } from '../../domain/saleRules.js';
import { accountEntries } from '../../domain/settlement.js';
import { momentOfMoney } from '../cash/accountHistory.js';
import { moveCash } from '../cash/cashLedger.js';
import { readCompany } from '../companies/companies.js';
import { cancelContract } from '../contracts/contracts.js';
import { markRefunded, paymentsOf } from '../payments/paymentRecords.js';
import { addToBalance } from '../records/balances.js';
import { findRow } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { beforeLaterPayments } from '../restore/laterPayments.js';
import { digestOf } from '../restore/proofs.js';
import { accountsCountedSince } from '../reversals/reversals.js';
import { closeReviewOf } from '../reviews/reviews.js';
import { loanOf } from '../stock/covers.js';
import { moveGoods, prepareReturn } from '../stock/moveGoods.js';
import { refuseIfBoughtBack } from '../serials/boughtBack.js';
import { everCovered, momentsOfTaking, nextCountOf, readShelves } from '../stock/shelfHistory.js';
import { toInstant } from '../storage/columns.js';
import { reopenHolders } from './reopenHolders.js';
import { changeSale, findSale } from './saleRows.js';

/** A re-sent void hands back its `firstRefund`, even if the buyer has taken more on credit since. */
const planCreditReversal = async (tables, { credit, customerId, rate }, firstRefund = 0) => {
  const owed = credit > 0 ? (await findRow(tables, 'customer', customerId)).balance : 0;
  const due = Math.max(credit - owed, firstRefund);
  const parts = due > 0 ? partsToRefund(await paymentsOf(tables, 'debt', customerId), due) : [];
  const refund = Math.max(credit - owed, sumAmounts(parts.map(part => part.amountUzs)));
  const debtReduction = credit - refund;
  if (refund === 0) return { debtReduction, refund, refunds: [], refundAccountId: null };
  const otherRate = rate ?? (await readCompany(tables)).usdRate;
  const refunds = parts.map(part => ({ ...part, rate: part.rate ?? otherRate }));
  return { debtReduction, refund, refunds, refundAccountId: refunds[0].accountId };
};

/** What was paid on a sale's contract. An excess is handed back from Review, whatever becomes of it. */
const installmentsOf = async (tables, { contractId }) =>
  (contractId ? await paymentsOf(tables, 'contract', contractId) : [])
    .filter(({ voided }) => !voided)
    .map(each => ({ ...each, amount: each.amount - each.excess }));

/** What the sale itself left in each account, with the `moment` at which it did. */
const takingsOf = async (tables, sale) => {
  const takings = netByAccount(accountEntries(sale));
  for (const each of takings) {
    each.moment = await momentOfMoney(tables, { ...each, refId: sale.id, at: sale.at });
  }
  return takings;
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
  const shelves = [...soldQty.keys()].map(productId => ({ productId, warehouseId }));
  const rowOf = await readShelves(tables, shelves);
  const covered = await everCovered(tables, shelves);
  for (const shelf of shelves) {
    const { productId } = shelf;
    const { name, unit } = stocked.find(line => line.productId === productId);
    const count = await nextCountOf(tables, rowOf(shelf), moments.get(productId));
    const loan = covered.includes(shelf) ? await loanOf(tables, shelf, id) : 0;
    const qty = addQty(soldQty.get(productId), -loan);
    if (count) plan.countedSince.push({ productId, name, at: toInstant(count.at) });
    else if (qty > 0) plan.goods.push({ productId, name, unit, qty });
  }
  return plan;
};

/**
 * The `preview` of a void, and the money that it undoes. `handBack` leaves the accounts that took it;
 * a negative amount is change that returns. `refund` is the so'm of its credit that were repaid
 * already, and `refunds` are those repayments. `shown` changes whenever any of this does.
 */
const planVoid = async (tables, sale, firstRefund) => {
  if (sale.status === 'voided') throw new RuleError('already_done', 'This sale is already voided');
  if (sale.returned || sale.exchange) {
    throw new RuleError('has_return', 'A sale with a return or an exchange cannot be voided');
  }
  await refuseIfBoughtBack(tables, sale);
  const takings = await takingsOf(tables, sale);
  const installments = await installmentsOf(tables, sale);
  const { goods, countedSince } = await planGoods(tables, sale);
  const preview = {
    handBack: netByAccount([...takings, ...installments]),
    ...(await planCreditReversal(tables, sale, firstRefund)),
    contract: sale.contract,
    goods,
    countedSince: [...countedSince, ...(await accountsCountedSince(tables, takings))],
  };
  return { takings, installments, preview: { ...preview, shown: digestOf(preview) } };
};

/** Gives what left each account. Money that was paid after the sale is real, so it always goes now. */
const handMoneyBack = async (context, sale, { takings, installments, preview }, request) => {
  const { reason: note, accountId: pickedId, nothingChangedHands } = request;
  const { refunds } = preview;
  const picked =
    refunds.length > 0 &&
    pickedId &&
    (await referTo(context, 'account', pickedId, { field: 'accountId' }));
  const paidSince = [...installments, ...refundsByAccount(refunds, picked)];
  const handedBack = netByAccount([...takings, ...paidSince]);
  const entries = nothingChangedHands ? [...takings, ...netByAccount(paidSince)] : handedBack;
  for (const { accountId, amount, moment } of entries) {
    const operation = { accountId, delta: -amount, category: 'void', refId: sale.id };
    await moveCash(context, { ...operation, note, moment });
  }
  await markRefunded(context, refunds);
  return handedBack;
};

const undoSale = async (context, sale, request) => {
  const { reason, shown, nothingChangedHands } = request;
  const plan = await planVoid(context.tables, sale, context.firstRun?.refund);
  const { debtReduction, refund } = plan.preview;
  context.effects.refund = refund;
  // A write that is sent again is held to the money that it first moved.
  if (shown && shown !== plan.preview.shown && !context.isResent) {
    throw new RuleError('preview_changed', 'What this void hands back has changed. Look again');
  }

  await returnLines(context, sale, nothingChangedHands);
  const handedBack = await handMoneyBack(context, sale, plan, request);
  if (debtReduction > 0) await addToBalance(context, 'customer', sale.customerId, -debtReduction);
  if (sale.contractId) await cancelContract(context, sale.contractId);
  await reopenHolders(context, { entries: handedBack, warehouseId: sale.warehouseId });

  const { id: by, name: byName } = context.actor;
  const voiding = {
    reason,
    at: toInstant(context.at),
    by,
    byName,
    handedBack,
    ...(refund > 0 && { refund }),
  };
  return changeSale(context, sale, { status: 'voided', void: voiding, flags: [], debtReduction });
};

/** Reverses all that a sale did, and gives its new record. */
export const reverseSale = (context, sale, request) =>
  beforeLaterPayments(context, sale, () => undoSale(context, sale, request));

export const previewVoid = async ({ tables, id }) =>
  (await planVoid(tables, await findSale(tables, id))).preview;

export const voidSale = async (context, body) => {
  const sale = await findSale(context.tables, context.id);
  if (sale.status === 'done' && !canVoidOn(sale, businessDay(context.at))) {
    throw new RuleError(
      'void_too_late',
      'A sale can be voided only on the day it was made, or arrived'
    );
  }
  const voided = await reverseSale(context, sale, body);
  await closeReviewOf(context, sale.id, body.reason);
  return voided;
};
