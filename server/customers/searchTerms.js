import { toE164 } from '../../domain/phone.js';
import { searchKey } from '../../domain/searchKey.js';

const MAX_QUERY_WORDS = 5;
const MAX_WORD_LENGTH = 40;
const MIN_PHONE_DIGITS = 4;
const COUNTRY_CODE = '998';
const PHONE_QUERY = /^[\d\s()+-]+$/;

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

/** The term of a search that is a phone or a part of one, or else null. */
export const phoneTermIn = text => {
  if (!PHONE_QUERY.test(text)) return null;
  const digits = (toE164(text) ?? text).replace(/\D/g, '');
  return digits.length >= MIN_PHONE_DIGITS ? phoneTerm(digits) : null;
};

/** The terms that a customer must all have for a search to find them. */
export const termsIn = text => {
  const phone = phoneTermIn(text);
  return phone ? [phone] : wordsIn(text).slice(0, MAX_QUERY_WORDS);
};
