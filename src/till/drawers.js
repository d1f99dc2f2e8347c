import { isTillAccount, kindOf, takesMoneyFor } from '../../domain/accounts.js';
import { CURRENCIES } from '../../domain/money.js';

/** A type's records that are not archived, oldest first: the server's ids rise with time. */
export const activeOldestFirst = (shop, type) =>
  shop
    .all(type)
    .filter(record => record.active)
    .sort((one, other) => (one.id < other.id ? -1 : 1));

/** The accounts into which an employee takes money at a warehouse, or at any, oldest first. */
export const tillAccounts = ({ shop, employee }, warehouseId) =>
  activeOldestFirst(shop, 'account').filter(account =>
    warehouseId ? isTillAccount(employee, account, warehouseId) : takesMoneyFor(employee, account)
  );

const drawerAmong = (accounts, currency, { employee, chosenDrawerIds }) => {
  const drawers = accounts.filter(each => kindOf(each) === 'drawer' && each.currency === currency);
  const pockets = drawers.filter(({ holderId }) => holderId === employee.id);
  const choices = pockets.length > 0 ? pockets : drawers;
  const chosen = chosenDrawerIds.map(id => choices.find(each => each.id === id)).find(Boolean);
  return { currency, choices, drawer: choices.length === 1 ? choices[0] : (chosen ?? null) };
};

/**
 * For each currency, the `choices` among `accounts` that could be this phone's drawer, and the
 * `drawer` itself: the only one, or the one that was chosen. It is null rather than a guess.
 */
export const phoneDrawers = (accounts, context) =>
  Object.fromEntries(
    CURRENCIES.map(currency => [currency, drawerAmong(accounts, currency, context)])
  );
