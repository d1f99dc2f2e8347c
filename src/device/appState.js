import { AppState } from 'react-native';

export const appState = {
  /** Reports each move to or from the foreground. Returns an unsubscribe. */
  watch: onChange => {
    const subscription = AppState.addEventListener('change', state => onChange(state === 'active'));
    return () => subscription.remove();
  },
};

/** Resolves once the app is in the foreground. */
export const untilActive = () =>
  new Promise(resolve => {
    if (AppState.currentState === 'active') return resolve();
    const unwatch = appState.watch(isActive => {
      if (!isActive) return;
      unwatch();
      resolve();
    });
  });
