import { readScan } from '../../domain/codes.js';
import { addToCart, editCart, tillContext } from '../../src/actions/cart.js';
import { completeSale, previewSale } from '../../src/actions/checkout.js';
import { tendersSet } from '../../src/reducers/cart.js';
import { selectCart, selectSeller } from '../../src/selectors/carts.js';
import { viewCart, viewPayment } from '../../src/till/tillView.js';
import { until } from '../sync/shopFloor.js';

export const KETTLE = '4780000123454';

/** A signed-in phone of the shop floor, with the till's own steps. */
export const openCounter = async (floor, login = 'ali') => {
  const phone = await floor.openPhone(login);
  const context = () => tillContext(phone.select(selectSeller), phone.store.services);
  const view = () => viewCart(phone.select(selectCart), context());
  const whenLoaded = () => until(() => phone.select(selectCart));
  await whenLoaded();

  return {
    phone,
    whenLoaded,
    cart: () => phone.select(selectCart),
    review: () => view().review,
    plan: () => viewPayment(view(), context()).plan,
    edit: action => phone.dispatch(editCart(action)),
    scan: code => {
      const { product, serial } = phone.shop.findCode(readScan(code));
      phone.dispatch(addToCart(product, serial));
    },
    /** Types the amounts of `{ [way's id]: amount }`. */
    tender: amounts => {
      const tenders = Object.entries(amounts).map(([wayId, amount]) => ({ wayId, amount }));
      phone.dispatch(editCart(tendersSet(tenders)));
    },
    doubts: restBy => phone.dispatch(previewSale(restBy)).doubts.map(({ name }) => name),
    /** Completes the sale, with what is unpaid in cash unless another way is given. */
    complete: (restBy = 'UZS') => phone.dispatch(completeSale(restBy)),
    /** Lets the carts reach storage, then starts the app anew. */
    restart: async () => {
      await new Promise(resolve => setImmediate(resolve));
      await phone.restart();
      await whenLoaded();
    },
  };
};
