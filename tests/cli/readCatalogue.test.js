import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import writeWorkbook from 'write-excel-file/node';
import { readCatalogue } from '../../server/import/readCatalogue.js';
import { scratchFolder } from './runBin.js';

const folder = scratchFolder();
const flat = ({ entries }) => entries.map(({ product, qty }) => ({ ...product, qty }));

const readCsv = (content, options, name = 'goods.csv') => {
  writeFileSync(join(folder, name), content);
  return readCatalogue(join(folder, name), options);
};

const readXlsx = async (sheets, options) =>
  readCsv(await writeWorkbook(sheets).toBuffer(), options, 'goods.xlsx');

const product = (
  name,
  barcode,
  unit,
  [salePrice, minPrice, installmentPrice],
  priceCurrency,
  qty
) => ({
  name,
  barcode,
  unit,
  serialTracked: false,
  salePrice,
  minPrice,
  installmentPrice,
  priceCurrency,
  qty,
});

const GOODS = [
  product('Чайник, 1,7 л', '036000291452', 'pcs', [100_000, 90_000, 120_000], 'UZS', 5),
  product('TV 43"', '4780000123454', 'pcs', [125_050, 125_050, 125_050], 'USD', 0),
  product('Kabel', null, 'm', [3000, 3000, 3000], 'UZS', 1200.5),
];

const PLAIN = `name,barcode,unit,salePrice,minPrice,installmentPrice,currency,qty
"Чайник, 1,7 л",036000291452,pcs,100000,90000,120000,UZS,5
"TV 43""",4780000123454,,1250.50,,,USD,
Kabel,,m,3000,,,,1200.5
`;

const RUSSIAN = `Прайс-лист, январь;;;;;;;
;;;;;;;
НАИМЕНОВАНИЕ;Штрих-код;Ед. изм.;Цена;Мин. цена;Цена в рассрочку;Валюта;Кол-во
Чайник, 1,7 л;036000291452;шт.;100\u00a0000,00;90 000;120 000;сум;5

TV 43";4780000123454;Шт;1 250,5;;;usd.;0
Kabel;;м;3 000;-;-;;1 200,5
Итого;;;103 000;;;;1 205,5
`;

const UZBEK = `Soni\tMahsulot nomi\tTannarx\tNarxi\tEng kam narx\tNasiya narxi\tOʻlchov birligi\tShtrix kod
5\t Чайник, \u0000 1,7 л \t80000\t100,000 so'm\t90.000\t120000\tdona\t="036000291452"
\tTV 43"\t900\t$1,250.50\t\t\tdona\t4 780000 123454
1200,500\tKabel\t2000\t3000\t\t\tmetr\t
`;

test.each([
  ['commas', PLAIN],
  ['a BOM and CRLF', `\ufeff${PLAIN.replaceAll('\n', '\r\n')}`],
  ['CR alone', PLAIN.replaceAll('\n', '\r')],
  ['Russian titles, semicolons, a heading, empty rows and a total', RUSSIAN],
  ['Uzbek titles in another order, tabs and currency signs', UZBEK],
])('a CSV with %s gives the same products', async (_name, content) => {
  expect(flat(await readCsv(content))).toEqual(GOODS);
});

test('a workbook gives them too, from the sheet that has the titles, by its row numbers', async () => {
  const data = [
    ['Baraka'],
    [],
    [null, 'Name', 'Barcode', 'Unit', 'Price', 'Min price', 'Installment price', 'Currency', 'Qty'],
    [null, 'Чайник, 1,7 л', '036000291452', 'pcs', 100000.00000000001, 90000, 120000, 'UZS', 5],
    [null, 'TV 43"', 4780000123454, null, 1250.5, null, null, 'USD'],
    [],
    [null, 'Kabel', null, 'm', 3000, null, null, null, 1200.5],
  ];
  const read = await readXlsx([
    { sheet: 'Cover', data: [['Notes']] },
    { sheet: 'Goods', data },
  ]);
  expect(flat(read)).toEqual(GOODS);
  expect(read.entries.map(entry => entry.line)).toEqual([4, 5, 7]);
});

test("a workbook's number is never ambiguous, and one too long for it is refused", async () => {
  const titles = ['Name', 'Price', 'Unit', 'Qty', 'Barcode'];
  expect(flat(await readXlsx([titles, ['Mix', 9000, 'kg', 1.255]]))).toMatchObject([
    { qty: 1.255 },
  ]);
  await expect(readXlsx([titles, ['Mix', 9000, 'kg', 1, 1234567890123450000]])).rejects.toThrow(
    /line 2: Barcode .* lost digits/
  );
});

test('of two sheets with products, the owner picks one', async () => {
  const sheets = ['Old', 'New'].map(sheet => ({
    sheet,
    data: [
      ['Name', 'Price'],
      [sheet, 1],
    ],
  }));
  await expect(readXlsx(sheets)).rejects.toThrow('"Old", "New" all list products');
  expect(flat(await readXlsx(sheets, { sheet: 'new' }))).toMatchObject([{ name: 'New' }]);
});

test('a currency in the title of the price counts for its rows', async () => {
  expect(flat(await readCsv('Nomi;Narxi ($)\nFen;12,5'))).toMatchObject([
    { salePrice: 1250, priceCurrency: 'USD' },
  ]);
});

test.each([
  [',', 1.25],
  ['.', 1250],
])('with --decimal-mark %s, 1,250 kg is %d', async (decimalMark, qty) => {
  const read = await readCsv('name;price;unit;qty\nMix;9000;kg;1,250', { decimalMark });
  expect(flat(read)).toMatchObject([{ qty }]);
});

test.each([
  ['Товар;Цена розничная;Кол-во, шт.\nA;100;5', 'pcs', 5],
  ['Nomi;Sotuv narx;Soni (kg)\nA;100;2,5', 'kg', 2.5],
  ['Номи;Нархи;Қолдиғи\nA;100;5 дона', 'pcs', 5],
  ['Item;Unit price;Qty on hand\nA;100;12.5m', 'm', 12.5],
  ['Name;Price;Unit;Qty (pcs)\nA;100;kg;2,5', 'kg', 2.5],
])('the stock in %j is read with its unit', async (content, unit, qty) => {
  expect(flat(await readCsv(content))).toMatchObject([{ salePrice: 100, unit, qty }]);
});

test("a quantity in another unit than its row's is refused", async () => {
  await expect(readCsv('Name;Price;Unit;Qty\nA;100;box;5 pcs')).rejects.toThrow('is not in box');
});

test('an installment price of 0 is one that was not set', async () => {
  const read = await readCsv('Name;Price;Min;Installment\nA;100;0;0\nB;100;;0');
  expect(flat(read).map(each => each.installmentPrice)).toEqual([100, 100]);
});

test.each([
  ['1,200.5', '1,500', 1500],
  ['1.200,5', '1.500', 1500],
  ['0,750', '1,500', 1.5],
  ['1 200,500', '5,000', 5],
])('in a column that also has %s, %s kg is %d', async (other, written, qty) => {
  const read = await readCsv(`name;price;qty kg\nA;9;${written}\nB;9;${other}`);
  expect(flat(read)[0].qty).toBe(qty);
});

test.each([['12.5'], ['12,5'], ['0,750\nC;9;1,200.5']])(
  'a column that also has %j does not settle 1,500 kg',
  async others => {
    const content = `name;price;qty kg\nA;9;1,500\nB;9;${others}`;
    await expect(readCsv(content)).rejects.toThrow('line 2: qty kg "1,500" can be read two ways');
  }
);

test.each([
  ['a row of units', 'Name;Price;Qty\n;$;кг\nA;1250,5;2,5'],
  ["a row of the columns' numbers", 'Name;Price $;Qty kg\n1;2;3\nA;1250,5;2,5'],
  ['full-width characters', 'Name;Price;Qty\nA;＄１２５０．５;２.５ ｋｇ'],
  ['an exponent that keeps every digit', 'Name;Price $;Qty kg\nA;1.2505E+03;2.5E+00'],
])('a CSV with %s is read', async (_name, content) => {
  expect(flat(await readCsv(content))).toEqual([
    product('A', null, 'kg', [125_050, 125_050, 125_050], 'USD', 2.5),
  ]);
});

test('what was not read is said', async () => {
  const { notes } = await readCsv('name,price,old price,ean\nA,5,4,36000291452\nTotal,5');
  expect(notes).toEqual([
    'These columns were not read: old price.',
    'The barcode on line 2 may have lost a leading 0: 36000291452.',
    'Line 3 was skipped: it is a total.',
  ]);
});

test.each([
  [';100', 'Name is missing'],
  ['Fen;', 'Price is missing'],
  ['Fen;free', 'Price "free" is not a number'],
  ['Fen;1.25E+07', 'Price "1.25E+07" may be rounded'],
  ['#Н/Д;100', `Name "#Н/Д" is a spreadsheet's error`],
  ['Fen;100;#REF!', `Barcode "#REF!" is a spreadsheet's error`],
  ['Fen;100 руб.', 'Price "100 руб." is in neither UZS nor USD'],
  ['Fen;-5', 'Price "-5" is below 0'],
  ['Fen;12,5', `Price "12,5" has decimals, which so'm do not`],
  ['Fen;$1.250', 'Price "$1.250" can be read two ways'],
  ['Fen;100;4.78E+12', 'Barcode "4.78E+12" lost digits'],
  ['Fen;100;4,78E+12', 'Barcode "4,78E+12" lost digits'],
  ['Fen;100;4780000123454, 036000291452', 'Barcode "4780000123454, 036000291452" holds more'],
  ['Fen;100;0036000291452', 'the barcode 0036000291452 is also on line 3'],
  ['CHOY;100', 'the name "CHOY" is also on line 5'],
  ['Fen;100;;EUR', 'Currency "EUR" is neither UZS nor USD'],
  ['Fen;$100;;UZS', 'its prices are marked both UZS and USD'],
  ['Fen;100;;;0,5', 'Qty "0,5" has decimals, but pcs are counted whole'],
  ['Fen;100;;;1,000', 'Qty "1,000" can be read two ways'],
  ['Fen;100;;;;101', 'Min "101" is above the sale price or the installment price'],
  ['Fen;100;;;2;;yes', 'Qty "2" has no serials'],
  ['Fen;100;;;;;;extra', 'it has 8 cells under 7 column titles'],
  ['"Fen;100', 'a cell opens with a quotation mark'],
  [`${'x'.repeat(999)};100`, `Name "${'x'.repeat(40)}" is refused`],
])('bad row %# is named by its own line, with its cause', async (row, cause) => {
  const above =
    'Name;Price;Barcode;Currency;Qty;Min;Serial tracked\n\n"Two\nlines";5;036000291452\nChoy;7\n';
  await expect(readCsv(above + row)).rejects.toThrow(`1 row needs fixing.\nline 6: ${cause}`);
});

test.each([
  ['', 'has the column titles'],
  ['Name,Cost price\nFen,5', 'has the column titles'],
  ['Name,Price\n\n', 'no rows under the titles'],
  ['Name,Price,Цена\nFen,5,6', '"Price" and "Цена" mean the same'],
])('the file %j is refused', async (content, cause) => {
  await expect(readCsv(content)).rejects.toThrow(cause);
});

test('a file that is not UTF-8 says so, and --encoding reads it', async () => {
  const windows1251 = Buffer.from('name;price\n\xd7\xe0\xe9;5000', 'latin1');
  await expect(readCsv(windows1251)).rejects.toThrow(/not UTF-8.*--encoding windows-1251/);
  const read = await readCsv(windows1251, { encoding: 'windows-1251' });
  expect(flat(read)).toMatchObject([{ name: 'Чай' }]);
});

describe('titles', () => {
  const TEA = { product: { name: 'Tea', barcode: '111', salePrice: 5000 }, qty: 3, cost: 4000 };
  const readTea = async (titles, ...column) =>
    (await readCsv(`${titles}\nTea;111;5000;3;4000;4500`, { column })).entries[0];

  test.each([
    'Наименование;Баркод;Цена: Цена продажи;Остаток;Закупочная цена;Цена: Оптовая',
    'Name;Barcode;Price [Shop];In stock [Shop];Cost;Low stock [Shop]',
    'Товар;Штрихкод EAN13;Розничная цена (UZS);Кол-во [шт];Цена поставки (UZS);Опт',
    'Nomi;Barkod;Narxi [Chilonzor (2)];Soni;Tan narxi;Ulgurji',
  ])('%s are known', async titles => {
    expect(await readTea(titles)).toMatchObject(TEA);
  });

  test('--column names an unknown one, picks one of two, or leaves one unread', async () => {
    const titles = 'Что;Код;Price [A];Qty;Cost;Price [B]';
    const named = ['name=что', 'Штрихкод = Код', 'price=Price [A]'];
    expect(await readTea(titles, ...named)).toMatchObject(TEA);
    expect((await readTea(titles, ...named, 'cost=')).cost).toBeUndefined();
    await expect(readTea(titles, 'name=Что')).rejects.toThrow('Pick one with --column');
    await expect(readTea(titles, ...named, 'qty=Left')).rejects.toThrow('the title "Left"');
    await expect(readTea(titles, 'colour=Код')).rejects.toThrow('one of: name, barcode');
  });
});

describe('costs', () => {
  const readCost = async (title, cells) =>
    (await readCsv(`Name;Qty;Price;${title}\nTea;2;${cells}`)).entries[0];

  test.each([
    ['Cost', '15 000;12,500', 12_500, 'UZS'],
    ['Себестоимость', '15 000;12 345,67', 12_346, 'UZS'],
    ['Cost', '$20;14.5', 1450, 'USD'],
    ['Cost, $', '250 000;14', 1400, 'USD'],
    ['Cost', '$20;180 000 сум', 180_000, 'UZS'],
    ['Закупочная цена;Валюта (Закупочная цена)', '250 000;14;USD', 1400, 'USD'],
    ['Cost', '15 000;0', undefined, undefined],
  ])('%s: %s', async (title, cells, cost, costCurrency) => {
    const entry = await readCost(title, cells);
    expect([entry.cost, entry.costCurrency]).toEqual([cost, costCurrency]);
  });

  test.each(['250 000;14', '$20;180 000'])('%s does not say its currency', async cells => {
    await expect(readCost('Cost', cells)).rejects.toThrow(/line 2: Cost .* Add its currency/);
  });
});
