// One Cyrillic letter is two in a key, so slipping on it is still one typo.
const PAIRS = ['sh', 'ch', 'ph', 'ia', 'iu'];
const PAIRING_LETTERS = [...'cehosty'];

/** The letters that `text` may be read as starting with: one character, and a pair if it is one. */
const firstLetters = text => {
  const pair = text.slice(0, 2);
  if (PAIRS.includes(pair)) return [text[0], pair];
  return text ? [text[0]] : [];
};

/**
 * The `prefixes` that are one typo away from `text`: a letter missing, added, wrong, or swapped with
 * the next. Only letters that continue a prefix are tried, so the cost follows the text alone.
 */
export const spellingsNear = (text, prefixes) => {
  const spellings = [];
  const keep = spelling => prefixes.has(spelling) && spellings.push(spelling);
  for (let at = 0; at <= text.length && prefixes.has(text.slice(0, at)); at += 1) {
    const head = text.slice(0, at);
    const rest = text.slice(at);
    const tails = [rest];

    firstLetters(rest).forEach(letter => {
      const tail = rest.slice(letter.length);
      tails.push(tail);
      keep(head + tail);
      firstLetters(tail).forEach(next => keep(head + next + letter + tail.slice(next.length)));
    });
    const keepWithTails = start => {
      for (let tail = 0; tail < tails.length; tail += 1) keep(start + tails[tail]);
    };
    const { nextLetters } = prefixes.get(head);
    for (let next = 0; next < nextLetters.length; next += 1)
      keepWithTails(head + nextLetters[next]);
    PAIRS.forEach(pair => nextLetters.includes(pair[0]) && keepWithTails(head + pair));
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
