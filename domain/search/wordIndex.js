import { readTerms } from './queryTerms.js';
import { bestSlots, rankOf, slotOf } from './ranking.js';
import { insertSorted, removeSorted } from './sortedNumbers.js';

// Prefixes this short start too many words to merge at each keystroke, so they list their names.
const LISTED_PREFIX = 2;

/**
 * The distinct words of all names, reachable by any prefix. A word has a small `number`, the
 * `ranks` of the names that hold it, and `lists`: every array in which such a name belongs.
 */
const createVocabulary = () => {
  const words = [];
  const byText = new Map();
  const byPrefix = new Map();

  const add = text => {
    const ranks = [];
    const word = { number: words.length, ranks, lists: [ranks] };
    for (let length = 1; length <= text.length; length += 1) {
      const prefix = text.slice(0, length);
      let branch = byPrefix.get(prefix);
      if (!branch) {
        branch = { words: [], ranks: length <= LISTED_PREFIX ? [] : null };
        byPrefix.set(prefix, branch);
      }
      branch.words.push(word);
      if (branch.ranks) word.lists.push(branch.ranks);
    }
    words.push(word);
    byText.set(text, word);
    return word;
  };

  return { words, byText, byPrefix, wordFor: text => byText.get(text) ?? add(text) };
};

/**
 * Finds names as they are typed: by the starts of their words, in any order and script, with one
 * typo in each longer word. A slip inside a pair such as "ch" is slow to look for, so it is tried
 * only for a word that finds nothing else, unless the index `triesEveryTypo`.
 */
export const createWordIndex = ({ triesEveryTypo = false } = {}) => {
  const vocabulary = createVocabulary();
  const ranksById = new Map();
  const idsBySlot = [];
  const wordsBySlot = [];
  const freeSlots = [];

  const remove = id => {
    const rank = ranksById.get(id);
    if (!ranksById.delete(id)) return;
    for (const number of wordsBySlot[slotOf(rank)]) {
      for (const ranks of vocabulary.words[number].lists) removeSorted(ranks, rank);
    }
    freeSlots.push(slotOf(rank));
  };

  const put = (id, key) => {
    remove(id);
    const slot = freeSlots.pop() ?? idsBySlot.length;
    const rank = rankOf(key, slot);
    ranksById.set(id, rank);
    idsBySlot[slot] = id;
    wordsBySlot[slot] = key.split(' ').map(text => {
      const word = vocabulary.wordFor(text);
      for (const ranks of word.lists) insertSorted(ranks, rank);
      return word.number;
    });
  };

  return {
    /** Adds or replaces a record, given the `searchKey` of its name. */
    put,
    remove,

    /** The ids that match typed text, best first. */
    search(query, limit) {
      const terms = readTerms(query, vocabulary, triesEveryTypo);
      return bestSlots(terms, wordsBySlot, limit).map(slot => idsBySlot[slot]);
    },
  };
};
