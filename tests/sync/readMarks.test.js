import { sendWrite } from '../../src/actions/commands.js';
import { ownCashOps } from '../../src/pages/cash/ownCashOps.js';
import { totalsWith } from '../../src/pages/history/salesFilter.js';
import { ownSales } from '../../src/pages/parts/ownSales.js';
import { createGate, until, withShopFloor } from './shopFloor.js';

const floor = withShopFloor();

const engineOf = phone => phone.store.services.engine;

const sell = async (phone, price = 100_000) => {
  const { body } = floor.make.sale({ price });
  const tenders = [{ accountId: body.accountId, amount: price }];
  const preview = { id: body.id, totalUzs: price, credit: 0, tenders };
  await phone.submit({ kind: 'sale', body, preview });
  return body.id;
};

const readSums = phone =>
  engineOf(phone)
    .read('/sales/totals', {}, 'sums')
    .catch(({ mark }) => ({ data: null, mark }));

const soldBy = (phone, { data, mark }) =>
  totalsWith(data, ownSales(engineOf(phone).commandsAfter(mark))).sold;

describe("the server's totals with this phone's sales", () => {
  it('count a sale once while it waits, once answered, once settled and after a restart', async () => {
    const phone = await floor.openPhone('ali');
    await sell(phone);
    const sums = await readSums(phone);
    phone.disconnect();
    await sell(phone, 110_000);

    const seen = new Set([soldBy(phone, sums)]);
    phone.shop.subscribe(() => seen.add(soldBy(phone, sums)));
    await phone.reconnect();
    expect([phone.pendingCount(), ...seen]).toEqual([0, 210_000]);

    phone.disconnect();
    await phone.restart();
    expect(soldBy(phone, await readSums(phone))).toBe(210_000);
    await phone.reconnect();
    const fresh = await readSums(phone);
    expect([fresh.data.sold, soldBy(phone, fresh)]).toEqual([210_000, 210_000]);
  });

  it('count a sale whose answer was lost once', async () => {
    const phone = await floor.openPhone('ali');
    const gate = createGate();
    floor.standIn.set({
      loseAnswers: true,
      delay: ({ path }) => (path === '/changes' ? gate.promise : 0),
    });
    await sell(phone);
    const reading = readSums(phone);
    await until(() => floor.standIn.requests.some(({ path }) => path === '/sales/totals'));
    gate.open();
    expect(soldBy(phone, await reading)).toBe(100_000);
  });

  it('count a sale that overtook the read once', async () => {
    const phone = await floor.openPhone('ali');
    const gate = createGate();
    floor.standIn.set({ delay: ({ path }) => (path === '/sales/totals' ? gate.promise : 0) });
    const reading = readSums(phone);
    await sell(phone);
    gate.open();
    expect(soldBy(phone, await reading)).toBe(100_000);
  });

  it('count a sale that the server cannot take yet, beside a later one that it has', async () => {
    const phone = await floor.openPhone('ali');
    floor.standIn.set({ offline: ({ body }) => body?.lines?.[0].price === 100_000 });
    await sell(phone);
    for (let round = 0; round < 6; round += 1) await phone.sync();
    await sell(phone, 110_000);
    await phone.sync();
    const sums = await readSums(phone);
    expect([sums.data.sold, soldBy(phone, sums)]).toEqual([110_000, 210_000]);
  });

  it('are those sales alone if they were never read, less one that was voided here', async () => {
    const phone = await floor.openPhone('owner');
    await sell(phone);
    const id = await sell(phone, 110_000);
    await phone.dispatch(sendWrite('POST', `/sales/${id}/void`, { reason: 'A mistake' }));
    phone.disconnect();
    expect(soldBy(phone, await readSums(phone))).toBe(100_000);
    await phone.restart();
    expect(soldBy(phone, await readSums(phone))).toBe(100_000);
  });

  it('leave out a sale that is held for review', async () => {
    const phone = await floor.openPhone('ali');
    const sums = await readSums(phone);
    phone.disconnect();
    await phone.submit(floor.make.sale({ accountId: floor.kettle.id }));
    await phone.reconnect();
    expect(await floor.list('/reviews')).toMatchObject([{ state: 'held' }]);
    expect(engineOf(phone).commandsAfter(sums.mark)).toEqual([]);
  });
});

test("an account's saved history gains no money from a sale that was voided here since", async () => {
  const phone = await floor.openPhone('owner');
  const { accountId } = floor.make.sale().body;
  const readRows = () => engineOf(phone).read('/cash-ops', { accountId }, 'rows');
  await readRows();
  await sell(phone);
  const id = await sell(phone, 110_000);
  await phone.dispatch(sendWrite('POST', `/sales/${id}/void`, { reason: 'A mistake' }));
  phone.disconnect();

  const { data, mark } = await readRows();
  const rows = ownCashOps(phone.shop, engineOf(phone).commandsAfter(mark), accountId, data.items);
  expect(rows.map(row => row.delta)).toEqual([100_000]);
});
