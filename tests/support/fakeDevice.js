import { randomBytes } from 'node:crypto';

import { withinKeyLimit } from '../../src/utilities/keyLimit.js';
import { createListeners } from '../../src/utilities/listeners.js';
import { androidStorage } from './androidStorage.js';

/**
 * Adapters for `createStore`, all in memory. Hand the same object to a second store for a restart.
 * Its `controls` are the test's side: what is stored, what fails, and the network and foreground.
 */
export const createFakeDevice = (overrides = {}) => {
  const network = createListeners();
  const appState = createListeners();
  const secrets = new Map();
  const guarded = new Map();
  const storages = new Map();

  const controls = {
    secrets,
    guarded,
    stored: name => storages.get(name) ?? storages.set(name, new Map()).get(name),
    /** The names of the storages whose writes fail. */
    failing: new Set(),
    writtenLength: 0,
    biometrics: { isEnrolled: false, passes: true },
    isConnected: true,
    setConnected: isConnected => {
      controls.isConnected = isConnected;
      network.notify(isConnected);
    },
    setForeground: appState.notify,
  };

  return {
    controls,
    defaultServerUrl: null,
    passwordCost: 1,
    randomBytes: length => Uint8Array.from(randomBytes(length)),
    biometrics: { isEnrolled: async () => controls.biometrics.isEnrolled },
    appState: { watch: appState.subscribe },
    network: {
      watch: onChange => {
        onChange(controls.isConnected);
        return network.subscribe(onChange);
      },
    },
    openStorage: name =>
      withinKeyLimit(
        androidStorage(controls.stored(name), entries => {
          if (controls.failing.has(name)) throw new Error('The disk is full');
          controls.writtenLength += Object.values(entries).reduce((sum, v) => sum + v.length, 0);
        })
      ),
    vault: {
      get: async key => secrets.get(key) ?? null,
      set: async (key, value) => void secrets.set(key, value),
      remove: async key => void secrets.delete(key),
      getGuarded: async key => {
        if (!controls.biometrics.passes || !guarded.has(key)) throw new Error('Not recognised');
        return guarded.get(key);
      },
      setGuarded: async (key, value) => {
        if (!controls.biometrics.isEnrolled) throw new Error('No face or finger is enrolled');
        guarded.set(key, value);
      },
      removeGuarded: async key => void guarded.delete(key),
    },
    ...overrides,
  };
};
