import { useShop } from '../../hooks/useShop.js';
import { useActiveRecords } from './useActiveRecords.js';

/** What a money form needs of the accounts: a look-up, the one to offer first, and the USD rate. */
export const useAccounts = () => {
  const accounts = useActiveRecords('account');
  const rate = useShop(shop => shop.company().usdRate, []);
  const inSom = accounts.filter(account => account.currency === 'UZS');
  const likely = inSom.length > 0 ? inSom : accounts;

  return {
    accountOf: id => accounts.find(account => account.id === id),
    // Among several, a guess would put money in the wrong drawer unnoticed.
    obviousAccount: likely.length === 1 ? likely[0] : undefined,
    rate,
  };
};
