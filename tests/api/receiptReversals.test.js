import fc from 'fast-check';

import { lateWorkIn } from './lateWork.js';
import { freshShop, line, refusal } from './shopFixture.js';

const shop = freshShop();
const { post, sell, count, differences } = lateWorkIn(shop);
const reverse = ({ id }, fields) =>
  shop.owner.try.post(`/batches/${id}/reverse`, { reason: 'Mistyped', ...fields });
const receive = (product, qty, cost, { replaces, ...fields } = {}) => {
  const { id: productId, salePrice } = product;
  const lines = [{ productId, qty, cost, markupPct: 0, salePrice, ...fields }];
  return post('/batches', shop.batch(lines, { replaces }));
};
const costOf = async ({ id }) => (await shop.owner.get(`/sales/${id}/costs`)).lines[0].cost;
const kettlePrice = async () => (await shop.owner.get(`/products/${shop.kettle.id}`)).salePrice;
const sellUnit = serialCode =>
  post('/sales', shop.sale({ lines: [{ ...line(shop.phone, 1, 2_500_000), serialCode }] }));

test('a reversal takes back the stock, the debt, the price and the cost warning, once', async () => {
  const batch = await receive(shop.kettle, 50, 800_000, { salePrice: 1_000_000 });
  expect(await shop.list('/cost-warnings')).toHaveLength(1);
  expect(await shop.owner.get(`/batches/${batch.id}/reverse-preview`)).toMatchObject({
    debtDelta: -40_000_000,
    goods: [{ name: 'Kettle', qty: 50 }],
    refusal: null,
    prices: [{ name: 'Kettle', from: 1_000_000, to: 100_000 }],
  });
  expect((await reverse(batch)).body).toMatchObject({ reversal: { reason: 'Mistyped' } });
  expect(await reverse(batch)).toMatchObject(refusal(409, 'already_done'));
  expect([await shop.stockOf(shop.kettle), await kettlePrice()]).toEqual([5, 100_000]);
  expect((await shop.owner.get(`/suppliers/${shop.supplier.id}`)).balance).toBe(6_424_000);
  expect(await shop.list('/cost-warnings')).toEqual([]);
  expect(await shop.list('/batches')).toMatchObject([{ reversal: { byName: 'Aziz' } }, {}]);
  expect((await shop.list('/movements')).slice(0, 2)).toMatchObject([
    { qtyDelta: -50, cause: 'receipt_reversed', note: 'Mistyped' },
    { qtyDelta: 50, cause: 'receipt' },
  ]);
});

test('a later price stays, and reversing two receipts in any order gives the first price', async () => {
  const first = await receive(shop.kettle, 1, 1, { salePrice: 200_000 });
  const second = await receive(shop.kettle, 1, 1, { salePrice: 300_000 });
  await reverse(first);
  expect(await kettlePrice()).toBe(300_000);
  await reverse(second);
  expect(await kettlePrice()).toBe(100_000);

  const third = await receive(shop.kettle, 1, 1, { salePrice: 200_000 });
  await shop.owner.patch(`/products/${shop.kettle.id}`, { salePrice: 150_000 });
  await reverse(third);
  expect(await kettlePrice()).toBe(150_000);
});

test('it is refused, naming the goods, only if stock would go below 0', async () => {
  const [first, second] = [await receive(shop.kettle, 2, 1), await receive(shop.kettle, 2, 1)];
  await sell(6);
  expect((await reverse(first)).status).toBe(200);
  const refused = await reverse(second);
  expect(refused).toMatchObject(refusal(409, 'insufficient_stock', { names: ['Kettle'], left: 1 }));
  expect(refused.body.error.message).toContain('Kettle');
  expect(await shop.stockOf(shop.kettle)).toBe(1);
});

test('a wrong cost of goods that are sold is mended by entering the right receipt first', async () => {
  await sell(5);
  const wrong = await receive(shop.kettle, 10, 850_000);
  const sale = await sell(4);
  await receive(shop.kettle, 10, 85_000, { replaces: wrong.id });
  expect((await reverse(wrong)).status).toBe(200);
  expect([await costOf(sale), await shop.stockOf(shop.kettle)]).toEqual([340_000, 6]);
});

test('its serials go, and can be received again, unless one has left', async () => {
  const serials = ['N1', 'N2'];
  await reverse(await receive(shop.phone, 2, 1, { serials }));
  expect(await shop.serial('N1')).toBeUndefined();
  const again = await receive(shop.phone, 2, 2_100_000, { serials });
  expect(await costOf(await sellUnit('N2'))).toBe(2_100_000);
  expect(await reverse(again)).toMatchObject(
    refusal(409, 'serial_unavailable', { names: ['Phone N2'] })
  );
});

describe('with a count since', () => {
  test('100 typed for 10 is mended with no change to the stock', async () => {
    const wrong = await receive(shop.kettle, 100, 80_000);
    await count(shop.kettle, 15);
    expect((await reverse(wrong)).status).toBe(200);
    await receive(shop.kettle, 10, 80_000, { replaces: wrong.id });
    expect([await shop.stockOf(shop.kettle), await differences()]).toEqual([15, [0]]);
  });

  test('goods that go back to the supplier leave the stock now', async () => {
    const batch = await receive(shop.kettle, 10, 80_000);
    await count(shop.kettle, 15);
    await reverse(batch, { nothingChangedHands: false });
    expect([await shop.stockOf(shop.kettle), await differences()]).toEqual([5, []]);
  });

  test('a unit that the count saw stays, and takes the cost of the replacement', async () => {
    const wrong = await receive(shop.phone, 2, 1, { serials: ['N1', 'N2'] });
    await count(shop.phone, 4, { serialIds: [wrong.lines[0].serialIds[1]] });
    expect((await reverse(wrong)).status).toBe(200);
    await receive(shop.phone, 1, 2_100_000, { serials: ['N1'], replaces: wrong.id });
    expect([await shop.stockOf(shop.phone), await differences()]).toEqual([4, [0]]);
    expect(await costOf(await sellUnit('N1'))).toBe(2_100_000);
  });
});

const anyStep = fc.record({
  kind: fc.constantFrom('receipt', 'receipt', 'wrong', 'mistyped', 'sale', 'sale'),
  qty: fc.integer({ min: 1, max: 9 }),
  cost: fc.integer({ min: 1, max: 999 }),
});

test('after any wrong receipts are mended, costs are those of books that never had them', async () => {
  let run = 0;
  const addProduct = name => post('/products', { name: `${name} ${(run += 1)}`, salePrice: 1000 });
  const sellOf = (product, qty) => post('/sales', shop.sale({ lines: [line(product, qty)] }));

  const holds = async (steps, isNewestFirst) => {
    const [mended, clean] = [await addProduct('Mended'), await addProduct('Clean')];
    const [mistakes, sales] = [[], []];
    let onShelf = 0;
    const sellBoth = async wanted => {
      const qty = Math.min(wanted, onShelf);
      onShelf -= qty;
      if (qty > 0) sales.push([await sellOf(mended, qty), await sellOf(clean, qty)]);
    };
    for (const { kind, qty, cost } of steps) {
      if (kind === 'sale') await sellBoth(qty);
      if (kind === 'receipt') await receive(mended, qty, cost);
      if (kind === 'wrong' || kind === 'mistyped') {
        mistakes.push({ kind, qty, cost, batch: await receive(mended, qty * 10, cost * 7) });
      }
      if (kind === 'receipt' || kind === 'mistyped') {
        await receive(clean, qty, cost);
        onShelf += qty;
      }
    }
    for (const { kind, qty, cost, batch } of isNewestFirst ? mistakes.reverse() : mistakes) {
      if (kind === 'mistyped') await receive(mended, qty, cost, { replaces: batch.id });
      expect((await reverse(batch)).status).toBe(200);
    }
    await sellBoth(onShelf);
    for (const [one, other] of sales) expect(await costOf(one)).toBe(await costOf(other));
  };
  const steps = fc.array(anyStep, { minLength: 6, maxLength: 14 });
  await fc.assert(fc.asyncProperty(steps, fc.boolean(), holds), { seed: 2027, numRuns: 25 });
});
