import { readSheets } from '../../server/import/xlsx/readSheets.js';

/** A workbook's sheets by name, each a list of rows whose cells go by their column's title. */
export const readBooks = async bytes => {
  const sheets = await readSheets(bytes, ({ value, formula }) => (formula ? { formula } : value));
  const recordsOf = ([titles, ...rows]) =>
    rows.map(({ columns, cells }) =>
      Object.fromEntries(cells.map((cell, at) => [titles.cells[columns[at]], cell]))
    );
  return Object.fromEntries(sheets.map(({ name, rows }) => [name, recordsOf(rows)]));
};
