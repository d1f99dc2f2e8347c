import { clearCart, setLinePrice } from '../../src/actions/cart.js';
import {
  currencySet,
  customerSet,
  discountSet,
  payTypeSet,
  pricesApplied,
  qtySet,
  rateApplied,
} from '../../src/reducers/cart.js';
import { withShopFloor } from '../sync/shopFloor.js';
import { KETTLE, openCounter } from './counter.js';

const floor = withShopFloor();
const setRate = usdRate => floor.standIn.call('PUT', '/company/rate', { usdRate });
const pricesOf = till => till.review().rows.map(row => row.price);
const typePrice = (till, amount, options) =>
  till.phone.dispatch(setLinePrice(floor.kettle.id, amount, options));

test('a cashier is stopped at the exact minimum, in either currency', async () => {
  await setRate(12_650);
  const till = await openCounter(floor);
  till.scan(KETTLE);
  expect(() => typePrice(till, 89_999, { belowMinConfirmed: true })).toThrow('below the minimum');
  typePrice(till, 90_000);
  till.edit(currencySet('USD'));
  expect(() => typePrice(till, 711)).toThrow('below the minimum');
  typePrice(till, 712);
  expect(await till.complete()).toMatchObject({ total: 712, currency: 'USD', rate: 12_650 });
});

test('the owner goes under the minimum only by confirming, and the sale logs it', async () => {
  const till = await openCounter(floor, 'owner');
  till.scan(KETTLE);
  expect(() => typePrice(till, 85_000)).toThrow('below the minimum');
  typePrice(till, 85_000, { belowMinConfirmed: true });
  expect((await till.complete()).overrides).toMatchObject([{ minPrice: 90_000, price: 85_000 }]);
});

test('dollar goods in a so’m cart keep one total to the end', async () => {
  const till = await openCounter(floor);
  till.scan('S1');
  till.scan(KETTLE);
  till.scan(KETTLE);
  expect(till.review().total).toBe(2_700_000);
  expect((await till.complete()).total).toBe(2_700_000);
});

test('ten switches of currency return the same price', async () => {
  await setRate(12_650);
  const till = await openCounter(floor);
  till.scan(KETTLE);
  for (let turn = 0; turn < 10; turn += 1) till.edit(currencySet(turn % 2 ? 'UZS' : 'USD'));
  expect(pricesOf(till)).toEqual([100_000]);
});

test('a discount sets each price and stops at each minimum', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  till.scan('S1');
  till.edit(discountSet(8));
  expect(pricesOf(till)).toEqual([92_000, 2_375_000]);
  typePrice(till, 95_000);
  expect(pricesOf(till)).toEqual([95_000, 2_375_000]);
});

test('installment reprices the cart, and going back restores what was typed', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  typePrice(till, 95_000);
  till.edit(currencySet('USD'));
  till.edit(payTypeSet('installment'));
  expect(till.review()).toMatchObject({ currency: 'UZS', total: 120_000 });
  till.edit(payTypeSet('cash'));
  expect(till.review()).toMatchObject({ currency: 'USD', total: 760 });
});

test('a new rate is shown, holds back a sale that converts, and applies when asked', async () => {
  const till = await openCounter(floor);
  till.scan('S1');
  await setRate(12_700);
  await expect(till.complete()).rejects.toMatchObject({ code: 'rate_changed' });
  await till.phone.sync();
  expect(till.review()).toMatchObject({ total: 2_500_000, newRate: 12_700 });
  till.edit(rateApplied(12_700));
  expect(await till.complete()).toMatchObject({ total: 2_540_000, rate: 12_700 });
});

test('a new rate does not hold back a sale in so’m alone', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  await setRate(12_700);
  await till.phone.sync();
  expect((await till.complete()).total).toBe(100_000);
});

test('a new price is shown, and applies only when asked', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  await floor.standIn.call('PATCH', `/products/${floor.kettle.id}`, {
    salePrice: 110_000,
    minPrice: 105_000,
  });
  await till.phone.sync();
  const [row] = till.review().repricedRows;
  expect(row).toMatchObject({ price: 100_000, problem: { code: 'below_min_price' } });
  till.edit(pricesApplied({ [row.line.id]: row.newPrices }));
  expect(till.review()).toMatchObject({ total: 110_000, blockedRow: null, repricedRows: [] });
});

test('a cleared cart carries nothing over', async () => {
  const customer = await floor.standIn.call('POST', '/customers', { name: 'Olim' });
  const till = await openCounter(floor, 'owner');
  till.scan(KETTLE);
  till.edit(customerSet(customer.id));
  till.edit(payTypeSet('credit'));
  typePrice(till, 50_000, { belowMinConfirmed: true });
  const { clientId } = till.cart();
  till.phone.dispatch(clearCart());
  till.scan(KETTLE);
  expect(till.cart()).toMatchObject({ customerId: null, payType: 'cash' });
  expect(till.cart().clientId).not.toBe(clientId);
  expect(pricesOf(till)).toEqual([100_000]);
});

test('an edit that would pass the amount limit is refused and changes nothing', async () => {
  const till = await openCounter(floor);
  till.scan(KETTLE);
  expect(() => till.edit(qtySet({ lineId: floor.kettle.id, qty: 999_999_999 }))).toThrow('limit');
  expect(till.review().total).toBe(100_000);
});
