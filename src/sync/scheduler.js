import { oneAtATime } from '../utilities/mutex.js';

const PULL_EVERY_MS = 10_000;
const SOON_MS = 500;
const FIRST_RETRY_MS = 1000;
const LAST_RETRY_MS = 30_000;

/**
 * Runs `round` when woken, and again by itself: at once while it resolves true, after a growing
 * wait while it fails, and steadily in the foreground. In the background only a backlog runs it.
 */
export const createScheduler = ({ round, hasBacklog, clock }) => {
  let isRunning = false;
  let isForeground = true;
  let retryDelay = FIRST_RETRY_MS;
  let timer = null;
  let soonTimer = null;

  const runRounds = async () => {
    try {
      while (isRunning && (await round()));
      retryDelay = FIRST_RETRY_MS;
      return PULL_EVERY_MS;
    } catch {
      const delay = retryDelay;
      retryDelay = Math.min(delay * 2, LAST_RETRY_MS);
      return delay;
    }
  };

  const clearTimers = () => {
    [timer, soonTimer].forEach(each => clock.clearTimeout(each));
    soonTimer = null;
  };

  const wake = oneAtATime(async () => {
    clearTimers();
    const delay = await runRounds();
    if (isRunning && (isForeground || hasBacklog())) timer = clock.setTimeout(wake, delay);
  });

  return {
    wake,
    /** Wakes once the screen has had time to draw. */
    wakeSoon: () => {
      if (isRunning) soonTimer ??= clock.setTimeout(wake, SOON_MS);
    },
    start: () => {
      isRunning = true;
      retryDelay = FIRST_RETRY_MS;
      wake();
    },
    stop: () => {
      isRunning = false;
      clearTimers();
    },
    setForeground: value => {
      isForeground = value;
      // Timers stop in the background, so what waits for one goes now.
      if (isForeground || hasBacklog()) wake();
    },
  };
};
