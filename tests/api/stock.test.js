import { freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();
const receive = (lines, fields) => shop.storekeeper.try.post('/batches', shop.batch(lines, fields));
const priceOf = async ({ id }) => (await shop.owner.get(`/products/${id}`)).salePrice;
const owedToSupplier = async () => (await shop.owner.get(`/suppliers/${shop.supplier.id}`)).balance;
const costed = ({ id }, cost, markupPct, fields) => ({
  productId: id,
  qty: 1,
  cost,
  markupPct,
  ...fields,
});
const adjust = (product, qty, fields) =>
  shop.owner.try.post('/stock-adjustments', {
    productId: product.id,
    warehouseId: shop.warehouse.id,
    qty,
    reason: 'Stocktake',
    ...fields,
  });

describe('a goods receipt', () => {
  test.each([
    [100_000, 10, 110_000],
    [100_001, 10, 111_000],
    [80_000, 12.51, 91_000],
  ])('at cost %d with %d%% sets the price %d', async (cost, markupPct, price) => {
    await receive([costed(shop.kettle, cost, markupPct)]);
    expect(await priceOf(shop.kettle)).toBe(price);
  });

  test("in USD prices in the product's currency, and owes so'm at its own rate", async () => {
    const fields = { name: 'Watch', priceCurrency: 'USD', salePrice: 100 };
    const watch = await shop.storekeeper.post('/products', fields);
    const lines = [costed(watch, 10_000, 10), costed(shop.kettle, 700, 10)];
    expect(await receive(lines, { currency: 'USD' })).toMatchObject(invalid('rate'));
    expect((await receive(lines, { currency: 'USD', rate: 12_400 })).body.error.code).toBe(
      'rate_changed'
    );

    const { body } = await receive(lines, { currency: 'USD', rate: 12_500 });
    expect(body).toMatchObject({ total: 10_700, totalUzs: 1_337_500, rate: 12_500 });
    expect([await priceOf(watch), await priceOf(shop.kettle)]).toEqual([11_000, 97_000]);
    expect(await owedToSupplier()).toBe(6_424_000 + 1_337_500);
  });

  test("in so'm prices a USD product at the company's rate, unless it sent an old one", async () => {
    const lines = [costed(shop.phone, 2_000_000, 30, { serials: ['S4'] })];
    expect(await receive(lines, { rate: 12_400 })).toMatchObject(refusal(409, 'rate_changed'));
    const { body } = await receive(lines, { currency: null, rate: null });
    expect(body).toMatchObject({ currency: 'UZS', totalUzs: 2_000_000, rate: 12_500 });
    expect(await priceOf(shop.phone)).toBe(20_800);
  });

  test('takes a price in place of the suggested one, but none under the minimum', async () => {
    const answer = await receive([costed(shop.cable, 2400, 25), costed(shop.kettle, 80_000, 10)]);
    expect(answer).toMatchObject(refusal(409, 'below_min_price', { line: 1, minPrice: 90_000 }));
    expect(answer.body.error.message).toMatch(/90\s000/);
    expect(await shop.stockOf(shop.cable)).toBe(10);
    await receive([costed(shop.kettle, 80_000, 10, { salePrice: 95_500 })]);
    expect(await priceOf(shop.kettle)).toBe(95_500);
  });

  test("is made only in the storekeeper's own warehouse", async () => {
    const warehouseId = shop.branch.id;
    await shop.owner.patch(`/employees/${shop.storekeeper.employee.id}`, { warehouseId });
    const lines = [costed(shop.kettle, 80_000, 25)];
    expect((await receive(lines)).status).toBe(403);
    expect((await receive(lines, { warehouseId })).status).toBe(201);
    expect(await shop.list('/batches', { supplierId: shop.supplier.id })).toMatchObject([
      { warehouseName: 'Branch', date: '2027-03-10', createdBy: shop.storekeeper.employee.id },
      { warehouseName: 'Main' },
    ]);
  });
});

describe('an adjustment', () => {
  test('sets stock to what was counted, with a movement that has the reason', async () => {
    expect(await adjust(shop.kettle, 3, { reason: '' })).toMatchObject(invalid('reason'));
    expect(await adjust(shop.kettle, 2.5)).toMatchObject(invalid('qty'));
    await adjust(shop.cable, 9.7);
    await adjust(shop.cable, 9.7);
    expect(await shop.list('/movements', { type: 'adjust' })).toMatchObject([
      { productName: 'Cable', qtyDelta: -0.3, note: 'Stocktake', byName: 'Aziz' },
    ]);
  });

  test('of tracked goods names the units, and a lost one can be found again', async () => {
    expect(await adjust(shop.phone, 2)).toMatchObject(invalid('serialIds'));
    await adjust(shop.phone, 2, { serialIds: [shop.serials.S2.id] });
    expect(await shop.serial('S2')).toBeUndefined();
    await adjust(shop.phone, 3, { serials: ['s2'] });
    expect((await shop.serial('S2')).status).toBe('in_stock');
  });
});

test('the stock list has every product in every warehouse, page by page', async () => {
  const rows = await shop.list('/stock', { limit: 1 });
  expect(rows.map(row => `${row.productName} ${row.warehouseName} ${row.qty}`)).toEqual([
    'Cable Main 10',
    'Cable Branch 0',
    'Kettle Main 5',
    'Kettle Branch 0',
    'Phone Main 3',
    'Phone Branch 0',
  ]);
});

test('movements are filtered by product, warehouse and type, newest first', async () => {
  await shop.cashier.post('/sales', shop.sale());
  const types = async query => (await shop.list('/movements', query)).map(({ type }) => type);
  expect(await types({ productId: shop.kettle.id, limit: 1 })).toEqual(['sale', 'receipt']);
  expect(await types({ warehouseId: shop.warehouse.id, type: 'sale' })).toEqual(['sale']);
  expect(await types({ warehouseId: shop.branch.id })).toEqual([]);

  const productId = shop.kettle.id;
  const { id } = await shop.owner.post('/transfers', shop.transfer([{ productId, qty: 1 }]));
  await shop.owner.post(`/transfers/${id}/accept`);
  await adjust(shop.kettle, 9);
  const inOrder = ['adjust', 'transfer_in', 'transfer_out', 'sale', 'receipt'];
  expect(await types({ productId, limit: 2 })).toEqual(inOrder);
});

test('an import adds products with opening stock and no debt, or nothing at all', async () => {
  const send = products =>
    shop.owner.try.post('/product-imports', { warehouseId: shop.warehouse.id, products });
  const rice = { name: 'Rice', unit: 'кг', salePrice: 18_000, qty: 12.5 };
  const clash = { name: 'Tea', salePrice: 1, barcode: shop.kettle.barcode };
  expect(await send([rice, clash])).toMatchObject(refusal(409, 'duplicate', { line: 1 }));
  const twins = ['036000291452', '0036000291452'].map(barcode => ({ ...rice, barcode }));
  expect(await send(twins)).toMatchObject(refusal(409, 'duplicate', { line: 1, name: 'Rice' }));
  await send([rice]);
  const added = await shop.list('/products', { name: 'RICE' });
  expect(added).toMatchObject([{ unit: 'kg', minPrice: 18_000, installmentPrice: 18_000 }]);
  expect(await shop.stockOf(added[0])).toBe(12.5);
  expect(await owedToSupplier()).toBe(6_424_000);
});

test('every row of a long import has its own stock, and only stock gives it history', async () => {
  const products = Array.from({ length: 203 }, (_, n) => ({
    name: `Bulb ${String(n).padStart(3, '0')}`,
    salePrice: 1000 + n,
    qty: n,
  }));
  await shop.owner.post('/product-imports', { warehouseId: shop.warehouse.id, products });
  const all = await shop.list('/products', { limit: 500 });
  const bulbs = all.filter(product => product.name.startsWith('Bulb'));
  const stored = [];
  for (const bulb of bulbs) {
    stored.push({ name: bulb.name, salePrice: bulb.salePrice, qty: await shop.stockOf(bulb) });
  }
  expect(stored).toEqual(products);
  expect(await shop.owner.delete(`/products/${bulbs[0].id}`)).toMatchObject({ removed: true });
  expect(await shop.owner.delete(`/products/${bulbs[1].id}`)).toMatchObject({ removed: false });
});
