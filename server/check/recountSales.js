import { TOTAL_FIGURES, TOTAL_KEYS, figuresOf, periodsOf } from '../sales/saleTotals.js';
import { storedRecord } from '../storage/columns.js';

const SALES_AT_ONCE = 2000;

const addTo = (sums, key, amount) => sums.set(key, (sums.get(key) ?? 0) + amount);

const addFigures = (sums, row) => {
  const key = TOTAL_KEYS.map(name => row[name]).join(' ');
  for (const name of TOTAL_FIGURES) addTo(sums, `${name} of ${key}`, row[name]);
};

async function* eachSale(store) {
  const inOrder = store
    .from('sales')
    .select(['number', 'debtReduction', 'record'])
    .orderBy('number');
  let rows = [{ number: 0 }];
  while (rows.length > 0) {
    rows = await inOrder.where('number', '>', rows.at(-1).number).limit(SALES_AT_ONCE).execute();
    yield* rows;
  }
}

/** Reads every sale once. Gives the `figures` of the kept totals, and each customer's `credited`. */
export const recountSales = async store => {
  const [kept, recomputed, credited] = [new Map(), new Map(), new Map()];
  for (const row of await store.from('saleTotals').selectAll().execute()) addFigures(kept, row);

  for await (const row of eachSale(store)) {
    const sale = storedRecord(row);
    addTo(credited, sale.customerId, sale.credit - row.debtReduction);
    if (sale.status === 'voided') continue;
    for (const period of periodsOf(sale)) {
      for (const figures of figuresOf(sale)) addFigures(recomputed, { period, ...figures });
    }
  }

  const figures = [...new Set([...kept.keys(), ...recomputed.keys()])].map(name => ({
    kind: 'sales total',
    name,
    kept: kept.get(name) ?? 0,
    recomputed: recomputed.get(name) ?? 0,
  }));
  return { figures, credited };
};
