import { businessDay, businessTime } from '../../domain/businessDay.js';
import { DECIMALS } from '../../domain/money.js';
import { atMost } from '../storage/companyTables.js';
import { fieldOf, orderedFrom } from '../storage/paging.js';

const PAGE_SIZE = 250;

/** A query's rows past `first`, a page at a time, by `order` columns that are unique together. */
export async function* pagesOf(query, order, first) {
  for (let position = first; ;) {
    const rows = await orderedFrom(query, order, position).$call(atMost(PAGE_SIZE)).execute();
    yield rows;
    if (rows.length < PAGE_SIZE) return;
    position = order.map(column => rows.at(-1)[fieldOf(column)]);
  }
}

/**
 * The pages of a period, by time and then by some `numbers`. Its start is no condition of the query,
 * or SQLite would seek to there for every page.
 */
export const pagesWithin = ({ start, end }, query, numbers) =>
  pagesOf(query.where('at', '<', end), ['at', ...numbers], [start, ...numbers.map(() => -1)]);

/** So'm as they are, and cents as dollars. */
export const inWholeUnits = (amount, currency) => amount / 10 ** DECIMALS[currency];

export const onShopClock = instant => `${businessDay(instant)}T${businessTime(instant)}`;
