import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import Papa from 'papaparse';
import writeWorkbook from 'write-excel-file/node';
import { RuleError } from '../../domain/errors.js';
import { checkBalances } from '../../server/check/checkBalances.js';
import { actAs } from '../../server/commands/actAs.js';
import { importCatalogue } from '../../server/import/importCatalogue.js';
import { readCatalogue } from '../../server/import/readCatalogue.js';
import { scratchFolder } from '../cli/runBin.js';
import { openSampleShop } from '../support/sampleShop.js';
import { startTestServer } from '../support/testServer.js';
import { oddText, seeded, spoiled } from './oddValues.js';
import { dumpTables } from './shopState.js';

const TITLES = ['Name', 'Barcode', 'Unit', 'Price', 'Min', 'Installment', 'Currency', 'Qty'];
const folder = scratchFolder();

const table = fc
  .noBias(fc.integer({ min: 1, max: 1e9 }))
  .map(n => [
    TITLES,
    [`Fan ${n}`, `F${n}`, 'pcs', '5000', '4000', '6000', 'UZS', '2'],
    [`Wire ${n}`, '', 'm', '1.5', '', '', 'USD', '0.25'],
  ]);

let server;
let owner;
beforeAll(async () => {
  server = await startTestServer();
  await openSampleShop(server);
  owner = await actAs(server.services, 'owner');
});
afterAll(() => server.close());

const readBytes = (name, content) => {
  writeFileSync(join(folder, name), content);
  return readCatalogue(join(folder, name));
};

const importFile = async (name, content) => {
  const { entries } = await readBytes(name, content);
  const { items } = await owner.call('GET /warehouses');
  const options = { warehouseName: items[0].name, onProgress: () => {} };
  const { rows } = await importCatalogue(owner, entries, options);
  return rows.filter(row => !row.existing).length;
};

const expectWholeOrNothing = async (name, content) => {
  const before = await dumpTables(server.database);
  const outcome = await importFile(name, content).catch(error => error);
  if (typeof outcome === 'number') {
    expect(await importFile(name, content)).toBe(0);
  } else {
    expect(outcome).toBeInstanceOf(RuleError);
    expect(await dumpTables(server.database)).toBe(before);
  }
};

test('a CSV with one odd part is imported once, or refused with nothing written', async () => {
  const asCsv = rows =>
    Papa.unparse(
      rows.map(row =>
        [row].flat().map(cell => (typeof cell === 'string' ? cell : JSON.stringify(cell)))
      )
    );
  const property = fc.asyncProperty(spoiled(table), rows =>
    expectWholeOrNothing('a.csv', asCsv(rows))
  );
  await fc.assert(property, seeded(200));
  expect(await checkBalances(server.database)).toEqual([]);
});

test('so is any run of separators, quotes and odd text, and any bytes', async () => {
  const piece = fc.oneof(oddText, fc.constantFrom(',', ',', '\n', '\r', '"', '7', 'Fan'));
  const text = fc.array(piece).map(pieces => `name,price,qty\n${pieces.join('')}`);
  const content = fc.oneof(text, fc.uint8Array({ maxLength: 200 }));
  await fc.assert(
    fc.asyncProperty(content, bytes => expectWholeOrNothing('b.csv', bytes)),
    seeded(200)
  );
});

test('so is a workbook with a changed byte, or cut short', async () => {
  const workbook = await writeWorkbook(fc.sample(table, seeded(1))[0]).toBuffer();
  const damaged = fc
    .tuple(fc.nat(workbook.length - 1), fc.option(fc.nat(255)))
    .map(([at, byte]) =>
      byte === null ? workbook.subarray(0, at) : Buffer.from(workbook).fill(byte, at, at + 1)
    );
  await fc.assert(
    fc.asyncProperty(damaged, bytes => expectWholeOrNothing('c.xlsx', bytes)),
    seeded(60)
  );
});

test.each([
  ['rows', `name,price\n${'a,1\n'.repeat(200_001)}`, 'over 200000 rows'],
  ['size', Buffer.alloc(51 * 2 ** 20), 'over 50 MB'],
  ['a cell', `name,price,barcode\nFan,1,${'1 '.repeat(2e6)}x`, 'line 2: barcode'],
])('a file past the limit on %s is refused', async (_limit, content, cause) => {
  await expect(readBytes('e.csv', content)).rejects.toThrow(cause);
});
