import { RuleError } from './errors.js';

const SERIAL_MESSAGES = {
  sold: () => 'is already sold',
  reserved: () => 'is reserved in another cart',
  in_transit: () => 'is in transit between warehouses',
  counted: () => 'was counted on the shelf after this sale',
  elsewhere: warehouseName => `is in ${warehouseName}`,
};

/** The fields of a serial that is in no cart. */
export const NO_RESERVATION = { reservedBy: null, reservedFor: null, reservedUntil: null };

/** A serial's status at an instant: a reservation that nobody renewed has ended. */
export const serialStatusAt = (serial, now) =>
  serial.status === 'reserved' && new Date(serial.reservedUntil).getTime() <= now
    ? 'in_stock'
    : serial.status;

/** Why an employee cannot take a serial from a warehouse, or null when they can. */
export const serialObstacle = (serial, { warehouseId, employeeId, now }) => {
  const status = serialStatusAt(serial, now);
  if (status === 'sold' || status === 'in_transit') return status;
  if (serial.warehouseId !== warehouseId) return 'elsewhere';
  return status === 'reserved' && serial.reservedBy !== employeeId ? 'reserved' : null;
};

/** The refusal for a `serialObstacle`. `warehouseName` is that of the serial's own warehouse. */
export const serialUnavailable = (serial, status, warehouseName) =>
  new RuleError(
    'serial_unavailable',
    `Serial ${serial.code} ${SERIAL_MESSAGES[status](warehouseName)}`,
    {
      productId: serial.productId,
      code: serial.code,
      status,
      warehouseName,
      ...(status === 'reserved' && { reservedBy: serial.reservedBy }),
    }
  );
