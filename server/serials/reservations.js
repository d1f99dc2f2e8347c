import { RESERVATION_MS } from '../../domain/limits.js';
import { boundWarehouseId } from '../../domain/roles.js';
import { findRow } from '../records/findRecord.js';
import { setSerial } from './placeUnits.js';
import { obstacleFor, obstacleProblem, toSerial } from './serials.js';

const readSerial = async ({ tables, id, now }) =>
  toSerial(await findRow(tables, 'serial', id), now);

const isInAnotherCart = ({ reservedFor }, cartId) =>
  Boolean(reservedFor && cartId) && reservedFor !== cartId;

/** Holds a serial for the caller's cart, or renews that hold. */
export const reserveSerial = async (context, { cartId }) => {
  const { actor, now } = context;
  const serial = await readSerial(context);
  const obstacle =
    obstacleFor(context, serial, boundWarehouseId(actor) ?? serial.warehouseId) ??
    (isInAnotherCart(serial, cartId) ? 'reserved' : null);
  if (obstacle) throw await obstacleProblem(context.tables, serial, obstacle);
  await setSerial(context, serial.id, {
    status: 'reserved',
    reservedBy: actor.id,
    reservedFor: cartId ?? serial.reservedFor,
    reservedUntil: now + RESERVATION_MS,
  });
  return readSerial(context);
};

/** Ends the caller's own hold. Another's hold, or none, is left as it is. */
export const releaseSerial = async (context, { cartId }) => {
  const serial = await readSerial(context);
  if (serial.reservedBy !== context.actor.id || isInAnotherCart(serial, cartId)) return serial;
  await setSerial(context, serial.id, { status: 'in_stock' });
  return readSerial(context);
};
