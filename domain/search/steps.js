import { inOtherLayout } from '../keyboardLayout.js';
import { inLatin, typedWords } from '../searchKey.js';
import { cyrillicTwin, latinTwin } from './lookAlikes.js';
import { lenientTerm, strictTerm, wordSpelled } from './queryTerms.js';
import { splitsApart, splitsSideBySide } from './splits.js';
import { isNumber } from './vocabulary.js';

// People do not break words, or set the keyboard, as a name's author did. A step is one way to take
// the typed words `from` one place `to` another as `terms`. Its `penalty` puts its matches after
// those of the words as they stand.

const PENALTY = { regrouped: 1, otherLetters: 5 };
export const MAX_WORDS = 10;
const MOST_JOINED = 3;
// Anything less means something in the other layout just by chance.
const TELLS_ITS_LAYOUT = /\D{3}|[а-я]\d{2}/i;

const matchesSomething = ({ terms }) => terms.length > 0 && terms.every(term => term.size > 0);

const wordsOf = text =>
  typedWords(text)
    .slice(0, MAX_WORDS)
    .map(typed => wordSpelled(inLatin(typed), typed))
    .filter(word => word.latin);

const regrouped = (from, to, terms) => ({ from, to, terms, penalty: PENALTY.regrouped });

const respelled = (from, to, text, vocabulary, termOf = strictTerm) => {
  const terms = wordsOf(text).map(word => termOf(word, vocabulary));
  return { from, to, terms, penalty: PENALTY.otherLetters };
};

const likelySteps = (word, at, vocabulary, ofPeople) => {
  const terms = [lenientTerm(word, vocabulary, ofPeople)];
  const splits = isNumber(word.latin) ? [] : splitsSideBySide(word.latin, vocabulary, 2);
  return splits
    .map(split => regrouped(at, at + 1, split))
    .concat({ from: at, to: at + 1, terms, penalty: 0 });
};

const farFetchedSteps = ({ typed, latin }, at, vocabulary) =>
  splitsSideBySide(latin, vocabulary, 1)
    .concat(splitsSideBySide(latinTwin(typed), vocabulary, 1), splitsApart(latin, vocabulary))
    .map(split => regrouped(at, at + 1, split))
    .concat(respelled(at, at + 1, cyrillicTwin(typed), vocabulary));

/** Reads what stands between two spaces: its `words`, and its `likely` and `farFetched()` steps. */
export const readChunk = (text, vocabulary, ofPeople) => {
  const words = wordsOf(text);
  const stepsOf = (stepsOfWord, termInOtherLayout) => {
    const steps = words.flatMap((word, at) => stepsOfWord(word, at, vocabulary, ofPeople));
    const other = termInOtherLayout && words.length > 0 ? inOtherLayout(text) : text;
    if (other !== text)
      steps.push(respelled(0, words.length, other, vocabulary, termInOtherLayout));
    return steps.filter(matchesSomething);
  };
  let farFetched;
  return {
    words,
    likely: stepsOf(likelySteps, TELLS_ITS_LAYOUT.test(text) && strictTerm),
    farFetched: () => (farFetched ??= stepsOf(farFetchedSteps, lenientTerm)),
  };
};

/** The steps that take neighbouring words, or neighbouring numbers, as one. */
export const joiningSteps = (words, vocabulary) => {
  const steps = [];
  words.forEach(({ latin: first }, from) => {
    let latin = first;
    for (let at = from + 1; at < Math.min(from + MOST_JOINED, words.length); at += 1) {
      if (isNumber(words[at].latin) !== isNumber(first)) break;
      latin += words[at].latin;
      steps.push(regrouped(from, at + 1, [strictTerm(wordSpelled(latin), vocabulary)]));
    }
  });
  return steps.filter(matchesSomething);
};
