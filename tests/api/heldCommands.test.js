import { randomUUID } from 'node:crypto';

import { MINUTE, freshShop, line, refusal } from './shopFixture.js';

const shop = freshShop();
const replay = (path, body, client = shop.cashier) =>
  client.try.post(path, shop.queued(body, MINUTE));
const resolve = ({ body }, action, fields) =>
  shop.owner.try.post(`/reviews/${body.reviewId}/resolve`, { action, ...fields });
const held = (...reasons) => ({ status: 202, body: { held: true, reasons } });
const changeCashier = fields => shop.owner.patch(`/employees/${shop.cashier.employee.id}`, fields);

test('of a sale, an expense over the balance and a sale, only the expense waits', async () => {
  const expense = shop.queued(shop.cashOp('expense', 150_000));
  await replay('/sales', shop.sale());
  const answer = await shop.cashier.try.post('/cash-ops', expense);
  await replay('/sales', shop.sale());
  expect(answer).toMatchObject(held('insufficient_balance'));
  expect(await shop.balanceOf(shop.cashUzs)).toBe(200_000);
  expect(await shop.list('/reviews')).toMatchObject([
    { kind: 'cashOp', state: 'held', body: expense },
  ]);

  await resolve(answer, 'confirm');
  expect(await shop.cashier.try.post('/cash-ops', expense)).toMatchObject(
    held('insufficient_balance')
  );
  expect(await shop.balanceOf(shop.cashUzs)).toBe(50_000);
});

test('a new customer, their credit and their repayment replay in order', async () => {
  const customer = { id: randomUUID(), name: 'Zuhra' };
  await replay('/customers', customer);
  await replay('/sales', shop.creditSale(customer));
  await replay('/payments', shop.payment('debt', customer.id, 100_000));
  expect(await shop.list('/customers')).toMatchObject([{ name: 'Zuhra', creditBalance: 200_000 }]);
  expect(await shop.balanceOf(shop.cashUzs)).toBe(100_000);
});

test("a held payment posts once corrected, in its maker's name and time", async () => {
  const customer = await shop.addCustomer();
  await shop.cashier.post('/sales', shop.creditSale(customer));
  const answer = await replay('/payments', shop.payment('debt', customer.id, 0.5));
  expect(answer).toMatchObject(held('invalid'));
  expect(await resolve(answer, 'confirm')).toMatchObject(refusal(400, 'invalid'));
  expect(await shop.list('/reviews')).toHaveLength(1);

  await resolve(answer, 'confirm', { correction: { amount: 300_000 } });
  expect(await shop.list('/payments')).toMatchObject([
    { amount: 300_000, byName: 'Dilnoza', at: '2027-03-10T04:59:00.000Z' },
  ]);
  expect([await shop.debtOf(customer), await shop.list('/reviews')]).toEqual([0, []]);
});

test('a held expense is dismissed with a note, or posted as an overdraft', async () => {
  const expense = shop.cashOp('expense', 5000);
  const dismissed = await resolve(await replay('/cash-ops', expense), 'reject', { note: 'A typo' });
  expect(dismissed.body.resolution).toMatchObject({ action: 'reject', note: 'A typo' });
  expect(await shop.list('/cash-ops')).toEqual([]);

  await resolve(await replay('/cash-ops', expense), 'confirm', {
    correction: { allowOverdraft: true },
  });
  expect(await shop.list('/cash-ops')).toMatchObject([
    { delta: -5000, byName: 'Dilnoza', overdraftBy: shop.owner.employee.id },
  ]);
});

test.each([
  ['that had been replaced keeps it', 12_500, 12_500],
  ['that was never in force takes the one that was', 30_000, 13_000],
])('a held payment at a rate %s, once confirmed', async (_, rate, keptRate) => {
  const customer = await shop.addCustomer();
  await shop.cashier.post('/sales', shop.creditSale(customer));
  await shop.owner.put('/company/rate', { usdRate: 13_000 });
  shop.clock.advance(2 * MINUTE);
  const fields = { accountId: shop.cashUsd.id, rate };
  const answer = await replay('/payments', shop.payment('debt', customer.id, 1000, fields));
  expect(answer).toMatchObject(held('rate_changed'));
  expect((await resolve(answer, 'confirm')).body.record.rate).toBe(keptRate);
  expect(await shop.debtOf(customer)).toBe(300_000 - 10 * keptRate);
});

test('a command for a deleted or unknown record is held, never refused', async () => {
  await shop.owner.delete(`/accounts/${shop.cardUzs.id}`);
  const income = await replay(
    '/cash-ops',
    shop.cashOp('income', 700, { accountId: shop.cardUzs.id })
  );
  expect(income).toMatchObject(held('not_found'));
  expect(await replay('/sales', shop.creditSale({ id: randomUUID() }))).toMatchObject(
    held('not_found')
  );
  await resolve(income, 'confirm', { correction: { accountId: shop.cashUzs.id } });
  expect([await shop.balanceOf(shop.cashUzs), await shop.stockOf(shop.kettle)]).toEqual([700, 5]);
});

test.each([
  ['role', () => changeCashier({ role: 'storekeeper' })],
  ['warehouse', () => changeCashier({ warehouseId: shop.branch.id })],
])(
  "a sale outside its maker's present %s is held, and the owner can post it",
  async (_, change) => {
    await change();
    const answer = await replay('/sales', shop.sale());
    expect(answer).toMatchObject(held('forbidden'));
    expect(await shop.list('/sales')).toEqual([]);
    await resolve(answer, 'confirm');
    expect(await shop.list('/sales')).toMatchObject([{ sellerName: 'Dilnoza', flags: [] }]);
  }
);

test('queued does not let anyone past their role', async () => {
  const cheap = shop.sale({ lines: [line(shop.kettle, 1, 1)], allowBelowMin: true });
  const answers = [
    await replay('/sales', cheap),
    await replay('/cash-ops', shop.cashOp('expense', 1, { allowOverdraft: true })),
    await replay('/payments', shop.payment('supplier', shop.supplier.id, 1)),
    await replay('/cash-ops', shop.cashOp('income', 1), shop.collector),
  ];
  for (const answer of answers) expect(answer).toMatchObject(held('forbidden'));
  expect((await replay('/warehouses', { name: 'Yard' })).status).toBe(403);

  const { body } = await resolve(answers[0], 'confirm');
  expect(body.record).toMatchObject({ overrides: [], flags: ['below_min_price'] });
});

test("a payment that the owner sends for a former employee waits for the owner's word", async () => {
  await changeCashier({ active: false });
  const madeBy = shop.cashier.employee.id;
  const answer = await replay('/cash-ops', shop.cashOp('income', 900, { madeBy }), shop.owner);
  expect(answer).toMatchObject(held('sent_by_owner'));
  expect((await resolve(answer, 'confirm')).body.record).toMatchObject({ amount: 900, by: madeBy });
});

test('a sale held for another reason is still flagged for its rate once it posts', async () => {
  await changeCashier({ role: 'collector' });
  const atAnyRate = { currency: 'USD', rate: 100_000, lines: [line(shop.kettle, 1, 100)] };
  const answer = await replay('/sales', shop.sale({ ...atAnyRate, accountId: shop.cashUsd.id }));
  expect(answer).toMatchObject(held('forbidden'));
  expect((await resolve(answer, 'confirm')).body.record.flags).toContain('rate_changed');
});
