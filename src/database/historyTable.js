import { HISTORY, rowsIn, windowStart } from '../../domain/history.js';
import { inSlices } from '../utilities/inSlices.js';

// A window may grow by this much before it is cut back, so that its start seldom moves.
const SLACK = 1.25;
// A sale takes about as long to parse or pack as this many products.
const WEIGHT = 16;
const NONE = [];

/**
 * The window of one type of history. Each record has a key of its own, numbered in the order of
 * arrival, so a sale writes only itself. Nothing is read at a start: the first `get` or `all` finds
 * the table empty and reads it, and `onRead` is then called.
 */
const createHistoryTable = (storage, type, onRead) => {
  const prefix = `history/${type}/`;
  /** A map of id to `{ key, record }`, in the order of arrival. */
  let stored = null;
  let list = NONE;
  let lastNumber = 0;
  let reading = null;
  let isAwaited = false;

  const show = next => {
    stored = next;
    list = Array.from(next.values(), ({ record }) => record);
  };

  const readStored = async () => {
    const numbers = (await storage.keys())
      .filter(key => key.startsWith(prefix))
      .map(key => Number(key.slice(prefix.length)))
      .sort((one, other) => one - other);
    const keys = numbers.map(number => prefix + number);
    const texts = await storage.read(keys);
    const found = new Map();
    const parse = key => {
      const record = texts[key] && JSON.parse(texts[key]);
      if (record) found.set(record.id, { key, record });
    };
    await inSlices(keys, parse, WEIGHT);
    const emptied = keys.filter(key => !texts[key]);
    if (emptied.length > 0) await storage.remove(emptied);
    lastNumber = numbers.at(-1) ?? 0;
    show(found);
  };

  const read = () =>
    (reading ??= readStored().catch(error => {
      reading = null;
      throw error;
    }));

  const isRead = () => {
    if (!stored && !isAwaited) {
      isAwaited = true;
      read().then(onRead, () => (isAwaited = false));
    }
    return Boolean(stored);
  };

  const startOf = (records, now) =>
    windowStart(
      type,
      records.map(({ record }) => ({ at: Date.parse(record.at), rows: rowsIn(record) })),
      now
    );

  /**
   * What a pull's `records` would make of the window that starts at `since`: its new `since`, the
   * `entries` to write, where '' marks a record that leaves, and `apply`, for when they are stored.
   */
  const plan = async (records, { since, replaces, isNewDay, now }) => {
    await read();
    const next = new Map(replaces ? [] : stored);
    for (const record of records.filter(({ at }) => Date.parse(at) >= since)) {
      const key = next.get(record.id)?.key ?? prefix + (lastNumber += 1);
      next.set(record.id, { key, record });
    }

    const all = Array.from(next.values());
    const rows = all.reduce((sum, { record }) => sum + rowsIn(record), 0);
    const isDue = isNewDay || rows > HISTORY[type].mostRows * SLACK;
    const start = isDue ? startOf(all, now) : 0;
    const leaving = isDue ? all.filter(({ record }) => Date.parse(record.at) < start) : NONE;
    for (const { record } of leaving) next.delete(record.id);

    const entries = {};
    for (const [id, { key }] of stored) if (next.get(id)?.key !== key) entries[key] = '';
    const changed = Array.from(next.values()).filter(each => each !== stored.get(each.record.id));
    await inSlices(changed, ({ key, record }) => (entries[key] = JSON.stringify(record)), WEIGHT);
    return { since: Math.max(since, start), entries, apply: () => show(next) };
  };

  return {
    isRead,
    get: id => (isRead() ? stored.get(id)?.record : undefined),
    all: () => (isRead() ? list : NONE),
    plan,
  };
};

/** A table for each type of history, and `plan`, which is theirs for all the items of a pull. */
export const createHistory = (storage, onRead) => {
  const tables = Object.fromEntries(
    Object.keys(HISTORY).map(type => [type, createHistoryTable(storage, type, onRead)])
  );

  const plan = async (items, starts, { isNewDay, now }) => {
    const plans = [];
    for (const type of Object.keys(tables)) {
      const opening = items.findLastIndex(item => item.type === 'window' && item.id === type);
      const replaces = opening >= 0;
      const since = replaces ? Date.parse(items[opening].record.since) : starts[type];
      const records = items.filter((item, index) => item.type === type && index > opening);
      if (since === undefined || !(replaces || isNewDay || records.length > 0)) continue;
      const facts = { since, replaces, isNewDay, now };
      const planned = await tables[type].plan(
        records.map(({ record }) => record),
        facts
      );
      plans.push({ type, ...planned });
    }
    return {
      starts: { ...starts, ...Object.fromEntries(plans.map(each => [each.type, each.since])) },
      entries: Object.assign({}, ...plans.map(each => each.entries)),
      apply: () => plans.forEach(each => each.apply()),
    };
  };

  return { tables, plan };
};
