import { readScan, serialKey } from '../../domain/codes.js';
import { invalidField } from '../../domain/errors.js';
import { serialObstacle, serialStatusAt, serialUnavailable } from '../../domain/serialRules.js';
import { duplicate, findRow, notFound } from '../records/findRecord.js';
import { toInstant } from '../storage/columns.js';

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
  return { id, productId, warehouseId, code: codes[0], codes, status, batchId, ...reservation };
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

const claimCodesOfUnits = async (store, productId, units, field) => {
  const claims = units.flatMap(({ id, codes }) =>
    codes.map(code => ({ code, row: { key: serialKey(code), serialId: id } }))
  );
  const rows = claims.map(claim => claim.row);
  const recorded = await store.findAll(
    'serialCodes',
    'key',
    rows.map(row => row.key)
  );
  const taken = new Set(recorded.map(row => row.key));
  for (const { code, row } of claims) {
    if (!row.key) throw invalidField(field, 'has a code with nothing to read');
    if (taken.has(row.key)) {
      throw duplicate(field, `Serial ${code} is already recorded`, { productId, code });
    }
    taken.add(row.key);
  }
  await store.insertAll('serialCodes', rows);
};

/** Makes each code find its unit. Throws, naming `field`, for one that is empty or taken. */
export const claimCodes = (store, { serialId, productId, codes }, field) =>
  claimCodesOfUnits(store, productId, [{ id: serialId, codes }], field);

export const freeCodes = (store, codes) =>
  store.removeAll(
    'serialCodes',
    'key',
    codes.map(code => serialKey(code))
  );

/** Records new units, each given as its code or codes, and gives their ids. */
export const addSerials = async (context, { productId, warehouseId, batchId }, given) => {
  const units = given.map(unit => ({ id: context.newId('serial'), codes: [unit].flat() }));
  await claimCodesOfUnits(context.store, productId, units, 'serials');
  const place = { productId, warehouseId, batchId, status: 'in_stock', removed: 0 };
  const rows = units.map(({ id, codes }) => ({ id, codes: JSON.stringify(codes), ...place }));
  await context.store.insertAll('serials', rows);
  for (const { id } of units) context.touch('serial', id);
  return units.map(unit => unit.id);
};

/** Sets a unit's status, and any other columns. That ends the reservation it had. */
export const setSerial = (context, id, columns) => {
  context.touch('serial', id);
  return context.store.update('serials', { id }, { ...NO_RESERVATION, ...columns });
};

/** `setSerial` for many units, in one statement. */
export const setSerials = (context, ids, columns) => {
  for (const id of ids) context.touch('serial', id);
  return context.store.updateAll('serials', 'id', ids, { ...NO_RESERVATION, ...columns });
};

/** Leaves tombstones of units that are lost, and frees their codes in case they turn up. */
export const writeOffSerials = async (context, serials) => {
  await freeCodes(
    context.store,
    serials.flatMap(serial => serial.codes)
  );
  await setSerials(
    context,
    serials.map(serial => serial.id),
    { removed: 1 }
  );
};

/** The refusal for a serial with this obstacle, which says where the unit is. */
export const obstacleProblem = async (store, serial, obstacle) =>
  serialUnavailable(serial, obstacle, (await findRow(store, 'warehouse', serial.warehouseId)).name);

/** What keeps a command's maker from taking a serial from a warehouse, or null. */
export const obstacleFor = ({ actor, now }, serial, warehouseId) =>
  serialObstacle(serial, { warehouseId, employeeId: actor.id, now });

const toUnitOf = (productId, row, now, field) => {
  if (!row || row.removed) throw notFound('serial', { field, productId });
  const serial = toSerial(row, now);
  if (serial.productId !== productId) {
    throw invalidField(field, `${serial.code} is a serial of another product`, { productId });
  }
  return serial;
};

/** The record of a unit that must be one of this product's. */
export const findUnit = async ({ store, now }, productId, id, field) =>
  toUnitOf(productId, await store.find('serials', { id }), now, field);

/** The record of the unit that a line names, by its id or else by its code. */
export const findNamedUnit = async (context, productId, { serialId, serialCode }) => {
  const details = { field: 'serialId', productId };
  if (!serialId && !serialCode) throw invalidField('serialId', 'say which unit is sold', details);
  const id = serialId ?? (await findSerialId(context.store, serialCode));
  if (!id) throw notFound('serial', details);
  return findUnit(context, productId, id, 'serialId');
};

/** The records of units that are free to leave a warehouse. Throws for any that is not. */
export const takeSerials = async (context, product, warehouseId, ids) => {
  if (new Set(ids).size < ids.length) throw invalidField('serialIds', 'names a unit twice');
  const rows = await context.store.findAll('serials', 'id', ids);
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const serials = [];
  for (const id of ids) {
    const serial = toUnitOf(product.id, rowsById.get(id), context.now, 'serialIds');
    const obstacle = obstacleFor(context, serial, warehouseId);
    if (obstacle) throw await obstacleProblem(context.store, serial, obstacle);
    serials.push(serial);
  }
  return serials;
};
