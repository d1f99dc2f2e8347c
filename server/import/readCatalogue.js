import { barcodeKey } from '../../domain/codes.js';
import { RuleError } from '../../domain/errors.js';
import { isGtin } from '../../domain/gtin.js';
import { hasNeededTitles, readNamedColumns, readTitles } from './columns.js';
import { textOf } from './readCells.js';
import { readHeader, skipReason } from './readHeader.js';
import { readProduct } from './readProduct.js';
import { readTables } from './readTables.js';

const HEADER_WITHIN_ROWS = 50;
const MAX_ROWS = 200_000;
const FAULTS_SHOWN = 100;

/** What a product with no barcode is known by. */
export const nameIdentity = ({ name }) => `name ${textOf(name).toLowerCase()}`;

/** What makes two rows, or a row and a product, the same: the barcode, or with none, the name. */
export const identityOf = product =>
  product.barcode ? `barcode ${barcodeKey(product.barcode)}` : nameIdentity(product);

const findHeaderRow = (table, columns) =>
  table.rows(HEADER_WITHIN_ROWS).find(row => hasNeededTitles(readTitles(row.cells, columns)));

const chooseTable = (tables, sheet, columns) => {
  const named = tables.filter(
    table => !sheet || table.sheet?.toLowerCase() === sheet.toLowerCase()
  );
  if (named.length === 0) throw new RuleError('invalid', `The file has no sheet "${sheet}".`);
  const found = named.filter(table => findHeaderRow(table, columns));
  if (found.length === 0) {
    throw new RuleError(
      'invalid',
      `None of the first ${HEADER_WITHIN_ROWS} rows has the column titles. Two are needed: ` +
        'Name and Price (or Наименование and Цена, or Nomi and Narxi). Name others with --column.'
    );
  }
  if (found.length > 1 && found[0].sheet) {
    const names = found.map(table => `"${table.sheet}"`).join(', ');
    throw new RuleError('invalid', `The sheets ${names} all list products. Pick one with --sheet.`);
  }
  return found[0];
};

const mayHaveLostZero = ({ barcode }) => barcode?.length === 11 && isGtin(`0${barcode}`);

/** The refusal of a whole import for its `{ line, message }` faults. */
const refusalOfRows = faults => {
  const shown = faults
    .slice(0, FAULTS_SHOWN)
    .map(({ line, message }) => `line ${line}: ${message}`);
  if (faults.length > FAULTS_SHOWN) shown.push(`and ${faults.length - FAULTS_SHOWN} more`);
  const count = faults.length === 1 ? '1 row needs' : `${faults.length} rows need`;
  return new RuleError('invalid', [`Nothing was imported: ${count} fixing.`, ...shown].join('\n'));
};

const readEntries = (rows, header, decimalMark) => {
  const [entries, notes, faults] = [[], [], []];
  const lineOf = new Map();
  const readEntry = ({ line, ...row }) => {
    const { product, ...opening } = readProduct(row, header, decimalMark);
    const identity = identityOf(product);
    if (lineOf.has(identity)) {
      const what = product.barcode ? `barcode ${product.barcode}` : `name "${product.name}"`;
      throw new RuleError('duplicate', `the ${what} is also on line ${lineOf.get(identity)}`);
    }
    lineOf.set(identity, line);
    entries.push({ line, identity, product, ...opening });
    if (mayHaveLostZero(product)) {
      notes.push(`The barcode on line ${line} may have lost a leading 0: ${product.barcode}.`);
    }
  };
  for (const row of rows) {
    const skipped = skipReason(row, header);
    try {
      if (skipped) notes.push(`Line ${row.line} was skipped: it is ${skipped}.`);
      else readEntry(row);
    } catch (error) {
      if (!(error instanceof RuleError)) throw error;
      faults.push({ line: row.line, message: error.message });
    }
  }
  if (faults.length > 0) throw refusalOfRows(faults);
  return { entries, notes };
};

/**
 * Reads a CSV or XLSX catalogue into `{ entries: [{ line, identity, product, qty, cost }], notes }`, or
 * throws one RuleError that names every bad row.
 */
export const readCatalogue = async (
  file,
  { encoding = 'utf-8', sheet, decimalMark, column = [] } = {}
) => {
  const columns = readNamedColumns(column);
  const table = chooseTable(await readTables(file, encoding), sheet, columns);
  const titleRow = findHeaderRow(table, columns);
  const rows = table
    .rows(HEADER_WITHIN_ROWS + MAX_ROWS + 1)
    .filter(row => row.line > titleRow.line);
  if (rows.length === 0) throw new RuleError('invalid', 'There are no rows under the titles.');
  if (rows.length > MAX_ROWS) {
    throw new RuleError('invalid', `The file has over ${MAX_ROWS} rows. Split it in parts.`);
  }
  const header = readHeader(titleRow, rows, columns);
  const { entries, notes } = readEntries(rows, header, decimalMark);
  if (header.ignored.length > 0) {
    notes.unshift(`These columns were not read: ${header.ignored.map(textOf).join(', ')}.`);
  }
  return { entries, notes };
};
