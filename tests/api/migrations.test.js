import { checkBalances } from '../../server/check/checkBalances.js';
import { createFirstTables } from '../../server/storage/migrations/1-firstTables.js';
import { openDatabase } from '../../server/storage/openDatabase.js';
import { storeTables } from '../support/storeTables.js';
import { scratchPlace, startTestServer } from '../support/testServer.js';
import { tables, answers } from './storedShop.json';

// storedShop.json has the rows that the first release stored for two companies, and its answers.

const ADDED_TABLES = ['customerTerms', 'contractTerms', 'saleSums'];

const storeFirstRelease = (where, ...steps) =>
  storeTables(where, [...steps, createFirstTables], tables);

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
      expect(await rowsOf(table === 'saleTotals' ? 'saleSums' : table)).toEqual(
        expect.arrayContaining(rows.map(row => expect.objectContaining(row)))
      );
    }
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

test('its dump, restored over the updated shop, is updated afresh', async () => {
  let updated;
  await withServer(async server => {
    await (await server.signIn('owner')).post('/customers', { name: 'Botir' });
    updated = place.databaseUrl ? place : { image: server.database.sqlite.serialize() };
  });
  // As `pg_restore --clean` does, which drops only what the dump has.
  place = await storeFirstRelease(updated, async db => {
    const present = await db.introspection.getTables();
    for (const { name } of present.filter(table => !ADDED_TABLES.includes(table.name))) {
      await db.schema.dropTable(name).execute();
    }
  });
  await withServer(async server => {
    const owner = await server.signIn('owner');
    expect((await owner.get('/customers', { q: 'karimov' })).items).toHaveLength(2);
    expect(await server.database.committed.of(1).find('customerTerms', { term: 'b' })).toBe(
      undefined
    );
  });
});

// If this fails, the rules have changed: add a migration that makes these rows again.
test('terms and periods are stored as shops that are already updated have them', () =>
  withServer(async ({ database }) => {
    const valuesOf = async (table, column) => {
      const rows = database.committed.of(2).from(table).select(column).distinct().orderBy(column);
      return (await rows.execute()).map(row => row[column]);
    };
    const terms = `+1234 +12345 +123456 +1234567 +4567 +9012 +90123 +901234 +9012345 +90123456
      +901234567 +9989012 +99890123 +998901234 +9989012345 +99890123456 +998901234567
      a an anv anva anvar k ka kar kari karim karimo karimov`.split(/\s+/);
    expect(await valuesOf('customerTerms', 'term')).toEqual(terms);
    expect(await valuesOf('contractTerms', 'term')).toEqual(terms);
    const customer = `all:${tables.customers.find(({ tenant }) => tenant === 2).id}`;
    expect(await valuesOf('saleSums', 'period')).toEqual([
      ...['2027-01-30', 'all', 'all 2027-01'],
      ...[customer, `${customer} 2027-01`, `${customer}:2027-01-30`],
    ]);
  }));
