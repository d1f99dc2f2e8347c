import { hasContacts } from '../../domain/contracts.js';
import { RuleError } from '../../domain/errors.js';
import { referenceOf } from '../../domain/saleReference.js';
import { saleConverts } from '../../domain/saleRules.js';
import { settleSale } from '../../domain/settlement.js';
import { isScannedAmount } from './scannedAmount.js';

const asTender = ({ account, amount }) => ({ accountId: account.id, amount });

const paymentFields = (cart, plan) => {
  if (plan.terms) {
    return {
      payType: 'installment',
      accountId: plan.terms.downPayment > 0 ? plan.account?.id : undefined,
      contract: { id: cart.contractId, ...plan.terms },
    };
  }
  const [first] = plan.tenders;
  if (cart.payType === 'cash' && plan.tenders.length <= 1 && (first?.typed ?? null) === null) {
    return { payType: 'cash', accountId: first?.account.id };
  }
  const tenders = plan.tenders.filter(tender => tender.amount > 0).map(asTender);
  return {
    payType: plan.credit > 0 ? 'credit' : 'cash',
    tenders: tenders.length > 0 ? tenders : undefined,
    change: plan.change?.amount ? asTender(plan.change) : undefined,
  };
};

const requestBody = (cart, review, plan) => ({
  clientId: cart.clientId,
  id: cart.saleId,
  reference: referenceOf(cart.saleId),
  warehouseId: cart.warehouseId,
  currency: review.currency,
  rate: cart.rate ?? undefined,
  customerId: cart.customerId ?? undefined,
  lines: review.rows.map(({ line, price }) => ({
    productId: line.productId,
    serialId: line.serialId ?? undefined,
    serialCode: line.serialCode ?? undefined,
    qty: line.qty,
    price,
  })),
  allowBelowMin: review.rows.some(row => row.isOverride) || undefined,
  ...paymentFields(cart, plan),
});

// The sale as the server will record it, for the receipt and the history until it has.
const previewOf = (body, review, settlement, { shop, employee, now }) => {
  const named = tender => ({ ...tender, accountName: shop.get('account', tender.accountId).name });
  const customer = shop.get('customer', body.customerId);
  return {
    ...body,
    number: null,
    at: new Date(now).toISOString(),
    sellerId: employee.id,
    sellerName: employee.name,
    customerName: customer?.name,
    customerPhone: customer?.phone,
    lines: body.lines.map((line, index) => {
      const { product, total } = review.rows[index];
      return { ...line, name: product.name, unit: product.unit, total };
    }),
    total: settlement.total,
    totalUzs: settlement.totalUzs,
    payType: settlement.payType,
    tenders: settlement.tenders.map(named),
    change: settlement.change && named(settlement.change),
    credit: settlement.credit,
    contract: body.contract && { ...body.contract, total: settlement.total },
    overrides: [],
    flags: [],
    status: 'done',
  };
};

const checkCustomer = (customer, cart, plan) => {
  const isOnTrust = Boolean(plan.terms) || plan.credit > 0;
  if ((isOnTrust || cart.customerId) && (!customer || customer.deleted)) {
    throw new RuleError('customer_needed', 'Choose the customer');
  }
  if (plan.terms && !hasContacts(customer)) {
    throw new RuleError('contacts_needed', 'An installment needs a phone and an address');
  }
};

/** The command that completes a reviewed cart. Throws the RuleError that stands in its way. */
export const saleCommand = (cart, review, plan, context) => {
  const { shop } = context;
  if (review.rows.length === 0) throw new RuleError('cart_empty', 'The cart is empty');
  if (review.blockedRow) throw review.blockedRow.problem;
  checkCustomer(shop.get('customer', cart.customerId), cart, plan);
  if (
    plan.tenders?.some(
      ({ typed, account }) => typed && isScannedAmount(shop, typed, account.currency)
    )
  ) {
    throw new RuleError('scanned_amount', 'That is a barcode, not an amount');
  }
  const body = requestBody(cart, review, plan);
  const settlement = settleSale(body, accountId => shop.get('account', accountId).currency);
  const products = review.rows.map(row => row.product);
  if (review.newRate && saleConverts(body.currency, products, settlement)) {
    throw new RuleError('rate_changed', 'The rate has changed', { rate: review.newRate });
  }
  return { kind: 'sale', body, preview: previewOf(body, review, settlement, context) };
};
