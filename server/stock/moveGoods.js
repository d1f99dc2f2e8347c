import { fromThousandths, toThousandths } from '../../domain/quantity.js';
import { countUnitsOn, placeUnits } from '../serials/placeUnits.js';
import { momentAfterCounts, momentsOfTaking, readShelves, shelfId } from './shelfHistory.js';
import { moveStock } from './stockLedger.js';

/**
 * Makes the stock of these shelves equal their units, for the document `refId`. They differ when two
 * entries disagree on where a unit is, as when a count finds one that the books have elsewhere.
 */
export const matchUnits = async (context, refId, shelves) => {
  const unitsOn = await countUnitsOn(context.tables, shelves);
  const rowOf = await readShelves(context.tables, shelves);
  const corrections = new Map();
  for (const { productId, warehouseId } of shelves) {
    const shelf = { productId, warehouseId };
    const qtyDelta = fromThousandths(toThousandths(unitsOn(shelf)) - rowOf(shelf).qty);
    if (qtyDelta === 0) continue;
    const movement = { ...shelf, type: 'adjust', cause: 'units_matched', refId, qtyDelta };
    const moment = momentAfterCounts(context, rowOf(shelf));
    corrections.set(shelfId(shelf), { ...movement, moment });
  }
  await moveStock(context, ...corrections.values());
};

/**
 * `moveStock` for one document's goods, which may be units: the `serialIds` of a movement get this
 * `status` in its warehouse.
 */
export const moveGoods = async (context, movements, status) => {
  await moveStock(context, ...movements);
  const ofUnits = movements.filter(({ serialIds }) => serialIds.length > 0);
  if (ofUnits.length === 0) return;
  const left = await placeUnits(context, ofUnits, status);
  await matchUnits(context, ofUnits[0].refId, [...ofUnits, ...left]);
};

/**
 * Gives `returning(movement)`, which makes a movement put back what a document took of one of these
 * products. If the goods `neverLeft`, a count since has seen them, so it has the time of the taking.
 */
export const prepareReturn = async (context, { refId, warehouseId, neverLeft }, productIds) => {
  const taking = { refId, warehouseId };
  const moments = neverLeft && (await momentsOfTaking(context.tables, taking, productIds));
  return movement => ({
    ...movement,
    ...taking,
    cause: 'reversal',
    moment: neverLeft ? moments.get(movement.productId) : context.moment,
  });
};
