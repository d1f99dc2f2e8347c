import { SEARCH_KEY_VERSION } from '../../domain/searchKey.js';
import { createChunkedTable } from './chunkedTable.js';
import { TABLE_KINDS } from './tableKinds.js';

/** Raise the number when a table, the hash or a code's key changes. Another format reloads. */
export const COPY_FORMAT = `2.${SEARCH_KEY_VERSION}`;

// Format 1 had no patches, so it is format 2 with none.
const READABLE_FORMATS = [COPY_FORMAT, `1.${SEARCH_KEY_VERSION}`];

// At three bytes a character, well under Android's 2 MB for one value.
const MAX_PART_LENGTH = 400_000;

export const HEAD_KEY = 'head';
const chunkKey = (name, index) => `table/${name}/${index}`;
const patchKeyOf = key => `${key}/patch`;
const isPatchKey = key => /^table\/.*\/patch$/.test(key);
export const partKey = index => `part/${index}`;

const range = count => Array.from({ length: count }, (_, index) => index);
const keysOfTable = (name, { chunks }) => range(chunks).map(index => chunkKey(name, index));
const chunkKeys = shapes => Object.entries(shapes).flatMap(entry => keysOfTable(...entry));

const storedPatchKeys = async storage => (await storage.keys()).filter(isPatchKey);

/** Every table, from `stored[name]` or else empty. */
export const createTables = (stored = {}) =>
  Object.fromEntries(
    Object.entries(TABLE_KINDS).map(([name, kind]) => [
      name,
      createChunkedTable(kind, stored[name]),
    ])
  );

/** The head of a copy that holds nothing yet. */
export const emptyHead = scope => ({
  format: COPY_FORMAT,
  scope,
  cursor: null,
  syncedAt: null,
  shapes: {},
  windows: {},
  applied: [],
  draft: null,
});

/** The stored `{ head, tables }`, or null if they are of another scope or format, or incomplete. */
export const readCopy = async (storage, scope) => {
  const head = await storage.readJson(HEAD_KEY);
  if (!READABLE_FORMATS.includes(head?.format) || head.scope !== scope) return null;
  const keys = chunkKeys(head.shapes);
  const texts = await storage.read([...keys, ...(await storedPatchKeys(storage))]);
  if (keys.some(key => !texts[key])) return null;
  const chunkAt = key => ({ text: texts[key], patchText: texts[patchKeyOf(key)] });
  const stored = Object.entries(head.shapes).map(([name, shape]) => [
    name,
    { size: shape.size, chunks: keysOfTable(name, shape).map(chunkAt) },
  ]);
  return { head, tables: createTables(Object.fromEntries(stored)) };
};

/**
 * What to write for tables' `{ name, texts }`. A chunk that is written whole has its patch emptied in
 * the same write. A load from nothing empties just those that an earlier copy left.
 */
export const entriesOf = async (storage, plans, { isFresh }) => {
  const entries = {};
  for (const { name, texts } of plans) {
    for (const [index, { text, patchText }] of texts) {
      if (text) entries[chunkKey(name, index)] = text;
      if (!isFresh) entries[patchKeyOf(chunkKey(name, index))] = patchText;
    }
  }
  if (isFresh) for (const key of await storedPatchKeys(storage)) entries[key] = '';
  return entries;
};

/** Feed items as JSON arrays that each fit in one stored value. */
export const packParts = items => {
  const parts = [];
  let room = 0;
  for (const text of items.map(item => JSON.stringify(item))) {
    if (text.length > room) {
      parts.push([]);
      room = MAX_PART_LENGTH;
    }
    parts[parts.length - 1].push(text);
    room -= text.length;
  }
  return parts.map(texts => `[${texts.join(',')}]`);
};

/** The feed items of an unfinished pull, read a part at a time so that the screen keeps drawing. */
export const readParts = async (storage, count) => {
  const parts = [];
  for (const index of range(count)) parts.push(await storage.readJson(partKey(index)));
  return [].concat(...parts);
};

/** Removes the parts of finished pulls and the chunks that a reload left over. */
export const removeLeftovers = async (storage, head) => {
  const kept = new Set(chunkKeys(head.shapes).flatMap(key => [key, patchKeyOf(key)]));
  const isLeftover = key => /^(part|table)\//.test(key) && !kept.has(key);
  await storage.remove((await storage.keys()).filter(isLeftover));
};
