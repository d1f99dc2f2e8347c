import { randomUUID } from 'node:crypto';

import { openSampleShop } from '../support/sampleShop.js';
import { ROUTE_TABLE, addBusiness, callRoute } from './routeTable.js';
import { freshShop, helpersFor, refusal } from './shopFixture.js';

const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const shop = freshShop();
let other;

beforeEach(async () => {
  const records = await openSampleShop(shop.server, { prefix: 'other-' });
  other = await addBusiness({ ...records, ...helpersFor(records, shop.clock) });
  await addBusiness(shop);
});

const idsIn = value => JSON.stringify(value).match(UUID) ?? [];

/** A row's call once for each id in it, with that id swapped for the other company's. */
const trespassesOf = ({ callIn }) => {
  const theirs = idsIn(callIn(other));
  return theirs.map((id, swapped) => {
    let position = -1;
    const swap = own => ((position += 1) === swapped ? id : own);
    return JSON.parse(JSON.stringify(callIn(shop)).replace(UUID, swap));
  });
};

const readEverything = async owner => {
  const lists = ROUTE_TABLE.filter(({ name }) => name.startsWith('GET') && !name.includes(':id'));
  const answers = await Promise.all(lists.map(({ name }) => callRoute(owner, name, {})));
  // A write that finds nothing to change still moves the feed's cursor.
  return answers.map(({ body }) => ({ ...body, cursor: undefined }));
};

const NOTHING_FOUND = {
  'GET /sales/totals': { count: 0 },
  'GET /writes': { answer: null },
  'POST /notices/close': { closed: 0 },
};

test("another company's id is 404 in any place, and finds nothing as a filter", async () => {
  const before = [await readEverything(shop.owner), await readEverything(other.owner)];
  let tried = 0;
  for (const row of ROUTE_TABLE) {
    for (const call of trespassesOf(row)) {
      const answer = await callRoute(shop.owner, row.name, call);
      const isFilter = row.name in NOTHING_FOUND || (row.name.startsWith('GET') && !call.id);
      const nothing = NOTHING_FOUND[row.name] ?? { items: [] };
      const expected = isFilter ? { status: 200, body: nothing } : refusal(404, 'not_found');
      expect({ route: row.name, call, ...answer }).toMatchObject({ route: row.name, ...expected });
      tried += 1;
    }
  }
  expect(tried).toBeGreaterThan(60);
  expect([await readEverything(shop.owner), await readEverything(other.owner)]).toEqual(before);
});

test('no list or feed shows an id of the other company', async () => {
  const theirs = new Set(idsIn(await readEverything(other.owner)));
  const ours = idsIn(await readEverything(shop.owner));
  expect(ours.length).toBeGreaterThan(100);
  expect(ours.filter(id => theirs.has(id))).toEqual([]);
});

test("a queued command with the other company's ids is held, and touches nothing of theirs", async () => {
  const before = await readEverything(other.owner);
  expect((await shop.owner.try.post('/sales', shop.queued(other.sale()))).status).toBe(202);
  expect(await readEverything(other.owner)).toEqual(before);
});

test('two companies may use the same clientId and id, and each numbers its own sales', async () => {
  const same = { clientId: randomUUID(), id: randomUUID() };
  for (const each of [shop, other]) {
    expect(await each.owner.post('/sales', each.sale(same))).toMatchObject({
      number: 3,
      warehouseId: each.warehouse.id,
    });
  }
});
