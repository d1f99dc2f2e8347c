import { RuleError, forbidden } from '../errors.js';
import { withReturn, worthOf } from '../returns.js';
import { SELLERS, boundWarehouseId, requireWarehouse } from '../roles.js';
import { referenceOf } from '../saleReference.js';
import { returnSchema } from '../schemas/returns.js';
import { approvalKey, checkApproval } from './approvalChecks.js';
import { defineCommand } from './defineCommand.js';
import { cashEntry, madeFields } from './entries.js';
import { checkFunds, rateKey } from './moneyChecks.js';
import { goodsBackEntries, returnedLines, unitsBackKey } from './returnGoods.js';
import { refundAccountId, refundFlags, settleReturn } from './returnMoney.js';

/** The keys of the records that `takeBack` reads. */
export const returnReads = (request, get) => {
  const sale = get('sale', request.saleId);
  return [
    ['sale', request.saleId, 'returns'],
    unitsBackKey(request),
    ['warehouse', request.warehouseId ?? sale?.warehouseId],
    ['customer', sale?.customerId],
    ['contract', sale?.contractId],
    ['account', refundAccountId(request, sale)],
    rateKey(request),
    approvalKey(request),
    ['nextNumber', 'return'],
  ];
};

/** The refusal for a cashier's return that the owner has not allowed. */
export const approvalNeeded = () =>
  forbidden("A return needs the owner's approval", { reason: 'needsApproval' });

/** Where the goods are handed in. Unless the request says, it is its maker's warehouse or the sale's. */
const warehouseOf = (books, { warehouseId }, sale, actor) => {
  if (!warehouseId && boundWarehouseId(actor)) return boundWarehouseId(actor);
  const { id } = books.use('warehouse', warehouseId ?? sale.warehouseId, { field: 'warehouseId' });
  requireWarehouse(actor, id);
  return id;
};

const debtEntry = ({ contract, customer }, offDebt) =>
  contract
    ? { kind: 'contract', contract: { ...contract, returned: (contract.returned ?? 0) + offDebt } }
    : { kind: 'balance', type: 'customer', id: customer.id, delta: -offDebt };

/**
 * A return's `{ record, entries }`. In an exchange, `facts.newSale` is the `{ id, currency, room }`
 * of the sale that its refund goes towards.
 */
export const takeBack = (books, request, facts) => {
  const { actor, newSale } = facts;
  const asked = { ...request, forExchange: newSale && true };
  const { approver, entries: spending } = checkApproval(books, 'return', asked, facts);
  if (!approver && actor.role !== 'owner') {
    books.note(approvalNeeded());
  }
  const sale = books.need('sale', request.saleId, { field: 'saleId' });
  if (sale.status === 'voided') throw new RuleError('sale_voided', 'This sale is voided');
  const warehouseId = warehouseOf(books, request, sale, actor);
  const lines = returnedLines(books, sale, request.lines);
  const worth = worthOf(sale, lines);
  const debtors = {
    customer: sale.customerId && books.get('customer', sale.customerId),
    contract: sale.contractId && books.get('contract', sale.contractId),
  };
  const money = settleReturn(books, request, { sale, ...worth, ...debtors }, facts);
  const { account, amount, offDebt, owedBack } = money;

  const id = request.id ?? facts.newId();
  const record = {
    id,
    clientId: request.clientId,
    number: books.get('nextNumber', 'return') ?? null,
    reference: referenceOf(id),
    ...madeFields(facts),
    approvedBy: approver?.id ?? null,
    approvedByName: approver?.name ?? null,
    saleId: sale.id,
    saleNumber: sale.number,
    saleReference: sale.reference,
    sellerId: sale.sellerId,
    payType: sale.payType,
    contractId: sale.contractId,
    warehouseId,
    customerId: sale.customerId,
    customerName: sale.customerName,
    currency: sale.currency,
    lines,
    ...worth,
    offDebt,
    paidOut:
      amount > 0
        ? { accountId: account.id, accountName: account.name, currency: account.currency, amount }
        : null,
    exchange: newSale
      ? { saleId: newSale.id, currency: newSale.currency, amount: money.towards }
      : null,
    owedBack,
    reason: request.reason,
  };
  for (const flag of refundFlags(record, money.dueOffDebt, request)) books.note(flag);

  const entries = [...spending, ...goodsBackEntries(sale, record)];
  if (offDebt > 0) entries.push(debtEntry(debtors, offDebt));
  if (amount > 0) {
    const overdraftBy = checkFunds(books, account, { ...request, amount }, actor);
    const cash = { category: 'return', refId: id, note: request.reason, overdraftBy };
    entries.push(cashEntry(account, -amount, cash, facts));
  }
  entries.push({
    kind: 'record',
    type: 'return',
    record,
    sale,
    returned: withReturn(sale, record),
  });
  return { record, entries };
};

export const RETURN = defineCommand({
  kind: 'return',
  path: '/returns',
  summary: 'Take back some or all of a sale: off what is owed on it first, and the rest paid out',
  roles: SELLERS,
  schema: returnSchema,
  moves: 'goods',
  reads: returnReads,
  writes: ({ id, saleId }) => [
    ['return', id],
    ['sale', saleId, 'returns'],
  ],
  post: takeBack,
  describe: ({ saleId, accountId, amount }, get) => {
    const sale = get('sale', saleId);
    return {
      title: 'return',
      named: { reference: sale?.reference ?? referenceOf(saleId) },
      party: sale?.customerName ?? undefined,
      ...(amount > 0 && { amount, currency: get('account', accountId)?.currency }),
    };
  },
});
