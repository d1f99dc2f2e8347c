import { RuleError } from '../../domain/errors.js';
import { readTitle, readTitles, vocabulary } from './columns.js';
import { provenMarks } from './decimalMarks.js';
import { isBlank, textOf } from './readCells.js';

const FEWEST_NUMBERED_COLUMNS = 3;

const isTotalWord = vocabulary({ total: ['total', 'grand total', 'итого', 'всего', 'jami'] });

/** The columns with the next row's `$`, `сум` or `kg` as part of their titles, if it is only that. */
const withUnitsFrom = (row, columns) => {
  const under = index => {
    const cell = row.cells[index] ?? '';
    return isBlank(cell) || cell.isFromAbove ? '' : textOf(cell);
  };
  const withMark = column => ({
    ...column,
    ...readTitle(`${column.title} ${under(column.index)}`),
    field: column.field,
  });
  const addsAMark = ({ index, title, currency, unit }) => {
    const both = readTitle(`${title} ${under(index)}`);
    const isOnlyAMark = both.field === readTitle(title).field && !/\d/.test(under(index));
    return isOnlyAMark && ((both.currency && !currency) || (both.unit && !unit));
  };
  const filled = columns.filter(column => under(column.index));
  const isUnits =
    filled.length > 0 && filled.every(each => each.field !== 'name' && addsAMark(each));
  return isUnits ? columns.map(withMark) : null;
};

const checkNoTwoAlike = (columns, line) => {
  for (const column of columns) {
    const first = columns.find(other => other.field === column.field);
    if (first === column) continue;
    throw new RuleError(
      'invalid',
      `line ${line}: the columns "${first.title}" and "${column.title}" mean the same. Pick one with --column.`
    );
  }
};

/** The row of titles, read with the `rows` under it: `{ cells, columns, ignored, unitsLine }`. */
export const readHeader = ({ line, cells }, rows, named) => {
  const titles = readTitles(cells, named);
  const titled = titles.filter(column => column.field);
  for (const [field, title] of named) {
    if (!title || titled.some(column => column.field === field)) continue;
    throw new RuleError('invalid', `line ${line}: no column has the title "${title}".`);
  }
  checkNoTwoAlike(titled, line);
  const withUnits = withUnitsFrom(rows[0], titled);
  const textsOf = ({ index }) =>
    rows.map(row => row.cells[index]).filter(cell => typeof cell === 'string');
  return {
    cells,
    columns: (withUnits ?? titled).map(each => ({ ...each, marks: provenMarks(textsOf(each)) })),
    ignored: titles.filter(column => !column.field).map(column => column.title),
    unitsLine: withUnits && rows[0].line,
  };
};

/** What a row under the header is, if it is plainly not a product. */
export const skipReason = ({ line, cells }, header) => {
  if (line === header.unitsLine) return "the columns' units";
  const filled = cells.filter(cell => !isBlank(cell));
  const first = textOf(filled[0]);
  if (first.length < 12 && isTotalWord(first)) return 'a total';
  const price = header.columns.find(column => column.field === 'salePrice');
  if (filled.length === 1 && filled[0].lastColumn >= price.index) return 'a heading';
  const countsUp = filled.every((cell, index) => textOf(cell) === String(index + 1));
  if (countsUp && filled.length >= FEWEST_NUMBERED_COLUMNS) return "the columns' numbers";
  const repeatsTitles = header.columns.every(
    ({ index }) => String(cells[index]).trim() === String(header.cells[index]).trim()
  );
  return repeatsTitles ? 'the column titles again' : null;
};
