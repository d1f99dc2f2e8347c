import fc from 'fast-check';

import { freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop({ now: '2027-03-09T18:59:00Z' });
const voidSale = ({ id }, fields) =>
  shop.owner.try.post(`/sales/${id}/void`, { reason: 'Returned', ...fields });

test('a void needs a reason and happens once', async () => {
  const sale = await shop.cashier.post('/sales', shop.sale({ lines: [line(shop.kettle, 3)] }));
  expect(await voidSale(sale, { reason: ' ' })).toMatchObject(invalid('reason'));
  expect((await voidSale(sale)).body).toMatchObject({
    status: 'voided',
    void: { reason: 'Returned', byName: 'Aziz' },
  });
  expect(await voidSale(sale)).toMatchObject(refusal(409, 'already_done'));
  expect(await shop.stockOf(shop.kettle)).toBe(5);
  expect(await shop.list('/movements', { type: 'void' })).toMatchObject([{ qtyDelta: 3 }]);
  expect(await shop.list('/cash-ops')).toMatchObject([{ delta: -300_000 }, { delta: 300_000 }]);
});

test("only a sale of Tashkent's today can be voided", async () => {
  const late = await shop.cashier.post('/sales', shop.sale());
  shop.clock.set('2027-03-09T19:01:00Z');
  const early = await shop.cashier.post('/sales', shop.sale());
  shop.clock.set('2027-03-10T04:00:00Z');
  expect(await voidSale(late)).toMatchObject(refusal(409, 'void_too_late'));
  expect((await voidSale(early)).status).toBe(200);
});

describe('a credit of 300,000 with 100,000 repaid', () => {
  let customer, sale;
  beforeEach(async () => {
    customer = await shop.addCustomer();
    sale = await shop.cashier.post('/sales', shop.creditSale(customer));
    await shop.cashier.post('/payments', shop.payment('debt', customer.id, 100_000));
  });

  test('hands 100,000 back from the account that took it', async () => {
    expect(await shop.owner.get(`/sales/${sale.id}/void-preview`)).toEqual({
      contract: null,
      countedSince: [],
      goods: [{ productId: shop.kettle.id, name: 'Kettle', unit: 'pcs', qty: 3 }],
      handBack: [],
      debtReduction: 200_000,
      refund: 100_000,
      refunds: [expect.objectContaining({ accountName: 'Cash-UZS', amount: 100_000 })],
      refundAccountId: shop.cashUzs.id,
      shown: expect.any(String),
    });
    await voidSale(sale);
    expect(await shop.debtOf(customer)).toBe(0);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(0);
  });

  test("hands it back from an account that the owner picks, at the sale's rate", async () => {
    await shop.owner.put('/company/rate', { usdRate: 13_000 });
    const { body } = await voidSale(sale, { accountId: shop.cashUsd.id });
    expect(body.void.handedBack).toMatchObject([{ accountName: 'Cash-USD', amount: 800 }]);
    expect(await shop.balanceOf(shop.cashUsd)).toBe(-800);
  });

  test('hands nothing back while the customer owes as much for other sales', async () => {
    await shop.cashier.post('/sales', shop.creditSale(customer, 2));
    await voidSale(sale);
    expect(await shop.debtOf(customer)).toBe(100_000);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(100_000);
  });
});

describe('repayments go back as they came', () => {
  let customer;
  const repay = (amount, account, rate) => {
    shop.clock.advance(1000);
    const fields = { accountId: account.id, rate };
    return shop.cashier.post('/payments', shop.payment('debt', customer.id, amount, fields));
  };
  const sellOnCredit = total =>
    shop.cashier.post('/sales', {
      ...shop.creditSale(customer),
      lines: [line(shop.kettle, 1, total)],
    });
  const balances = () =>
    Promise.all([shop.cashUzs, shop.cardUzs, shop.cashUsd].map(shop.balanceOf));
  beforeEach(async () => {
    customer = await shop.addCustomer();
  });

  test('$50 is $50, whatever the rate of the sale', async () => {
    const sale = await sellOnCredit(1_000_000);
    await shop.owner.put('/company/rate', { usdRate: 12_800 });
    await repay(5000, shop.cashUsd, 12_800);
    const { body } = await voidSale(sale);
    expect(body.void.handedBack).toMatchObject([{ currency: 'USD', amount: 5000 }]);
    expect(await balances()).toEqual([0, 0, 0]);
  });

  test('the drawer and the card each give back their own, and both show as voided', async () => {
    const sale = await sellOnCredit(1_000_000);
    await repay(600_000, shop.cashUzs);
    await repay(100_000, shop.cardUzs);
    await voidSale(sale);
    expect(await balances()).toEqual([0, 0, 0]);
    expect(await shop.list('/payments')).toMatchObject([{ voided: true }, { voided: true }]);
  });

  test('the newest goes first and the last in part, and a second void takes the rest', async () => {
    const [small, large] = [await sellOnCredit(200_000), await sellOnCredit(433_333)];
    await repay(4000, shop.cashUsd, 12_500);
    await repay(100_000, shop.cardUzs);
    await voidSale(small);
    expect(await balances()).toEqual([0, 0, 3467]);
    expect(await shop.list('/payments')).toMatchObject([
      { voided: true },
      { voided: false, refunded: 533, refundedUzs: 66_667 },
    ]);
    await voidSale(large);
    expect(await balances()).toEqual([0, 0, 0]);
  });
});

test('a void asks again if money was taken after its preview', async () => {
  const sale = await shop.cashier.post('/sales', shop.installmentSale(await shop.addCustomer()));
  const preview = () => shop.owner.get(`/sales/${sale.id}/void-preview`);
  const { shown } = await preview();
  await shop.collector.post('/payments', shop.payment('contract', sale.contractId, 300_000));
  expect(await voidSale(sale, { shown })).toMatchObject(refusal(409, 'preview_changed'));
  expect(await shop.balanceOf(shop.cashUzs)).toBe(400_000);
  expect((await voidSale(sale, { shown: (await preview()).shown })).status).toBe(200);
});

test('a voided installment cancels its contract, with the down payment and payments', async () => {
  const sale = await shop.cashier.post('/sales', shop.installmentSale(await shop.addCustomer()));
  const inDollars = { accountId: shop.cashUsd.id, rate: 12_500 };
  const payment = shop.payment('contract', sale.contractId, 1000, inDollars);
  await shop.collector.post('/payments', payment);
  const preview = await shop.owner.get(`/sales/${sale.id}/void-preview`);
  expect(preview.contract).toMatchObject({ id: sale.contractId, number: 1 });
  expect(preview.handBack).toMatchObject([
    { accountName: 'Cash-UZS', amount: 100_000 },
    { accountName: 'Cash-USD', amount: 1000 },
  ]);
  await voidSale(sale);
  expect(await shop.owner.get(`/contracts/${sale.contractId}`)).toMatchObject({
    status: 'cancelled',
    payments: [{ voided: true }],
  });
  expect([await shop.balanceOf(shop.cashUzs), await shop.balanceOf(shop.cashUsd)]).toEqual([0, 0]);
  expect(await shop.collector.try.post('/payments', payment)).toMatchObject(
    refusal(409, 'overpayment', { owed: 0 })
  );
});

const anySale = fc.record({
  way: fc.constantFrom('cash', 'change', 'credit', 'installment'),
  currency: fc.constantFrom('UZS', 'USD'),
  account: fc.constantFrom('cashUzs', 'cardUzs', 'cashUsd'),
  rates: fc.array(fc.integer({ min: 1_200_000, max: 1_300_000 }), { minLength: 2, maxLength: 2 }),
  kettles: fc.integer({ min: 1, max: 8 }),
  millimetres: fc.integer({ min: 1, max: 10_000 }),
  serials: fc.subarray(['S1', 'S2', 'S3']),
  extra: fc.nat(999),
  queued: fc.boolean(),
});

const bodyOf = (
  { way, account, kettles, millimetres, serials, extra, ...drawn },
  customer,
  rate
) => {
  const currency = way === 'installment' ? 'UZS' : drawn.currency;
  const price = (product, dollars, som) => {
    if (way === 'installment') return product.installmentPrice;
    return (currency === 'USD' ? dollars : som) + extra;
  };
  const phonePrice = price(shop.phone, 20_000, 2_600_000);
  const lines = [
    line(
      shop.kettle,
      drawn.queued ? kettles : Math.min(kettles, 5),
      price(shop.kettle, 900, 100_000)
    ),
    line(shop.cable, millimetres / 1000, price(shop.cable, 30, 3000)),
    ...(way === 'installment' ? [] : serials).map(code => ({
      ...shop.phoneLine(code),
      price: phonePrice,
    })),
  ];
  const accountId = shop[account].id;
  const paid = {
    cash: { accountId },
    credit: { payType: 'credit', tenders: [{ accountId, amount: 500 }] },
    change: {
      currency: 'UZS',
      lines: [line(shop.kettle)],
      tenders: [
        { accountId: shop.cardUzs.id, amount: 60_000 },
        { accountId: shop.cashUzs.id, amount: 40_001 + extra },
      ],
      change: { accountId: shop.cashUzs.id, amount: 1 + extra },
    },
    installment: {
      payType: 'installment',
      accountId,
      contract: { downPayment: 50_000 + extra, months: 6, startDate: '2027-03-09' },
    },
  };
  const body = shop.sale({
    accountId: undefined,
    customerId: customer.id,
    currency,
    rate,
    lines,
    ...paid[way],
  });
  return drawn.queued ? shop.queued(body) : body;
};

test('any sale, then its void at another rate, leaves every balance as it was', async () => {
  const customer = await shop.addCustomer();
  const paths = ['/stock', '/serials', '/accounts', '/customers', '/suppliers', '/reviews'];
  const balances = async () => [
    await Promise.all(paths.map(path => shop.list(path))),
    await shop.list('/contracts', { status: 'active' }),
    await shop.owner.get('/sales/totals'),
  ];
  const before = await balances();

  await fc.assert(
    fc.asyncProperty(anySale, async drawn => {
      const [rate, laterRate] = drawn.rates.map(hundredths => hundredths / 100);
      await shop.owner.put('/company/rate', { usdRate: rate });
      const sale = await shop.cashier.post('/sales', bodyOf(drawn, customer, rate));
      expect(await balances()).not.toEqual(before);
      await shop.owner.put('/company/rate', { usdRate: laterRate });
      expect((await voidSale(sale)).status).toBe(200);
      expect(await balances()).toEqual(before);
    }),
    { seed: 2027, numRuns: 80 }
  );
});

test('a void brings back the archived account and warehouse that it leaves something in', async () => {
  const { owner, branch, cashUzs } = shop;
  const lines = [{ productId: shop.kettle.id, qty: 1, cost: 80_000, markupPct: 25 }];
  await owner.post('/batches', shop.batch(lines, { warehouseId: branch.id }));
  const sale = await owner.post('/sales', shop.sale({ warehouseId: branch.id }));
  await owner.post('/cash-ops', shop.cashOp('expense', 100_000));
  await owner.delete(`/accounts/${cashUzs.id}`);
  await owner.delete(`/warehouses/${branch.id}`);
  await voidSale(sale);
  expect(await owner.get(`/accounts/${cashUzs.id}`)).toMatchObject({
    active: true,
    balance: -100_000,
  });
  expect((await owner.get(`/warehouses/${branch.id}`)).active).toBe(true);
});
