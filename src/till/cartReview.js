import { findOwnApproval } from '../../domain/approvals.js';
import { lineDiscount } from '../../domain/discounts.js';
import { RuleError, invalidField } from '../../domain/errors.js';
import { listField, listPrice, listTotal, PRICING_FIELDS } from '../../domain/pricing.js';
import { lineCostProblem, quantityProblem, stockProblems } from '../../domain/saleRules.js';
import { serialObstacle, serialUnavailable } from '../../domain/serialRules.js';
import { pricesOf } from './cart.js';
import { priceCart } from './cartPricing.js';
import { saleGoodsOf } from './saleGoods.js';

/** The refusal for selling a serial from `warehouseId`, as far as this phone knows, or null. */
export const serialProblem = (serial, warehouseId, { shop, employee, now }) => {
  const obstacle = serialObstacle(serial, { warehouseId, employeeId: employee.id, now });
  if (!obstacle) return null;
  return serialUnavailable(serial, obstacle, shop.get('warehouse', serial.warehouseId)?.name);
};

const unitProblem = (line, cart, context) => {
  if (!line.serialId) return null;
  const serial = context.shop.get('serial', line.serialId);
  if (!serial) return new RuleError('product_gone', 'The unit is no longer in the shop');
  return serialProblem(serial, cart.warehouseId, context) ?? line.reservationRefusal;
};

const checkPrice = (product, cost, terms) => {
  try {
    const minimum = listPrice(product, 'minPrice', terms.currency, terms.rate);
    return { minimum, priceRefusal: lineCostProblem(product, cost, terms) };
  } catch (error) {
    // The product's new price needs a rate that the cart lacks, or converts past the limit.
    if (error instanceof RuleError) return { minimum: null, priceRefusal: error };
    throw error;
  }
};

const typedQtyProblem = ({ refusedQty }) =>
  refusedQty ? invalidField('qty', 'cannot be read', { numberProblem: refusedQty.reason }) : null;

const reviewRow = (row, cart, currency, context) => {
  const { line, cost, total } = row;
  const product = context.shop.get('product', line.productId);
  if (!product || product.deleted) {
    return {
      ...row,
      minimum: null,
      problem: new RuleError('product_gone', 'The product is no longer sold'),
    };
  }
  const { minimum, priceRefusal } = checkPrice(product, cost, { ...cart, currency });
  const isOverride =
    priceRefusal?.code === 'below_min_price' &&
    context.employee.role === 'owner' &&
    Boolean((line.agreed ?? line.typedPrice)?.belowMinConfirmed);
  const listed = listField(cart.payType);
  const hasNewPrices = PRICING_FIELDS.some(field => product[field] !== line.prices[field]);
  return {
    ...row,
    product,
    minimum,
    isOverride,
    newPrices: hasNewPrices ? pricesOf(product) : null,
    listedPrice: listPrice(line.prices, listed, currency, cart.rate),
    discount: lineDiscount({
      total,
      listTotal: listTotal(line.prices, listed, line.qty, currency, cart.rate),
    }),
    problem:
      typedQtyProblem(line) ??
      unitProblem(line, cart, context) ??
      quantityProblem(product, line.qty) ??
      (isOverride ? null : priceRefusal),
  };
};

const isUnderMinimum = row => row.problem?.code === 'below_min_price';

const approvalIdOf = (body, { shop, employee, now }) => {
  const asked = { command: 'sale', body, employeeId: employee.id, now };
  const approval = findOwnApproval(shop.all('approval'), asked);
  return approval?.state === 'allowed' ? approval.id : undefined;
};

/**
 * A priced cart, held against the shop as it is now. Each row has the `problem` that stops the sale,
 * if any; `newRate` and a row's `newPrices` are changes that the cashier has not applied. A
 * cashier's cart with a line under its minimum `needsOwner`, and has an `approvalId` once they allow it.
 */
export const reviewCart = (cart, context) => {
  const { shop } = context;
  const priced = priceCart(cart);
  const goods = cart.lines.filter(line => !shop.get('product', line.productId)?.service);
  const shortages = new Map(
    stockProblems(goods, productId => shop.stock(productId, cart.warehouseId)).map(problem => [
      problem.details.productId,
      problem,
    ])
  );
  const rows = priced.rows.map(row => reviewRow(row, cart, priced.currency, context));
  const needsOwner = context.employee.role !== 'owner' && rows.some(isUnderMinimum);
  const approvalId = needsOwner ? approvalIdOf(saleGoodsOf(cart, priced), context) : undefined;
  for (const row of rows) {
    if (approvalId && isUnderMinimum(row)) row.problem = null;
    row.problem ??= shortages.get(row.line.productId) ?? null;
  }
  const rate = shop.company()?.usdRate ?? null;
  return {
    ...priced,
    rows,
    needsOwner,
    approvalId,
    discount: rows.reduce((sum, row) => sum + (row.discount ?? 0), 0),
    blockedRow: rows.find(row => row.problem) ?? null,
    repricedRows: rows.filter(row => row.newPrices),
    newRate: rows.length > 0 && rate !== cart.rate ? rate : null,
  };
};
