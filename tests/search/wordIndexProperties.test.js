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

// Other readings of a query may find more names, or lift one, but lose none.
test('after any edits, every name that matches word for word is found, the exact ones first', () => {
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
      const score = id => (names.get(id) ? naiveScore(query, names.get(id)) : Infinity);
      const matching = [...names.keys()].filter(id => Number.isFinite(score(id)));
      const isExact = total => total < (query.split(' ').length + 1) * 1000;
      const exact = matching
        .map(score)
        .filter(isExact)
        .sort((a, b) => a - b);
      const found = index.search(query, Infinity);
      expect(found).toEqual(expect.arrayContaining(matching));
      expect(found.slice(0, exact.length).map(score)).toEqual(exact);
      expect(found.filter(id => !names.get(id))).toEqual([]);
      expect(new Set(found).size).toBe(found.length);
      expect(index.search(query, limit)).toEqual(found.slice(0, limit));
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

const syllables = fc.stringMatching(/^([bcdgklmnpqstx][aeiou]?){2,4}$/);
const indexOf = (names, options) => {
  const index = createWordIndex(options);
  names.forEach((name, id) => index.put(id, searchKey(name)));
  return index;
};

test('a name is found with two of its words joined, and with one of them split', () => {
  check(
    fc.property(syllables, syllables, (one, other) => {
      expect(indexOf([`7 ${one}-${other}`]).search(`${one}${other} 7`, 5)).toEqual([0]);
      expect(indexOf([`7 ${one}${other}`]).search(`${one} ${other} 7`, 5)).toEqual([0]);
    })
  );
});

test('whether text finds a person does not depend on the other people, or on earlier text', () => {
  const people = fc.array(phrase(3), { minLength: 1, maxLength: 20 });
  check(
    fc.property(people, phrase(2), (names, query) => {
      const index = indexOf(names, { ofPeople: true });
      for (let end = 1; end < query.length; end += 1) index.search(query.slice(0, end), 5);
      const isFoundAlone = id => indexOf([names[id]], { ofPeople: true }).search(query, 1).length;
      expect(index.search(query, Infinity).sort()).toEqual(
        [...names.keys()].filter(isFoundAlone).sort()
      );
    })
  );
});
