/** The screens of contracts, collection, cash and debts. */
export const MONEY_SCREENS = [];
