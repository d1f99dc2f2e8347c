import { businessDay, dayStart } from '../../domain/businessDay.js';
import { createSaleSearch } from '../../domain/search/saleNames.js';

/** Where the server lists each type of history. */
export const HISTORY_PATHS = {
  sale: '/sales',
  return: '/returns',
  payment: '/payments',
  cashOp: '/cash-ops',
};

/** For a stable sort, newest first. */
export const byTime = (one, other) => (one.at < other.at) - (one.at > other.at);

/** Whether a record passes a list's `filter`: its days, and the fields that must be equal. */
const passes = (record, { from, to, q, limit, ...fields }) =>
  Object.entries(fields).every(([name, value]) => record[name] === value) &&
  (!from || from <= businessDay(record.at)) &&
  (!to || businessDay(record.at) <= to);

// Kept for as long as the phone's records stay the same, so a keystroke indexes nothing.
const searches = new WeakMap();

const finderOf = (shop, type, text) => {
  const records = shop.all(type);
  const version = shop.version();
  if (searches.get(records)?.version !== version) {
    searches.set(records, { version, search: createSaleSearch(records, shop.get) });
  }
  return searches.get(records).search(text);
};

/**
 * Splits a list between the phone and the server. `recent` are the phone's records that pass the
 * filter, and `olderFilter` asks the server for the rest, or is null when there is no more.
 */
export const splitList = (shop, type, filter) => {
  const since = shop.recentSince(type);
  const isFound = filter.q ? finderOf(shop, type, filter.q) : () => true;
  const recent = shop.recent(type).filter(record => passes(record, filter) && isFound(record));
  // A search can find another warehouse's sale of today, so it is asked of all time.
  if (since === null || filter.q) return { recent, since, olderFilter: filter };
  const isAllHere = since <= (filter.from ? dayStart(filter.from) : 0);
  const olderFilter = isAllHere ? null : { ...filter, before: new Date(since).toISOString() };
  return { recent, since, olderFilter };
};

/** One list, newest first, of the phone's records and the server's. Where both have one, the phone's wins. */
export const joinLists = (recent, older) => {
  if (older.length === 0) return recent;
  const ids = new Set(recent.map(({ id }) => id));
  return [...recent, ...older.filter(({ id }) => !ids.has(id))].sort(byTime);
};
