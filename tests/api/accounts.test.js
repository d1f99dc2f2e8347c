import { PASSWORD } from '../support/apiClient.js';
import { freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
const FORBIDDEN = refusal(403, 'forbidden');

const addAccount = (name, fields) =>
  shop.owner.post('/accounts', { name, currency: 'UZS', kind: 'drawer', ...fields });
const fill = (account, amount) =>
  shop.owner.post('/cash-ops', shop.cashOp('income', amount, { accountId: account.id }));
const tender = (account, amount) => ({ accountId: account.id, amount });
const paidWith = (tenders, change) => shop.sale({ accountId: undefined, tenders, change });
const resolve = (id, correction) =>
  shop.owner.try.post(`/reviews/${id}/resolve`, { action: 'confirm', correction });

describe('what an account is', () => {
  test('it is a drawer of no warehouse, and unsorted, until the owner says what it is', async () => {
    const account = await shop.owner.post('/accounts', { name: 'Card safe', currency: 'UZS' });
    expect(account).toMatchObject({ kind: 'drawer', warehouseId: null, sorted: false });
    const change = fields => shop.owner.try.patch(`/accounts/${account.id}`, fields);
    expect((await change({ name: 'Bank' })).body.sorted).toBe(false);
    expect(await change({ kind: 'wallet' })).toMatchObject(invalid('kind'));
    expect((await change({ warehouseId: account.id })).status).toBe(404);

    const sorting = { kind: 'cashless', warehouseId: shop.branch.id };
    expect((await change(sorting)).body).toMatchObject({ ...sorting, sorted: true });
    expect((await change({ name: 'Uzcard' })).body).toMatchObject(sorting);
  });

  test("only a drawer is a pocket, and only a collector's", async () => {
    const holderId = shop.collector.employee.id;
    const add = fields =>
      shop.owner.try.post('/accounts', { name: 'P', currency: 'UZS', ...fields });
    expect(await add({ holderId, kind: 'safe' })).toMatchObject(invalid('holderId'));
    expect(await add({ holderId: shop.cashier.employee.id })).toMatchObject(invalid('holderId'));
    const pocket = await addAccount('Pocket', { holderId });
    expect(pocket.holderId).toBe(holderId);
    expect(await shop.owner.patch(`/accounts/${pocket.id}`, { kind: 'safe' })).toMatchObject({
      holderId: null,
    });
  });
});

describe.each([
  ["the owner's safe", () => ({ kind: 'safe' })],
  ["another branch's drawer", () => ({ warehouseId: shop.branch.id })],
])('%s', (_, fieldsOf) => {
  let closed, cashier, customer;

  beforeEach(async () => {
    closed = await addAccount('Closed', fieldsOf());
    await fill(closed, 7_654_321);
    const person = { name: 'Zarina', role: 'cashier', warehouseId: shop.warehouse.id };
    await shop.owner.post('/employees', { ...person, login: 'zarina', password: PASSWORD });
    cashier = await shop.server.signIn('zarina');
    customer = await shop.addCustomer();
    await cashier.post('/sales', shop.creditSale(customer, 1));
  });

  test('no money moves in it for a cashier, and what was queued is held', async () => {
    const accountId = closed.id;
    const onContract = shop.installmentSale(customer);
    const commands = [
      ['/sales', shop.sale({ accountId })],
      ['/sales', paidWith([tender(closed, 100_000)])],
      ['/sales', paidWith([tender(shop.cashUzs, 150_000)], tender(closed, 50_000))],
      ['/sales', { ...onContract, accountId, lines: [line(shop.kettle, 1, 120_000)] }],
      ['/payments', shop.payment('debt', customer.id, 1000, { accountId })],
      ['/cash-ops', shop.cashOp('income', 1000, { accountId })],
      ['/cash-ops', shop.cashOp('expense', 5_000_000, { accountId })],
      ['/cash-ops', shop.cashOp('expense', 9_000_000, { accountId })],
      ['/cash-ops', shop.cashOp('transfer', 1000, { accountId, toAccountId: shop.cashUzs.id })],
    ];
    for (const [path, body] of commands) {
      expect(await cashier.try.post(path, body)).toMatchObject(FORBIDDEN);
      expect(await cashier.try.post(path, shop.queued(body))).toMatchObject({
        status: 202,
        body: { held: true, reasons: ['forbidden'] },
      });
    }
    expect(await shop.balanceOf(closed)).toBe(7_654_321);
  });

  test('the cashier can transfer into it, and learns neither its balance nor its history', async () => {
    await shop.owner.post('/sales', shop.sale({ accountId: closed.id }));
    await shop.owner.post('/payments', shop.payment('debt', customer.id, 7, tender(closed, 7)));
    await fill(shop.cashUzs, 5000);
    await cashier.post('/cash-ops', shop.cashOp('transfer', 5000, { toAccountId: closed.id }));
    expect(await shop.balanceOf(closed)).toBe(7_759_328);

    const seen = [
      await cashier.get(`/accounts/${closed.id}`),
      (await cashier.get('/accounts')).items.find(({ id }) => id === closed.id),
      (await cashier.get('/changes')).items.find(({ id }) => id === closed.id).record,
    ];
    expect(seen.map(({ name, balance }) => [name, balance])).toEqual(
      Array(3).fill(['Closed', undefined])
    );
    expect(await cashier.try.get('/cash-ops', { accountId: closed.id })).toMatchObject(FORBIDDEN);
    expect((await cashier.get('/cash-ops')).items.map(({ delta }) => delta)).toEqual([-5000, 5000]);
    expect((await cashier.get('/sales/totals')).accounts).toEqual([]);
    expect((await cashier.get('/payments')).items).toMatchObject([
      { amount: 7, accountId: null, accountName: null },
    ]);
  });

  test('the owner posts a held sale to the drawer that really took its money', async () => {
    const sale = paidWith([tender(closed, 150_000)], tender(closed, 50_000));
    const { reviewId } = await cashier.post('/sales', shop.queued(sale));
    const swapFor = ({ id }) => ({ accounts: [{ fromId: closed.id, toId: id }] });
    expect(await resolve(reviewId, swapFor(shop.cashUsd))).toMatchObject(
      invalid('correction.accounts')
    );
    expect((await resolve(reviewId, swapFor(shop.cashUzs))).status).toBe(200);
    expect(await shop.balanceOf(shop.cashUzs)).toBe(100_000);
    expect(await shop.balanceOf(closed)).toBe(7_654_321);
  });
});

test('a collector takes no payment into the safe, and a storekeeper is not told what it paid', async () => {
  const safe = await addAccount('Safe', { kind: 'safe' });
  const { contractId } = await shop.cashier.post(
    '/sales',
    shop.installmentSale(await shop.addCustomer())
  );
  const payment = shop.payment('contract', contractId, 1000, { accountId: safe.id });
  expect(await shop.collector.try.post('/payments', payment)).toMatchObject(FORBIDDEN);
  await shop.owner.post('/payments', payment);
  await shop.owner.post('/payments', { ...payment, kind: 'supplier', refId: shop.supplier.id });
  expect((await shop.storekeeper.get('/payments')).items).toMatchObject([{ accountName: null }]);
});

test('a copy loses the balance of an account that becomes the safe, and gets it back', async () => {
  await fill(shop.cashUzs, 900);
  let { cursor } = await shop.cashier.get('/changes');
  const balanceAfter = async kind => {
    await shop.owner.patch(`/accounts/${shop.cashUzs.id}`, { kind });
    const page = await shop.cashier.get('/changes', { cursor });
    ({ cursor } = page);
    return page.items.find(({ type }) => type === 'account').record.balance;
  };
  expect([await balanceAfter('safe'), await balanceAfter('drawer')]).toEqual([undefined, 900]);
});

describe('change', () => {
  const sell = (body, seller = shop.cashier) => seller.try.post('/sales', body);

  test('it never comes from a cashless account, nor is given against one', async () => {
    await fill(shop.cashUzs, 60_000_000);
    const [cash, card] = [shop.cashUzs, shop.cardUzs];
    expect(await sell(paidWith([tender(cash, 150_000)], tender(card, 50_000)))).toMatchObject(
      invalid('change')
    );
    for (const seller of [shop.cashier, shop.owner]) {
      const cashedOut = paidWith([tender(card, 50_100_000)], tender(cash, 50_000_000));
      expect(await sell(cashedOut, seller)).toMatchObject(invalid('tenders'));
    }
    const inPieces = [tender(card, 60_000), tender(card, 40_001), tender(cash, 5000)];
    expect(await sell(paidWith(inPieces, tender(cash, 5001)))).toMatchObject(invalid('tenders'));

    const mixed = paidWith(
      [tender(card, 30_000), tender(shop.cashUsd, 1000)],
      tender(cash, 55_000)
    );
    expect(await sell(mixed)).toMatchObject({ status: 201, body: { flags: [] } });
    expect(await shop.balanceOf(card)).toBe(30_000);
  });

  test('a queued sale that broke those rules posts, since the money changed hands, and is flagged', async () => {
    const onCard = paidWith([tender(shop.cardUzs, 150_000)], tender(shop.cardUzs, 50_000));
    const cashedOut = paidWith([tender(shop.cardUzs, 150_000)], tender(shop.cashUzs, 50_000));
    for (const sale of [onCard, cashedOut]) await shop.cashier.post('/sales', shop.queued(sale));
    expect(await shop.list('/reviews')).toMatchObject([
      { state: 'flagged', details: [{ details: { reason: 'cashlessChange' } }] },
      { state: 'flagged', details: [{ details: { reason: 'cashlessOverDue' } }] },
    ]);
  });

  test("it comes from a safe in the owner's own sale", async () => {
    const safe = await addAccount('Safe', { kind: 'safe' });
    await fill(safe, 25_000);
    const sale = paidWith([tender(shop.cashUsd, 1000)], tender(safe, 25_000));
    expect(await sell(sale)).toMatchObject(FORBIDDEN);
    expect(await sell(sale, shop.owner)).toMatchObject({ status: 201, body: { flags: [] } });
    expect(await shop.balanceOf(safe)).toBe(0);
  });

  test.each([
    ['live', sale => sale],
    ['queued', sale => shop.queued(sale)],
  ])('more than the drawer holds posts %s, and waits for the owner to confirm', async (_, send) => {
    await fill(shop.cashUzs, 20_000);
    const sale = paidWith([tender(shop.cashUsd, 1000)], tender(shop.cashUzs, 25_000));
    expect(await sell(send(sale))).toMatchObject({
      status: 201,
      body: { flags: ['change_shortfall'] },
    });
    expect(await shop.balanceOf(shop.cashUzs)).toBe(-5000);
    const [review] = await shop.list('/reviews');
    expect(review.details).toMatchObject([
      { details: { accountName: 'Cash-UZS', shortfall: 5000 } },
    ]);
    expect((await resolve(review.id)).body.record.flags).toEqual([]);
  });

  test("the buyer's own notes count, even in a drawer whose books are below 0", async () => {
    await shop.owner.post('/cash-ops', shop.cashOp('expense', 900_000, { allowOverdraft: true }));
    const sale = paidWith([tender(shop.cashUzs, 200_000)], tender(shop.cashUzs, 100_000));
    expect((await sell(sale)).body.flags).toEqual([]);
  });
});
