import fc from 'fast-check';

import { searchKey } from '../../domain/searchKey.js';
import { createWordIndex } from '../../domain/search/wordIndex.js';

const check = property => fc.assert(property, { seed: 478, numRuns: 400 });

const isOneTypoApart = (typed, word) => {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at += 1;
  const [a, b] = [typed.slice(at), word.slice(at)];
  const swapped = a[1] + a[0] + a.slice(2);
  return a.slice(1) === b.slice(1) || a.slice(1) === b || a === b.slice(1) || swapped === b;
};

const wordCost = (typed, word) => {
  if (word === typed) return 1;
  if (word.startsWith(typed)) return 2;
  if (typed.length < 4 || /\d/.test(typed)) return Infinity;
  if (isOneTypoApart(typed, word)) return 4;
  const starts = [...word].map((_, at) => word.slice(0, at + 1));
  return typed.length > 4 && starts.some(start => isOneTypoApart(typed, start)) ? 5 : Infinity;
};

/** The slow, plain reading of the ranking: cost first, then length. */
const naiveScore = (query, name) => {
  const free = name.split(' ');
  let total = 0;
  for (const typed of query.split(' ').sort((a, b) => b.length - a.length)) {
    const costs = free.map(word => wordCost(typed, word));
    total += Math.min(...costs);
    free.splice(costs.indexOf(Math.min(...costs)), 1);
  }
  return total * 1000 + name.length;
};

// Few letters make near misses common, and these ones are their own search key.
const word = fc.oneof(
  { weight: 5, arbitrary: fc.stringMatching(/^[amn]{1,7}$/) },
  fc.stringMatching(/^[12]{1,4}$/)
);
const phrase = maxLength =>
  fc.array(word, { minLength: 1, maxLength }).map(words => words.join(' '));

test('after any edits, results are those of scoring every name', () => {
  const edits = fc.array(fc.tuple(fc.nat(40), fc.option(phrase(5)), fc.boolean()), {
    size: 'large',
    maxLength: 120,
  });
  check(
    fc.property(edits, phrase(3), fc.integer({ min: 1, max: 12 }), (steps, query, limit) => {
      const index = createWordIndex();
      const names = new Map();
      for (const [id, name, searchesNow] of steps) {
        if (name) index.put(id, searchKey(name));
        else index.remove(id);
        names.set(id, name);
        if (searchesNow) index.search(query, limit);
      }
      const score = name => (name ? naiveScore(query, name) : Infinity);
      const best = [...names.values()]
        .map(score)
        .filter(Number.isFinite)
        .sort((a, b) => a - b);
      const found = index.search(query, limit);
      expect(found.map(id => score(names.get(id)))).toEqual(best.slice(0, limit));
      expect(new Set(found).size).toBe(found.length);
    })
  );
});

test('a Cyrillic word is found through any one slip, also on a two-letter sound', () => {
  const syllable = fc.stringMatching(/^[бвглмнрчшф][аоуяю]$/);
  const name = fc.array(syllable, { minLength: 3, maxLength: 5 }).map(parts => parts.join(''));
  const slips = [
    (head, rest) => head + rest.slice(1),
    (head, rest) => `${head}ш${rest}`,
    (head, rest) => `${head}л${rest.slice(1)}`,
    (head, rest) => head + rest[1] + rest[0] + rest.slice(2),
  ];
  check(
    fc.property(name, fc.nat(4), fc.constantFrom(...slips), (text, at, slip) => {
      const index = createWordIndex();
      index.put('id', searchKey(text));
      expect(index.search(slip(text.slice(0, at), text.slice(at)), 5)).toEqual(['id']);
    })
  );
});

test('any name with a word is found by typing it', () => {
  check(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 8 }),
      fc.string({ maxLength: 20 }),
      (odd, ascii) => {
        const index = createWordIndex();
        const key = searchKey(odd + ascii);
        index.put('id', key);
        expect(index.search(odd + ascii, 5)).toEqual(key ? ['id'] : []);
      }
    )
  );
});
