import { drawersLoaded } from '../reducers/drawers.js';

const DRAWERS_KEY = 'drawers';

// With storage out of order the phone asks for its drawer again after a restart.
const doWithout = () => null;

/** Restores this phone's choice of drawers, whoever signs in, and stores each later choice. */
export const keepDrawers = async (store, { openStorage }) => {
  const storage = openStorage('preferences');
  const text = await storage.getItem(DRAWERS_KEY).catch(doWithout);
  if (text) store.dispatch(drawersLoaded(JSON.parse(text)));

  let stored = store.getState().drawers;
  store.subscribe(() => {
    const { drawers } = store.getState();
    if (drawers === stored) return;
    stored = drawers;
    storage.setItem(DRAWERS_KEY, JSON.stringify(drawers)).catch(doWithout);
  });
};
