import { freshShop, line, refusal } from './shopFixture.js';

const shop = freshShop();
const open = (warehouse, body) =>
  shop.owner.try.post('/product-imports', { warehouseId: warehouse.id, ...body });

const costOfOne = async product => {
  const { id } = await shop.cashier.post('/sales', shop.sale({ lines: [line(product)] }));
  return (await shop.owner.get(`/sales/${id}/costs`)).lines[0].cost;
};

let fan;
beforeEach(async () => {
  await open(shop.warehouse, {
    products: [{ name: 'Fan', salePrice: 200_000, qty: 4, cost: 100_000 }],
  });
  [fan] = await shop.list('/products', { name: 'Fan' });
});

test("each warehouse's opening cost enters the average, and it opens only once", async () => {
  expect(await costOfOne(fan)).toBe(100_000);
  const stock = [{ productId: fan.id, qty: 1, cost: 1200, costCurrency: 'USD' }];
  const again = refusal(409, 'already_done');
  expect(await open(shop.branch, { stock: [...stock, ...stock] })).toMatchObject(again);
  await open(shop.branch, { stock });
  expect(await costOfOne(fan)).toBe((3 * 100_000 + 150_000) / 4);
  for (const warehouse of [shop.warehouse, shop.branch]) {
    expect(await open(warehouse, { stock })).toMatchObject(again);
  }
  const movements = await shop.list('/movements', { productId: fan.id, type: 'adjust' });
  expect(movements.map(each => each.cause)).toEqual(['opening_stock', 'opening_stock']);
});

test('reversing a receipt between two openings leaves the average of those two', async () => {
  const wrong = { productId: fan.id, qty: 10, cost: 10_000, markupPct: 0, salePrice: 200_000 };
  const { id } = await shop.owner.post('/batches', shop.batch([wrong]));
  await open(shop.branch, { stock: [{ productId: fan.id, qty: 4, cost: 140_000 }] });
  await shop.owner.post(`/batches/${id}/reverse`, { reason: 'Never came' });
  expect(await costOfOne(fan)).toBe(120_000);
});
