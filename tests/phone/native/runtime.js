import { createContext, runInContext } from 'node:vm';

export const FRAME_MS = 16;

const LIKE_HERMES = `
  delete Array.prototype.toSorted;
  delete Array.fromAsync;
  delete Object.groupBy;
  delete Map.groupBy;
  Date = class extends Date {
    constructor(...parts) {
      super(...(parts.length > 0 ? parts : [Date.now()]));
    }
  };
  globalThis;
`;

const timersOf = (timeline, arePaused) => {
  const tasks = new Map();
  let lastId = 0;
  const start = (run, delay, repeats, id = (lastId += 1)) => {
    const fire = () => {
      if (repeats) start(run, delay, repeats, id);
      else tasks.delete(id);
      run();
    };
    tasks.set(id, timeline.after(Math.max(delay || 0, 1), fire, arePaused));
    return id;
  };
  const stop = id => void timeline.cancel(tasks.get(id));
  return {
    setTimeout: (run, delay, ...args) => start(() => run(...args), delay),
    setInterval: (run, delay, ...args) => start(() => run(...args), delay, true),
    requestAnimationFrame: run => start(() => run(timeline.now()), FRAME_MS),
    clearTimeout: stop,
    clearInterval: stop,
    cancelAnimationFrame: stop,
  };
};

const schedulerOf = timeline => ({
  unstable_ImmediatePriority: 1,
  unstable_UserBlockingPriority: 2,
  unstable_NormalPriority: 3,
  unstable_LowPriority: 4,
  unstable_IdlePriority: 5,
  unstable_scheduleCallback: (_priority, callback) => {
    const job = {};
    const queue = work => {
      if (typeof work === 'function') job.task = timeline.after(0, () => queue(work(false)));
    };
    queue(callback);
    return job;
  },
  unstable_cancelCallback: job => timeline.cancel(job.task),
  unstable_shouldYield: () => false,
  unstable_requestPaint: () => {},
  unstable_now: timeline.now,
  unstable_getCurrentPriorityLevel: () => 3,
});

/** One life of the app's JavaScript: a bare engine with what React Native installs in it. */
export const createRuntime = phone => {
  const { timeline } = phone;
  const context = createContext({
    ...timersOf(timeline, () => !phone.isForeground),
    RN$Bridgeless: true,
    RN$registerCallableModule: () => {},
    HermesInternal: { hasPromise: () => true },
    TextEncoder,
    nativeRuntimeScheduler: schedulerOf(timeline),
    nativePerformanceNow: timeline.now,
    nativeLoggingHook: (text, level) => level >= 2 && phone.faults.push(`console: ${text}`),
  });
  const global = runInContext(LIKE_HERMES, context);
  global.Date.now = timeline.now;
  let isAlive = true;
  const later = (run, delay = 1) => isAlive && timeline.after(delay, run);

  return {
    context,
    global,
    later,
    /** What `work` gives or throws, as a native module's promise. A killed app never hears it. */
    answer: (work, delay) =>
      new Promise(resolve => later(() => resolve(Promise.resolve().then(work)), delay)),
    emit: (...event) => later(() => global.__rctDeviceEventEmitter.emit(...event)),
    kill: () => {
      isAlive = false;
      timeline.cancelAll();
    },
  };
};

/** A native object whose other methods do nothing. */
export const inert = (members = {}) =>
  new Proxy(members, {
    get: (own, name) =>
      name in own || typeof name === 'symbol' || name === 'then'
        ? own[name]
        : () => (/^add|^getConstants$/.test(name) ? { remove: () => {} } : undefined),
  });
