import { createSlice } from '@reduxjs/toolkit';

import { addQty } from '../../domain/quantity.js';

const lineOf = (cart, lineId) => cart.lines.find(line => line.id === lineId);

const slice = createSlice({
  name: 'cart',
  initialState: null,
  reducers: {
    // The line moves to the end, which the till shows first.
    unitAdded: (cart, { payload: { line, warehouseId, rate } }) => {
      if (cart.lines.length === 0) Object.assign(cart, { warehouseId, rate });
      const known = lineOf(cart, line.id);
      cart.lines = cart.lines.filter(other => other.id !== line.id);
      cart.lines.push(known ? { ...known, qty: addQty(known.qty, 1) } : line);
    },
    lineRemoved: (cart, { payload: lineId }) => {
      cart.lines = cart.lines.filter(line => line.id !== lineId);
    },
    lineRestored: (cart, { payload: { line, index, clientId } }) => {
      if (cart.clientId === clientId && !lineOf(cart, line.id)) cart.lines.splice(index, 0, line);
    },
    qtySet: (cart, { payload: { lineId, qty } }) => {
      const line = lineOf(cart, lineId);
      if (line) line.qty = qty;
    },
    priceTyped: (cart, { payload: { lineId, price } }) => {
      const line = lineOf(cart, lineId);
      if (line) line.typedPrice = price && { ...price, includesDiscount: cart.discountPct > 0 };
    },
    discountSet: (cart, { payload: percent }) => {
      cart.discountPct = percent;
      for (const { typedPrice } of cart.lines) if (typedPrice) typedPrice.includesDiscount = false;
    },
    currencySet: (cart, { payload: currency }) => {
      cart.currency = currency;
    },
    rateApplied: (cart, { payload: rate }) => {
      cart.rate = rate;
    },
    pricesApplied: (cart, { payload: pricesByLineId }) => {
      for (const line of cart.lines) line.prices = pricesByLineId[line.id] ?? line.prices;
    },
    customerSet: (cart, { payload: customerId }) => {
      cart.customerId = customerId;
    },
    payTypeSet: (cart, { payload: payType }) => {
      if (cart.payType !== payType) cart.payment.tenders = undefined;
      cart.payType = payType;
    },
    paymentEdited: (cart, { payload: fields }) => {
      Object.assign(cart.payment, fields);
    },
  },
});

/** Reduces the cart in hand. Every action here is an edit by the cashier. */
export const cartReducer = slice.reducer;

export const isCartEdit = action => action.type.startsWith(`${slice.name}/`);

export const {
  currencySet,
  customerSet,
  discountSet,
  lineRemoved,
  lineRestored,
  payTypeSet,
  paymentEdited,
  priceTyped,
  pricesApplied,
  qtySet,
  rateApplied,
  unitAdded,
} = slice.actions;
