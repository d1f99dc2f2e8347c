import { createCompany } from '../../server/companies/createCompany.js';
import { PASSWORD } from '../support/apiClient.js';
import { freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
const sell = (fields, seller = shop.cashier) => seller.try.post('/sales', shop.sale(fields));
const setRate = usdRate => shop.owner.put('/company/rate', { usdRate });
const tender = ({ id }, amount) => ({ accountId: id, amount });

describe('prices', () => {
  test.each([
    ['UZS', 89_999, 409],
    ['UZS', 90_000, 201],
    ['USD', 711, 409],
    ['USD', 712, 201],
  ])('at a rate of 12,650, a Kettle for %s %d answers %d', async (currency, price, status) => {
    await setRate(12_650);
    const answer = await sell({ currency, rate: 12_650, lines: [line(shop.kettle, 1, price)] });
    expect(answer.status).toBe(status);
  });

  test('only the owner goes under the minimum, explicitly, and the sale logs it', async () => {
    const lines = [line(shop.kettle, 1, 85_000)];
    expect(await sell({ lines }, shop.owner)).toMatchObject(refusal(409, 'below_min_price'));
    expect(await sell({ lines, allowBelowMin: true })).toMatchObject(refusal(403, 'forbidden'));
    const { body } = await sell({ lines, allowBelowMin: true }, shop.owner);
    expect((await shop.owner.get(`/sales/${body.id}`)).overrides).toEqual([
      {
        productId: shop.kettle.id,
        name: 'Kettle',
        minPrice: 90_000,
        minCurrency: 'UZS',
        price: 85_000,
        by: shop.owner.employee.id,
        byName: 'Aziz',
        at: '2027-03-10T05:00:00.000Z',
      },
    ]);
  });

  test('a sale keeps the names and prices that it had', async () => {
    const customer = await shop.addCustomer();
    const { body } = await sell({ customerId: customer.id });
    await shop.owner.patch(`/products/${shop.kettle.id}`, { name: 'Teapot', salePrice: 150_000 });
    await shop.owner.delete(`/products/${shop.kettle.id}`);
    await shop.owner.patch(`/customers/${customer.id}`, { name: 'Someone else' });
    expect(await shop.owner.get(`/sales/${body.id}`)).toMatchObject({
      customerName: 'Anvar Karimov',
      lines: [{ name: 'Kettle', price: 100_000 }],
    });
  });
});

describe('quantities', () => {
  test('0.3 m sells as 0.1 and 0.2, leaving exactly 0', async () => {
    for (const qty of [9.7, 0.1, 0.2]) await sell({ lines: [line(shop.cable, qty)] });
    expect(await shop.stockOf(shop.cable)).toBe(0);
  });

  test('a line rounds half up, and the total is the sum of the lines', async () => {
    const lines = [line(shop.cable, 2.3), line(shop.cable, 0.5, 3001), line(shop.cable, 0.5, 3001)];
    expect((await sell({ lines })).body).toMatchObject({
      lines: [{ total: 6900 }, { total: 1501 }, { total: 1501 }],
      total: 9902,
    });
  });

  test.each([
    ['kettle', 0.5, 'qty'],
    ['kettle', 0, 'lines.0.qty'],
    ['kettle', -1, 'lines.0.qty'],
    ['cable', 0.0001, 'lines.0.qty'],
  ])('%s x %d is refused', async (product, qty, field) => {
    expect(await sell({ lines: [line(shop[product], qty)] })).toMatchObject(invalid(field));
  });

  test("stock is checked on the sum of a product's lines, and a refusal changes nothing", async () => {
    const answer = await sell({
      lines: [line(shop.cable), line(shop.kettle, 3), line(shop.kettle, 3)],
    });
    const details = { line: 1, productId: shop.kettle.id, left: 5 };
    expect(answer).toMatchObject(refusal(409, 'insufficient_stock', details));
    expect(answer.body.error.message).toBe('Insufficient stock: 5 left');
    expect(await shop.stockOf(shop.cable)).toBe(10);
    expect(await shop.list('/cash-ops')).toEqual([]);
    expect((await sell()).body.number).toBe(1);
  });

  test("10^13 so'm is exact, and more is refused", async () => {
    expect(await sell({ lines: [line(shop.kettle, 2, 1e13)] })).toMatchObject(invalid('amount'));
    expect((await sell({ lines: [line(shop.kettle, 1, 1e13 + 1)] })).status).toBe(400);
    await sell({ lines: [line(shop.kettle, 1, 1e13 - 1)] });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(9_999_999_999_999);
  });
});

describe('currencies', () => {
  test("$16.00 enters a so'm account as 200,000", async () => {
    await sell({ currency: 'USD', lines: [line(shop.kettle, 2, 800)] });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(200_000);
  });

  test("so'm enter a dollar account rounded half up", async () => {
    await setRate(12_650);
    await sell({ rate: 12_650, accountId: shop.cashUsd.id });
    expect(await shop.balanceOf(shop.cashUsd)).toBe(791);
  });

  test('a sale that converts anything needs the rate in force', async () => {
    await setRate(12_700);
    const converting = [
      { currency: 'USD', accountId: shop.cashUsd.id, lines: [line(shop.kettle, 1, 800)] },
      { accountId: shop.cashUsd.id },
      { lines: [shop.phoneLine('S1')] },
    ];
    for (const fields of converting) {
      expect(await sell(fields)).toMatchObject(refusal(409, 'rate_changed', { rate: 12_700 }));
      expect(await sell({ ...fields, rate: undefined })).toMatchObject(invalid('rate'));
    }
  });

  test("a sale that converts nothing stores the company's rate", async () => {
    await setRate(12_700);
    expect((await sell()).body.rate).toBe(12_700);
    const lines = [{ ...shop.phoneLine('S1'), price: 20_000 }];
    const { body } = await sell({ currency: 'USD', accountId: shop.cashUsd.id, lines });
    expect(body).toMatchObject({ rate: 12_700, totalUzs: 2_540_000 });
  });

  test("with no rate set, so'm sell and USD says why it cannot", async () => {
    await createCompany(shop.server.services, { name: 'New', login: 'new', password: PASSWORD });
    const owner = await shop.server.signIn('new');
    const { id: warehouseId } = await owner.post('/warehouses', { name: 'Shop' });
    const { id: accountId } = await owner.post('/accounts', { name: 'Till', currency: 'UZS' });
    const products = [{ name: 'Tea', salePrice: 5000, qty: 2 }];
    await owner.post('/product-imports', { warehouseId, products });
    const lines = [line((await owner.get('/products')).items[0])];

    const inDollars = await sell({ warehouseId, accountId, lines, currency: 'USD' }, owner);
    expect(inDollars).toMatchObject(refusal(409, 'rate_changed', { rate: null }));
    expect(inDollars.body.error.message).toMatch(/No USD rate/);
    const { body } = await sell({ warehouseId, accountId, lines, rate: null }, owner);
    expect(body).toMatchObject({ number: 1, rate: null, total: 5000 });
  });
});

describe('tenders', () => {
  const split = (tenders, fields) => sell({ accountId: undefined, tenders, ...fields });

  test('200,000 handed over for 100,000 gains the account 100,000', async () => {
    await split([tender(shop.cashUzs, 200_000)], { change: tender(shop.cashUzs, 100_000) });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(100_000);
  });

  test('$100 for 1,000,000 is +$100 and -250,000, as in the drawers', async () => {
    await split([tender(shop.cashUsd, 10_000)], {
      change: tender(shop.cashUzs, 250_000),
      lines: [line(shop.kettle, 1, 1_000_000)],
    });
    expect(await shop.balanceOf(shop.cashUsd)).toBe(10_000);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(-250_000);
  });

  test('a remainder makes a credit sale, which needs a customer', async () => {
    const tenders = [tender(shop.cashUsd, 10_000), tender(shop.cardUzs, 1_000_000)];
    const lines = [shop.phoneLine('S1')];
    expect(await split(tenders, { lines })).toMatchObject(invalid('customerId'));
    const customer = await shop.addCustomer();
    const { body } = await split(tenders, { lines, customerId: customer.id });
    expect(body).toMatchObject({ payType: 'credit', credit: 250_000 });
    expect(await shop.balanceOf(shop.cashUsd)).toBe(10_000);
    expect(await shop.balanceOf(shop.cardUzs)).toBe(1_000_000);
    expect(await shop.debtOf(customer)).toBe(250_000);
  });

  test('too much with no change, and cash with no account, are refused', async () => {
    expect(await split([tender(shop.cashUzs, 150_000)])).toMatchObject(refusal(409, 'overpayment'));
    expect(await sell({ accountId: undefined })).toMatchObject(invalid('accountId'));
  });

  test('a USD credit converts once, at its own rate', async () => {
    const customer = await shop.addCustomer();
    await sell({
      ...shop.creditSale(customer),
      currency: 'USD',
      lines: [line(shop.kettle, 1, 801)],
    });
    await setRate(13_000);
    expect(await shop.debtOf(customer)).toBe(100_125);
  });
});

test('a seller with a warehouse sells only there, from the next call on', async () => {
  const warehouseId = shop.branch.id;
  await shop.owner.patch(`/employees/${shop.cashier.employee.id}`, { warehouseId });
  expect(await sell()).toMatchObject(refusal(403, 'forbidden'));
  expect(await sell({ warehouseId })).toMatchObject(
    refusal(409, 'insufficient_stock', { left: 0 })
  );
});

test('an archived product cannot be sold', async () => {
  await shop.owner.delete(`/products/${shop.kettle.id}`);
  expect(await sell()).toMatchObject(refusal(404, 'archived', { line: 0, type: 'product' }));
});
