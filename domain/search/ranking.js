import { insertSorted } from './sortedNumbers.js';

// A score is one number, lowest best: the cost of the match, then the name's length, then its slot.
const SLOTS = 2 ** 22;
const LENGTHS = 2 ** 8;
const PER_COST = SLOTS * LENGTHS;

/** What a word costs that is just as typed. Only what is above it counts, as readings differ in length. */
export const EXACT = 1;

/** How much a name's key weighs in the ranking. Shorter names come first among equal matches. */
export const weightOf = key => Math.min(key.length, LENGTHS - 1);

/** A name's place among names that match equally well. */
export const rankOf = (key, slot) => weightOf(key) * SLOTS + slot;

/** The slot that a rank or a score was made from. */
export const slotOf = rank => rank % SLOTS;

// The places in a name that earlier terms took. One array serves every name, as Hermes is slow to make them.
const taken = [];

/** Each term in turn takes the name's cheapest free word. 0 if a term is left without one. */
const matchCost = (words, terms) => {
  let total = 0;
  for (let term = 0; term < terms.length; term += 1) {
    const { costs } = terms[term];
    let cheapest = 0;
    let chosen = -1;
    for (let at = 0; at < words.length; at += 1) {
      const cost = costs[words[at]];
      if (!cost || (cheapest && cost >= cheapest)) continue;
      let taker = 0;
      while (taker < term && taken[taker] !== at) taker += 1;
      if (taker < term) continue;
      cheapest = cost;
      chosen = at;
    }
    if (!cheapest) return 0;
    taken[term] = chosen;
    total += cheapest;
  }
  return total;
};

/** Whether a word of this term stands right before a word of its `next`. */
const standsBeforeNext = ({ costs, next }, words) =>
  words.some((word, at) => at > 0 && next.costs[word] && costs[words[at - 1]]);

/**
 * A reading's best scores under `worst`. It walks the lists of the rarest term, which are in rank
 * order, and leaves each as soon as nothing further down could make the results.
 */
const bestScores = ({ terms, penalty }, wordsBySlot, limit, worst) => {
  const longestFirst = terms.slice().sort((a, b) => b.text.length - a.text.length);
  const others = terms.slice().sort((a, b) => a.size - b.size);
  const rarest = others.shift();
  const tied = terms.filter(term => term.next);
  const offset = penalty - terms.length * EXACT;
  const leastOfOthers = others.reduce((sum, term) => sum + term.sources[0].cost, offset);
  const sieve = (others[0] ?? rarest).costs;
  const isInOrder = words => tied.every(term => standsBeforeNext(term, words));
  const scores = [];
  const slotBits = SLOTS - 1;
  let cutoff = worst;

  for (const source of rarest.sources) {
    const { ranks } = source;
    const floor = (source.cost + leastOfOthers) * PER_COST;
    for (let at = 0; at < ranks.length && floor + ranks[at] < cutoff; at += 1) {
      const words = wordsBySlot[ranks[at] & slotBits];
      // Most names fail on the next rarest term, and this is the cheap way to find that out.
      let next = words.length - 1;
      while (next >= 0 && sieve[words[next]] === 0) next -= 1;
      const cost = next < 0 ? 0 : matchCost(words, longestFirst);
      if (cost === 0) continue;
      const score = (cost + offset) * PER_COST + ranks[at];
      if (score >= cutoff || (tied.length > 0 && !isInOrder(words))) continue;

      insertSorted(scores, score);
      if (scores.length > limit) scores.pop();
      if (scores.length === limit) cutoff = scores[limit - 1];
    }
  }
  return scores;
};

/** Two lists of scores as one, with each name once, at its better score. */
const merged = (scores, others) => {
  if (scores.length === 0 || others.length === 0) return scores.concat(others);
  const seen = new Set();
  return scores
    .concat(others)
    .sort((a, b) => a - b)
    .filter(score => !seen.has(slotOf(score)) && seen.add(slotOf(score)));
};

/** The slots of the names that best match any of a query's readings. */
export const bestSlots = (readings, wordsBySlot, limit) =>
  readings
    .reduce((best, reading) => {
      const scores = bestScores(reading, wordsBySlot, limit, best[limit - 1] ?? Infinity);
      return merged(best, scores).slice(0, limit);
    }, [])
    .map(slotOf);
