import { readScan } from '../../domain/codes.js';
import { sendWrite } from '../../src/actions/commands.js';
import { selectIsOnline } from '../../src/selectors/sync.js';
import { createGate, until, withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const salesSent = () =>
  floor.standIn.requests.filter(({ path, method }) => path === '/sales' && method === 'POST');
const balanceOf = async ({ id }) => (await floor.standIn.call('GET', `/accounts/${id}`)).balance;

describe('completing with the server in reach', () => {
  it('makes one sale of two taps while the server is slow', async () => {
    const phone = await floor.openPhone('ali');
    const gate = createGate();
    floor.standIn.set({ delay: gate.promise });
    const sale = floor.make.sale();
    const taps = Promise.all([phone.submit(sale), phone.submit(sale)]);
    await until(() => salesSent().length > 0);
    gate.open();

    const [first, second] = await taps;
    expect(first).toMatchObject({ status: 'posted', record: { number: 1 } });
    expect(second).toEqual(first);
    await phone.sync();
    expect(await phone.submit(sale)).toEqual(first);
    expect(salesSent()).toHaveLength(1);
    expect(await floor.list('/movements', { type: 'sale' })).toHaveLength(1);
    expect(await floor.list('/cash-ops')).toHaveLength(1);
  });

  it('stores a command before it sends it', async () => {
    const phone = await floor.openPhone('ali');
    const storedWhenSent = [];
    floor.standIn.set({
      delay: ({ path }) =>
        void (path === '/sales' && storedWhenSent.push(...phone.controls.stored('outbox').keys())),
    });
    const sale = floor.make.sale();
    await phone.submit(sale);
    expect(storedWhenSent).toEqual([`open/${sale.body.clientId}`]);
  });

  it('shows no success and sends nothing if the queue cannot be written', async () => {
    const phone = await floor.openPhone('ali');
    phone.controls.failing.add('outbox');
    await expect(phone.submit(floor.make.sale())).rejects.toMatchObject({ code: 'storage_failed' });
    expect([salesSent(), phone.pendingCount(), floor.kettlesOn(phone)]).toEqual([[], 0, 5]);
  });

  it('keeps nothing of a refusal, and takes the same cart again once it is mended', async () => {
    const phone = await floor.openPhone('ali');
    const sale = floor.make.sale({ qty: 6 });
    await expect(phone.submit(sale)).rejects.toMatchObject({
      code: 'insufficient_stock',
      message: 'Insufficient stock: 5 left',
    });
    await phone.restart();
    expect([phone.pendingCount(), floor.kettlesOn(phone)]).toEqual([0, 5]);

    const mended = floor.make.sale({ clientId: sale.body.clientId });
    expect(await phone.submit(mended)).toMatchObject({ status: 'posted' });
  });

  it('does not wait behind a pull', async () => {
    const phone = await floor.openPhone('ali');
    const gate = createGate();
    floor.standIn.set({ delay: ({ path }) => (path === '/changes' ? gate.promise : 0) });
    const syncing = phone.sync();
    expect(await phone.submit(floor.make.sale())).toMatchObject({ status: 'posted' });
    expect(floor.kettlesOn(phone)).toBe(4);
    gate.open();
    await syncing;
  });

  it('sends a sale after the customer made just before it', async () => {
    const phone = await floor.openPhone('ali');
    const customer = floor.make.customer();
    const sale = floor.make.sale({ payType: 'credit', customerId: customer.body.id });
    const results = await Promise.all([phone.submit(customer), phone.submit(sale)]);
    expect(results.map(({ status }) => status)).toEqual(['posted', 'posted']);
  });

  it('stops waiting for an answer when the network goes', async () => {
    const phone = await floor.openPhone('ali');
    floor.standIn.set({ delay: createGate().promise });
    const result = phone.submit(floor.make.sale());
    await until(() => salesSent().length > 0);
    phone.disconnect();
    expect(await result).toEqual({ status: 'queued' });
  });

  it('resolves any other write once the copy shows it, and says when it cannot be made', async () => {
    const phone = await floor.openPhone('owner');
    await phone.dispatch(sendWrite('PATCH', `/products/${floor.kettle.id}`, { name: 'Choynak' }));
    expect(phone.shop.searchProducts('чойнак', 5)).toMatchObject([{ id: floor.kettle.id }]);

    phone.disconnect();
    const write = phone.dispatch(sendWrite('PUT', '/company/rate', { usdRate: 12_600 }));
    await expect(write).rejects.toMatchObject({ code: 'offline' });
  });
});

describe('completing with no answer', () => {
  it('sends a pending sale once when reconnect, foreground and a tap come together', async () => {
    const phone = await floor.openPhone('ali');
    phone.disconnect();
    expect(await phone.submit(floor.make.sale())).toEqual({ status: 'queued' });
    expect([phone.select(selectIsOnline), phone.pendingCount()]).toEqual([false, 1]);

    await Promise.all([phone.reconnect(), phone.controls.setForeground(true), phone.sync()]);
    expect(salesSent()).toHaveLength(1);
    expect([phone.select(selectIsOnline), phone.pendingCount()]).toEqual([true, 0]);
  });

  it('gets the first answer for the last Kettle when that answer was lost', async () => {
    const phone = await floor.openPhone('ali');
    await phone.submit(floor.make.sale({ qty: 4 }));
    floor.standIn.set({ loseAnswers: true });
    const sale = floor.make.sale();
    expect(await phone.submit(sale)).toEqual({ status: 'queued' });
    floor.standIn.set({ loseAnswers: false });
    await phone.sync();

    expect(await phone.submit(sale)).toMatchObject({ record: { number: 2, flags: [] } });
    expect(await floor.list('/sales')).toHaveLength(2);
    expect(await floor.list('/reviews')).toEqual([]);
  });

  it('shows 4 Kettles at every moment when a pull arrives before the replay', async () => {
    const phone = await floor.openPhone('ali');
    floor.standIn.set({ loseAnswers: true });
    await phone.submit(floor.make.sale());
    const shown = new Set();
    const look = () => shown.add(`${floor.kettlesOn(phone)} ${phone.shop.todayTotal()}`);
    look();
    const unsubscribe = phone.shop.subscribe(look);
    await phone.sync();
    expect(phone.shop.get('day', '2027-03-09').pending).toBeUndefined();
    unsubscribe();

    await phone.restart();
    look();
    phone.shop.subscribe(look);
    floor.standIn.set({ loseAnswers: false });
    await phone.sync();
    expect([...shown]).toEqual(['4 100000']);
  });

  it('posts the sales on both sides of an expense that waits in review', async () => {
    const phone = await floor.openPhone('ali');
    phone.disconnect();
    for (const command of [
      floor.make.sale(),
      floor.make.cashOp('expense', 150_000),
      floor.make.sale(),
    ]) {
      await phone.submit(command);
    }
    await phone.reconnect();
    expect(await floor.list('/sales')).toHaveLength(2);
    expect(await floor.list('/reviews')).toMatchObject([
      { state: 'held', reasons: ['insufficient_balance'] },
    ]);
    expect(phone.shop.get('account', floor.cashUzs.id).balance).toBe(200_000);
  });

  it('brings a new customer, their credit and a repayment through a restart', async () => {
    const phone = await floor.openPhone('ali');
    phone.disconnect();
    const customer = floor.make.customer();
    const customerId = customer.body.id;
    await phone.submit(customer);
    await phone.submit(floor.make.sale({ qty: 3, payType: 'credit', customerId }));
    await phone.submit(floor.make.payment('debt', customerId, 100_000));
    await phone.restart();
    expect(phone.shop.searchCustomers('gayrat', 5)).toMatchObject([
      { creditBalance: 200_000, pending: true },
    ]);
    expect(phone.shop.customerByPhone('+998901234567').id).toBe(customerId);

    await phone.reconnect();
    expect(await floor.list('/customers')).toMatchObject([{ creditBalance: 200_000 }]);
    expect(await balanceOf(floor.cashUzs)).toBe(100_000);
    expect(phone.shop.all('customer')).toHaveLength(1);
  });

  it("keeps a sale's own price, rate and time when the owner changes them", async () => {
    const phone = await floor.openPhone('ali');
    phone.disconnect();
    await phone.submit(floor.make.dollarSale(800));
    floor.time += 60_000;
    await floor.standIn.call('PUT', '/company/rate', { usdRate: 12_700 });
    await floor.standIn.call('PATCH', `/products/${floor.kettle.id}`, { salePrice: 110_000 });
    await phone.reconnect();
    expect(await floor.list('/sales')).toMatchObject([
      { total: 800, rate: 12_500, at: '2027-03-09T06:00:00.000Z', flags: [] },
    ]);
  });

  it("finds two offline phones' receipts by their references", async () => {
    for (const [login, reference] of [
      ['ali', 'A234567'],
      ['bek', 'B234567'],
    ]) {
      const phone = await floor.openPhone(login);
      phone.disconnect();
      await phone.submit(floor.make.sale({ reference }));
      await phone.reconnect();
      expect(await floor.list('/sales', { q: reference })).toMatchObject([{ sellerName: login }]);
    }
  });

  it('knows after a restart that a serial is already sold', async () => {
    const phone = await floor.openPhone('ali');
    phone.disconnect();
    await phone.submit(floor.make.serialSale(phone.shop.findCode(readScan('S1')).serial.id));
    await phone.restart();
    expect(phone.shop.findCode(readScan('s1')).serial).toMatchObject({
      status: 'sold',
      pending: true,
    });
  });

  it('leaves a serial with its first buyer when the owner rejects the second sale', async () => {
    const tills = [await floor.openPhone('ali'), await floor.openPhone('bek')];
    const serialId = tills[0].shop.findCode(readScan('S1')).serial.id;
    const shown = new Set();
    for (const till of tills) {
      till.disconnect();
      await till.submit(floor.make.serialSale(serialId));
      till.shop.subscribe(() => shown.add(till.shop.stock(floor.handset.id, floor.warehouse.id)));
    }
    for (const till of tills) await till.reconnect();

    const owner = await floor.openPhone('owner');
    const [review] = owner.shop.all('review');
    expect(review.reasons).toEqual(['serial_unavailable']);
    await owner.dispatch(
      sendWrite('POST', `/reviews/${review.id}/resolve`, { action: 'reject', note: 'Sold twice' })
    );
    await Promise.all(tills.map(till => till.sync()));

    expect(owner.shop.all('review')).toEqual([]);
    expect([...shown]).toEqual([2]);
    expect(tills[1].shop.get('serial', serialId).status).toBe('sold');
    expect(await floor.list('/sales')).toMatchObject([
      { sellerName: 'bek', status: 'voided' },
      { sellerName: 'ali', status: 'done' },
    ]);
  });
});
