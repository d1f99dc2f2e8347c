import { bestSlots, rankOf, slotOf } from './ranking.js';
import { createQueryReader } from './readings.js';
import { insertSorted, removeSorted } from './sortedNumbers.js';
import { createVocabulary } from './vocabulary.js';

/**
 * Finds names as they are typed: by the starts of their words, in any order, script and keyboard
 * layout, joined or split, with another ending or one typo in each longer word. What is slow or
 * far-fetched is tried only if nothing else is found. An index `ofPeople` has no such last resort,
 * so that whether text finds a name does not depend on the other names; it also keeps endings, as
 * Karimov is not Karim.
 */
export const createWordIndex = ({ ofPeople = false } = {}) => {
  const vocabulary = createVocabulary();
  const reader = createQueryReader(vocabulary, ofPeople);
  const ranksById = new Map();
  const idsBySlot = [];
  const wordsBySlot = [];
  const freeSlots = [];

  const remove = id => {
    reader.forget();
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
    wordsBySlot[slot] = vocabulary.learn(key).map(({ lists, number }) => {
      for (let at = 0; at < lists.length; at += 1) insertSorted(lists[at], rank);
      return number;
    });
  };

  return {
    /** Adds or replaces a record, given the `searchKey` of its name. */
    put,
    remove,

    /** The ids that match typed text, best first. */
    search(query, limit) {
      const readings = reader.read(query);
      let slots = bestSlots(readings.likely, wordsBySlot, limit);
      if (slots.length === 0 && !ofPeople)
        slots = bestSlots(readings.farFetched(), wordsBySlot, limit);
      return slots.map(slot => idsBySlot[slot]);
    },
  };
};
