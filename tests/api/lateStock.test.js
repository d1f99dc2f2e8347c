import { MISTAKE, lateWorkIn } from './lateWork.js';
import { MINUTE, freshShop, line } from './shopFixture.js';

const shop = freshShop();
const { post, deliver, ringUp, sell, count, countOf, receiptOf, voidSale, ...review } =
  lateWorkIn(shop);
const { reviews, differences, resolve } = review;

const kettles = () => shop.stockOf(shop.kettle);
const ringUpKettles = qty => ringUp([line(shop.kettle, qty)]);
const causes = async () =>
  (await shop.list('/movements', { productId: shop.kettle.id }))
    .map(({ cause, qtyDelta }) => [cause, qtyDelta])
    .reverse();

describe('a count is the truth at its moment', () => {
  test('a sale from before it corrects its difference, and the owner is told whose it was', async () => {
    const send = ringUpKettles(2);
    const counted = await count(shop.kettle, 3);
    const sale = await send();

    expect(await kettles()).toBe(3);
    expect(sale.flags).toEqual([]);
    expect(await shop.list('/reviews')).toMatchObject([
      {
        kind: 'count',
        refId: counted.id,
        body: { productId: shop.kettle.id, counted: 3, firstDifference: -2, difference: 0 },
        details: [{ details: { type: 'sale', refId: sale.id, delta: -2, byName: 'Dilnoza' } }],
      },
    ]);
    expect((await causes()).slice(1)).toEqual([
      ['adjustment', -2],
      ['sale', -2],
      ['count_corrected', 2],
    ]);
  });

  test('a sale from before it is never short, even where nothing is left', async () => {
    const send = ringUpKettles(5);
    await count(shop.kettle, 0);
    expect((await send()).flags).toEqual([]);
    expect(await kettles()).toBe(0);
  });

  test('one that found no difference is a count too, and only the first after a sale changes', async () => {
    const send = ringUpKettles(1);
    const first = await count(shop.kettle, 5);
    await count(shop.kettle, 4);
    await send();
    expect(await kettles()).toBe(4);
    expect(await reviews('count')).toMatchObject([{ refId: first.id, body: { difference: 1 } }]);
  });

  test('a sale from after it comes off the stock', async () => {
    await count(shop.kettle, 3);
    await ringUpKettles(2)();
    expect([await kettles(), await shop.list('/reviews')]).toEqual([1, []]);
  });

  test('it waits in Review once for many late entries, and again after it was confirmed', async () => {
    const sends = [1, 1, 1].map(ringUpKettles);
    const counted = await count(shop.kettle, 2);
    await sends[0]();
    await sends[1]();
    expect((await reviews('count')).map(({ details }) => details.length)).toEqual([2]);
    await resolve(counted, 'confirm');
    expect(await reviews('count')).toEqual([]);
    await sends[2]();
    expect(await differences()).toEqual([0]);
  });

  test('every count that one sale corrects is listed, one to a page', async () => {
    const send = ringUp([line(shop.kettle), line(shop.cable)]);
    await count(shop.kettle, 4);
    await count(shop.cable, 9);
    await send();
    expect(await shop.list('/reviews', { limit: 1 })).toHaveLength(2);
  });

  test('a count that arrives late leaves what was sold since', async () => {
    const at = shop.clock.now();
    shop.clock.advance(MINUTE);
    await sell(1);
    const { body } = await deliver(at, '/stock-adjustments', countOf(shop.kettle, 3));
    expect([body.qtyDelta, await kettles()]).toEqual([-2, 2]);
  });

  test('a live sale that was minutes on its way has its own time', async () => {
    const at = shop.clock.now();
    shop.clock.advance(MINUTE);
    await count(shop.kettle, 4);
    const { body } = await deliver(at, '/sales', shop.sale());
    expect([Date.parse(body.at), await kettles()]).toEqual([at, 4]);
  });

  test("live work follows it even after the server's clock is set back", async () => {
    await count(shop.kettle, 4);
    shop.clock.advance(-60 * MINUTE);
    await sell(1);
    expect(await kettles()).toBe(3);
    await count(shop.kettle, 2);
    await sell(1);
    expect(await kettles()).toBe(1);
  });
});

describe('a correction with a count between', () => {
  test.each([
    ['in which nothing changed hands leaves the count', 5, MISTAKE, [0]],
    ['of goods that come back adds them', 3, {}, []],
  ])('a void %s', async (_, counted, fields, corrected) => {
    const sale = await sell(2);
    const { at } = await count(shop.kettle, counted);
    expect((await shop.owner.get(`/sales/${sale.id}/void-preview`)).countedSince).toEqual([
      { productId: shop.kettle.id, name: 'Kettle', at },
    ]);
    await voidSale(sale, fields);
    expect([await kettles(), await differences()]).toEqual([5, corrected]);
  });

  test('a void takes the place of its sale even within one millisecond', async () => {
    const sale = await shop.owner.post('/sales', shop.sale());
    await shop.owner.post('/stock-adjustments', countOf(shop.kettle, 5));
    await voidSale(sale, MISTAKE);
    expect(await kettles()).toBe(5);
  });

  test.each([
    [{}, 5],
    [{ nothingChangedHands: false }, 12],
  ])('rejecting a short sale with %j leaves %d', async (fields, left) => {
    const sale = await ringUpKettles(7)();
    await count(shop.kettle, 5);
    await resolve(sale, 'reject', fields);
    expect(await kettles()).toBe(left);
  });

  test.each([
    ['accept', productId => ({ lines: [{ productId, qty: 2 }], note: 'Not packed' }), 3],
    ['cancel', () => MISTAKE, 3],
    ['cancel', () => ({}), 6],
  ])('%s of a transfer after a count of 3 at its source', async (action, bodyOf, left) => {
    const productId = shop.kettle.id;
    const { id } = await post('/transfers', shop.transfer([{ productId, qty: 3 }]));
    await count(shop.kettle, 3);
    await post(`/transfers/${id}/${action}`, bodyOf(productId));
    expect(await kettles()).toBe(left);
  });
});

describe('a cover is a loan', () => {
  const sellLastTwice = async () => {
    await sell(4);
    const [sendFirst, sendSecond] = [1, 1].map(ringUpKettles);
    return [await sendFirst(), await sendSecond()];
  };

  test('voiding the sale that took the last one takes it back', async () => {
    const [first, second] = await sellLastTwice();
    await voidSale(first);
    await resolve(second, 'confirm');
    expect(await kettles()).toBe(0);
    expect((await causes()).at(-1)).toEqual(['cover_taken_back', -1]);
  });

  test('it is taken back only once', async () => {
    const [first, second] = await sellLastTwice();
    await voidSale(first);
    await resolve(second, 'reject');
    expect(await kettles()).toBe(1);
  });

  test('a receipt from before the sale takes it back, and one from after does not', async () => {
    const before = shop.clock.now();
    shop.clock.advance(MINUTE);
    await ringUpKettles(8)();
    await post('/batches', receiptOf(shop.kettle, 10));
    expect(await kettles()).toBe(10);
    await deliver(before, '/batches', receiptOf(shop.kettle, 2));
    expect(await kettles()).toBe(10);
    await deliver(before, '/batches', receiptOf(shop.kettle, 4));
    expect(await kettles()).toBe(13);
  });

  test('voiding a sale of goods that came later does not', async () => {
    await ringUpKettles(6)();
    await post('/batches', receiptOf(shop.kettle, 10));
    await voidSale(await sell(2));
    expect(await kettles()).toBe(10);
  });

  test('a transfer that turns out short takes it back', async () => {
    const productId = shop.kettle.id;
    const { id } = await post('/transfers', shop.transfer([{ productId, qty: 5 }]));
    await ringUpKettles(1)();
    await post(`/transfers/${id}/accept`, { lines: [{ productId, qty: 4 }], note: 'Not packed' });
    expect(await kettles()).toBe(0);
  });

  test('the owner can count the goods while confirming, which settles it', async () => {
    const [first, second] = await sellLastTwice();
    await resolve(second, 'confirm', {
      correction: { counts: [{ productId: shop.kettle.id, qty: 3 }] },
    });
    expect(await kettles()).toBe(3);
    await voidSale(first);
    expect(await kettles()).toBe(4);
  });
});
