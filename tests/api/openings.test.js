import { debtOf, statementOf } from '../../domain/customerDebt.js';
import { MINUTE, freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();
let customer;
beforeEach(async () => {
  customer = await shop.addCustomer();
});

const oldDebt = amount => shop.owner.post('/opening-debts', { customerId: customer.id, amount });
const terms = fields => ({
  customerId: customer.id,
  total: 7_000_000,
  downPayment: 1_000_000,
  months: 6,
  startDate: '2026-11-01',
  paid: 2_500_000,
  ...fields,
});
const reverse = ({ id }) => shop.owner.try.post(`/openings/${id}/reverse`, { reason: 'Typo' });
const pay = (...payment) => shop.cashier.post('/payments', shop.payment(...payment));

test('an old debt and a running contract are owed, and are neither a sale nor cash', async () => {
  await oldDebt(850_000);
  const contract = await shop.owner.post('/opening-contracts', terms({ note: 'A fridge' }));
  expect(contract).toMatchObject({
    number: 1,
    saleId: null,
    status: 'overdue',
    nextDueDate: '2027-02-01',
    remaining: 3_500_000,
    amountDue: 1_500_000,
    note: 'A fridge',
    lines: [],
    payments: [],
  });
  expect(await shop.collector.get(`/contracts/${contract.id}`)).toEqual(contract);
  expect(await shop.debtOf(customer)).toBe(850_000);
  expect(await shop.owner.get('/sales/totals')).toMatchObject({ count: 0, credit: 0, financed: 0 });
  expect(await shop.list('/cash-ops')).toEqual([]);
  const { contract: next } = await shop.owner.post('/sales', shop.installmentSale(customer));
  expect(next.number).toBe(2);
});

test('a wrong one is reversed once, after the payments on it', async () => {
  const debt = await oldDebt(500_000);
  const contract = await shop.owner.post('/opening-contracts', terms());
  for (const [opening, payment] of [
    [debt, await pay('debt', customer.id, 100_000)],
    [contract, await pay('contract', contract.id, 100_000)],
  ]) {
    expect(await reverse(opening)).toMatchObject(refusal(409, 'in_use'));
    await shop.owner.post(`/payments/${payment.id}/reverse`, { reason: 'Typo' });
    expect((await reverse(opening)).body.reversal.reason).toBe('Typo');
    expect(await reverse(opening)).toMatchObject(refusal(409, 'already_done'));
  }
  expect(await shop.debtOf(customer)).toBe(0);
  expect(await shop.owner.get(`/contracts/${contract.id}`)).toMatchObject({ remaining: 0 });
});

test.each([
  ['paid', 6_000_001],
  ['downPayment', 7_000_000],
  ['months', 0],
])('a contract whose %s is %d is refused', async (field, value) => {
  const answer = await shop.owner.try.post('/opening-contracts', terms({ [field]: value }));
  expect(answer).toMatchObject(invalid(field));
  expect(await shop.list('/openings')).toEqual([]);
});

test("a statement's lines add up to all that is owed, through returns, voids and reversals", async () => {
  const customerId = customer.id;
  const { owner } = shop;
  const checkStatement = async () => {
    shop.clock.advance(MINUTE);
    const entries = [];
    for (const type of ['sale', 'return', 'payment', 'opening']) {
      const records = await shop.list(`/${type}s`, { customerId });
      entries.push(...records.map(record => ({ type, record })));
    }
    const contracts = await shop.list('/contracts', { customerId });
    const { owed } = debtOf(await owner.get(`/customers/${customerId}`), contracts, '2027-03-10');
    expect(statementOf(entries, owed, Infinity).earlier).toBe(0);
    return owed;
  };

  const voided = await owner.post('/sales', shop.creditSale(customer));
  await pay('debt', customerId, 250_000);
  await oldDebt(40_000);
  await owner.post(`/sales/${voided.id}/void`, { reason: 'No' });
  expect(await checkStatement()).toBe(0);

  const sale = await owner.post('/sales', shop.installmentSale(customer));
  await pay('contract', sale.contractId, 166_000);
  const lines = [{ line: 0, qty: 4 }];
  await owner.post('/returns', {
    saleId: sale.id,
    lines,
    reason: 'Dent',
    accountId: shop.cashUzs.id,
  });
  await owner.post('/opening-contracts', terms());
  await reverse(await oldDebt(9_000_000));
  const other = await shop.addCustomer({ phone: '909999999' });
  await owner.post('/opening-debts', { customerId: other.id, amount: 5000 });
  await pay('debt', other.id, 1000);
  expect(await checkStatement()).toBe(3_500_000);
});
