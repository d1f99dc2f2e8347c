import { freshShop, invalid } from './shopFixture.js';

const shop = freshShop();

const kettles = (figures, fields) =>
  shop.sale({ lines: [{ productId: shop.kettle.id, qty: 2, ...figures }], ...fields });

test('a sale keeps what a line would have cost at its list price, unless that is what it cost', async () => {
  const listed = await shop.cashier.post('/sales', kettles({ price: 100_000 }));
  const { id } = await shop.cashier.post(
    '/sales',
    kettles({ total: 1500 }, { currency: 'USD', rate: 12_500 })
  );
  await shop.owner.patch(`/products/${shop.kettle.id}`, { salePrice: 110_000 });

  expect(listed.lines[0]).not.toHaveProperty('listTotal');
  expect((await shop.cashier.get(`/sales/${id}`)).lines).toMatchObject([
    { total: 1500, listTotal: 1600 },
  ]);
});

test.each([
  ['an edit', salePrice => shop.owner.patch(`/products/${shop.kettle.id}`, { salePrice })],
  [
    'a goods receipt',
    salePrice =>
      shop.owner.post(
        '/batches',
        shop.batch([{ productId: shop.kettle.id, qty: 1, cost: 1, markupPct: 0, salePrice }])
      ),
  ],
])('a price that rose by %s while a sale waited on its phone is no discount', async (_, raise) => {
  const body = shop.queued(kettles({ price: 100_000 }));
  shop.clock.advance(60_000);
  await raise(110_000);
  const sale = await shop.cashier.post('/sales', body);
  expect(sale.lines[0]).not.toHaveProperty('listTotal');
});

test('the owner changes a receipt’s header and footer, each on its own', async () => {
  await shop.owner.patch('/company', {
    receiptHeader: 'Chilonzor\n71 200',
    receiptFooter: 'Rahmat',
  });
  await shop.owner.patch('/company', { receiptFooter: '' });
  await shop.owner.patch('/company', {});
  expect(await shop.cashier.get('/company')).toMatchObject({
    receiptHeader: 'Chilonzor\n71 200',
    receiptFooter: null,
  });
  expect(await shop.owner.try.patch('/company', { receiptFooter: 'x'.repeat(1001) })).toMatchObject(
    invalid('receiptFooter')
  );
});
