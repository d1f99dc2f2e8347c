import { isTillAccount, kindOf, takesMoneyFor } from '../../domain/accounts.js';
import { CURRENCIES } from '../../domain/money.js';

// Records from before `createdOrder` have none or 0, and ids that rise with time.
const byAge = (one, other) =>
  (one.createdOrder ?? 0) - (other.createdOrder ?? 0) || (one.id < other.id ? -1 : 1);

/** The warehouses or accounts that are not archived, oldest first. */
export const activeOldestFirst = (shop, type) =>
  shop
    .all(type)
    .filter(record => record.active)
    .sort(byAge);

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
