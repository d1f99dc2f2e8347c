import { sql } from 'kysely';

import { selectReturnFigures } from '../returns/returnFigures.js';
import { SUM_FIGURES, SUM_GROUPS, SUM_KEY, selectFigures, sumRowsOf } from '../sales/saleTotals.js';

// These give only the figures that differ, as a large shop has millions.

const SALES_AT_ONCE = 20_000;

const keyOf = row => SUM_KEY.map(column => row[column]).join(' ');

const addUp = async (tables, table, selectOwnFigures, sums) => {
  const groups = ['customerId', 'day', ...SUM_GROUPS];
  const end = await tables.nextNumber(table);
  for (let first = 1; first < end; first += SALES_AT_ONCE) {
    const figures = tables
      .from(table)
      .where(eb => eb.between(`${table}.number`, first, first + SALES_AT_ONCE - 1))
      .$call(selectOwnFigures);
    const days = await tables.db
      .selectFrom(figures.as('figures'))
      .select(({ fn }) => [...groups, ...SUM_FIGURES.map(name => fn.sum(name).as(name))])
      .groupBy(groups)
      .execute();
    for (const row of days.flatMap(sumRowsOf)) {
      const sum = sums.get(keyOf(row));
      if (sum) for (const name of SUM_FIGURES) sum[name] += row[name];
      else sums.set(keyOf(row), row);
    }
  }
};

const differences = (key, kept, recomputed) =>
  SUM_FIGURES.filter(figure => (kept?.[figure] ?? 0) !== (recomputed?.[figure] ?? 0)).map(
    figure => ({
      kind: 'sales total',
      name: `${figure} of ${key.trim()}`,
      kept: kept?.[figure] ?? 0,
      recomputed: recomputed?.[figure] ?? 0,
    })
  );

/** The kept totals against the sales. */
export const checkSaleSums = async tables => {
  const sums = new Map();
  await addUp(tables, 'sales', selectFigures, sums);
  await addUp(tables, 'returns', selectReturnFigures, sums);
  const figures = [];
  for (const kept of await tables.from('saleSums').selectAll().execute()) {
    figures.push(...differences(keyOf(kept), kept, sums.get(keyOf(kept))));
    sums.delete(keyOf(kept));
  }
  for (const [key, unkept] of sums) figures.push(...differences(key, null, unkept));
  return figures;
};

const overLines = figure => sql`(select ${figure} from "saleLines" as line
  where line.tenant = sales.tenant and "saleNumber" = sales.number)`;

const LINE_FIGURES = {
  total: overLines(sql`coalesce(sum(line.total), 0)`),
  lineCount: overLines(sql`count(*)`),
};

/** Each sale's total and number of lines against the lines themselves. */
export const checkSaleLines = async tables => {
  const figures = [];
  for (const [column, recomputed] of Object.entries(LINE_FIGURES)) {
    const wrong = await tables
      .from('sales')
      .select(['number', `${column} as kept`, recomputed.as('recomputed')])
      .where(column, '<>', recomputed)
      .execute();
    for (const { number, ...figure } of wrong) {
      figures.push({ kind: 'sale', name: `No. ${number} ${column}`, ...figure });
    }
  }
  return figures;
};
