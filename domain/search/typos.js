// One Cyrillic letter is two in a key, so slipping on it is still one typo.
const PAIRS = ['sh', 'ch', 'ph', 'ia', 'iu'];
const LETTERS = [...'abcdeghijklmnoprstuvz', ...PAIRS];
const PAIRING_LETTERS = [...'cehosty'];

/** The letters that `text` may be read as starting with: one character, and a pair if it is one. */
const firstLetters = text => {
  const pair = text.slice(0, 2);
  if (PAIRS.includes(pair)) return [text[0], pair];
  return text ? [text[0]] : [];
};

/**
 * Every spelling one typo away from `text`: a letter missing, added, wrong, or swapped with the
 * next. Only spellings whose start is in `prefixes` are tried, so the cost follows the text alone.
 */
export const spellingsNear = (text, prefixes) => {
  const spellings = [];
  for (let at = 0; at <= text.length; at += 1) {
    const head = text.slice(0, at);
    if (at > 0 && !prefixes.has(head)) break;
    const rest = text.slice(at);
    const tails = [rest];

    for (const letter of firstLetters(rest)) {
      const tail = rest.slice(letter.length);
      tails.push(tail);
      spellings.push(head + tail);
      for (const next of firstLetters(tail)) {
        spellings.push(head + next + letter + tail.slice(next.length));
      }
    }
    for (const letter of LETTERS) {
      const start = head + letter;
      if (prefixes.has(start)) for (const tail of tails) spellings.push(start + tail);
    }
  }
  return spellings;
};

/**
 * A slip inside a pair such as "ch" or "yo" changes how the word folds, and so is more than one
 * typo in its key. These are the unfolded spellings that undo such a slip.
 */
export const pairsMended = typed =>
  typed.split('').flatMap((letter, at) => {
    const head = typed.slice(0, at);
    const tail = typed.slice(at + 1);
    return [
      head + tail,
      head + tail.slice(0, 1) + letter + tail.slice(1),
      ...PAIRING_LETTERS.flatMap(other => [head + other + tail, head + other + letter + tail]),
    ];
  });
