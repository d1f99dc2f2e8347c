import { configureStore } from '@reduxjs/toolkit';

import { keepCarts } from './actions/cartStorage.js';
import { keepDrawers } from './actions/drawerStorage.js';
import { keepReservations } from './actions/reservations.js';
import { createServices } from './createServices.js';
import { cartsReducer } from './reducers/carts.js';
import { drawersReducer } from './reducers/drawers.js';
import { sessionChanged, sessionReducer } from './reducers/session.js';
import { statusChanged, statusReducer } from './reducers/sync.js';

/** The app's store on a device's adapters. Nothing runs until `startApp` is dispatched. */
export const createStore = adapters => {
  const services = createServices(adapters, {
    onSession: session => store.dispatch(sessionChanged(session)),
    onStatus: status => store.dispatch(statusChanged(status)),
  });
  const store = configureStore({
    reducer: {
      session: sessionReducer,
      sync: statusReducer,
      carts: cartsReducer,
      drawers: drawersReducer,
    },
    middleware: defaults =>
      defaults({
        thunk: { extraArgument: services },
        immutableCheck: false,
        serializableCheck: false,
      }),
    devTools: false,
  });
  keepCarts(store, services);
  keepDrawers(store, services);
  keepReservations(store, services);
  return { ...store, services };
};
