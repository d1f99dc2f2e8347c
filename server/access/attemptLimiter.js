import { RuleError } from '../../domain/errors.js';

const WINDOW_MS = 60_000;
const MAX_FAILURES = { pair: 5, address: 30, login: 50 };
const WRONG_SECRET_CODES = ['wrong_password', 'wrong_code'];

/**
 * Limits guessing: failures are counted for a minute by address, by login, and by the two together.
 * A login's own count holds back only addresses that have failed, so a stranger elsewhere cannot
 * keep out an owner who types the right password.
 */
export const createAttemptLimiter = clock => {
  // Kept in order of expiry, as every count lives equally long.
  const counts = new Map();
  const turns = new Map();

  const forgetExpired = now => {
    for (const [key, { until }] of counts) {
      if (until > now && until <= now + WINDOW_MS) break;
      counts.delete(key);
    }
  };

  const refuseIfLimited = (keys, now) => {
    if (!counts.has(keys.address) && !counts.has(keys.pair)) return;
    const spent = Object.entries(keys).find(
      ([scope, key]) => counts.get(key)?.failures >= MAX_FAILURES[scope]
    );
    if (!spent) return;
    const retryAfter = Math.ceil((counts.get(spent[1]).until - now) / 1000);
    const message = `Too many attempts. Try again in ${retryAfter} seconds`;
    throw new RuleError('too_many_attempts', message, { retryAfter });
  };

  const countFailure = keys => {
    for (const key of Object.values(keys)) {
      if (!counts.has(key)) counts.set(key, { failures: 0, until: clock.now() + WINDOW_MS });
      counts.get(key).failures += 1;
    }
  };

  const attemptNow = async (keys, attempt) => {
    forgetExpired(clock.now());
    refuseIfLimited(keys, clock.now());
    try {
      const result = await attempt();
      counts.delete(keys.pair);
      return result;
    } catch (error) {
      if (WRONG_SECRET_CODES.includes(error.code)) countFailure(keys);
      throw error;
    }
  };

  // One address's attempts take turns, so that a burst cannot outrun the count.
  return (address, login, attempt) => {
    const keys = { pair: `${address} ${login}`, address, login: ` ${login}` };
    const run = () => attemptNow(keys, attempt);
    const turn = (turns.get(address) ?? Promise.resolve()).then(run, run);
    turns.set(address, turn);
    return turn.finally(() => turns.get(address) === turn && turns.delete(address));
  };
};
