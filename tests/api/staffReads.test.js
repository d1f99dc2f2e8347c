import { freshShop, refusal } from './shopFixture.js';

const shop = freshShop();

test("a storekeeper with a warehouse reads no other's movements", async () => {
  const { owner, storekeeper, branch, kettle } = shop;
  const line = { productId: kettle.id, qty: 1, cost: 1, markupPct: 0, salePrice: 100_000 };
  await owner.post('/batches', shop.batch([line], { warehouseId: branch.id }));
  await owner.patch(`/employees/${storekeeper.employee.id}`, { warehouseId: branch.id });

  expect((await storekeeper.get('/movements')).items).toMatchObject([{ warehouseId: branch.id }]);
  expect(await storekeeper.try.get('/movements', { warehouseId: shop.warehouse.id })).toMatchObject(
    refusal(403, 'forbidden')
  );
});

test('a cashier is not told why a supplier handed money back', async () => {
  const { owner, supplier } = shop;
  const { balance } = await owner.get(`/suppliers/${supplier.id}`);
  const payment = shop.payment('supplier', supplier.id, balance + 5000, { allowOverdraft: true });
  await owner.post('/payments', shop.queued(payment));
  const [{ id }] = await shop.list('/reviews');
  const correction = { accountId: shop.cashUzs.id };
  await owner.post(`/reviews/${id}/resolve`, { action: 'confirm', note: 'From Artel', correction });

  const latestFor = async client => (await client.get('/cash-ops')).items[0];
  expect(await latestFor(owner)).toMatchObject({ delta: 5000, note: 'From Artel' });
  expect(await latestFor(shop.cashier)).toMatchObject({ delta: 5000, note: null });
});
