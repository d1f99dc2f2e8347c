import { retryCommand, sendForMaker } from '../../src/actions/commands.js';
import { signOut } from '../../src/actions/session.js';
import { selectSetAsideCount } from '../../src/selectors/sync.js';
import { answerOf } from '../support/answers.js';
import { createGate, until, withShopFloor } from './shopFloor.js';

const DAY_MS = 24 * 60 * 60 * 1000;
const floor = withShopFloor();

const statesOn = phone => phone.store.services.engine.pending().map(({ state }) => state);

const queueOn = async (phone, commands) => {
  phone.disconnect();
  for (const command of commands) await phone.submit(command);
};

const creditToNewCustomer = () => {
  const customer = floor.make.customer();
  const customerId = customer.body.id;
  return [
    customer,
    floor.make.sale({ payType: 'credit', customerId }),
    floor.make.payment('debt', customerId, 1000),
  ];
};

/** Makes the server answer one path with an error, until the returned function is called. */
const breakPath = (path, status) => {
  const { standIn } = floor;
  const working = standIn.fetch;
  standIn.fetch = async (url, init) =>
    url.endsWith(path) ? answerOf(status, 'internal') : working(url, init);
  return () => Object.assign(standIn, { fetch: working });
};

const syncTimes = async (phone, count) => {
  for (let time = 0; time < count; time += 1) await phone.sync();
};

describe('a command that keeps failing', () => {
  it('is set aside with those that need it, and the rest move on', async () => {
    const phone = await floor.openPhone('ali');
    const commands = creditToNewCustomer();
    await queueOn(phone, [...commands, floor.make.sale()]);
    const mend = breakPath('/customers', 500);
    await phone.reconnect();
    expect(statesOn(phone)).toEqual(['waiting', 'waiting', 'waiting', 'waiting']);

    await syncTimes(phone, 5);
    await phone.restart();
    await phone.sync();
    expect(statesOn(phone)).toEqual(['setAside', 'blocked', 'blocked']);
    expect([phone.select(selectSetAsideCount), floor.kettlesOn(phone)]).toEqual([1, 3]);

    mend();
    await phone.dispatch(retryCommand(commands[0].body.clientId));
    await phone.sync();
    expect(await floor.list('/customers')).toMatchObject([{ creditBalance: 99_000 }]);
  });

  it('does not keep a new sale from its answer', async () => {
    const phone = await floor.openPhone('ali');
    await queueOn(phone, [floor.make.cashOp('income', 1000, { madeBy: floor.bek.id })]);
    await phone.reconnect();
    expect(statesOn(phone)).toEqual(['setAside']);
    expect(await phone.submit(floor.make.sale())).toMatchObject({ status: 'posted' });
  });

  it.each([429, 503])('stays in line while the server says %i', async status => {
    const phone = await floor.openPhone('ali');
    await queueOn(phone, [floor.make.sale()]);
    breakPath('/sales', status);
    await phone.reconnect();
    await syncTimes(phone, 10);
    expect(statesOn(phone)).toEqual(['waiting']);
  });
});

describe("another employee's commands", () => {
  const handOver = async (phone, login) => {
    await phone.dispatch(signOut());
    await phone.reconnect();
    await phone.signIn(login);
  };

  it('wait in view for their maker, and replay as that maker', async () => {
    const phone = await floor.openPhone('ali');
    const [customer, creditSale] = creditToNewCustomer();
    await queueOn(phone, [customer, floor.make.sale()]);
    await handOver(phone, 'bek');
    expect(await phone.submit(creditSale)).toEqual({ status: 'queued' });
    expect(statesOn(phone)).toEqual(['otherEmployee', 'otherEmployee', 'blocked']);
    expect(floor.kettlesOn(phone)).toBe(3);

    await handOver(phone, 'ali');
    await handOver(phone, 'bek');
    expect(await floor.list('/sales')).toMatchObject([
      { sellerName: 'bek' },
      { sellerName: 'ali' },
    ]);
  });

  it('go by the owner, flagged, only once their maker cannot sign in', async () => {
    const phone = await floor.openPhone('ali');
    const [customer, sale] = creditToNewCustomer();
    await queueOn(phone, [customer, sale]);
    await handOver(phone, 'owner');
    const send = () => phone.dispatch(sendForMaker(sale.body.clientId));
    await expect(send()).rejects.toMatchObject({ code: 'forbidden' });

    await floor.standIn.call('PATCH', `/employees/${floor.ali.id}`, { active: false });
    await send();
    expect(phone.pendingCount()).toBe(0);
    expect(await floor.list('/sales')).toMatchObject([
      { sellerName: 'ali', flags: ['sent_by_owner'] },
    ]);
  });
});

describe('after a restore from backup', () => {
  it("the day's sales come back, once, and only the lost ones are sent", async () => {
    const phone = await floor.openPhone('ali');
    await phone.submit(floor.make.sale());
    const backup = await floor.standIn.backUp();
    for (const command of creditToNewCustomer()) await phone.submit(command);
    await phone.sync();
    await phone.restart();
    await phone.sync();

    floor.time += 6 * DAY_MS;
    await floor.standIn.restore(backup);
    const shown = new Set();
    phone.shop.subscribe(() => shown.add(floor.kettlesOn(phone)));
    await phone.sync();

    const resent = floor.standIn.requests.filter(({ path }) => path === '/restore/writes');
    expect(resent.map(({ body }) => body.writes.length)).toEqual([3]);
    expect(await floor.list('/sales')).toMatchObject([
      { at: '2027-03-09T06:00:00.000Z' },
      { number: 1 },
    ]);
    expect(await floor.list('/customers')).toMatchObject([{ creditBalance: 99_000 }]);
    expect([...shown]).toEqual([3]);
  });

  it('a sale comes back that was answered but never pulled', async () => {
    const phone = await floor.openPhone('ali');
    const backup = await floor.standIn.backUp();
    floor.standIn.set({ offline: ({ path }) => path === '/changes' });
    await phone.submit(floor.make.sale());
    await phone.sync();
    await floor.standIn.restore(backup);
    floor.standIn.set({ offline: false });
    await phone.sync();
    expect(await floor.list('/sales')).toHaveLength(1);
  });

  it('there are 7 days of answered commands to draw on, whatever the clock does', async () => {
    const phone = await floor.openPhone('ali');
    const ids = [];
    for (const days of [1, 1, 1, 1, 1, 1, 1, 20, 1]) {
      floor.time += days * DAY_MS;
      const command = floor.make.cashOp('income', 1000);
      ids.push(command.body.clientId);
      await phone.submit(command);
      await phone.sync();
    }
    expect(ids.map(phone.store.services.outbox.has)).toEqual([false, ...Array(8).fill(true)]);
    expect(phone.controls.stored('outbox').size).toBe(8);
  });
});

describe('1,000 queued sales', () => {
  it('replay in order while a new sale completes at once', async () => {
    const phone = await floor.openPhone('ali');
    const counted = { productId: floor.kettle.id, warehouseId: floor.warehouse.id, qty: 2000 };
    await floor.standIn.call('POST', '/stock-adjustments', { ...counted, reason: 'Counted' });
    await phone.sync();
    const sales = Array.from({ length: 1001 }, () => floor.make.sale());
    await queueOn(phone, sales.slice(0, 1000));
    await phone.restart();
    expect([phone.pendingCount(), floor.kettlesOn(phone)]).toEqual([1000, 1000]);

    const gate = createGate();
    const isHalfway = ({ body }) => body?.clientId === sales[500].body.clientId;
    floor.standIn.set({ delay: request => (isHalfway(request) ? gate.promise : 0) });
    const replaying = phone.reconnect();
    await until(() => floor.standIn.requests.some(isHalfway));
    expect(await phone.submit(sales[1000])).toEqual({ status: 'queued' });
    expect([phone.pendingCount(), floor.kettlesOn(phone)]).toEqual([501, 999]);

    gate.open();
    await replaying;
    const sent = floor.standIn.requests.filter(({ path }) => path === '/sales');
    expect(sent.map(({ body }) => body.clientId)).toEqual(sales.map(({ body }) => body.clientId));
    expect(await floor.standIn.call('GET', '/sales/totals')).toMatchObject({
      count: 1001,
      sold: 100_100_000,
    });
    expect([phone.pendingCount(), floor.kettlesOn(phone)]).toEqual([0, 999]);
  }, 180_000);
});
