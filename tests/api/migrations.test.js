import { checkBalances } from '../../server/check/checkBalances.js';
import { createFirstTables } from '../../server/storage/migrations/1-firstTables.js';
import { openDatabase } from '../../server/storage/openDatabase.js';
import { connectPostgres } from '../../server/storage/postgres.js';
import { connectSqliteMemory } from '../../server/storage/sqlite.js';
import { scratchPlace, startTestServer } from '../support/testServer.js';
import { tables, answers } from './storedShop.json';

// storedShop.json has the rows that the first release stored for two companies, and its answers.

const storeFirstRelease = async ({ databaseUrl }) => {
  const { db, dialect, sqlite } = databaseUrl
    ? connectPostgres(databaseUrl)
    : connectSqliteMemory();
  await createFirstTables(db, dialect);
  for (const [table, rows] of Object.entries(tables)) {
    await db.insertInto(table).values(rows).execute();
  }
  const place = databaseUrl ? { databaseUrl } : { memory: sqlite.serialize() };
  await db.destroy();
  return place;
};

let scratch, place;

beforeEach(async () => {
  scratch = await scratchPlace();
  place = await storeFirstRelease(scratch.place);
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
      expect([path, query, await client.get(path, query)]).toEqual([path, query, answer]);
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

test('every row that it stored is kept, apart from the old search index', async () => {
  const beforeMigrate = jest.fn();
  const database = await openDatabase({ ...place, beforeMigrate });
  const rowsOf = table => database.committed.db.selectFrom(table).selectAll().execute();
  try {
    expect(beforeMigrate).toHaveBeenCalledWith(expect.objectContaining({ from: 1 }));
    for (const [table, rows] of Object.entries(tables)) {
      if (['schemaVersion', 'customerWords'].includes(table)) continue;
      expect(await rowsOf(table)).toEqual(expect.arrayContaining(rows));
    }
  } finally {
    await database.close();
  }
});
