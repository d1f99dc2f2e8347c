/** The cart in hand; null until the stored carts have been read. */
export const selectCart = state => state.carts.current;

export const selectParkedCarts = state => state.carts.parked;

export const selectLastAccountIds = state => state.carts.lastAccountIds;

export const selectChosenWarehouseId = state => state.carts.warehouseId;

export const selectIsCompleting = state => state.carts.isCompleting;

/** Whether the carts could not be stored, and would be lost if the app closed. */
export const selectCartsUnsaved = state => state.carts.isUnsaved;
