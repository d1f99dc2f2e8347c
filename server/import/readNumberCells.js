import { toThousandths } from '../../domain/quantity.js';
import { readAmount, readQuantity } from '../../domain/typedNumbers.js';
import { splitCurrency } from './currencyMarks.js';
import { settleMark } from './decimalMarks.js';
import { SCIENTIFIC, bareText, cellFault } from './readCells.js';
import { splitUnit } from './unitMarks.js';

const NUMBER_FAULTS = {
  empty: 'is missing',
  notANumber: 'is not a number',
  negative: 'is below 0',
  ambiguous: 'can be read two ways: say which mark starts the decimals with --decimal-mark',
  tooManyDecimals: 'has too many decimals',
  tooLarge: 'is too large',
};

const EXPONENT_FORM = /^(\d)[.,](\d+)[eе]\+(\d+)$/i;
const OTHER_CURRENCY = /\p{Sc}|(?<!\p{L})(руб|р|rub|eur)(?!\p{L})/iu;
const SHOWN_NUMBER = /[.,]?\d(?:[\d\s.,'’]*\d)?/;

// Six decimals drop a formula's floating-point dust, and cannot pass for a group of thousands.
const exactText = number => number.toFixed(6);

/** The number that a format shows, rounded as it is there, whichever marks the format uses. */
const shownNumber = cell => {
  const { number, shows } = cell.value;
  const digits = SHOWN_NUMBER.exec(shows)?.[0].replace(/\D/g, '') ?? '';
  for (let decimals = 0; decimals <= digits.length; decimals += 1) {
    const scale = 10 ** decimals;
    if (Math.abs(Math.abs(number) * scale - digits) < 0.501)
      return (digits / scale) * Math.sign(number);
  }
  throw cellFault(cell, `holds ${number}, which its format changes. Format the column as Number`);
};

/** A number cell's text, with any currency or unit that is written or formatted beside it. */
const numberText = cell => {
  const { value } = cell;
  if (typeof value === 'number') return exactText(value);
  const text = bareText(value);
  if (text.includes('%')) throw cellFault(cell, 'is a percentage');
  const [, whole, fraction, exponent] = EXPONENT_FORM.exec(text) ?? [];
  if (fraction?.length >= Number(exponent)) return exactText(+`${whole}.${fraction}e${exponent}`);
  if (SCIENTIFIC.test(text)) throw cellFault(cell, 'may be rounded. Format the column as Number');
  if (value.number === undefined) return text;
  const shown = exactText(shownNumber(cell));
  return value.number < 0 ? shown : text.replace(SHOWN_NUMBER, shown);
};

const readNumber = (cell, text, read, { decimalMark, wholeOnly }) => {
  let result = read(text);
  if (result.reason === 'ambiguous') result = read(settleMark(text, decimalMark, cell.marks));
  if (result.reason) throw cellFault(cell, { ...NUMBER_FAULTS, wholeOnly }[result.reason]);
  return result.value;
};

/** The currency whose sign a price cell shows, if any. */
export const currencyShownBy = cell => splitCurrency(bareText(cell.value)).currency;

/** A price cell in so'm or cents. */
export const readPriceCell = (cell, currency, decimalMark) => {
  const { rest } = splitCurrency(numberText(cell));
  if (OTHER_CURRENCY.test(rest)) throw cellFault(cell, 'is in neither UZS nor USD');
  return readNumber(cell, rest, text => readAmount(text, currency), {
    decimalMark,
    wholeOnly: "has decimals, which so'm do not. If it is in dollars, add a Currency column",
  });
};

/** A cost cell, as a price. An average in so'm has decimals, which are rounded off. */
export const readCostCell = (cell, currency, decimalMark) => {
  const value = typeof cell.value === 'number' ? Number(cell.value.toFixed(2)) : cell.value;
  const inHundredths = () => readPriceCell({ ...cell, value }, 'USD', decimalMark);
  if (currency === 'USD') return inHundredths();
  const hasDecimals = /[.,](?!\d{3}\D*$)\d+\D*$/.test(numberText(cell));
  return hasDecimals
    ? Math.round(inHundredths() / 100)
    : readPriceCell(cell, currency, decimalMark);
};

/** An opening quantity cell. */
export const readQuantityCell = (cell, unit, decimalMark) => {
  const { number, isFromAbove } = cell.value;
  if (isFromAbove) throw cellFault(cell, 'is merged over several products. Give each its own');
  const qty = readNumber(
    cell,
    splitUnit(numberText(cell)).rest,
    text => readQuantity(text, unit, { allowZero: true, fromFile: true }),
    { decimalMark, wholeOnly: `has decimals, but ${unit} are counted whole` }
  );
  // A price is charged as it is shown, but 2.5 kg that is shown as 3 is still 2.5 on the shelf.
  if (number !== undefined && toThousandths(number) !== toThousandths(qty)) {
    throw cellFault(cell, `holds ${number}, which its format rounds. Show its decimals`);
  }
  return qty;
};
