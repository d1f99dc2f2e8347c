import ReactNativeBiometrics from 'react-native-biometrics';
import { getSupportedBiometryType } from 'react-native-keychain';

import { appState } from './appState.js';

// Some phones pause the app behind the prompt, and give its answer just after they resume it.
const ANSWER_AFTER_RETURN_MS = 1500;

const sensor = new ReactNativeBiometrics();

export const biometrics = {
  /** Whether a face or finger is enrolled that is strong enough to guard a keychain entry. */
  isEnrolled: async () => {
    const { available } = await sensor.isSensorAvailable();
    return available && Boolean(await getSupportedBiometryType());
  },
};

/** Whether the system's prompt was passed. Android never answers one that began as the app left. */
export const passesPrompt = (promptMessage, cancelButtonText) => {
  let unwatch;
  return new Promise((resolve, reject) => {
    unwatch = appState.watch(
      isActive => isActive && setTimeout(() => resolve(false), ANSWER_AFTER_RETURN_MS)
    );
    sensor
      .simplePrompt({ promptMessage, cancelButtonText })
      .then(({ success }) => resolve(success), reject);
  }).finally(() => unwatch());
};
