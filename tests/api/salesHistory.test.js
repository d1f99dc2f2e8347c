import { DAY, MINUTE, freshShop, invalid, line } from './shopFixture.js';

const shop = freshShop({ now: '2027-03-09T18:59:00Z' });
const numbers = async query => (await shop.list('/sales', query)).map(sale => sale.number);
const totals = query => shop.cashier.get('/sales/totals', query);
const amountsOf = ({ accounts }) =>
  Object.fromEntries(accounts.map(({ accountName, amount }) => [accountName, amount]));

let customer;

// Sale 1 is on the 9th in Tashkent, and the rest are on the 10th. Sale 5 is voided.
beforeEach(async () => {
  customer = await shop.addCustomer();
  await shop.cashier.post('/sales', shop.sale({ reference: 'K7M2QXA' }));
  shop.clock.advance(2 * MINUTE);
  const lines = [{ ...shop.phoneLine('S1'), price: 20_000 }];
  await shop.owner.post(
    '/sales',
    shop.sale({ currency: 'USD', accountId: shop.cashUsd.id, lines })
  );
  await shop.cashier.post('/sales', shop.creditSale(customer, 2));
  const installment = shop.installmentSale(customer, { downPayment: 20_000 });
  await shop.cashier.post('/sales', { ...installment, lines: [line(shop.kettle, 1, 120_000)] });
  const { id } = await shop.cashier.post('/sales', shop.sale({ accountId: shop.cardUzs.id }));
  await shop.owner.post(`/sales/${id}/void`, { reason: 'Mistake' });
});

test("filters go by Tashkent's day, the seller, the customer and the payment type", async () => {
  expect(await numbers()).toEqual([5, 4, 3, 2, 1]);
  expect(await numbers({ from: '2027-03-10' })).toEqual([5, 4, 3, 2]);
  expect(await numbers({ from: '2027-03-09', to: '2027-03-09' })).toEqual([1]);
  expect(await numbers({ sellerId: shop.owner.employee.id })).toEqual([2]);
  expect(await numbers({ customerId: customer.id })).toEqual([4, 3]);
  expect(await numbers({ payType: 'credit' })).toEqual([3]);
  expect(await numbers({ payType: 'cash', to: '2027-03-10' })).toEqual([5, 2, 1]);
});

test('search takes a number, a reference, a serial, a customer or a product', async () => {
  const expected = [
    ['3', [3]],
    ['#3', [3]],
    ['k7m2qxa', [1]],
    [' s1 ', [2]],
    ['(90) 123-45-67', [4, 3]],
    ['4567', [4, 3]],
    ['каримов', [4, 3]],
    ['ketle', [5, 4, 3, 1]],
    ['phone', [2]],
    [shop.phone.barcode, [2]],
    ["%_'(", []],
  ];
  for (const [q, found] of expected) expect([q, await numbers({ q })]).toEqual([q, found]);
});

test('totals follow a search by name, and count a sale once', async () => {
  await shop.owner.patch(`/customers/${customer.id}`, { name: 'Kettleman' });
  expect(await totals({ q: 'kettle' })).toMatchObject({ count: 3, sold: 420_000 });
  await shop.owner.patch(`/products/${shop.kettle.id}`, { name: 'Choynak' });
  expect(await numbers({ q: 'kettle' })).toEqual([4, 3]);
  expect(await numbers({ q: 'чойнак', to: '2027-03-09' })).toEqual([1]);
});

test.each([false, true])(
  'a product that sells often is listed by time (service: %s)',
  async service => {
    const film = await shop.owner.post('/products', { name: 'Film', salePrice: 1000, service });
    for (let nth = 0; nth < 30; nth += 1) {
      shop.clock.advance(MINUTE);
      const lines = Array(8).fill(line(film));
      await shop.cashier.post('/sales', shop.queued(shop.sale({ lines }), (nth % 3) * 20 * MINUTE));
    }
    const expected = (await numbers()).filter(number => number > 5);
    for (const limit of [1, 7]) expect(await numbers({ q: 'film', limit })).toEqual(expected);
  }
);

test("a branch's cashier finds no other branch's sales by name, and cannot ask for them", async () => {
  expect(await numbers({ warehouseId: shop.branch.id })).toEqual([]);
  expect((await totals({ warehouseId: shop.warehouse.id })).count).toBe(4);
  await shop.owner.patch(`/employees/${shop.cashier.employee.id}`, { warehouseId: shop.branch.id });
  for (const q of ['kettle', 'anvar'])
    expect((await shop.cashier.get('/sales', { q })).items).toEqual([]);
  expect((await shop.cashier.get('/sales/report', { by: 'product' })).items).toEqual([]);
  const elsewhere = { warehouseId: shop.warehouse.id };
  expect((await shop.cashier.try.get('/sales/totals', elsewhere)).status).toBe(403);
});

test('pages neither skip nor repeat, and a queued sale stands at its own time', async () => {
  await shop.cashier.post('/sales', shop.queued(shop.sale(), DAY));
  expect(await numbers({ limit: 2 })).toEqual([5, 4, 3, 2, 1, 6]);
  expect(await shop.owner.try.get('/sales', { cursor: 'nonsense' })).toMatchObject(
    invalid('cursor')
  );
  expect(await shop.owner.try.get('/sales', { limit: 1001 })).toMatchObject(invalid('limit'));
});

test('totals keep sold apart from collected, and leave the voided sale out', async () => {
  const all = await totals();
  expect(all).toMatchObject({ count: 4, sold: 2_920_000, credit: 200_000, financed: 100_000 });
  expect(amountsOf(all)).toEqual({ 'Cash-UZS': 120_000, 'Cash-USD': 20_000 });

  const today = await totals({ from: '2027-03-10', sellerId: shop.cashier.employee.id });
  expect(today).toMatchObject({ count: 2, sold: 320_000 });
  expect(amountsOf(today)).toEqual({ 'Cash-UZS': 20_000 });

  expect(await totals({ customerId: customer.id })).toEqual(today);
  expect(await totals({ customerId: customer.id, from: '2027-03-10' })).toEqual(today);
  expect((await totals({ customerId: customer.id, to: '2027-03-09' })).count).toBe(0);
  expect(await totals({ to: '2027-03-09' })).toMatchObject({ count: 1, sold: 100_000 });
  expect(await totals({ q: '5' })).toMatchObject({ count: 0, sold: 0, accounts: [] });
});

test('best sellers are the products on most lines lately', async () => {
  const { items } = await shop.cashier.get('/best-sellers', { warehouseId: shop.warehouse.id });
  expect(items).toEqual([{ productId: shop.kettle.id }, { productId: shop.phone.id }]);
});
