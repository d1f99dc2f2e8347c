import fc from 'fast-check';

import { withinKeyLimit } from '../../src/utilities/keyLimit.js';
import { androidStorage } from '../support/androidStorage.js';

const keysFrom = ({ first, count }) => Array.from({ length: count }, (_, n) => `key/${first + n}`);
const ALL_KEYS = keysFrom({ first: 0, count: 3000 });

const step = fc.record({
  kind: fc.constantFrom('write', 'write', 'remove', 'restart'),
  first: fc.nat(500),
  count: fc.constantFrom(1, 500, 501, 999, 1000, 2500),
  longest: fc.constantFrom(1, 3, 400),
  failingCall: fc.option(fc.nat(4), { freq: 2 }),
});

test('a write of any size is stored whole or not at all, through failures and restarts', async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 6 }), async steps => {
    const expected = new Map();
    let callsToFailure = null;
    const limited = androidStorage(new Map(), () => {
      if (callsToFailure !== null && callsToFailure-- === 0) throw new Error('The disk is full');
    });
    let storage = withinKeyLimit(limited);

    for (const [turn, { kind, longest, failingCall, ...range }] of steps.entries()) {
      const keys = keysFrom(range);
      callsToFailure = kind === 'write' ? failingCall : null;
      if (kind === 'restart') {
        storage = withinKeyLimit(limited);
      } else if (kind === 'remove') {
        await storage.removeMany(keys);
        keys.forEach(key => expected.delete(key));
      } else {
        const pairs = keys.map((key, n) => [key, `${turn}ʻ😀${n}`.repeat(n % longest)]);
        await storage.setMany(Object.fromEntries(pairs)).then(
          () => pairs.forEach(pair => expected.set(...pair)),
          error => expect(error.message).toBe('The disk is full')
        );
      }
      const found = await storage.getMany(ALL_KEYS);
      expect(ALL_KEYS.filter(key => found[key] !== (expected.get(key) ?? null))).toEqual([]);
      expect(await storage.getItem(keys.at(-1))).toBe(found[keys.at(-1)]);
      expect((await storage.getAllKeys()).sort().join()).toBe([...expected.keys()].sort().join());
    }
  });
  await fc.assert(property, { seed: 999, numRuns: 40 });
});
