import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { serialKey } from '../../domain/codes.js';
import { lateWorkIn } from './lateWork.js';
import { MINUTE, freshShop, line } from './shopFixture.js';

// A day's work on one product, all of it possible had everyone been online, reaches the server in
// any order. The shelves that it really left must be what the books end with.

const shop = freshShop();
const { deliver, countOf, receiptOf, reviews, resolve } = lateWorkIn(shop);

const PRICES = { salePrice: 1000, minPrice: 1000, installmentPrice: 1000 };

/**
 * Each deed changes the real shelf, which is a list of codes whether or not the product has serials,
 * and gives the `[path, body]` that records it. One that is not possible now gives nothing.
 */
const DEEDS = {
  receive: ({ product, shelf, codesOf }, qty) => {
    const goods = Array.from({ length: qty }, () => randomUUID());
    shelf.push(...goods);
    return ['/batches', receiptOf(product, qty, codesOf(goods))];
  },
  sell: ({ product, shelf, sales, codesOf }, qty, { at, isMistake }) => {
    const goods = shelf.slice(0, qty);
    if (goods.length === 0) return null;
    if (!isMistake) shelf.splice(0, qty);
    const lines = codesOf(goods)?.map(serialCode => ({ ...line(product), serialCode }));
    const sale = shop.sale({ id: randomUUID(), lines: lines ?? [line(product, goods.length)] });
    sales.push({ id: sale.id, goods, isMistake });
    return ['/sales', shop.queued(sale, shop.clock.now() - at)];
  },
  ringUpByMistake: (world, qty, { at }) => DEEDS.sell(world, qty, { at, isMistake: true }),
  undo: ({ shelf, sales }, pick) => {
    const [sale] = sales.splice(pick % sales.length, 1);
    if (!sale) return null;
    if (!sale.isMistake) shelf.push(...sale.goods);
    return [`/sales/${sale.id}/void`, { reason: 'No', nothingChangedHands: sale.isMistake }];
  },
  count: ({ product, shelf, codesOf }, lost) => {
    const lostQty = shelf.splice(0, lost - 1).length;
    const fields = { countedCodes: codesOf([...shelf]), reason: `Lost ${lostQty}` };
    return ['/stock-adjustments', countOf(product, shelf.length, fields)];
  },
};

const anyDeed = fc.record({
  name: fc.constantFrom('receive', 'receive', 'sell', 'sell', ...Object.keys(DEEDS)),
  size: fc.integer({ min: 1, max: 3 }),
  turn: fc.nat(30),
});

const liveThrough = (product, deeds) => {
  const codesOf = goods => (product.serialTracked ? goods : undefined);
  const world = { product, shelf: [], sales: [], codesOf };
  const requests = [];
  const record = (turn, make) => {
    const at = shop.clock.now();
    const request = make(at);
    if (request) requests.push({ turn, at, request });
    shop.clock.advance(MINUTE);
  };
  for (const { name, size, turn } of deeds) record(turn, at => DEEDS[name](world, size, { at }));
  world.sales = world.sales.filter(sale => sale.isMistake);
  while (world.sales.length > 0) record(deeds[0].turn, () => DEEDS.undo(world, 0));
  return { shelf: world.shelf, requests: requests.sort((a, b) => a.turn - b.turn) };
};

const namesUnknownUnit = async ([, { lines = [] }]) => {
  const rows = await shop.server.database.committed.db
    .selectFrom('serialCodes')
    .select('key')
    .execute();
  return lines.some(
    ({ serialCode }) => serialCode && !rows.some(({ key }) => key === serialKey(serialCode))
  );
};

/** A request that names a sale or a unit which has not arrived is sent again after the others. */
const deliverAll = async requests => {
  const waiting = [];
  for (const sent of requests) {
    const { status, body } = (await namesUnknownUnit(sent.request))
      ? { status: 404 }
      : await deliver(sent.at, ...sent.request);
    if (status === 404) waiting.push(sent);
    else expect({ status, body }).toMatchObject({ body: { id: expect.any(String) } });
  }
  expect(waiting.length).toBeLessThan(Math.max(requests.length, 1));
  if (waiting.length > 0) await deliverAll(waiting);
};

test.each([
  ['goods', false],
  ['units with serials', true],
])('whatever the order of arrival, the books end with the real %s', async (_, serialTracked) => {
  const anyDay = fc.array(anyDeed, { minLength: 4, maxLength: 12, size: 'max' });
  await fc.assert(
    fc.asyncProperty(anyDay, async deeds => {
      shop.clock.set('2027-03-10T04:00:00Z');
      const product = await shop.owner.post('/products', {
        name: 'Iron',
        serialTracked,
        ...PRICES,
      });
      const { shelf, requests } = liveThrough(product, deeds);
      await deliverAll(requests);
      for (const { refId } of await reviews('sale')) await resolve({ id: refId }, 'confirm');

      expect(await shop.stockOf(product)).toBe(shelf.length);
      const units = await shop.list('/serials', { productId: product.id });
      const shelved = units.filter(unit => unit.status === 'in_stock').map(unit => unit.code);
      expect(shelved.sort()).toEqual(serialTracked ? shelf.sort() : []);
      // Each corrected count ends with the difference that was real: what had been lost.
      for (const { refId, body } of await reviews('count')) {
        if (!serialTracked) expect(`Lost ${-body.difference}`).toBe(body.reason);
        await resolve({ id: refId }, 'confirm');
      }
    }),
    { seed: 2027, numRuns: 60 }
  );
});
