import { businessDay } from '../businessDay.js';
import { hasContacts, startProblem } from '../contracts.js';
import { invalidField, onLine } from '../errors.js';
import { lineFigures, linesTotal } from '../money.js';
import { listField, listTotal } from '../pricing.js';
import { SELLERS, requireWarehouse } from '../roles.js';
import { referenceOf } from '../saleReference.js';
import { lineCostProblem, quantityProblem } from '../saleRules.js';
import { saleSchema } from '../schemas/sales.js';
import { approvalKey, checkApproval } from './approvalChecks.js';
import { defineCommand } from './defineCommand.js';
import { cashEntry, madeFields } from './entries.js';
import { rateKey } from './moneyChecks.js';
import { exchangeFor, exchangeReads, exchangeWrites } from './saleExchange.js';
import { lineReads, takeGoods } from './saleGoods.js';
import { accountIdsOf, settleMoney } from './saleMoney.js';

const customerOf = (books, { customerId, payType }) => {
  if (!customerId) return null;
  const customer = books.use('customer', customerId, { field: 'customerId' });
  if (payType === 'installment' && !hasContacts(customer)) {
    const message = "an installment needs the customer's phone and address";
    books.note(invalidField('customerId', message, { reason: 'customerIncomplete' }));
  }
  return customer;
};

/** The product of each line, in order. */
const productsOf = (books, lines) => {
  const seen = new Map();
  return lines.map(({ productId, qty }, line) => {
    if (!seen.has(productId)) {
      seen.set(productId, books.use('product', productId, { field: 'productId', line, productId }));
    }
    const problem = quantityProblem(seen.get(productId), qty);
    if (problem) throw onLine(problem, line);
    return seen.get(productId);
  });
};

/** The log entry for a price under its minimum that an owner allowed. */
export const overrideOf = (facts, { productId, name, price }, minPrice, minCurrency) => ({
  productId,
  name,
  minPrice,
  minCurrency,
  price,
  ...madeFields(facts),
});

/** Checks each line's price, and gives the overrides to log in the name of their `approver`. */
const checkPrices = (books, body, products, { rate, at, approver }) =>
  body.lines.flatMap((line, index) => {
    const { name, minPrice, priceCurrency } = products[index];
    const terms = { currency: body.currency, rate, payType: body.payType };
    const problem = lineCostProblem(products[index], line, terms);
    if (problem?.code === 'below_min_price' && approver) {
      const sold = { ...line, ...lineFigures(line), name };
      return [overrideOf({ at, actor: approver }, sold, minPrice, priceCurrency)];
    }
    books.note(onLine(problem, index));
    return [];
  });

/** Sold lines, each with what it would have cost at its list price if it cost anything else. */
const withListTotals = (lines, products, { currency, payType }, rate) =>
  lines.map((line, index) => {
    const listed = listTotal(products[index], listField(payType), line.qty, currency, rate);
    return listed === line.total ? line : { ...line, listTotal: listed };
  });

/** The terms of an installment, as the sale's record keeps them. */
const termsOf = (books, requested, total, { at, actor, newId }) => {
  books.note(startProblem(requested, businessDay(at), actor));
  const { id, downPayment, months, startDate } = requested;
  const number = books.get('nextNumber', 'contract') ?? null;
  return { id: id ?? newId(), number, total, downPayment, months, startDate };
};

const moneyEntries = ({ id: refId, customerId, credit }, { entries, accounts }, facts) => [
  ...entries.map(({ accountId, amount }) => {
    const category = amount > 0 ? 'sale' : 'change';
    return cashEntry(accounts.get(accountId), amount, { category, refId }, facts);
  }),
  ...(credit > 0 ? [{ kind: 'balance', type: 'customer', id: customerId, delta: credit }] : []),
];

const contractEntry = ({ id: saleId, customerId, contract }, { name, phone, address }) => {
  const parties = { saleId, customerId, customer: { name, phone, address } };
  return {
    kind: 'contract',
    isNew: true,
    contract: { ...contract, ...parties, paid: 0, cancelled: false },
  };
};

const post = (books, body, facts) => {
  const { actor, at, now = at } = facts;
  const { warehouseId, currency } = body;
  const id = body.id ?? facts.newId();
  books.use('warehouse', warehouseId, { field: 'warehouseId' });
  requireWarehouse(actor, warehouseId);
  const approval = checkApproval(books, 'sale', body, facts);
  const customer = customerOf(books, body);
  const products = productsOf(books, body.lines);
  const exchange = body.exchange && exchangeFor(books, { ...body, id }, facts);
  const money = settleMoney(books, body, products, actor, exchange?.summary.amount);
  const approver = body.allowBelowMin ? actor : approval.approver;
  const overrides = checkPrices(books, body, products, { rate: money.rate, at, approver });
  const goods = takeGoods(books, body, products, { ...facts, id });
  const contract = body.contract ? termsOf(books, body.contract, money.total, facts) : null;
  const named = ({ accountId, ...paid }) => ({
    accountId,
    accountName: money.accounts.get(accountId).name,
    ...paid,
  });

  const record = {
    id,
    clientId: body.clientId,
    number: books.get('nextNumber', 'sale') ?? null,
    reference: body.reference ?? referenceOf(id),
    at: new Date(at).toISOString(),
    ...(businessDay(now) > businessDay(at) && { arrivedAt: new Date(now).toISOString() }),
    sellerId: actor.id,
    sellerName: actor.name,
    warehouseId,
    customerId: customer?.id ?? null,
    customerName: customer?.name ?? null,
    customerPhone: customer?.phone ?? null,
    currency,
    lines: withListTotals(goods.lines, products, body, money.rate),
    rate: money.rate,
    total: money.total,
    totalUzs: money.totalUzs,
    payType: money.payType,
    accountId: money.tenders[0]?.accountId ?? null,
    tenders: money.tenders.map(named),
    change: money.change && named(money.change),
    credit: money.credit,
    ...(exchange && { exchange: exchange.summary }),
    contractId: contract?.id ?? null,
    contract,
    overrides,
    status: 'done',
    void: null,
    flags: [],
  };
  const entries = [
    ...approval.entries,
    ...(exchange?.entries ?? []),
    ...goods.entries,
    ...moneyEntries(record, money, facts),
    ...(contract ? [contractEntry(record, customer)] : []),
    { kind: 'record', type: 'sale', record },
  ];
  return { record, entries };
};

export const SALE = defineCommand({
  kind: 'sale',
  path: '/sales',
  summary: 'Make a sale: for cash, on credit, or with an installment contract',
  roles: SELLERS,
  schema: saleSchema,
  moves: 'goods',
  reads: (body, get) => [
    ['warehouse', body.warehouseId],
    ['customer', body.customerId, body.contract && 'contacts'],
    ...body.lines.flatMap(line => lineReads(line, body.warehouseId, get)),
    ...accountIdsOf(body).map(id => ['account', id]),
    ...exchangeReads(body, get),
    rateKey(body),
    approvalKey(body),
    ['nextNumber', 'sale'],
    body.contract && ['nextNumber', 'contract'],
  ],
  writes: ({ id, customerId, contract, exchange }) => [
    ...exchangeWrites(exchange),
    ['sale', id],
    contract ? ['contract', contract.id] : ['customer', customerId, 'balance'],
  ],
  post,
  describe: ({ reference, customerId, lines, currency }, get) => ({
    title: 'sale',
    named: { reference: reference ?? '' },
    party: get('customer', customerId)?.name,
    amount: linesTotal(lines),
    currency,
  }),
});
