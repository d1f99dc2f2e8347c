import { randomUUID } from 'node:crypto';

import { HISTORY } from '../../domain/history.js';
import { totalOfSales } from '../../domain/salesTotals.js';
import { sendWrite } from '../../src/actions/commands.js';
import { signOut } from '../../src/actions/session.js';
import { HISTORY_PATHS, joinLists, splitList } from '../../src/database/historyLists.js';
import { PASSWORD } from '../support/testServer.js';
import { createGate, until, withShopFloor } from './shopFloor.js';

const floor = withShopFloor();

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const PASSPORT = 'AA1234567';

const write = (phone, method, path, body) => phone.dispatch(sendWrite(method, path, body));
const ask = async (phone, path, query) =>
  (await phone.store.services.engine.read(path, query)).data;

const recentOn = async (phone, type) => {
  await until(() => phone.shop.hasRead(type));
  return phone.shop.recent(type);
};

const submitLater = async (phone, command, after = MINUTE) => {
  floor.time += after;
  await phone.submit(command);
  await phone.sync();
  return command.body.id;
};

const sell = (phone, fields, after) => submitLater(phone, floor.make.sale(fields), after);

const soldOn = ({ shop }) => totalOfSales(shop.recent('sale'), shop.all('account')).sold;
const storedHistory = (phone, type) =>
  [...phone.controls.stored('copy').keys()].filter(key => key.startsWith(`history/${type}/`));

/** A list and its totals, put together as the history page does. */
const listOn = async (phone, type, filter) => {
  await recentOn(phone, type);
  const { recent, olderFilter } = splitList(phone.shop, type, filter);
  const older = olderFilter ? (await ask(phone, HISTORY_PATHS[type], olderFilter)).items : [];
  const sums = type === 'sale' && olderFilter && (await ask(phone, '/sales/totals', olderFilter));
  const totals = type === 'sale' && totalOfSales(recent, phone.shop.all('account'), sums || null);
  return { recent, items: joinLists(recent, older), totals };
};

afterEach(() => jest.restoreAllMocks());

// A phone has no costs, so its totals have no profit.
const serverTotals = async filter => {
  const { profit, uncosted, ...totals } = await floor.standIn.call('GET', '/sales/totals', filter);
  return totals;
};

describe("a phone's recent history", () => {
  it('comes after the till has opened, and is what the server lists', async () => {
    const owner = await floor.openPhone('owner');
    const customerId = await submitLater(owner, floor.make.customer());
    await sell(owner, { payType: 'credit', customerId });
    await submitLater(owner, floor.make.payment('debt', customerId, 40_000));

    const gate = createGate();
    floor.standIn.set({ delay: ({ url }) => (url.includes('history=true') ? gate.promise : 0) });
    const phone = await floor.openPhone();
    const signingIn = phone.signIn('ali');
    await until(() => phone.phase() === 'ready');
    expect(phone.shop.recentSince('sale')).toBeNull();
    gate.open();
    await signingIn;
    await sell(owner);
    await phone.sync();
    phone.disconnect();
    await phone.restart();

    for (const [type, path] of Object.entries(HISTORY_PATHS)) {
      expect(await recentOn(phone, type)).toEqual(await floor.list(path));
      expect(phone.shop.recentSince(type)).toBe(0);
    }
  });

  it('counts a sale once while it waits, once answered, once pulled and after a restart', async () => {
    const phone = await floor.openPhone('ali');
    await sell(phone);
    phone.disconnect();
    await phone.submit(floor.make.sale({ price: 110_000 }));
    const look = () => `${soldOn(phone)} in ${phone.shop.recent('cashOp').length}`;
    const seen = new Set([look()]);
    phone.shop.subscribe(() => seen.add(look()));
    floor.standIn.set({ loseAnswers: true });
    await phone.reconnect();
    floor.standIn.set({ loseAnswers: false });
    await phone.sync();
    expect([phone.pendingCount(), ...seen]).toEqual([0, '210000 in 2']);

    phone.disconnect();
    await phone.restart();
    expect((await recentOn(phone, 'sale')).map(({ number }) => number)).toEqual([2, 1]);
  });

  it('shows a void that was made on another phone, with the payments that it handed back', async () => {
    const [phone, owner] = [await floor.openPhone('ali'), await floor.openPhone('owner')];
    const customerId = await submitLater(phone, floor.make.customer());
    const contract = { id: randomUUID(), downPayment: 0, months: 2, startDate: '2027-03-09' };
    const terms = { payType: 'installment', price: 120_000, accountId: undefined, contract };
    const id = await sell(phone, { ...terms, customerId });
    await submitLater(phone, floor.make.payment('contract', contract.id, 60_000));
    await write(owner, 'POST', `/sales/${id}/void`, { reason: 'A mistake' });
    await phone.sync();

    expect(phone.shop.recent('sale')).toMatchObject([{ status: 'voided' }]);
    expect(phone.shop.recent('payment')).toMatchObject([{ voided: true }]);
    expect(phone.shop.recent('cashOp').map(({ delta }) => delta)).toEqual([-60_000, 60_000]);
  });

  it('leaves the phone after 14 days, and is then read from the server', async () => {
    const phone = await floor.openPhone('ali');
    await sell(phone);
    await sell(phone, { price: 110_000 }, 2 * DAY);
    floor.time += 13 * DAY;
    await phone.sync();

    const { recent, items, totals } = await listOn(phone, 'sale', {});
    expect([recent.length, storedHistory(phone, 'sale').length]).toEqual([1, 1]);
    expect(items).toEqual(await floor.list('/sales'));
    expect(totals).toEqual(await serverTotals());
    expect(splitList(phone.shop, 'sale', { from: '2027-03-10' }).olderFilter).toBeNull();
  });

  it('is bounded in number, and its totals stay whole across a cut in the middle of a day', async () => {
    jest.replaceProperty(HISTORY.sale, 'mostRows', 4);
    const phone = await floor.openPhone('ali');
    await sell(phone);
    for (const [nth, price] of [101_000, 102_000, 104_000, 108_000].entries()) {
      await sell(phone, { price }, nth === 0 ? DAY : MINUTE);
    }

    for (const each of [phone, await floor.openPhone('bek')]) {
      expect(storedHistory(each, 'sale')).toHaveLength(2);
      const today = { from: '2027-03-10', to: '2027-03-10' };
      for (const filter of [{}, today, { to: '2027-03-09' }, { sellerId: floor.ali.id }]) {
        const { items, totals } = await listOn(each, 'sale', filter);
        expect(items).toEqual(await floor.list('/sales', filter));
        expect(totals).toEqual(await serverTotals(filter));
      }
    }
  });

  it("puts yesterday's offline expense in its place in an account's history, on both sides", async () => {
    const [phone, other] = [await floor.openPhone('ali'), await floor.openPhone('bek')];
    await sell(phone);
    phone.disconnect();
    await submitLater(phone, floor.make.cashOp('expense', 5000));
    await sell(other, { price: 110_000 }, DAY);
    await phone.reconnect();

    const filter = { accountId: floor.cashUzs.id };
    const listed = await floor.list('/cash-ops', filter);
    expect(listed.map(({ delta }) => delta)).toEqual([110_000, -5000, 100_000]);
    expect((await listOn(phone, 'cashOp', filter)).items).toEqual(listed);
  });
});

describe('who reads what', () => {
  const hire = async (owner, login, role, warehouseId) => {
    const employee = { name: login, login, password: PASSWORD, role, warehouseId };
    await write(owner, 'POST', '/employees', employee);
    return floor.openPhone(login);
  };

  const receive = (owner, warehouseId) =>
    write(owner, 'POST', '/batches', {
      supplierId: floor.supplier.id,
      warehouseId,
      currency: 'UZS',
      lines: [{ productId: floor.kettle.id, qty: 2, cost: 70_000, markupPct: 50 }],
    });

  it('keeps staff with a warehouse to its sales, takings and receipts', async () => {
    const owner = await floor.openPhone('owner');
    const { id: warehouseId } = await write(owner, 'POST', '/warehouses', { name: 'Yunusobod' });
    const batch = await receive(owner, warehouseId);
    const elsewhere = await sell(owner);
    const phone = await hire(owner, 'vali', 'cashier', warehouseId);
    await sell(owner);
    const own = await sell(owner, { warehouseId, price: 110_000 });
    await phone.sync();

    const idsOf = records => records.map(({ id }) => id);
    expect(idsOf(phone.shop.recent('sale'))).toEqual([own]);
    expect(idsOf((await ask(phone, '/sales')).items)).toEqual([own]);
    expect((await ask(phone, '/sales/totals')).sold).toBe(110_000);
    expect([phone.shop.todayTotal(), owner.shop.todayTotal()]).toEqual([110_000, 310_000]);
    expect(idsOf((await ask(phone, '/sales', { q: '#1' })).items)).toEqual([elsewhere]);

    const keeper = await hire(owner, 'gani', 'storekeeper', warehouseId);
    const other = await receive(owner, floor.warehouse.id);
    expect(idsOf((await ask(keeper, '/batches')).items)).toEqual([batch.id]);
    await expect(ask(keeper, `/batches/${other.id}`)).rejects.toMatchObject({ code: 'forbidden' });
  });

  it('shows a cashier that money left for a supplier, but not for whom or why', async () => {
    const [owner, phone] = [await floor.openPhone('owner'), await floor.openPhone('ali')];
    await sell(owner);
    const note = 'For the kettles';
    await submitLater(owner, floor.make.payment('supplier', floor.supplier.id, 30_000, { note }));
    await phone.sync();

    for (const each of [phone, await floor.openPhone('bek')]) {
      const seen = [each.shop.recent('cashOp')[0], (await ask(each, '/cash-ops')).items[0]];
      expect(seen).toMatchObject(Array(2).fill({ category: 'supplier', delta: -30_000 }));
      const stored = [...each.controls.stored('copy').values()].join();
      for (const secret of [note, floor.supplier.id]) expect(stored).not.toContain(secret);
    }
    expect(owner.shop.recent('cashOp')[0].note).toBe(note);
  });

  it("takes an account's history off a cashier's phone when it becomes a safe, and gives it back", async () => {
    const [owner, phone] = [await floor.openPhone('owner'), await floor.openPhone('ali')];
    const customerId = await submitLater(owner, floor.make.customer());
    const contract = { id: randomUUID(), downPayment: 0, months: 2, startDate: '2027-03-09' };
    const terms = { payType: 'installment', price: 120_000, accountId: undefined, contract };
    await sell(owner, { ...terms, customerId });
    await submitLater(owner, floor.make.payment('contract', contract.id, 60_000));
    const seenAs = async kind => {
      await write(owner, 'PATCH', `/accounts/${floor.cashUzs.id}`, { kind });
      await phone.sync();
      const { payments } = await ask(phone, `/contracts/${contract.id}`);
      const names = [...phone.shop.recent('payment'), ...payments].map(each => each.accountName);
      return [storedHistory(phone, 'cashOp').length, ...names];
    };
    expect(await seenAs('safe')).toEqual([0, null, null]);
    expect(await seenAs('drawer')).toEqual([1, floor.cashUzs.name, floor.cashUzs.name]);
  });

  it("shows the next employee of a shared phone only what they may see of the owner's waiting work", async () => {
    const phone = await floor.openPhone('owner');
    const { id: warehouseId } = await write(phone, 'POST', '/warehouses', { name: 'Yunusobod' });
    const safe = { name: 'Safe', currency: 'UZS', kind: 'safe' };
    const { id: accountId } = await write(phone, 'POST', '/accounts', safe);
    await hire(phone, 'vali', 'cashier', warehouseId);
    await hire(phone, 'gani', 'collector');
    floor.standIn.set({ offline: ({ body }) => Boolean(body?.clientId) });
    await phone.submit(floor.make.sale({ accountId }));
    await phone.submit(floor.make.payment('supplier', floor.supplier.id, 30_000, { accountId }));
    const counts = () => [
      ...['sale', 'payment', 'cashOp'].map(type => phone.shop.recent(type).length),
      phone.shop.todayTotal(),
    ];
    expect(counts()).toEqual([1, 1, 2, 100_000]);

    const countsFor = async login => {
      await phone.dispatch(signOut());
      await phone.signIn(login);
      return counts();
    };
    expect(await countsFor('ali')).toEqual([1, 0, 0, 100_000]);
    expect(await countsFor('vali')).toEqual([0, 0, 0, 0]);
    expect((await countsFor('gani')).slice(0, 3)).toEqual([0, 0, 0]);
  });

  it('keeps passports off the phone, and reads one from the server when it is asked for', async () => {
    const owner = await floor.openPhone('owner');
    const customer = floor.make.customer();
    customer.body.passport = PASSPORT;
    const id = await submitLater(owner, customer);
    const phone = await floor.openPhone('ali');
    await write(phone, 'PATCH', `/customers/${id}`, { name: 'Gʻayrat aka' });
    const contacts = { clientId: randomUUID(), customerId: id, address: 'Sergeli 2' };
    const previous = { phone: customer.body.phone, address: customer.body.address };
    await submitLater(phone, { kind: 'contacts', body: { ...contacts, previous } });

    expect((await ask(phone, `/customers/${id}`)).passport).toBe(PASSPORT);
    await phone.sync();
    const stored = ['copy', 'outbox'].flatMap(name => [...phone.controls.stored(name).values()]);
    expect(stored.join()).toContain('Sergeli 2');
    expect(stored.join()).not.toContain(PASSPORT);
  });

  it('sends a reader who asks for neither the feed as it was: passports, and no history', async () => {
    const owner = await floor.openPhone('owner');
    const { cursor } = await floor.standIn.call('GET', '/changes');
    const customer = floor.make.customer();
    customer.body.passport = PASSPORT;
    await submitLater(owner, customer);
    await sell(owner);

    for (const query of [{}, { cursor }]) {
      const items = await floor.list('/changes', query);
      expect(items.filter(({ type }) => type === 'window' || HISTORY[type])).toEqual([]);
      expect(items.find(({ type }) => type === 'customer').record.passport).toBe(PASSPORT);
    }
  });
});
