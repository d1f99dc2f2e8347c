import { RuleError } from '../../domain/errors.js';

/**
 * One copy's use of the storage. What another scope left is cleared before anything is written, and
 * after `end` nothing is, so a late answer cannot land in the next employee's copy.
 */
export const leaseStorage = async (storage, { isForeign }) => {
  let isClean = !isForeign;
  let hasEnded = false;
  const clean = async () => {
    if (isClean || hasEnded) return;
    await storage.clear();
    isClean = true;
  };
  // A failure here is met again, and reported, by the first call below.
  await clean().catch(() => {});

  const guarded = call => async argument => {
    if (!isClean) await clean();
    if (hasEnded) throw new RuleError('copy_closed', 'This copy is no longer in use');
    return call(argument);
  };
  return {
    ...Object.fromEntries(Object.entries(storage).map(([name, call]) => [name, guarded(call)])),
    end: () => {
      hasEnded = true;
    },
  };
};
