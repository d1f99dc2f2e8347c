import { randomUUID } from 'node:crypto';

import { PASSWORD } from '../support/apiClient.js';
import { freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
const once = body => ({ clientId: randomUUID(), ...body });
const together = (count, call) => Promise.all(Array.from({ length: count }, (_, n) => call(n)));

test('a write needs a clientId', async () => {
  const { owner, branch } = shop;
  expect(await owner.try.post('/sales', shop.sale({ clientId: undefined }))).toMatchObject(
    invalid('clientId')
  );
  expect(await owner.try.delete(`/warehouses/${branch.id}`, { clientId: '1' })).toMatchObject(
    invalid('clientId')
  );
});

test('twenty repeats that arrive together make one sale, movement and cash operation', async () => {
  const sale = once(shop.sale());
  const answers = await together(20, () => shop.cashier.try.post('/sales', sale));
  expect(new Set(answers.map(({ status, body }) => JSON.stringify([status, body]))).size).toBe(1);
  expect(answers[0]).toMatchObject({ status: 201, body: { number: 1 } });
  expect(await shop.list('/movements', { type: 'sale' })).toHaveLength(1);
  expect(await shop.list('/cash-ops')).toHaveLength(1);
});

test('twenty tills racing for five Kettles sell five, numbered with no gaps', async () => {
  const lines = [line(shop.cable, 0.1), line(shop.kettle)];
  const answers = await together(20, () => shop.cashier.try.post('/sales', shop.sale({ lines })));
  const numbers = answers.filter(({ status }) => status === 201).map(({ body }) => body.number);
  expect(numbers.sort()).toEqual([1, 2, 3, 4, 5]);
  expect(answers.filter(({ status }) => status === 409)).toHaveLength(15);
  expect(await shop.stockOf(shop.cable)).toBe(9.5);
  expect(await shop.balanceOf(shop.cashUzs)).toBe(501_500);
});

test('a refusal that had begun to write leaves nothing in a commit that others share', async () => {
  const spoiled = shop.sale({ lines: [shop.phoneLine('S1'), line(shop.kettle, 6)] });
  const answers = await together(6, n =>
    shop.cashier.try.post('/sales', n % 2 ? spoiled : shop.sale())
  );
  expect(answers.map(({ status }) => status)).toEqual([201, 409, 201, 409, 201, 409]);
  expect((await shop.serial('S1')).status).toBe('in_stock');
});

test('the last Kettles, replayed after a lost answer, get the first answer and no flag', async () => {
  const sale = once(shop.sale({ lines: [line(shop.kettle, 5)] }));
  const first = await shop.cashier.post('/sales', sale);
  await shop.owner.patch(`/employees/${shop.cashier.employee.id}`, { role: 'collector' });
  const reordered = Object.fromEntries(Object.entries(shop.queued(sale, 5000)).reverse());
  expect(await shop.cashier.post('/sales', reordered)).toEqual(first);
  expect(await shop.list('/reviews')).toEqual([]);
});

test('a clientId with other content, for another route or for another record, is refused', async () => {
  const sale = once(shop.sale());
  const { clientId } = sale;
  await shop.owner.post('/sales', sale);
  const rename = once({ name: 'Yard' });
  await shop.owner.patch(`/warehouses/${shop.branch.id}`, rename);
  const answers = [
    await shop.owner.try.post('/sales', { ...sale, lines: [line(shop.kettle, 2)] }),
    await shop.owner.try.post('/sales', shop.queued({ ...sale, accountId: shop.cardUzs.id })),
    await shop.owner.try.post('/cash-ops', shop.cashOp('income', 1, { clientId })),
    await shop.owner.try.patch(`/warehouses/${shop.warehouse.id}`, rename),
  ];
  for (const answer of answers) expect(answer).toMatchObject(refusal(409, 'client_id_reused'));
  expect(await shop.stockOf(shop.kettle)).toBe(4);
});

test('a refused write does not use up its clientId', async () => {
  const sale = once(shop.sale({ lines: [line(shop.kettle, 6)] }));
  expect((await shop.cashier.try.post('/sales', sale)).status).toBe(409);
  expect(
    (await shop.cashier.try.post('/sales', { ...sale, lines: [line(shop.kettle)] })).status
  ).toBe(201);
});

test('a repeated edit or delete answers as it first did, and changes nothing', async () => {
  const setRate = once({ usdRate: 12_600 });
  const first = await shop.owner.put('/company/rate', setRate);
  await shop.owner.put('/company/rate', { usdRate: 12_700.55 });
  expect(await shop.owner.put('/company/rate', setRate)).toEqual(first);
  expect(await shop.owner.get('/company')).toMatchObject({
    usdRate: 12_700.55,
    rateDate: '2027-03-10',
  });

  const deletion = [`/warehouses/${shop.branch.id}`, once({})];
  expect(await shop.owner.delete(...deletion)).toEqual(await shop.owner.delete(...deletion));
});

test("a new employee's password counts as content", async () => {
  const hire = once({ name: 'Olim', role: 'cashier', login: 'olim', password: PASSWORD });
  expect(await shop.owner.post('/employees', hire)).toEqual(
    await shop.owner.post('/employees', hire)
  );
  expect(
    await shop.owner.try.post('/employees', { ...hire, password: 'another one' })
  ).toMatchObject(refusal(409, 'client_id_reused'));
});

test("a clientId seen in the feed does not fetch another employee's record", async () => {
  const setting = once({ biometricEnabled: true });
  await shop.owner.patch('/employees/me', setting);
  expect(await shop.cashier.try.patch('/employees/me', setting)).toMatchObject(
    refusal(409, 'client_id_reused')
  );
});
