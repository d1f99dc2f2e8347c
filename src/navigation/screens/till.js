/** The screens of the till. */
export const TILL_SCREENS = [];
