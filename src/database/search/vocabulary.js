// Prefixes this short start too many words to merge at each keystroke, so they list their names.
const LISTED_PREFIX = 2;

/**
 * The distinct words of all names, reachable by any prefix. A word has a small `number`, the
 * `ranks` of the names that hold it, and `lists`: every array in which such a name belongs.
 */
export const createVocabulary = () => {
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
