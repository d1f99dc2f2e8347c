import { parkCart, removeLine, resumeCart } from '../../src/actions/cart.js';
import {
  currencySet,
  customerSet,
  paymentEdited,
  payTypeSet,
  qtySet,
} from '../../src/reducers/cart.js';
import { selectCartsUnsaved, selectParkedCarts } from '../../src/selectors/carts.js';
import { quickAmounts } from '../../src/till/paymentPlan.js';
import { createGate, until, withShopFloor } from '../sync/shopFloor.js';
import { KETTLE, openCounter } from './counter.js';
import storedCarts from './storedCarts.json';

const floor = withShopFloor();
const read = path => floor.standIn.call('GET', path);
const balanceOf = async ({ id }) => (await read(`/accounts/${id}`)).balance;
const tender = (account, amount) => ({ accountId: account.id, amount });
const serialStatus = async code => (await floor.list('/serials', { code }))[0].status;
const untilStatus = async (code, status) => {
  for (let tries = 0; tries < 1000 && (await serialStatus(code)) !== status; tries += 1) {
    await new Promise(resolve => setImmediate(resolve));
  }
  expect(await serialStatus(code)).toBe(status);
};

describe('paying', () => {
  test('200,000 handed over for 100,000 gives change, and the account gains 100,000', async () => {
    const till = await openCounter(floor);
    till.scan(KETTLE);
    till.edit(paymentEdited({ tenders: [tender(floor.cashUzs, 200_000)] }));
    expect((await till.complete()).change).toMatchObject({ amount: 100_000, currency: 'UZS' });
    expect(await balanceOf(floor.cashUzs)).toBe(100_000);
  });

  test('change for dollars is in so’m', async () => {
    const till = await openCounter(floor);
    till.scan(KETTLE);
    till.edit(paymentEdited({ tenders: [tender(floor.cashUsd, 1000)] }));
    await till.complete();
    expect([await balanceOf(floor.cashUsd), await balanceOf(floor.cashUzs)]).toEqual([
      1000, -25_000,
    ]);
  });

  test('a split payment leaves its remainder on credit, once there is a customer', async () => {
    const { id } = await floor.standIn.call('POST', '/customers', { name: 'Olim' });
    const till = await openCounter(floor);
    till.scan('S1');
    till.edit(
      paymentEdited({ tenders: [tender(floor.cashUsd, 10_000), tender(floor.cashUzs, 1_000_000)] })
    );
    await expect(till.complete()).rejects.toMatchObject({ code: 'customer_needed' });
    till.edit(customerSet(id));
    expect(await till.complete()).toMatchObject({ payType: 'credit', credit: 250_000 });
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

  test('the last account is preselected, for each currency', async () => {
    const card = await floor.standIn.call('POST', '/accounts', {
      name: 'Terminal',
      currency: 'UZS',
    });
    const till = await openCounter(floor);
    till.scan(KETTLE);
    till.edit(paymentEdited({ tenders: [tender(card, null)] }));
    await till.complete();
    await till.restart();
    till.scan(KETTLE);
    expect(till.plan().tenders[0].account.id).toBe(card.id);
    till.edit(currencySet('USD'));
    expect(till.plan().tenders[0].account.id).toBe(floor.cashUsd.id);
  });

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
    till.edit(paymentEdited({ tenders: [tender(floor.cashUsd, 25_000)] }));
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
});

describe('serials', () => {
  test('S1, S2, S1 is two lines, and either IMEI is the same unit', async () => {
    const line = { productId: floor.handset.id, qty: 1, cost: 2_000_000, markupPct: 25 };
    await floor.standIn.call('POST', '/batches', {
      supplierId: floor.supplier.id,
      rate: 12_500,
      warehouseId: floor.warehouse.id,
      lines: [{ ...line, serials: [[' rf8n12abc \n', '356938035643809']] }],
    });
    const till = await openCounter(floor);
    for (const code of ['S1', 's2', 'RF8N12ABC']) till.scan(code);
    expect(() => till.scan('S1')).toThrow('in this cart');
    expect(() => till.scan('356938035643809')).toThrow('in this cart');
    expect(till.cart().lines).toHaveLength(3);
  });

  test('a serial is reserved while its line lasts, and an undo takes it again', async () => {
    const till = await openCounter(floor);
    till.scan('S1');
    await untilStatus('S1', 'reserved');
    const undo = till.phone.dispatch(removeLine(till.cart().lines[0].id));
    await untilStatus('S1', 'in_stock');
    till.phone.dispatch(undo);
    await untilStatus('S1', 'reserved');
  });

  test('the second till to scan a serial has its line marked, and later is refused at once', async () => {
    const [first, second] = [await openCounter(floor), await openCounter(floor, 'bek')];
    first.scan('S1');
    await untilStatus('S1', 'reserved');
    second.scan('S1');
    await until(() => second.review().blockedRow);
    await expect(second.complete()).rejects.toMatchObject({ details: { status: 'reserved' } });
    second.phone.dispatch(removeLine(second.cart().lines[0].id));
    await second.phone.sync();
    expect(() => second.scan('S1')).toThrow('reserved');
    expect(await serialStatus('S1')).toBe('reserved');
  });

  test('a serial sold offline is "already sold" after a restart', async () => {
    const till = await openCounter(floor);
    till.phone.disconnect();
    till.scan('S1');
    await till.complete();
    await till.restart();
    expect(() => till.scan('S1')).toThrow('already sold');
    expect(till.cart().lines).toEqual([]);
  });

  test('a serial on its way, or in another warehouse, says so', async () => {
    const branch = await floor.standIn.call('POST', '/warehouses', { name: 'Yunusobod' });
    await floor.standIn.call('PATCH', `/employees/${floor.ali.id}`, {
      warehouseId: floor.warehouse.id,
    });
    const [{ id }] = await floor.list('/serials', { code: 'S1' });
    const lines = [{ productId: floor.handset.id, qty: 1, serialIds: [id] }];
    const transfer = await floor.standIn.call('POST', '/transfers', {
      fromWh: floor.warehouse.id,
      toWh: branch.id,
      lines,
    });
    const till = await openCounter(floor);
    expect(() => till.scan('S1')).toThrow('in transit');
    await floor.standIn.call('POST', `/transfers/${transfer.id}/accept`, {});
    await till.phone.sync();
    expect(() => till.scan('S1')).toThrow('is in Yunusobod');
  });
});

describe('stored carts', () => {
  test('the cart in hand and the parked ones survive a restart', async () => {
    const till = await openCounter(floor);
    till.scan('S1');
    const parkedId = till.cart().clientId;
    till.phone.dispatch(parkCart());
    till.scan(KETTLE);
    await till.restart();
    expect(till.review().total).toBe(100_000);
    expect(() => till.scan('S1')).toThrow('parked');
    till.phone.dispatch(resumeCart(parkedId));
    expect(till.review().total).toBe(2_500_000);
    expect(till.phone.select(selectParkedCarts)).toMatchObject([{ lines: [{ name: 'Kettle' }] }]);
  });

  test('a sold cart never comes back, even if its clearing was not stored', async () => {
    const till = await openCounter(floor);
    till.phone.disconnect();
    till.scan(KETTLE);
    await till.restart();
    till.phone.controls.failing.add('carts');
    await till.complete();
    await until(() => till.phone.select(selectCartsUnsaved));
    await till.restart();
    expect(till.cart().lines).toEqual([]);
    expect(till.phone.pendingCount()).toBe(1);
  });

  test('when the queue cannot be written there is no sale, and the cart stays', async () => {
    const till = await openCounter(floor);
    till.scan(KETTLE);
    till.phone.controls.failing.add('outbox');
    await expect(till.complete()).rejects.toMatchObject({ code: 'storage_failed' });
    expect(till.cart().lines).toHaveLength(1);
    expect(await floor.list('/sales')).toEqual([]);
  });

  const restartOn = async stored => {
    const till = await openCounter(floor);
    const storage = till.phone.controls.stored('carts');
    await until(() => storage.size > 0);
    const [key] = storage.keys();
    storage.set(key, JSON.stringify(stored));
    await till.restart();
    return { till, readBack: () => JSON.parse(storage.get(key)) };
  };

  test('format 1 opens whole', async () => {
    const { till, readBack } = await restartOn(storedCarts);
    expect(till.review().total).toBe(2_565_000);
    expect(readBack()).toEqual(storedCarts);
  });

  test('a newer format is left untouched while the till goes on', async () => {
    const { till, readBack } = await restartOn({ format: 2 });
    till.scan(KETTLE);
    await till.restart();
    expect(till.phone.select(selectCartsUnsaved)).toBe(true);
    expect(readBack()).toEqual({ format: 2 });
  });
});
