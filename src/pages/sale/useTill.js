import { useSelector } from 'react-redux';

import { tillContext } from '../../actions/cart.js';
import { useServices } from '../../hooks/useServices.js';
import { useShop } from '../../hooks/useShop.js';
import { selectCart, selectSeller } from '../../selectors/carts.js';
import { viewCart } from '../../till/tillView.js';

/** The cart in hand as `{ cart, review, context }`, or null until it is loaded. */
export const useTill = () => {
  const services = useServices();
  const storedCart = useSelector(selectCart);
  const seller = useSelector(selectSeller);

  return useShop(() => {
    if (!storedCart || !seller.employee) return null;
    const context = tillContext(seller, services);
    return { ...viewCart(storedCart, context), context };
  }, [services, storedCart, seller]);
};
