import { cartsLoaded, cartsSaveEnded, cartsUnloaded } from '../reducers/carts.js';
import { selectSessionKey } from '../selectors/session.js';
import { emptyCart } from '../till/cart.js';

const CARTS_FORMAT = 2;
const STORED_FIELDS = ['tillId', 'current', 'parked', 'warehouseId'];

const freshCarts = newId => ({ tillId: newId(), current: emptyCart(newId) });

// Format 1 had no misses, and kept a down payment apart from the tenders, always in so'm.
const fromFormat1 = ({ payment, ...cart }) => {
  const { tenders = [], downPayment, accountId = 'UZS', months, startDate } = payment;
  const typed =
    cart.payType === 'installment'
      ? [{ wayId: accountId, amount: downPayment, currency: 'UZS' }]
      : tenders.map(({ accountId: wayId, amount }) => ({ wayId, amount }));
  const withAmounts = typed.filter(({ amount }) => amount > 0);
  return { ...cart, misses: [], payment: { tenders: withAmounts, months, startDate } };
};

const CART_READERS = { 1: fromFormat1, [CARTS_FORMAT]: cart => cart };

const readCarts = async (storage, key, { outbox, newId }) => {
  const text = await storage.getItem(key);
  if (!text) return freshCarts(newId);
  const { format, tillId, current, parked, warehouseId } = JSON.parse(text);
  const readCart = CART_READERS[format];
  if (!readCart) throw new Error(`Carts are stored in format ${format}`);
  // Storing the sale's command is the one write that finishes a cart.
  const isOpen = cart => !outbox.has(cart.clientId);
  return {
    tillId,
    current: isOpen(current) ? readCart(current) : emptyCart(newId),
    parked: parked.filter(isOpen).map(readCart),
    warehouseId,
  };
};

const encode = carts =>
  JSON.stringify({
    format: CARTS_FORMAT,
    ...Object.fromEntries(STORED_FIELDS.map(field => [field, carts[field]])),
  });

/** Loads each employee's carts when they sign in, and stores every change to them. */
export const keepCarts = (store, services) => {
  const storage = services.openStorage('carts');
  let session = { key: null };
  let writes = Promise.resolve();

  const load = async loading => {
    await writes;
    let carts;
    try {
      carts = await readCarts(storage, loading.key, services);
      loading.isWritable = true;
    } catch {
      // The till keeps selling, and what could not be read is not written over.
      carts = { ...freshCarts(services.newId), isUnsaved: true };
    }
    if (session === loading) store.dispatch(cartsLoaded(carts));
  };

  // Edits that come during a write are stored together by the next one.
  const save = (saving, carts) => {
    saving.latest = carts;
    writes = writes.then(async () => {
      if (saving.latest !== carts) return;
      const isSaved = await storage.setItem(saving.key, encode(carts)).then(
        () => true,
        () => false
      );
      const isNews = session === saving && store.getState().carts.isUnsaved === isSaved;
      if (isNews) store.dispatch(cartsSaveEnded(isSaved));
    });
  };

  store.subscribe(() => {
    const state = store.getState();
    const key = selectSessionKey(state);
    if (key !== session.key) {
      session = { key };
      if (key) load(session);
      store.dispatch(cartsUnloaded());
      return;
    }
    const { carts } = state;
    const hasChanged = STORED_FIELDS.some(field => carts[field] !== session.latest?.[field]);
    if (session.isWritable && carts.current && hasChanged) save(session, carts);
  });
};
