import { clearCart, removeLine } from '../../src/actions/cart.js';
import { until, withShopFloor } from '../sync/shopFloor.js';
import { openCounter } from './counter.js';

const floor = withShopFloor();
const serialStatus = async code => (await floor.list('/serials', { code }))[0].status;
const untilStatus = async (code, status) => {
  for (let tries = 0; tries < 1000 && (await serialStatus(code)) !== status; tries += 1) {
    await new Promise(resolve => setImmediate(resolve));
  }
  expect(await serialStatus(code)).toBe(status);
};

test('S1, S2, S1 is two lines, and either IMEI is the same unit', async () => {
  const line = { productId: floor.handset.id, qty: 1, cost: 2_000_000, markupPct: 25 };
  await floor.standIn.call('POST', '/batches', {
    supplierId: floor.supplier.id,
    rate: 12_500,
    warehouseId: floor.warehouse.id,
    lines: [{ ...line, serials: [[' rf8n12abc \n', '356938035643809']] }],
  });
  const till = await openCounter(floor);
  for (const code of ['S1', 's2', 'RF8N12ABC']) till.scan(code);
  expect(() => till.scan('S1')).toThrow('in this cart');
  expect(() => till.scan('356938035643809')).toThrow('in this cart');
  expect(till.cart().lines).toHaveLength(3);
});

test('a serial is reserved while its line lasts, and an undo takes it again', async () => {
  const till = await openCounter(floor);
  till.scan('S1');
  await untilStatus('S1', 'reserved');
  const undo = till.phone.dispatch(removeLine(till.cart().lines[0].id));
  await untilStatus('S1', 'in_stock');
  till.phone.dispatch(undo);
  await untilStatus('S1', 'reserved');
});

test('a release that never reached the server does not block the same till', async () => {
  const till = await openCounter(floor);
  till.scan('S1');
  await untilStatus('S1', 'reserved');
  till.phone.disconnect();
  till.phone.dispatch(clearCart());
  await till.restart();
  await till.phone.reconnect();
  till.scan('S1');
  const holds = () =>
    floor.standIn.requests.filter(
      ({ path, method }) => method === 'POST' && path.endsWith('/reservation')
    );
  await until(() => holds().length === 2);
  await till.phone.sync();
  expect(till.review().blockedRow).toBeNull();
  expect(holds()[1].body.cartId).toBe(holds()[0].body.cartId);
});

test('the second till to scan a serial has its line marked, and later is refused at once', async () => {
  const [first, second] = [await openCounter(floor), await openCounter(floor, 'bek')];
  first.scan('S1');
  await untilStatus('S1', 'reserved');
  second.scan('S1');
  await until(() => second.review().blockedRow);
  await expect(second.complete()).rejects.toMatchObject({ details: { status: 'reserved' } });
  second.phone.dispatch(removeLine(second.cart().lines[0].id));
  await second.phone.sync();
  expect(() => second.scan('S1')).toThrow('reserved');
  expect(await serialStatus('S1')).toBe('reserved');
});

test('a serial sold offline is "already sold" after a restart', async () => {
  const till = await openCounter(floor);
  till.phone.disconnect();
  till.scan('S1');
  await till.complete();
  await till.restart();
  expect(() => till.scan('S1')).toThrow('already sold');
  expect(till.cart().lines).toEqual([]);
});

test('a serial on its way, or in another warehouse, says so', async () => {
  const branch = await floor.standIn.call('POST', '/warehouses', { name: 'Yunusobod' });
  await floor.standIn.call('PATCH', `/employees/${floor.ali.id}`, {
    warehouseId: floor.warehouse.id,
  });
  const [{ id }] = await floor.list('/serials', { code: 'S1' });
  const lines = [{ productId: floor.handset.id, qty: 1, serialIds: [id] }];
  const transfer = await floor.standIn.call('POST', '/transfers', {
    fromWh: floor.warehouse.id,
    toWh: branch.id,
    lines,
  });
  const till = await openCounter(floor);
  expect(() => till.scan('S1')).toThrow('in transit');
  await floor.standIn.call('POST', `/transfers/${transfer.id}/accept`, {});
  await till.phone.sync();
  expect(() => till.scan('S1')).toThrow('is in Yunusobod');
});
