import fc from 'fast-check';

import { firstInOrder } from '../../domain/search/firstInOrder.js';

test('a page is the start of a full stable sort, so a longer page keeps its rows in place', () => {
  const names = fc.array(fc.stringMatching(/^[ab]{0,3}$/), { size: 'large' });
  fc.assert(
    fc.property(names, fc.integer({ min: 1, max: 20 }), (texts, count) => {
      const items = texts.map((name, id) => ({ id, name }));
      const sorted = [...items].sort((a, b) => a.name.localeCompare(b.name));
      expect(firstInOrder(items, count, item => item.name)).toEqual(sorted.slice(0, count));
    }),
    { seed: 478 }
  );
});
