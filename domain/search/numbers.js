import { readScan, serialKey } from '../codes.js';
import { toE164 } from '../phone.js';

// How typed text is read as a document's number, a phone number or a code.

/** The fewest characters that find a phone or a code by a part of it. */
export const TAIL_LENGTH = 4;

const COUNTRY_CODE = '998';
const NATIONAL_LENGTH = 9;
const WITHOUT_OPERATOR_LENGTH = 7;
const PHONE_LIKE = /^[\d\s()+.-]+$/;
const NUMBER = /^\s*([#№]?)\s*(\d{1,15})\s*$/;

/** The sale's or contract's number that text names, as `12`, `#12` or `№ 12`, or null. */
export const numberIn = text => (NUMBER.test(text) ? Number(NUMBER.exec(text)[2]) : null);

/**
 * The `digits` in text that is a phone number or a part of one, and whether it `matches` a stored
 * number: by its end, or by its start with or without the country and the operator. Else null.
 */
export const phoneSearch = text => {
  const typed = text.replace(/\D/g, '');
  if (!PHONE_LIKE.test(text) || typed.length < TAIL_LENGTH) return null;
  // A whole number may be typed with a dialling prefix, such as 00, that is not stored.
  const digits = (typed.length > NATIONAL_LENGTH && toE164(text)?.slice(1)) || typed;
  const startsAt = (phone, place) => phone.slice(place).startsWith(digits);
  // The country does not count: 9989 is the number of a sale, and would find nearly everyone.
  const isMostlyCountry =
    digits.startsWith(COUNTRY_CODE) && digits.length < COUNTRY_CODE.length + TAIL_LENGTH;
  const matches = phone =>
    Boolean(phone?.includes(digits)) &&
    (phone.endsWith(digits) ||
      startsAt(phone, -WITHOUT_OPERATOR_LENGTH) ||
      startsAt(phone, -NATIONAL_LENGTH) ||
      (!isMostlyCountry && startsAt(phone, 1)));
  return { digits, matches };
};

/** One key for every way to write a sale's reference. */
export const referenceKey = text => text.replace(/[\s#-]/g, '').toUpperCase();

/** The last characters of a key, under which indexes file it. */
export const tailOf = key => Array.from(key).slice(-TAIL_LENGTH).join('');

/**
 * Text as a search of serials and references. It `matches` a key that is one of its `wholes`, or
 * ends in one of its `endings`. Every ending is also a whole.
 */
export const codeSearch = text => {
  const { serial: meant, serialKeys } = readScan(text);
  const keys = [text, meant].flatMap(code => [serialKey(code), referenceKey(code)]);
  const typed = [...new Set(keys)].filter(Boolean);
  const wholes = [...new Set([...typed, ...serialKeys])];
  // "#1234" is a number, and not the end of an IMEI.
  const isMarkedNumber = Boolean(NUMBER.exec(text)?.[1]);
  const endings = isMarkedNumber ? [] : typed.filter(key => Array.from(key).length >= TAIL_LENGTH);
  const matches = key => wholes.includes(key) || endings.some(ending => key.endsWith(ending));
  return { wholes, endings, matches };
};
