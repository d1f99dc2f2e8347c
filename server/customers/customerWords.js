import { toE164 } from '../../domain/phone.js';
import { searchKey } from '../../domain/searchKey.js';

const MAX_QUERY_WORDS = 5;
const MAX_WORD_LENGTH = 40;
const MIN_PHONE_DIGITS = 4;
const PHONE_QUERY = /^[\d\s()+-]+$/;
const AFTER_ANY_LETTER = '\uffff';

// Marked, so that a short number, such as a contract's, never matches a phone by accident.
const phoneWord = digits => `+${digits}`;

const nameWords = text =>
  searchKey(text)
    .split(' ')
    .filter(Boolean)
    .map(word => word.slice(0, MAX_WORD_LENGTH));

/** A phone is found by its start, with or without the country and operator, or by its last four. */
const phoneWords = phone =>
  phone ? [0, -9, -7, -4].map(start => phoneWord(phone.slice(1).slice(start))) : [];

const wordsOf = customer =>
  new Set(customer ? [...nameWords(customer.name), ...phoneWords(customer.phone)] : []);

/** Keeps the words that find a customer in step with their name and phone. */
export const indexCustomer = async (store, customer, before) => {
  const [words, oldWords] = [wordsOf(customer), wordsOf(before)];
  const customerId = customer.id;
  for (const word of oldWords) {
    if (!words.has(word)) await store.remove('customerWords', { word, customerId });
  }
  for (const word of words) {
    if (!oldWords.has(word)) await store.insert('customerWords', { word, customerId });
  }
};

const havingWords = (store, prefixes) =>
  prefixes
    .map(prefix =>
      store
        .from('customerWords')
        .select('customerId')
        .where('word', '>=', prefix)
        .where('word', '<', prefix + AFTER_ANY_LETTER)
    )
    .reduce((found, next) => found.intersect(next));

/** A subquery of the ids of customers whose phone `text` finds, or null if it is no phone. */
export const customersByPhone = (store, text) => {
  const digits = (toE164(text) ?? text).replace(/\D/g, '');
  const isPhone = PHONE_QUERY.test(text) && digits.length >= MIN_PHONE_DIGITS;
  return isPhone ? havingWords(store, [phoneWord(digits)]) : null;
};

/** A subquery of the ids of customers that `text` finds, by phone or by the starts of words. */
export const customersMatching = (store, text) => {
  const words = nameWords(text).slice(0, MAX_QUERY_WORDS);
  return (
    customersByPhone(store, text) ??
    havingWords(store, words.length > 0 ? words : [AFTER_ANY_LETTER])
  );
};
