import { sellsUnderCost } from '../../domain/costWarning.js';
import { convert } from '../../domain/money.js';
import { findRow } from '../records/findRecord.js';
import { joinById } from '../storage/companyTables.js';
import { readPage } from '../storage/paging.js';

/**
 * Reads the warnings of some products. `note(product, cost, rate)` then warns the owner if that latest
 * cost is above the product's minimum, and else ends its warning, once `save()` is called.
 */
export const openCostWarnings = async (tables, productIds) => {
  const warnings = await tables.findByKey('costWarnings', 'productId', productIds);
  const storedIds = [...warnings.keys()];
  return {
    note: (product, cost, rate) => {
      const { id: productId, priceCurrency: currency } = product;
      const before = warnings.get(productId);
      warnings.delete(productId);
      if (!sellsUnderCost(product, cost, rate)) return;
      const amount = convert(cost.amount, cost.currency, currency, rate, 'up');
      // Prices that the owner chose to keep are not questioned again until the cost rises.
      const isAccepted =
        before?.accepted === 1 && before.currency === currency && amount <= before.cost;
      warnings.set(productId, { productId, cost: amount, currency, accepted: Number(isAccepted) });
    },
    save: async () => {
      await tables.removeAll('costWarnings', 'productId', storedIds);
      await tables.insertAll('costWarnings', [...warnings.values()]);
    },
  };
};

/** The products that may sell under their latest cost. Mending the prices takes one off the list. */
export const listCostWarnings = ({ tables }, page) => {
  const rows = tables
    .from('costWarnings')
    .$call(joinById('products', 'costWarnings.productId'))
    .select(['productId', 'name', 'cost', 'minPrice', 'installmentPrice', 'priceCurrency'])
    .where('accepted', '=', 0)
    .where('archived', '=', 0)
    .whereRef('priceCurrency', '=', 'currency')
    .whereRef('minPrice', '<', 'cost');
  return readPage(rows, page, { order: ['productId'], toRecord: row => row });
};

/** The owner keeps a product's prices as they are. */
export const acceptCostWarning = async ({ tables, id: productId }) => {
  await findRow(tables, 'product', productId);
  await tables.update('costWarnings', { productId }, { accepted: 1 });
  return { productId };
};
