import { appState } from './appState.js';
import { biometrics } from './biometrics.js';
import { fetchJson } from './http.js';
import { network } from './network.js';
import { randomBytes } from './random.js';
import { defaultServerUrl } from './serverAddress.js';
import { openStorage } from './storage.js';
import { vault } from './vault.js';

/** All that the store needs of the device; handed to `createStore` once. */
export const adapters = {
  appState,
  biometrics,
  defaultServerUrl,
  fetch: fetchJson,
  network,
  openStorage,
  randomBytes,
  vault,
};
