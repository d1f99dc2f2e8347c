import { serialStatusAt } from '../../../domain/serialRules.js';

/** The units of a product that are in a warehouse and in nobody's cart. */
export const shelvedSerials = (shop, productId, warehouseId) =>
  shop
    .serialsOf(productId)
    .filter(
      serial =>
        serial.warehouseId === warehouseId && serialStatusAt(serial, shop.now()) === 'in_stock'
    );
