const promisesSettled = () => new Promise(resolve => setImmediate(resolve));

/** Fake time. Events run one at a time, in order, and each to its end before the next begins. */
export const createTimeline = start => {
  const events = [];
  let played = 0;
  let skipped = 0;

  const after = (delay, run) => {
    const event = { at: played + delay, run };
    events.splice(events.findLastIndex(other => other.at <= event.at) + 1, 0, event);
    return event;
  };

  return {
    now: () => start + played + skipped,
    after,
    wait: delay => new Promise(resolve => after(delay, resolve)),
    cancel: event => {
      if (events.includes(event)) events.splice(events.indexOf(event), 1);
    },
    /** Moves every clock on, with every timer asleep meanwhile. So minutes and nights cost nothing. */
    skip: duration => {
      skipped += duration;
    },
    skipped: () => skipped,
    /** Runs for `duration`, and calls `afterEach` after every event. */
    run: async (duration, afterEach) => {
      const end = played + duration;
      await promisesSettled();
      while (events[0]?.at <= end) {
        const event = events.shift();
        played = event.at;
        await event.run();
        await promisesSettled();
        afterEach();
      }
      played = end;
    },
  };
};

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The date in Tashkent. */
export const dayOf = instant => new Date(instant + 5 * HOUR_MS).toISOString().slice(0, 10);
