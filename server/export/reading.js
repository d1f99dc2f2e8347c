import { businessDay, businessTime } from '../../domain/businessDay.js';
import { DECIMALS } from '../../domain/money.js';
import { readPage } from '../storage/paging.js';

const PAGE_SIZE = 250;

/** All the rows of a query, a page at a time, by `order` columns that are unique together. */
export async function* pagesOf(query, order) {
  let cursor;
  do {
    const page = await readPage(query, { limit: PAGE_SIZE, cursor }, { order });
    yield page.items;
    cursor = page.next;
  } while (cursor);
}

/** Keeps the rows that were made in a period, for `query.$call`. */
export const madeWithin =
  ({ start, end }) =>
  query =>
    query.where('at', '>=', start).where('at', '<', end);

/** So'm as they are, and cents as dollars. */
export const inWholeUnits = (amount, currency) => amount / 10 ** DECIMALS[currency];

export const onShopClock = instant => `${businessDay(instant)}T${businessTime(instant)}`;
