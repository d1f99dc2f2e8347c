import { COPY_TABLES } from '../../domain/chunks.js';
import { SEARCH_KEY_VERSION } from '../../domain/searchKey.js';
import { createChunkedTable } from './chunkedTable.js';

/** Raise the number when a table or a code's key changes. Another format reloads. */
const COPY_FORMAT = `3.${SEARCH_KEY_VERSION}`;

export const HEAD_KEY = 'head';

// Each load from nothing has a number, so that the copy before it stays whole until it is done.
const chunkKey = (load, name, start) => `chunk/${load}/${name}/${start}`;
const patchKey = (load, name, start) => `patch/${load}/${name}/${start}`;
const loadOf = key => Number(/^(?:chunk|patch)\/(\d+)\//.exec(key)?.[1]);

/** Every table, with the chunks that `storedOf(name)` gives. */
export const createTables = (storedOf = () => []) =>
  Object.fromEntries(
    Object.entries(COPY_TABLES).map(([name, kind]) => [
      name,
      createChunkedTable(kind, storedOf(name)),
    ])
  );

/** The head of a copy that holds nothing yet. */
export const emptyHead = scope => ({
  format: COPY_FORMAT,
  scope,
  cursor: null,
  syncedAt: null,
  load: 0,
  windows: {},
  applied: [],
  draft: null,
});

/** The tables that one load has stored. */
export const readTables = async (storage, load) => {
  const keys = (await storage.keys()).filter(key => loadOf(key) === load).sort();
  const texts = await storage.read(keys);
  return createTables(name => {
    const prefix = chunkKey(load, name, '');
    return keys
      .filter(key => key.startsWith(prefix))
      .map(key => {
        const start = key.slice(prefix.length);
        return { start, text: texts[key], patchText: texts[patchKey(load, name, start)] };
      });
  });
};

/** The stored `{ head, tables }`, or null if they are of another scope or format. */
export const readCopy = async (storage, scope) => {
  const head = await storage.readJson(HEAD_KEY);
  if (head?.format !== COPY_FORMAT || head.scope !== scope) return null;
  return { head, tables: await readTables(storage, head.load) };
};

/** What to write for chunks, each a `{ table, start }` with its `text`, its `patchText` or both. */
export const entriesOf = (load, chunks) => {
  const entries = {};
  for (const { table, start, text, patchText } of chunks) {
    if (text) entries[chunkKey(load, table, start)] = text;
    if (patchText !== undefined) entries[patchKey(load, table, start)] = patchText;
  }
  return entries;
};

/** Removes what the loads before this one stored. */
export const removeEarlierLoads = async (storage, load) =>
  storage.remove((await storage.keys()).filter(key => loadOf(key) < load));
