import { randomUUID } from 'node:crypto';

import { planReturn } from '../../src/till/returnPlan.js';
import { DAY_MS, restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const { call, report, balance, mismatches, openShop, submit, syncInTurn } = restoreStepsOn(floor);

const oneOf = sale => ({ saleId: sale.id, lines: [{ line: 0, qty: 1 }], reason: 'Not wanted' });
const returnOf = sale => ({
  kind: 'return',
  sale,
  body: { ...oneOf(sale), clientId: randomUUID(), id: randomUUID() },
});

test('a queued return of a sale that the phone only read counts at once, and after a restart', async () => {
  const sale = await call('POST', '/sales', floor.make.sale().body);
  floor.time += 20 * DAY_MS;
  const phone = await floor.openPhone('owner');
  phone.disconnect();
  await phone.submit(returnOf(sale));
  await phone.restart();

  const figures = () => [
    floor.kettlesOn(phone),
    phone.shop.get('account', floor.cashUzs.id).balance,
  ];
  const till = { shop: phone.shop, employee: { role: 'owner' }, now: floor.time };
  expect(figures()).toEqual([5, 0]);
  expect(planReturn(sale, oneOf(sale), till).problem.code).toBe('over_return');
  await phone.reconnect();
  expect([...figures(), await balance(), phone.pendingCount()]).toEqual([5, 0, 0, 0]);
});

test.each(['owner', 'ali'])(
  'returns come back from a restore with their numbers when %s is first',
  async first => {
    const shop = await openShop();
    const { owner, ali } = shop;
    const sale = await submit(ali, floor.make.sale({ qty: 3 }));
    await submit(owner, returnOf(sale));
    await submit(owner, floor.make.sale({ price: 95_000, exchange: oneOf(sale) }));
    const books = async () => [
      await balance(),
      await floor.list('/returns'),
      await call('GET', '/sales/totals'),
    ];
    const before = await books();
    await shop.restore();
    expect(await floor.list('/returns')).toEqual([]);

    await syncInTurn(shop[first], owner, ali, owner);

    expect(await books()).toEqual(before);
    expect(await report()).toMatchObject({ waiting: { count: 0 } });
    expect(await mismatches()).toEqual([]);
  }
);
