import { MAX_SERIALS_AT_ONCE } from '../../../domain/limits.js';
import { serialStatusAt } from '../../../domain/serialRules.js';

/** The units of a product that are in a warehouse and in nobody's cart. */
export const shelvedSerials = (shop, productId, warehouseId) =>
  shop
    .serialsOf(productId)
    .filter(
      serial =>
        serial.warehouseId === warehouseId && serialStatusAt(serial, shop.now()) === 'in_stock'
    );

/** The ids of all a product's units in a warehouse, in a cart or not. Undefined if too many to send. */
export const listedIdsOf = (shop, productId, warehouseId) => {
  const ids = shop
    .serialsOf(productId)
    .filter(serial => serial.warehouseId === warehouseId)
    .filter(({ status }) => ['in_stock', 'reserved'].includes(status))
    .map(({ id }) => id);
  return ids.length <= MAX_SERIALS_AT_ONCE ? ids : undefined;
};

/** Those of `ids` that `serials` still has. A unit that has left the shelf has no row to untick. */
export const stillAmong = (serials, ids) =>
  ids.filter(id => serials.some(serial => serial.id === id));
