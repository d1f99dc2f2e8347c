import { createTailIndex } from './tailIndex.js';
import { createWordIndex } from './wordIndex.js';

const HOME_CODE = /^998/;
const PHONE_LIKE = /^[\d\s()+.-]+$/;

const reversed = text => text.split('').reverse().join('');
const digitsOf = text => text.replace(/\D/g, '');
const nationalDigits = text => digitsOf(text).replace(HOME_CODE, '');

/** Finds customers by name, or by the first or last digits of their phone. */
export const createCustomerIndex = options => {
  const names = createWordIndex(options);
  const phoneEnds = createTailIndex({ ...options, codesOf: phone => [digitsOf(phone)] });
  // A number's start is the tail of the number written backwards.
  const phoneStarts = createTailIndex({
    ...options,
    codesOf: phone => [reversed(nationalDigits(phone))],
  });
  const indexes = [names, phoneEnds, phoneStarts];

  const searchPhones = (query, limit) => {
    const digits = digitsOf(query);
    // 998 may be the country's code, or the start of a number on the 99 network.
    const starts = [nationalDigits(digits), digits].map(reversed);
    return [
      ...phoneEnds.search(digits, limit),
      ...starts.flatMap(start => phoneStarts.search(start, limit)),
    ];
  };

  return {
    /** Adds or replaces a customer, given the `searchKey` of the name and the E.164 phone. */
    put(id, key, phone) {
      names.put(id, key);
      for (const index of [phoneEnds, phoneStarts]) {
        if (phone) index.put(id, phone);
        else index.remove(id);
      }
    },

    remove: id => indexes.forEach(index => index.remove(id)),

    /** The ids that match typed text, best first. */
    search(query, limit) {
      const byPhone = PHONE_LIKE.test(query) ? searchPhones(query, limit) : [];
      return [...new Set([...byPhone, ...names.search(query, limit)])].slice(0, limit);
    },
  };
};
