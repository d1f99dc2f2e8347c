/** The screens of the warehouse. */
export const STOCK_SCREENS = [];
