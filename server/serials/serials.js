import { readScan, serialKey } from '../../domain/codes.js';
import { invalidField, notFound } from '../../domain/errors.js';
import {
  NO_RESERVATION,
  serialObstacle,
  serialStatusAt,
  serialUnavailable,
} from '../../domain/serialRules.js';
import { duplicate, findRow } from '../records/findRecord.js';
import { toInstant } from '../storage/columns.js';

const keyOf = code => serialKey(code);

/** A serial's record at an instant, by which its reservation may have ended. */
export const toSerial = (row, now) => {
  const { id, productId, warehouseId, batchId, reservedBy, reservedFor } = row;
  const codes = JSON.parse(row.codes);
  const status = serialStatusAt(row, now);
  const reservation =
    status === 'reserved'
      ? { reservedBy, reservedFor, reservedUntil: toInstant(row.reservedUntil) }
      : NO_RESERVATION;
  const unit = { id, productId, warehouseId, code: codes[0], codes, status, batchId };
  return { ...unit, ...reservation, ...(row.removed && { removed: true }) };
};

/** The id of the unit that a scanned or typed code finds, or null. */
export const findSerialId = async (tables, code) => {
  for (const key of readScan(code).serialKeys) {
    const found = await tables.find('serialCodes', { key });
    if (found) return found.serialId;
  }
  return null;
};

/** Throws unless a line names one unit for each of `qty`, or none for a product with no serials. */
export const checkSerialCount = (product, qty, units, field) => {
  if (units.length === (product.serialTracked ? qty : 0)) return;
  const message = product.serialTracked
    ? `${product.name} needs ${qty} serials, not ${units.length}`
    : `${product.name} has no serials`;
  throw invalidField(field, message, { productId: product.id, reason: 'serialCount' });
};

/** The row of the unit that has each of these codes, by the code's key. It may be written off. */
export const holdersOf = async (tables, codes) => {
  const claims = await tables.findAll('serialCodes', 'key', codes.map(keyOf));
  const ids = claims.map(claim => claim.serialId);
  const units = await tables.findByKey('serials', 'id', ids);
  return new Map(claims.map(({ key, serialId }) => [key, units.get(serialId)]));
};

/**
 * Reads who has some codes. `claim(unit, productId, field)` then throws for one that is empty or
 * taken, while one that a written-off unit had passes to the new one. Once all are claimed, `save()`
 * makes each find its unit.
 */
export const openClaims = async (tables, allCodes) => {
  const holders = await holdersOf(tables, allCodes);
  const rows = new Map();
  return {
    holderOf: code => holders.get(keyOf(code)),
    claim: ({ id: serialId, codes }, productId, field) => {
      for (const code of codes) {
        const key = keyOf(code);
        const holder = holders.get(key);
        if (!key) throw invalidField(field, 'has a code with nothing to read');
        if (rows.has(key) || (holder && !holder.removed && holder.id !== serialId)) {
          throw duplicate(field, `Serial ${code} is already recorded`, { productId, code });
        }
        rows.set(key, { key, serialId });
      }
    },
    save: async () => {
      await tables.removeAll('serialCodes', 'key', [...holders.keys()]);
      await tables.insertAll('serialCodes', [...rows.values()]);
    },
  };
};

/** Gives a unit its codes. Throws, naming `field`, for one that is empty or taken. */
export const claimCodes = async (tables, { serialId, productId, codes }, field) => {
  const claims = await openClaims(tables, codes);
  claims.claim({ id: serialId, codes }, productId, field);
  await claims.save();
};

export const freeCodes = (tables, codes) =>
  tables.removeAll('serialCodes', 'key', codes.map(keyOf));

/** Undoes a unit's write-off. Releases up to 0.2.0 freed its codes, so it takes back those that are free. */
export const reviveUnit = async ({ tables }, id) => {
  const codes = JSON.parse((await tables.find('serials', { id })).codes);
  const holders = await holdersOf(tables, codes);
  const keys = codes.map(keyOf).filter(key => !holders.has(key));
  await tables.insertAll(
    'serialCodes',
    keys.map(key => ({ key, serialId: id }))
  );
  await tables.update('serials', { id }, { removed: 0 });
};

/** The refusal for a serial with this obstacle, which says where the unit is. */
export const obstacleProblem = async (tables, serial, obstacle) =>
  serialUnavailable(
    serial,
    obstacle,
    (await findRow(tables, 'warehouse', serial.warehouseId)).name
  );

/** What keeps a command's maker from taking a serial from a warehouse, or null. */
export const obstacleFor = ({ actor, now }, serial, warehouseId) =>
  serialObstacle(serial, { warehouseId, employeeId: actor.id, now });

const toUnitOf = (productId, row, now, field) => {
  if (!row) throw notFound('serial', { field, productId });
  const serial = toSerial(row, now);
  if (serial.productId !== productId) {
    throw invalidField(field, `${serial.code} is a serial of another product`, { productId });
  }
  return serial;
};

/** The record of the unit that a line names, by its id or else by its code. It may be written off. */
export const findNamedUnit = async ({ tables, now }, productId, { serialId, serialCode }) => {
  if (!serialId && !serialCode) {
    throw invalidField('serialId', 'say which unit is sold', { productId });
  }
  const id = serialId ?? (await findSerialId(tables, serialCode));
  return toUnitOf(productId, id && (await tables.find('serials', { id })), now, 'serialId');
};

/** Reads some units together, and gives `unitsOf(productId, ids)` for their records. */
export const readUnits = async ({ tables, now }, allIds) => {
  const rows = await tables.findByKey('serials', 'id', allIds);
  return (productId, ids) => {
    if (new Set(ids).size < ids.length) throw invalidField('serialIds', 'names a unit twice');
    return ids.map(id => toUnitOf(productId, rows.get(id), now, 'serialIds'));
  };
};

/** Throws unless each of these units is free to leave a warehouse. */
export const requireFree = async (context, serials, warehouseId, field = 'serialIds') => {
  for (const serial of serials) {
    if (serial.removed) throw notFound('serial', { field, productId: serial.productId });
    const obstacle = obstacleFor(context, serial, warehouseId);
    if (obstacle) throw await obstacleProblem(context.tables, serial, obstacle);
  }
};
