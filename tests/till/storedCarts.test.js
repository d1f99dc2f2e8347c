import { parkCart, resumeCart } from '../../src/actions/cart.js';
import { selectCartsUnsaved, selectParkedCarts } from '../../src/selectors/carts.js';
import { until, withShopFloor } from '../sync/shopFloor.js';
import { KETTLE, openCounter } from './counter.js';
import storedCarts from './storedCarts.json';
import storedCarts2 from './storedCarts2.json';

const floor = withShopFloor();

test('the cart in hand and the parked ones survive a restart', async () => {
  const till = await openCounter(floor);
  till.scan('S1');
  const parkedId = till.cart().clientId;
  till.phone.dispatch(parkCart());
  till.scan(KETTLE);
  await till.restart();
  expect(till.review().total).toBe(100_000);
  expect(() => till.scan('S1')).toThrow('parked');
  till.phone.dispatch(resumeCart(parkedId));
  expect(till.review().total).toBe(2_500_000);
  expect(till.phone.select(selectParkedCarts)).toMatchObject([{ lines: [{ name: 'Kettle' }] }]);
});

test('a sold cart never comes back, even if its clearing was not stored', async () => {
  const till = await openCounter(floor);
  till.phone.disconnect();
  till.scan(KETTLE);
  await till.restart();
  till.phone.controls.failing.add('carts');
  await till.complete();
  await until(() => till.phone.select(selectCartsUnsaved));
  await till.restart();
  expect(till.cart().lines).toEqual([]);
  expect(till.phone.pendingCount()).toBe(1);
});

test('when the queue cannot be written there is no sale, and the cart stays', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  till.phone.controls.failing.add('outbox');
  await expect(till.complete()).rejects.toMatchObject({ code: 'storage_failed' });
  expect(till.cart().lines).toHaveLength(1);
  expect(await floor.list('/sales')).toEqual([]);
});

const restartOn = async stored => {
  const till = await openCounter(floor);
  const storage = till.phone.controls.stored('carts');
  await until(() => storage.size > 0);
  const [key] = storage.keys();
  storage.set(key, JSON.stringify(stored));
  await till.restart();
  return { till, readBack: () => JSON.parse(storage.get(key)) };
};

test('format 1 opens whole, with its tender and its down payment', async () => {
  const [inHand, [parked]] = [storedCarts.current, storedCarts.parked];
  const oldAccountId = inHand.payment.tenders[0].accountId;
  const { till } = await restartOn(
    JSON.parse(JSON.stringify(storedCarts).replaceAll(oldAccountId, floor.cashUzs.id))
  );
  expect(till.cart()).toMatchObject({ ...inHand, payment: {} });
  expect(till.review().total).toBe(2_565_000);
  expect(till.plan().change.amount).toBe(35_000);

  till.phone.dispatch(resumeCart(parked.clientId));
  expect(till.cart()).toMatchObject({ ...parked, payment: {} });
  expect(till.plan().terms).toEqual(parked.payment);
});

test('format 2 opens unchanged', async () => {
  const { till, readBack } = await restartOn(storedCarts2);
  expect(till.plan()).toMatchObject({ tenders: [{ amount: 1000 }], change: { amount: 25_000 } });
  expect(readBack()).toEqual(storedCarts2);
});

test('a newer format is left untouched while the till goes on', async () => {
  const { till, readBack } = await restartOn({ format: 3 });
  till.scan(KETTLE);
  await till.restart();
  expect(till.phone.select(selectCartsUnsaved)).toBe(true);
  expect(readBack()).toEqual({ format: 3 });
});
