import { addQty } from '../../domain/quantity.js';
import { placeUnits, unitsOn } from '../serials/placeUnits.js';
import { momentAfterCounts, momentOfTaking, stockOf } from './shelfHistory.js';
import { moveStock } from './stockLedger.js';

/**
 * Makes each shelf's stock equal its units. They differ when two entries disagree on where a unit
 * is, as when a count finds one that the books have in another warehouse.
 */
export const matchUnits = async (context, { productId, refId }, warehouseIds) => {
  const { store } = context;
  for (const warehouseId of new Set(warehouseIds)) {
    const shelf = { productId, warehouseId };
    const units = await unitsOn(store, shelf);
    const qtyDelta = addQty(units.length, -(await stockOf(store, productId, warehouseId)));
    if (qtyDelta === 0) continue;
    const movement = { ...shelf, type: 'adjust', cause: 'units_matched', refId, qtyDelta };
    await moveStock(context, { ...movement, moment: await momentAfterCounts(context, shelf) });
  }
};

/** `moveStock` for goods that may be units, which get this `status` in the movement's warehouse. */
export const moveGoods = async (context, movement, serialIds, status) => {
  const { warehouseId, moment = context.moment } = movement;
  await moveStock(context, movement);
  if (serialIds.length === 0) return;
  const left = await placeUnits(context, serialIds, { status, warehouseId }, moment);
  await matchUnits(context, movement, [warehouseId, ...left]);
};

/**
 * Puts back goods that the movement's document took. If they `neverLeft`, a count since has seen
 * them, so this takes the time of the taking.
 */
export const returnGoods = async (context, movement, serialIds, { neverLeft }) => {
  const moment = neverLeft
    ? await momentOfTaking(context.store, movement, movement.refId)
    : context.moment;
  await moveGoods(context, { ...movement, cause: 'reversal', moment }, serialIds, 'in_stock');
};
