import { serialStatusAt } from '../../../domain/serialRules.js';

/** The units of a product that are in a warehouse and in nobody's cart. */
export const shelvedSerials = (shop, productId, warehouseId) =>
  shop
    .serialsOf(productId)
    .filter(
      serial =>
        serial.warehouseId === warehouseId && serialStatusAt(serial, shop.now()) === 'in_stock'
    );

/** Those of `ids` that `serials` still has. A unit that has left the shelf has no row to untick. */
export const stillAmong = (serials, ids) =>
  ids.filter(id => serials.some(serial => serial.id === id));
