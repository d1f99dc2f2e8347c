import fc from 'fast-check';

import { lowestTotal, saleDiscount, spreadTotal } from '../../domain/discounts.js';
import { sumAmounts } from '../../domain/money.js';
import { listTotal } from '../../domain/pricing.js';
import { freshShop } from './shopFixture.js';

const shop = freshShop();

const RATE = 12_637.41;
const GOODS = [
  { name: 'Rice', salePrice: 18_500, minPrice: 17_333 },
  { name: 'Saffron', salePrice: 93_999, minPrice: 88_001, priceCurrency: 'USD' },
  { name: 'Salt', salePrice: 3500, minPrice: 3500 },
];

const stockGoods = async fields => {
  const product = await shop.owner.post('/products', {
    ...fields,
    unit: 'kg',
    installmentPrice: fields.salePrice,
  });
  const count = { productId: product.id, warehouseId: shop.warehouse.id, reason: 'Count' };
  await shop.owner.post('/stock-adjustments', { ...count, qty: 9000 });
  return product;
};

// For each product, the grams that come back in each of three returns.
const anyParts = fc.tuple(
  ...GOODS.map(() => fc.array(fc.integer({ min: 1, max: 3000 }), { minLength: 3, maxLength: 3 }))
);

test('a cashier sells at any allowed total, and its returns give back exactly that', async () => {
  await shop.owner.put('/company/rate', { usdRate: RATE });
  const products = await Promise.all(GOODS.map(stockGoods));

  const sellAndReturn = async (parts, currency, pick) => {
    const quantities = parts.map(grams => sumAmounts(grams) / 1000);
    const priced = products.map((product, at) => ({
      total: listTotal(product, 'salePrice', quantities[at], currency, RATE),
      minimum: listTotal(product, 'minPrice', quantities[at], currency, RATE),
    }));
    const asked = sumAmounts(priced.map(({ total }) => total));
    const agreed = lowestTotal(priced) + (pick % (asked - lowestTotal(priced) + 1));
    const lines = spreadTotal(priced, agreed).map((total, at) => ({
      productId: products[at].id,
      qty: quantities[at],
      total,
    }));
    const account = currency === 'USD' ? shop.cashUsd : shop.cashUzs;
    const money = { accountId: account.id, rate: RATE };

    const sale = await shop.cashier.post('/sales', shop.sale({ ...money, currency, lines }));
    expect(sale).toMatchObject({ total: agreed, overrides: [] });
    expect(saleDiscount(sale)).toBe(asked - agreed);
    expect(await shop.balanceOf(account)).toBe(agreed);

    const returned = [];
    for (const turn of [0, 1, 2]) {
      const back = parts.map((grams, line) => ({ line, qty: grams[turn] / 1000 }));
      returned.push(
        await shop.owner.post('/returns', {
          ...money,
          saleId: sale.id,
          lines: back,
          reason: 'Stale',
        })
      );
    }
    expect(sumAmounts(returned.map(({ total }) => total))).toBe(agreed);
    expect(await shop.balanceOf(account)).toBe(0);
  };

  await fc.assert(
    fc.asyncProperty(anyParts, fc.constantFrom('UZS', 'USD'), fc.nat(), sellAndReturn),
    { seed: 2027, numRuns: 40 }
  );
});
