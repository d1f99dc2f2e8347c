import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { MINUTE, freshShop, line } from './shopFixture.js';

// A statement takes 2,000 rows on PostgreSQL, where each is a round trip, and 32 on SQLite.
const MANY_LINES = process.env.TEST_DATABASE_URL ? 500 : 15;

const shop = freshShop();

afterEach(() => jest.restoreAllMocks());

const times = (count, make) => Array.from({ length: count }, make);

/** Gives a function that says how many statements the database has been sent so far. */
const countStatements = () => {
  const { sqlite } = shop.server.database;
  const spies = sqlite
    ? ['all', 'run'].map(name =>
        jest.spyOn(Object.getPrototypeOf(sqlite.prepare('select 1')), name)
      )
    : [jest.spyOn(pg.Client.prototype, 'query')];
  return () => spies.reduce((sum, spy) => sum + spy.mock.calls.length, 0);
};

/** Takes some new products through each kind of document, and gives the statements of each. */
const trade = async (sentSoFar, lineCount, serialTracked) => {
  const counts = {};
  const post = async (what, path, body) => {
    const before = sentSoFar();
    const answer = await shop.owner.post(path, body);
    counts[what] = sentSoFar() - before;
    return answer;
  };
  const newProduct = () => ({ name: randomUUID(), barcode: randomUUID(), serialTracked });

  await post('import', '/product-imports', {
    warehouseId: shop.warehouse.id,
    products: times(lineCount, () => ({
      ...newProduct(),
      salePrice: 1000,
      ...(!serialTracked && { qty: 1 }),
    })),
  });
  const received = times(lineCount, () => ({
    productId: randomUUID(),
    newProduct: newProduct(),
    qty: 2,
    cost: 2000,
    markupPct: 0,
    salePrice: 1000,
    serials: times(serialTracked ? 2 : 0, () => randomUUID()),
  }));
  const { lines } = await post('receipt', '/batches', shop.batch(received));

  const sold = lines.map(({ productId, serialIds: [serialId] }) => ({
    ...line({ id: productId }, 1, 1000),
    serialId,
  }));
  const sale = await post('sale', '/sales', shop.sale({ lines: sold }));
  await post('void', `/sales/${sale.id}/void`, { reason: 'Returned' });
  shop.clock.advance(MINUTE);
  const late = await post('queued sale', '/sales', shop.queued(shop.sale({ lines: sold }), 1000));
  const mistake = { reason: 'Mistake', nothingChangedHands: true };
  await post('void of a mistake', `/sales/${late.id}/void`, mistake);

  const sent = lines.map(({ productId, qty, serialIds }) => ({ productId, qty, serialIds }));
  const transfer = await post('transfer', '/transfers', shop.transfer(sent));
  const arrived = sent.map(each => ({ ...each, qty: 1, serialIds: each.serialIds.slice(1) }));
  await post('acceptance', `/transfers/${transfer.id}/accept`, { lines: arrived, note: 'Short' });
  return counts;
};

test.each([
  ['plain goods', false],
  ['goods with serials', true],
])('a document of %s costs as many statements for many lines as for one', async (_, tracked) => {
  const sentSoFar = countStatements();
  // The first use of an account or a warehouse costs a statement more.
  await trade(sentSoFar, 1, tracked);
  const ofOne = await trade(sentSoFar, 1, tracked);

  expect(await trade(sentSoFar, MANY_LINES, tracked)).toEqual(ofOne);
  for (const count of Object.values(ofOne)) expect(count).toBeGreaterThan(5);
});
