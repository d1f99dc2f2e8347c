import { randomUUID } from 'node:crypto';

import { DAY, MINUTE, freshShop, invalid, line, refusal } from './shopFixture.js';

const PIN = '482913';

const shop = freshShop();

const cheapSale = fields =>
  shop.sale({ clientId: randomUUID(), lines: [line(shop.kettle, 1, 85_000)], ...fields });

const ask = body => shop.cashier.post('/approvals', { command: 'sale', body });
const decide = ({ id }, allow) => shop.owner.try.post(`/approvals/${id}/decision`, { allow });
const typePin = ({ id }, pin) => shop.cashier.try.post(`/approvals/${id}/pin`, { pin });
const setPin = pin => shop.owner.put('/employees/me/pin', { pin });
const sell = (body, { id }) => shop.cashier.try.post('/sales', { ...body, approvalId: id });

const allowed = async body => (await decide(await ask(body), true)).body;

const notApproved = state => refusal(403, 'forbidden', { reason: 'notApproved', state });

test('a new phone loads past a request that is not for its branch', async () => {
  await ask(cheapSale());
  await shop.owner.patch(`/employees/${shop.storekeeper.employee.id}`, {
    role: 'cashier',
    warehouseId: shop.branch.id,
  });
  const { chunks } = await shop.storekeeper.get('/changes', { packed: true });
  expect(JSON.stringify(chunks)).toContain('Kettle');
  expect(JSON.stringify(chunks)).not.toContain('expiresAt');
});

describe('a sale under the minimum', () => {
  it("stays the cashier's, and its low price is logged as the owner's", async () => {
    const body = cheapSale();
    const approval = await ask(body);
    expect(approval.shown).toMatchObject({
      total: 85_000,
      lines: [{ name: 'Kettle', qty: 1, total: 85_000, listTotal: 100_000, minTotal: 90_000 }],
    });
    expect(await sell(body, approval)).toMatchObject(notApproved('waiting'));

    await decide(approval, true);
    const sold = await sell(body, approval);

    expect(sold.body).toMatchObject({
      sellerId: shop.cashier.employee.id,
      overrides: [{ by: shop.owner.employee.id, price: 85_000, minPrice: 90_000 }],
      flags: [],
    });
    expect((await sell(body, approval)).body).toEqual(sold.body);
    expect((await shop.cashier.get(`/approvals/${approval.id}`)).state).toBe('spent');
  });

  it.each([
    ['a lower price', () => ({ lines: [line(shop.kettle, 1, 84_000)] })],
    ['more units', () => ({ lines: [line(shop.kettle, 2, 85_000)] })],
    ['a total of its own', () => ({ lines: [{ ...line(shop.kettle, 1, 85_000), total: 1 }] })],
    ['another account', () => ({ accountId: shop.cardUzs.id })],
    ['less paid', () => ({ tenders: [{ accountId: shop.cashUzs.id, amount: 1 }] })],
    ['another clientId', () => ({ clientId: randomUUID() })],
  ])('is refused with %s than was asked', async (name, change) => {
    const body = cheapSale();
    const approval = await allowed(body);
    expect(await sell({ ...body, ...change() }, approval)).toMatchObject(notApproved('other'));
    expect((await sell(body, approval)).status).toBe(201);
  });

  it('can be asked about before it is paid, and is still sold once', async () => {
    const { clientId, payType, accountId, ...goods } = cheapSale();
    const approval = await allowed(goods);
    expect((await sell({ ...goods, clientId, payType, accountId }, approval)).status).toBe(201);
    expect(await sell(cheapSale(), approval)).toMatchObject(notApproved('spent'));
  });

  it("is refused with a made-up approval, a refused one, or another's", async () => {
    const body = cheapSale();
    expect(await sell(body, { id: randomUUID() })).toMatchObject(notApproved('other'));
    const refused = (await decide(await ask(body), false)).body;
    expect(await sell(body, refused)).toMatchObject(notApproved('refused'));
    expect(await decide(refused, true)).toMatchObject(refusal(409, 'already_done'));

    const owners = await shop.owner.post('/approvals', { command: 'sale', body });
    await decide(owners, true);
    expect(await sell(body, owners)).toMatchObject(notApproved('other'));
    expect((await shop.cashier.try.get(`/approvals/${owners.id}`)).status).toBe(404);
    expect(await shop.stockOf(shop.kettle)).toBe(5);
  });

  it('has 30 minutes from the answer, by its own time', async () => {
    const body = cheapSale();
    const approval = await ask(body);
    shop.clock.advance(20 * MINUTE);
    await decide(approval, true);
    shop.clock.advance(31 * MINUTE);
    expect(await sell(body, approval)).toMatchObject(notApproved('lapsed'));

    shop.clock.advance(2 * DAY);
    await ask(cheapSale());
    const late = await sell(shop.queued(body, 2 * DAY + 2 * MINUTE), approval);
    expect(late.body).toMatchObject({ flags: [], overrides: [{ by: shop.owner.employee.id }] });
  });

  it('is flagged like any low price when it is queued after its approval lapsed', async () => {
    const body = cheapSale();
    const approval = await allowed(body);
    shop.clock.advance(31 * MINUTE);
    const { body: sale } = await sell(shop.queued(body), approval);
    expect(sale).toMatchObject({ flags: ['below_min_price'], overrides: [] });
  });
});

describe("a cashier's return", () => {
  let sale;
  beforeEach(async () => {
    sale = await shop.cashier.post('/sales', shop.sale({ lines: [line(shop.kettle, 2)] }));
  });

  const tryAsk = body => shop.cashier.try.post('/approvals', { command: 'return', body });
  const allowedReturn = async body => (await decide((await tryAsk(body)).body, true)).body;
  const takeBack = (body, { id }) => shop.cashier.try.post('/returns', { ...body, approvalId: id });

  it('posts once, just as the owner saw it', async () => {
    const body = shop.returnOf(sale);
    const approval = await allowedReturn(body);
    expect(approval.shown).toMatchObject({ total: 100_000, paidOut: { amount: 100_000 } });
    for (const change of [
      { lines: [{ line: 0, qty: 2 }] },
      { lines: [{ line: 0, qty: 1, restock: false }] },
      { accountId: shop.cardUzs.id },
    ]) {
      expect(await takeBack({ ...body, ...change }, approval)).toMatchObject(notApproved('other'));
    }

    expect((await takeBack(body, approval)).body).toMatchObject({
      number: 1,
      by: shop.cashier.employee.id,
      approvedBy: shop.owner.employee.id,
    });
    expect(await takeBack(body, approval)).toMatchObject(notApproved('spent'));
  });

  it('posts from the queue if it was allowed, and is held if it was not', async () => {
    const body = shop.returnOf(sale);
    const approval = await allowedReturn(body);
    shop.clock.advance(DAY);
    expect((await takeBack(shop.queued(body, DAY), approval)).status).toBe(201);
    expect((await takeBack(shop.queued(body), (await tryAsk(body)).body)).status).toBe(202);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(100_000);
  });

  it('is flagged if, from the queue, it paid out what the owner saw coming off a debt', async () => {
    const customer = await shop.addCustomer();
    const body = shop.returnOf(await shop.cashier.post('/sales', shop.creditSale(customer, 1)));
    const approval = await allowedReturn({ ...body, forExchange: true });
    expect(approval.shown).toMatchObject({ offDebt: 100_000, paidOut: null });

    const paidOut = { accountId: shop.cashUzs.id, amount: 100_000 };
    const exchange = { ...body, ...paidOut, approvalId: approval.id };
    expect(await sell(shop.sale({ exchange }), {})).toMatchObject(refusal(409, 'refund_changed'));
    expect((await sell(shop.queued(shop.sale({ exchange })), {})).status).toBe(201);
    const [review] = await shop.list('/reviews');
    expect(review).toMatchObject({
      kind: 'return',
      details: [{ code: 'debt_differs', details: { amount: 100_000 } }],
    });
    await shop.owner.post(`/reviews/${review.id}/resolve`, { action: 'confirm' });
    expect(await shop.debtOf(customer)).toBe(100_000);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(200_000);
  });

  it('is held if it is queued for a day before the owner was asked', async () => {
    const body = shop.returnOf(sale);
    expect((await takeBack(shop.queued(body, DAY), await allowedReturn(body))).status).toBe(202);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(200_000);
  });

  it('is not put to the owner if it could not post', async () => {
    const body = shop.returnOf(sale, { lines: [{ line: 0, qty: 3 }] });
    expect(await tryAsk(body)).toMatchObject(refusal(409, 'over_return', { left: 2 }));
  });

  it('that was allowed as an exchange is no refund, and no low price', async () => {
    await shop.owner.post('/cash-ops', shop.cashOp('expense', 200_000));
    const body = { saleId: sale.id, lines: [{ line: 0, qty: 1 }], reason: 'Colour' };
    const approval = await allowedReturn({ ...body, forExchange: true });
    expect(await takeBack(body, approval)).toMatchObject(notApproved('other'));

    const lines = [line(shop.kettle, 2, 85_000)];
    const exchange = { ...body, approvalId: approval.id };
    const cheap = cheapSale({ lines });
    expect(await sell({ ...cheap, exchange }, {})).toMatchObject(refusal(409, 'below_min_price'));
    expect((await sell({ ...cheap, exchange }, await allowed(cheap))).status).toBe(201);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(70_000);
  });
});

describe('a request', () => {
  const onPhones = async client =>
    (await client.get('/changes', { limit: 1000 })).items
      .filter(({ type }) => type === 'approval')
      .map(({ id }) => id);

  it('lapses unanswered after 30 minutes', async () => {
    const approval = await ask(cheapSale());
    shop.clock.advance(31 * MINUTE);
    expect(await decide(approval, true)).toMatchObject(refusal(409, 'approval_lapsed'));
  });

  it('takes the place of one about the same sale, and of those a day old', async () => {
    const body = cheapSale();
    await ask(body);
    const second = await ask({ ...body, lines: [line(shop.kettle, 1, 87_000)] });
    expect(await onPhones(shop.owner)).toEqual([second.id]);
    shop.clock.advance(DAY + MINUTE);
    const third = await ask(cheapSale());
    expect(await onPhones(shop.cashier)).toEqual([third.id]);
    expect(await onPhones(shop.storekeeper)).toEqual([]);
  });

  it('names what is wrong with its body', async () => {
    const tryAsk = body => shop.cashier.try.post('/approvals', { command: 'sale', body });
    expect(await tryAsk(cheapSale({ lines: [] }))).toMatchObject(invalid('body.lines'));
    const lines = [line({ id: randomUUID() }, 1, 1)];
    expect(await tryAsk(cheapSale({ lines }))).toMatchObject(refusal(404, 'not_found'));
  });
});

describe('the PIN', () => {
  it("allows a request on the cashier's phone, in the owner's name", async () => {
    const body = cheapSale();
    const approval = await ask(body);
    expect(await typePin(approval, PIN)).toMatchObject(refusal(409, 'no_pin'));
    expect(await setPin(PIN)).toMatchObject({ hasPin: true });

    const wrong = await typePin(approval, '0000');
    expect(wrong).toMatchObject(refusal(403, 'wrong_pin', { triesLeft: 4 }));
    expect(await sell(body, approval)).toMatchObject(notApproved('waiting'));

    const { decision } = (await typePin(approval, PIN)).body;
    expect(decision).toMatchObject({ by: shop.owner.employee.id, byPin: true });
    expect((await sell(body, approval)).body.overrides).toMatchObject([{ by: decision.by }]);
  });

  it('has five wrong tries a day, however fast they come and whatever lies between', async () => {
    await setPin(PIN);
    await typePin(await ask(cheapSale()), '0000');
    await typePin(await ask(cheapSale()), PIN);
    const approval = await ask(cheapSale());
    const guesses = Array.from({ length: 20 }, (_, n) => typePin(approval, String(1000 + n)));
    const codes = (await Promise.all(guesses)).map(({ body }) => body.error.code);
    expect(codes.filter(code => code === 'wrong_pin')).toHaveLength(4);
    expect(await typePin(approval, PIN)).toMatchObject(refusal(403, 'pin_locked'));
    expect((await decide(approval, true)).status).toBe(200);

    shop.clock.advance(DAY);
    expect((await typePin(await ask(cheapSale()), PIN)).status).toBe(200);
  });

  it('works again once it is set anew, and the old one does not', async () => {
    await setPin(PIN);
    const approval = await ask(cheapSale());
    for (let n = 0; n < 5; n += 1) await typePin(approval, '0000');
    await setPin('7391');
    expect(await typePin(approval, PIN)).toMatchObject(refusal(403, 'wrong_pin'));
    expect((await typePin(approval, '7391')).status).toBe(200);
    expect((await setPin(null)).hasPin).toBeUndefined();
  });

  it('is in no log row and no answer', async () => {
    await setPin(PIN);
    await typePin(await ask(cheapSale()), PIN);
    const log = shop.server.database.committed.db.selectFrom('commands').selectAll();
    const seen = [await log.execute(), await shop.owner.get('/changes', { limit: 1000 })];
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`"${PIN}|scrypt`));
  });
});
