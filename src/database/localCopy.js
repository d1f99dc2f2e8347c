import { businessDay } from '../../domain/businessDay.js';
import { createListeners } from '../utilities/listeners.js';
import {
  COPY_FORMAT,
  HEAD_KEY,
  createTables,
  emptyHead,
  entriesOf,
  packParts,
  partKey,
  readCopy,
  readParts,
  removeLeftovers,
} from './copyStorage.js';
import { createHistory } from './historyTable.js';
import { leaseStorage } from './leaseStorage.js';
import { createReadCache } from './readCache.js';
import { changesByTable } from './tableKinds.js';

/**
 * Opens the phone's copy of the shop for one scope. A pull's pages wait in a stored draft, and its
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

  const writeHead = async (changes, entries) => {
    const next = { ...head, ...changes, format: COPY_FORMAT };
    await storage.write({ ...entries, [HEAD_KEY]: JSON.stringify(next) });
    return next;
  };

  const adopt = next => {
    head = next;
    applied = new Set(head.applied);
  };

  const draftBefore = page => {
    if (page.reset) return { isFresh: true, parts: 0 };
    return head.draft ?? { isFresh: head.cursor === null, parts: 0 };
  };

  const stage = async page => {
    const { isFresh, parts } = draftBefore(page);
    const texts = packParts(page.items);
    const draft = { isFresh, parts: parts + texts.length, cursor: page.cursor };
    const entries = Object.fromEntries(texts.map((text, index) => [partKey(parts + index), text]));
    adopt(await writeHead({ draft }, entries));
  };

  const commit = async (page, { syncedAt, isWatched }) => {
    const { isFresh, parts } = draftBefore(page);
    const items = (await readParts(storage, parts)).concat(page.items);
    if (isFresh) await reads.clear();

    const target = isFresh ? createTables() : tables;
    const changes = await changesByTable(items, target);
    const shapes = isFresh ? {} : { ...head.shapes };
    const plans = [];
    for (const [name, records] of changes) {
      const plan = await target[name].plan(records);
      if (plan.texts.length > 0) shapes[name] = plan.shape;
      plans.push({ name, ...plan });
    }
    const entries = await entriesOf(storage, plans, { isFresh });
    const isNewDay = businessDay(syncedAt) !== businessDay(head.syncedAt ?? syncedAt);
    const recent = await history.plan(items, head.windows, { isNewDay, now: syncedAt });
    const commandIds = items.filter(({ type }) => type === 'command').map(({ id }) => id);
    const included = [...new Set(isFresh ? commandIds : head.applied.concat(commandIds))];
    const next = await writeHead(
      {
        cursor: page.cursor,
        syncedAt,
        shapes,
        windows: recent.starts,
        applied: included.filter(isWatched),
        draft: null,
      },
      { ...entries, ...recent.entries }
    );

    plans.forEach(plan => plan.apply());
    recent.apply();
    tables = target;
    adopt(next);
    if (isFresh || isNewDay || items.length > 0) listeners.notify({ isFresh, changes });
    if (isFresh || parts > 0) await removeLeftovers(storage, head);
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
    cursor: () => head.draft?.cursor ?? head.cursor,
    /** Whether a page belongs to a load from nothing, and not to changes since the last pull. */
    isFresh: page => draftBefore(page).isFresh,
    stage,
    commit,
    /** Notes commands that the records include, before they return to the queue. */
    markIncluded: async clientIds =>
      adopt(await writeHead({ applied: [...new Set([...applied, ...clientIds])] })),
    subscribe: listeners.subscribe,
    close: storage.end,
  };
};
