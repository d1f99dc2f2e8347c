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
