import { foldSounds } from '../searchKey.js';
import { withOtherEndings } from './endings.js';
import { latinTwin } from './lookAlikes.js';
import { EXACT } from './ranking.js';
import { pairsMended, spellingsNear } from './typos.js';
import { isNumber } from './vocabulary.js';

// A term is what one typed word matches. `costs` gives its cost by word number (0 for no match),
// `sources` are the lists of names that match it, cheapest first, and `size` is their total length.

/** What it costs a name to match a typed word in each way. The cheapest names come first. */
const COST = {
  exact: EXACT,
  lookAlike: 2,
  prefix: 3,
  unfinished: 5,
  ending: 6,
  typo: 7,
  typoInPrefix: 9,
};

const SHORTEST_WITH_TYPO = 4;
const SHORTEST_PREFIX_WITH_TYPO = 5;

// A word cut short may end in half of a pair that folds differently: "oc" on the way to "ochoq".
const PAIRED_WITH = { c: 'h', k: 'h', z: 'h', t: 's', d: 'j', y: 'e' };

/** A word of a query: in `latin` letters, as it was `typed`, and as its `key`. */
export const wordSpelled = (latin, typed = latin) => ({ latin, typed, key: foldSounds(latin) });

// Most terms of the less likely readings match nothing, and need no table.
const costsOf = term => (term.costs ??= new Uint8Array(term.wordCount));

const addSource = (term, cost, ranks) => {
  if (ranks.length === 0) return;
  term.sources.push({ cost, ranks });
  term.size += ranks.length;
};

const addWord = (term, cost, word) => {
  if (!word || costsOf(term)[word.number]) return;
  term.costs[word.number] = cost;
  addSource(term, cost, word.ranks);
};

const addBranch = (term, cost, branch) => {
  if (!branch) return;
  const { words, ranks } = branch;
  if (!ranks) {
    words.forEach(word => addWord(term, cost, word));
    return;
  }
  const costs = costsOf(term);
  for (let at = 0; at < words.length; at += 1) costs[words[at].number] ||= cost;
  addSource(term, cost, ranks);
};

const addTypos = (term, { latin, key }, { byText, byPrefix }, triesEveryTypo) => {
  const add = spellings => {
    const known = spellings.filter(spelling => byPrefix.has(spelling));
    known.forEach(spelling => addWord(term, COST.typo, byText.get(spelling)));
    if (latin.length < SHORTEST_PREFIX_WITH_TYPO) return;
    known.forEach(spelling => addBranch(term, COST.typoInPrefix, byPrefix.get(spelling)));
  };
  const near = spellingsNear(key, byPrefix);
  const mended = () => foldSounds(pairsMended(latin).join(' ')).split(' ');
  add(triesEveryTypo ? near.concat(mended()) : near);
  if (term.size === 0 && !triesEveryTypo) add(mended());
};

/** The term of just this word of the vocabulary, which must stand right before any `next` term. */
export const wholeWordTerm = (key, vocabulary, next = null) => {
  const term = {
    text: key,
    wordCount: vocabulary.words.length,
    costs: null,
    sources: [],
    size: 0,
    next,
  };
  addWord(term, COST.exact, vocabulary.byText.get(key));
  return term;
};

/** The term of the words that a typed word is, looks like or begins. */
export const strictTerm = ({ typed, latin, key }, vocabulary) => {
  const { byText, byPrefix } = vocabulary;
  // Cheapest first: a word keeps the first cost that it is given.
  const term = wholeWordTerm(key, vocabulary);
  const twin = typed !== latin && latinTwin(typed);
  if (twin) addWord(term, COST.lookAlike, byText.get(foldSounds(twin)));
  addBranch(term, COST.prefix, byPrefix.get(key));
  const next = PAIRED_WITH[latin[latin.length - 1]];
  if (next) addBranch(term, COST.unfinished, byPrefix.get(foldSounds(latin + next)));
  return term;
};

/** A `strictTerm` that also takes a typo, and another ending unless the names are `ofPeople`. */
export const lenientTerm = (word, vocabulary, ofPeople) => {
  const term = strictTerm(word, vocabulary);
  // A wrong digit is another model or size, not a typo.
  if (word.latin.length < SHORTEST_WITH_TYPO || isNumber(word.latin)) return term;
  if (!ofPeople) {
    withOtherEndings(word, vocabulary.byPrefix).forEach(other => addWord(term, COST.ending, other));
  }
  addTypos(term, word, vocabulary, ofPeople);
  return term;
};
