import { checkBalances } from '../../server/check/checkBalances.js';
import { checkCounts } from '../../server/check/recheckCounts.js';
import { createFirstTables } from '../../server/storage/migrations/1-firstTables.js';
import { speedUpSearches } from '../../server/storage/migrations/2-quickSearches.js';
import { storeTables } from '../support/storeTables.js';
import { scratchPlace, startTestServer } from '../support/testServer.js';
import { offlineAt, tables } from './storedCounts.json';

// storedCounts.json has the rows that 0.2.0 stored for a shop that had 5 Kettles, 5 Irons, a Lamp and
// the Phones s1 and S2. After `offlineAt` it counted 3 Kettles and 5 Irons, and wrote off s1. Sale 1
// is of 2 Irons from before that count, and sales 2 and 3 are both of the one Lamp.

let scratch, server, owner;

beforeEach(async () => {
  scratch = await scratchPlace();
  const place = await storeTables(scratch.place, [createFirstTables, speedUpSearches], tables);
  server = await startTestServer({ place });
  owner = await server.signIn('owner');
});

afterEach(async () => {
  const mismatches = await checkBalances(server.database);
  await server.close();
  await scratch.drop();
  expect(mismatches).toEqual([]);
});

const idOf = name => tables.products.find(product => product.name === name).id;
const stock = async () =>
  Object.fromEntries((await owner.get('/stock')).items.map(row => [row.productName, row.qty]));
const voidSale = (number, fields) => {
  const { id } = tables.sales.find(sale => sale.number === number);
  return owner.post(`/sales/${id}/void`, { reason: 'No', ...fields });
};

const AS_STORED = { Kettle: 3, Iron: 3, Lamp: 0, Phone: 1 };

test('its adjustments are counts, one that found no difference too', async () => {
  expect(await stock()).toEqual(AS_STORED);
  const serialId = tables.serials.find(serial => serial.removed).id;
  const sale = await owner.post('/sales', {
    warehouseId: tables.warehouses[0].id,
    currency: 'UZS',
    payType: 'cash',
    accountId: tables.accounts[0].id,
    lines: [
      { productId: idOf('Kettle'), qty: 2, price: 1000 },
      { productId: idOf('Iron'), qty: 1, price: 1000 },
      { productId: idOf('Phone'), qty: 1, price: 1000, serialId },
    ],
    queued: true,
    at: offlineAt,
  });
  expect([sale.flags, await stock()]).toEqual([[], AS_STORED]);
  const { items } = await owner.get('/serials', { code: 'S1' });
  expect(items).toMatchObject([{ id: serialId, status: 'sold' }]);
});

test('a late sale that it took off after a count goes back there when it is voided', async () => {
  await voidSale(1, { nothingChangedHands: true });
  expect(await stock()).toMatchObject({ Iron: 5 });
});

test.each([2, 3])('its cover is a loan, which voiding sale %d takes back', async number => {
  await voidSale(number);
  expect(await stock()).toMatchObject({ Lamp: 0 });
});

test.each([
  ['counts', { counted: 9000 }, /stock after the count/],
  ['counts', { firstDifference: 9000 }, /first difference of the count/],
  ['stock', { countedAt: 1 }, /last counted/],
])('check notices %s with %j', async (table, damage, name) => {
  const undone = new Error('Leaves the shop as it was');
  const checking = server.database.write(1, async tables => {
    await tables.db.updateTable(table).set(damage).execute();
    const mismatches = (await checkCounts(tables)).filter(each => each.kept !== each.recomputed);
    expect(mismatches).toContainEqual(
      expect.objectContaining({ name: expect.stringMatching(name) })
    );
    throw undone;
  });
  await expect(checking).rejects.toBe(undone);
});
