/** Sends what waits and pulls what changed. It never rejects: the sync selectors tell how it went. */
export const syncNow =
  () =>
  (dispatch, getState, { engine }) =>
    engine.syncNow();
