import { randomUUID } from 'node:crypto';

import { restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const { call, report, balance, mismatches, ...steps } = restoreStepsOn(floor);
const { openShop, write, submit, syncInTurn } = steps;

const commandOf = (kind, fields) => ({
  kind,
  body: { clientId: randomUUID(), accountId: floor.cashUzs.id, ...fields },
});

it.each(['owner', 'ali', 'bek'])(
  'old debts, their payments and the count after them come back, when %s is first after a restore',
  async first => {
    const shop = await openShop();
    const { owner, ali, bek } = shop;
    const { id: customerId } = await submit(owner, floor.make.customer());
    await write(owner, 'POST', '/opening-debts', { customerId, amount: 500_000 });
    const terms = { total: 900_000, downPayment: 0, months: 3, startDate: '2027-03-01', paid: 1 };
    const contract = await write(owner, 'POST', '/opening-contracts', { customerId, ...terms });
    await ali.sync();
    await submit(ali, commandOf('payment', { kind: 'debt', refId: customerId, amount: 100_000 }));
    await submit(ali, commandOf('payment', { kind: 'contract', refId: contract.id, amount: 5000 }));
    const count = await submit(bek, commandOf('cashCount', { counted: await balance() }));
    const paths = [
      '/openings',
      '/contracts',
      '/customers',
      '/accounts',
      `/cash-counts/${count.id}`,
    ];
    const readBooks = () => Promise.all(paths.map(path => call('GET', path)));
    const books = await readBooks();
    await shop.restore();

    await syncInTurn(shop[first], bek, ali, owner);

    expect(await readBooks()).toEqual(books);
    expect(await floor.list('/reviews')).toEqual([]);
    expect((await report()).waiting.count).toBe(0);
    expect(await mismatches()).toEqual([]);
  }
);
