import { completionFinished, completionRefused, completionStarted } from '../reducers/carts.js';
import { selectCart, selectIsCompleting, selectSeller } from '../selectors/carts.js';
import { emptyCart } from '../till/cart.js';
import { saleCommand } from '../till/saleCommand.js';
import { saleDoubts } from '../till/saleDoubts.js';
import { viewCart, viewPayment } from '../till/tillView.js';
import { tillContext } from './cart.js';
import { submitCommand } from './commands.js';
import { syncNow } from './sync.js';

const refusalOf = ({ code, message, details }, cart) => ({
  code,
  message,
  details,
  lineId: cart.lines[details?.line]?.id ?? null,
});

const prepareSale = (state, services, restBy) => {
  const context = tillContext(selectSeller(state), services);
  const view = viewCart(selectCart(state), context);
  const { plan } = viewPayment(view, context, restBy);
  return { cart: view.cart, context, command: saleCommand(view.cart, view.review, plan, context) };
};

/** The `sale` that `completeSale(restBy)` would make now, and its `doubts`. Throws its refusal. */
export const previewSale = restBy => (dispatch, getState, services) => {
  const { cart, context, command } = prepareSale(getState(), services, restBy);
  return { sale: command.preview, doubts: saleDoubts(cart, command.preview, context) };
};

/**
 * Completes the cart in hand, with what is unpaid settled by `restBy` (see `planPayment`). Resolves
 * with its sale, whose `number` is null while it waits in the queue; with null on a second tap.
 * A refusal rejects and leaves the cart as it was.
 */
export const completeSale = restBy => async (dispatch, getState, services) => {
  if (selectIsCompleting(getState())) return null;
  const { cart, command } = prepareSale(getState(), services, restBy);
  const { clientId } = cart;

  dispatch(completionStarted());
  try {
    const { record } = await dispatch(submitCommand(command));
    dispatch(completionFinished({ clientId, next: emptyCart(services.newId) }));
    return record ?? command.preview;
  } catch (error) {
    dispatch(completionRefused({ clientId, refusal: refusalOf(error, cart) }));
    // A refusal means that this phone's copy is behind: the new rate, price or stock is wanted.
    dispatch(syncNow());
    throw error;
  }
};
