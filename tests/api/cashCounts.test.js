import fc from 'fast-check';

import { summariseCash, takingsOf } from '../../domain/cashSummary.js';
import { DAY, MINUTE, freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();

const countOf = (counted, fields) => ({ accountId: shop.cashUzs.id, counted, ...fields });
const count = (...body) => shop.cashier.post('/cash-counts', countOf(...body));
const addAccount = (name, kind) => shop.owner.post('/accounts', { name, currency: 'UZS', kind });
const putIn = amount => shop.owner.post('/cash-ops', shop.cashOp('income', amount));
const instantIn = ms => new Date(shop.clock.now() + ms).toISOString();

test('a drawer is expected to hold its repayments and lack its expenses, and its rows name them', async () => {
  const customer = await shop.addCustomer();
  await putIn(2_000_000);
  const lines = [line(shop.kettle, 1, 835_000)];
  const sale = await shop.cashier.post('/sales', shop.sale({ lines }));
  await shop.cashier.post('/sales', shop.sale({ accountId: shop.cardUzs.id }));
  await shop.cashier.post('/sales', shop.creditSale(customer));
  await shop.cashier.post('/payments', shop.payment('debt', customer.id, 200_000));
  await shop.cashier.post('/cash-ops', shop.cashOp('expense', 350_000, { category: 'sale' }));

  expect(await count(2_685_000)).toMatchObject({ expected: 2_685_000, difference: 0 });
  expect(await shop.list('/reviews')).toEqual([]);
  const period = { from: instantIn(-DAY), before: instantIn(1) };
  const { items } = await shop.cashier.get('/cash-ops/totals', period);
  const sumsOf = ({ id }) => items.filter(({ accountId }) => accountId === id);
  expect(summariseCash(sumsOf(shop.cashUzs))).toEqual({
    net: 2_685_000,
    kinds: Object.entries({ sale: 835_000, debt: 200_000, income: 2_000_000, expense: -350_000 }),
    expenses: [['sale', -350_000]],
  });
  expect(takingsOf(sumsOf(shop.cardUzs))).toBe(100_000);
  const rows = await shop.list('/cash-ops', { accountId: shop.cashUzs.id });
  expect(rows.map(({ subject }) => subject).filter(Boolean)).toEqual([
    { type: 'customer', id: customer.id, name: 'Anvar Karimov' },
    { type: 'sale', id: sale.id, number: 1, name: null },
  ]);
});

test('a count sets the balance, and its difference goes to the owner', async () => {
  await putIn(500_000);
  const { flags, ...counted } = await count(480_000, { note: 'Twice over' });
  expect(counted).toMatchObject({ expected: 500_000, counted: 480_000, difference: -20_000 });
  expect(await shop.cashier.get(`/cash-counts/${counted.id}`)).toEqual(counted);
  expect(await shop.balanceOf(shop.cashUzs)).toBe(480_000);
  expect(await shop.list('/reviews')).toMatchObject([{ kind: 'cashCount', reasons: flags }]);
  expect(flags).toEqual(['count_difference']);
});

test('a late sale explains a surplus, and leaves the balance as counted', async () => {
  const sale = shop.queued(shop.sale());
  shop.clock.advance(MINUTE);
  const { id } = await count(100_000);
  await shop.cashier.post('/sales', sale);

  expect(await shop.owner.get(`/cash-counts/${id}`)).toMatchObject({
    expected: 100_000,
    difference: 0,
    firstDifference: 100_000,
  });
  expect(await shop.balanceOf(shop.cashUzs)).toBe(100_000);
  const reasons = ['count_difference', 'count_corrected'];
  expect(await shop.list('/reviews')).toMatchObject([{ refId: id, reasons }]);
});

test('a backdated expense posts though the drawer is now empty, and brings the count back to the owner', async () => {
  await putIn(70_000);
  shop.clock.advance(2 * MINUTE);
  const { id } = await count(0);
  const [seen] = await shop.list('/reviews');
  await shop.owner.post(`/reviews/${seen.id}/resolve`, { action: 'confirm' });
  await shop.cashier.post('/cash-ops', shop.queued(shop.cashOp('expense', 70_000), MINUTE));

  expect(await shop.balanceOf(shop.cashUzs)).toBe(0);
  expect(await shop.list('/reviews')).toMatchObject([
    {
      refId: id,
      body: { firstDifference: -70_000, difference: 0 },
      details: [{ details: { type: 'expense', delta: -70_000, by: shop.cashier.employee.id } }],
    },
  ]);
});

test('counts and operations come to the same, in whatever order they arrive', async () => {
  const step = fc.record({
    isCount: fc.boolean(),
    amount: fc.integer({ min: 1, max: 999 }),
    turn: fc.nat(),
  });
  let runs = 0;
  const property = fc.asyncProperty(fc.array(step, { maxLength: 7 }), async steps => {
    const drawer = await addAccount(`Till ${(runs += 1)}`, 'drawer');
    const accountId = drawer.id;
    let held = 0;
    const work = steps.map(({ isCount, amount, turn }, index) => {
      const expected = held;
      held = isCount ? amount : held + amount;
      const body = isCount ? countOf(amount) : shop.cashOp('income', amount);
      const queued = shop.queued({ ...body, accountId }, (10 - index) * MINUTE);
      return { path: isCount ? '/cash-counts' : '/cash-ops', queued, turn, expected, isCount };
    });
    for (const each of work.toSorted((one, other) => one.turn - other.turn)) {
      each.id = (await shop.cashier.post(each.path, each.queued)).id;
    }
    expect(await shop.balanceOf(drawer)).toBe(held);
    for (const { id, expected } of work.filter(({ isCount }) => isCount)) {
      expect(await shop.owner.get(`/cash-counts/${id}`)).toMatchObject({ expected });
    }
  });
  await fc.assert(property, { seed: 14, numRuns: 25 });
});

test("live work follows a count even if the server's clock is set back", async () => {
  await count(1000);
  shop.clock.advance(-MINUTE);
  const tooMuch = await shop.cashier.try.post('/cash-ops', shop.cashOp('expense', 1001));
  expect(tooMuch).toMatchObject(refusal(409, 'insufficient_balance'));
  await putIn(500);
  expect(await count(1500)).toMatchObject({ difference: 0 });
});

test('what staff hand over to the safe, with a count or alone, waits for the owner', async () => {
  const safe = await addAccount('Safe', 'safe');
  const toAccountId = safe.id;
  await putIn(900_000);
  const handOver = { toAccountId, amount: 700_000 };
  const { id } = await count(900_000, { handOver });
  await shop.cashier.post('/cash-ops', shop.cashOp('transfer', 50_000, { toAccountId }));
  await shop.owner.post('/cash-ops', shop.cashOp('transfer', 10_000, { toAccountId }));

  expect(await shop.cashier.get(`/cash-counts/${id}`)).toMatchObject({ difference: 0, handOver });
  expect([await shop.balanceOf(shop.cashUzs), await shop.balanceOf(safe)]).toEqual([
    140_000, 760_000,
  ]);
  expect((await shop.list('/reviews')).flatMap(({ details }) => details)).toMatchObject(
    [700_000, 50_000].map(amount => ({ code: 'handed_over', details: { amount } }))
  );
});

test('a hand-over that never came is reversed, and only a difference still waits', async () => {
  const handOver = { toAccountId: (await addAccount('Safe', 'safe')).id, amount: 100 };
  await putIn(1000);
  await shop.cashier.post('/cash-ops', shop.cashOp('transfer', 100, handOver));
  await count(900, { handOver });
  const short = await count(750, { handOver });
  const rows = await shop.list('/cash-ops', { accountId: shop.cashUzs.id });
  for (const { id } of rows.filter(({ type }) => type === 'transfer')) {
    await shop.owner.post(`/cash-ops/${id}/reverse`, { reason: 'No', nothingChangedHands: false });
  }
  expect(await shop.list('/reviews')).toMatchObject([{ refId: short.id }]);
  expect(await shop.owner.get(`/cash-counts/${short.id}`)).toMatchObject({ handOver: null });
});

test('a count that is refused changes nothing', async () => {
  const safe = await addAccount('Safe', 'safe');
  const send = (...body) => shop.cashier.try.post('/cash-counts', countOf(...body));
  const handing = (toAccountId, amount) => send(100, { handOver: { toAccountId, amount } });
  expect(await send(-1)).toMatchObject(invalid('counted'));
  expect(await handing(safe.id, 101)).toMatchObject(invalid('handOver'));
  expect(await handing(shop.cashUzs.id, 1)).toMatchObject(invalid('handOver'));
  expect(await handing(shop.kettle.id, 1)).toMatchObject(refusal(404, 'not_found'));
  for (const { id: accountId } of [safe, shop.cardUzs]) {
    expect(await send(1, { accountId })).toMatchObject(refusal(403, 'forbidden'));
  }
  expect(await shop.list('/cash-ops')).toEqual([]);
});

test("staff get neither a safe's counts nor its sums", async () => {
  const safe = await addAccount('Safe', 'safe');
  const { id } = await shop.owner.post('/cash-counts', countOf(5, { accountId: safe.id }));
  expect(await shop.cashier.try.get(`/cash-counts/${id}`)).toMatchObject(refusal(403, 'forbidden'));
  const sums = days =>
    shop.cashier.try.get('/cash-ops/totals', {
      from: instantIn(-days * DAY),
      before: instantIn(1),
    });
  expect((await sums(1)).body.items).toEqual([]);
  expect(await sums(33)).toMatchObject(invalid('from'));
});
