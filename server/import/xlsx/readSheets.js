import { getFormatFromId } from 'numfmt';
import { RuleError } from '../../../domain/errors.js';
import { openParts } from './openParts.js';

const MAX_FILLED_CELLS = 5_000_000;
const ADDRESS = /^([A-Z]{1,3})(\d*)$/i;

// Excel writes a character that XML cannot hold as its code: `_x000D_`.
const unescaped = text =>
  text.replace(/_x([\da-f]{4})_/gi, (_, code) => String.fromCharCode(parseInt(code, 16)));

/** `B7` as `{ line: 7, column: 1 }`. */
const placeOf = address => {
  const [, letters, line] = ADDRESS.exec(address) ?? [];
  if (!letters) throw new Error(`${address} is not a cell's address`);
  const number = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
  return { line: Number(line), column: number - 1 };
};

/** The texts that cells refer to by number. A formatted one comes in several pieces. */
const readSharedTexts = async (parts, path) => {
  const texts = [];
  let pieces = '';
  await parts.read(path, {
    t: ({ text, parent }) => (pieces += parent.name === 'rPh' ? '' : text),
    si: () => {
      texts.push(unescaped(pieces));
      pieces = '';
    },
  });
  return texts;
};

/** The number format of each style. */
const readFormats = async (parts, path) => {
  const own = new Map();
  const ids = [];
  await parts.read(path, {
    numFmt: ({ attributes, parent }) =>
      parent.name === 'numFmts' && own.set(attributes.numFmtId, attributes.formatCode),
    xf: ({ attributes, parent }) => parent.name === 'cellXfs' && ids.push(attributes.numFmtId),
  });
  return ids.map(id => own.get(id) ?? getFormatFromId(Number(id)));
};

/** A cell's text, number, truth or date, by its type, or null when it has none. */
const valueOf = (type, text, texts) => {
  if (type === 'str' || type === 'inlineStr') return unescaped(text);
  if (text === '') return null;
  if (type === 's') return texts[text] ?? null;
  if (type === 'b') return text === '1' || text === 'true';
  if (type === 'd') return new Date(text);
  return Number.isNaN(Number(text)) ? text : Number(text);
};

const readSheet = async (parts, path, { texts, formats, toCell }) => {
  const [rows, merges] = [[], []];
  let row = { line: 1, columns: [], cells: [] };
  let [column, content, formula] = [-1, '', undefined];
  await parts.read(path, {
    v: ({ text }) => (content = text),
    t: ({ text, parent }) => (content += parent.name === 'rPh' ? '' : text),
    f: ({ text }) => (formula = text),
    c: ({ attributes: { r: address, s: style = 0, t: type } }) => {
      column = address ? placeOf(address).column : column + 1;
      const value = valueOf(type, content, texts);
      if (value === null ? formula !== undefined : value !== '') {
        row.columns.push(column);
        row.cells.push(toCell({ value, formula, format: formats[style] ?? '' }));
      }
      [content, formula] = ['', undefined];
    },
    row: ({ attributes }) => {
      row.line = Number(attributes.r) || row.line;
      if (row.cells.length > 0) rows.push(row);
      [row, column] = [{ line: row.line + 1, columns: [], cells: [] }, -1];
    },
    mergeCell: ({ attributes }) => {
      const [first, last = first] = attributes.ref.split(':').map(placeOf);
      merges.push({ first, last });
    },
  });
  return { rows, merges };
};

/**
 * An XLSX file's sheets as `{ name, rows, merges }`, where a row is `{ line, columns, cells }` and
 * a cell is what `toCell({ value, formula, format })` makes of it. Only filled cells are kept: a
 * few kilobytes of formatting can stand for millions of empty ones.
 */
export const readSheets = async (bytes, toCell) => {
  const parts = await openParts(bytes);
  const workbook = (await parts.linksOf('')).find(link => link.type === 'officeDocument');
  if (!workbook) throw new Error('it has no sheets');
  const links = await parts.linksOf(workbook.path);
  const readLinked = (type, read) => {
    const link = links.find(each => each.type === type);
    return link ? read(parts, link.path) : [];
  };

  let filled = 0;
  const shared = {
    texts: await readLinked('sharedStrings', readSharedTexts),
    formats: await readLinked('styles', readFormats),
    toCell: cell => {
      filled += 1;
      if (filled <= MAX_FILLED_CELLS) return toCell(cell);
      const message = `The workbook has over ${MAX_FILLED_CELLS} filled cells. Split it in parts.`;
      throw new RuleError('invalid', message);
    },
  };

  const listed = [];
  await parts.read(workbook.path, { sheet: ({ attributes }) => listed.push(attributes) });
  const sheets = [];
  for (const { name, ...attributes } of listed) {
    const id = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
    const link = links.find(each => each.id === id && each.type === 'worksheet');
    if (link) sheets.push({ name, ...(await readSheet(parts, link.path, shared)) });
  }
  return sheets;
};
