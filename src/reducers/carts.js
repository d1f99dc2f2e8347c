import { createSlice } from '@reduxjs/toolkit';

import { withMisses } from '../till/misses.js';
import { cartReducer, isCartEdit } from './cart.js';

const UNLOADED = {
  tillId: null,
  current: null,
  parked: [],
  warehouseId: null,
  isCompleting: false,
  isUnsaved: false,
};

const isWorthKeeping = ({ lines, exchange }) => lines.length > 0 || Boolean(exchange);

const parkCurrent = (state, at) => {
  if (isWorthKeeping(state.current)) state.parked.push({ ...state.current, parkedAt: at });
};

const slice = createSlice({
  name: 'carts',
  initialState: UNLOADED,
  reducers: {
    cartsUnloaded: () => UNLOADED,
    cartsLoaded: (_, { payload: stored }) => ({ ...UNLOADED, ...stored }),
    cartsSaveEnded: (state, { payload: isSaved }) => {
      state.isUnsaved = !isSaved;
    },
    cartReplaced: (state, { payload: cart }) => {
      state.current = cart;
    },
    cartParked: (state, { payload: { next, at } }) => {
      parkCurrent(state, at);
      state.current = next;
    },
    cartResumed: (state, { payload: { clientId, at } }) => {
      const index = state.parked.findIndex(cart => cart.clientId === clientId);
      if (index < 0) return;
      const [resumed] = state.parked.splice(index, 1);
      parkCurrent(state, at);
      // A cart with no lines is not parked, but its missed scans must stay in sight.
      const { lines, misses } = state.current;
      if (lines.length === 0) resumed.misses = withMisses(resumed.misses, misses);
      state.current = resumed;
    },
    parkedCartDropped: (state, { payload: clientId }) => {
      state.parked = state.parked.filter(cart => cart.clientId !== clientId);
    },
    warehouseChosen: (state, { payload: warehouseId }) => {
      state.warehouseId = warehouseId;
      state.current.warehouseId = warehouseId;
    },
    reservationAnswered: (state, { payload: { serialId, refusal } }) => {
      const lines = [state.current, ...state.parked].flatMap(cart => cart?.lines ?? []);
      for (const line of lines) if (line.serialId === serialId) line.reservationRefusal = refusal;
    },
    completionStarted: state => {
      state.isCompleting = true;
      state.current.refusal = null;
    },
    completionRefused: (state, { payload: { clientId, refusal } }) => {
      if (state.current?.clientId !== clientId) return;
      state.isCompleting = false;
      state.current.refusal = refusal;
    },
    completionFinished: (state, { payload: { clientId, next } }) => {
      if (state.current?.clientId !== clientId) return;
      state.isCompleting = false;
      state.current = next;
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isCartEdit, (state, action) => {
      cartReducer(state.current, action);
      state.current.refusal = null;
    }),
});

/** The signed-in employee's carts: the one in hand, the parked ones, and the warehouse chosen last. */
export const cartsReducer = slice.reducer;

export const {
  cartParked,
  cartReplaced,
  cartResumed,
  cartsLoaded,
  cartsSaveEnded,
  cartsUnloaded,
  completionFinished,
  completionRefused,
  completionStarted,
  parkedCartDropped,
  reservationAnswered,
  warehouseChosen,
} = slice.actions;
