import { defineCommand } from '../../domain/commands/defineCommand.js';
import { checkedRate, rateKey } from '../../domain/commands/moneyChecks.js';
import { RETURN } from '../../domain/commands/return.js';
import { accountIdsOf } from '../../domain/commands/saleMoney.js';
import { notFound } from '../../domain/errors.js';
import { linesTotal, totalOfLine } from '../../domain/money.js';
import { listTotal } from '../../domain/pricing.js';
import { SELLERS, requireWarehouse } from '../../domain/roles.js';
import { loadRecords } from '../commands/loadRecords.js';

/** The records that a sale names, and that the owner is not shown. */
const otherKeysOf = body => [
  ...accountIdsOf(body).map(id => ['account', id]),
  ...body.lines.map(({ serialId }) => ['serial', serialId]),
];

/** A sale's goods and prices, which need no way of payment yet. */
const PRICED_CART = defineCommand({
  kind: 'priced cart',
  roles: SELLERS,
  reads: body => [
    ['warehouse', body.warehouseId],
    ['customer', body.customerId],
    ...body.lines.map(({ productId }) => ['product', productId]),
    ...otherKeysOf(body),
    rateKey(body),
  ],
  post: (books, body, { actor }) => {
    const { warehouseId, customerId, currency, payType = null } = body;
    const warehouse = books.use('warehouse', warehouseId, { field: 'warehouseId' });
    requireWarehouse(actor, warehouseId);
    const customer = customerId && books.use('customer', customerId, { field: 'customerId' });
    for (const [type, id] of otherKeysOf(body))
      if (id && !books.get(type, id)) throw notFound(type);
    const lines = body.lines.map((line, index) => {
      const product = books.use('product', line.productId, { field: 'productId', line: index });
      const rate = product.priceCurrency === currency ? null : checkedRate(books, body);
      const costAt = price => listTotal(product, price, line.qty, currency, rate);
      const { name, unit } = product;
      const listed = { listTotal: costAt('salePrice'), minTotal: costAt('minPrice') };
      return { name, unit, qty: line.qty, total: totalOfLine(line), ...listed };
    });
    const parties = { warehouseName: warehouse.name, customerName: customer?.name ?? null };
    return { record: { ...parties, payType, currency, lines, total: linesTotal(body.lines) } };
  },
});

/** The goods of an exchange are not chosen yet, so they may take all that its return is worth. */
const ANY_SALE = { id: null, currency: 'UZS', room: Infinity };

/** The record that a definition would give. Throws what would still stop it once it is allowed. */
const rehearse = async (context, definition, body) => {
  const { at, now, actor, clientId } = context;
  // Reading a number takes it, and nothing is written yet.
  const isNumber = type => type === 'nextNumber';
  const reads = (...given) => definition.reads(...given).filter(([type]) => !isNumber(type));
  const loaded = await loadRecords(context, { ...definition, reads }, body);
  const records = { get: (type, id) => (isNumber(type) ? null : loaded.get(type, id)) };
  const facts = { at, now, actor, newId: () => clientId, newSale: body.forExchange && ANY_SALE };
  const { record, problems } = definition.decide(records, body, facts);
  const problem = problems.find(({ details }) => details.reason !== 'needsApproval');
  if (problem) throw problem;
  return record;
};

const SHOWN_BY = { sale: PRICED_CART, return: RETURN };

/** What the owner is shown of a request, from the server's own records and not the cashier's word. */
export const showRequest = (context, { command, body }) =>
  rehearse(context, SHOWN_BY[command], body);
