import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

import fastq from 'fastq';

import { RuleError } from '../../domain/errors.js';

const KEY_BYTES = 32;
const BLOCK_SIZE = 8;
const PASSES = 3;

// Node has four threads for slow work. Compressing answers and reading files need the other two.
const HASHES_AT_ONCE = 2;
const MAX_WAITING_HASHES = 64;

const hashes = fastq.promise(
  ({ password, salt, cost }) =>
    promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, {
      N: 2 ** cost,
      r: BLOCK_SIZE,
      p: PASSES,
      maxmem: 256 * BLOCK_SIZE * (2 ** cost + PASSES),
    }),
  HASHES_AT_ONCE
);

const derive = (password, salt, cost) => {
  if (hashes.length() >= MAX_WAITING_HASHES) {
    const message = 'Too many people are signing in. Try again in a moment';
    throw new RuleError('too_many_attempts', message, { retryAfter: 1 });
  }
  // The newest goes first, so that a sign-in does not wait behind a burst of guesses.
  return hashes.unshift({ password, salt, cost });
};

/** A slow hash that names its own cost and salt. */
export const toSlowHash = async (password, cost, salt = randomBytes(16).toString('hex')) => {
  const key = await derive(password, salt, cost);
  return ['scrypt', cost, salt, key.toString('base64')].join('$');
};

export const isRightPassword = async (password, passwordHash) => {
  const [, cost, salt, key] = passwordHash.split('$');
  return timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(key, 'base64'));
};
