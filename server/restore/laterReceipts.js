import { sql } from 'kysely';

import { listOf } from '../storage/companyTables.js';

// A goods receipt keeps the prices before it, for its reversal. One that is entered after a restore
// may find a price that a lost write had already replaced.

/** By product, when its sale price was last set. */
export const readPriceTimes = async (tables, productIds) => {
  const edits = await tables.findAll('edits', 'recordId', productIds);
  const ofPrices = edits.filter(({ field }) => field === 'salePrice');
  return Object.fromEntries(ofPrices.map(({ recordId, at }) => [recordId, at]));
};

/** Makes each re-sent `{ id, salePrice }` the one that the next receipt's reversal puts back. */
export const passToLaterReceipts = async ({ tables, now, isResent }, prices) => {
  if (!isResent || prices.length === 0) return;
  const productIds = prices.map(({ id }) => id);
  const laterIds = tables
    .from('movements')
    .select('refId')
    .where('productId', 'in', listOf(tables, productIds))
    .where('type', '<>', sql.lit('sale'))
    .where('type', '=', 'receipt')
    .where('at', '>', now);
  const later = tables.from('batches').select(['id', 'earlier']).where('id', 'in', laterIds);
  for (const row of await later.where('earlier', 'is not', null).execute()) {
    const earlier = JSON.parse(row.earlier);
    for (const { id, salePrice } of prices) {
      if (!(id in earlier.prices) || earlier.priceTimes[id] > now) continue;
      earlier.prices[id] = salePrice;
      earlier.priceTimes[id] = now;
    }
    await tables.update('batches', { id: row.id }, { earlier: JSON.stringify(earlier) });
  }
};
