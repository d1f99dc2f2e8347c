import { freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();

let screws;

beforeEach(async () => {
  await shop.owner.put('/company/rate', { usdRate: 12_650 });
  const product = { name: 'Screw', salePrice: 150, minPrice: 140, installmentPrice: 160 };
  screws = await shop.owner.post('/products', product);
  const count = {
    productId: screws.id,
    warehouseId: shop.warehouse.id,
    qty: 9000,
    reason: 'Count',
  };
  await shop.owner.post('/stock-adjustments', count);
});

const inDollars = figures =>
  shop.sale({
    currency: 'USD',
    rate: 12_650,
    lines: [{ productId: screws.id, qty: 1000, ...figures }],
  });
const trySale = body => shop.cashier.try.post('/sales', body);

test('a line’s total wins over its price, and the record’s price follows from it', async () => {
  const sale = await shop.cashier.post('/sales', inDollars({ price: 2, total: 1186 }));
  expect(sale).toMatchObject({ total: 1186, lines: [{ price: 1, total: 1186 }] });
  expect(await shop.balanceOf(shop.cashUzs)).toBe(150_029);
  expect((await shop.cashier.post('/sales', inDollars({ total: 1500 }))).lines[0].price).toBe(2);
  expect(await trySale(inDollars({}))).toMatchObject(invalid('lines.0.price'));
});

test('a line is under the minimum when its total is less than at the minimum', async () => {
  expect(await trySale(inDollars({ price: 2, total: 1106 }))).toMatchObject(
    refusal(409, 'below_min_price', { line: 0, minPrice: 140, currency: 'UZS' })
  );
  expect((await trySale(inDollars({ total: 1107 }))).status).toBe(201);
  const allowed = { ...inDollars({ total: 1000 }), allowBelowMin: true };
  expect((await shop.owner.post('/sales', allowed)).overrides).toMatchObject([{ price: 1 }]);
});

test('a price at the minimum passes, however a part of a unit rounds', async () => {
  const prices = { priceCurrency: 'USD', salePrice: 100, minPrice: 100, installmentPrice: 100 };
  await shop.owner.patch(`/products/${shop.cable.id}`, prices);
  const lines = [{ productId: shop.cable.id, qty: 0.335, price: 12_650 }];
  expect((await shop.cashier.post('/sales', shop.sale({ rate: 12_650, lines }))).total).toBe(4238);
});

describe('an installment', () => {
  const contractSale = async (terms, fields) => ({
    ...shop.installmentSale(await shop.addCustomer(), terms),
    rate: 12_650,
    ...fields,
  });

  test('takes a line’s total only if it is the installment price’s', async () => {
    const costing = total =>
      contractSale({}, { lines: [{ productId: screws.id, qty: 1000, total }] });
    expect(await trySale(await costing(159_999))).toMatchObject(refusal(409, 'price_changed'));
    expect((await trySale(await costing(160_000))).status).toBe(201);
  });

  test('takes its down payment in several tenders, which must add up to it', async () => {
    const tenders = [
      { accountId: shop.cashUsd.id, amount: 1000 },
      { accountId: shop.cardUzs.id, amount: 50_000 },
    ];
    const paying = downPayment => contractSale({ downPayment }, { accountId: undefined, tenders });
    expect(await trySale(await paying(180_000))).toMatchObject(invalid('tenders'));
    await shop.cashier.post('/sales', await paying(176_500));
    expect(await shop.balanceOf(shop.cashUsd)).toBe(1000);
    expect(await shop.balanceOf(shop.cardUzs)).toBe(50_000);
  });

  test('starts over three months ahead only for the owner, and is flagged if queued', async () => {
    const lines = [{ productId: screws.id, qty: 1000, price: 160 }];
    const starting = startDate => contractSale({ startDate }, { lines });
    expect((await trySale(await starting('2027-06-10'))).status).toBe(201);
    expect(await trySale(await starting('2027-06-11'))).toMatchObject(
      refusal(403, 'forbidden', { reason: 'startTooFar' })
    );
    expect((await shop.owner.post('/sales', await starting('2072-01-01'))).flags).toEqual([]);
    const queued = shop.queued(await starting('2072-01-01'));
    expect((await shop.cashier.post('/sales', queued)).flags).toEqual(['forbidden']);
  });
});
