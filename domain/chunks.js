import { stockId } from './commands/entries.js';
import { inBatches } from './inBatches.js';

const byId = perChunk => ({ idOf: record => record.id, perChunk });

/**
 * The tables of a phone's copy. Larger chunks start with fewer reads, and smaller ones write less for a change.
 * A review can hold a whole sale.
 */
export const COPY_TABLES = {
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

const isSameList = (one, other) =>
  one.length === other.length && one.every((each, index) => each === other[index]);

/** Records as `[[fields, row, row...], ...]`, which halves what the app must read to start. */
export const packRecords = records => {
  const groups = [];
  let group = null;
  for (const record of records) {
    const fields = Object.keys(record).filter(field => record[field] !== undefined);
    if (!group || !isSameList(group[0], fields)) {
      group = [fields];
      groups.push(group);
    }
    group.push(fields.map(field => record[field]));
  }
  return JSON.stringify(groups);
};

/** A table's records, in the order of their ids, as chunks that each `start` at their first id. */
export const chunksOf = (table, records) => {
  const { idOf, perChunk } = COPY_TABLES[table];
  return inBatches(records, perChunk).map(members => ({
    table,
    start: idOf(members[0]),
    text: packRecords(members),
  }));
};

const recordsOf = groups =>
  groups.flatMap(([fields, ...rows]) =>
    rows.map(row => {
      const record = {};
      for (let index = 0; index < fields.length; index += 1) record[fields[index]] = row[index];
      return record;
    })
  );

/** The records that `packRecords` was given. */
export const unpackRecords = text => recordsOf(JSON.parse(text));

/** A map of id to record, where null deletes, as `[deleted ids, packed records]`. */
export const packPatch = patch => {
  const deleted = [...patch.keys()].filter(id => !patch.get(id));
  return `[${JSON.stringify(deleted)},${packRecords([...patch.values()].filter(Boolean))}]`;
};

/** The map that `packPatch` was given. */
export const unpackPatch = (text, idOf) => {
  const [deleted, groups] = JSON.parse(text);
  const records = recordsOf(groups).map(record => [idOf(record), record]);
  return new Map([...deleted.map(id => [id, null]), ...records]);
};
