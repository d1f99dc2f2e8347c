import { readAccountThen } from '../cash/accountHistory.js';
import { ACCOUNT_KIND } from '../cash/accountKind.js';
import { readRate } from '../companies/rates.js';
import { termsOf } from '../contracts/contracts.js';
import { CUSTOMER_KIND } from '../customers/customerKind.js';
import { findCrossedPayments } from '../payments/paymentRecords.js';
import { pricedAt } from '../products/earlierPrices.js';
import { PRODUCT_KIND } from '../products/productKind.js';
import { idTaken, tableOf } from '../records/findRecord.js';
import { markUsed } from '../records/referTo.js';
import { hasTurnedUpSince } from '../restore/foundUnits.js';
import { takeNumber } from '../restore/numbers.js';
import { findUnitsBack } from '../returns/unitsBack.js';
import { toSales } from '../sales/saleRows.js';
import { toSerial } from '../serials/serials.js';
import { readShelves, shelfOf, toStock } from '../stock/shelfHistory.js';
import { storedRecord } from '../storage/columns.js';
import { SUPPLIER_KIND } from '../suppliers/supplierKind.js';
import { WAREHOUSE_KIND } from '../warehouses/warehouseKind.js';

// The rules see all of a record, whatever its maker may.
const SEES_ALL = { role: 'owner' };

const fromTable =
  (table, toRecord, column = 'id') =>
  async (context, ids, { body }) => {
    const rows = await context.tables.findByKey(table, column, ids);
    return ids.map(id => toRecord(rows.get(id), context, body));
  };

const named =
  (kind, asOf = row => row) =>
  async (context, ids, { namedRows }) => {
    const rows = await context.tables.findByKey(tableOf(kind.type), 'id', ids);
    namedRows.push([kind.type, rows]);
    return ids.map(id => {
      const row = rows.get(id);
      const record = row && kind.toRecord(asOf(row, context.at, context.moment), SEES_ALL);
      return row?.removed ? { ...record, removed: true } : record;
    });
  };

const oneByOne = load => async (context, ids, request) => {
  const records = [];
  for (const id of ids) records.push(await load(context, id, request));
  return records;
};

const toUnit = (row, context, { warehouseId }) => {
  if (!row) return null;
  const then = hasTurnedUpSince(context, row, warehouseId) && { warehouseId, status: 'in_stock' };
  return toSerial({ ...row, ...then }, context.now);
};

/** For each type that a command may read, the records with some ids, as a phone's copy has them. */
const LOADERS = {
  warehouse: named(WAREHOUSE_KIND),
  account: named(ACCOUNT_KIND, (row, at, moment) => (moment ? row : { ...row, countedAt: null })),
  accountThen: oneByOne(readAccountThen),
  customer: named(CUSTOMER_KIND),
  supplier: named(SUPPLIER_KIND),
  product: named(PRODUCT_KIND, pricedAt),
  stock: async ({ tables, moment }, ids) => {
    const shelves = ids.map(shelfOf);
    return shelves
      .map(await readShelves(tables, shelves))
      .map(({ qty, countedAt }) => toStock({ qty, countedAt: moment && countedAt }));
  },
  serial: fromTable('serials', toUnit),
  serialCode: fromTable('serialCodes', row => row && { owner: row.serialId }, 'key'),
  contract: fromTable('contracts', row => row && termsOf(row)),
  sale: oneByOne(async ({ tables }, id) => {
    const [sale] = await toSales(tables, await tables.findAll('sales', 'id', [id]));
    return sale;
  }),
  unitsBack: oneByOne(findUnitsBack),
  crossedPayments: oneByOne((context, id, { body }) => findCrossedPayments(context, body)),
  approval: fromTable('approvals', row => row && storedRecord(row)),
  rate: oneByOne(readRate),
  nextNumber: oneByOne((context, type) => takeNumber(context, tableOf(type))),
};

const idsByType = keys => {
  const ids = new Map();
  for (const [type, id] of keys) ids.set(type, (ids.get(type) ?? new Set()).add(id));
  return ids;
};

/** The records that a command `reads`, to `get`. `markUsed` notes that the named ones have history. */
export const loadRecords = async (context, definition, body) => {
  const loaded = {};
  const namedRows = [];
  const has = (type, id) => loaded[type]?.has(id);

  // `reads` is asked again only if it looked for a record that has been loaded since.
  let missed;
  const peek = (type, id) => {
    if (!has(type, id)) missed.push([type, id]);
    return loaded[type]?.get(id);
  };
  do {
    missed = [];
    const lacking = definition.reads(body, peek).filter(([type, id]) => !has(type, id));
    for (const [type, [...ids]] of idsByType(lacking)) {
      const records = await LOADERS[type](context, ids, { namedRows, body });
      loaded[type] ??= new Map();
      ids.forEach((id, index) => loaded[type].set(id, records[index]));
    }
  } while (missed.some(([type, id]) => has(type, id)));

  return {
    get: (type, id) => {
      if (has(type, id)) return loaded[type].get(id);
      throw new Error(`A ${definition.kind} does not say that it reads a ${type}`);
    },
    markUsed: async () => {
      for (const [type, rows] of namedRows) await markUsed(context, type, ...rows.values());
    },
  };
};

// Only operations that people entered are indexed by id, and only those bring their own.
const findEnteredCashOp = (tables, id) =>
  tables
    .from('cashOps')
    .select('seq')
    .where('clientId', 'is not', null)
    .where('id', '=', id)
    .executeTakeFirst();

/** Throws if a record that a command creates brings an id that is taken. */
export const checkNewIds = async (tables, definition, body) => {
  for (const [type, id] of definition.writes(body).filter(([, , part]) => !part)) {
    const found =
      type === 'cashOp' ? findEnteredCashOp(tables, id) : tables.find(tableOf(type), { id });
    if (await found) throw idTaken(type, id === body.id ? 'id' : `${type}.id`);
  }
};
