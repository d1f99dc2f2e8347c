import { randomUUID } from 'node:crypto';

import { sendOrFind } from '../../src/actions/writes.js';
import { restoreStepsOn } from './restoreFloor.js';
import { withShopFloor } from './shopFloor.js';

const floor = withShopFloor();
const { call, report, mismatches, ...steps } = restoreStepsOn(floor);
const { openShop, write, submit, receipt, syncInTurn } = steps;

describe('stock after a restore', () => {
  it.each(['owner', 'ali'])('is what is on the shelf when %s comes back first', async first => {
    const shop = await openShop();
    const { owner, ali } = shop;
    await write(owner, 'POST', '/batches', receipt(10));
    await submit(ali, floor.make.sale({ qty: 12 }));
    await shop.restore();

    await syncInTurn(shop[first], owner, ali, owner);

    expect([owner, ali].map(floor.kettlesOn)).toEqual([3, 3]);
    expect(await floor.list('/reviews')).toEqual([]);
    expect(await report()).toMatchObject({
      phones: [
        { name: 'ali', writes: [{ route: 'POST /sales', count: 1 }] },
        { name: 'Aziz', writes: [{ route: 'POST /batches', count: 1 }] },
      ],
      nothingFrom: expect.arrayContaining([{ employeeId: floor.bek.id, name: 'bek' }]),
      waiting: { count: 0 },
    });
  });

  it('puts a count in Review only for the work that was late the first time', async () => {
    const { owner, ali, bek, restore } = await openShop();
    await submit(ali, floor.make.sale());
    bek.disconnect();
    await bek.submit(floor.make.sale({ qty: 2 }));
    const shelf = { productId: floor.kettle.id, warehouseId: floor.warehouse.id };
    await write(owner, 'POST', '/stock-adjustments', { ...shelf, qty: 2, reason: 'Count' });
    floor.time += 1000;
    await bek.reconnect();
    const [{ id, body, details }] = await floor.list('/reviews');
    await restore();

    await syncInTurn(owner, ali);
    expect(await floor.list('/reviews')).toEqual([]);
    await bek.sync();

    expect(await floor.list('/reviews')).toMatchObject([{ id, body, details }]);
    expect([body.firstDifference, body.difference, await mismatches()]).toEqual([-2, 0, []]);
  });

  it('keeps the ids that the server made, which other phones named', async () => {
    const { owner, ali, restore } = await openShop();
    const phone = { name: 'Redmi', salePrice: 100_000, serialTracked: true };
    const product = await write(owner, 'POST', '/products', phone);
    const line = { productId: product.id, serials: ['SN-1', 'SN-2'] };
    const batch = await write(owner, 'POST', '/batches', receipt(2, line));
    const [, serialId] = batch.lines[0].serialIds;
    const lines = [{ productId: product.id, serialId, qty: 1, price: 100_000 }];
    await submit(ali, floor.make.sale({ lines }));
    await restore();

    await syncInTurn(ali, owner);

    expect(await call('GET', `/batches/${batch.id}`)).toEqual(batch);
    expect(await floor.list('/serials', { code: 'SN-2' })).toMatchObject([
      { id: serialId, status: 'sold' },
    ]);
  });

  it('has a unit where it was returned, though a count found it there before its sale was back', async () => {
    const branch = await call('POST', '/warehouses', { name: 'Chilonzor' });
    const { owner, ali, restore } = await openShop();
    const [{ id: serialId, productId, code }] = await floor.list('/serials');
    const before = owner.shop.stock(productId, floor.warehouse.id);
    const lines = [{ productId, serialId, qty: 1, price: 9_000_000 }];
    const sale = await submit(ali, floor.make.sale({ lines, rate: owner.shop.company().usdRate }));
    const back = { saleId: sale.id, lines: [{ line: 0, qty: 1 }], reason: 'Unwanted' };
    const shelf = { warehouseId: branch.id };
    await submit(owner, { kind: 'return', body: { clientId: randomUUID(), ...back, ...shelf } });
    await restore();
    const count = { ...shelf, productId, qty: 1, serials: [code], reason: 'Count' };
    await call('POST', '/stock-adjustments', count);

    await syncInTurn(owner, ali, owner);

    expect([(await report()).waiting.count, await mismatches()]).toEqual([0, []]);
    expect([floor.warehouse, branch].map(({ id }) => owner.shop.stock(productId, id))).toEqual([
      before - 1,
      1,
    ]);
  });

  it('has a receipt whose answer was lost, across a restart', async () => {
    const { owner, restore } = await openShop();
    floor.standIn.set({ loseAnswers: true, offline: ({ path }) => path === '/changes' });
    await owner.dispatch(
      sendOrFind('POST', '/batches', { clientId: randomUUID(), ...receipt(10) })
    );
    floor.standIn.set({ loseAnswers: false });
    await owner.restart();
    await restore();
    floor.standIn.set({ offline: false });

    await owner.sync();

    expect(floor.kettlesOn(owner)).toBe(15);
  });

  it('has a receipt that the phone never heard of again, until the feed named it', async () => {
    const { owner, restore } = await openShop();
    floor.standIn.set({ loseAnswers: true });
    await expect(write(owner, 'POST', '/batches', receipt(10))).rejects.toThrow();
    floor.standIn.set({ loseAnswers: false });
    await owner.sync();
    await restore();

    await owner.sync();

    expect(floor.kettlesOn(owner)).toBe(15);
  });
});
