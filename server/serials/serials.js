import { readScan, serialKey } from '../../domain/codes.js';
import { invalidField } from '../../domain/errors.js';
import { serialObstacle, serialStatusAt, serialUnavailable } from '../../domain/serialRules.js';
import { duplicate, findRow, notFound } from '../records/findRecord.js';
import { toInstant } from '../storage/columns.js';
import { placeColumns, placeUnits } from './placeUnits.js';

const keyOf = code => serialKey(code);

const NO_RESERVATION = { reservedBy: null, reservedFor: null, reservedUntil: null };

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
export const findSerialId = async (store, code) => {
  for (const key of readScan(code).serialKeys) {
    const found = await store.find('serialCodes', { key });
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
export const holdersOf = async (store, codes) => {
  const claims = await store.findAll('serialCodes', 'key', codes.map(keyOf));
  const ids = claims.map(claim => claim.serialId);
  const units = new Map((await store.findAll('serials', 'id', ids)).map(row => [row.id, row]));
  return new Map(claims.map(({ key, serialId }) => [key, units.get(serialId)]));
};

/** Makes each code find its unit. One that a written-off unit had passes to the new one. */
const claimCodesOfUnits = async (store, productId, units, field) => {
  const claims = units.flatMap(({ id, codes }) => codes.map(code => ({ code, serialId: id })));
  const holders = await holdersOf(
    store,
    claims.map(claim => claim.code)
  );
  const rows = new Map();
  for (const { code, serialId } of claims) {
    const key = keyOf(code);
    const holder = holders.get(key);
    if (!key) throw invalidField(field, 'has a code with nothing to read');
    if (rows.has(key) || (holder && !holder.removed && holder.id !== serialId)) {
      throw duplicate(field, `Serial ${code} is already recorded`, { productId, code });
    }
    rows.set(key, { key, serialId });
  }
  await store.removeAll('serialCodes', 'key', [...holders.keys()]);
  await store.insertAll('serialCodes', [...rows.values()]);
};

/** Gives a unit its codes. Throws, naming `field`, for one that is empty or taken. */
export const claimCodes = (store, { serialId, productId, codes }, field) =>
  claimCodesOfUnits(store, productId, [{ id: serialId, codes }], field);

export const freeCodes = (store, codes) => store.removeAll('serialCodes', 'key', codes.map(keyOf));

/** Undoes a unit's write-off. Releases up to 0.2.0 freed its codes, so it takes back those that are free. */
export const reviveUnit = async ({ store }, id) => {
  const codes = JSON.parse((await store.find('serials', { id })).codes);
  const holders = await holdersOf(store, codes);
  const keys = codes.map(keyOf).filter(key => !holders.has(key));
  await store.insertAll(
    'serialCodes',
    keys.map(key => ({ key, serialId: id }))
  );
  await store.update('serials', { id }, { removed: 0 });
};

/** Each unit as `{ id, codes, row }`. It has a `row` if it is one on record that `isBack`. */
const recognise = async ({ store, newId }, productId, given, isBack) => {
  const holders = await holdersOf(store, given.flat());
  const seen = new Set();
  return given.map(unit => {
    // Taken for each, so that a write which is sent again gives its new units the same ids.
    const id = newId('serial');
    const codes = [unit].flat();
    const row = codes
      .map(code => holders.get(keyOf(code)))
      .find(each => each?.productId === productId && !seen.has(each.id) && isBack(each));
    if (!row) return { id, codes };
    seen.add(row.id);
    return { id: row.id, codes, row };
  });
};

// A unit with two IMEIs may be found by either.
const addCodes = async (context, { id, codes, row }) => {
  const known = JSON.parse(row.codes);
  const added = codes.filter(code => !known.map(keyOf).includes(keyOf(code)));
  if (added.length === 0) return;
  await context.store.update('serials', { id }, { codes: JSON.stringify([...known, ...added]) });
  context.touch('serial', id);
};

/**
 * Puts units on a shelf, each given as its code or codes. A code that is on record is refused, unless
 * `isBack(row)` says that its unit has turned up. Gives their `ids`, and the warehouses that they `left`.
 */
export const addSerials = async (context, { productId, warehouseId, batchId }, given, isBack) => {
  if (given.length === 0) return { ids: [], left: [] };
  const { store, moment } = context;
  const units = await recognise(context, productId, given, isBack);
  await claimCodesOfUnits(store, productId, units, 'serials');

  const shelf = { status: 'in_stock', warehouseId };
  const columns = {
    productId,
    batchId,
    ...(await placeColumns(context, productId, shelf, moment)),
  };
  const fresh = units.filter(unit => !unit.row);
  const rows = fresh.map(({ id, codes }) => ({ id, codes: JSON.stringify(codes), ...columns }));
  await store.insertAll('serials', rows);
  for (const { id } of fresh) context.touch('serial', id);

  const known = units.filter(unit => unit.row);
  const knownIds = known.map(unit => unit.id);
  for (const unit of known) await addCodes(context, unit);
  if (batchId) await store.updateAll('serials', 'id', knownIds, { batchId });
  for (const id of knownIds) context.touch('serial', id);
  const left = await placeUnits(context, knownIds, shelf, moment);
  return { ids: units.map(unit => unit.id), left };
};

/** The refusal for a serial with this obstacle, which says where the unit is. */
export const obstacleProblem = async (store, serial, obstacle) =>
  serialUnavailable(serial, obstacle, (await findRow(store, 'warehouse', serial.warehouseId)).name);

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
export const findNamedUnit = async ({ store, now }, productId, { serialId, serialCode }) => {
  if (!serialId && !serialCode) {
    throw invalidField('serialId', 'say which unit is sold', { productId });
  }
  const id = serialId ?? (await findSerialId(store, serialCode));
  return toUnitOf(productId, id && (await store.find('serials', { id })), now, 'serialId');
};

/** The records of these units of a product, wherever they are. */
export const findUnits = async ({ store, now }, productId, ids) => {
  if (new Set(ids).size < ids.length) throw invalidField('serialIds', 'names a unit twice');
  const rows = new Map((await store.findAll('serials', 'id', ids)).map(row => [row.id, row]));
  return ids.map(id => toUnitOf(productId, rows.get(id), now, 'serialIds'));
};

/** Throws unless each of these units is free to leave a warehouse. */
export const requireFree = async (context, serials, warehouseId, field = 'serialIds') => {
  for (const serial of serials) {
    if (serial.removed) throw notFound('serial', { field, productId: serial.productId });
    const obstacle = obstacleFor(context, serial, warehouseId);
    if (obstacle) throw await obstacleProblem(context.store, serial, obstacle);
  }
};
