import { COPY_TABLES } from '../../domain/chunks.js';
import { barcodeKeysOf, serialKey } from '../../domain/codes.js';
import { inSlices } from '../utilities/inSlices.js';

// Stored like records, so that the first scan parses one chunk of codes and not the catalogue.
const CODE_TABLES = [
  {
    name: 'barcode',
    type: 'product',
    keysOf: product => (product.deleted ? [] : barcodeKeysOf(product)),
  },
  { name: 'serialCode', type: 'serial', keysOf: ({ codes }) => codes.map(serialKey) },
];

/**
 * The product or unit that has one of some keys in a code table. A code that changed during a first
 * load can be left pointing at its former holder, so the holder is asked too.
 */
export const holderOf = (get, table, keys) => {
  const { type, keysOf } = CODE_TABLES.find(({ name }) => name === table);
  for (const key of keys) {
    const holder = get(type, get(table, key)?.owner);
    if (holder && keysOf(holder).includes(key)) return holder;
  }
  return null;
};

const codeChanges = async ({ name, type, keysOf }, changes, tables) => {
  const ids = Array.from(changes.keys());
  const ownerOf = key => tables[name].get(key)?.owner;
  const moved = new Map();
  const release = id => {
    const before = tables[type].get(id);
    for (const key of before ? keysOf(before) : []) if (ownerOf(key) === id) moved.set(key, null);
  };
  const claim = owner => {
    const record = changes.get(owner);
    for (const key of record ? keysOf(record) : []) {
      if (ownerOf(key) === owner) moved.delete(key);
      else moved.set(key, { id: key, owner });
    }
  };
  await inSlices(ids, release);
  await inSlices(ids, claim);
  return moved;
};

/** Feed items as a map of table name to its changes, the code tables' included. */
export const changesByTable = async (items, tables) => {
  const changes = new Map();
  await inSlices(items, ({ type, id, record }) => {
    if (!COPY_TABLES[type]) return;
    if (!changes.has(type)) changes.set(type, new Map());
    changes.get(type).set(id, record);
  });
  for (const codeTable of CODE_TABLES.filter(({ type }) => changes.has(type))) {
    changes.set(codeTable.name, await codeChanges(codeTable, changes.get(codeTable.type), tables));
  }
  return changes;
};
