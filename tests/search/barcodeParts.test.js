import { barcodePartIn, createBarcodePartFinder } from '../../src/database/search/barcodeParts.js';

const find = createBarcodePartFinder([
  { name: 'Tea', barcode: '4782345400001' },
  { name: 'Soap', barcode: null },
  { name: 'Old kettle', barcode: '4780000123454', deleted: true },
  { name: 'Kettle', barcode: '4780000123454', moreBarcodes: ['kt-9071'] },
]);

test.each([
  ['23454', ['Kettle', 'Tea']],
  ['3454', ['Kettle']],
  ['4 780000', ['Kettle']],
  ['9071', ['Kettle']],
  ['е-9071', ['Kettle']],
  ['454', []],
  ['4780', []],
  ['00014780', []],
])('%j is a part of the barcodes of %j', (text, names) => {
  const part = barcodePartIn(text);
  expect(part ? find(part, 5).map(({ name }) => name) : []).toEqual(names);
});
