import { barcodeKeysOf, serialKey } from '../../domain/codes.js';
import { stockId } from '../../domain/commands/entries.js';
import { inSlices } from '../utilities/batches.js';

const byId = perChunk => ({ idOf: record => record.id, perChunk });

/**
 * The copy's tables. Larger chunks start with fewer reads, and smaller ones write less for a change.
 * A review can hold a whole sale.
 */
export const TABLE_KINDS = {
  company: byId(256),
  warehouse: byId(256),
  employee: byId(256),
  account: byId(256),
  supplier: byId(256),
  day: byId(64),
  review: byId(4),
  paymentInReview: byId(64),
  notice: byId(64),
  approval: byId(8),
  product: byId(512),
  customer: byId(512),
  serial: byId(512),
  contract: byId(128),
  stock: { idOf: row => stockId(row.productId, row.warehouseId), perChunk: 256 },
  barcode: byId(2048),
  serialCode: byId(2048),
};

// Stored like records, so that the first scan parses one chunk of codes and not the catalogue.
const CODE_TABLES = [
  {
    name: 'barcode',
    type: 'product',
    keysOf: product => (product.deleted ? [] : barcodeKeysOf(product)),
  },
  { name: 'serialCode', type: 'serial', keysOf: ({ codes }) => codes.map(serialKey) },
];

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
    if (!TABLE_KINDS[type]) return;
    if (!changes.has(type)) changes.set(type, new Map());
    changes.get(type).set(id, record);
  });
  for (const codeTable of CODE_TABLES.filter(({ type }) => changes.has(type))) {
    changes.set(codeTable.name, await codeChanges(codeTable, changes.get(codeTable.type), tables));
  }
  return changes;
};
