import { format as applyFormat, isDateFormat } from 'numfmt';
import { RuleError } from '../../domain/errors.js';
import { readSheets } from './xlsx/readSheets.js';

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

const readCell = ({ value, formula, format }) => {
  if (value === null) {
    const fault = 'is a formula with no result. Open the file in Excel and save it again';
    return new ShownCell(`=${formula}`, { fault });
  }
  if (PLAIN_FORMAT.test(format) && !(value instanceof Date)) return value;
  const shows = applyFormat(format, value, { throws: false, ignoreTimezone: true });
  if (value instanceof Date || (typeof value === 'number' && isDateFormat(format))) {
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
const spreadMergedCells = (rows, merges, usedColumns) => {
  const indexOfLine = new Map(rows.map((row, index) => [row.line, index]));
  for (const { first, last } of merges) {
    const [top, left] = [indexOfLine.get(first.line), usedColumns.indexOf(first.column)];
    const cell = rows[top]?.cells[left];
    if (cell === undefined) continue;
    if (last.column > first.column) {
      const lastColumn = usedColumns.findLastIndex(column => column <= last.column);
      rows[top].cells[left] = withFacts(cell, { lastColumn });
    }
    const copy = withFacts(cell, { isFromAbove: true });
    for (let at = top + 1; rows[at]?.line <= last.line; at += 1) rows[at].cells[left] = copy;
  }
  return rows;
};

/** A sheet's rows with each cell at its column's index. Columns that are empty throughout get none. */
const alignRows = ({ rows, merges }) => {
  const usedColumns = [...new Set(rows.flatMap(row => row.columns))].sort((a, b) => a - b);
  const indexOfColumn = new Map(usedColumns.map((column, index) => [column, index]));
  const aligned = rows.map(({ line, columns, cells: filled }) => {
    const cells = [];
    columns.forEach((column, at) => (cells[indexOfColumn.get(column)] = filled[at]));
    return { line, cells };
  });
  return spreadMergedCells(aligned, merges, usedColumns);
};

/**
 * An XLSX file's sheets as `{ sheet, rows: [{ line, cells }] }`, with no empty rows, and a hole in
 * `cells` for an empty cell. `String(cell)` is what Excel shows, except that a number with no
 * format stays a number, with all its digits.
 */
export const readWorkbook = async bytes => {
  const sheets = await readSheets(bytes, readCell).catch(error => {
    if (error instanceof RuleError) throw error;
    throw new RuleError(
      'invalid',
      `The file is not a readable XLSX workbook (${error.message}). Save it again as XLSX or CSV.`
    );
  });
  return sheets.map(sheet => ({ sheet: sheet.name, rows: alignRows(sheet) }));
};
