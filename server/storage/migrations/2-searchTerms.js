// The rules of search as they were in release 0.2.0, for its migration. They must never change.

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

const searchKey = text => {
  const lower = text.replace(APOSTROPHES, '').normalize('NFKC').toLowerCase();
  const words = lower.replace(NOT_ASCII, latinLetter).replace(/,/g, '.').match(WORD) ?? [];
  return SAME_SOUND.reduce((key, [from, to]) => key.replace(from, to), words.join(' '));
};

const MAX_WORD_LENGTH = 40;
const MIN_PHONE_DIGITS = 4;
const COUNTRY_CODE = '998';

// Marked, so that a short number, such as a contract's, never matches a phone by accident.
const phoneTerm = digits => `+${digits}`;

const wordsIn = text =>
  searchKey(text)
    .split(' ')
    .filter(Boolean)
    .map(word => word.slice(0, MAX_WORD_LENGTH));

const startsOf = (word, shortest) =>
  Array.from(word, (_, at) => word.slice(0, at + 1)).slice(shortest - 1);

/** A phone is found by its start, with or without the country and operator, or by its last four. */
const phoneTerms = phone => {
  const digits = phone.slice(1);
  // The country does not count: 9989 is the number of a sale, and would find nearly everyone.
  const uncounted = digits.startsWith(COUNTRY_CODE) ? COUNTRY_CODE.length : 0;
  return [
    ...startsOf(digits, uncounted + MIN_PHONE_DIGITS),
    ...[-9, -7, -4].flatMap(start => startsOf(digits.slice(start), MIN_PHONE_DIGITS)),
  ].map(phoneTerm);
};

/** Every term that finds a customer: each start of a word of their name, or of their phone. */
export const termsOfCustomer = ({ name, phone }) =>
  new Set([
    ...wordsIn(name).flatMap(word => startsOf(word, 1)),
    ...(phone ? phoneTerms(phone) : []),
  ]);
