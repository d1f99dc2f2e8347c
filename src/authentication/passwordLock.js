import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { scryptAsync } from '@noble/hashes/scrypt.js';
import { bytesToHex, hexToBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** log2 of scrypt's N. Hermes has no JIT, so this is as slow as a sign-in can bear. */
const DEFAULT_COST = 12;

const cipherFor = async (password, { salt, nonce, cost }) => {
  const options = { N: 2 ** cost, r: 8, p: 1, dkLen: 32, asyncTick: 25 };
  const key = await scryptAsync(password.normalize('NFKC'), hexToBytes(salt), options);
  return xchacha20poly1305(key, hexToBytes(nonce));
};

/** Encrypts ASCII text under a password. Only that password opens it, so it is the verifier too. */
export const lockWithPassword = async (text, password, { randomBytes, cost = DEFAULT_COST }) => {
  const lock = { salt: bytesToHex(randomBytes(16)), nonce: bytesToHex(randomBytes(24)), cost };
  const cipher = await cipherFor(password, lock);
  return { ...lock, sealed: bytesToHex(cipher.encrypt(utf8ToBytes(text))) };
};

/** The text in a lock, or null for a wrong password. */
export const openWithPassword = async (lock, password) => {
  const cipher = await cipherFor(password, lock);
  try {
    return String.fromCharCode(...cipher.decrypt(hexToBytes(lock.sealed)));
  } catch {
    return null;
  }
};
