import { randomUUID } from 'node:crypto';

import { restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const { call, report, balance, mismatches, ...steps } = restoreStepsOn(floor);
const { openShop, write, submit, receipt, syncInTurn } = steps;

test.each(['owner', 'ali'])('reversals come back from a restore when %s is first', async first => {
  const shop = await openShop();
  const { owner, ali } = shop;
  const reverse = (path, { id }) =>
    write(owner, 'POST', `${path}/${id}/reverse`, { reason: 'Slip' });
  await write(owner, 'POST', '/batches', receipt(100, { salePrice: 500_000 }));
  const [wrong] = await floor.list('/batches');
  await submit(ali, floor.make.sale({ qty: 2 }));
  const income = { type: 'income', accountId: floor.cashUzs.id, amount: 9000, category: 'Other' };
  await reverse(
    '/cash-ops',
    await submit(ali, { kind: 'cashOp', body: { ...income, clientId: randomUUID() } })
  );
  await reverse('/batches', wrong);
  const books = async () => ({
    cash: await balance(),
    stock: await floor.list('/stock'),
    products: await floor.list('/products'),
    suppliers: await floor.list('/suppliers'),
    batches: await floor.list('/batches'),
    profit: (await call('GET', '/sales/totals')).profit,
  });
  const before = await books();
  await shop.restore();
  expect(await books()).not.toEqual(before);

  await syncInTurn(shop[first], owner, ali, owner);

  expect(await books()).toEqual(before);
  expect(await report()).toMatchObject({ waiting: { count: 0 } });
  expect(await mismatches()).toEqual([]);
});

describe('reversing a receipt that was entered before a lost price came back', () => {
  const path = () => `/products/${floor.kettle.id}`;
  const edit = () => ['PATCH', path(), { salePrice: 110_000 }];
  const priceAfter = async (lostWrite, sinceRestore) => {
    const { owner, restore } = await openShop();
    await write(owner, ...lostWrite);
    await restore();
    if (sinceRestore) await call('PATCH', path(), sinceRestore);
    const { id } = await call('POST', '/batches', receipt(1, { salePrice: 500_000 }));
    await owner.sync();
    await write(owner, 'POST', `/batches/${id}/reverse`, { reason: 'Slip' });
    return (await call('GET', path())).salePrice;
  };

  it('puts back the price of a lost edit', async () => {
    expect(await priceAfter(edit())).toBe(110_000);
  });

  it('puts back the price of a lost receipt', async () => {
    expect(await priceAfter(['POST', '/batches', receipt(1, { salePrice: 120_000 })])).toBe(
      120_000
    );
  });

  it('puts back a price that was set since the restore', async () => {
    expect(await priceAfter(edit(), { salePrice: 130_000 })).toBe(130_000);
  });
});
