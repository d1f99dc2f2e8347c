import { randomUUID } from 'node:crypto';

import { openSampleShop } from '../support/sampleShop.js';
import { startTestServer } from '../support/testServer.js';
import { DAY, freshShop, line } from './shopFixture.js';

const shop = freshShop();

/** A phone's copy: `pull()` applies pages until none is left, and `between` runs after each. */
const copyFor = (client, limit = 500) => {
  const copy = { records: {}, pages: [] };
  copy.pull = async between => {
    copy.pages = [];
    for (let page; page?.next !== null; await between?.()) {
      page = await client.get('/changes', { limit, ...(copy.cursor && { cursor: copy.cursor }) });
      expect(page.items.length).toBeLessThanOrEqual(limit);
      for (const { type, id, record } of page.items) {
        if (record) copy.records[`${type} ${id}`] = record;
        else delete copy.records[`${type} ${id}`];
      }
      copy.cursor = page.cursor;
      copy.pages.push(page);
    }
    return copy.pages.flatMap(page => page.items);
  };
  return copy;
};

const typesIn = items => [...new Set(items.map(item => item.type))].sort().join(' ');

const doSomeBusiness = async () => {
  const customer = await shop.addCustomer();
  const installment = shop.installmentSale(customer);
  await shop.cashier.post('/sales', { ...installment, lines: [line(shop.kettle, 1, 120_000)] });
  await shop.cashier.post('/sales', shop.sale({ lines: [shop.phoneLine('S1')] }));
  await shop.cashier.post('/cash-ops', shop.queued(shop.cashOp('expense', 1e9)));
  await shop.owner.post('/payments', shop.payment('supplier', shop.supplier.id, 1000));
  await shop.owner.patch(`/customers/${customer.id}`, { address: 'Yunusobod 1' });
  await shop.owner.delete(`/warehouses/${shop.branch.id}`);
};

test.each([
  [
    'owner',
    'account company contract customer day employee product review serial stock supplier warehouse',
  ],
  [
    'cashier',
    'account company contract customer day employee notice product serial stock warehouse',
  ],
  ['storekeeper', 'company contract day employee product serial stock supplier warehouse'],
  ['collector', 'account company contract day employee warehouse'],
])('a %s who follows the changes has what a first load gives', async (role, types) => {
  const follower = copyFor(shop[role], 2);
  await follower.pull();
  await doSomeBusiness();
  await follower.pull();
  const newcomer = copyFor(shop[role], 3);
  expect(typesIn(await newcomer.pull())).toBe(types);
  expect(follower.records).toEqual(newcomer.records);
  const total = Object.keys(newcomer.records).length;
  expect(newcomer.pages.at(-1).progress).toEqual({ done: total, total });
});

test('what changes during a first load arrives before its last page', async () => {
  const slow = copyFor(shop.owner, 4);
  const sell = () => shop.cashier.post('/sales', shop.sale({ lines: [line(shop.cable, 0.1)] }));
  await slow.pull(() => slow.pages.length < 5 && slow.pages.at(-1).next && sell());
  const newcomer = copyFor(shop.owner);
  await newcomer.pull();
  expect(slow.records).toEqual(newcomer.records);
  expect(slow.records['day 2027-03-10']).toEqual({ id: '2027-03-10', total: 1200, count: 4 });
});

test('changes name their clientId and carry current values; then nothing is new', async () => {
  const copy = copyFor(shop.cashier);
  await copy.pull();
  const { clientId } = await shop.cashier.post('/sales', shop.sale());
  expect(await copy.pull()).toMatchObject([
    { type: 'stock', id: `${shop.kettle.id}:${shop.warehouse.id}`, record: { qty: 4 }, clientId },
    { type: 'account', record: { balance: 100_000 }, clientId },
    { type: 'day', record: { total: 100_000, count: 1 }, clientId },
    { type: 'command', id: clientId, clientId },
  ]);
  expect(await copy.pull()).toEqual([]);
  expect(copy.pages).toMatchObject([{ next: null, reset: false }]);
});

describe('a reader who asks for history', () => {
  const pull = async (cursor, limit = 500) => {
    const items = [];
    let page = { cursor };
    do {
      page = await shop.owner.get('/changes', {
        limit,
        history: true,
        ...(page.cursor && { cursor: page.cursor }),
      });
      items.push(...page.items);
    } while (page.next);
    return { items, cursor: page.cursor };
  };
  const recordsOf = (items, type) =>
    items
      .filter(item => item.type === type)
      .map(item => item.record)
      .reverse();
  const PATHS = { sale: '/sales', payment: '/payments', cashOp: '/cash-ops' };

  it('gets each record as it is made, or whole windows on a first load', async () => {
    const { cursor } = await pull();
    await doSomeBusiness();
    const [changes, load] = [await pull(cursor, 2), await pull()];
    for (const [type, path] of Object.entries(PATHS)) {
      const listed = (await shop.owner.get(path)).items;
      expect(recordsOf(changes.items, type)).toEqual(listed);
      expect(recordsOf(load.items, type)).toEqual(listed);
    }
    expect(recordsOf(changes.items, 'window')).toEqual([]);
    expect(recordsOf(load.items, 'window')).toEqual(
      Array(4).fill({ since: new Date(0).toISOString() })
    );
  });

  it('gets new windows after more than 1,000 commands, and not what has passed through them', async () => {
    const { cursor } = await pull();
    await shop.cashier.post('/sales', shop.queued(shop.sale(), 20 * DAY));
    const recent = await shop.cashier.post('/sales', shop.sale());
    for (let round = 0; round < 20; round += 1) {
      const rename = nth =>
        shop.owner.patch(`/warehouses/${shop.warehouse.id}`, { name: `Main ${nth}` });
      await Promise.all(Array.from({ length: 50 }, (_, nth) => rename(nth)));
    }
    const { items } = await pull(cursor);
    expect(recordsOf(items, 'window')).toHaveLength(4);
    expect(recordsOf(items, 'sale')).toEqual([recent]);
  });
});

test('a first load skips history, but says which asked commands the server has', async () => {
  const old = await shop.cashier.post('/sales', shop.queued(shop.sale(), 5 * DAY));
  const { items } = await shop.cashier.get('/changes', { ask: `${old.clientId},${randomUUID()}` });
  expect(items.filter(({ type }) => ['day', 'command'].includes(type))).toMatchObject([
    { type: 'command', id: old.clientId },
  ]);
});

test("others' logins and phones, and contracts' people, reach only those who need them", async () => {
  await doSomeBusiness();
  const { records, pull } = copyFor(shop.storekeeper);
  const contract = (await pull()).find(({ type }) => type === 'contract');
  expect(Object.keys(contract.record)).toEqual(['id', 'nextDueDate']);
  expect(records[`employee ${shop.storekeeper.employee.id}`].login).toBe('storekeeper');
  expect(records[`employee ${shop.owner.employee.id}`]).not.toHaveProperty('login');
});

test("a cursor that is unreadable, another company's or a former role's starts afresh", async () => {
  const other = await openSampleShop(shop.server, { prefix: 'other-' });
  const cursorOf = async client => (await client.get('/changes')).cursor;
  const cursors = ['%%', 'W10', await cursorOf(other.owner), await cursorOf(shop.cashier)];
  for (const cursor of cursors) {
    const page = await shop.owner.get('/changes', { cursor, limit: 1 });
    expect(page).toMatchObject({ reset: true, items: [{ id: shop.company.id }] });
  }
});

test('after a restore the cursor starts afresh, even once the same commands are back', async () => {
  const live = await startTestServer({ place: { memory: true } });
  const { owner } = await openSampleShop(live);
  const restored = await startTestServer({ place: { memory: await live.database.serialize() } });
  const [lost, resent] = ['Lost', 'Resent'].map(name => ({ name, clientId: randomUUID() }));
  await owner.post('/customers', lost);
  await owner.post('/customers', resent);
  const { cursor } = await owner.get('/changes');

  const ownerAgain = await restored.signIn('owner');
  expect((await ownerAgain.get('/changes', { cursor })).reset).toBe(true);
  await ownerAgain.post('/customers', { name: 'Made since' });
  await ownerAgain.post('/customers', resent);
  expect((await ownerAgain.get('/changes', { cursor })).reset).toBe(true);
  await Promise.all([live.close(), restored.close()]);
});
