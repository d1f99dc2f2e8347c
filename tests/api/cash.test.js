import { randomUUID } from 'node:crypto';

import { freshShop, invalid, refusal } from './shopFixture.js';

const shop = freshShop();
const record = (client, ...operation) => client.try.post('/cash-ops', shop.cashOp(...operation));
const paySupplier = (client, amount, fields) =>
  client.try.post('/payments', shop.payment('supplier', shop.supplier.id, amount, fields));

test('an account starts at 0, and its currency never changes', async () => {
  const account = await shop.owner.post('/accounts', { name: 'Safe', currency: 'UZS', balance: 9 });
  expect(account.balance).toBe(0);
  const change = fields => shop.owner.try.patch(`/accounts/${account.id}`, fields);
  expect(await change({ currency: 'USD' })).toMatchObject(invalid('currency'));
  expect((await change({ name: 'Big safe', balance: 9 })).body).toEqual({
    ...account,
    name: 'Big safe',
  });
});

test("an overdraft is the owner's alone, explicit and logged", async () => {
  const allowed = { allowOverdraft: true };
  expect(await record(shop.owner, 'expense', 1)).toMatchObject(
    refusal(409, 'insufficient_balance')
  );
  expect(await record(shop.cashier, 'expense', 1, allowed)).toMatchObject(
    refusal(403, 'forbidden')
  );
  await record(shop.owner, 'expense', 60_000, allowed);
  expect(await shop.list('/cash-ops')).toMatchObject([
    { type: 'expense', amount: 60_000, delta: -60_000, overdraftBy: shop.owner.employee.id },
  ]);
  expect(await shop.balanceOf(shop.cashUzs)).toBe(-60_000);
});

test('a transfer is a row in each account, converted at the rate that it sends', async () => {
  await record(shop.cashier, 'income', 100_000);
  const toAccountId = shop.cashUsd.id;
  const transfer = (amount, fields) => record(shop.cashier, 'transfer', amount, fields);
  expect(await transfer(1000, {})).toMatchObject(invalid('toAccountId'));
  expect(await transfer(1000, { toAccountId: shop.cashUzs.id })).toMatchObject(
    invalid('toAccountId')
  );
  expect(await transfer(1000, { toAccountId })).toMatchObject(invalid('rate'));
  expect(await transfer(1000, { toAccountId, rate: 12_000 })).toMatchObject(
    refusal(409, 'rate_changed')
  );
  expect(await transfer(10, { toAccountId, rate: 12_500 })).toMatchObject(invalid('amount'));
  expect((await transfer(100_001, { toAccountId, rate: 12_500 })).status).toBe(409);

  await transfer(50_063, { toAccountId, rate: 12_500 });
  await transfer(900, { toAccountId: shop.cardUzs.id });
  expect(await shop.list('/cash-ops', { accountId: toAccountId })).toMatchObject([
    { type: 'transfer', delta: 401, rate: 12_500, fromAccountId: shop.cashUzs.id },
  ]);
  expect(await shop.balanceOf(shop.cashUzs)).toBe(49_037);
  expect(await shop.balanceOf(shop.cardUzs)).toBe(900);
});

test.each([0, -5, 1.5, '100', 1e13 + 1])('an amount of %p is refused', async amount => {
  expect(await record(shop.owner, 'income', amount)).toMatchObject(invalid('amount'));
});

test('an operation may bring its own id, once', async () => {
  const id = randomUUID();
  expect((await record(shop.cashier, 'income', 5, { id })).body.id).toBe(id);
  expect(await record(shop.cashier, 'income', 5, { id })).toMatchObject(refusal(409, 'duplicate'));
});

test('only the owner pays a supplier, within the account and what is owed', async () => {
  await record(shop.owner, 'income', 500_000);
  for (const client of [shop.cashier, shop.storekeeper, shop.collector]) {
    expect(await paySupplier(client, 1000)).toMatchObject(refusal(403, 'forbidden'));
  }
  expect(await paySupplier(shop.owner, 500_001)).toMatchObject(
    refusal(409, 'insufficient_balance')
  );
  expect(await paySupplier(shop.owner, 6_424_001, { allowOverdraft: true })).toMatchObject(
    refusal(409, 'overpayment', { owed: 6_424_000 })
  );
  await paySupplier(shop.owner, 424_000);
  await paySupplier(shop.owner, 1_000_000, { allowOverdraft: true });
  expect((await shop.storekeeper.get(`/suppliers/${shop.supplier.id}`)).balance).toBe(5_000_000);
  expect(await shop.balanceOf(shop.cashUzs)).toBe(-924_000);
});

test('each role lists only the kinds of payment that are its business', async () => {
  const customer = await shop.addCustomer();
  await shop.cashier.post('/sales', shop.creditSale(customer));
  const repayment = shop.payment('debt', customer.id, 5000);
  expect((await shop.collector.try.post('/payments', repayment)).status).toBe(403);
  await shop.cashier.post('/payments', repayment);
  await paySupplier(shop.owner, 5000);
  const kinds = async role => (await shop[role].get('/payments')).items.map(({ kind }) => kind);
  expect(await kinds('owner')).toEqual(['supplier', 'debt']);
  expect(await kinds('cashier')).toEqual(['debt']);
  expect(await kinds('storekeeper')).toEqual(['supplier']);
  expect(await kinds('collector')).toEqual([]);
  expect((await shop.cashier.try.get('/payments', { kind: 'supplier' })).status).toBe(403);
});
