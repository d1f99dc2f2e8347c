import { randomUUID } from 'node:crypto';

import { DAY, MINUTE, freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
const replay = (fields, ago) => shop.cashier.post('/sales', shop.queued(shop.sale(fields), ago));
const resolve = async (action, fields) => {
  const [review] = await shop.list('/reviews');
  return shop.owner.try.post(`/reviews/${review.id}/resolve`, { action, ...fields });
};
const inDollars = rate => ({
  currency: 'USD',
  rate,
  accountId: shop.cashUsd.id,
  lines: [line(shop.kettle, 1, 800)],
});

test('a queued sale keeps its own time, price and rate, unflagged', async () => {
  shop.clock.advance(60 * MINUTE);
  await shop.owner.put('/company/rate', { usdRate: 12_700 });
  await shop.owner.patch(`/products/${shop.kettle.id}`, { salePrice: 110_000 });
  expect(await replay(inDollars(12_500), 30 * MINUTE)).toMatchObject({
    at: '2027-03-10T05:30:00.000Z',
    rate: 12_500,
    total: 800,
    totalUzs: 100_000,
    flags: [],
  });
  expect(await shop.list('/reviews')).toEqual([]);
});

test('a live sale cannot choose its time', async () => {
  const sale = await shop.cashier.post('/sales', shop.sale({ at: '2027-03-01T00:00:00Z' }));
  expect(sale.at).toBe('2027-03-10T05:00:00.000Z');
});

test('a queued sale takes a unit that another cart only reserved, and is flagged', async () => {
  await shop.owner.post(`/serials/${shop.serials.S1.id}/reservation`);
  expect((await replay({ lines: [shop.phoneLine('S1')] })).flags).toEqual(['serial_unavailable']);
  expect([await shop.stockOf(shop.phone), (await shop.serial('S1')).status]).toEqual([2, 'sold']);
});

test.each([
  ['insufficient_stock', () => replay({ lines: [line(shop.kettle, 7)] })],
  ['below_min_price', () => replay({ lines: [line(shop.kettle, 1, 80_000)] })],
  ['rate_changed', () => replay(inDollars(12_000))],
  ['implausible_time', () => replay({}, -DAY)],
  ['implausible_time', () => replay({}, 57 * 365 * DAY)],
  ['archived', () => shop.owner.delete(`/products/${shop.kettle.id}`).then(() => replay())],
  [
    'serial_unavailable',
    () => replay({ lines: [{ ...shop.phoneLine('S1'), serialId: randomUUID() }] }),
  ],
])('a queued sale posts, flagged %s', async (reason, post) => {
  const sale = await post();
  expect(sale).toMatchObject({ status: 'done', number: 1, flags: [reason] });
  expect(await shop.list('/reviews')).toMatchObject([
    { kind: 'sale', refId: sale.id, state: 'flagged', reasons: [reason], byName: 'Dilnoza' },
  ]);
});

test('a queued sale brings deleted records back as archived ones', async () => {
  const customer = await shop.addCustomer();
  await shop.owner.delete(`/customers/${customer.id}`);
  await shop.owner.delete(`/accounts/${shop.cashUzs.id}`);
  const tenders = [{ accountId: shop.cashUzs.id, amount: 50_000 }];
  expect((await replay({ ...shop.creditSale(customer), tenders })).flags).toEqual(['archived']);
  expect(await shop.owner.get(`/customers/${customer.id}`)).toMatchObject({
    creditBalance: 250_000,
    deleted: true,
  });
  expect(await shop.balanceOf(shop.cashUzs)).toBe(50_000);
});

test.each([
  ['confirm', { active: true, balance: 100_000 }],
  ['reject', { active: false, balance: 0 }],
])('a sale into an archived account, on %s, leaves it %j', async (action, account) => {
  await shop.owner.delete(`/accounts/${shop.cashUzs.id}`);
  await replay();
  await resolve(action);
  expect(await shop.owner.get(`/accounts/${shop.cashUzs.id}`)).toMatchObject(account);
});

describe('a sale of 7 Kettles when there are 5', () => {
  let sale;
  beforeEach(async () => {
    sale = await replay({ lines: [line(shop.kettle, 7)] });
  });

  test('is covered by an adjustment, and confirming it keeps both', async () => {
    expect(await shop.list('/movements', { productId: shop.kettle.id })).toMatchObject([
      { type: 'sale', qtyDelta: -7 },
      { type: 'adjust', qtyDelta: 2, refId: sale.id },
      { type: 'receipt' },
    ]);
    const { body } = await resolve('confirm');
    expect(body.record).toMatchObject({ status: 'done', flags: [] });
    expect(await shop.stockOf(shop.kettle)).toBe(0);
    expect(
      await shop.owner.try.post(`/reviews/${body.id}/resolve`, { action: 'reject' })
    ).toMatchObject(refusal(409, 'already_done'));
  });

  test('can be rejected on any day, which invents no stock', async () => {
    shop.clock.advance(3 * DAY);
    expect((await resolve('reject', { note: 'Twice' })).body.record).toMatchObject({
      status: 'voided',
      void: { reason: 'Twice' },
    });
    expect([await shop.stockOf(shop.kettle), await shop.balanceOf(shop.cashUzs)]).toEqual([5, 0]);
  });

  test('leaves review when it is voided', async () => {
    await shop.owner.post(`/sales/${sale.id}/void`, { reason: 'Returned' });
    expect([await shop.stockOf(shop.kettle), await shop.list('/reviews')]).toEqual([5, []]);
  });
});

describe('when two offline tills sell S1', () => {
  let first, second;
  beforeEach(async () => {
    first = await replay({ lines: [shop.phoneLine('S1')] });
    second = await replay({ lines: [line(shop.kettle), shop.phoneLine('S1')] });
  });

  test('it stays with the first, and rejecting the second changes no Phone', async () => {
    expect(first.flags).toEqual([]);
    expect(second.lines[1]).toMatchObject({ serialId: null, serialCode: 'S1' });
    expect(await shop.stockOf(shop.phone)).toBe(2);
    await resolve('reject');
    expect([await shop.stockOf(shop.phone), (await shop.serial('S1')).status]).toEqual([2, 'sold']);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(2_500_000);
  });

  test('once the first is voided, confirming the second takes S1 itself', async () => {
    await shop.owner.post(`/sales/${first.id}/void`, { reason: 'Rung up by mistake' });
    expect((await resolve('confirm')).body.record.lines[1].serialId).toBe(shop.serials.S1.id);
    expect([await shop.stockOf(shop.phone), (await shop.serial('S1')).status]).toEqual([2, 'sold']);
  });

  test('confirming the second takes its real serial out of stock', async () => {
    const giving = code => ({ correction: { serials: [{ line: 1, code }] } });
    expect(await resolve('confirm')).toMatchObject(invalid('correction.serials'));
    expect(await resolve('confirm', giving('S1'))).toMatchObject(
      refusal(409, 'serial_unavailable')
    );
    await resolve('confirm', giving('s2'));
    expect([await shop.stockOf(shop.phone), (await shop.serial('S2')).status]).toEqual([1, 'sold']);
    expect(await shop.list('/sales', { q: 'S2' })).toMatchObject([{ id: second.id }]);
    await shop.owner.post(`/sales/${second.id}/void`, { reason: 'Returned' });
    expect((await shop.serial('S2')).status).toBe('in_stock');
  });
});

test("confirming a price under the minimum logs it as the owner's override", async () => {
  await replay({ lines: [line(shop.kettle, 1, 80_000)] });
  expect((await resolve('confirm')).body.record.overrides).toMatchObject([
    { name: 'Kettle', minPrice: 90_000, price: 80_000, byName: 'Aziz' },
  ]);
});

test("the owner sends another's sale only once they cannot sign in, and it is flagged", async () => {
  const madeBy = shop.cashier.employee.id;
  const sale = shop.queued(shop.sale({ madeBy }));
  expect((await shop.owner.try.post('/sales', sale)).status).toBe(403);
  await shop.owner.delete(`/employees/${madeBy}`);
  expect((await shop.storekeeper.try.post('/sales', sale)).status).toBe(403);
  expect(await shop.owner.post('/sales', sale)).toMatchObject({
    sellerId: madeBy,
    flags: ['sent_by_owner'],
  });
  expect((await shop.owner.get(`/employees/${madeBy}`)).active).toBe(false);
});

test('an employee who was deleted before their sale arrived can be restored and sign in', async () => {
  const access = { login: 'jasur', password: 'a long password' };
  const { id } = await shop.owner.post('/employees', { name: 'Jasur', role: 'cashier', ...access });
  await shop.owner.delete(`/employees/${id}`);
  await shop.owner.post('/sales', shop.queued(shop.sale({ madeBy: id })));
  await shop.owner.patch(`/employees/${id}`, { active: true });
  expect((await shop.owner.post('/sessions', access)).employee.id).toBe(id);
});

test('null delivery fields and overrides are as good as none', async () => {
  const nulls = { queued: null, at: null, allowBelowMin: null };
  expect((await shop.cashier.post('/sales', shop.sale(nulls))).flags).toEqual([]);
});
