import { checkBalances } from '../../server/check/checkBalances.js';
import { lateWorkIn } from './lateWork.js';
import { DAY, freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();
const { post, voidSale } = lateWorkIn(shop);
const reverse = (path, { id }, fields) =>
  shop.owner.try.post(`${path}/${id}/reverse`, { reason: 'Mistyped', ...fields });
const count = counted => post('/cash-counts', { accountId: shop.cashUzs.id, counted });
const differenceOf = async ({ id }) => (await shop.owner.get(`/cash-counts/${id}`)).difference;

describe('a repayment of 200,000 on a debt of 300,000', () => {
  let customer, sale, payment;
  beforeEach(async () => {
    customer = await shop.addCustomer();
    sale = await post('/sales', shop.creditSale(customer));
    payment = await post('/payments', shop.payment('debt', customer.id, 200_000));
  });

  test('is reversed on any day, once, with a reason, and both entries stay in sight', async () => {
    shop.clock.advance(5 * DAY);
    expect(await shop.owner.get(`/payments/${payment.id}/reverse-preview`)).toMatchObject({
      money: [{ accountName: 'Cash-UZS', delta: -200_000 }],
      debtDelta: 200_000,
      countedSince: [],
    });
    expect(await reverse('/payments', payment, { reason: '' })).toMatchObject(invalid('reason'));
    const { body } = await reverse('/payments', payment);
    expect(body).toMatchObject({ voided: true, reversal: { reason: 'Mistyped', byName: 'Aziz' } });
    expect(await reverse('/payments', payment)).toMatchObject(refusal(409, 'already_done'));
    expect(await shop.list('/payments')).toEqual([body]);
    expect(await shop.list('/cash-ops')).toMatchObject([
      { delta: -200_000, category: 'reversal', refId: payment.id, note: 'Mistyped' },
      { delta: 200_000 },
    ]);
    expect(await shop.debtOf(customer)).toBe(300_000);
  });

  test('is not handed back by a later void', async () => {
    await reverse('/payments', payment);
    await voidSale(sale);
    expect([await shop.debtOf(customer), await shop.balanceOf(shop.cashUzs)]).toEqual([0, 0]);
  });

  test('is refused once a void has handed part of it back', async () => {
    await post('/sales', shop.creditSale(customer, 1));
    await voidSale(sale);
    expect(await reverse('/payments', payment)).toMatchObject(refusal(409, 'in_use'));
    expect(await shop.balanceOf(shop.cashUzs)).toBe(100_000);
  });

  test('is refused if a void of 0.2.0 handed it back, whatever was returned since', async () => {
    await voidSale(sale);
    await shop.server.database.write(1, tables =>
      tables.update('payments', { id: payment.id }, { voided: 0, refunded: 0, refundedUzs: 0 })
    );
    const later = await post('/sales', shop.creditSale(customer, 2));
    await post('/returns', shop.returnOf(later, { lines: [{ line: 0, qty: 2 }] }));
    expect(await reverse('/payments', payment)).toMatchObject(refusal(409, 'in_use'));
  });

  test('that was really 20,000 explains the count, with its replacement', async () => {
    const counted = await count(20_000);
    const { countedSince } = await shop.owner.get(`/payments/${payment.id}/reverse-preview`);
    expect(countedSince).toMatchObject([{ name: 'Cash-UZS' }]);
    await reverse('/payments', payment);
    expect(await differenceOf(counted)).toBe(20_000);
    const right = shop.payment('debt', customer.id, 20_000, { replaces: payment.id });
    expect((await shop.cashier.try.post('/payments', right)).status).toBe(403);
    await post('/payments', right);
    expect(await differenceOf(counted)).toBe(0);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(20_000);
  });

  test('that goes back to the customer after a count leaves the drawer now', async () => {
    const counted = await count(200_000);
    await reverse('/payments', payment, { nothingChangedHands: false });
    await post('/payments', shop.payment('debt', customer.id, 5000, { replaces: payment.id }));
    expect([await differenceOf(counted), await shop.balanceOf(shop.cashUzs)]).toEqual([0, 5000]);
  });

  test('fails the check if its reversal moved no money', async () => {
    const mark = reversal =>
      shop.server.database.write(1, tables =>
        tables.update('payments', { id: payment.id }, { reversal })
      );
    await mark('{}');
    expect(await checkBalances(shop.server.database)).toMatchObject([{ kind: 'reversal' }]);
    await mark(null);
  });
});

test('a closed contract opens again when dollars that paid it are reversed', async () => {
  const { contractId } = await post('/sales', shop.installmentSale(await shop.addCustomer()));
  const before = await shop.owner.get(`/contracts/${contractId}`);
  const inDollars = { accountId: shop.cashUsd.id, rate: 12_500 };
  const payment = await post('/payments', shop.payment('contract', contractId, 4000, inDollars));
  await shop.owner.put('/company/rate', { usdRate: 13_000 });
  await reverse('/payments', payment);
  expect({ ...(await shop.owner.get(`/contracts/${contractId}`)), payments: [] }).toEqual(before);
  expect(await shop.balanceOf(shop.cashUsd)).toBe(0);
});

test("a supplier's payment comes back, and a cashier is not told why", async () => {
  const paid = shop.payment('supplier', shop.supplier.id, 1_000_000, { allowOverdraft: true });
  await reverse('/payments', await post('/payments', paid), { reason: 'Artel was paid twice' });
  expect((await shop.owner.get(`/suppliers/${shop.supplier.id}`)).balance).toBe(6_424_000);
  expect(await shop.balanceOf(shop.cashUzs)).toBe(0);
  expect(JSON.stringify(await shop.cashier.get('/cash-ops'))).not.toContain('Artel');
});

describe('a queued payment above the debt', () => {
  let payment;
  beforeEach(async () => {
    const customer = await shop.addCustomer();
    await post('/sales', shop.creditSale(customer));
    payment = await post('/payments', shop.queued(shop.payment('debt', customer.id, 3_000_000)));
  });

  test('is reversed with its excess, which ends its review', async () => {
    await reverse('/payments', payment);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(0);
    expect(await shop.list('/reviews')).toEqual([]);
  });

  test('is refused once its excess was handed back', async () => {
    const correction = { accountId: shop.cashUzs.id };
    await lateWorkIn(shop).resolve(payment, 'confirm', { correction });
    expect(await reverse('/payments', payment)).toMatchObject(
      refusal(409, 'in_use', { reason: 'handedBack' })
    );
  });
});

test('an income is reversed even if it has been spent, and only once', async () => {
  const income = await post('/cash-ops', shop.cashOp('income', 500_000));
  await post('/cash-ops', shop.cashOp('expense', 20_000));
  expect((await reverse('/cash-ops', income)).body).toMatchObject({
    id: income.id,
    reversal: { reason: 'Mistyped' },
  });
  expect(await reverse('/cash-ops', income)).toMatchObject(refusal(409, 'already_done'));
  expect(await shop.balanceOf(shop.cashUzs)).toBe(-20_000);
});

test('either side of a transfer reverses both, at its own rate', async () => {
  await post('/cash-ops', shop.cashOp('income', 500_000));
  const toDollars = { toAccountId: shop.cashUsd.id, rate: 12_500 };
  const paying = await post('/cash-ops', shop.cashOp('transfer', 250_000, toDollars));
  const [receiving] = await shop.list('/cash-ops', { accountId: shop.cashUsd.id });
  await shop.owner.put('/company/rate', { usdRate: 13_000 });
  await reverse('/cash-ops', receiving);
  expect(await shop.balanceOf(shop.cashUzs)).toBe(500_000);
  expect(await shop.balanceOf(shop.cashUsd)).toBe(0);
  expect(await reverse('/cash-ops', paying)).toMatchObject(refusal(409, 'already_done'));
});

test("neither a sale's row nor a reversal's can be reversed", async () => {
  await post('/sales', shop.sale());
  await reverse('/cash-ops', await post('/cash-ops', shop.cashOp('expense', 1000)));
  const [reversal, , ofSale] = await shop.list('/cash-ops');
  for (const row of [reversal, ofSale]) {
    expect(await reverse('/cash-ops', row)).toMatchObject(refusal(404, 'not_found'));
  }
});

test('a void in which nothing changes hands explains the count of the drawer', async () => {
  const sale = await post('/sales', shop.sale());
  const counted = await count(0);
  const { countedSince } = await shop.owner.get(`/sales/${sale.id}/void-preview`);
  expect(countedSince).toMatchObject([{ name: 'Cash-UZS' }]);
  await voidSale(sale, { nothingChangedHands: true });
  expect([await differenceOf(counted), await shop.balanceOf(shop.cashUzs)]).toEqual([0, 0]);
});
