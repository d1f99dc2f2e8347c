import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import fc from 'fast-check';

import { writeWorkbook } from '../../server/export/workbookWriter.js';
import { readBooks } from '../support/readBooks.js';
import { runBin, scratchFolder } from './runBin.js';
import { OWNER, createCompany } from './shopClient.js';

const writtenAndRead = async (rows, mostRows) => {
  const output = new PassThrough();
  const columns = [{ key: 'value', title: 'value', width: 9, format: 'amount' }];
  const written = writeWorkbook(output, [{ name: 'Rows', columns, rows }], mostRows);
  return readBooks((await Promise.all([buffer(output), written]))[0]);
};

test('any text and any number come back as they were', async () => {
  const piece = fc.oneof(
    fc.constantFrom('=1+1', '007', ' ', '\r\n', '\x1d', '\uffff', '_x0041_', '_x0041', '<&">', "'"),
    fc.string({ unit: 'binary', minLength: 1, maxLength: 3 })
  );
  const number = fc.maxSafeInteger().map(cents => cents / 100);
  const row = fc.oneof(fc.string({ unit: piece, minLength: 1 }), number).map(value => ({ value }));
  await fc.assert(
    fc.asyncProperty(fc.array(row), async rows => {
      expect(await writtenAndRead(rows.values())).toEqual({ Rows: rows });
    }),
    { seed: 1, numRuns: 60 }
  );
});

test.each([
  [4, { Rows: 2, 'Rows 2': 2 }],
  [5, { Rows: 2, 'Rows 2': 2, 'Rows 3': 1 }],
])('%d rows that outgrow a sheet go on in the next', async (length, counts) => {
  const rows = Array.from({ length }, (_, value) => ({ value }));
  const sheets = Object.entries(await writtenAndRead(rows.values(), 2));
  expect(sheets.map(([name, each]) => [name, each.length])).toEqual(Object.entries(counts));
  expect(sheets.flatMap(([, each]) => each)).toEqual(rows);
});

test('a read that fails half way fails the workbook', async () => {
  function* rows() {
    yield { value: 1 };
    throw new Error('The disk is gone');
  }
  await expect(writtenAndRead(rows())).rejects.toThrow('The disk is gone');
});

test('export writes every page of a shop, and a refusal leaves the file as it was', async () => {
  const [folder, dataDir] = [scratchFolder(), scratchFolder()];
  const asOwner = ['--data', dataDir, '--login', OWNER.login];
  const [goods, file] = [join(dataDir, 'goods.csv'), join(folder, 'books.xlsx')];
  const nails = Array.from({ length: 600 }, (_, size) => `Nail ${size};;100;2`);
  writeFileSync(goods, ['Name;Barcode;Price;Quantity', '=1+1;00123;100;7', ...nails].join('\n'));
  await createCompany(['--data', dataDir]);
  await runBin(['import-products', goods, ...asOwner, '--warehouse', 'Shop']);

  expect(await runBin(['export', file, ...asOwner])).toMatchObject({ code: 0, stderr: '' });
  const saved = readFileSync(file);
  const { Stock } = await readBooks(saved);
  expect(new Set(Stock.map(row => row.Product)).size).toBe(601);
  expect(Stock[0]).toMatchObject({ Product: '=1+1', Barcode: '00123', 'At the end': 7 });

  for (const [args, cause] of [
    [[file], 'add --force'],
    [[file, '--force', '--login', 'nobody'], 'Only an owner'],
    [[file, '--force', '--from', '31.01.2027'], 'year-month-day'],
    [[join(folder, 'books.csv')], '.xlsx'],
  ]) {
    const refused = await runBin(['export', ...asOwner, ...args]);
    expect(refused).toMatchObject({ code: 1, stderr: expect.stringContaining(cause) });
  }
  expect(readdirSync(folder)).toEqual(['books.xlsx']);
  expect(readFileSync(file).equals(saved)).toBe(true);
});
