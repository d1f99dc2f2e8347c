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

const APOSTROPHES = /['`´‘’‛′ʹʻʼʽˈˊˋ＇]/g;
const NOT_ASCII = /[^ -~]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const WORD = /[a-z\u00df-\u00f6\u00f8-\u1fff\u3040-\ud7ff]+|\d+(?:\.\d+)?/g;

const latinLetter = letter => LATIN_OF[letter] ?? letter.normalize('NFD').replace(ACCENTS, '');

/** The words of a text in lower-case Latin letters, as spelled. Digits are words of their own. */
export const latinWords = text => {
  const lower = text.replace(APOSTROPHES, '').normalize('NFKC').toLowerCase();
  return lower.replace(NOT_ASCII, latinLetter).replace(/,/g, '.').match(WORD) ?? [];
};

/** Joins Latin words with spaces, and gives every spelling of a sound the same letters. */
export const foldWords = words =>
  SAME_SOUND.reduce((text, [from, to]) => text.replace(from, to), words.join(' '));

/**
 * The words of a name or query in a spelling that is the same whatever the case, apostrophe or
 * script. It is for comparing, not for showing.
 */
export const searchKey = text => foldWords(latinWords(text));
