import { randomUUID } from 'node:crypto';

import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();

const installment = customerId =>
  floor.make.sale({
    qty: 5,
    price: 120_000,
    payType: 'installment',
    customerId,
    contract: { id: randomUUID(), downPayment: 100_000, months: 3, startDate: '2027-02-08' },
  });

const FIGURES = {
  account: ['balance'],
  customer: ['name', 'phone', 'address', 'creditBalance'],
  supplier: ['balance'],
  day: ['total', 'count'],
  contract: [
    'customerId',
    'customer',
    'saleId',
    'total',
    'downPayment',
    'paid',
    'nextDueDate',
    'status',
  ],
};

const figuresOn = ({ shop }) =>
  Object.entries(FIGURES)
    .flatMap(([type, fields]) =>
      shop
        .all(type)
        .map(record => JSON.stringify([type, record.id, ...fields.map(field => record[field])]))
    )
    .sort();

it("tells the screens when a new day empties today's total", async () => {
  const phone = await floor.openPhone('ali');
  phone.disconnect();
  await phone.submit(floor.make.sale());
  await phone.sync();
  const shown = [phone.shop.todayTotal()];
  phone.shop.subscribe(() => shown.push(phone.shop.todayTotal()));
  floor.time = Date.parse('2027-03-09T19:01:00Z');
  await phone.sync();
  expect(shown).toEqual([100_000, 0]);
});

describe('pending commands', () => {
  it('show the very figures that the server then gives', async () => {
    const phone = await floor.openPhone('owner');
    const { make, cashUzs, cashUsd } = floor;
    const customer = make.customer();
    const customerId = customer.body.id;
    const sale = installment(customerId);
    const dollars = { accountId: cashUsd.id, rate: 12_500 };
    const withChange = {
      accountId: undefined,
      rate: 12_500,
      tenders: [{ accountId: cashUsd.id, amount: 10_000 }],
    };
    phone.disconnect();
    for (const command of [
      customer,
      sale,
      make.payment('contract', sale.body.contract.id, 2000, dollars),
      make.sale({ ...withChange, change: { accountId: cashUzs.id, amount: 1_150_000 } }),
      make.sale({ ...withChange, qty: 20, customerId }),
      make.payment('debt', customerId, 50_000),
      make.cashOp('income', 2_000_000),
      make.cashOp('transfer', 250_000, { toAccountId: cashUsd.id, rate: 12_500 }),
      make.cashOp('expense', 1000),
      make.cashOp('expense', 90_000_000),
      make.payment('supplier', floor.supplier.id, 3000),
    ]) {
      await phone.submit(command);
    }
    const whilePending = figuresOn(phone);
    expect(phone.shop.get('customer', customerId).creditBalance).toBe(700_000);
    expect(floor.kettlesOn(phone)).toBe(0);

    await phone.reconnect();
    expect(phone.pendingCount()).toBe(0);
    expect(figuresOn(phone)).toEqual(whilePending);
  });

  it("take an overdue contract off a collector's list, and reach the server once", async () => {
    const till = await floor.openPhone('ali');
    const customer = floor.make.customer();
    await till.submit(customer);
    const { record } = await till.submit(installment(customer.body.id));
    const phone = await floor.openPhone('collector');
    expect(phone.shop.overdueContracts()).toMatchObject([{ customer: { address: 'Chilonzor 1' } }]);

    phone.disconnect();
    await phone.submit(floor.make.payment('contract', record.contractId, 166_000));
    expect(phone.shop.get('contract', record.contractId)).toMatchObject({
      pending: true,
      status: 'active',
    });
    expect(phone.shop.overdueContracts()).toEqual([]);
    expect(phone.shop.get('account', floor.cashUzs.id)).not.toHaveProperty('balance');

    await phone.reconnect();
    const contract = await floor.standIn.call('GET', `/contracts/${record.contractId}`);
    expect([contract.status, contract.schedule[0].status, contract.paid]).toEqual([
      'active',
      'paid',
      166_000,
    ]);
  });
});
