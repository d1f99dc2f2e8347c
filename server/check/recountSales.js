import { TOTAL_FIGURES } from '../sales/saleTotals.js';
import { keyOfSum, sumSales } from '../sales/sumSales.js';

// Only those that differ, as a large shop has millions.
const differences = (key, kept, recomputed) =>
  TOTAL_FIGURES.filter(figure => (kept?.[figure] ?? 0) !== (recomputed?.[figure] ?? 0)).map(
    figure => ({
      kind: 'sales total',
      name: `${figure} of ${key}`,
      kept: kept?.[figure] ?? 0,
      recomputed: recomputed?.[figure] ?? 0,
    })
  );

/** Reads every sale once. Gives the kept totals' wrong `figures`, and each customer's `credited`. */
export const recountSales = async store => {
  const credited = new Map();
  const sums = await sumSales(store, ({ customerId, credit }, { debtReduction }) =>
    credited.set(customerId, (credited.get(customerId) ?? 0) + credit - debtReduction)
  );

  const figures = [];
  for (const kept of await store.from('saleSums').selectAll().execute()) {
    const key = keyOfSum(kept.period, kept);
    figures.push(...differences(key, kept, sums.get(key)));
    sums.delete(key);
  }
  for (const [key, unkept] of sums) figures.push(...differences(key, null, unkept));
  return { figures, credited };
};
