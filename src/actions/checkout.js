import { completionFinished, completionRefused, completionStarted } from '../reducers/carts.js';
import { selectCart, selectIsCompleting, selectSeller } from '../selectors/carts.js';
import { emptyCart } from '../till/cart.js';
import { saleCommand } from '../till/saleCommand.js';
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

// By the account's own currency, or one dollar note would send the next so'm sale to the dollars.
const accountsToRemember = ({ tenders: [tender], change }) => ({
  ...(tender && { [tender.currency]: tender.accountId }),
  ...(change?.currency === 'UZS' && { change: change.accountId }),
});

/**
 * Completes the cart in hand and resolves with its sale, whose `number` is null while it waits in the
 * queue; with null on a second tap. A refusal rejects and leaves the cart as it was.
 */
export const completeSale = () => async (dispatch, getState, services) => {
  if (selectIsCompleting(getState())) return null;
  const context = tillContext(selectSeller(getState()), services);
  const view = viewCart(selectCart(getState()), context);
  const { cart, review } = view;
  const command = saleCommand(cart, review, viewPayment(view, context).plan, context);
  const { clientId } = cart;

  dispatch(completionStarted());
  try {
    const { record } = await dispatch(submitCommand(command));
    const lastAccountIds = accountsToRemember(command.preview);
    dispatch(completionFinished({ clientId, next: emptyCart(services.newId), lastAccountIds }));
    return record ?? command.preview;
  } catch (error) {
    dispatch(completionRefused({ clientId, refusal: refusalOf(error, cart) }));
    // A refusal means that this phone's copy is behind: the new rate, price or stock is wanted.
    dispatch(syncNow());
    throw error;
  }
};
