import { RuleError } from '../../domain/errors.js';
import { readAmount, readQuantity } from '../../domain/typedNumbers.js';
import { vocabulary } from './columns.js';
import { splitCurrency } from './currencyMarks.js';
import { splitUnit } from './unitMarks.js';

const NUMBER_FAULTS = {
  empty: 'is missing',
  notANumber: 'is not a number',
  negative: 'is below 0',
  ambiguous: 'can be read two ways: say which mark starts the decimals with --decimal-mark',
  tooManyDecimals: 'has too many decimals',
  tooLarge: 'is too large',
};

const SCIENTIFIC = /^\d([.,]\d+)?[eе]\+\d+$|^\d[.,]\d+e\d+$/i;

const yesOrNo = vocabulary({
  yes: ['yes', 'true', '1', 'да', 'ha'],
  no: ['no', 'false', '0', 'нет', "yo'q"],
});

/** A cell as text on one line. A workbook also has numbers, dates and booleans. */
export const textOf = cell =>
  (cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell))
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** Whether a cell holds nothing, or the dash that stands for nothing. */
export const isBlank = cell => /^[-–—]?$/.test(textOf(cell));

/** The fault of one `{ title, value }` cell, naming its column and what it holds. */
export const cellFault = ({ title, value }, cause) => {
  const shown = isBlank(value) ? '' : ` ${JSON.stringify(textOf(value).slice(0, 40))}`;
  return new RuleError('invalid', `${title}${shown} ${cause}`);
};

// Spreadsheets keep digits as text by writing '0123 or ="0123".
const unguarded = value => textOf(value).replace(/^'|^="(.*)"$/, '$1');

// Six decimals drop a formula's floating-point dust, and cannot pass for a group of thousands.
const numberText = value => (typeof value === 'number' ? value.toFixed(6) : unguarded(value));

const withMarkKnown = (text, decimalMark) =>
  text.includes(decimalMark) ? `${text}0` : text.replace(/[.,]/, '');

const readNumber = (cell, text, read, { decimalMark, wholeOnly }) => {
  if (SCIENTIFIC.test(text)) throw cellFault(cell, 'may be rounded. Format the column as Number');
  let result = read(text);
  if (result.reason === 'ambiguous' && decimalMark) result = read(withMarkKnown(text, decimalMark));
  if (result.reason) throw cellFault(cell, { ...NUMBER_FAULTS, wholeOnly }[result.reason]);
  return result.value;
};

/** A price cell in so'm or cents. */
export const readPriceCell = (cell, currency, decimalMark) =>
  readNumber(cell, splitCurrency(numberText(cell.value)).rest, text => readAmount(text, currency), {
    decimalMark,
    wholeOnly: "has decimals, which so'm do not. If it is in dollars, add a Currency column",
  });

/** An opening quantity cell. */
export const readQuantityCell = (cell, unit, decimalMark) =>
  readNumber(
    cell,
    splitUnit(numberText(cell.value)).rest,
    text => readQuantity(text, unit, { allowZero: true, fromFile: true }),
    { decimalMark, wholeOnly: `has decimals, but ${unit} are counted whole` }
  );

/** A currency cell as UZS or USD. */
export const readCurrencyCell = cell => {
  const { rest, currency } = splitCurrency(textOf(cell.value).replace(/\.$/, ''));
  if (!currency || rest) throw cellFault(cell, 'is neither UZS nor USD');
  return currency;
};

/** A yes or no cell. */
export const readFlagCell = cell => {
  const answer = yesOrNo(textOf(cell.value));
  if (!answer) throw cellFault(cell, 'is neither yes nor no');
  return answer === 'yes';
};

/** A barcode cell, with its leading zeros. One that a spreadsheet has spoiled is refused. */
export const readBarcodeCell = cell => {
  const text = unguarded(cell.value);
  // A workbook's numbers hold 15 digits.
  const isRounded = typeof cell.value === 'number' && cell.value >= 1e15;
  if (isRounded || SCIENTIFIC.test(text)) {
    throw cellFault(
      cell,
      'lost digits when a spreadsheet took it for a number. Format the column as Text and enter it again'
    );
  }
  if (cell.value instanceof Date) throw cellFault(cell, 'is a date. Format the column as Text');
  if (/\d{8}\s*[,;/ ]\s*\d{8}/.test(text)) throw cellFault(cell, 'holds more than one barcode');
  const isFormattedNumber = /^\d[\d ]*([.,]0+)?$|^\d{1,3}(,\d{3}){2,}(\.0+)?$/.test(text);
  return isFormattedNumber ? text.replace(/\.0+$|,0{1,2}$/, '').replace(/\D/g, '') : text;
};
