import { useSelector, useStore } from 'react-redux';

import { tillContext } from '../../actions/cart.js';
import { useShop } from '../../hooks/useShop.js';
import { selectCart, selectChosenWarehouseId } from '../../selectors/carts.js';
import { selectEmployee } from '../../selectors/session.js';
import { viewCart } from '../../till/tillView.js';

/** The cart in hand as `{ cart, review, context }`, or null until it is loaded. */
export const useTill = () => {
  const store = useStore();
  const storedCart = useSelector(selectCart);
  const employee = useSelector(selectEmployee);
  const chosenWarehouseId = useSelector(selectChosenWarehouseId);

  return useShop(
    shop => {
      if (!storedCart || !employee) return null;
      const context = tillContext(store.getState(), shop, store.services.clock.now());
      return { ...viewCart(storedCart, context), context };
    },
    [store, storedCart, employee, chosenWarehouseId]
  );
};
