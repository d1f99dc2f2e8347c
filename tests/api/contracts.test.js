import { randomUUID } from 'node:crypto';

import { freshShop, invalid, line, refusal } from './shopFixture.js';

const shop = freshShop();
let customer;
beforeEach(async () => {
  customer = await shop.addCustomer();
});

const trySell = (terms, fields) =>
  shop.owner.try.post('/sales', { ...shop.installmentSale(customer, terms), ...fields });
const open = async (terms, fields) => (await trySell(terms, fields)).body.contractId;
const oneKettle = () => ({ lines: [line(shop.kettle, 1, 120_000)] });
const read = id => shop.owner.get(`/contracts/${id}`);
const pay = (id, amount, fields) =>
  shop.collector.try.post('/payments', shop.payment('contract', id, amount, fields));

test('an installment is refused whole when its terms, prices or customer are wrong', async () => {
  const { id: nameOnly } = await shop.addCustomer({ phone: null, address: '' });
  const refusals = [
    [await trySell({ months: 0 }), invalid('contract.months')],
    [await trySell({ months: 37 }), invalid('contract.months')],
    [await trySell({ startDate: '2027-02-30' }), invalid('contract.startDate')],
    [await trySell({ downPayment: 600_000 }), invalid('downPayment')],
    [await trySell({}, { contract: undefined }), invalid('contract')],
    [await trySell({}, { currency: 'USD' }), invalid('currency')],
    [await trySell({}, { customerId: undefined }), invalid('customerId')],
    [await trySell({}, { customerId: nameOnly }), invalid('customerId')],
    [await trySell({}, { lines: [line(shop.kettle, 5, 120_001)] }), refusal(409, 'price_changed')],
    [
      await trySell({}, { lines: [line(shop.kettle, 6, 120_000)] }),
      refusal(409, 'insufficient_stock'),
    ],
  ];
  for (const [answer, expected] of refusals) expect(answer).toMatchObject(expected);
  expect(await shop.list('/contracts')).toEqual([]);
  expect(await shop.list('/cash-ops')).toEqual([]);
});

test('a contract may bring its own id, once', async () => {
  const id = randomUUID();
  expect(await open({ id }, oneKettle())).toBe(id);
  expect(await trySell({ id }, oneKettle())).toMatchObject(refusal(409, 'duplicate'));
  expect((await read(await open({}, oneKettle()))).number).toBe(2);
});

test("every due date is counted from the start, on the month's last day if need be", async () => {
  const { schedule } = await read(await open({ startDate: '2027-12-31', months: 4 }));
  const dueDates = ['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30'];
  expect(schedule.map(item => item.dueDate)).toEqual(dueDates);
});

test('an item is overdue from the start of the day after it is due, in Tashkent', async () => {
  const id = await open({ startDate: '2027-02-10' });
  shop.clock.set('2027-03-10T18:59:59Z');
  expect((await read(id)).status).toBe('active');
  shop.clock.set('2027-03-10T19:00:00Z');
  expect(await read(id)).toMatchObject({ status: 'overdue', amountDue: 166_000 });
});

test('items of amount 0 count as paid', async () => {
  const id = await open({ downPayment: 598_000, startDate: '2027-01-01' });
  expect(await read(id)).toMatchObject({
    status: 'active',
    schedule: [{ status: 'paid' }, { status: 'paid' }, { amount: 2000, status: 'due' }],
  });
});

test('payments go to the oldest items first, stop at what is owed, and close it', async () => {
  const id = await open();
  await pay(id, 200_000, { note: 'At the door', location: 'Chilonzor' });
  expect(await read(id)).toMatchObject({
    schedule: [{ paid: 166_000, status: 'paid' }, { paid: 34_000, status: 'partial' }, { paid: 0 }],
    payments: [{ amount: 200_000, byName: 'Bekzod', note: 'At the door', location: 'Chilonzor' }],
  });
  expect(await pay(id, 300_001)).toMatchObject(refusal(409, 'overpayment', { owed: 300_000 }));
  await pay(id, 300_000);
  expect((await read(id)).status).toBe('closed');
  expect(await shop.balanceOf(shop.cashUzs)).toBe(600_000);
  expect(await shop.list('/cash-ops')).toHaveLength(3);
});

test('a dollar payment sends its rate, and within a cent settles exactly', async () => {
  const id = await open();
  await shop.owner.put('/company/rate', { usdRate: 12_650 });
  const accountId = shop.cashUsd.id;
  expect(await pay(id, 3953, { accountId })).toMatchObject(invalid('rate'));
  expect(await pay(id, 3953, { accountId, rate: 12_500 })).toMatchObject(
    refusal(409, 'rate_changed')
  );
  // 500,000 so'm are $39.5257.
  expect(await pay(id, 3954, { accountId, rate: 12_650 })).toMatchObject(
    refusal(409, 'overpayment')
  );
  const { body } = await pay(id, 3953, { accountId, rate: 12_650 });
  expect(body).toMatchObject({ amount: 3953, amountUzs: 500_000, rate: 12_650 });
  expect((await read(id)).status).toBe('closed');
});

test('the list filters by status and finds a number, a name in either script or a phone', async () => {
  const other = await shop.addCustomer({ name: 'Ғайрат Ўринов', phone: '+998 93 555 00 11' });
  await open({ startDate: '2027-01-20' }, oneKettle());
  await open({ startDate: '2026-12-01' }, { ...oneKettle(), customerId: other.id });
  await open({}, oneKettle());
  await pay(await open({}, oneKettle()), 20_000);
  const expected = [
    [{}, [4, 3, 2, 1]],
    [{ status: 'overdue', limit: 1 }, [2, 1]],
    [{ status: 'active' }, [3]],
    [{ status: 'closed' }, [4]],
    [{ status: 'cancelled' }, []],
    [{ q: "o'rinov g'ayr" }, [2]],
    [{ q: 'АНВАР', status: 'overdue' }, [1]],
    [{ q: '935550011' }, [2]],
    [{ q: '3' }, [3]],
    [{ q: '(' }, []],
  ];
  for (const [query, numbers] of expected) {
    const found = await shop.list('/contracts', query);
    expect([query, found.map(contract => contract.number)]).toEqual([query, numbers]);
  }
});
