import fc from 'fast-check';

import { createCustomerNameIndex, findCustomers } from '../../domain/search/records.js';
import { searchKey } from '../../domain/searchKey.js';
import { createTailIndex } from '../../src/database/search/tailIndex.js';

describe('serials', () => {
  const index = createTailIndex();
  index.put('phone', ['356938035643809', '356938035643817']);
  index.put('long', ['XRF8N12ABC']);
  index.put('tv', ['RF8N12ABC']);
  index.put('short', ['S1']);

  test.each([
    ['3809', ['phone']],
    ['643817', ['phone']],
    ['809', []],
    [' rf8n12abc ', ['tv', 'long']],
    ['8N12', []],
    ['s1', ['short']],
    ['', []],
  ])('%j finds %j', (query, ids) => expect(index.search(query, 5)).toEqual(ids));

  test('after any edits, results are those of checking every code', () => {
    const code = fc.stringMatching(/^[01]{4,6}$/);
    const edits = fc.array(fc.tuple(fc.nat(20), fc.option(fc.array(code, { maxLength: 2 }))), {
      size: 'medium',
    });
    fc.assert(
      fc.property(edits, code, (steps, query) => {
        const edited = createTailIndex();
        for (const [id, codes] of steps) {
          if (codes) edited.put(id, codes);
          else edited.remove(id);
          edited.search(query, 1);
        }
        const matching = [...new Map(steps)].filter(([, codes]) =>
          codes?.some(text => text.endsWith(query))
        );
        expect(edited.search(query, 50).sort()).toEqual(matching.map(([id]) => id).sort());
      }),
      { seed: 478, numRuns: 300 }
    );
  });
});

describe('customers', () => {
  const customers = [
    { id: 'aziz', name: 'Aziz Qodirov', phone: '+998901234567' },
    { id: 'gulnora', name: 'Гулнора Ҳасанова', phone: '+998998123456' },
    { id: 'shop', name: 'Doʻkon 12', phone: null },
  ];
  const names = createCustomerNameIndex();
  for (const customer of customers) names.put(customer, searchKey(customer.name));
  const source = { all: () => customers, byName: text => names.search(text, 5) };

  test.each([
    ['кодиров азиз', ['aziz']],
    ['xasanova', ['gulnora']],
    ['901234567', ['aziz']],
    ['998901234567', ['aziz']],
    ['(90) 123-45-67', ['aziz']],
    ['+998 90 12', ['aziz']],
    ['90 123', ['aziz']],
    ['45-67', ['aziz']],
    ['998123456', ['gulnora']],
    ['99812', ['gulnora']],
    ['12', ['shop']],
    ['+', []],
  ])('%j finds %j', (query, ids) =>
    expect(findCustomers(query, source).map(({ id }) => id)).toEqual(ids)
  );
});
