import { businessDay } from '../../domain/businessDay.js';
import { goodsOfScan } from '../../domain/codes.js';
import { stockId } from '../../domain/commands/entries.js';
import { daysOverdue } from '../../domain/contracts.js';
import { findContracts, findCustomers } from '../../domain/search/records.js';
import { createListeners } from '../utilities/listeners.js';
import { createTables } from './copyStorage.js';
import { createFinders } from './finders.js';
import { byTime } from './historyLists.js';
import { createOverlay } from './overlay.js';
import { barcodePartIn, createBarcodePartFinder } from './search/barcodeParts.js';
import { holderOf } from './tableChanges.js';

const NO_TABLES = createTables();
const NO_COPY = {
  table: name => NO_TABLES[name],
  since: () => null,
  isLoaded: () => false,
  subscribe: () => () => {},
};
const NONE = [];

/** Remembers `derive(list, key)` for as long as the list and the key stay the same. */
const perList = derive => {
  const results = new WeakMap();
  return (list, key) => {
    if (!results.has(list) || results.get(list).key !== key) {
      results.set(list, { key, value: derive(list, key) });
    }
    return results.get(list).value;
  };
};

const groupedBy = perList((list, field) => {
  const groups = new Map();
  for (const record of list) {
    if (!groups.has(record[field])) groups.set(record[field], []);
    groups.get(record[field]).push(record);
  }
  return groups;
});

const barcodePartFinder = perList(createBarcodePartFinder);

const overdueOn = perList((contracts, today) =>
  contracts
    .filter(contract => daysOverdue(contract, today) > 0)
    .sort((one, other) => Date.parse(one.nextDueDate) - Date.parse(other.nextDueDate))
);

// Records of the same time stay in the order of their arrival, as on the server.
const newestFirst = perList(records => [...records].reverse().sort(byTime));

/**
 * What the screens read: the copy with this phone's own commands already counted. A record that a
 * command touched has `pending: true`. `countedCommands()` gives those that the copy does not show.
 */
export const createShop = ({ clock, countedCommands }) => {
  const listeners = createListeners();
  let copy = NO_COPY;
  let reader = null;
  let finders = createFinders(copy, { clock });
  let unsubscribe = () => {};
  let overlay = null;
  let isCurrent = false;
  let version = 0;

  const changed = () => {
    isCurrent = false;
    version += 1;
    listeners.notify();
  };

  const reset = () => {
    finders.stop();
    finders = createFinders(copy, { clock, onReady: changed });
    overlay = null;
    changed();
  };

  const onPulled = ({ isFresh, changes }) => {
    if (isFresh) return reset();
    finders.update(changes);
    overlay = null;
    changed();
  };

  const view = () => {
    if (!isCurrent) {
      const commands = countedCommands();
      if (!overlay?.extendTo(commands)) {
        overlay = createOverlay(copy, reader);
        overlay.extendTo(commands);
      }
      isCurrent = true;
    }
    return overlay;
  };

  const get = (type, id) => view().get(type, id);
  const all = type => view().all(type);
  const today = () => businessDay(clock.now());

  const searchIn = type => (query, limit) =>
    finders
      .search(type, query, limit, view().added(type))
      .map(id => get(type, id))
      .filter(Boolean);

  const searchable = (type, limit) => ({
    all: () => all(type).filter(record => !record.deleted),
    byName: text => searchIn(type)(text, limit),
  });

  // A phone number that is changed here reaches the customer's record before their contracts'.
  const buyerOf = contract => get('customer', contract.customerId) ?? contract.customer;

  const findCode = scan => {
    const serial = holderOf(get, 'serialCode', scan.serialKeys);
    if (!serial) return goodsOfScan(scan, keys => holderOf(get, 'barcode', keys));
    const product = get('product', serial.productId);
    return product ? { serial, product } : null;
  };

  const searchProducts = (query, limit) => {
    const named = searchIn('product')(query, limit);
    const part = named.length < limit && barcodePartIn(query);
    if (!part) return named;
    return [...new Set([...named, ...barcodePartFinder(all('product'))(part, limit)])].slice(
      0,
      limit
    );
  };

  const shop = {
    get,
    all,
    /** Any `count` records of a type, without reading the rest. */
    some: (type, count) =>
      copy
        .table(type)
        .some(count)
        .map(({ id }) => get(type, id)),
    company: () => all('company')[0] ?? null,
    stock: (productId, warehouseId) => get('stock', stockId(productId, warehouseId))?.qty ?? 0,
    /** The store's time, by which a reservation lapses. */
    now: () => clock.now(),
    serialsOf: productId => groupedBy(all('serial'), 'productId').get(productId) ?? NONE,
    contractsOf: customerId => groupedBy(all('contract'), 'customerId').get(customerId) ?? NONE,
    /** The sales, payments or cash operations that the phone has, newest first. */
    recent: type => newestFirst(all(type)),
    /** The time from which `recent` lacks nothing, or null if it is only this phone's waiting work. */
    recentSince: type => copy.since(type),
    /** False for the moment that it takes to read `recent` from storage. */
    hasRead: type => copy.table(type)?.isRead() ?? false,
    todayTotal: () => get('day', today())?.total ?? 0,
    /** Longest overdue first. */
    overdueContracts: () => overdueOn(all('contract'), today()),
    searchProducts,
    searchCustomers: (text, limit) =>
      findCustomers(text, searchable('customer', limit)).slice(0, limit),
    searchContracts: text => findContracts(text, { ...searchable('contract', Infinity), buyerOf }),
    searchSerials: searchIn('serial'),
    findCode,
    customerByPhone: phone =>
      (phone && all('customer').find(each => each.phone === phone && !each.deleted)) || null,
    subscribe: listeners.subscribe,
    /** A number that changes whenever an answer above may have. */
    version: () => version,
  };

  const showCopy = (next, employee) => {
    unsubscribe();
    reader = employee;
    copy = next ?? NO_COPY;
    unsubscribe = copy.subscribe(onPulled);
    reset();
  };

  // Today's total and what is overdue change at midnight, with no change to any record.
  let shownDay = today();
  const noticeDay = () => {
    if (shownDay === today()) return;
    shownDay = today();
    changed();
  };

  return { shop, showCopy, recount: changed, noticeDay };
};
