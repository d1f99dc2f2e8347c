import { randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';

const KEY_BYTES = 32;
const BLOCK_SIZE = 8;
const PASSES = 3;

const derive = (password, salt, cost) =>
  promisify(scrypt)(password.normalize('NFKC'), salt, KEY_BYTES, {
    N: 2 ** cost,
    r: BLOCK_SIZE,
    p: PASSES,
    maxmem: 256 * BLOCK_SIZE * (2 ** cost + PASSES),
  });

/** A slow hash that names its own cost and salt. */
export const toSlowHash = async (password, cost, salt = randomBytes(16).toString('hex')) => {
  const key = await derive(password, salt, cost);
  return ['scrypt', cost, salt, key.toString('base64')].join('$');
};

export const isRightPassword = async (password, passwordHash) => {
  const [, cost, salt, key] = passwordHash.split('$');
  return timingSafeEqual(await derive(password, salt, Number(cost)), Buffer.from(key, 'base64'));
};
