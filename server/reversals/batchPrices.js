import { sql } from 'kysely';

import { fromThousandths } from '../../domain/quantity.js';
import { saveSalePrices } from '../batches/salePrices.js';
import { rateInForce } from '../companies/rates.js';
import { openCostWarnings } from '../products/costWarnings.js';
import { listOf } from '../storage/companyTables.js';

/** By product, the id of the first receipt after this row's that stands. */
const nextReceipts = async (tables, { seq }, productIds) => {
  const reversal = eb =>
    eb
      .selectFrom('batches')
      .select('reversal')
      .whereRef('batches.tenant', '=', 'movements.tenant')
      .whereRef('batches.id', '=', 'movements.refId');
  // A re-sent receipt is late in the log, but keeps the time at which it first came.
  const { loggedAt } = await tables.find('commands', { seq });
  const firstCame = eb =>
    eb
      .selectFrom('commands')
      .select('loggedAt')
      .whereRef('commands.tenant', '=', 'movements.tenant')
      .whereRef('commands.seq', '=', 'movements.seq');
  const rows = await tables
    .from('movements')
    .select(['productId', 'refId', 'seq'])
    .where('productId', 'in', listOf(tables, productIds))
    .where('type', '<>', sql.lit('sale'))
    .where('type', '=', 'receipt')
    .where('seq', '>', seq)
    .where(firstCame, '>=', loggedAt)
    .where('qtyDelta', '>', 0)
    .where(reversal, 'is', null)
    .execute();
  return new Map(rows.sort((a, b) => b.seq - a.seq).map(row => [row.productId, row.refId]));
};

/**
 * What reversing a receipt does to the prices that it set. One that still stands is `restored`, if
 * the minimum allows. Where a later receipt has set another, the earlier price is `handedOn` to that
 * one, in case it is reversed too. `lastReceived` are the products that no later receipt has.
 * A re-sent reversal restores just its `firstPrices`, in whatever order the edits have come back.
 */
export const planPrices = async (tables, row, { lines }, firstPrices) => {
  // Receipts up to 0.2.0 did not keep the prices before them.
  const earlier = JSON.parse(row.earlier)?.prices ?? {};
  const lastLines = new Map(lines.map(line => [line.productId, line]));
  const productIds = [...lastLines.keys()];
  const next = await nextReceipts(tables, row, productIds);
  const plan = { restored: [], handedOn: [], lastReceived: [] };
  for (const product of await tables.findAll('products', 'id', productIds)) {
    const { id: productId, name } = product;
    const { salePrice: from, priceCurrency: currency } = lastLines.get(productId);
    const to = earlier[productId] ?? from;
    if (!next.has(productId)) plan.lastReceived.push(product);
    else plan.handedOn.push({ batchId: next.get(productId), productId, from, to });
    const stands = !next.has(productId) && product.salePrice === from && to !== from;
    const price = firstPrices
      ? firstPrices.find(each => each.productId === productId)
      : stands && { productId, name, currency, from, to };
    if (price?.currency === product.priceCurrency && price.to >= product.minPrice) {
      plan.restored.push(price);
    }
  }
  return plan;
};

const handOn = async (tables, prices) => {
  const batchIds = prices.map(price => price.batchId);
  const rows = tables.from('batches').select(['id', 'earlier']).where('earlier', 'is not', null);
  for (const row of await rows.where('id', 'in', listOf(tables, batchIds)).execute()) {
    const earlier = JSON.parse(row.earlier);
    for (const { batchId, productId, from, to } of prices) {
      if (batchId === row.id && earlier.prices[productId] === from) earlier.prices[productId] = to;
    }
    await tables.update('batches', { id: row.id }, { earlier: JSON.stringify(earlier) });
  }
};

/** Holds these products' minimums against the latest cost that is left. */
const renewCostWarnings = async (context, products) => {
  const { tables } = context;
  const ids = products.map(product => product.id);
  const costs = await tables.findAll('productCosts', 'productId', ids);
  costs.sort((a, b) => a.seq - b.seq || a.position - b.position);
  const latest = new Map(costs.map(row => [row.productId, row.cost / fromThousandths(row.qty)]));
  const warnings = await openCostWarnings(tables, ids);
  const rate = await rateInForce(context);
  for (const product of products) {
    const amount = Math.round(latest.get(product.id) ?? 0);
    warnings.note(product, { amount, currency: 'UZS' }, rate);
  }
  await warnings.save();
};

/** Carries out `planPrices`. */
export const restorePrices = async (context, { restored, handedOn, lastReceived }) => {
  const prices = restored.map(({ productId: id, to: salePrice }) => ({ id, salePrice }));
  await saveSalePrices(context, prices);
  await handOn(context.tables, handedOn);
  await renewCostWarnings(context, lastReceived);
};
