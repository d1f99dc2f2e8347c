/** Raise this when `searchKey` changes, so that stored keys are made again. */
export const SEARCH_KEY_VERSION = 1;

// prettier-ignore
const LATIN_OF = {
  а: 'a', б: 'b', в: 'v', г: 'g', д: 'd', е: 'e', ё: 'yo', ж: 'j', з: 'z', и: 'i', й: 'y',
  к: 'k', л: 'l', м: 'm', н: 'n', о: 'o', п: 'p', р: 'r', с: 's', т: 't', у: 'u', ф: 'f',
  х: 'h', ц: 'ts', ч: 'ch', ш: 'sh', щ: 'sh', ъ: '', ы: 'i', ь: '', э: 'e', ю: 'yu', я: 'ya',
  ў: 'o', қ: 'k', ғ: 'g', ҳ: 'h', ә: 'a', ң: 'n', ө: 'o', ү: 'u', і: 'i',
  ç: 'ch', ş: 'sh', ı: 'i', '×': 'x',
};

// Where letters share a spelling, the first above wins.
const CYRILLIC_OF = Object.fromEntries(
  Object.entries(LATIN_OF)
    .map(([cyrillic, latin]) => [latin, cyrillic])
    .reverse()
);

// Spellings of one sound that people swap freely, each folded to one of them. The order matters.
const SAME_SOUND = [
  [/sh?ch/g, 'sh'],
  [/c(?=[ei])/g, 's'],
  [/c?ck?(?!h)|q/g, 'k'],
  [/kh|ks(?!h)|x/g, 'h'],
  [/d?zh|dj/g, 'j'],
  [/ts(?!h)/g, 's'],
  [/y+[oe]/g, 'e'],
  [/i?y+i?/g, 'i'],
  [/f/g, 'ph'],
  [/w/g, 'v'],
];
const ANY_SAME_SOUND = new RegExp(SAME_SOUND.map(([from]) => from.source).join('|'));

// Apostrophes, and what a paste brings unseen: soft hyphens and marks of no width.
const WITHIN_A_WORD = /['`´‘’‛′ʹʻʼʽˈˊˋ＇\u00ad\u200b-\u200f\u2060\ufeff]/g;
const NOT_ASCII = /[^ -~]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const WORD = /[a-z\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+|\d+(?:\.\d+)?/g;

const latinLetter = letter => LATIN_OF[letter] ?? letter.normalize('NFD').replace(ACCENTS, '');
const lowered = text => text.replace(WITHIN_A_WORD, '').normalize('NFKC').toLowerCase();
const wordsIn = text => text.replace(/,/g, '.').match(WORD) ?? [];

/** The words of a text in lower case, each in its own script. Digits are words of their own. */
export const typedWords = text => wordsIn(lowered(text).replace(/×/g, 'x'));

/** Lower-case text in Latin letters, as spelled. */
export const inLatin = text => text.replace(NOT_ASCII, latinLetter);

/** A Latin word as Russian would spell it, near enough to tell its ending. */
export const inCyrillic = word =>
  word.replace(/[cs]h|y[aou]|./g, sound => CYRILLIC_OF[sound] ?? sound);

/** Gives every spelling of a sound in Latin text the same letters. */
export const foldSounds = latin =>
  ANY_SAME_SOUND.test(latin)
    ? SAME_SOUND.reduce((text, pair) => text.replace(pair[0], pair[1]), latin)
    : latin;

/**
 * The words of a name or query in a spelling that is the same whatever the case, apostrophe or
 * script. It is for comparing, not for showing.
 */
export const searchKey = text => foldSounds(wordsIn(inLatin(lowered(text))).join(' '));
