import { foldSounds } from '../searchKey.js';
import { lenientTerm, strictTerm, wholeWordTerm, wordSpelled } from './queryTerms.js';

// The ways to take one typed word as several, each given as its terms.

const MOST_PIECES = 4;
const LONGEST_RUN = 30;
const SHORTEST_PIECE_APART = 4;

/** The words of names that a typed word begins with, each with the `tail` that is left. */
const headsOf = (latin, { byText, byPrefix }, shortest) => {
  if (latin.length > LONGEST_RUN) return [];
  const heads = [];
  // A cut inside a pair such as "ch" begins no word, though a longer one may.
  for (let length = shortest, misses = 0; length < latin.length && misses < 3; length += 1) {
    const key = foldSounds(latin.slice(0, length));
    misses = byPrefix.has(key) ? 0 : misses + 1;
    if (byText.has(key)) heads.push({ head: byText.get(key), tail: latin.slice(length) });
  }
  return heads;
};

const runsFrom = ({ head, tail }, vocabulary, mostPieces) => {
  const { followers } = head;
  if (!followers) return [];
  const rests = (mostPieces > 2 ? headsOf(tail, vocabulary, 1) : [])
    .filter(next => followers.has(next.head))
    .flatMap(next => runsFrom(next, vocabulary, mostPieces - 1));
  const last = wordSpelled(tail);
  if (vocabulary.byPrefix.get(last.key)?.words.some(word => followers.has(word))) {
    rests.unshift([strictTerm(last, vocabulary)]);
  }
  return rests.map(rest => [wholeWordTerm(head.text, vocabulary, rest[0]), ...rest]);
};

/** As words that stand side by side in a name, the first of at least `shortest` letters: gcb is GC-B. */
export const splitsSideBySide = (latin, vocabulary, shortest) =>
  headsOf(latin, vocabulary, shortest).flatMap(first => runsFrom(first, vocabulary, MOST_PIECES));

/** As a longer word and one more, which may be anywhere in the name, or mistyped: samsungtv. */
export const splitsApart = (latin, vocabulary) =>
  headsOf(latin, vocabulary, SHORTEST_PIECE_APART)
    .filter(({ head, tail }) => !head.isNumber && tail.length > 1)
    .map(({ head, tail }) => [
      wholeWordTerm(head.text, vocabulary),
      lenientTerm(wordSpelled(tail), vocabulary),
    ]);
