import { checkBalances } from '../../server/check/checkBalances.js';
import { DAY, MINUTE, freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
let customer;
let sale;

const installment = (price, downPayment) =>
  shop.owner.post('/sales', {
    ...shop.installmentSale(customer, { downPayment }),
    lines: [line(shop.phone, 1, price)].map(each => ({ ...each, serialId: shop.serials.S1.id })),
  });

/** 1,000,000 is left to pay, in 333,000, 333,000 and 334,000. */
beforeEach(async () => {
  customer = await shop.addCustomer();
  const price = 3_000_000;
  await shop.owner.patch(`/products/${shop.phone.id}`, {
    priceCurrency: 'UZS',
    salePrice: price,
    minPrice: 0,
    installmentPrice: price,
  });
  sale = await installment(price, price - 1_000_000);
  shop.clock.advance(MINUTE);
});

const payment = (amount, fields) => shop.payment('contract', sale.contractId, amount, fields);
const atDesk = amount => shop.cashier.post('/payments', payment(amount));
const offline = (amount, fields) =>
  shop.collector.post('/payments', shop.queued(payment(amount, fields), MINUTE));
const paid = async () => (await shop.owner.get(`/contracts/${sale.contractId}`)).paid;
const drawer = async () => (await shop.balanceOf(shop.cashUzs)) - 2_000_000;
const fromDrawer = () => ({ correction: { accountId: shop.cashUzs.id } });
const resolve = async (action, fields) => {
  const [review] = await shop.list('/reviews');
  return shop.owner.try.post(`/reviews/${review.id}/resolve`, { action, ...fields });
};
const inFeed = async (client, type) =>
  (await client.get('/changes')).items
    .filter(item => item.type === type && item.record)
    .map(({ record }) => record);

describe("a collector offline and the desk both take the same month's payment", () => {
  let desk;
  beforeEach(async () => {
    desk = await atDesk(333_000);
    await offline(333_000);
  });

  test('both post, both makers are told, and the owner sees the clash', async () => {
    expect([await paid(), await drawer()]).toEqual([666_000, 666_000]);
    const told = { about: { party: 'Anvar Karimov' }, crossed: [{ amount: 333_000 }] };
    for (const client of [shop.collector, shop.cashier]) {
      expect(await inFeed(client, 'notice')).toMatchObject([
        { ...told, employeeId: client.employee.id, resolution: null },
      ]);
    }
    const [{ id }] = await shop.list('/reviews');
    expect(await shop.owner.get(`/reviews/${id}`)).toMatchObject({
      state: 'flagged',
      reasons: ['payment_crossed'],
      subjects: [{ name: 'Anvar Karimov' }, { type: 'contract', number: 1 }, { type: 'payment' }],
      clashes: [{ type: 'payment', id: desk.id, byName: 'Dilnoza' }],
    });
  });

  test('the owner keeps it towards the next months', async () => {
    await resolve('confirm', { note: 'Paid ahead' });
    expect([await paid(), await drawer()]).toEqual([666_000, 666_000]);
    expect(await inFeed(shop.cashier, 'notice')).toMatchObject([
      { resolution: { action: 'confirm', note: 'Paid ahead', handedBack: null } },
    ]);
  });

  test('the owner hands one back, and a void then returns only the other', async () => {
    await resolve('reject', fromDrawer());
    expect([await paid(), await drawer()]).toEqual([333_000, 333_000]);
    await shop.owner.post(`/sales/${sale.id}/void`, { reason: 'Returned' });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(0);
  });

  test('after a void has handed both back, rejecting moves nothing', async () => {
    await shop.owner.post(`/sales/${sale.id}/void`, { reason: 'Returned' });
    await resolve('reject', fromDrawer());
    expect([await paid(), await shop.balanceOf(shop.cashUzs)]).toEqual([0, 0]);
  });
});

test('a payment crosses only those that its phone had not seen', async () => {
  const before = new Date(shop.clock.now() - 1).toISOString();
  const first = await atDesk(1000);
  shop.clock.advance(3 * DAY);
  const now = new Date(shop.clock.now()).toISOString();
  const second = await offline(1000, { seen: { until: before, paymentIds: [first.id] } });
  const third = await offline(1000, { seen: { until: now } });
  const ownIds = [second.id, third.id];
  const fourth = await offline(1000, { seen: { until: before, paymentIds: ownIds } });
  expect([second, third, fourth].map(({ flags }) => flags)).toEqual([
    undefined,
    undefined,
    ['payment_crossed'],
  ]);
});

describe('with 1,000,000 left, the desk takes 700,000 and a collector 500,000 offline', () => {
  beforeEach(async () => {
    await atDesk(700_000);
    await offline(500_000);
  });

  test('all of it is in the account, and 200,000 is owed back by name', async () => {
    expect([await paid(), await drawer()]).toEqual([1_000_000, 1_200_000]);
    expect(await shop.list('/reviews')).toMatchObject([
      {
        about: { party: 'Anvar Karimov' },
        details: [{ code: 'excess_payment', details: { excess: 200_000 } }, {}],
      },
    ]);
    expect(await inFeed(shop.collector, 'paymentInReview')).toMatchObject([
      { contractId: sale.contractId, amount: 500_000, state: 'flagged' },
    ]);
  });

  test('the review closes only by handing it back, in its own currency', async () => {
    expect(await resolve('confirm')).toMatchObject(invalid('correction.accountId'));
    const from = ({ id }) => ({ correction: { accountId: id } });
    expect(await resolve('confirm', from(shop.cashUsd))).toMatchObject(
      invalid('correction.accountId')
    );
    expect(await resolve('confirm', from(shop.cardUzs))).toMatchObject(
      refusal(409, 'insufficient_balance')
    );
    await resolve('confirm', fromDrawer());
    expect([await paid(), await drawer()]).toEqual([1_000_000, 1_000_000]);
    expect(await inFeed(shop.collector, 'paymentInReview')).toEqual([]);
    expect(await shop.list('/reviews', { resolved: true })).toMatchObject([
      { resolution: { handedBack: { amount: 200_000, currency: 'UZS' } } },
    ]);
  });

  test('a void leaves the excess in Review, so nothing is handed back twice', async () => {
    await shop.owner.post(`/sales/${sale.id}/void`, { reason: 'Returned' });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(200_000);
    await resolve('reject', fromDrawer());
    expect(await shop.balanceOf(shop.cashUzs)).toBe(0);
  });

  test('the check notices an excess that has left Review unpaid', async () => {
    const { database } = shop.server;
    const setResolution = resolution =>
      database.write(1, tables => tables.update('reviews', { kind: 'payment' }, { resolution }));
    await setResolution('{}');
    expect(await checkBalances(database)).toMatchObject([{ kind: 'excess', kept: 200_000 }]);
    await setResolution(null);
  });
});

test('dollars paid on a cancelled contract are all owed back, while a live payment is refused', async () => {
  await shop.owner.post(`/sales/${sale.id}/void`, { reason: 'Returned' });
  const dollars = { accountId: shop.cashUsd.id, rate: 12_500 };
  expect(await shop.collector.try.post('/payments', payment(2000, dollars))).toMatchObject(
    refusal(409, 'overpayment', { owed: 0 })
  );
  expect(await offline(2000, dollars)).toMatchObject({ amountUzs: 0, excess: 2000 });
  expect(await shop.balanceOf(shop.cashUsd)).toBe(2000);
  await resolve('confirm', { correction: { accountId: shop.cashUsd.id } });
  expect(await shop.balanceOf(shop.cashUsd)).toBe(0);
});

test('a repayment above a debt clears it, and handing it all back restores the debt', async () => {
  await shop.cashier.post('/sales', shop.creditSale(customer));
  await shop.cashier.post('/payments', shop.queued(shop.payment('debt', customer.id, 400_000)));
  expect([await shop.debtOf(customer), await drawer()]).toEqual([0, 400_000]);
  await resolve('reject', fromDrawer());
  expect([await shop.debtOf(customer), await drawer()]).toEqual([300_000, 0]);
});

test('what a supplier was paid too much comes back into an account', async () => {
  const { balance } = await shop.owner.get(`/suppliers/${shop.supplier.id}`);
  const body = shop.payment('supplier', shop.supplier.id, balance + 5000, { allowOverdraft: true });
  await shop.owner.post('/payments', shop.queued(body));
  await resolve('confirm', fromDrawer());
  expect(await drawer()).toBe(-balance);
});

test('an archived supplier comes back when a payment to them is owed again', async () => {
  const path = `/suppliers/${shop.supplier.id}`;
  const { balance } = await shop.owner.get(path);
  const body = shop.payment('supplier', shop.supplier.id, balance + 5000, { allowOverdraft: true });
  await shop.owner.post('/payments', shop.queued(body));
  await shop.owner.delete(path);
  await resolve('reject', fromDrawer());
  expect(await shop.owner.get(path)).toMatchObject({ balance, active: true });
});

describe('when a credit sale of 100,000 is voided', () => {
  const repay = (amount, fields) => shop.payment('debt', customer.id, amount, fields);
  let voidIt;
  beforeEach(async () => {
    const { id } = await shop.cashier.post('/sales', shop.creditSale(customer, 1));
    voidIt = () => shop.owner.post(`/sales/${id}/void`, { reason: 'Faulty' });
  });

  test('a repayment that it handed back is not handed back again from Review', async () => {
    await shop.owner.post('/payments', repay(40_000));
    await shop.cashier.post('/payments', shop.queued(repay(40_000)));
    await voidIt();
    expect(await resolve('reject', fromDrawer())).toMatchObject(refusal(409, 'in_use'));
    await resolve('confirm');
    expect([await drawer(), await shop.debtOf(customer)]).toEqual([0, 0]);
  });

  test.each(['confirm', 'reject'])(
    'the money leaves the account that was paid, not that of an excess (%s)',
    async action => {
      const accountId = shop.cardUzs.id;
      await shop.owner.post('/payments', repay(100_000));
      await shop.cashier.post('/payments', shop.queued(repay(5000, { accountId })));
      await resolve(action, { correction: { accountId } });
      await voidIt();
      expect([await drawer(), await shop.balanceOf(shop.cardUzs)]).toEqual([0, 0]);
    }
  );
});
