import { invalidField } from '../../domain/errors.js';
import { readDaysInTurns, totalProducts } from './productTotals.js';
import { inOwnWarehouse } from './saleHistory.js';
import { WHOLE_COMPANY } from './saleTotals.js';
import { addUp, profitFor, wholeDaysFigures } from './totalSales.js';

// The sums of this many sales' lines fit in the memory that is set aside for them.
const MOST_SALES_BY_PRODUCT = 50_000;

/** The kept sums under a query's filters, one for each `idOf(row)` of their `column`. */
const sumsBy = async (tables, query, { column, span, idOf = row => row[column] }) => {
  const customers = [query.customerId ?? WHOLE_COMPANY];
  const groups = new Map();
  for (const row of await wholeDaysFigures(tables, customers, query, { column, span })) {
    groups.set(idOf(row), [...(groups.get(idOf(row)) ?? []), row]);
  }
  return [...groups]
    .map(([id, rows]) => ({ id, ...addUp(rows) }))
    .filter(({ count, returned, cost }) => count > 0 || returned > 0 || cost !== 0);
};

const BY_DAY = { column: 'period', span: 'day' };
const BY_MONTH = { column: 'period', idOf: ({ period }) => period.slice(0, 7) };

const byPeriod =
  grouping =>
  async ({ tables }, query) => ({
    items: (await sumsBy(tables, query, grouping)).sort((a, b) => (a.id < b.id ? -1 : 1)),
  });

const tradingDays = async (tables, query) => {
  const days = await sumsBy(tables, query, BY_DAY);
  if (days.length > 1 && addUp(days).count > MOST_SALES_BY_PRODUCT) {
    const message = `these days have over ${MOST_SALES_BY_PRODUCT} sales: choose fewer`;
    throw invalidField('from', message, { reason: 'tooManySales' });
  }
  return days.map(({ id }) => id);
};

/** Does the long part of a report by product ahead of it. */
export const warmUpReport = async (services, query, actor) => {
  if (query.by !== 'product') return;
  const own = inOwnWarehouse({ actor }, query);
  const days = await services.database.read(actor.tenant, tables => tradingDays(tables, own));
  await readDaysInTurns(services, actor.tenant, days, own);
};

const REPORTS = {
  day: byPeriod(BY_DAY),
  month: byPeriod(BY_MONTH),
  seller: async ({ tables }, query) => {
    const sums = await sumsBy(tables, query, { column: 'sellerId' });
    const ids = sums.map(({ id }) => id);
    const sellers = await tables.findByKey('employees', 'id', ids);
    const items = sums.map(each => ({ ...each, name: sellers.get(each.id).name }));
    return { items: items.sort((a, b) => b.sold - a.sold) };
  },
  product: async (context, query) =>
    totalProducts(context, await tradingDays(context.tables, query), query),
};

export const REPORT_GROUPINGS = Object.keys(REPORTS);

/** What was sold, given away and returned, for each day, month, seller or product. */
export const reportSales = async (context, { by, ...query }) => {
  const { items, next = null } = await REPORTS[by](context, inOwnWarehouse(context, query));
  const toItem = figures => {
    const { cost, uncosted, credit, financed, collected, ...shown } = figures;
    return { ...shown, ...profitFor(context.actor, figures) };
  };
  return { items: items.map(toItem), next };
};
