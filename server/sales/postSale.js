import { hasContacts } from '../../domain/contracts.js';
import { RuleError, invalidField } from '../../domain/errors.js';
import { referenceOf } from '../../domain/saleReference.js';
import { requireWarehouse } from '../access/permissions.js';
import { moveCash } from '../cash/cashLedger.js';
import { openContract } from '../contracts/contracts.js';
import { referToProducts } from '../products/productLines.js';
import { addToBalance } from '../records/balances.js';
import { claimId } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { openReview } from '../reviews/reviews.js';
import { toInstant } from '../storage/columns.js';
import { takeGoods } from './saleGoods.js';
import { settleMoney, toSaleEntry } from './saleMoney.js';
import { checkPrices } from './salePrices.js';
import { saveSale } from './saleRows.js';

const MAX_CLOCK_LEAD_MS = 10 * 60 * 1000;
const MAX_QUEUED_AGE_MS = 30 * 24 * 60 * 60 * 1000;

const timeProblem = ({ at, now }) =>
  at > now + MAX_CLOCK_LEAD_MS || at < now - MAX_QUEUED_AGE_MS
    ? new RuleError('implausible_time', "The phone's clock looks wrong", { at: toInstant(at) })
    : null;

const referToCustomer = async (context, { customerId, payType }) => {
  if (!customerId) return null;
  const customer = await referTo(context, 'customer', customerId, { field: 'customerId' });
  if (payType === 'installment' && !context.queued && !hasContacts(customer)) {
    throw invalidField('customerId', "an installment needs the customer's phone and address", {
      reason: 'customerIncomplete',
    });
  }
  return customer;
};

const takeMoney = async (context, { id, customerId }, { entries, credit }) => {
  for (const { accountId, amount } of entries) {
    const category = amount > 0 ? 'sale' : 'change';
    await moveCash(context, { accountId, delta: amount, category, refId: id });
  }
  if (credit > 0) await addToBalance(context, 'customer', customerId, credit);
};

const moneyFields = ({ accounts, tenders, change, ...money }) => ({
  rate: money.rate,
  total: money.total,
  totalUzs: money.totalUzs,
  payType: money.payType,
  accountId: tenders[0]?.accountId ?? null,
  tenders: tenders.map(tender => toSaleEntry(tender, accounts)),
  change: change && toSaleEntry(change, accounts),
  credit: money.credit,
});

const flagForReview = async (context, refId, body) => {
  const { problems } = context;
  if (problems.length === 0) return [];
  const review = { kind: 'sale', refId, state: 'flagged', problems, body };
  return (await openReview(context, review)).reasons;
};

/** Posts a sale with its stock, its money, and its debt or contract. */
export const postSale = async (context, body) => {
  const { store, actor } = context;
  const { warehouseId, currency } = body;
  await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  requireWarehouse(actor, warehouseId);
  context.tolerate(timeProblem(context));
  const customer = await referToCustomer(context, body);
  const products = await referToProducts(context, body.lines);
  const money = await settleMoney(context, body, products);
  const overrides = checkPrices(context, body, products, money.rate);

  const id = await claimId(store, 'sale', body.id);
  const head = { id, warehouseId, customerId: customer?.id ?? null };
  const { lines, covers } = await takeGoods(context, body.lines, products, head);
  await takeMoney(context, head, money);
  const contract = body.contract
    ? await openContract(context, { saleId: id, customer, total: money.total }, body.contract)
    : null;

  const sale = {
    id,
    clientId: context.clientId,
    number: await store.nextNumber('sales'),
    reference: body.reference ?? referenceOf(id),
    at: toInstant(context.at),
    sellerId: actor.id,
    sellerName: actor.name,
    warehouseId,
    customerId: head.customerId,
    customerName: customer?.name ?? null,
    customerPhone: customer?.phone ?? null,
    currency,
    lines,
    ...moneyFields(money),
    contractId: contract?.id ?? null,
    contract,
    overrides,
    status: 'done',
    void: null,
    flags: await flagForReview(context, id, body),
  };
  await saveSale(context, sale, covers);
  return sale;
};
