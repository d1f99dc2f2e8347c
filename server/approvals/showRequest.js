import { defineCommand } from '../../domain/commands/defineCommand.js';
import { checkedRate, rateKey } from '../../domain/commands/moneyChecks.js';
import { linesTotal, totalOfLine } from '../../domain/money.js';
import { listTotal } from '../../domain/pricing.js';
import { SELLERS, requireWarehouse } from '../../domain/roles.js';
import { loadRecords } from '../commands/loadRecords.js';

/** A sale's goods and prices, which need no way of payment yet. */
const PRICED_CART = defineCommand({
  kind: 'priced cart',
  roles: SELLERS,
  reads: body => [
    ['warehouse', body.warehouseId],
    ['customer', body.customerId],
    ...body.lines.map(({ productId }) => ['product', productId]),
    rateKey(body),
  ],
  post: (books, body, { actor }) => {
    const { warehouseId, customerId, currency, payType = null } = body;
    const warehouse = books.use('warehouse', warehouseId, { field: 'warehouseId' });
    requireWarehouse(actor, warehouseId);
    const customer = customerId && books.use('customer', customerId, { field: 'customerId' });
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

/** The record that a definition would give `actor`, with nothing written. Throws its first problem. */
const rehearse = async (context, definition, body, actor) => {
  const { at, now, clientId } = context;
  const records = await loadRecords(context, definition, body);
  const facts = { at, now, actor, newId: () => clientId };
  const { record, problems } = definition.decide(records, body, facts);
  if (problems.length > 0) throw problems[0];
  return record;
};

const SHOWN = {
  sale: (context, body) => rehearse(context, PRICED_CART, body, context.actor),
};

/** What the owner is shown of a request, from the server's own records and not the cashier's word. */
export const showRequest = (context, { command, body }) => SHOWN[command](context, body);
