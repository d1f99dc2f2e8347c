import { randomUUID } from 'node:crypto';

import { DAY, MINUTE, freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
const replay = (path, body, ago) => shop.cashier.try.post(path, shop.queued(body, ago));
const held = (...reasons) => ({ status: 202, body: { held: true, reasons } });
const flagged = (...flags) => ({ status: 201, body: { flags } });
const resolve = ({ body }, action, fields) =>
  shop.owner.try.post(`/reviews/${body.reviewId}/resolve`, { action, ...fields });
const setKettle = prices => shop.owner.patch(`/products/${shop.kettle.id}`, prices);

describe('what is refused live is flagged or held when queued', () => {
  test('an installment at the minimum price', async () => {
    const lines = [line(shop.kettle, 5, 90_000)];
    const sale = { ...shop.installmentSale(await shop.addCustomer()), lines };
    expect(await shop.cashier.try.post('/sales', sale)).toMatchObject(
      refusal(409, 'price_changed')
    );
    expect(await replay('/sales', sale)).toMatchObject(flagged('price_changed'));
  });

  test('an installment for a customer with no address', async () => {
    const sale = shop.installmentSale(await shop.addCustomer({ address: null }));
    expect(await shop.cashier.try.post('/sales', sale)).toMatchObject(invalid('customerId'));
    expect(await replay('/sales', sale)).toMatchObject(flagged('invalid'));
    expect(await shop.list('/reviews')).toMatchObject([
      { details: [{ details: { reason: 'customerIncomplete' } }] },
    ]);
  });

  test('a transfer at a rate that had been replaced', async () => {
    await shop.owner.post('/cash-ops', shop.cashOp('income', 500_000));
    await shop.owner.put('/company/rate', { usdRate: 12_700 });
    shop.clock.advance(MINUTE);
    const transfer = shop.cashOp('transfer', 125_000, {
      toAccountId: shop.cashUsd.id,
      rate: 12_500,
    });
    expect(await replay('/cash-ops', transfer)).toMatchObject(held('rate_changed'));
    expect(await shop.balanceOf(shop.cashUsd)).toBe(0);
  });

  test('a transfer that is dated months back, to the time of an old rate', async () => {
    await shop.owner.post('/cash-ops', shop.cashOp('income', 500_000));
    await shop.owner.put('/company/rate', { usdRate: 12_700 });
    const transfer = shop.cashOp('transfer', 125_000, {
      toAccountId: shop.cashUsd.id,
      rate: 12_500,
    });
    expect(await replay('/cash-ops', transfer, 90 * DAY)).toMatchObject(held('implausible_time'));
  });
});

describe('a queued sale answers to the prices of its own time', () => {
  test('and not to those that were set afterwards', async () => {
    const installment = shop.installmentSale(await shop.addCustomer());
    shop.clock.advance(10 * MINUTE);
    await setKettle({ installmentPrice: 130_000 });
    shop.clock.advance(10 * MINUTE);
    await setKettle({ installmentPrice: 140_000 });
    const atPrice = price => ({ ...installment, lines: [line(shop.kettle, 1, price)] });
    expect(await replay('/sales', atPrice(120_000), 15 * MINUTE)).toMatchObject(flagged());
    expect(await replay('/sales', atPrice(130_000), 5 * MINUTE)).toMatchObject(flagged());
    expect(await replay('/sales', atPrice(120_000), 5 * MINUTE)).toMatchObject(
      flagged('price_changed')
    );
  });

  test.each([
    [95_000, 90_000, []],
    [80_000, 80_000, ['below_min_price']],
  ])(
    'so with a minimum since set to %i, a price of %i is flagged %j',
    async (min, price, flags) => {
      shop.clock.advance(10 * MINUTE);
      await setKettle({ minPrice: min });
      const sale = shop.sale({ lines: [line(shop.kettle, 1, price)] });
      expect(await replay('/sales', sale, MINUTE)).toMatchObject(flagged(...flags));
    }
  );
});

describe('a rate that was never in force values nothing', () => {
  test("so a voided credit in so'm hands back the dollars that repaid it", async () => {
    const customer = await shop.addCustomer();
    const { body: sale } = await replay('/sales', { ...shop.creditSale(customer, 1), rate: 1 });
    const dollars = { accountId: shop.cashUsd.id, rate: 12_500 };
    await shop.cashier.post('/payments', shop.payment('debt', customer.id, 800, dollars));
    const voided = await shop.owner.post(`/sales/${sale.id}/void`, { reason: 'Returned' });
    expect(voided.void.handedBack).toMatchObject([{ currency: 'USD', amount: 800 }]);
    expect(await shop.balanceOf(shop.cashUsd)).toBe(0);
  });

  const dollarCredit = (customer, rate) => ({
    ...shop.creditSale(customer),
    currency: 'USD',
    rate,
    lines: [line(shop.kettle, 1, 800)],
  });

  test('so a credit in dollars is owed at the rate in force', async () => {
    const customer = await shop.addCustomer();
    expect(await replay('/sales', dollarCredit(customer, 1))).toMatchObject({
      body: { flags: ['rate_changed'], rate: 12_500, totalUzs: 100_000, credit: 100_000 },
    });
    expect(await shop.debtOf(customer)).toBe(100_000);
  });

  test('but a sale keeps a rate that its phone did not know was replaced', async () => {
    await shop.owner.put('/company/rate', { usdRate: 12_700 });
    shop.clock.advance(MINUTE);
    expect(await replay('/sales', dollarCredit(await shop.addCustomer(), 12_500))).toMatchObject({
      body: { flags: ['rate_changed'], rate: 12_500, credit: 100_000 },
    });
  });
});

describe('a queued command is never stuck', () => {
  test('one that cannot be parsed is held once, and posts when corrected', async () => {
    const income = shop.queued(shop.cashOp('income', 700.5));
    const answer = await shop.cashier.try.post('/cash-ops', income);
    expect(answer).toMatchObject(held('invalid'));
    expect((await shop.cashier.try.post('/cash-ops', income)).body).toEqual(answer.body);
    expect(await shop.list('/reviews')).toMatchObject([{ kind: 'cashOp', body: income }]);

    expect(await resolve(answer, 'confirm')).toMatchObject(invalid('amount'));
    await resolve(answer, 'confirm', { correction: { amount: 700 } });
    expect(await shop.list('/cash-ops')).toMatchObject([{ delta: 700, byName: 'Dilnoza' }]);
  });

  test('one that is all nonsense is held, and can be dismissed', async () => {
    const nonsense = {
      id: 7,
      lines: 'none',
      tenders: 1,
      at: 'yesterday',
      madeBy: [],
      queued: true,
    };
    const answer = await shop.cashier.try.post('/sales', nonsense);
    expect(answer).toMatchObject(held('invalid'));
    expect((await resolve(answer, 'confirm')).status).toBe(400);
    expect((await resolve(answer, 'reject')).status).toBe(200);
  });

  test("one whose maker is unknown is held, and posts in the owner's name", async () => {
    const sale = shop.queued(shop.sale({ madeBy: randomUUID() }));
    const answer = await shop.owner.try.post('/sales', sale);
    expect(answer).toMatchObject(held('not_found'));
    expect((await resolve(answer, 'confirm')).body.record).toMatchObject({ sellerName: 'Aziz' });
  });
});

describe("a change of a customer's contacts", () => {
  const contactsOf = async ({ id }) => {
    const { phone, address } = await shop.owner.get(`/customers/${id}`);
    return { phone, address };
  };

  test('sets what its maker changed, and leaves a later edit of the rest', async () => {
    const { id: customerId, phone } = await shop.addCustomer({ address: null });
    await shop.owner.patch(`/customers/${customerId}`, { phone: '935550011' });
    const change = { customerId, phone, address: 'Sergeli 2', previous: { phone, address: null } };
    expect((await replay('/customer-contacts', change)).status).toBe(201);
    expect(await contactsOf({ id: customerId })).toEqual({
      phone: '+998935550011',
      address: 'Sergeli 2',
    });
  });

  test("replaces an address that its maker never saw only on the owner's word", async () => {
    const customer = await shop.addCustomer();
    const change = { customerId: customer.id, address: 'Sergeli 2' };
    expect(await shop.cashier.try.post('/customer-contacts', change)).toMatchObject(
      invalid('address')
    );
    const answer = await replay('/customer-contacts', change);
    expect(answer).toMatchObject(held('invalid'));
    expect((await contactsOf(customer)).address).toBe('Chilonzor 5');
    await resolve(answer, 'confirm');
    expect((await contactsOf(customer)).address).toBe('Sergeli 2');
  });
});
