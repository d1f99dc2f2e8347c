import { withShopFloor } from './shopFloor.js';

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;

const floor = withShopFloor();

/** A cashier's phone whose own clock is off by `error`, which `setClock` changes. */
const openPhone = async error => {
  const phone = await floor.openPhone('ali');
  phone.setClock = next => (phone.device.clock.now = () => floor.time + next);
  phone.setClock(error);
  await phone.restart();
  await phone.sync();
  return phone;
};

const sellOffline = async phone => {
  const at = floor.time;
  await phone.submit(floor.make.sale());
  floor.time += 10 * MINUTE;
  return at;
};

const postedSales = async phone => {
  await phone.reconnect();
  const sales = (await floor.list('/sales')).reverse();
  return sales.map(({ at, flags }) => ({ at: Date.parse(at), flags }));
};

test.each([
  ['slow', -3 * DAY],
  ['fast', 3 * DAY],
])('a phone three days %s dates its sales rightly, after a restart too', async (_, error) => {
  const phone = await openPhone(error);
  phone.disconnect();
  floor.time += 30 * MINUTE;
  const first = await sellOffline(phone);
  await phone.restart();
  const second = await sellOffline(phone);
  expect(await postedSales(phone)).toEqual([first, second].map(at => ({ at, flags: [] })));
});

test('setting the clock back dates nothing before the previous command, and time goes on', async () => {
  const phone = await openPhone(0);
  phone.disconnect();
  floor.time += 30 * MINUTE;
  const first = await sellOffline(phone);
  phone.setClock(-3 * DAY);
  await phone.restart();
  await sellOffline(phone);
  await sellOffline(phone);
  const times = (await postedSales(phone)).map(({ at }) => at);
  expect(times).toEqual([first, first, first + 10 * MINUTE]);
});

test('a live sale from a phone whose clock was just set back is dated by its arrival', async () => {
  const phone = await openPhone(0);
  floor.time += 30 * MINUTE;
  phone.setClock(-3 * DAY);
  const { record } = await phone.submit(floor.make.sale());
  expect(Date.parse(record.at)).toBe(floor.time);
});

test('a clock that was set ahead is put right by the next answer', async () => {
  const phone = await openPhone(0);
  phone.disconnect();
  phone.setClock(3 * DAY);
  await sellOffline(phone);
  await phone.reconnect();
  phone.disconnect();
  const at = await sellOffline(phone);
  expect((await postedSales(phone)).at(-1)).toEqual({ at, flags: [] });
});

test('a phone does not take a waiting sale off a stock that was counted after it', async () => {
  const phone = await openPhone(0);
  floor.standIn.set({ offline: ({ method }) => method === 'POST' });
  await phone.submit(floor.make.sale({ qty: 2 }));
  floor.time += MINUTE;
  const shelf = { productId: floor.kettle.id, warehouseId: floor.warehouse.id };
  await floor.standIn.call('POST', '/stock-adjustments', { ...shelf, qty: 3, reason: 'Count' });
  await phone.sync();
  expect([phone.pendingCount(), floor.kettlesOn(phone)]).toEqual([1, 3]);

  floor.standIn.set({ offline: false });
  await phone.sync();
  expect([phone.pendingCount(), floor.kettlesOn(phone)]).toEqual([0, 3]);
});
