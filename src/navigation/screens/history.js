/** The screens of sales history. */
export const HISTORY_SCREENS = [];
