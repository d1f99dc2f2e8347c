import { AppState } from 'react-native';

export const appState = {
  /** Reports each move to or from the foreground. Returns an unsubscribe. */
  watch: onChange => {
    const subscription = AppState.addEventListener('change', state => onChange(state === 'active'));
    return () => subscription.remove();
  },
};
