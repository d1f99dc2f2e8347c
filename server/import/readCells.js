import { RuleError } from '../../domain/errors.js';
import { vocabulary } from './columns.js';
import { splitCurrency } from './currencyMarks.js';

/** A number as a spreadsheet shortens it: `4.78E+12`. */
export const SCIENTIFIC = /^\d([.,]\d+)?[eе]\+\d+$|^\d[.,]\d+e\d+$/i;

const SPREADSHEET_ERROR = /^#(N\/A|Н\/Д|GETTING_DATA|\p{Lu}[\p{Lu}/0]+[!?]|#{2,})$/u;

const yesOrNo = vocabulary({
  yes: ['yes', 'true', '1', 'да', 'ha'],
  no: ['no', 'false', '0', 'нет', "yo'q"],
});

/** A cell as text on one line. A workbook also has cells that are not strings. */
export const textOf = cell =>
  String(cell)
    .replace(/[\u200b\ufeff]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();

/** Whether a cell holds nothing, or the dash that stands for nothing: `-` or `$ -`. */
export const isBlank = cell => /^(\p{Sc} ?)?[-–—]( ?\p{Sc})?$|^$/u.test(textOf(cell));

/** The fault of one `{ title, value }` cell, naming its column and what it holds. */
export const cellFault = ({ title, value }, cause) => {
  const shown = isBlank(value) ? '' : ` ${JSON.stringify(textOf(value).slice(0, 40))}`;
  return new RuleError('invalid', `${title}${shown} ${cause}`);
};

/** Throws for a cell that holds no value: an error, a date or a formula with no result. */
export const checkCell = cell => {
  if (cell.value.fault) throw cellFault(cell, cell.value.fault);
  if (SPREADSHEET_ERROR.test(cell.value)) {
    throw cellFault(cell, "is a spreadsheet's error. Correct or clear the cell");
  }
};

/**
 * A number or a code as text, without the '0123 or ="0123" by which spreadsheets keep digits as
 * text, and without the full-width forms of Chinese suppliers' lists.
 */
export const bareText = cell =>
  textOf(cell)
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/[！-～]/g, wide => wide.normalize('NFKC'));

/** A currency cell as UZS or USD. */
export const readCurrencyCell = cell => {
  const { rest, currency } = splitCurrency(bareText(cell.value).replace(/\.$/, ''));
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
  const text = bareText(cell.value);
  const number = typeof cell.value === 'number' ? cell.value : cell.value.number;
  // A workbook's numbers hold 15 digits.
  if (number >= 1e15 || SCIENTIFIC.test(text)) {
    throw cellFault(
      cell,
      'lost digits when a spreadsheet took it for a number. Format the column as Text and enter it again'
    );
  }
  if (/\d{8}\s*[,;/ ]\s*\d{8}/.test(text)) throw cellFault(cell, 'holds more than one barcode');
  const isFormattedNumber = /^\d[\d ]*([.,]0+)?$|^\d{1,3}(,\d{3}){2,}(\.0+)?$/.test(text);
  const code = isFormattedNumber ? text.replace(/\.0+$|,0{1,2}$/, '').replace(/\D/g, '') : text;
  if (number !== undefined && (!/^\d+$/.test(code) || Number(code) !== number)) {
    throw cellFault(cell, 'is a number, but not shown as a barcode. Format the column as Text');
  }
  return code;
};
