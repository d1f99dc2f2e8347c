import { readXlsx } from 'hucre/xlsx';
import { format as applyFormat } from 'numfmt';
import { RuleError } from '../../domain/errors.js';

const EXCEL_DIGITS = 15;
const PLAIN_FORMAT = /^(general|@)?$/i;

/**
 * A cell with the text that it `shows`, and the `number` behind that or its `fault`. A merged one
 * has its `lastColumn`, or `isFromAbove` in its later rows.
 */
class ShownCell {
  constructor(shows, facts) {
    this.shows = shows;
    Object.assign(this, facts);
  }

  toString() {
    return this.shows;
  }
}

const readCell = (value, { formula, style } = {}) => {
  const format = style?.numFmt ?? '';
  if (value === null && formula !== undefined) {
    const fault = 'is a formula with no result. Open the file in Excel and save it again';
    return new ShownCell(`=${formula}`, { fault });
  }
  if (value === null || PLAIN_FORMAT.test(format)) return value ?? '';
  const shows = applyFormat(format, value, { throws: false, ignoreTimezone: true });
  if (value instanceof Date) {
    const fault = 'is a date or a time. Format the column as Text or Number and enter it again';
    return new ShownCell(shows, { fault });
  }
  if (typeof value !== 'number') return shows;
  // A number that its format hides must not pass for an empty cell.
  if (value !== 0 && !/\d/.test(shows)) {
    return new ShownCell(shows, { fault: `holds ${value}, which its format does not show` });
  }
  return new ShownCell(shows, { number: value });
};

const withFacts = (cell, facts) =>
  new ShownCell(String(typeof cell === 'number' ? +cell.toPrecision(EXCEL_DIGITS) : cell), {
    ...(cell instanceof ShownCell && cell),
    ...(typeof cell === 'number' && { number: cell }),
    ...facts,
  });

// A merged cell shows in each of its rows, though only the first holds it.
const spreadMergedCells = (rows, merges) => {
  const isFilled = rows.map(cells => cells.some(cell => cell !== ''));
  for (const { startRow, endRow, startCol, endCol } of merges) {
    const cell = rows[startRow]?.[startCol] ?? '';
    if (cell === '') continue;
    if (endCol > startCol) rows[startRow][startCol] = withFacts(cell, { lastColumn: endCol });
    const copy = withFacts(cell, { isFromAbove: true });
    for (let row = startRow + 1; row <= Math.min(endRow, rows.length - 1); row += 1) {
      if (isFilled[row]) rows[row][startCol] = copy;
    }
  }
  return rows;
};

const readSheet = ({ rows, cells, merges = [] }) =>
  spreadMergedCells(
    rows.map((values, row) =>
      values.map((value, column) => readCell(value, cells?.get(`${row},${column}`)))
    ),
    merges
  );

/**
 * An XLSX file's sheets as `{ sheet, rows }`. `String(cell)` is what Excel shows, except that a
 * number with no format stays a number, with all its digits.
 */
export const readWorkbook = async bytes => {
  const { sheets } = await readXlsx(bytes, { readStyles: true }).catch(error => {
    throw new RuleError(
      'invalid',
      `The file is not a readable XLSX workbook (${error.message}). Save it again as XLSX or CSV.`
    );
  });
  return sheets.map(sheet => ({ sheet: sheet.name, rows: readSheet(sheet) }));
};
