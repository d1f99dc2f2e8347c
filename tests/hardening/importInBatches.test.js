import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import fc from 'fast-check';
import { actAs } from '../../server/commands/actAs.js';
import { importCatalogue } from '../../server/import/importCatalogue.js';
import { readCatalogue } from '../../server/import/readCatalogue.js';
import { freshShop, startShop } from '../api/shopFixture.js';
import { scratchFolder } from '../cli/runBin.js';
import { seeded } from './oddValues.js';

const file = join(scratchFolder(), 'goods.csv');

const bulbs = count => Array.from({ length: count }, (_, n) => `Bulb ${n},B${n},9,1`);

const importRows = async ({ server, warehouse }, rows, options) => {
  writeFileSync(file, ['name,barcode,price,qty', ...rows].join('\n'));
  const { entries } = await readCatalogue(file);
  const owner = await actAs(server.services, 'owner');
  const defaults = { warehouseName: warehouse.name, onProgress: () => {} };
  return importCatalogue(owner, entries, { ...defaults, ...options });
};

/** Every product as `name,barcode,quantity`. */
const goodsOf = async shop => {
  const stock = await shop.list('/stock', { limit: 1000, warehouseId: shop.warehouse.id });
  const qtyOf = new Map(stock.map(row => [row.productId, row.qty]));
  const products = await shop.list('/products', { limit: 1000 });
  return products.map(({ id, name, barcode }) => `${name},${barcode},${qtyOf.get(id)}`).sort();
};

describe('beside a till', () => {
  const shop = freshShop();

  test('a sale is posted between two batches of an import', async () => {
    let selling;
    const onProgress = () => (selling ??= shop.cashier.post('/sales', shop.sale()));
    await importRows(shop, bulbs(1500), { onProgress });
    await selling;
    const newestFirst = (await shop.list('/movements', { limit: 1000 })).map(row => row.type);
    expect(newestFirst.indexOf('sale')).toBeGreaterThanOrEqual(500);
  });

  test('a dry run takes no lock', async () => {
    const write = jest.spyOn(shop.server.database, 'write');
    const { rows } = await importRows(shop, bulbs(3), { dryRun: true });
    expect([rows.length, write.mock.calls.length]).toEqual([3, 0]);
  });

  test('two imports at once add each product once', async () => {
    const rows = [...bulbs(600), 'Tea,,9,1'];
    const before = await goodsOf(shop);
    const outcomes = await Promise.all([importRows(shop, rows), importRows(shop, rows)]);
    expect(outcomes.flatMap(each => each.rows).filter(row => !row.existing)).toHaveLength(601);
    expect(await goodsOf(shop)).toHaveLength(before.length + 601);
  });
});

test('an import that stops and is run again ends as one that never stopped', async () => {
  const named = fc.uniqueArray(
    fc.tuple(fc.constantFrom('Tea', 'Soap'), fc.constantFrom('', '1', '2')),
    { selector: String, minLength: 1 }
  );
  const toRows = pairs =>
    pairs.map(([name, code], at) => `${name},${code && name + code},9,${at + 1}`);
  const stop = () => {
    throw new Error('Stopped');
  };
  const goodsAfter = async (earlier, rows, stops) => {
    const shop = await startShop();
    await importRows(shop, earlier);
    if (stops)
      await expect(importRows(shop, rows, { onProgress: stop })).rejects.toThrow('Stopped');
    await importRows(shop, rows);
    return goodsOf(shop).finally(shop.server.close);
  };
  const property = fc.asyncProperty(fc.constantFrom('Salt', 'Tea'), named, async (had, pairs) => {
    const [first, ...rest] = toRows(pairs);
    const files = [[`${had},,9,7`], [first, ...bulbs(500), ...rest]];
    expect(await goodsAfter(...files, true)).toEqual(await goodsAfter(...files, false));
  });
  const sameNameOverTwoBatches = [
    'Salt',
    [
      ['Tea', '1'],
      ['Tea', ''],
    ],
  ];
  await fc.assert(property, { ...seeded(4), examples: [sameNameOverTwoBatches] });
});
