import { restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const { call, report, mismatches, openShop, receipt, submit, syncInTurn, write } =
  restoreStepsOn(floor);

const WAYS_BACK = {
  'bought back': owner => {
    const unit = { productId: floor.handset.id, cost: 2_100_000, serials: ['S1'] };
    return write(owner, 'POST', '/batches', receipt(1, unit));
  },
  returned: (owner, { id: saleId }) =>
    write(owner, 'POST', '/returns', { saleId, lines: [{ line: 0, qty: 1 }], reason: 'Colour' }),
};

const ORDERS = ['ali owner bek', 'bek ali owner', 'owner bek ali'];

describe.each(Object.entries(WAYS_BACK))('a phone that was %s and sold again', (way, takeBack) => {
  it.each(ORDERS)(
    'has the same story after a restore, from phones in the order %s',
    async order => {
      const phones = await openShop();
      const { id } = floor.serials.S1;
      await takeBack(phones.owner, await submit(phones.ali, floor.make.serialSale(id)));
      await phones.bek.sync();
      await submit(phones.bek, floor.make.serialSale(id));
      const story = await call('GET', `/serials/${id}/story`);
      await phones.restore();

      await syncInTurn(...order.split(' ').map(name => phones[name]));

      expect(await report()).toMatchObject({ waiting: { count: 0 }, failed: { count: 0 } });
      expect(await call('GET', `/serials/${id}/story`)).toEqual(story);
      expect(await mismatches()).toEqual([]);
    }
  );
});
