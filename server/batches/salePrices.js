import { sql } from 'kysely';

import { suggestedPrice } from '../../domain/pricing.js';
import { priceProblem } from '../../domain/saleRules.js';
import { earlierPricesColumn } from '../products/earlierPrices.js';
import { checkPriceCurrency } from '../products/productKind.js';
import { noteEdits, readLaterEdits } from '../restore/laterEdits.js';
import { passToLaterReceipts } from '../restore/laterReceipts.js';
import { precompiled } from '../storage/companyTables.js';

const updatePrices = precompiled((db, ...rows) => {
  const byId = (field, type) => {
    const cases = rows.map($ => sql`when ${$.id} then cast(${$[field]} as ${sql.raw(type)})`);
    return sql`case id ${sql.join(cases, sql` `)} end`;
  };
  const ids = rows.map($ => $.id);
  return db
    .updateTable('products')
    .set({ salePrice: byId('salePrice', 'bigint'), earlierPrices: byId('earlierPrices', 'text') })
    .where('tenant', '=', rows[0].tenant)
    .where('id', 'in', ids);
});

/** Sets some products' prices, each an `{ id, salePrice }`. One that was edited after a re-sent write stays. */
export const saveSalePrices = async (context, given) => {
  const ids = given.map(({ id }) => id);
  const isEditedLater = await readLaterEdits(context, ids);
  const prices = given.filter(({ id }) => !isEditedLater(id, 'salePrice'));
  await passToLaterReceipts(context, given);
  for (const { id } of prices) context.touch('product', id);
  const edits = prices.map(({ id }) => ({ recordId: id, field: 'salePrice' }));
  await noteEdits(context, edits);
  const before = await context.tables.findByKey('products', 'id', ids);
  const rows = prices.map(({ id, salePrice }) => {
    const row = before.get(id);
    const { earlierPrices } = row;
    return {
      id,
      salePrice,
      earlierPrices,
      ...earlierPricesColumn(row, { ...row, salePrice }, context.now),
    };
  });
  await context.tables.runForRows(updatePrices, rows);
};

/**
 * The sale prices that a goods receipt sets. `set(product, line)` checks a line's and gives it, and
 * `save()` stores the last of each product, unless a later edit has replaced it.
 */
export const openSalePrices = async (context, { currency: costCurrency, rate }, productIds) => {
  const isEditedLater = await readLaterEdits(context, productIds);
  const prices = new Map();
  return {
    set: (product, line) => {
      const { id, priceCurrency } = product;
      checkPriceCurrency(product, line.priceCurrency);
      const salePrice =
        line.salePrice ?? suggestedPrice({ ...line, costCurrency, priceCurrency, rate });
      const problem = priceProblem(product, salePrice, { currency: priceCurrency });
      if (problem && !isEditedLater(id, 'salePrice')) throw problem;
      prices.set(id, { id, salePrice });
      return salePrice;
    },
    save: () => saveSalePrices(context, [...prices.values()]),
  };
};
