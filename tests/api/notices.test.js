import { freshShop, line } from './shopFixture.js';

const shop = freshShop();
const queue = (client, path, body) => client.post(path, shop.queued(body));
const resolve = async (action, fields) => {
  const [{ id }] = await shop.list('/reviews');
  return shop.owner.post(`/reviews/${id}/resolve`, { action, ...fields });
};
const noticesIn = ({ items }) =>
  items.filter(({ type, record }) => type === 'notice' && record).map(({ record }) => record);
const noticesOf = async client => noticesIn(await client.get('/changes'));
const overspend = () => queue(shop.cashier, '/cash-ops', shop.cashOp('expense', 60_000));

test('the maker of a held entry learns that it waits, and then what it was corrected to', async () => {
  await overspend();
  expect(await noticesOf(shop.cashier)).toMatchObject([{ state: 'held', resolution: null }]);
  const { cursor } = await shop.cashier.get('/changes');

  const correction = { amount: 6000, accountId: shop.cardUzs.id };
  await resolve('confirm', { correction, allowOverdraft: true, note: 'One zero less' });
  const corrected = { amount: 6000, currency: 'UZS', accountNames: ['Card-UZS'] };
  const told = [{ about: { amount: 60_000 }, resolution: { note: 'One zero less', corrected } }];
  expect(noticesIn(await shop.cashier.get('/changes', { cursor }))).toMatchObject(told);
  expect(await noticesOf(shop.cashier)).toMatchObject(told);
});

test.each(['confirm', 'reject'])(
  'a held entry ends with %s, and nothing corrected',
  async action => {
    await overspend();
    await resolve(action, { allowOverdraft: true });
    const [{ resolution }] = await noticesOf(shop.cashier);
    expect([resolution.action, resolution.corrected ?? null]).toEqual([action, null]);
  }
);

test('a flagged sale is told only at its end, also when that is a void', async () => {
  const sale = await queue(shop.cashier, '/sales', shop.sale({ lines: [line(shop.kettle, 7)] }));
  expect(await noticesOf(shop.cashier)).toEqual([]);
  await shop.owner.post(`/sales/${sale.id}/void`, { reason: 'A slip' });
  expect(await noticesOf(shop.cashier)).toMatchObject([
    { kind: 'sale', resolution: { action: 'reject', note: 'A slip' } },
  ]);
});

test('a notice reaches no other role, and only its own employee closes it', async () => {
  const { cursor } = await shop.collector.get('/changes');
  await overspend();
  expect(noticesIn(await shop.collector.get('/changes', { cursor }))).toEqual([]);
  const ids = (await noticesOf(shop.cashier)).map(({ id }) => id);
  expect(await shop.collector.post('/notices/close', { ids })).toEqual({ closed: 0 });
  expect(await shop.cashier.post('/notices/close', { ids })).toEqual({ closed: 1 });
  expect(await noticesOf(shop.cashier)).toEqual([]);

  await resolve('reject');
  expect(await noticesOf(shop.cashier)).toHaveLength(1);
});

test('a notice follows its employee to the phones of their new post', async () => {
  await overspend();
  const { cursor } = await shop.collector.get('/changes');
  const { id } = shop.cashier.employee;
  const { role, warehouseId } = shop.collector.employee;
  await shop.owner.patch(`/employees/${id}`, { role, warehouseId });
  expect(noticesIn(await shop.collector.get('/changes', { cursor }))).toMatchObject([
    { employeeId: id, state: 'held' },
  ]);
});

test('a notice holds no name or balance that the role may not see', async () => {
  await queue(shop.collector, '/payments', shop.payment('supplier', shop.supplier.id, 1000));
  const notices = await noticesOf(shop.collector);
  expect(notices).toMatchObject([{ reasons: ['forbidden'] }]);
  expect(JSON.stringify(notices)).not.toContain(shop.supplier.name);
  expect(notices[0]).not.toHaveProperty('details');
});

test('nor does it when the forbidden command also brings an id that is taken', async () => {
  const { contractId } = await shop.cashier.post(
    '/sales',
    shop.installmentSale(await shop.addCustomer())
  );
  const payment = shop.payment('contract', contractId, 1000);
  const { id } = await shop.cashier.post('/payments', payment);
  await queue(shop.storekeeper, '/payments', { ...payment, id });
  expect(JSON.stringify(await noticesOf(shop.storekeeper))).not.toContain('Anvar');
});

test.each([
  ['/sales', { lines: 'x', tenders: 5, change: [null], customerId: {} }],
  ['/payments', { kind: 'constructor', refId: ['x'], amount: {} }],
  ['/payments', { kind: 'contract', refId: 7, accountId: null }],
  ['/cash-ops', { type: null, amount: 'much' }],
])('an unreadable body for %s is read, fed and dismissed', async (path, body) => {
  const { reviewId } = await queue(shop.cashier, path, body);
  expect(await shop.owner.get(`/reviews/${reviewId}`)).toMatchObject({
    about: { title: 'unreadable' },
    subjects: [],
    clashes: [],
  });
  await shop.collector.get('/changes');
  await resolve('reject');
  expect(await noticesOf(shop.cashier)).toMatchObject([{ resolution: { action: 'reject' } }]);
});
