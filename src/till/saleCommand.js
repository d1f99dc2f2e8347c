import { businessDay } from '../../domain/businessDay.js';
import { hasContacts, startProblem } from '../../domain/contracts.js';
import { RuleError } from '../../domain/errors.js';
import { referenceOf } from '../../domain/saleReference.js';
import { saleConverts } from '../../domain/saleRules.js';
import { settleSale } from '../../domain/settlement.js';
import { previewCommand } from '../database/decideCommand.js';
import { saleGoodsOf } from './saleGoods.js';
import { isScannedAmount } from './scannedAmount.js';

const asTender = ({ way, amount }) => ({ accountId: way.account.id, amount });

const paymentFields = (cart, { tenders, change, credit, terms }) => {
  const paid = tenders.filter(({ amount }) => amount > 0).map(asTender);
  const fields = { tenders: paid.length > 0 ? paid : undefined };
  if (terms)
    return { ...fields, payType: 'installment', contract: { id: cart.contractId, ...terms } };
  return {
    ...fields,
    payType: credit > 0 ? 'credit' : 'cash',
    change: change ? asTender(change) : undefined,
  };
};

const requestBody = (cart, review, plan) => ({
  clientId: cart.clientId,
  ...saleGoodsOf(cart, review),
  reference: referenceOf(cart.saleId),
  customerId: cart.customerId ?? undefined,
  approvalId: review.approvalId,
  allowBelowMin: review.rows.some(row => row.isOverride) || undefined,
  ...paymentFields(cart, plan),
  exchange: plan.exchange?.request,
  allowOverdraft: plan.exchange?.overdraft ? true : undefined,
});

const checkCustomer = (customer, cart, plan) => {
  const isOnTrust = Boolean(plan.terms) || plan.credit > 0;
  if ((isOnTrust || cart.customerId) && (!customer || customer.deleted)) {
    throw new RuleError('customer_needed', 'Choose the customer');
  }
  if (plan.terms && !hasContacts(customer)) {
    throw new RuleError('contacts_needed', 'An installment needs a phone and an address');
  }
};

const checkPayment = (
  { tenders, hasLostTender, refusal, unpaid, terms },
  { shop, employee, now }
) => {
  if (hasLostTender) throw new RuleError('tender_lost', 'An account can no longer be used');
  if (tenders.some(({ way, amount }) => amount && isScannedAmount(shop, amount, way.currency))) {
    throw new RuleError('scanned_amount', 'That is a barcode, not an amount');
  }
  if (refusal) throw refusal;
  if (unpaid > 0) throw new RuleError('unpaid', 'Say how the rest is paid');
  const problem = terms && startProblem(terms, businessDay(now), employee);
  if (problem) throw problem;
};

/** The command that completes a reviewed cart. Throws the RuleError that stands in its way. */
export const saleCommand = (cart, review, plan, context) => {
  const { shop, employee, now } = context;
  if (review.rows.length === 0) throw new RuleError('cart_empty', 'The cart is empty');
  if (review.blockedRow) throw review.blockedRow.problem;
  checkPayment(plan, context);
  checkCustomer(shop.get('customer', cart.customerId), cart, plan);
  const body = requestBody(cart, review, plan);
  if (review.newRate) {
    const settlement = settleSale(body, accountId => shop.get('account', accountId).currency);
    const products = review.rows.map(row => row.product);
    if (saleConverts(body.currency, products, settlement)) {
      throw new RuleError('rate_changed', 'The rate has changed', { rate: review.newRate });
    }
  }
  const command = { kind: 'sale', body, sale: plan.exchange?.sale };
  return { ...command, preview: previewCommand(shop, command, { at: now, actor: employee }) };
};
