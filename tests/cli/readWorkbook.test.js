import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import writeWorkbook from 'write-excel-file/node';
import { readCatalogue } from '../../server/import/readCatalogue.js';
import { productRows, workbookOf } from '../support/workbookXml.js';
import { scratchFolder } from './runBin.js';

const file = join(scratchFolder(), 'goods.xlsx');

const ACCOUNTING = '_("$"* #,##0.00_);_("$"* \\(#,##0.00\\);_("$"* "-"??_);_(@_)';
const FEBRUARY = new Date(Date.UTC(2027, 1, 1));

const readBytes = async bytes => {
  writeFileSync(file, bytes);
  const { entries, notes } = await readCatalogue(file);
  return { products: entries.map(({ product, qty }) => ({ ...product, qty })), notes };
};

const readRows = async rows => readBytes(await writeWorkbook(rows).toBuffer());

const readWithCell = (title, value, format) => {
  const row = { Name: 'Fen', Price: 5000, Unit: 'kg', [title]: { value, format } };
  return readRows([Object.keys(row), Object.values(row)]);
};

const dollars = salePrice => ({ salePrice, priceCurrency: 'USD' });
const som = salePrice => ({ salePrice, priceCurrency: 'UZS' });

test.each([
  ['Price', 200, '"$"#,##0.00', dollars(20_000)],
  ['Price', 1250, '[$$-409]#,##0', dollars(125_000)],
  ['Price', 1250.5, ACCOUNTING, dollars(125_050)],
  ['Price', 200, '#,##0\\ [$USD]', dollars(20_000)],
  ['Price', 12.345678, '0.00" у.е."', dollars(1235)],
  ['Price', 200, '#,##0\\ _$', som(200)],
  ['Price', 12_000, '#,##0.00\\ [$soʻm-443]', som(12_000)],
  ['Price', 12_000, '#,##0\\ [$сўм-843]', som(12_000)],
  ['Price', 12_345.6, '#,##0', som(12_346)],
  ['Price', 1_250_000, '[$-407]#,##0.00', som(1_250_000)],
  ['Min', 0, ACCOUNTING, { minPrice: 5000 }],
  ['Barcode', 36000291452, '000000000000', { barcode: '036000291452' }],
  ['Barcode', 4780000123454, '#,##0.00', { barcode: '4780000123454' }],
  ['Qty', 1250, '#,##0', { qty: 1250 }],
  ['Qty', 1.25, '0.000', { qty: 1.25 }],
  ['Qty', 0.5, '#.0" кг"', { qty: 0.5 }],
  ['Name', 7, '000', { name: '007' }],
])('%s %s in the format %s is read as it is shown', async (title, value, format, expected) => {
  expect((await readWithCell(title, value, format)).products).toMatchObject([expected]);
});

test.each([
  ['Price', 0.15, '0%', '"15%" is a percentage'],
  ['Price', FEBRUARY, 'dd.mm.yyyy', '"01.02.2027" is a date'],
  ['Price', 200, '#,##0\\ "₽"', '"200 ₽" is in neither UZS nor USD'],
  ['Price', 12_000, '#,##0,', '"12" holds 12000, which its format changes'],
  ['Price', 12_345, '0.00E+00', '"1.23E+04" may be rounded'],
  ['Price', -5, ACCOUNTING, '"$(5.00)" is below 0'],
  ['Qty', 2.5, '0', '"3" holds 2.5, which its format rounds'],
  ['Qty', 0.4, '#', 'holds 0.4, which its format does not show'],
  ['Qty', FEBRUARY, 'd-mmm', '"1-Feb" is a date'],
  ['Qty', 5, '"$"0', '"$5" is not a number'],
  ['Barcode', 4780000123454, '"$"0', '"$4780000123454" is a number, but not shown as a barcode'],
  ['Barcode', 1234567890123450000, '0', '"1234567890123450000" lost digits'],
  ['Name', FEBRUARY, 'd-mmm', '"1-Feb" is a date'],
])('%s %s in the format %s is refused', async (title, value, format, cause) => {
  await expect(readWithCell(title, value, format)).rejects.toThrow(`line 2: ${title} ${cause}`);
});

test.each(['Name', 'Barcode', 'Unit', 'Min', 'Currency', 'Qty'])(
  'an error cell under %s is refused',
  async title => {
    const row = { Name: 'Fen', Price: 5000, [title]: '#N/A' };
    const toCell = value => `<c t="${value === '#N/A' ? 'e' : 'str'}"><v>${value}</v></c>`;
    const rows = [Object.keys(row), Object.values(row)].map(
      cells => `<row>${cells.map(toCell).join('')}</row>`
    );
    await expect(readBytes(workbookOf(rows.join('')))).rejects.toThrow(
      `line 2: ${title} "#N/A" is a spreadsheet's error`
    );
  }
);

test('a formula that was never calculated is refused', async () => {
  const rows = [
    ['Name', 'Price', 'Qty'],
    ['Fen', 5000, { type: 'Formula', value: '2+3' }],
  ];
  await expect(readRows(rows)).rejects.toThrow('line 2: Qty "=2+3" is a formula with no result');
});

test('a merged cell counts for each of its rows, and one across the table is a heading', async () => {
  const { products, notes } = await readRows([
    ['Name', 'Price', 'Currency'],
    [{ value: 'Phones', columnSpan: 3 }, null, null],
    ['Black', { value: 200.50000000000003, rowSpan: 2 }, { value: 'USD', rowSpan: 2 }],
    ['White', null, null],
  ]);
  expect(products).toMatchObject([dollars(20_050), dollars(20_050)]);
  expect(notes).toEqual(['Line 2 was skipped: it is a heading.']);
});

test('a quantity that is merged over two products is refused', async () => {
  const rows = [
    ['Name', 'Price', 'Qty'],
    ['Black', 200, { value: 4, rowSpan: 2 }],
    ['White', 200, null],
  ];
  await expect(readRows(rows)).rejects.toThrow('line 3: Qty "4" is merged over several products');
});

test('a text is read whole from its pieces and codes, and a note beside the table is no cell of it', async () => {
  const text =
    '<si><r><t>Choy_x000D_</t></r><r><t>&amp; 茶 &#x1F375;</t></r><rPh><t>ちゃ</t></rPh></si>';
  const row =
    '<x:row r="9"><x:c r="A9" t="s"><x:v>0</x:v></x:c><c><f>2+3</f><v>5</v></c><c r="AB9" t="b"><v>1</v></c></x:row>';
  const { products } = await readBytes(workbookOf(productRows(0) + row, text));
  expect(products).toMatchObject([{ name: 'Choy & 茶 🍵', salePrice: 5 }]);
});

test('a workbook that would unpack past its limit is refused unread', async () => {
  const bytes = Buffer.from(workbookOf(productRows(1)));
  // In the ZIP's directory, a part's unpacked size stands 22 bytes before its name.
  bytes.writeUInt32LE(2 ** 30, bytes.lastIndexOf('xl/worksheets/sheet1.xml') - 22);
  await expect(readBytes(bytes)).rejects.toThrow('unpacks to over 1000 MB');
});
