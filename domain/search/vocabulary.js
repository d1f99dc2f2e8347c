// Prefixes this short start too many words to merge at each keystroke, so they list their names.
const LISTED_PREFIX = 2;

/** Whether a word of a key is of digits. */
export const isNumber = word => word[0] <= '9';

/**
 * The distinct words of all names, reachable by any prefix. A word has a small `number`, the `ranks`
 * of the names that hold it, and `lists`: every array in which such a name belongs. Its `followers`
 * have stood right after it, and would run into it if typed with no space.
 */
export const createVocabulary = () => {
  const words = [];
  const byText = new Map();
  const root = { words: [], ranks: null, nextLetters: '' };
  const byPrefix = new Map([['', root]]);

  const add = text => {
    const ranks = [];
    const word = {
      text,
      isNumber: isNumber(text),
      number: words.length,
      ranks,
      lists: [ranks],
      followers: null,
    };
    let parent = root;
    for (let length = 1; length <= text.length; length += 1) {
      const prefix = text.slice(0, length);
      let branch = byPrefix.get(prefix);
      if (!branch) {
        branch = { words: [], ranks: length <= LISTED_PREFIX ? [] : null, nextLetters: '' };
        byPrefix.set(prefix, branch);
        parent.nextLetters += text[length - 1];
      }
      branch.words.push(word);
      if (branch.ranks) word.lists.push(branch.ranks);
      parent = branch;
    }
    words.push(word);
    byText.set(text, word);
    return word;
  };

  /** The words of a name's key, which are learned if they are new. */
  const learn = key => {
    let before = null;
    return key.split(' ').map(text => {
      const word = byText.get(text) ?? add(text);
      if (before?.isNumber === word.isNumber) (before.followers ??= new Set()).add(word);
      before = word;
      return word;
    });
  };

  return { words, byText, byPrefix, learn };
};
