import { useNavigation } from '@react-navigation/native';
import { createContext, use, useMemo, useSyncExternalStore } from 'react';
import { shallowEqual, useStore } from 'react-redux';

import { tillContext } from '../../actions/cart.js';
import { selectCart, selectSeller } from '../../selectors/carts.js';
import { viewCart } from '../../till/tillView.js';

// Under payment or a receipt, the till catches up after that page has drawn, and before it is left.
const CATCH_UP_MS = 200;

const watchTill = (store, navigation) => {
  const { services } = store;
  let last = {};

  const read = () => {
    const [cart, seller] = [selectCart, selectSeller].map(select => select(store.getState()));
    if (!cart || !seller.employee) return null;
    const sources = [cart, seller, services.shop.version()];
    if (!shallowEqual(sources, last.sources)) {
      const context = tillContext(seller, services);
      last = { sources, till: { ...viewCart(cart, context), context } };
    }
    return last.till;
  };

  const subscribe = onChange => {
    let timer;
    const hear = () => {
      clearTimeout(timer);
      if (navigation.isFocused()) onChange();
      else timer = setTimeout(onChange, CATCH_UP_MS);
    };
    const stops = [
      store.subscribe(hear),
      services.shop.subscribe(hear),
      navigation.addListener('focus', hear),
    ];
    return () => {
      clearTimeout(timer);
      stops.forEach(stop => stop());
    };
  };

  return { read, subscribe };
};

/** The cart in hand as `{ cart, review, context }`, or null until it is loaded. */
export const useTill = () => {
  const store = useStore();
  const navigation = useNavigation();
  const { subscribe, read } = useMemo(() => watchTill(store, navigation), [store, navigation]);
  return useSyncExternalStore(subscribe, read);
};

/** Carries `useTill()` past the counter's frame, which a scan must not draw again. */
export const TillContext = createContext(null);

/** Draws `children(till)` at every change of the cart. */
export const WithTill = ({ children }) => children(use(TillContext));
