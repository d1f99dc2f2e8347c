import { useIsFocused } from '@react-navigation/native';

import { useShop } from './useShop.js';

const untilSent = read => {
  let rows = null;
  return shop => {
    if (!rows || rows.some(row => row.pending)) rows = read(shop);
    return rows;
  };
};

/**
 * `useShop` for a long list of rows. Out of view, and once none of them is `pending`, it follows
 * `deps` alone, so that it slows no sale.
 */
export const useShopWhileFocused = (read, deps) => {
  const isFocused = useIsFocused();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `read` uses
  return useShop(isFocused ? read : untilSent(read), [isFocused, ...deps]);
};
