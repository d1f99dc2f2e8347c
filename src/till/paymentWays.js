import { kindOf } from '../../domain/accounts.js';
import { phoneDrawers, tillAccounts } from './drawers.js';

const wayInto = (account, id = account.id) => ({
  id,
  account,
  currency: account.currency,
  kind: kindOf(account),
  isOwnDrawer: id !== account.id,
});

/**
 * The `ways` that a buyer can pay for a cart, the usual ones first, and this phone's `drawers`.
 * The id of a way into one of those is its currency, so what was typed for it survives a change
 * of drawer. Another till's drawer is no way to pay.
 */
export const paymentWays = (cart, context) => {
  const accounts = tillAccounts(context, cart.warehouseId).filter(
    ({ currency }) => cart.rate || currency === 'UZS'
  );
  const drawers = phoneDrawers(accounts, context);
  const cashIn = currency => {
    const { drawer } = drawers[currency];
    return drawer ? [wayInto(drawer, currency)] : [];
  };
  const others = accounts.filter(account => account !== drawers[account.currency].drawer);
  const waysInto = isWanted => others.filter(isWanted).map(account => wayInto(account));

  const ways = [
    ...cashIn('UZS'),
    // Until the owner has sorted an older account, it may well be the card terminal.
    ...waysInto(account => kindOf(account) === 'cashless' || !account.sorted),
    ...cashIn('USD'),
    ...waysInto(account => kindOf(account) === 'safe'),
  ];
  return { ways, drawers };
};
