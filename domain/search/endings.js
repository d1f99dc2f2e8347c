import { stemmer as russianStem } from '@orama/stemmers/russian';

import { hasCyrillic } from '../keyboardLayout.js';
import { inCyrillic, searchKey } from '../searchKey.js';

const SHORTEST_STEM = 3;
const SHORTEST_STEM_OF_PLURAL = 2;
const LONGEST_ENDING = 4;

// These read search keys, in which "q" is "k", and "y" is "i".
const UZBEK_ENDING = /(?:lar)?i?(?:ning|ni|ga|dan?)?$/;
const UZBEK_ENDING_AFTER_VOWEL = /([aeiou])si(?:ning|ni|ga|dan?)?$/;
const ANY_ENDING = /^(?:[aeiou]{0,3}|[eo]v|lari?|si)$/;

/** A stem changes as endings come and go: чехол and чехлы, батареек and батарейки, pishloq and pishlogʻi. */
const shapesOf = stem => {
  const [start, beforeLast, last] = [stem.slice(0, -2), stem.slice(-2, -1), stem.slice(-1)];
  if (last === 'g') return [stem, `${start}${beforeLast}k`];
  if (!'klnrs'.includes(last) || 'au'.includes(beforeLast)) return [stem];
  const middles = { e: ['', 'i'], o: [''], i: ['e'] }[beforeLast];
  const others = middles ?? [`${beforeLast}o`, `${beforeLast}e`];
  return [stem, ...others.map(middle => start + middle + last)];
};

/** The vocabulary's words that are a typed word with another Russian or Uzbek ending, and do not begin with it. */
export const withOtherEndings = ({ typed, latin, key }, byPrefix) => {
  const stems = new Set([
    searchKey(russianStem(hasCyrillic(typed) ? typed : inCyrillic(latin))),
    key.replace(UZBEK_ENDING, ''),
    key.replace(UZBEK_ENDING_AFTER_VOWEL, '$1'),
  ]);
  const shortest = key.includes('lar') ? SHORTEST_STEM_OF_PLURAL : SHORTEST_STEM;
  return [...stems]
    .flatMap(shapesOf)
    .filter(stem => stem.length >= shortest && stem !== key && byPrefix.has(stem))
    .flatMap(stem =>
      byPrefix
        .get(stem)
        .words.filter(
          ({ text }) =>
            text.length <= stem.length + LONGEST_ENDING && ANY_ENDING.test(text.slice(stem.length))
        )
    );
};
