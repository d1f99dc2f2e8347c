import { createCompany } from '../../server/companies/createCompany.js';
import { PASSWORD } from '../support/apiClient.js';
import { DAY, freshShop, line, refusal } from './shopFixture.js';

const shop = freshShop();

const sellOnInstallment = async () => {
  const fridge = await shop.owner.post('/products', { name: 'Fridge', salePrice: 1_200_000 });
  const stock = { productId: fridge.id, warehouseId: shop.warehouse.id, qty: 1, reason: 'Count' };
  await shop.owner.post('/stock-adjustments', stock);
  const body = shop.installmentSale(await shop.addCustomer(), { downPayment: 200_000 });
  return shop.cashier.post('/sales', { ...body, lines: [line(fridge)] });
};

test('1 and 2: a new product has no stock; receiving it adds stock, a price and a debt', async () => {
  await createCompany(shop.server.services, { name: 'Empty', login: 'new', password: PASSWORD });
  const owner = await shop.server.signIn('new');
  const { id: warehouseId } = await owner.post('/warehouses', { name: 'Shop' });
  await owner.post('/accounts', { name: 'Till', currency: 'UZS' });
  const prices = { salePrice: 100_000, minPrice: 90_000, installmentPrice: 120_000 };
  const { id: productId } = await owner.post('/products', { name: 'Kettle', ...prices });
  const stock = async () => (await owner.get('/stock', { warehouseId })).items;
  expect(await stock()).toMatchObject([{ productId, warehouseId, qty: 0 }]);

  const { id: supplierId } = await owner.post('/suppliers', { name: 'Artel' });
  const lines = [{ productId, qty: 5, cost: 80_000, markupPct: 25 }];
  const batch = await owner.post('/batches', { supplierId, warehouseId, lines });
  expect(batch).toMatchObject({ total: 400_000, lines: [{ salePrice: 100_000 }] });
  expect(await stock()).toMatchObject([{ qty: 5 }]);
  expect((await owner.get(`/suppliers/${supplierId}`)).balance).toBe(400_000);
  expect((await owner.get('/movements')).items).toMatchObject([
    { type: 'receipt', qtyDelta: 5, refId: batch.id, by: owner.employee.id },
  ]);
});

test("3: a cashier's price of 85,000 is blocked as below the minimum", async () => {
  const sale = shop.sale({ lines: [line(shop.kettle, 1, 85_000)] });
  expect(await shop.cashier.try.post('/sales', sale)).toMatchObject(
    refusal(409, 'below_min_price', { line: 0, minPrice: 90_000, currency: 'UZS' })
  );
  expect(await shop.stockOf(shop.kettle)).toBe(5);
});

test('4: a cash sale in USD stores its rate, takes the stock and fills the account', async () => {
  const fields = {
    currency: 'USD',
    accountId: shop.cashUsd.id,
    lines: [line(shop.kettle, 2, 800)],
  };
  const sale = await shop.cashier.post('/sales', shop.sale(fields));
  expect(sale).toMatchObject({ rate: 12_500, total: 1600, totalUzs: 200_000, status: 'done' });
  expect(await shop.stockOf(shop.kettle)).toBe(3);
  expect(await shop.balanceOf(shop.cashUsd)).toBe(1600);
});

test('5: a sold serial says "already sold"', async () => {
  const sale = shop.sale({ lines: [shop.phoneLine('S1')] });
  await shop.cashier.post('/sales', sale);
  const answers = [
    await shop.cashier.try.post(`/serials/${shop.serials.S1.id}/reservation`),
    await shop.cashier.try.post('/sales', sale),
  ];
  for (const answer of answers) {
    expect(answer).toMatchObject(refusal(409, 'serial_unavailable', { status: 'sold' }));
    expect(answer.body.error.message).toContain('already sold');
  }
});

test('6: 1,200,000 with 200,000 down over 3 months is 333,000, 333,000 and 334,000', async () => {
  const { contractId } = await sellOnInstallment();
  expect((await shop.cashier.get(`/contracts/${contractId}`)).schedule).toEqual([
    { contractId, n: 1, dueDate: '2027-04-10', amount: 333_000, paid: 0, status: 'due' },
    { contractId, n: 2, dueDate: '2027-05-10', amount: 333_000, paid: 0, status: 'due' },
    { contractId, n: 3, dueDate: '2027-06-10', amount: 334_000, paid: 0, status: 'due' },
  ]);
  expect(await shop.balanceOf(shop.cashUzs)).toBe(200_000);
});

test('7 and 8: an overdue contract is listed, and a queued payment settles it once', async () => {
  const { contractId } = await sellOnInstallment();
  shop.clock.advance(32 * DAY);
  const collector = await shop.server.signIn('collector');
  const customer = { phone: '+998901234567', address: 'Chilonzor 5' };
  expect((await collector.get('/contracts', { status: 'overdue' })).items).toMatchObject([
    { id: contractId, status: 'overdue', daysOverdue: 1, amountDue: 333_000, customer },
  ]);

  const payment = shop.queued(shop.payment('contract', contractId, 333_000));
  expect(await collector.post('/payments', payment)).toEqual(
    await collector.post('/payments', payment)
  );
  expect(await collector.get(`/contracts/${contractId}`)).toMatchObject({
    status: 'active',
    schedule: [{ status: 'paid' }, { status: 'due' }, { status: 'due' }],
    payments: [{ amount: 333_000, clientId: payment.clientId }],
  });
});

test('9: accepting 2 of 3 returns one to the source, and the transfer is partial', async () => {
  await shop.cashier.post('/sales', shop.sale({ lines: [line(shop.kettle, 2)] }));
  const productId = shop.kettle.id;
  const { id } = await shop.storekeeper.post('/transfers', shop.transfer([{ productId, qty: 3 }]));
  const acceptance = { lines: [{ productId, qty: 2 }], note: 'One box was missing' };
  expect(await shop.storekeeper.post(`/transfers/${id}/accept`, acceptance)).toMatchObject({
    status: 'partial',
    note: 'One box was missing',
  });
  expect(await shop.stockOf(shop.kettle)).toBe(1);
  expect(await shop.stockOf(shop.kettle, shop.branch)).toBe(2);
});

test('10: a repayment cannot exceed the debt', async () => {
  const customer = await shop.addCustomer();
  await shop.cashier.post('/sales', shop.creditSale(customer));
  const repay = amount =>
    shop.cashier.try.post('/payments', shop.payment('debt', customer.id, amount));
  expect(await repay(400_000)).toMatchObject(refusal(409, 'overpayment', { owed: 300_000 }));
  expect((await repay(300_000)).status).toBe(201);
  expect(await shop.debtOf(customer)).toBe(0);
});

test("11: a cashier's expense over the balance is refused", async () => {
  await shop.owner.post('/cash-ops', shop.cashOp('income', 50_000));
  expect(await shop.cashier.try.post('/cash-ops', shop.cashOp('expense', 60_000))).toMatchObject(
    refusal(409, 'insufficient_balance', { balance: 50_000, currency: 'UZS' })
  );
  expect(await shop.balanceOf(shop.cashUzs)).toBe(50_000);
});
