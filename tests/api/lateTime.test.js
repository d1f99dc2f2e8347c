import { lateWorkIn } from './lateWork.js';
import { DAY, MINUTE, freshShop, refusal } from './shopFixture.js';

const shop = freshShop();
const { deliver } = lateWorkIn(shop);

const now = () => new Date(shop.clock.now()).toISOString();
const tryVoid = sale => shop.owner.try.post(`/sales/${sale.id}/void`, { reason: 'No' });
const agoUntil = instant => shop.clock.now() - Date.parse(instant);

describe('work that is dated ahead takes the time of its arrival', () => {
  test('a sale from a clock three days fast is flagged, and can be voided today', async () => {
    const sale = await shop.cashier.post('/sales', shop.queued(shop.sale(), -3 * DAY));
    expect(sale).toMatchObject({ at: now(), flags: ['implausible_time'] });
    expect((await tryVoid(sale)).status).toBe(200);
  });

  test('a few minutes are not worth a flag', async () => {
    const sale = await shop.cashier.post('/sales', shop.queued(shop.sale(), -5 * MINUTE));
    expect(sale).toMatchObject({ at: now(), flags: [] });
  });

  test.each([
    ['/payments', customer => shop.payment('debt', customer.id, 50_000)],
    ['/cash-ops', () => shop.cashOp('income', 50_000)],
  ])('money sent to %s in 2999 enters its account, and is flagged', async (path, bodyOf) => {
    const customer = await shop.addCustomer();
    await shop.cashier.post('/sales', shop.creditSale(customer));
    const body = shop.queued(bodyOf(customer), agoUntil('2999-01-01T00:00:00Z'));
    expect(await shop.cashier.post(path, body)).toMatchObject({ at: now() });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(50_000);
    expect(await shop.list('/reviews')).toMatchObject([
      { state: 'flagged', reasons: ['implausible_time'] },
    ]);
  });
});

test('an expense dated 2001 is held', async () => {
  await shop.cashier.post('/sales', shop.sale());
  const body = shop.queued(shop.cashOp('expense', 50_000), agoUntil('2001-01-01T00:00:00Z'));
  expect(await shop.cashier.post('/cash-ops', body)).toMatchObject({
    held: true,
    reasons: ['implausible_time'],
  });
});

describe('a sale that arrives after midnight', () => {
  let sale;
  beforeEach(async () => {
    sale = await shop.cashier.post('/sales', shop.queued(shop.sale(), DAY));
  });

  test('keeps its day, is marked, and can be voided on the day that it came', async () => {
    expect(agoUntil(sale.at)).toBe(DAY);
    expect(await shop.owner.get(`/sales/${sale.id}`)).toMatchObject({ arrivedAt: now() });
    expect((await tryVoid(sale)).status).toBe(200);
  });

  test('cannot be voided a day after that', async () => {
    shop.clock.advance(DAY);
    expect(await tryVoid(sale)).toMatchObject(refusal(409, 'void_too_late'));
  });
});

test.each([
  ['seconds ago', 10_000],
  ['in the future', -DAY],
  ['days ago', 3 * DAY],
])('a live request that says it was sent %s is dated by its arrival', async (_, ago) => {
  const { body } = await deliver(shop.clock.now() - ago, '/sales', shop.sale());
  expect(body).toMatchObject({ at: now(), flags: [] });
  expect(body.arrivedAt).toBeUndefined();
});
