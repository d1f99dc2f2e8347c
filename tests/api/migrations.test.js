import { checkBalances } from '../../server/check/checkBalances.js';
import { createFirstTables } from '../../server/storage/migrations/1-firstTables.js';
import { openDatabase } from '../../server/storage/openDatabase.js';
import { expectNothingLost, storeTables } from '../support/storeTables.js';
import { scratchPlace, startTestServer } from '../support/testServer.js';
import { tables, answers } from './storedShop.json';

// storedShop.json has the rows that the first release stored for two companies, and its answers.

let scratch, place;

beforeEach(async () => {
  scratch = await scratchPlace();
  place = await storeTables(scratch.place, [createFirstTables], tables);
});

afterEach(() => scratch.drop());

const withServer = async work => {
  const server = await startTestServer({ place });
  try {
    await work(server);
    expect(await checkBalances(server.database)).toEqual([]);
  } finally {
    await server.close();
  }
};

test('a shop of the first release gives the answers that it gave', () =>
  withServer(async server => {
    for (const { login, path, query, answer } of answers) {
      const client = await server.signIn(login);
      const expected = path === '/sales/totals' ? expect.objectContaining(answer) : answer;
      expect([path, query, await client.get(path, query)]).toEqual([path, query, expected]);
    }
  }));

test('its sales gain the cost that their receipts had', () =>
  withServer(async server => {
    const owner = await server.signIn('owner');
    const unitCosts = { Kettle: 80_000, Phone: 2_000_000, Cable: 2400 };
    const sales = (await owner.get('/sales')).items;
    expect(sales.length).toBeGreaterThan(1);
    for (const { id, lines } of sales) {
      expect((await owner.get(`/sales/${id}/costs`)).lines).toEqual(
        lines.map(({ productId, name, qty }) => ({ productId, cost: unitCosts[name] * qty }))
      );
    }
  }));

test('its customers can be renamed and its sales voided', () =>
  withServer(async server => {
    const owner = await server.signIn('owner');
    const [{ id }] = (await owner.get('/customers', { q: 'anvar' })).items;
    await owner.patch(`/customers/${id}`, { name: 'Botir' });
    expect((await owner.get('/contracts', { q: 'anvar' })).items).toEqual([]);
    expect((await owner.get('/contracts', { q: 'bot' })).items).toMatchObject([{ number: 2 }]);

    const today = { customerId: id, from: '2027-03-10' };
    const [sale] = (await owner.get('/sales', today)).items;
    await owner.post(`/sales/${sale.id}/void`, { reason: 'Mistake' });
    expect(await owner.get('/sales/totals', today)).toMatchObject({ count: 1, sold: 100_000 });
  }));

test('its sales are found by their references, whole or by their ends', () =>
  withServer(async server => {
    const owner = await server.signIn('owner');
    const { items } = await owner.get('/sales');
    expect(items.length).toBeGreaterThan(0);
    for (const sale of items) {
      for (const q of [sale.reference, sale.reference.slice(-5)]) {
        expect((await owner.get('/sales', { q })).items).toContainEqual(sale);
      }
    }
  }));

test('every row that it stored is kept', async () => {
  const beforeMigrate = jest.fn();
  const database = await openDatabase({ ...place, beforeMigrate });
  try {
    expect(beforeMigrate).toHaveBeenCalledWith(expect.objectContaining({ from: 1 }));
    await expectNothingLost(database, tables);
  } finally {
    await database.close();
  }
});

test('a server of the first release that is still running cannot count a sale', () =>
  withServer(async ({ database }) => {
    const sum = { ...tables.saleTotals[0], period: '2027-03-11' };
    const counting = database.committed.db.insertInto('saleTotals').values(sum).execute();
    await expect(counting).rejects.toHaveProperty('message', expect.stringContaining('saleTotals'));
  }));
