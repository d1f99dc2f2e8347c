import { businessDay } from '../../domain/businessDay.js';
import { boundWarehouseId } from '../../domain/roles.js';
import { reviewCart } from './cartReview.js';
import { activeOldestFirst } from './drawers.js';
import { planExchange } from './exchange.js';
import { planPayment } from './paymentPlan.js';
import { paymentWays } from './paymentWays.js';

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

/** The `ways` that a viewed cart can be paid, this phone's `drawers`, and the payment's `plan`. */
export const viewPayment = ({ cart, review }, context, restBy) => {
  const { ways, drawers } = paymentWays(cart, context);
  const exchange = cart.exchange && planExchange(cart, review, ways, context);
  const today = businessDay(context.now);
  const plan = planPayment(cart, review, { ways, restBy, today, prepaid: exchange?.towards });
  if (exchange) Object.assign(plan, { exchange, refusal: exchange.refusal ?? plan.refusal });
  return { ways, drawers, plan };
};
