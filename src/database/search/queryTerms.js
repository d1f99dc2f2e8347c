import { searchKey, unfinishedKey } from '../../../domain/searchKey.js';
import { spellingsNear } from './typos.js';

/** What it costs a name to match a typed word in each way. The cheapest names come first. */
export const COST = { exact: 1, prefix: 2, unfinished: 3, typo: 4, typoInPrefix: 5 };

const MAX_QUERY_LENGTH = 200;
const MAX_TERMS = 10;
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_PREFIX_WITH_TYPO = 5;

const createTerm = (text, unfinished, { words, byText, byPrefix }) => {
  const term = { text, costs: new Uint8Array(words.length), sources: [], size: 0 };

  const addSource = (cost, ranks) => {
    if (ranks.length === 0) return;
    term.sources.push({ cost, ranks });
    term.size += ranks.length;
  };
  const addWord = (cost, word) => {
    if (!word || term.costs[word.number]) return;
    term.costs[word.number] = cost;
    addSource(cost, word.ranks);
  };
  const addBranch = (cost, branch) => {
    if (!branch) return;
    if (!branch.ranks) {
      for (const word of branch.words) addWord(cost, word);
      return;
    }
    for (const word of branch.words) term.costs[word.number] ||= cost;
    addSource(cost, branch.ranks);
  };

  // Cheapest first: a word keeps the first cost that it is given.
  addWord(COST.exact, byText.get(text));
  addBranch(COST.prefix, byPrefix.get(text));
  if (unfinished) addBranch(COST.unfinished, byPrefix.get(unfinished));

  // A wrong digit is another model or size, not a typo.
  if (text.length >= SHORTEST_WITH_TYPO && !/^\d/.test(text)) {
    const spellings = spellingsNear(text, byPrefix).filter(spelling => byPrefix.has(spelling));
    for (const spelling of spellings) addWord(COST.typo, byText.get(spelling));
    if (text.length >= SHORTEST_PREFIX_WITH_TYPO) {
      for (const spelling of spellings) addBranch(COST.typoInPrefix, byPrefix.get(spelling));
    }
  }
  return term;
};

/**
 * A term for each typed word. `costs` gives its cost by word number (0 for no match), `sources`
 * are the lists of names that match it, cheapest first, and `size` is their total length.
 */
export const readTerms = (query, vocabulary) => {
  const typed = query.slice(0, MAX_QUERY_LENGTH);
  const texts = searchKey(typed).split(' ').filter(Boolean);
  const unfinished = unfinishedKey(typed)?.split(' ').pop();
  return texts
    .slice(0, MAX_TERMS)
    .map((text, at) => createTerm(text, at === texts.length - 1 ? unfinished : null, vocabulary));
};
