import { foldWords, latinWords } from '../searchKey.js';
import { pairsMended, spellingsNear } from './typos.js';

/** What it costs a name to match a typed word in each way. The cheapest names come first. */
const COST = { exact: 1, prefix: 2, unfinished: 3, typo: 4, typoInPrefix: 5 };

const MAX_QUERY_LENGTH = 200;
const MAX_TERMS = 10;
const SHORTEST_WITH_TYPO = 4;
const SHORTEST_PREFIX_WITH_TYPO = 5;

// A word cut short may end in half of a pair that folds differently: "oc" on the way to "ochoq".
const PAIRED_WITH = { c: 'h', k: 'h', z: 'h', t: 's', d: 'j', y: 'e' };

const createTerm = (typed, { words, byText, byPrefix }, triesEveryTypo) => {
  const text = foldWords([typed]);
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

  const addTypos = spellings => {
    const known = spellings.filter(spelling => byPrefix.has(spelling));
    for (const spelling of known) addWord(COST.typo, byText.get(spelling));
    if (typed.length < SHORTEST_PREFIX_WITH_TYPO) return;
    for (const spelling of known) addBranch(COST.typoInPrefix, byPrefix.get(spelling));
  };

  // Cheapest first: a word keeps the first cost that it is given.
  addWord(COST.exact, byText.get(text));
  addBranch(COST.prefix, byPrefix.get(text));
  const next = PAIRED_WITH[typed[typed.length - 1]];
  if (next) addBranch(COST.unfinished, byPrefix.get(foldWords([typed + next])));

  // A wrong digit is another model or size, not a typo.
  if (typed.length >= SHORTEST_WITH_TYPO && !/^\d/.test(typed)) {
    const near = spellingsNear(text, byPrefix);
    const mended = () => foldWords(pairsMended(typed)).split(' ');
    addTypos(triesEveryTypo ? near.concat(mended()) : near);
    if (term.size === 0 && !triesEveryTypo) addTypos(mended());
  }
  return term;
};

/**
 * A term for each typed word. `costs` gives its cost by word number (0 for no match), `sources`
 * are the lists of names that match it, cheapest first, and `size` is their total length.
 */
export const readTerms = (query, vocabulary, triesEveryTypo) =>
  latinWords(query.slice(0, MAX_QUERY_LENGTH))
    .slice(0, MAX_TERMS)
    .map(typed => createTerm(typed, vocabulary, triesEveryTypo));
