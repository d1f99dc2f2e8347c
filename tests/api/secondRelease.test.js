import { checkBalances } from '../../server/check/checkBalances.js';
import { createFirstTables } from '../../server/storage/migrations/1-firstTables.js';
import { speedUpSearches } from '../../server/storage/migrations/2-quickSearches.js';
import { expectNothingLost, storeTables } from '../support/storeTables.js';
import { scratchPlace, startTestServer } from '../support/testServer.js';
import { answers, cursor, sent, tables } from './storedShop2.json';

// storedShop2.json has the rows that 0.2.0 stored for a shop with no kinds of account, its answers
// to the owner, and a cashier's last queued sale and place in the feed.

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

const idOf = name => tables.accounts.find(account => account.name === name).id;
const sort = (name, kind) => owner.patch(`/accounts/${idOf(name)}`, { kind });

test('it keeps every row, and gives the answers that it gave', async () => {
  await expectNothingLost(server.database, tables);
  for (const { path, answer } of answers) {
    expect({ path, answer: await owner.get(path) }).toMatchObject({ path, answer });
  }
  expect(await (await server.signIn(sent.login)).post(sent.path, sent.body)).toEqual(sent.answer);
});

test('updated twice, as a restored backup is, it signs its proofs with the same key', async () => {
  const again = await scratchPlace();
  const place = await storeTables(again.place, [createFirstTables, speedUpSearches], tables);
  const other = await startTestServer({ place });
  const keyOn = async ({ database }) =>
    (await database.read(1, tables => tables.find('companies', {}))).proofKey;
  const keys = [await keyOn(server), await keyOn(other)];
  await other.close();
  await again.drop();
  expect(keys).toEqual([expect.stringMatching(/^[\w-]{43}$/), keys[0]]);
});

test('whatever its accounts are named, they are unsorted drawers of no warehouse', async () => {
  const unsorted = { kind: 'drawer', warehouseId: null, holderId: null, sorted: false };
  expect((await owner.get('/accounts')).items).toMatchObject(
    ['Card-UZS', 'Cash-USD', 'Cash-UZS', 'Safe'].map(name => ({ name, ...unsorted }))
  );
});

test("a cashier's copy carries on, and loses the safe's balance once it is sorted", async () => {
  await sort('Safe', 'safe');
  const { reset, items } = await (await server.signIn('cashier')).get('/changes', { cursor });
  const accounts = items.filter(({ type }) => type === 'account').map(({ record }) => record);
  expect([reset, accounts]).toMatchObject([false, [{ name: 'Safe', kind: 'safe' }]]);
  expect(accounts[0]).not.toHaveProperty('balance');
});

test('a sale whose change left the card can be voided after the card is sorted', async () => {
  await sort('Card-UZS', 'cashless');
  const { id } = tables.sales.find(({ number }) => number === 1);
  await owner.post(`/sales/${id}/void`, { reason: 'It was paid in cash' });
  expect((await owner.get(`/accounts/${idOf('Card-UZS')}`)).balance).toBe(0);
});
