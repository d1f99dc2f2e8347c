import { businessDay } from '../../domain/businessDay.js';
import { boundWarehouseId } from '../../domain/roles.js';
import { reviewCart } from './cartReview.js';
import { planPayment, usableAccounts } from './paymentPlan.js';

// The server's ids rise with time, so the shop's first drawer and warehouse come first.
const activeOldestFirst = (shop, type) =>
  shop
    .all(type)
    .filter(record => record.active)
    .sort((one, other) => (one.id < other.id ? -1 : 1));

/** The warehouses that an employee may sell from. */
export const sellingWarehouses = ({ shop, employee }) => {
  const boundId = boundWarehouseId(employee);
  return activeOldestFirst(shop, 'warehouse').filter(({ id }) => !boundId || id === boundId);
};

/**
 * The cart in hand with the warehouse and rate that it would sell at now. The rate is the one that
 * the cashier saw at the first line; the warehouse gives way when the employee may no longer use it.
 */
export const placeCart = (cart, context) => {
  const { shop, employee, chosenWarehouseId } = context;
  const allowedIds = sellingWarehouses(context).map(warehouse => warehouse.id);
  const wantedIds = [cart.warehouseId, chosenWarehouseId, employee.warehouseId, ...allowedIds];
  const liveRate = shop.company()?.usdRate ?? null;
  return {
    ...cart,
    warehouseId: wantedIds.find(id => allowedIds.includes(id)) ?? null,
    rate: cart.lines.length > 0 ? (cart.rate ?? liveRate) : liveRate,
  };
};

/** The placed `cart` and its `review`. */
export const viewCart = (storedCart, context) => {
  const cart = placeCart(storedCart, context);
  return { cart, review: reviewCart(cart, context) };
};

/** The `accounts` that a viewed cart can be paid into, and its payment `plan`. */
export const viewPayment = ({ cart, review }, { shop, lastAccountIds, now }) => {
  const accounts = usableAccounts(activeOldestFirst(shop, 'account'), cart.rate);
  const plan = planPayment(cart, review, { accounts, lastAccountIds, today: businessDay(now) });
  return { accounts, plan };
};
