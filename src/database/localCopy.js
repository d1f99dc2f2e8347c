import { businessDay } from '../../domain/businessDay.js';
import { createListeners } from '../utilities/listeners.js';
import {
  HEAD_KEY,
  createTables,
  emptyHead,
  entriesOf,
  readCopy,
  readTables,
  removeEarlierLoads,
} from './copyStorage.js';
import { createHistory } from './historyTable.js';
import { leaseStorage } from './leaseStorage.js';
import { createReadCache } from './readCache.js';
import { changesByTable } from './tableChanges.js';

/**
 * Opens the phone's copy of the shop for one scope. A pull's pages wait in a draft, and its
 * last page commits the records, the cursor and the commands that they include in one write. Until
 * then the copy shows what it showed before, even during a reload.
 */
export const openCopy = async (sharedStorage, scope) => {
  const stored = await readCopy(sharedStorage, scope);
  const storage = await leaseStorage(sharedStorage, { isForeign: !stored });
  const reads = createReadCache(storage);
  const listeners = createListeners();
  const history = createHistory(storage, () => listeners.notify({ changes: new Map() }));
  let head = stored?.head ?? emptyHead(scope);
  let tables = stored?.tables ?? createTables();
  let applied = new Set(head.applied);
  let draft = head.draft?.cursor ? { ...head.draft, items: [] } : null;

  const writeHead = async (changes, entries) => {
    const next = { ...head, ...changes };
    await storage.write({ ...entries, [HEAD_KEY]: JSON.stringify(next) });
    return next;
  };

  const adopt = next => {
    head = next;
    applied = new Set(head.applied);
  };

  const draftBefore = page => {
    if (draft && !page.reset) return draft;
    const isFresh = page.reset || head.cursor === null;
    return { load: isFresh ? (head.draft ?? head).load + 1 : head.load, items: [] };
  };

  const stage = async page => {
    const { load, items } = draftBefore(page);
    const next = { load, items: items.concat(page.items), cursor: page.cursor };
    if (page.chunks.length > 0) {
      // Items wait in memory, so a load that has any cannot go on from here after a restart.
      const cursor = next.items.length === 0 ? page.cursor : null;
      adopt(await writeHead({ draft: { load, cursor } }, entriesOf(load, page.chunks)));
    }
    draft = next;
  };

  const commit = async (page, { syncedAt, isWatched }) => {
    await stage(page);
    const { load, items } = draft;
    const isFresh = load !== head.load;
    if (isFresh) await reads.clear();

    const target = isFresh ? await readTables(storage, load) : tables;
    const changes = await changesByTable(items, target);
    const plans = [];
    for (const [table, records] of changes)
      plans.push({ table, ...(await target[table].plan(records)) });
    const chunks = plans.flatMap(({ table, store }) => store.map(chunk => ({ table, ...chunk })));
    const isNewDay = businessDay(syncedAt) !== businessDay(head.syncedAt ?? syncedAt);
    const recent = await history.plan(items, head.windows, { isNewDay, now: syncedAt });
    const commandIds = items.filter(({ type }) => type === 'command').map(({ id }) => id);
    const included = [...new Set(isFresh ? commandIds : head.applied.concat(commandIds))];
    const next = await writeHead(
      {
        cursor: page.cursor,
        syncedAt,
        load,
        windows: recent.starts,
        applied: included.filter(isWatched),
        draft: null,
      },
      { ...entriesOf(load, chunks), ...recent.entries }
    );

    plans.forEach(plan => plan.apply());
    recent.apply();
    tables = target;
    draft = null;
    adopt(next);
    if (isFresh || isNewDay || items.length > 0) listeners.notify({ isFresh, changes });
    if (isFresh) await removeEarlierLoads(storage, load);
    const emptied = Object.keys(recent.entries).filter(key => !recent.entries[key]);
    if (emptied.length > 0) await storage.remove(emptied);
  };

  return {
    scope,
    reads,
    table: name => tables[name] ?? history.tables[name],
    /** The time from which the copy has all of a type of history, or null if it has none yet. */
    since: type => head.windows[type] ?? null,
    isLoaded: () => head.cursor !== null,
    syncedAt: () => head.syncedAt,
    /** Whether the records already show what this command did. */
    includes: clientId => applied.has(clientId),
    /** Where the next page of the feed starts. */
    cursor: () => draft?.cursor ?? head.cursor,
    /** Whether a page belongs to a load from nothing, and not to changes since the last pull. */
    isFresh: page => draftBefore(page).load !== head.load,
    stage,
    commit,
    /** Notes commands that the records include, before they return to the queue. */
    markIncluded: async clientIds =>
      adopt(await writeHead({ applied: [...new Set([...applied, ...clientIds])] })),
    subscribe: listeners.subscribe,
    close: storage.end,
  };
};
