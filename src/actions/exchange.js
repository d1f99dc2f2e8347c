import { cartReplaced } from '../reducers/carts.js';
import { selectCart } from '../selectors/carts.js';
import { exchangeCart } from '../till/exchange.js';
import { parkCart } from './cart.js';

/** Sets the cart in hand aside, and starts one that a return will pay for. */
export const startExchange =
  exchange =>
  (dispatch, getState, { newId }) => {
    dispatch(parkCart());
    dispatch(cartReplaced(exchangeCart({ ...exchange, id: newId() }, newId)));
  };

/** Drops the return from the cart in hand. Its goods stay, to be paid for in full. */
export const cancelExchange = () => (dispatch, getState) => {
  const { exchange, ...cart } = selectCart(getState());
  const customerId = cart.lines.length > 0 ? cart.customerId : null;
  dispatch(cartReplaced({ ...cart, customerId, payment: {}, refusal: null }));
};
