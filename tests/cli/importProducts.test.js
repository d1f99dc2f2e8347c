import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { runBin, scratchFolder, startBin, withFileSizeLimit } from './runBin.js';
import { OWNER, createCompany, signIn } from './shopClient.js';

const CATALOGUE = `Name;Barcode;Unit;Price;Currency;Qty
Kettle;036000291452;pcs;100 000;;5
Cable;;m;3000;;12,5
Router;4780000123454;;35,90;USD;
`;

const data = ['--data', scratchFolder()];
let server;
let companies = 0;
beforeAll(async () => {
  server = await startBin(['serve', ...data]);
});

const newShop = async () => {
  const access = { ...OWNER, login: `owner${(companies += 1)}` };
  await createCompany(data, access);
  const importText = (content, ...flags) => {
    const file = join(scratchFolder(), 'goods.csv');
    writeFileSync(file, content);
    return runBin(['import-products', file, ...data, '--login', access.login, ...flags]);
  };
  return { owner: await signIn(server.url, access), importText };
};

test('a dry run shows each row, the real one adds them, and a second adds nothing', async () => {
  const { owner, importText } = await newShop();
  const dryRun = await importText(CATALOGUE, '--warehouse', 'Doʻkon', '--dry-run');
  expect(dryRun.stdout.split('\n')).toEqual([
    "line 2: Kettle | 036000291452 | price 100 000 so'm | min 100 000 so'm | installment 100 000 so'm | qty 5 pcs | new",
    "line 3: Cable | no barcode | price 3 000 so'm | min 3 000 so'm | installment 3 000 so'm | qty 12.5 m | new",
    'line 4: Router | 4780000123454 | price $35.90 | min $35.90 | installment $35.90 | qty 0 pcs | new',
    'Dry run, so nothing was changed. Would add: 3. With opening stock in "Doʻkon": 2. Already there: 0.',
    '',
  ]);
  expect([await owner.all('/products'), await owner.all('/warehouses')]).toEqual([[], []]);

  expect((await importText(CATALOGUE, '--warehouse', 'Doʻkon')).stdout).toContain('Added: 3.');
  const again = await importText(CATALOGUE.replace('036', '0036').replace('3000', '3500'));
  expect(again.stdout).toMatch(/Cable.*keeps its other prices\n.*\nAdded: 0. Already there: 3./);

  expect(await owner.all('/products')).toMatchObject([
    { name: 'Cable', salePrice: 3000 },
    { name: 'Kettle', barcode: '036000291452' },
    { name: 'Router', salePrice: 3590, minPrice: 3590, priceCurrency: 'USD' },
  ]);
  const movements = (await owner.all('/movements')).map(each => `${each.type} ${each.qtyDelta}`);
  expect(movements.sort()).toEqual(['adjust 12.5', 'adjust 5']);
  expect(await owner.all('/suppliers')).toEqual([]);
});

test('a file that comes back with its barcodes filled in doubles nothing', async () => {
  const { owner, importText } = await newShop();
  await importText('Name;Price;Qty\nTea;5000;10\nSoap;3000;4', '--warehouse', 'A');
  const filledIn =
    'Name;Price;Qty;Barcode\nTea;5000;10;111\nTea;9000;2;222\nSoap;3000;1;333\nSoap;3000;4;';
  expect((await importText(filledIn)).stdout).toMatch(/line 2: .* gets this barcode\n/);
  expect((await importText(filledIn)).stdout).toContain('Added: 0.');

  const barcodes = new Map((await owner.all('/products')).map(each => [each.id, each.barcode]));
  const stock = (await owner.all('/stock')).map(row => `${barcodes.get(row.productId)} ${row.qty}`);
  expect(stock.sort()).toEqual(['111 10', '222 2', '333 1', 'null 4']);
});

test("a second warehouse's file gives it stock of the same products, once", async () => {
  const { owner, importText } = await newShop();
  await importText(CATALOGUE, '--warehouse', 'A');
  const branch = await owner.post('/warehouses', { name: 'B' });
  const [, kettle] = await owner.all('/products');
  await owner.send('PATCH', `/products/${kettle.id}`, { moreBarcodes: ['K2'] });
  const file =
    'Name;Баркод;Price;Qty;Cost\nЧайник;K2;90000;2;$6\nCable;;3000;4 kg;\nFan;;9000;1;7000';
  const importFile = (...flags) => importText(file, '--warehouse', 'B', ...flags);

  expect((await importFile()).stderr).toContain('line 2: a cost in dollars needs a rate');
  await owner.send('PUT', '/company/rate', { usdRate: 12_500 });
  expect((await importFile('--dry-run')).stdout).toMatch(
    /cost \$6.00 \| already there, and gets this stock.*\n.*it is counted in m\n.*\n.*Would add: 1/
  );
  expect((await importFile()).stdout).toContain('With opening stock in "B": 2.');
  expect((await importFile()).stdout).toContain('Quantities left out: 3.');
  const stock = (await owner.all('/stock')).filter(row => row.warehouseId === branch.id);
  expect(stock.map(row => row.qty)).toEqual([0, 1, 2, 0]);
  expect((await runBin(['check', ...data])).code).toBe(0);
});

test('an archived product does not come back, but its barcode may go to other goods', async () => {
  const { owner, importText } = await newShop();
  const file = 'Name;Price;Qty;Barcode\nTea;5000;10;111';
  await importText(file, '--warehouse', 'A');
  const [tea] = await owner.all('/products');
  await owner.send('PATCH', `/products/${tea.id}`, { deleted: true });
  expect((await importText(file)).stdout).toMatch(/in the archive\nAdded: 0/);
  expect((await importText(file.replace('Tea', 'Soap'))).stdout).toContain('Added: 1.');
});

test('bad rows, an unclear warehouse or a login that is no owner import nothing', async () => {
  const { owner, importText } = await newShop();
  const refusal = async (...args) => {
    const { code, stderr } = await importText(...args);
    expect(code).toBe(1);
    return stderr;
  };
  expect(await refusal(CATALOGUE)).toContain('Name one with --warehouse');
  await owner.post('/warehouses', { name: 'A' });
  expect(await refusal(`${CATALOGUE}Fan;4.78E+12;;9\n\nLamp\n`)).toMatch(
    /^error: Nothing was imported: 2 rows need fixing.\nline 5: Barcode.*\nline 7: Price is missing\n$/
  );
  await owner.post('/warehouses', { name: 'B' });
  expect(await refusal(CATALOGUE)).toContain('one of: "A", "B"');
  expect(await refusal(CATALOGUE, '--warehouse', 'C')).toContain('named "C"');
  await owner.post('/employees', { ...OWNER, name: 'Ali', login: 'ali', role: 'storekeeper' });
  expect(await refusal(CATALOGUE, '--login', 'ali')).toContain('Only an owner');
  expect(await refusal(CATALOGUE, '--encoding', 'klingon')).toContain('windows-1251');
  expect(await owner.all('/products')).toEqual([]);
});

test('a large import shows progress, and reaches a phone in pages', async () => {
  const { owner, importText } = await newShop();
  const pull = async from => {
    const pages = [];
    do {
      const cursor = pages.at(-1)?.next ?? from;
      pages.push(
        await owner.get(
          `/changes?${new URLSearchParams({ limit: 1000, ...(cursor && { cursor }) })}`
        )
      );
    } while (pages.at(-1).next);
    return pages;
  };
  const { cursor } = (await pull()).at(-1);

  const rows = Array.from({ length: 6000 }, (_, n) => `Product ${n},${1000 + n},2`);
  const result = await importText(['name,price,qty', ...rows].join('\n'), '--warehouse', 'A');
  expect(result).toMatchObject({ code: 0, stderr: 'Read 6000 rows\nAdded 5000 of 6000\n' });
  expect(result.stdout.split('\n').slice(50)).toEqual([
    'and 5950 more rows: see --list-all',
    'Added: 6000. With opening stock in "A": 6000. Already there: 0.',
    '',
  ]);

  const pages = await pull(cursor);
  const items = pages.flatMap(page => page.items);
  expect(Math.max(...pages.map(page => page.items.length))).toBeLessThanOrEqual(2100);
  expect(items.filter(item => item.type === 'product')).toHaveLength(6000);
  expect(items.filter(item => item.type === 'stock' && item.record.qty === 2)).toHaveLength(6000);
  expect(await runBin(['check', ...data])).toMatchObject({ code: 0 });
});

test('an import that a full disk stops says so, and adds the rest when it is run again', async () => {
  const own = ['--data', scratchFolder()];
  await createCompany(own);
  const file = join(scratchFolder(), 'goods.csv');
  const rows = Array.from({ length: 3000 }, (_, n) => `Product ${n},9,2`);
  writeFileSync(file, ['name,price,qty', ...rows].join('\n'));
  const args = ['import-products', file, ...own, '--login', OWNER.login, '--warehouse', 'A'];

  const { code, stderr } = await runBin(args, { command: withFileSizeLimit(2000) });
  const stored = Number(/^Stopped after (\d+) of 3000. Import the file again/.exec(stderr)?.[1]);
  expect([code, stored > 0]).toEqual([1, true]);

  const { stdout } = await runBin([...args, '--list-all']);
  expect(stdout).toContain(`Added: ${3000 - stored}. With opening stock in "A": ${3000 - stored}.`);
  expect(stdout.match(/already there, and keeps its stock$/gm)).toHaveLength(stored);
  expect(await runBin(['check', ...own])).toMatchObject({ code: 0 });
});
