import { createBacklog } from './backlog.js';
import { readTerms } from './queryTerms.js';
import { bestSlots, rankOf, slotOf, weightOf } from './ranking.js';
import { insertSorted, removeSorted } from './sortedNumbers.js';
import { createVocabulary } from './vocabulary.js';

/**
 * Finds names as they are typed: by the starts of their words, in any order and script, with one
 * typo in each longer word. `onReady` is called when a long backlog has been indexed.
 */
export const createWordIndex = ({ onReady } = {}) => {
  const vocabulary = createVocabulary();
  const ranksById = new Map();
  const idsBySlot = [];
  const wordsBySlot = [];
  const freeSlots = [];

  const unlist = id => {
    const rank = ranksById.get(id);
    if (!ranksById.delete(id)) return;
    for (const number of wordsBySlot[slotOf(rank)]) {
      for (const ranks of vocabulary.words[number].lists) removeSorted(ranks, rank);
    }
    freeSlots.push(slotOf(rank));
  };

  const list = (id, key) => {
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

  // Taking short names first makes a full load append to every list, in rank order.
  const { settle, put, remove, isShort } = createBacklog({
    list,
    unlist,
    weigh: weightOf,
    onReady,
  });

  return {
    /** Adds or replaces a record, given the `searchKey` of its name. */
    put,
    remove,

    /** The ids that match typed text, best first. */
    search(query, limit) {
      settle();
      const terms = readTerms(query, vocabulary);
      return bestSlots(terms, wordsBySlot, limit).map(slot => idsBySlot[slot]);
    },

    isReady: isShort,
  };
};
