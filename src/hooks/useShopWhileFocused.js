import { useIsFocused } from '@react-navigation/native';

import { useShop } from './useShop.js';

const once = read => {
  let value;
  return shop => (value ??= read(shop));
};

/** `useShop` for a long list. Out of view it follows `deps` alone, so that it slows no sale. */
export const useShopWhileFocused = (read, deps) => {
  const isFocused = useIsFocused();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `read` uses
  return useShop(isFocused ? read : once(read), [isFocused, ...deps]);
};
