import { Platform } from 'react-native';
import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import { untilActive } from './appState.js';
import { biometrics, passesPrompt } from './biometrics.js';

// A keychain entry is a pair; only its second half is used.
const ENTRY_NAME = 'store-warehouse';

const plainEntry = key => ({
  service: `plain.${key}`,
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
});

// On Android, RSA writes with no prompt and reads only after one. It holds up to 245 bytes.
const guardedEntry = key => ({
  service: `guarded.${key}`,
  accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
  accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
  storage: STORAGE_TYPE.RSA,
});

const write = async (entry, value) => {
  const stored = await setGenericPassword(ENTRY_NAME, value, entry);
  if (!stored) throw new Error('The keychain did not store the entry');
};

const erase = async ({ service }) => {
  await resetGenericPassword({ service });
};

/** Secrets in the phone's keychain. A guarded one is released only to an enrolled face or finger. */
export const vault = {
  get: async key => {
    const found = await getGenericPassword(plainEntry(key));
    return found ? found.password : null;
  },
  set: (key, value) => write(plainEntry(key), value),
  remove: key => erase(plainEntry(key)),

  getGuarded: async (key, promptText, cancelText) => {
    // Asked from the background, Android's keychain waits for ever, and blocks its every other call.
    await untilActive();
    // Its key is open for 5 s after any unlocking: this prompt, but also the phone's own PIN.
    if (Platform.OS === 'android' && !(await passesPrompt(promptText, cancelText))) {
      throw new Error('The prompt was not passed');
    }
    const authenticationPrompt = { title: promptText, cancel: cancelText };
    const found = await getGenericPassword({ ...guardedEntry(key), authenticationPrompt });
    if (!found) throw new Error('The keychain has no such guarded entry');
    return found.password;
  },
  setGuarded: async (key, value) => {
    // With no strong biometric, Android's keychain would store the value unguarded, and say nothing.
    if (!(await biometrics.isEnrolled())) throw new Error('No face or finger is enrolled');
    await write(guardedEntry(key), value);
  },
  removeGuarded: key => erase(guardedEntry(key)),
};
