import { openStorage } from './storage.js';

const secrets = openStorage('vault');

const refuse = async () => {
  throw new Error('A browser cannot guard a secret with biometrics');
};

/** A browser has no keychain: secrets stay in storage that only this site can read. */
export const vault = {
  get: key => secrets.getItem(key),
  set: (key, value) => secrets.setItem(key, value),
  remove: key => secrets.removeItem(key),
  getGuarded: refuse,
  setGuarded: refuse,
  removeGuarded: async () => {},
};
