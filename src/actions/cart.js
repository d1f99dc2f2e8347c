import { RuleError } from '../../domain/errors.js';
import { MAX_SALE_LINES } from '../../domain/limits.js';
import { convert } from '../../domain/money.js';
import { priceProblem } from '../../domain/saleRules.js';
import {
  cartReducer,
  lineRemoved,
  lineRestored,
  priceTyped,
  qtyRefused,
  qtySet,
  rateApplied,
  scanMissed,
  tendersOutdated,
  totalAgreed,
  unitAdded,
} from '../reducers/cart.js';
import { cartParked, cartReplaced, cartResumed } from '../reducers/carts.js';
import {
  selectCart,
  selectIsCompleting,
  selectSeller,
  selectParkedCarts,
} from '../selectors/carts.js';
import { emptyCart, lineFor } from '../till/cart.js';
import { priceCart, withoutDiscounts } from '../till/cartPricing.js';
import { serialProblem } from '../till/cartReview.js';
import { exchangeCart } from '../till/exchange.js';
import { agreedLineTotals, hagglingRange } from '../till/haggling.js';
import { missKeysOf, refusedMiss } from '../till/misses.js';
import { placeCart, viewCart, viewPayment } from '../till/tillView.js';

/** What the till's rules read besides the cart. */
export const tillContext = (seller, { shop, clock }) => ({ ...seller, shop, now: clock.now() });

// What is being sent must stay as it is: an edit made now would vanish with the finished cart.
const openCart = (state, services) => {
  if (selectIsCompleting(state)) throw new RuleError('completing', 'The sale is being saved');
  const context = tillContext(selectSeller(state), services);
  return { context, cart: placeCart(selectCart(state), context) };
};

const outdatesTenders = (cart, edited) =>
  cart.payment.tenders?.length > 0 && priceCart(cart).totalUzs !== priceCart(edited).totalUzs;

/** Applies an action of `reducers/cart.js`, or throws the RuleError of a cart that it would spoil. */
export const editCart = action => (dispatch, getState, services) => {
  const { cart, context } = openCart(getState(), services);
  const edited = cartReducer(cart, action);
  if (edited.lines.length > MAX_SALE_LINES) {
    throw new RuleError('too_many_lines', 'The cart is full', { limit: MAX_SALE_LINES });
  }
  // These throw on an amount past the limit, or on dollars with no rate.
  convert(0, edited.currency, 'UZS', edited.rate);
  priceCart(withoutDiscounts(edited));
  const view = viewCart(edited, context);
  if (edited.payment.tenders || edited.exchange) viewPayment(view, context);
  if (selectCart(getState()).rate !== cart.rate) dispatch(rateApplied(cart.rate));
  dispatch(action);
  if (outdatesTenders(cart, edited)) dispatch(tendersOutdated());
};

const checkSerial = (serial, cart, parked, context) => {
  const holds = ({ lines }) => lines.some(line => line.serialId === serial.id);
  const details = { code: serial.code };
  if (holds(cart)) throw new RuleError('serial_in_cart', 'It is in this cart', details);
  if (parked.some(holds)) throw new RuleError('serial_parked', 'It is in a parked cart', details);
  const problem = serialProblem(serial, cart.warehouseId, context);
  if (problem) throw problem;
};

/**
 * Adds `qty` of a product, or one serial of it. If it cannot, it throws a RuleError, and the cart
 * keeps that as a miss unless the unit is there already.
 */
export const addToCart =
  (product, serial, qty = 1) =>
  (dispatch, getState, services) => {
    const { cart, context } = openCart(getState(), services);
    const { warehouseId, rate } = cart;
    try {
      if (product.deleted) throw new RuleError('product_gone', 'The product is no longer sold');
      if (serial) checkSerial(serial, cart, selectParkedCarts(getState()), context);
      else if (product.serialTracked) throw new RuleError('serial_needed', 'Which serial?');
      const missKeys = cart.misses.length > 0 ? missKeysOf(product, serial) : [];
      const line = { ...lineFor(product, serial), qty };
      dispatch(editCart(unitAdded({ line, warehouseId, rate, missKeys })));
    } catch (error) {
      if (error instanceof RuleError && error.code !== 'serial_in_cart') {
        dispatch(scanMissed(refusedMiss({ product, serial }, error)));
      }
      throw error;
    }
  };

const restoreLine = (line, index, clientId) => editCart(lineRestored({ line, index, clientId }));

// An emptied cart is a new cart. Undo brings the old one back whole, unless the new one has begun.
const removeLastLine = emptied => (dispatch, getState, services) => {
  openCart(getState(), services);
  const { exchange } = emptied;
  const fresh = exchange ? exchangeCart(exchange, services.newId) : emptyCart(services.newId);
  const next = { ...fresh, misses: emptied.misses };
  dispatch(cartReplaced(next));
  return () => {
    const { clientId, lines, misses } = selectCart(getState());
    const isUnused = clientId === next.clientId && lines.length === 0;
    dispatch(
      isUnused
        ? cartReplaced({ ...emptied, misses })
        : restoreLine(emptied.lines[0], 0, next.clientId)
    );
  };
};

/** Removes a line, and returns the action that puts it back. */
export const removeLine = lineId => (dispatch, getState) => {
  const cart = selectCart(getState());
  const index = cart.lines.findIndex(line => line.id === lineId);
  if (index < 0) return null;
  if (cart.lines.length === 1) return dispatch(removeLastLine(cart));
  dispatch(editCart(lineRemoved(lineId)));
  return restoreLine(cart.lines[index], index, cart.clientId);
};

/** Sets a line's price. Under the minimum it throws, unless the owner has confirmed it or will be asked. */
export const setLinePrice =
  (lineId, amount, { belowMinConfirmed = false, willAskOwner = false } = {}) =>
  (dispatch, getState, services) => {
    const { cart, context } = openCart(getState(), services);
    const { product } = viewCart(cart, context).review.rows.find(row => row.line.id === lineId);
    const problem = priceProblem(product, amount, cart);
    const mayGoUnder = context.employee.role === 'owner' ? belowMinConfirmed : willAskOwner;
    if (problem && !mayGoUnder) throw problem;
    const price = { amount, currency: cart.currency, belowMinConfirmed };
    dispatch(editCart(priceTyped({ lineId, price })));
  };

/** Spreads an agreed total over the lines, and puts the cart in its currency. */
export const agreeTotal =
  ({ amount, currency, belowMinConfirmed = false }) =>
  (dispatch, getState, services) => {
    const { cart, context } = openCart(getState(), services);
    const range = hagglingRange(cart, currency, context.shop);
    const totalsByLineId = agreedLineTotals(cart, Math.min(amount, range.asked), range);
    dispatch(editCart(totalAgreed({ totalsByLineId, currency, belowMinConfirmed })));
  };

/** The cart's review as of now, which an edit may have changed since it was drawn. */
export const currentReview = () => (dispatch, getState, services) => {
  const { cart, context } = openCart(getState(), services);
  return viewCart(cart, context).review;
};

/** Sets a line's quantity. One that the cart cannot hold stays in the field, refused. */
export const setLineQty = (lineId, qty) => dispatch => {
  try {
    dispatch(editCart(qtySet({ lineId, qty })));
  } catch (error) {
    if (error.details?.reason !== 'tooLarge') throw error;
    dispatch(editCart(qtyRefused({ lineId, text: String(qty), reason: 'tooLarge' })));
  }
};

/** Starts afresh: no customer, no prices and a new clientId. */
export const clearCart = () => (dispatch, getState, services) => {
  openCart(getState(), services);
  dispatch(cartReplaced(emptyCart(services.newId)));
};

/** Sets the cart in hand aside and starts an empty one. */
export const parkCart = () => (dispatch, getState, services) => {
  const { context } = openCart(getState(), services);
  dispatch(cartParked({ next: emptyCart(services.newId), at: context.now }));
};

/** Takes a parked cart in hand, parking the present one if it has lines. */
export const resumeCart = clientId => (dispatch, getState, services) => {
  const { context } = openCart(getState(), services);
  dispatch(cartResumed({ clientId, at: context.now }));
};
