import { NO_BREAK_SPACE, groupDigits } from './format.js';
import { MAX_AMOUNT, MAX_QTY, MAX_RATE } from './limits.js';
import { DECIMALS, convert, isWorthLess } from './money.js';
import { isMeasured } from './quantity.js';

// Every reader here answers `{ value }`, or `{ reason }` with one of:
// empty, notANumber, negative, ambiguous, tooManyDecimals, wholeOnly, tooLarge, zero.

const MAX_TYPED_LENGTH = 40;
const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

/** `1,250` and `1.250`: one mark, which may group thousands or start the decimals. */
const TWO_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

const splitDigits = (text, twoWay) => {
  const grouped = twoWay === 'decimal' && TWO_WAY.test(text) ? null : GROUPED.exec(text);
  if (grouped) return [grouped[1].replace(/\D/g, ''), grouped[3] ?? ''];
  const plain = PLAIN.exec(text);
  return plain && /\d/.test(text) ? [plain[1], plain[2] ?? ''] : null;
};

/** Reads text as a count of its last decimal place: `12,5` with 2 decimals is 1250. */
const readScaled = (typed, { decimals, max, twoWay }) => {
  const text = typed.trim().replace(/\s+/g, ' ');
  if (!text) return { reason: 'empty' };
  if (text.length > MAX_TYPED_LENGTH) return { reason: 'tooLarge' };
  if (/^[-−–] ?[\d.,]/.test(text)) return { reason: 'negative' };
  if (twoWay === 'refuse' && TWO_WAY.test(text)) return { reason: 'ambiguous' };
  const digits = splitDigits(text, twoWay);
  if (!digits) return { reason: 'notANumber' };
  const [whole, written] = digits;
  const fraction = written.replace(/0+$/, '');
  if (fraction.length > decimals) return { reason: decimals ? 'tooManyDecimals' : 'wholeOnly' };
  // `1250.000` so'm is as likely a million and a quarter with a mark left out.
  if (twoWay === 'group' && written.length === 3) return { reason: 'ambiguous' };
  const value = Number(whole + fraction.padEnd(decimals, '0'));
  return value > max ? { reason: 'tooLarge' } : { value };
};

const readDecimal = (text, { decimals, max, twoWay }) => {
  const scale = 10 ** decimals;
  const read = readScaled(text, { decimals, max: max * scale, twoWay });
  return read.reason ? read : { value: read.value / scale };
};

const aboveZero = read => (read.value === 0 ? { reason: 'zero' } : read);

/** A typed amount, as so'm or cents. So'm have no decimals, so `100,000` is a hundred thousand. */
export const readAmount = (text, currency) =>
  readScaled(text, {
    decimals: DECIMALS[currency],
    max: MAX_AMOUNT,
    twoWay: currency === 'UZS' ? 'group' : 'refuse',
  });

/** Hardly anything costs fewer so'm, so a smaller number that moves to a dollar field meant dollars. */
const LEAST_LIKELY_SOM = 1000;

/**
 * Reads in the currency `to` the text that was typed in `from`. If it may still mean `from`, the
 * answer has no value: it is `{ was: { amount, currency }, choices }`, the choices being its worth at
 * `rate` and the same number, as far as they exist.
 */
export const rereadAmount = (text, from, to, rate) => {
  const reading = readAmount(text, to);
  const { value: amount } = readAmount(text, from);
  if (from === to || !amount || (from === 'UZS' && amount < LEAST_LIKELY_SOM)) return reading;
  const was = { amount, currency: from };
  const converts = rate && isWorthLess(was, { amount: MAX_AMOUNT, currency: to }, rate);
  const choices = [converts && convert(amount, from, to, rate), reading.value].filter(Boolean);
  return { was, choices: [...new Set(choices)] };
};

/**
 * An amount that is being typed, with the digits that it starts with in groups of three, and where
 * its caret then stands. Marks and spaces that the user typed stay, for `readAmount` to judge.
 */
export const groupTyped = (typed, caret = typed.length) => {
  if (typed.length > MAX_TYPED_LENGTH) return { text: typed, caret };
  const bare = text => text.split(NO_BREAK_SPACE).join('');
  const text = bare(typed).replace(/^[1-9]\d*/, groupDigits);
  const charactersBefore = bare(typed.slice(0, caret)).length;
  let position = 0;
  while (bare(text.slice(0, position)).length < charactersBefore) position += 1;
  return { text, caret: position };
};

/**
 * A typed quantity. On a keypad `1.250` kg is a scale's reading; in a file (`fromFile`) it may as
 * well be 1250, and is refused.
 */
export const readQuantity = (text, unit, { allowZero = false, fromFile = false } = {}) => {
  const measured = isMeasured(unit);
  const read = readDecimal(text, {
    decimals: measured ? 3 : 0,
    max: MAX_QTY,
    twoWay: measured && !fromFile ? 'decimal' : 'refuse',
  });
  return allowZero ? read : aboveZero(read);
};

/** A typed rate, in so'm a dollar. */
export const readRate = text =>
  aboveZero(readDecimal(text, { decimals: 2, max: MAX_RATE, twoWay: 'group' }));

/** A typed percentage, from 0 to `max`. */
export const readPercent = (text, max) =>
  readDecimal(text.replace(/%\s*$/, ''), { decimals: 2, max, twoWay: 'refuse' });
