import { readScan, serialKey } from '../../domain/codes.js';
import { invalidField } from '../../domain/errors.js';
import { serialObstacle, serialStatusAt, serialUnavailable } from '../../domain/serialRules.js';
import { duplicate, findRow } from '../records/findRecord.js';
import { toInstant } from '../storage/columns.js';
import { orderedUuid } from '../storage/orderedUuid.js';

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

/** Makes each code find its unit. Throws, naming `field`, for one that is empty or taken. */
export const claimCodes = async (store, { serialId, productId, codes }, field) => {
  for (const code of codes) {
    const key = serialKey(code);
    if (!key) throw invalidField(field, 'has a code with nothing to read');
    if (await store.find('serialCodes', { key })) {
      throw duplicate(field, `Serial ${code} is already recorded`, { productId, code });
    }
    await store.insert('serialCodes', { key, serialId });
  }
};

export const freeCodes = async (store, codes) => {
  for (const code of codes) await store.remove('serialCodes', { key: serialKey(code) });
};

/** Records new units, each given as its code or codes, and gives their ids. */
export const addSerials = async (context, { productId, warehouseId, batchId }, units) => {
  const ids = [];
  for (const unit of units) {
    const id = orderedUuid();
    const codes = [unit].flat();
    await claimCodes(context.store, { serialId: id, productId, codes }, 'serials');
    const place = { productId, warehouseId, batchId, status: 'in_stock', removed: 0 };
    await context.store.insert('serials', { id, codes: JSON.stringify(codes), ...place });
    context.touch('serial', id);
    ids.push(id);
  }
  return ids;
};

/** Sets a unit's status, and any other columns. That ends the reservation it had. */
export const setSerial = (context, id, columns) => {
  context.touch('serial', id);
  return context.store.update('serials', { id }, { ...NO_RESERVATION, ...columns });
};

/** Leaves a tombstone of a unit that is lost, and frees its codes in case it turns up. */
export const writeOffSerial = async (context, { id, codes }) => {
  await freeCodes(context.store, codes);
  await setSerial(context, id, { removed: 1 });
};

/** The refusal for a serial with this obstacle, which says where the unit is. */
export const obstacleProblem = async (store, serial, obstacle) =>
  serialUnavailable(serial, obstacle, (await findRow(store, 'warehouse', serial.warehouseId)).name);

/** What keeps a command's maker from taking a serial from a warehouse, or null. */
export const obstacleFor = ({ actor, now }, serial, warehouseId) =>
  serialObstacle(serial, { warehouseId, employeeId: actor.id, now });

/** The record of a unit that must be one of this product's. */
export const findUnit = async ({ store, now }, productId, id, field) => {
  const serial = toSerial(await findRow(store, 'serial', id, { field, productId }), now);
  if (serial.productId !== productId) {
    throw invalidField(field, `${serial.code} is a serial of another product`, { productId });
  }
  return serial;
};

/** The records of units that are free to leave a warehouse. Throws for any that is not. */
export const takeSerials = async (context, product, warehouseId, ids) => {
  if (new Set(ids).size < ids.length) throw invalidField('serialIds', 'names a unit twice');
  const serials = [];
  for (const id of ids) {
    const serial = await findUnit(context, product.id, id, 'serialIds');
    const obstacle = obstacleFor(context, serial, warehouseId);
    if (obstacle) throw await obstacleProblem(context.store, serial, obstacle);
    serials.push(serial);
  }
  return serials;
};
