import { createSlice } from '@reduxjs/toolkit';

import { addQty } from '../../domain/quantity.js';
import { withMisses } from '../till/misses.js';

const lineOf = (cart, lineId) => cart.lines.find(line => line.id === lineId);

const dropMisses = (cart, keys) => {
  if (cart.misses.some(({ key }) => keys.includes(key))) {
    cart.misses = cart.misses.filter(({ key }) => !keys.includes(key));
  }
};

const slice = createSlice({
  name: 'cart',
  initialState: null,
  reducers: {
    // The line moves to the end, which the till shows first.
    unitAdded: (cart, { payload: { line, warehouseId, rate, missKeys = [] } }) => {
      if (cart.lines.length === 0) Object.assign(cart, { warehouseId, rate });
      const known = lineOf(cart, line.id);
      cart.lines = cart.lines.filter(other => other.id !== line.id);
      cart.lines.push(
        known ? { ...known, qty: addQty(known.qty, line.qty), refusedQty: undefined } : line
      );
      dropMisses(cart, missKeys);
    },
    scanMissed: (cart, { payload: miss }) => {
      cart.misses = withMisses(cart.misses, [miss]);
    },
    missDismissed: (cart, { payload: key }) => dropMisses(cart, [key]),
    lineRemoved: (cart, { payload: lineId }) => {
      cart.lines = cart.lines.filter(line => line.id !== lineId);
    },
    lineRestored: (cart, { payload: { line, index, clientId } }) => {
      if (cart.clientId === clientId && !lineOf(cart, line.id)) cart.lines.splice(index, 0, line);
    },
    qtySet: (cart, { payload: { lineId, qty } }) => {
      const line = lineOf(cart, lineId);
      if (line) Object.assign(line, { qty, refusedQty: undefined });
    },
    // The text stays in its field, and stops the sale until it is mended.
    qtyRefused: (cart, { payload: { lineId, text, reason } }) => {
      const line = lineOf(cart, lineId);
      if (line) line.refusedQty = { text, reason };
    },
    priceTyped: (cart, { payload: { lineId, price } }) => {
      const line = lineOf(cart, lineId);
      if (!line) return;
      line.agreed = undefined;
      line.typedPrice = price && { ...price, includesDiscount: cart.discountPct > 0 };
    },
    discountSet: (cart, { payload: percent }) => {
      cart.discountPct = percent;
      for (const line of cart.lines) line.agreed = undefined;
    },
    // Each line keeps its own share, so goods that are added or taken out later change no other.
    totalAgreed: (cart, { payload: { totalsByLineId, currency, belowMinConfirmed } }) => {
      Object.assign(cart, { currency, discountPct: 0 });
      for (const line of cart.lines) {
        const amount = totalsByLineId[line.id];
        line.agreed =
          amount === undefined ? undefined : { qty: line.qty, amount, currency, belowMinConfirmed };
      }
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
      cart.payType = payType;
    },
    paymentEdited: (cart, { payload: fields }) => {
      Object.assign(cart.payment, fields);
    },
    tendersSet: ({ payment }, { payload: tenders }) => {
      Object.assign(payment, { tenders, wereTendersCleared: undefined });
    },
    tendersOutdated: ({ payment }) => {
      const wereTendersCleared = payment.tenders.some(({ amount }) => amount > 0);
      Object.assign(payment, { tenders: undefined, changeWayId: undefined, wereTendersCleared });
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
  missDismissed,
  payTypeSet,
  paymentEdited,
  priceTyped,
  pricesApplied,
  qtyRefused,
  qtySet,
  rateApplied,
  scanMissed,
  tendersOutdated,
  tendersSet,
  totalAgreed,
  unitAdded,
} = slice.actions;
