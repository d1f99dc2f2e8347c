const promisesSettled = () => new Promise(resolve => setImmediate(resolve));

/** Fake time. Events run one at a time, in order, and each to its end before the next begins. */
export const createTimeline = start => {
  const events = [];
  let now = start;

  const after = (delay, run) => {
    const event = { at: now + delay, run };
    events.splice(events.findLastIndex(other => other.at <= event.at) + 1, 0, event);
    return event;
  };

  return {
    now: () => now,
    after,
    cancel: event => {
      if (events.includes(event)) events.splice(events.indexOf(event), 1);
    },
    /** Runs until `isDone()` or for `duration`, and calls `check` after every event. */
    run: async ({ duration, isDone = () => false, check }) => {
      const end = now + duration;
      await promisesSettled();
      while (!isDone() && events[0]?.at <= end) {
        const event = events.shift();
        now = event.at;
        await event.run();
        await promisesSettled();
        check();
      }
      if (!isDone()) now = end;
    },
  };
};
