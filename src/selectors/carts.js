import { createSelector } from '@reduxjs/toolkit';

import { selectEmployee } from './session.js';

/** The cart in hand; null until the stored carts have been read. */
export const selectCart = state => state.carts.current;

export const selectParkedCarts = state => state.carts.parked;

/** Who is selling, the warehouse that they chose last, and the drawers chosen on this phone. */
export const selectSeller = createSelector(
  [selectEmployee, state => state.carts.warehouseId, state => state.drawers],
  (employee, chosenWarehouseId, chosenDrawerIds) => ({
    employee,
    chosenWarehouseId,
    chosenDrawerIds,
  })
);

export const selectIsCompleting = state => state.carts.isCompleting;

/** Whether the carts could not be stored, and would be lost if the app closed. */
export const selectCartsUnsaved = state => state.carts.isUnsaved;
