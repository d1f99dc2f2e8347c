import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from './useServices.js';

/** `read(shop)`, worked out again when the copy, the pending commands or one of `deps` changes. */
export const useShop = (read, deps = []) => {
  const { shop } = useServices();
  const version = useSyncExternalStore(shop.subscribe, shop.version);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `read` uses
  return useMemo(() => read(shop), [shop, version, ...deps]);
};
