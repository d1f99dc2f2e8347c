import { PassThrough } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import yazl from 'yazl';

/** Excel's limit, less the row of titles. */
const MOST_ROWS = 1_048_575;
const DAY_MS = 24 * 60 * 60 * 1000;
const EXCEL_EPOCH_MS = Date.UTC(1899, 11, 30);

const XML = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\n';
const SCHEMAS = 'http://schemas.openxmlformats.org';
const MAIN = `xmlns="${SCHEMAS}/spreadsheetml/2006/main"`;
const RELATIONSHIPS = `${SCHEMAS}/officeDocument/2006/relationships`;

// Text has the Text format and a quote prefix, so that not even editing it makes it a formula.
const STYLES = {
  plain: 'numFmtId="0" fontId="0"',
  text: 'numFmtId="49" fontId="0" quotePrefix="1"',
  title: 'numFmtId="49" fontId="1" applyFont="1"',
  whole: 'numFmtId="3" fontId="0"',
  decimal: 'numFmtId="4" fontId="0"',
  day: 'numFmtId="164" fontId="0"',
  time: 'numFmtId="165" fontId="0"',
};
const STYLE_INDEX = Object.fromEntries(Object.keys(STYLES).map((name, index) => [name, index]));

const each = (items, toXml) => items.map(toXml).join('');

const STYLE_SHEET = `<styleSheet ${MAIN}>
<numFmts><numFmt numFmtId="164" formatCode="dd\\.mm\\.yyyy"/><numFmt numFmtId="165" formatCode="dd\\.mm\\.yyyy\\ hh:mm"/></numFmts>
<fonts>${each(['', '<b/>'], weight => `<font>${weight}<sz val="11"/><name val="Calibri"/></font>`)}</fonts>
<fills>${each(['none', 'gray125'], type => `<fill><patternFill patternType="${type}"/></fill>`)}</fills>
<borders><border><left/><right/><top/><bottom/><diagonal/></border></borders>
<cellStyleXfs><xf numFmtId="0" fontId="0" fillId="0" borderId="0"/></cellStyleXfs>
<cellXfs>${each(Object.values(STYLES), style => `<xf ${style} fillId="0" borderId="0" xfId="0" applyNumberFormat="1"/>`)}</cellXfs>
<cellStyles><cellStyle name="Normal" xfId="0" builtinId="0"/></cellStyles>
</styleSheet>`;

const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };
// What XML cannot hold is written as _xHHHH_, and so is a "_" that would be read as the start of one.
const ESCAPED = /[&<>"]|[^\t\n -\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]|_(?=x[\da-fA-F]{4})/gu;

const escapeText = text =>
  text.replace(
    ESCAPED,
    sign => ENTITIES[sign] ?? `_x${sign.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`
  );

const letterOf = column =>
  (column >= 26 ? letterOf(Math.floor(column / 26) - 1) : '') +
  String.fromCharCode(65 + (column % 26));

const textCell = (place, text, style = 'text') =>
  `<c r="${place}" s="${STYLE_INDEX[style]}" t="inlineStr"><is><t xml:space="preserve">${escapeText(text)}</t></is></c>`;

const numberCell = (place, number, style) =>
  `<c r="${place}" s="${STYLE_INDEX[style]}"><v>${number}</v></c>`;

const daysOf = isoText => (Date.parse(isoText) - EXCEL_EPOCH_MS) / DAY_MS;

const cellXml = (place, value, format = 'plain') => {
  if (value === null || value === undefined || value === '') return '';
  if (format === 'day') return numberCell(place, daysOf(value), format);
  if (format === 'time') return numberCell(place, daysOf(`${value}Z`), format);
  if (typeof value === 'string') return textCell(place, value);
  if (format !== 'amount') return numberCell(place, value, format);
  return numberCell(place, value, Number.isInteger(value) ? 'whole' : 'decimal');
};

const rowXml = (number, columns, row) =>
  `<row r="${number}">${each(columns, ({ key, format }, at) => cellXml(letterOf(at) + number, row[key], format))}</row>`;

const sheetStart = columns => `${XML}<worksheet ${MAIN}>
<sheetViews><sheetView workbookViewId="0"><pane ySplit="1" topLeftCell="A2" activePane="bottomLeft" state="frozen"/></sheetView></sheetViews>
<cols>${each(columns, ({ width }, at) => `<col min="${at + 1}" max="${at + 1}" width="${width}" customWidth="1"/>`)}</cols>
<sheetData><row r="1">${each(columns, ({ title }, at) => textCell(`${letterOf(at)}1`, title, 'title'))}</row>`;

const relationships = targets =>
  `<Relationships xmlns="${SCHEMAS}/package/2006/relationships">${each(
    targets,
    ([type, path], at) =>
      `<Relationship Id="rId${at + 1}" Type="${RELATIONSHIPS}/${type}" Target="${path}"/>`
  )}</Relationships>`;

const contentTypes = parts => `<Types xmlns="${SCHEMAS}/package/2006/content-types">
<Default Extension="rels" ContentType="application/vnd.openxmlformats-package.relationships+xml"/>
<Default Extension="xml" ContentType="application/xml"/>
${each(parts, ([type, path]) => `<Override PartName="/xl/${path}" ContentType="application/vnd.openxmlformats-officedocument.spreadsheetml.${type}+xml"/>`)}
</Types>`;

const packageParts = tabs => {
  const parts = [...tabs.map(({ path }) => ['worksheet', path]), ['styles', 'styles.xml']];
  const sheets = each(
    tabs,
    ({ name }, at) => `<sheet name="${escapeText(name)}" sheetId="${at + 1}" r:id="rId${at + 1}"/>`
  );
  return {
    '[Content_Types].xml': contentTypes([['sheet.main', 'workbook.xml'], ...parts]),
    '_rels/.rels': relationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/_rels/workbook.xml.rels': relationships(parts),
    'xl/workbook.xml': `<workbook ${MAIN} xmlns:r="${RELATIONSHIPS}"><bookViews><workbookView/></bookViews><sheets>${sheets}</sheets></workbook>`,
    'xl/styles.xml': STYLE_SHEET,
  };
};

const CHUNK_LENGTH = 64 * 1024;

/**
 * Writes an XLSX workbook to a stream, and holds only a few rows at a time.
 * - A sheet is `{ name, columns, rows, isFirstTab }`. Its rows, which may come asynchronously, are
 *   read once those of the sheets before it have been. Past `mostRows` they go on in "Name 2".
 * - A column is `{ key, title, width, format }`. A `day` is `YYYY-MM-DD`, a `time` is
 *   `YYYY-MM-DDTHH:mm` and an `amount` has its thousands marked. Any other string stays text.
 */
export const writeWorkbook = async (output, sheets, mostRows = MOST_ROWS) => {
  const zip = new yazl.ZipFile();
  const tabs = [];

  const addSheet = async ({ name, columns, rows, isFirstTab }) => {
    let next = await rows.next();
    async function* tabXml() {
      let chunk = sheetStart(columns);
      for (let count = 0; !next.done && count < mostRows; count += 1) {
        chunk += rowXml(count + 2, columns, next.value);
        next = await rows.next();
        if (chunk.length < CHUNK_LENGTH) continue;
        yield chunk;
        chunk = '';
      }
      yield `${chunk}</sheetData></worksheet>`;
    }
    for (let part = 1; part === 1 || !next.done; part += 1) {
      const path = `worksheets/sheet${tabs.length + 1}.xml`;
      const tab = { name: part === 1 ? name : `${name} ${part}`, path };
      tabs.splice(isFirstTab ? part - 1 : tabs.length, 0, tab);
      const entry = new PassThrough();
      zip.addReadStream(entry, `xl/${path}`);
      await pipeline(tabXml, entry);
    }
  };

  const fill = async () => {
    for (const sheet of sheets) await addSheet(sheet);
    for (const [path, xml] of Object.entries(packageParts(tabs))) {
      zip.addBuffer(Buffer.from(XML + xml), path);
    }
    zip.end();
  };

  const fail = error => zip.outputStream.destroy(error);
  zip.on('error', fail);
  fill().catch(fail);
  await pipeline(zip.outputStream, output);
};
