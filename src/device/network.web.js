const EVENTS = ['online', 'offline'];

export const network = {
  /** Reports whether the browser has any network, now and on each change. Returns an unsubscribe. */
  watch: onChange => {
    const report = () => onChange(navigator.onLine);
    EVENTS.forEach(name => window.addEventListener(name, report));
    report();
    return () => EVENTS.forEach(name => window.removeEventListener(name, report));
  },
};
