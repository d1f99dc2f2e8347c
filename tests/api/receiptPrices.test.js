import { randomUUID } from 'node:crypto';

import { freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();

const lineOf = (product, fields) => ({
  productId: product.id,
  qty: 1,
  cost: 80_000,
  markupPct: 25,
  ...fields,
});
const receive = (lines, fields) => shop.storekeeper.try.post('/batches', shop.batch(lines, fields));
const stored = ({ id }) => shop.owner.get(`/products/${id}`);
const IN_DOLLARS = { priceCurrency: 'USD', salePrice: 900, minPrice: 800, installmentPrice: 1000 };

describe('a product that a receipt adds', () => {
  const iron = { id: randomUUID() };
  const ironLine = fields =>
    lineOf(iron, { salePrice: 100_000, newProduct: { name: 'Iron' }, ...fields });

  test('takes its prices from the line, and is stocked at once', async () => {
    expect((await receive([ironLine()])).status).toBe(201);
    const prices = { salePrice: 100_000, minPrice: 100_000, installmentPrice: 100_000 };
    expect(await stored(iron)).toMatchObject({ name: 'Iron', priceCurrency: 'UZS', ...prices });
    expect(await shop.stockOf(iron)).toBe(1);
  });

  test('does not exist if the receipt is refused', async () => {
    const taken = { name: 'Iron', barcode: shop.kettle.barcode };
    expect(await receive([lineOf(shop.kettle), ironLine({ newProduct: taken })])).toMatchObject(
      refusal(409, 'duplicate', { line: 1, name: 'Kettle' })
    );
    expect((await receive([ironLine({ salePrice: null })])).status).toBe(400);
    expect(await receive([ironLine(), lineOf(shop.phone)])).toMatchObject(invalid('serials'));
    expect(await shop.list('/products')).toHaveLength(3);
  });
});

describe('a price that went stale', () => {
  test("is refused on a receipt once the product's currency has changed", async () => {
    await shop.owner.patch(`/products/${shop.kettle.id}`, IN_DOLLARS);
    const line = lineOf(shop.kettle, { salePrice: 312_000, priceCurrency: 'UZS' });
    expect(await receive([line])).toMatchObject(
      refusal(409, 'price_changed', { line: 0, currency: 'USD' })
    );
    expect(await stored(shop.kettle)).toMatchObject(IN_DOLLARS);
  });

  test('is refused in an edit in the same way', async () => {
    const path = `/products/${shop.kettle.id}`;
    await shop.owner.patch(path, { ...IN_DOLLARS, previousCurrency: 'UZS' });
    expect(
      await shop.owner.try.patch(path, { salePrice: 312_000, previousCurrency: 'UZS' })
    ).toMatchObject(refusal(409, 'price_changed', { reason: 'currencyChanged' }));
    expect(await stored(shop.kettle)).toMatchObject(IN_DOLLARS);
  });

  test("is refused if a cost in so'm gave it in dollars at an old rate", async () => {
    const line = lineOf(shop.phone, { cost: 2_000_000, salePrice: 20_000, serials: ['S4'] });
    await shop.owner.put('/company/rate', { usdRate: 13_000 });
    expect(await receive([{ ...line, priceCurrency: 'USD' }], { rate: 12_500 })).toMatchObject(
      refusal(409, 'rate_changed', { rate: 13_000 })
    );
    expect((await receive([line], { rate: 12_500 })).status).toBe(201);
  });
});

describe('a cost above the minimum price', () => {
  const warnings = () => shop.list('/cost-warnings');
  const receiveKettle = cost => receive([lineOf(shop.kettle, { cost })]);

  test('is listed for the owner until the prices cover it', async () => {
    await receiveKettle(90_000);
    expect(await warnings()).toEqual([]);
    await receiveKettle(130_000);
    expect(await warnings()).toMatchObject([
      { name: 'Kettle', cost: 130_000, minPrice: 90_000, installmentPrice: 120_000 },
    ]);

    const path = `/products/${shop.kettle.id}`;
    await shop.owner.patch(path, { installmentPrice: 180_000 });
    expect(await warnings()).toHaveLength(1);
    await shop.owner.patch(path, { minPrice: 130_000 });
    expect(await warnings()).toEqual([]);
  });

  test("is put into the product's currency", async () => {
    await receive([lineOf(shop.phone, { cost: 2_500_000, salePrice: 25_000, serials: ['S4'] })]);
    expect(await warnings()).toMatchObject([{ name: 'Phone', cost: 20_000, priceCurrency: 'USD' }]);
  });

  test('that the owner has accepted comes back only when it rises', async () => {
    await receiveKettle(100_000);
    await shop.owner.delete(`/products/${shop.kettle.id}/cost-warning`);
    await receiveKettle(100_000);
    expect(await warnings()).toEqual([]);
    await receiveKettle(101_000);
    expect(await warnings()).toMatchObject([{ cost: 101_000 }]);
  });
});

test('the unit of a product with history changes only when the owner allows it', async () => {
  const path = `/products/${shop.kettle.id}`;
  const refused = refusal(409, 'in_use', { field: 'unit', reason: 'unitHasHistory' });
  const allowed = { unit: 'kg', allowUnitChange: true };
  expect(await shop.owner.try.patch(path, { unit: 'kg' })).toMatchObject(refused);
  expect(await shop.storekeeper.try.patch(path, allowed)).toMatchObject(refused);
  expect(await shop.storekeeper.patch(path, { unit: 'шт' })).toMatchObject({ unit: 'pcs' });
  expect(await shop.owner.patch(path, allowed)).toMatchObject({ unit: 'kg' });

  const { id } = await shop.storekeeper.post('/products', { name: 'Rice', salePrice: 18_000 });
  expect((await shop.storekeeper.try.patch(`/products/${id}`, { unit: 'kg' })).status).toBe(200);
});
