import fc from 'fast-check';

import { MINUTE, freshShop, line } from './shopFixture.js';

// The shop starts with 5 Kettles at 80,000, 3 Phones at 2,000,000 and 10 m of Cable at 2,400.
const shop = freshShop();

const receive = (product, qty, cost, { serials, ...fields } = {}) => {
  const { id: productId, salePrice } = product;
  const lines = [{ productId, qty, cost, markupPct: 25, salePrice, serials }];
  return shop.owner.post('/batches', shop.batch(lines, fields));
};
const count = (product, qty, fields) =>
  shop.owner.post('/stock-adjustments', {
    productId: product.id,
    warehouseId: shop.warehouse.id,
    qty,
    reason: 'Counted',
    ...fields,
  });
const costsOf = async ({ id }) =>
  (await shop.owner.get(`/sales/${id}/costs`)).lines.map(({ cost }) => cost);
const sell = (...lines) => shop.cashier.post('/sales', shop.sale({ lines }));
const costOfSelling = async (...lines) => costsOf(await sell(...lines));
const addProduct = name => shop.owner.post('/products', { name, salePrice: 1000 });

test('a line keeps the moving average of its moment', async () => {
  const first = await sell(line(shop.kettle, 2), line(shop.cable, 0.333));
  await receive(shop.kettle, 1, 100_000);
  expect(await costOfSelling(line(shop.kettle, 2))).toEqual([170_000]);
  expect(await costsOf(first)).toEqual([160_000, 799]);
});

test("a receipt in dollars counts at its own rate, not at the sale's", async () => {
  await receive(shop.kettle, 5, 800, { currency: 'USD', rate: 12_500 });
  await shop.owner.put('/company/rate', { usdRate: 13_000 });
  expect(await costOfSelling(line(shop.kettle))).toEqual([90_000]);
});

test('a serial has its own cost, and one that was only found has the average', async () => {
  await receive(shop.phone, 1, 17_600, { serials: ['N1'], currency: 'USD', rate: 12_500 });
  await count(shop.phone, 5, { serials: ['F1'] });
  const unit = serialCode => ({ ...line(shop.phone, 1, 2_500_000), serialCode });
  expect(await costOfSelling(unit('S1'), unit('N1'), unit('F1'))).toEqual([
    2_000_000, 2_200_000, 2_050_000,
  ]);
});

test('stock of unknown cost is outside the average', async () => {
  const soap = await addProduct('Soap');
  await count(soap, 100);
  expect(await costOfSelling(line(soap))).toEqual([null]);
  await receive(soap, 1, 600);
  await receive(soap, 1, 800);
  expect(await costOfSelling(line(soap))).toEqual([700]);
});

test('the average covers every warehouse, and goods on their way', async () => {
  await shop.owner.post('/transfers', shop.transfer([{ productId: shop.kettle.id, qty: 4 }]));
  await receive(shop.kettle, 5, 90_000, { warehouseId: shop.branch.id });
  expect(await costOfSelling(line(shop.kettle))).toEqual([85_000]);
});

test('a late sale costs what it would have cost at its own time', async () => {
  shop.clock.advance(10 * MINUTE);
  await receive(shop.kettle, 5, 90_000);
  const late = await shop.cashier.post('/sales', shop.queued(shop.sale(), 5 * MINUTE));
  expect(await costsOf(late)).toEqual([80_000]);
});

test('a line whose serial was gone takes the cost of the real one', async () => {
  await receive(shop.phone, 1, 2_400_000, { serials: ['N1'] });
  await sell(shop.phoneLine('S1'));
  const body = shop.queued(shop.sale({ lines: [shop.phoneLine('S1')] }));
  const flagged = await shop.cashier.post('/sales', body);
  const [review] = await shop.list('/reviews');
  const correction = { serials: [{ line: 0, code: 'N1' }] };
  await shop.owner.post(`/reviews/${review.id}/resolve`, { action: 'confirm', correction });
  expect(await costsOf(flagged)).toEqual([2_400_000]);
  expect(await shop.cashier.post('/sales', body)).toEqual(flagged);
});

test('selling everything that was received costs what the receipts did', async () => {
  const step = fc.record({
    qty: fc.integer({ min: 1, max: 9 }),
    cost: fc.nat(900),
    sold: fc.nat(12),
  });
  let products = 0;
  const sellsAtWhatItPaid = async steps => {
    const product = await addProduct(`Product ${(products += 1)}`);
    let [left, unaccounted] = [0, 0];
    for (const [index, { qty, cost, sold }] of steps.entries()) {
      unaccounted += (await receive(product, qty, cost)).totalUzs;
      left += qty;
      const taken = index === steps.length - 1 ? left : Math.min(sold, left);
      if (taken > 0) unaccounted -= (await costOfSelling(line(product, taken)))[0];
      left -= taken;
    }
    // What is sold and what is left are each rounded to a so'm.
    expect(Math.abs(unaccounted)).toBeLessThanOrEqual(steps.length);
  };
  const histories = fc.array(step, { minLength: 1, maxLength: 5 });
  await fc.assert(fc.asyncProperty(histories, sellsAtWhatItPaid), { seed: 13, numRuns: 25 });
});

test('no sale, list, contract or feed carries a cost', async () => {
  const { cursor } = await shop.cashier.get('/changes');
  const sale = await shop.cashier.post('/sales', shop.installmentSale(await shop.addCustomer()));
  expect(await costsOf(sale)).toEqual([400_000]);
  const answers = [sale, await shop.cashier.get('/changes', { cursor })];
  for (const path of ['/changes', '/sales', `/sales/${sale.id}`, `/contracts/${sale.contractId}`]) {
    answers.push(await shop.cashier.get(path));
  }
  expect(JSON.stringify(answers)).not.toMatch(/cost|:(400000|80000|2000000)\b/i);
});
