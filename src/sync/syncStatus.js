/** What the sync indicator shows before anything is known. */
export const INITIAL_STATUS = {
  isOnline: true,
  isBusy: false,
  isLoaded: false,
  lastSyncAt: null,
  progress: null,
  problem: null,
  obstacle: null,
  pendingCount: 0,
  setAsideCount: 0,
};

/** The engine's status. `onChange` hears of it only when a field really changes. */
export const createStatus = onChange => {
  let status = INITIAL_STATUS;
  return {
    get: () => status,
    set: changes => {
      if (Object.keys(changes).every(field => changes[field] === status[field])) return;
      status = { ...status, ...changes };
      onChange(status);
    },
  };
};
