import { UNITS, standardUnit } from '../../domain/quantity.js';

const LAST_WORD = /(?<!\p{L})\p{L}+\.?$/u;

/** Takes the unit off the end of "5 шт." or "Qty kg": `{ rest, unit? }`. */
export const splitUnit = text => {
  const word = LAST_WORD.exec(text);
  const unit = word && standardUnit(word[0]);
  return UNITS.includes(unit) ? { rest: text.slice(0, word.index).trim(), unit } : { rest: text };
};
