import { fromThousandths } from '../../domain/quantity.js';
import { expectedBy, isAfter } from '../counts/counts.js';
import { isDifference, movementsSince, readShelf, shelfOf } from '../stock/shelfHistory.js';
import { toInstant } from '../storage/columns.js';

/** The sums of a shelf's movements: of those after each count, and of those that are its difference. */
const sumsByCount = (rows, counts) => {
  const sums = new Map(counts.map(({ id }) => [id, { after: 0, count: 0, count_corrected: 0 }]));
  for (const row of rows) {
    const [id, sum] = isDifference(row)
      ? [row.refId, row.cause]
      : [counts.findLast(count => isAfter(row, count))?.id, 'after'];
    if (sums.has(id)) sums.get(id)[sum] += row.qtyDelta;
  }
  return sums;
};

const checkShelf = async (tables, subject, counts) => {
  const shelf = shelfOf(subject);
  const product = await tables.find('products', { id: shelf.productId });
  const warehouse = await tables.find('warehouses', { id: shelf.warehouseId });
  const { qty, countedAt } = await readShelf(tables, shelf);
  const sums = sumsByCount(await movementsSince(tables, shelf, counts[0].sinceSeq), counts);
  const named = what => ({ kind: 'count', name: `${product.name} in ${warehouse.name}, ${what}` });

  const figures = counts.flatMap((count, index) => {
    const { after, count: first, count_corrected: corrected } = sums.get(count.id);
    const next = counts[index + 1];
    const figure = (what, kept, recomputed) => ({
      ...named(`${what} the count of ${toInstant(count.at)}`),
      kept: fromThousandths(kept),
      recomputed: fromThousandths(recomputed),
    });
    return [
      figure('first difference of', count.firstDifference, first),
      figure('difference of', count.difference, first + corrected),
      figure('stock after', next ? expectedBy(next) : qty, count.counted + after),
    ];
  });
  return [...figures, { ...named('last counted'), kept: countedAt, recomputed: counts.at(-1).at }];
};

/** Each count's differences against its movements, and the stock from that count to the next. */
export const checkCounts = async tables => {
  const rows = tables.from('counts').selectAll().orderBy('at').orderBy('seq');
  const bySubject = new Map();
  for (const count of await rows.execute()) {
    bySubject.set(count.subject, [...(bySubject.get(count.subject) ?? []), count]);
  }
  const figures = [];
  for (const [subject, counts] of bySubject) {
    figures.push(...(await checkShelf(tables, subject, counts)));
  }
  return figures;
};
