import { insertSorted } from './sortedNumbers.js';

// A score is one number, lowest best: the cost of the match, then the name's length, then its slot.
const SLOTS = 2 ** 22;
const LENGTHS = 2 ** 8;
const PER_COST = SLOTS * LENGTHS;

/** How much a name's key weighs in the ranking. Shorter names come first among equal matches. */
export const weightOf = key => Math.min(key.length, LENGTHS - 1);

/** A name's place among names that match equally well. */
export const rankOf = (key, slot) => weightOf(key) * SLOTS + slot;

/** The slot that a rank or a score was made from. */
export const slotOf = rank => rank % SLOTS;

/** Each term in turn takes the name's cheapest free word. 0 if a term is left without one. */
const matchCost = (words, terms) => {
  const taken = [];
  let total = 0;
  for (let term = 0; term < terms.length; term += 1) {
    const { costs } = terms[term];
    let cheapest = 0;
    let chosen = -1;
    for (let at = 0; at < words.length; at += 1) {
      const cost = costs[words[at]];
      if (cost && (!cheapest || cost < cheapest) && !taken.includes(at)) {
        cheapest = cost;
        chosen = at;
      }
    }
    if (!cheapest) return 0;
    taken.push(chosen);
    total += cheapest;
  }
  return total;
};

/**
 * The slots of the best names. It walks the lists of the rarest term, which are in rank order, and
 * leaves each as soon as nothing further down could make the results.
 */
export const bestSlots = (terms, wordsBySlot, limit) => {
  if (terms.length === 0 || terms.some(term => term.size === 0)) return [];
  const longestFirst = [...terms].sort((a, b) => b.text.length - a.text.length);
  const [rarest, ...others] = [...terms].sort((a, b) => a.size - b.size);
  const leastOfOthers = others.reduce((sum, term) => sum + term.sources[0].cost, 0);
  const sieve = (others[0] ?? rarest).costs;
  const scores = [];
  let cutoff = Infinity;

  for (const source of rarest.sources) {
    const { ranks } = source;
    const floor = (source.cost + leastOfOthers) * PER_COST;
    for (let at = 0; at < ranks.length && floor + ranks[at] < cutoff; at += 1) {
      const words = wordsBySlot[ranks[at] & (SLOTS - 1)];
      // Most names fail on the next rarest term, and this is the cheap way to find that out.
      let next = words.length - 1;
      while (next >= 0 && sieve[words[next]] === 0) next -= 1;
      const cost = next < 0 ? 0 : matchCost(words, longestFirst);
      if (cost === 0) continue;

      insertSorted(scores, cost * PER_COST + ranks[at]);
      if (scores.length > limit) scores.pop();
      if (scores.length === limit) cutoff = scores[limit - 1];
    }
  }
  return scores.map(slotOf);
};
