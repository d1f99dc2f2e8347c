import { storedRecord } from '../storage/columns.js';
import { atMost } from '../storage/store.js';
import { periodsOf } from './salePeriods.js';
import { TOTAL_FIGURES, figuresOf } from './saleTotals.js';

const SALES_AT_ONCE = 2000;

async function* salesInBatches(store) {
  const inOrder = store
    .from('sales')
    .select(['number', 'debtReduction', 'record'])
    .orderBy('number')
    .$call(atMost(SALES_AT_ONCE));
  let rows = [{ number: 0 }];
  while (rows.length > 0) {
    rows = await inOrder.where('number', '>', rows.at(-1).number).execute();
    yield rows;
  }
}

/** What tells one row of `saleSums` from the company's others. */
export const keyOfSum = (period, { sellerId, payType, accountId }) =>
  `${period} ${sellerId} ${payType} ${accountId}`;

const addSale = (sums, sale) => {
  const periods = periodsOf(sale);
  for (const figures of figuresOf(sale)) {
    for (const period of periods) {
      const key = keyOfSum(period, figures);
      const sum = sums.get(key);
      if (sum) for (const name of TOTAL_FIGURES) sum[name] += figures[name];
      else sums.set(key, { period, ...figures });
    }
  }
};

/**
 * Reads every sale once, and gives the rows of `saleSums` that they add up to, by `keyOfSum`.
 * `onSale(sale, row)` sees each on the way, voided or not.
 */
export const sumSales = async (store, onSale) => {
  const sums = new Map();
  for await (const rows of salesInBatches(store)) {
    for (const row of rows) {
      const sale = storedRecord(row);
      onSale?.(sale, row);
      if (sale.status !== 'voided') addSale(sums, sale);
    }
  }
  return sums;
};
