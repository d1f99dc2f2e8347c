import { NavigationContext } from '@react-navigation/native';
import { use, useMemo, useSyncExternalStore } from 'react';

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

// Every tab that was opened stays mounted, and a sale must not wait for their lists.
const hearWhileInView = (shop, navigation) => onChange => {
  const stops = [
    shop.subscribe(() => navigation.isFocused() && onChange()),
    navigation.addListener('focus', onChange),
  ];
  return () => stops.forEach(stop => stop());
};

/**
 * `read(shop)`, worked out again when the copy, the pending commands or one of `deps` changes. The
 * component draws again only if the value is another. A page out of view catches up on its return.
 */
export const useShop = (read, deps = []) => {
  const { shop } = useServices();
  const navigation = use(NavigationContext);
  const subscribe = useMemo(
    () => (navigation ? hearWhileInView(shop, navigation) : shop.subscribe),
    [shop, navigation]
  );
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the caller lists what `read` uses
  const getValue = useMemo(() => oncePerVersion(shop, read), [shop, ...deps]);
  return useSyncExternalStore(subscribe, getValue);
};
