import { SEARCH_KEY_VERSION } from '../../domain/searchKey.js';
import { createChunkedTable } from './chunkedTable.js';
import { TABLE_KINDS } from './tableKinds.js';

/** Raise the number when a table, the hash or a code's key changes: the copy then reloads. */
const COPY_FORMAT = `1.${SEARCH_KEY_VERSION}`;

// At three bytes a character, well under Android's 2 MB for one value.
const MAX_PART_LENGTH = 400_000;

export const HEAD_KEY = 'head';
export const chunkKey = (name, index) => `table/${name}/${index}`;
export const partKey = index => `part/${index}`;

const range = count => Array.from({ length: count }, (_, index) => index);
const keysOfTable = (name, { chunks }) => range(chunks).map(index => chunkKey(name, index));
const chunkKeys = shapes => Object.entries(shapes).flatMap(entry => keysOfTable(...entry));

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
  applied: [],
  draft: null,
});

/** The stored `{ head, tables }`, or null if they are of another scope or format, or incomplete. */
export const readCopy = async (storage, scope) => {
  const head = await storage.readJson(HEAD_KEY);
  if (head?.format !== COPY_FORMAT || head.scope !== scope) return null;
  const keys = chunkKeys(head.shapes);
  const texts = await storage.read(keys);
  if (keys.some(key => !texts[key])) return null;
  const stored = Object.entries(head.shapes).map(([name, shape]) => [
    name,
    { size: shape.size, texts: keysOfTable(name, shape).map(key => texts[key]) },
  ]);
  return { head, tables: createTables(Object.fromEntries(stored)) };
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
  return parts.flat();
};

/** Removes the parts of finished pulls and the chunks that a reload left over. */
export const removeLeftovers = async (storage, head) => {
  const kept = new Set(chunkKeys(head.shapes));
  const isLeftover = key => /^(part|table)\//.test(key) && !kept.has(key);
  await storage.remove((await storage.keys()).filter(isLeftover));
};
