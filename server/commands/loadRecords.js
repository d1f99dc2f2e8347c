import { ACCOUNT_KIND } from '../cash/accountKind.js';
import { readRate } from '../companies/rates.js';
import { termsOf } from '../contracts/contracts.js';
import { CUSTOMER_KIND } from '../customers/customerKind.js';
import { findCrossedPayments } from '../payments/paymentRecords.js';
import { pricedAt } from '../products/earlierPrices.js';
import { PRODUCT_KIND } from '../products/productKind.js';
import { duplicate, tableOf } from '../records/findRecord.js';
import { markUsed } from '../records/referTo.js';
import { takeNumber } from '../restore/numbers.js';
import { toSerial } from '../serials/serials.js';
import { readShelf, shelfOf, toStock } from '../stock/shelfHistory.js';
import { SUPPLIER_KIND } from '../suppliers/supplierKind.js';
import { WAREHOUSE_KIND } from '../warehouses/warehouseKind.js';

// The rules see all of a record, whatever its maker may.
const SEES_ALL = { role: 'owner' };

const named =
  (kind, asOf = row => row) =>
  async (context, id, { namedRows }) => {
    const row = await context.store.find(tableOf(kind.type), { id });
    if (!row) return undefined;
    namedRows.push([kind.type, row]);
    const record = kind.toRecord(asOf(row, context.at), SEES_ALL);
    return row.removed ? { ...record, removed: true } : record;
  };

/** For each type that a command may read, its record in the shape that a phone's copy has. */
const LOADERS = {
  warehouse: named(WAREHOUSE_KIND),
  account: named(ACCOUNT_KIND),
  customer: named(CUSTOMER_KIND),
  supplier: named(SUPPLIER_KIND),
  product: named(PRODUCT_KIND, pricedAt),
  stock: async ({ store, moment }, id) => {
    const { qty, countedAt } = await readShelf(store, shelfOf(id));
    return toStock({ qty, countedAt: moment && countedAt });
  },
  serial: async ({ store, now }, id) => {
    const row = await store.find('serials', { id });
    return row ? toSerial(row, now) : null;
  },
  serialCode: async ({ store }, key) => {
    const row = await store.find('serialCodes', { key });
    return row && { owner: row.serialId };
  },
  contract: async ({ store }, id) => {
    const row = await store.find('contracts', { id });
    return row && termsOf(row);
  },
  crossedPayments: (context, id, { body }) => findCrossedPayments(context, body),
  rate: readRate,
  nextNumber: (context, type) => takeNumber(context, tableOf(type)),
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
    for (const [type, id] of definition.reads(body, peek)) {
      loaded[type] ??= new Map();
      if (!has(type, id))
        loaded[type].set(id, await LOADERS[type](context, id, { namedRows, body }));
    }
  } while (missed.some(([type, id]) => has(type, id)));

  return {
    get: (type, id) => {
      if (has(type, id)) return loaded[type].get(id);
      throw new Error(`A ${definition.kind} does not say that it reads a ${type}`);
    },
    markUsed: async () => {
      for (const [type, row] of namedRows) await markUsed(context, type, row);
    },
  };
};

// Only operations that people entered are indexed by id, and only those bring their own.
const findEnteredCashOp = (store, id) =>
  store
    .from('cashOps')
    .select('seq')
    .where('clientId', 'is not', null)
    .where('id', '=', id)
    .executeTakeFirst();

/** Throws if a record that a command creates brings an id that is taken. */
export const checkNewIds = async (store, definition, body) => {
  for (const [type, id] of definition.writes(body).filter(([, , part]) => !part)) {
    const found =
      type === 'cashOp' ? findEnteredCashOp(store, id) : store.find(tableOf(type), { id });
    if (await found) {
      const field = id === body.id ? 'id' : `${type}.id`;
      throw duplicate(field, `There is already a ${type} with this id`);
    }
  }
};
