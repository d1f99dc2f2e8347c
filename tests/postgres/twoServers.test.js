import { randomUUID } from 'node:crypto';
import { runBin, startBin } from '../cli/runBin.js';
import { clientOf, createCompany, signIn, stockKettles } from '../cli/shopClient.js';
import { scratchDatabase } from './scratchDatabase.js';

let storage;
let servers;
let companies = 0;

// Both start at once on the empty database, so they race to make its tables too.
beforeAll(async () => {
  storage = ['--database-url', await scratchDatabase()];
  servers = await Promise.all([1, 2].map(() => startBin(['serve', ...storage])));
});

afterEach(async () => {
  expect(await runBin(['check', ...storage])).toMatchObject({ code: 0 });
});

const newShop = async kettles => {
  const access = { login: `owner${(companies += 1)}`, password: 'olma-anor-2718' };
  await createCompany(storage, access);
  const owner = await signIn(servers[0].url, access);
  const tills = servers.map(server => clientOf(server.url, owner.token));
  const atOnce = (path, bodies) =>
    Promise.all(bodies.map((body, turn) => tills[turn % 2].send('POST', path, body)));
  return { owner, tills, atOnce, sale: await stockKettles(owner, kettles) };
};

const outcomes = answers => answers.map(({ status, body }) => body.error?.code ?? status).sort();
const times = (count, value) => Array(count).fill(value);

test('40 sales race for the last 7 units, and 7 win with gapless numbers', async () => {
  const { owner, atOnce, sale } = await newShop(7);
  const answers = await atOnce('/sales', times(40, sale));
  expect(outcomes(answers)).toEqual([...times(7, 201), ...times(33, 'insufficient_stock')]);
  expect((await owner.all('/sales')).map(each => each.number).sort()).toEqual([
    1, 2, 3, 4, 5, 6, 7,
  ]);
  expect(await owner.all('/stock')).toMatchObject([{ qty: 0 }]);
  expect(await owner.all('/accounts')).toMatchObject([{ balance: 700_000 }]);
});

test('a clientId sent to both servers at once makes one sale, with one answer', async () => {
  const { owner, atOnce, sale } = await newShop(100);
  const bodies = times(20, sale).map(body => ({ ...body, clientId: randomUUID() }));
  const groups = await Promise.all(bodies.map(body => atOnce('/sales', times(4, body))));
  for (const answers of groups) expect(answers).toEqual(times(4, { ...answers[0], status: 201 }));
  expect(await owner.all('/sales')).toHaveLength(20);
  expect(await owner.all('/stock')).toMatchObject([{ qty: 80 }]);
});

test('a sale is voided once, and a balance is spent once', async () => {
  const { owner, atOnce, sale } = await newShop(5);
  const { id } = await owner.post('/sales', sale);
  await owner.post('/sales', sale);
  const voids = await atOnce(`/sales/${id}/void`, times(6, { reason: 'Returned' }));
  expect(outcomes(voids)).toEqual([200, ...times(5, 'already_done')]);

  const expense = { type: 'expense', accountId: sale.accountId, amount: 60_000, category: 'Tea' };
  const expenses = await atOnce('/cash-ops', times(6, expense));
  expect(outcomes(expenses)).toEqual([201, ...times(5, 'insufficient_balance')]);
  expect(await owner.all('/accounts')).toMatchObject([{ balance: 40_000 }]);
});

test('a phone that pulls from both in turn, while both sell, misses no sale', async () => {
  const { tills, atOnce, sale } = await newShop(200);
  const seen = new Set();
  let { cursor } = await tills[0].get('/changes');
  const pull = async till => {
    const page = await till.get(`/changes?${new URLSearchParams({ cursor, limit: 20 })}`);
    expect(page.reset).toBe(false);
    page.items.filter(item => item.type === 'command').forEach(item => seen.add(item.id));
    cursor = page.cursor;
    return page.next;
  };

  const bodies = times(200, sale).map(body => ({ ...body, clientId: randomUUID() }));
  let isSelling = true;
  const selling = atOnce('/sales', bodies).finally(() => (isSelling = false));
  for (let turn = 0; isSelling; turn += 1) await pull(tills[turn % 2]);
  await selling;
  while (await pull(tills[0]));
  expect([...seen].sort()).toEqual(bodies.map(body => body.clientId).sort());
});
