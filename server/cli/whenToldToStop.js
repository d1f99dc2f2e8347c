const STOP_SIGNALS = ['SIGTERM', 'SIGINT'];
const NPM_SCRIPTS = ['start', 'demo'];
const LOOK_EVERY_MS = 200;

/** Resolves at SIGTERM or SIGINT, also when that was sent to the `npm start` above this process. */
export const whenToldToStop = () =>
  new Promise(stop => {
    // The handlers stay, because npm and a terminal both pass one Ctrl+C on.
    STOP_SIGNALS.forEach(signal => process.on(signal, stop));
    if (!NPM_SCRIPTS.includes(process.env.npm_lifecycle_event)) return;
    // npm signals the script's shell, and Debian's dies without passing the signal on.
    const shell = process.ppid;
    setInterval(() => process.ppid !== shell && stop(), LOOK_EVERY_MS).unref();
  });
