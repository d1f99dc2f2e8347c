/** Whether the server answered last time, and the phone has not lost its network since. */
export const selectIsOnline = ({ sync }) => sync.isOnline;

export const selectSyncBusy = ({ sync }) => sync.isBusy;

/** This company's commands that the server is not known to have, whoever made them. */
export const selectPendingCount = ({ sync }) => sync.pendingCount;

export const selectSetAsideCount = ({ sync }) => sync.setAsideCount;

/** When the copy was last up to date, in milliseconds, or null. */
export const selectLastSyncAt = ({ sync }) => sync.lastSyncAt;

/** The `{ done, total }` records of a load from nothing, or null. */
export const selectFirstLoad = ({ sync }) => sync.progress;

/** The error code of the last round of syncing, or null if it went well. */
export const selectSyncProblem = ({ sync }) => sync.problem;

/** What on this phone may be keeping it from the server, or null. */
export const selectObstacle = ({ sync }) => sync.obstacle;
