import { sql } from 'kysely';

import { atMost, listOf } from '../storage/companyTables.js';
import { withinPage } from '../storage/paging.js';

// An index of sold lines by product would slow every sale. Goods have one already, in their
// movements, and only services have their own. Both are in order of arrival, not of time.

export const NEWEST_FIRST = { order: ['at', 'number'], direction: 'desc' };

/** How many pages' worth of the latest lines are tried in turn. */
const REACHES = [1.5, 10, 100];
const MOST_LINES_TRIED = 10_000;

/** A brand has so many products that the latest pages of all sales are the quicker place to look. */
const MANY_PRODUCTS = 200;
const PAGES_WALKED_FIRST = 30;

/** A condition: the sale whose number is in `column` has one of these products. */
export const hasProducts = (tables, column, productIds) => eb =>
  eb.exists(
    tables
      .from('saleLines')
      .select('position')
      .whereRef('saleLines.saleNumber', '=', column)
      .where('productId', 'in', listOf(tables, productIds))
  );

const arrivalOf = async (tables, key) => (await tables.find('commands', key)).loggedAt;

/**
 * The `numbers` of the sales behind the last `reach` lines of some products. Any other sale of
 * theirs had arrived by the time `since`, which is null if there is none.
 */
const latestSalesOf = async (tables, productIds, reach) => {
  const ids = listOf(tables, productIds);
  // Listed in full, so that each shelf is read from its end, and only as far as need be.
  const warehouses = await tables.from('warehouses').select('id').execute();
  const latest = tables
    .from('movements')
    .select(['seq', 'n'])
    .where('productId', 'in', ids)
    .where('warehouseId', 'in', ['', ...warehouses.map(({ id }) => id)])
    .orderBy('seq', 'desc');
  const moved = await latest.$call(atMost(reach)).execute();
  const served = await tables
    .from('saleLines')
    .select('saleNumber as number')
    .where('service', '=', sql.lit(1))
    .where('productId', 'in', ids)
    .orderBy('saleNumber', 'desc')
    .$call(atMost(reach))
    .execute();

  const seqs = listOf(
    tables,
    moved.map(row => row.seq),
    'bigint'
  );
  const refIds = tables.from('movements').select('refId').where('seq', 'in', seqs);
  const sold = await tables.from('sales').select('number').where('id', 'in', refIds).execute();

  const arrivals = [];
  if (moved.length === reach) arrivals.push(await arrivalOf(tables, { seq: moved.at(-1).seq }));
  if (served.length === reach) {
    const { clientId } = await tables.find('sales', served.at(-1));
    arrivals.push(await arrivalOf(tables, { clientId }));
  }
  return {
    numbers: [...sold, ...served].map(row => row.number),
    since: arrivals.length > 0 ? Math.max(...arrivals) : null,
  };
};

/** One `page`, and one more row, of those `sales` that have any of these products, as `{ number, at }`. */
export const pageOfSalesWith = async (tables, sales, productIds, page) => {
  if (productIds.length === 0) return [];
  const readPage = rows => withinPage(rows.select(['number', 'at']), page, NEWEST_FIRST).execute();
  const walk = sales.where(hasProducts(tables, 'sales.number', productIds));
  if (productIds.length > MANY_PRODUCTS) {
    const edge = withinPage(sales.select('at'), { ...page, limit: 0 }, NEWEST_FIRST);
    const last = await edge.offset(PAGES_WALKED_FIRST * page.limit).executeTakeFirst();
    const rows = await readPage(last ? walk.where('at', '>=', last.at) : walk);
    if (!last || rows.length > page.limit) return rows;
  }
  for (const pages of REACHES) {
    const reach = Math.min(Math.ceil(pages * (page.limit + 1)), MOST_LINES_TRIED);
    const { numbers, since } = await latestSalesOf(tables, productIds, reach);
    const rows = await readPage(sales.where('number', 'in', listOf(tables, numbers, 'bigint')));
    if (since === null || rows[page.limit]?.at > since) return rows;
    if (reach === MOST_LINES_TRIED) break;
  }
  // These products are in so many sales that a walk back through them soon fills the page.
  return readPage(walk);
};
