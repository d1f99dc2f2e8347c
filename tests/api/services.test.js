import { freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
let fitting;
beforeEach(async () => {
  const fields = { name: 'Fitting a film', salePrice: 20_000, service: true };
  fitting = await shop.owner.post('/products', fields);
});

const withKettle = () => shop.sale({ lines: [line(fitting, 3), line(shop.kettle)] });
const movementsOf = product => shop.list('/movements', { productId: product.id });

test('a service sells with no stock, live or queued, and moves none', async () => {
  const sale = await shop.cashier.post('/sales', withKettle());
  expect(sale).toMatchObject({ total: 160_000, lines: [{ service: true }, {}] });
  expect(await shop.owner.get(`/sales/${sale.id}`)).toEqual(sale);
  expect(await shop.cashier.post('/sales', shop.queued(withKettle()))).toMatchObject({ flags: [] });
  expect(await movementsOf(fitting)).toEqual([]);
  expect(await shop.stockOf(shop.kettle)).toBe(3);
  expect((await shop.owner.get(`/sales/${sale.id}/costs`)).lines[0].cost).toBe(0);
  expect((await shop.list('/stock')).map(row => row.productId)).not.toContain(fitting.id);
});

test('a void hands back the money for a service, and only the goods return', async () => {
  const { id } = await shop.cashier.post('/sales', withKettle());
  const preview = await shop.owner.get(`/sales/${id}/void-preview`);
  expect(preview.goods).toMatchObject([{ productId: shop.kettle.id }]);
  await shop.owner.post(`/sales/${id}/void`, { reason: 'Bubbles' });
  expect(await shop.balanceOf(shop.cashUzs)).toBe(0);
  expect(await movementsOf(fitting)).toEqual([]);
});

test('no stock document takes a service', async () => {
  const goods = { productId: fitting.id, qty: 1 };
  const warehouseId = shop.warehouse.id;
  const opening = { name: 'Repair', salePrice: 1, service: true, qty: 1 };
  for (const [path, body] of [
    ['/batches', shop.batch([{ ...goods, cost: 100, markupPct: 10 }])],
    ['/transfers', shop.transfer([goods])],
    ['/stock-adjustments', { ...goods, warehouseId, reason: 'Count' }],
    ['/product-imports', { warehouseId, products: [opening] }],
  ]) {
    expect(await shop.owner.try.post(path, body)).toMatchObject(
      refusal(400, 'invalid', { reason: 'isService' })
    );
  }
});

test('a service has no serials, and what has history stays what it is', async () => {
  const change = ({ id }, body) => shop.owner.try.patch(`/products/${id}`, body);
  expect(await change(fitting, { serialTracked: true })).toMatchObject(invalid('serialTracked'));
  expect((await change(fitting, { service: false })).body.service).toBe(false);
  await change(fitting, { service: true });
  await shop.cashier.post('/sales', withKettle());
  const hasHistory = refusal(409, 'in_use', { field: 'service' });
  expect(await change(fitting, { service: false })).toMatchObject(hasHistory);
  expect(await change(shop.kettle, { service: true })).toMatchObject(hasHistory);
});
