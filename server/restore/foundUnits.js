import { isOnShelf } from '../serials/placeUnits.js';

/**
 * Whether a unit that a re-sent sale rightly took from a warehouse has since turned up in another, as
 * when a count finds it before its return has come back. The sale stands, and the unit stays there.
 */
export const hasTurnedUpSince = ({ firstRun, at }, row, warehouseId) =>
  Boolean(firstRun) &&
  !firstRun.reasons?.includes('serial_unavailable') &&
  isOnShelf(row) &&
  row.warehouseId !== warehouseId &&
  row.placedAt > at;
