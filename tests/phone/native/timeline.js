import { setImmediate as afterMicrotasks } from 'node:timers/promises';

/** Pretend time, which runs one task after another and stands still while the server answers. */
export const createTimeline = start => {
  const tasks = new Set();
  const awaited = new Set();
  let now = start;

  const earliest = limit => {
    let found;
    for (const task of tasks) {
      if (task.at <= limit && !task.isHeld?.() && !(found?.at <= task.at)) found = task;
    }
    return found;
  };

  return {
    now: () => now,
    /** A task is put off for as long as it `isHeld()`. */
    after: (delay, run, isHeld) => {
      const task = { at: now + delay, run, isHeld };
      tasks.add(task);
      return task;
    },
    cancel: task => tasks.delete(task),
    cancelAll: () => tasks.clear(),
    standStillFor: promise => awaited.add(promise),
    pass: async ms => {
      const end = now + ms;
      for (;;) {
        for (const promise of awaited) await promise.finally(() => awaited.delete(promise));
        await afterMicrotasks();
        const task = earliest(end);
        if (awaited.size > 0) continue;
        if (!task) break;
        tasks.delete(task);
        now = Math.max(now, task.at);
        task.run();
      }
      now = end;
    },
  };
};
