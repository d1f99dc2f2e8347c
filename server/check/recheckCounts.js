import { COUNT, isCountRow } from '../../domain/cashSummary.js';
import { fromThousandths } from '../../domain/quantity.js';
import { operationsDated } from '../cash/accountHistory.js';
import { byMoment, expectedBy, isAfter, momentOf } from '../counts/counts.js';
import { isDifference, movementsSince, readShelf, shelfOf } from '../stock/shelfHistory.js';
import { toInstant } from '../storage/columns.js';

// What was counted is read as its `name`, `balance` and `countedAt`, and its ledger's `parts`. Each
// is `[countId, sum, delta]`, whose sum is the count's `first` difference, what `corrected` it, or
// what came `after` it.

const readShelfLedger = async (tables, subject, counts) => {
  const shelf = shelfOf(subject);
  const product = await tables.find('products', { id: shelf.productId });
  const warehouse = await tables.find('warehouses', { id: shelf.warehouseId });
  const { qty, countedAt } = await readShelf(tables, shelf);
  const parts = (await movementsSince(tables, shelf, counts[0].sinceSeq)).map(row =>
    isDifference(row)
      ? [row.refId, row.cause === 'count' ? 'first' : 'corrected', row.qtyDelta]
      : [counts.findLast(count => isAfter(row, count))?.id, 'after', row.qtyDelta]
  );
  const name = `${product.name} in ${warehouse.name}`;
  return { name, holds: 'stock', balance: qty, countedAt, parts, toAmount: fromThousandths };
};

const readAccountLedger = async (tables, account, counts) => {
  const parts = [];
  for (const query of operationsDated(tables, account.id, counts[0].at)) {
    const rows = query.select(['at', 'seq', 'datedAt', 'datedSeq']);
    for (const row of await rows.select(['type', 'category', 'refId', 'delta']).execute()) {
      const moment = momentOf(row);
      parts.push(
        isCountRow(row)
          ? [row.refId, row.category === COUNT ? 'first' : 'corrected', row.delta]
          : [counts.findLast(count => byMoment(moment, count) >= 0)?.id, 'after', row.delta]
      );
    }
  }
  return { ...account, holds: 'money', parts, toAmount: amount => amount };
};

const compareCounts = ({ name, holds, balance, countedAt, parts, toAmount }, counts) => {
  const sums = new Map(counts.map(({ id }) => [id, { after: 0, first: 0, corrected: 0 }]));
  for (const [id, sum, delta] of parts) if (sums.has(id)) sums.get(id)[sum] += delta;
  const named = what => ({ kind: 'count', name: `${name}, ${what}` });

  const figures = counts.flatMap((count, index) => {
    const { after, first, corrected } = sums.get(count.id);
    const next = counts[index + 1];
    const figure = (what, kept, recomputed) => ({
      ...named(`${what} the count of ${toInstant(count.at)}`),
      kept: toAmount(kept),
      recomputed: toAmount(recomputed),
    });
    return [
      figure('first difference of', count.firstDifference, first),
      figure('difference of', count.difference, first + corrected),
      figure(`${holds} after`, next ? expectedBy(next) : balance, count.counted + after),
    ];
  });
  return [...figures, { ...named('last counted'), kept: countedAt, recomputed: counts.at(-1).at }];
};

/** Each count's differences against its ledger, and the balance from that count to the next. */
export const checkCounts = async tables => {
  const rows = tables.from('counts').selectAll().orderBy('at').orderBy('seq');
  const bySubject = new Map();
  for (const count of await rows.execute()) {
    bySubject.set(count.subject, [...(bySubject.get(count.subject) ?? []), count]);
  }
  const figures = [];
  for (const [subject, counts] of bySubject) {
    const account = await tables.find('accounts', { id: subject });
    const ledger = account
      ? await readAccountLedger(tables, account, counts)
      : await readShelfLedger(tables, subject, counts);
    figures.push(...compareCounts(ledger, counts));
  }
  return figures;
};
