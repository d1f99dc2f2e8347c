const EVENTS = ['online', 'offline'];

// A server on this same computer answers with no network at all.
const isServerLocal = ['localhost', '127.0.0.1', '[::1]'].includes(window.location.hostname);

export const network = {
  /** Reports whether the browser has any network, now and on each change. Returns an unsubscribe. */
  watch: onChange => {
    const report = () => onChange(navigator.onLine || isServerLocal);
    EVENTS.forEach(name => window.addEventListener(name, report));
    report();
    return () => EVENTS.forEach(name => window.removeEventListener(name, report));
  },
};
