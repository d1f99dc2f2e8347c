import { readFile, stat } from 'node:fs/promises';
import { extname } from 'node:path';
import Papa from 'papaparse';
import { RuleError } from '../../domain/errors.js';
import { isBlank } from './readCells.js';
import { readWorkbook } from './readWorkbook.js';

const MAX_FILE_MEGABYTES = 50;
const DELIMITERS = [',', ';', '\t', '|'];
const WORKBOOK_EXTENSIONS = ['.xlsx', '.xlsm', '.xls', '.ods'];

const decode = (bytes, encoding) => {
  const decoder = new TextDecoder(encoding, { fatal: true });
  try {
    return decoder.decode(bytes);
  } catch {
    throw new RuleError(
      'invalid',
      `The file is not ${encoding.toUpperCase()} text. Save it as "CSV UTF-8", or name its encoding: ` +
        '--encoding windows-1251 for Excel\'s plain CSV, --encoding utf-16le for its "Unicode Text".'
    );
  }
};

const isFilled = cells => !cells.every(isBlank);

const splitRows = (text, delimiter, rowLimit) => {
  const rows = [];
  let line = 1;
  let start = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // The fast mode would first split the whole text into lines, empty ones included.
    fastMode: false,
    step: ({ data: cells, errors, meta }, parser) => {
      if (isFilled(cells)) rows.push({ line, cells, isText: true, hasBadQuote: errors.length > 0 });
      if (rows.length === rowLimit) parser.abort();
      // A quoted cell may hold line breaks, so rows and lines are counted apart.
      line += text.slice(start, meta.cursor).split('\n').length - 1;
      start = meta.cursor;
    },
  });
  return rows;
};

const csvTables = (bytes, encoding) => {
  const text = decode(bytes, encoding).replace(/\r+\n?/g, '\n');
  return DELIMITERS.map(delimiter => ({ rows: limit => splitRows(text, delimiter, limit) }));
};

const workbookTables = async bytes =>
  (await readWorkbook(bytes)).map(({ sheet, rows }) => ({
    sheet,
    rows: limit => rows.filter(row => isFilled(row.cells)).slice(0, limit),
  }));

/**
 * Each way to read a file as a table: a workbook's sheets, or a text split at each delimiter.
 * A table's `rows(limit)` are the first that are not empty, as `{ line, cells }`. Only a workbook
 * has cells that are not text.
 */
export const readTables = async (file, encoding) => {
  if ((await stat(file)).size > MAX_FILE_MEGABYTES * 2 ** 20) {
    throw new RuleError('invalid', `The file is over ${MAX_FILE_MEGABYTES} MB. Split it in parts.`);
  }
  const bytes = await readFile(file);
  return WORKBOOK_EXTENSIONS.includes(extname(file).toLowerCase())
    ? workbookTables(bytes)
    : csvTables(bytes, encoding);
};
