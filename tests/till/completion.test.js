import { customerSet, payTypeSet, qtySet } from '../../src/reducers/cart.js';
import { drawerChosen } from '../../src/reducers/drawers.js';
import { ON_CREDIT, quickAmounts } from '../../src/till/paymentPlan.js';
import { createGate, withShopFloor } from '../sync/shopFloor.js';
import { KETTLE, openCounter } from './counter.js';

const floor = withShopFloor();
const read = path => floor.standIn.call('GET', path);
const balanceOf = async ({ id }) => (await read(`/accounts/${id}`)).balance;

test('200,000 handed over for 100,000 gives change, and the account gains 100,000', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  till.tender({ UZS: 200_000 });
  expect((await till.complete()).change).toMatchObject({ amount: 100_000, currency: 'UZS' });
  expect(await balanceOf(floor.cashUzs)).toBe(100_000);
});

test('change for dollars is in so’m', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  till.tender({ USD: 1000 });
  await till.complete();
  expect([await balanceOf(floor.cashUsd), await balanceOf(floor.cashUzs)]).toEqual([1000, -25_000]);
});

test('a split payment leaves its remainder on credit, once there is a customer', async () => {
  const { id } = await floor.standIn.call('POST', '/customers', { name: 'Olim' });
  const till = await openCounter(floor);
  till.scan('S1');
  till.tender({ USD: 10_000, UZS: 1_000_000 });
  await expect(till.complete()).rejects.toMatchObject({ code: 'unpaid' });
  await expect(till.complete(ON_CREDIT)).rejects.toMatchObject({ code: 'customer_needed' });
  till.edit(customerSet(id));
  expect(till.doubts(ON_CREDIT)).toEqual(['shortPayment']);
  expect(await till.complete(ON_CREDIT)).toMatchObject({ payType: 'credit', credit: 250_000 });
  expect((await read(`/customers/${id}`)).creditBalance).toBe(250_000);
});

test('an installment needs the customer’s phone and address', async () => {
  const { id } = await floor.standIn.call('POST', '/customers', {
    name: 'Olim',
    phone: '901234567',
  });
  const till = await openCounter(floor);
  till.scan(KETTLE);
  till.edit(payTypeSet('installment'));
  till.edit(customerSet(id));
  await expect(till.complete()).rejects.toMatchObject({ code: 'contacts_needed' });
});

test('of several drawers the phone uses the one that was chosen, also after a restart', async () => {
  const second = await floor.standIn.call('POST', '/accounts', { name: 'Till 2', currency: 'UZS' });
  const till = await openCounter(floor);
  till.scan(KETTLE);
  await expect(till.complete()).rejects.toMatchObject({ code: 'unpaid' });
  till.phone.dispatch(drawerChosen(second.id));
  await till.restart();
  expect(till.plan().rests.map(({ way }) => way.account.name)).toEqual([
    'Till 2',
    'Card-UZS',
    'Cash-USD',
  ]);
  await till.complete();
  expect([await balanceOf(second), await balanceOf(floor.cashUzs)]).toEqual([100_000, 0]);
});

test('a card takes no more than is due', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  till.tender({ [floor.cardUzs.id]: 100_001 });
  await expect(till.complete()).rejects.toMatchObject({ details: { reason: 'cashlessOverDue' } });
});

test('an amount for an account that has gone stops the sale, and is not moved to another', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  till.tender({ [floor.cardUzs.id]: 60_000 });
  await floor.standIn.call('DELETE', `/accounts/${floor.cardUzs.id}`);
  await till.phone.sync();
  await expect(till.complete()).rejects.toMatchObject({ code: 'tender_lost' });
});

test.each([4780000123454, 4780000555552])(
  'the barcode %d is not taken as money handed over',
  async code => {
    const till = await openCounter(floor);
    till.scan(KETTLE);
    till.tender({ UZS: code });
    await expect(till.complete()).rejects.toMatchObject({ code: 'scanned_amount' });
  }
);

test('quick amounts are the next round sums', () => {
  expect(quickAmounts(137_000, 'UZS')).toEqual([140_000, 150_000, 200_000]);
  expect(quickAmounts(1600, 'USD')).toEqual([2000, 5000, 10_000]);
});

test('two taps make one sale, and the cart cannot change meanwhile', async () => {
  const till = await openCounter(floor);
  const gate = createGate();
  till.scan(KETTLE);
  floor.standIn.set({ delay: gate.promise });
  const taps = Promise.all([till.complete(), till.complete()]);
  expect(() => till.scan(KETTLE)).toThrow('being saved');
  gate.open();
  expect(await taps).toMatchObject([{ number: 1 }, null]);
  expect(await floor.list('/sales')).toHaveLength(1);
  expect(till.cart().lines).toEqual([]);
});

test('the server’s refusal points at the line and keeps the cart', async () => {
  const [till, other] = [await openCounter(floor), await openCounter(floor, 'bek')];
  till.scan('S1');
  till.scan(KETTLE);
  till.edit(qtySet({ lineId: floor.kettle.id, qty: 5 }));
  other.scan(KETTLE);
  await other.complete();
  await expect(till.complete()).rejects.toThrow('Insufficient stock: 4 left');
  expect(till.cart()).toMatchObject({
    refusal: { lineId: floor.kettle.id },
    lines: [{}, { qty: 5 }],
  });
  till.edit(qtySet({ lineId: floor.kettle.id, qty: 4 }));
  expect((await till.complete()).number).toBe(2);
});

test('an offline receipt has the figures that the server later records', async () => {
  const till = await openCounter(floor);
  till.phone.disconnect();
  till.scan('S1');
  till.tender({ USD: 25_000 });
  const { id, reference, lines, total, tenders, change, credit } = await till.complete();
  await till.phone.reconnect();
  expect(await read(`/sales/${id}`)).toMatchObject({
    reference,
    lines,
    total,
    tenders,
    change,
    credit,
  });
  expect(change.amount).toBe(625_000);
});
