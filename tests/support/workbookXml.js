import { strToU8, zipSync } from 'fflate';

// Workbooks written as XML, for the shapes that Excel saves and no library that writes them does.

const OFFICE = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';

const links = targets =>
  `<Relationships>${Object.entries(targets)
    .map(([type, to]) => `<Relationship Id="${type}" Type="${OFFICE}/${type}" Target="${to}"/>`)
    .join('')}</Relationships>`;

/** An XLSX file with one sheet of these `<row>`s, and shared `<si>` texts. Style 1 is `0.00`. */
export const workbookOf = (rows, texts = '') => {
  const parts = {
    '[Content_Types].xml': '<Types/>',
    '_rels/.rels': links({ officeDocument: 'xl/workbook.xml' }),
    'xl/workbook.xml': `<workbook xmlns:r="${OFFICE}"><sheets><sheet name="Goods" r:id="worksheet"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': links({
      worksheet: '/xl/worksheets/sheet1.xml',
      styles: 'styles.xml',
      sharedStrings: 'sharedStrings.xml',
    }),
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="2"/></cellXfs></styleSheet>',
    'xl/sharedStrings.xml': `<sst>${texts}</sst>`,
    'xl/worksheets/sheet1.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
  };
  const packed = Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]);
  return zipSync(Object.fromEntries(packed), { level: 1 });
};

const textCell = text => `<c t="inlineStr"><is><t>${text}</t></is></c>`;

const repeated = (count, make) => Array.from({ length: count }, (_, nth) => make(nth)).join('');

/** A row of titles, and this many products under it. */
export const productRows = count =>
  `<row>${textCell('Name')}${textCell('Price')}</row>` +
  repeated(count, nth => `<row>${textCell(`Varaq ${nth}`)}<c s="1"><v>9000</v></c></row>`);

/** Rows from a line on, whose six cells have a format and no value. */
export const emptyRows = (fromLine, count) =>
  repeated(count, nth => {
    const line = fromLine + nth;
    return `<row r="${line}">${[...'ABCDEF'].map(at => `<c r="${at}${line}" s="1"/>`).join('')}</row>`;
  });
