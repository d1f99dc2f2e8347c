const LONGEST_WAIT_MS = 50;

/** A FlatList draws its next rows when the browser is idle, which can be seconds after a scroll. */
export const hurryIdleWork = () => {
  const whenIdle = window.requestIdleCallback;
  if (whenIdle) window.requestIdleCallback = work => whenIdle(work, { timeout: LONGEST_WAIT_MS });
};
