import { useMemo, useSyncExternalStore } from 'react';

import { useServices } from './useServices.js';

const oncePerVersion = (shop, read) => {
  let version = null;
  let value;
  return () => {
    if (version !== shop.version()) {
      value = read(shop);
      version = shop.version();
    }
    return value;
  };
};

/**
 * `read(shop)`, worked out again when the copy, the pending commands or one of `deps` changes. The
 * component draws again only if the value is another.
 */
export const useShop = (read, deps = []) => {
  const { shop } = useServices();
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `read` uses
  const getValue = useMemo(() => oncePerVersion(shop, read), [shop, ...deps]);
  return useSyncExternalStore(shop.subscribe, getValue);
};
