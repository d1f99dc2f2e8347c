import fc from 'fast-check';

import { addToCart } from '../../src/actions/cart.js';
import { startExchange } from '../../src/actions/exchange.js';
import { currencySet } from '../../src/reducers/cart.js';
import { withShopFloor } from '../sync/shopFloor.js';
import { openCounter } from './counter.js';

const floor = withShopFloor();

const PRICES = [7300, 100_000, 1_322_575];
const RATES = [12_650, 12_811.5];

const anyPurchase = fc.record({
  goods: fc.nat(PRICES.length - 1),
  currency: fc.constantFrom('UZS', 'USD'),
  way: fc.constantFrom('cashUzs', 'cashUsd', 'cardUzs'),
  rate: fc.constantFrom(...RATES),
});

test('in any currencies, online or not, an exchange moves just the difference that the till showed', async () => {
  const { call } = floor.standIn;
  const products = PRICES.map(salePrice => ({ name: `At ${salePrice}`, salePrice, qty: 1e6 }));
  await call('POST', '/product-imports', { warehouseId: floor.warehouse.id, products });
  const all = await floor.list('/products');
  const tally = {};
  for (const { id } of await floor.list('/accounts')) {
    await call('POST', '/cash-ops', {
      type: 'income',
      accountId: id,
      amount: 1e9,
      category: 'Float',
    });
    tally[id] = 1e9;
  }
  const till = await openCounter(floor, 'owner');
  const { phone } = till;
  const wayIds = { cashUzs: 'UZS', cashUsd: 'USD', cardUzs: floor.cardUzs.id };
  const balancesIn = accounts =>
    Object.fromEntries(accounts.map(({ id, balance }) => [id, balance]));

  const setRate = async usdRate => {
    floor.time += 1000;
    await call('PUT', '/company/rate', { usdRate });
    await phone.sync();
  };

  /** Gives the sale, and the so'm that the buyer is out of pocket by it. */
  const buy = async ({ goods, currency, way, rate }) => {
    phone.dispatch(addToCart(all.find(({ name }) => name === products[goods].name)));
    till.edit(currencySet(currency));
    const { rests, exchange } = till.plan();
    const payout = exchange?.payout && { ...exchange.payout, amount: -exchange.payout.amount };
    const moved = rests.find(rest => rest.way.id === wayIds[way]) ?? payout;
    if (moved) tally[moved.way.account.id] += moved.amount;
    const paid = moved ? moved.amount * (moved.way.currency === 'USD' ? rate / 100 : 1) : 0;
    return { sale: await till.complete(wayIds[way]), paid };
  };

  const play = async (first, second, isOnline) => {
    await setRate(first.rate);
    const { sale, paid } = await buy(first);
    await setRate(second.rate);
    if (!isOnline) phone.disconnect();
    const back = {
      lines: [{ line: 0, qty: 1 }],
      reason: 'Too small',
      warehouseId: floor.warehouse.id,
    };
    phone.dispatch(
      startExchange({ ...back, sale, customerId: null, accountId: floor[second.way].id })
    );
    const inAll = paid + (await buy(second)).paid;

    if (first.rate === second.rate) {
      expect(Math.abs(inAll - PRICES[second.goods])).toBeLessThan((3 * first.rate) / 100);
    }
    expect(balancesIn(phone.shop.all('account'))).toEqual(tally);
    await phone.reconnect();
    expect(balancesIn(await floor.list('/accounts'))).toEqual(tally);
    expect(await floor.list('/reviews')).toEqual([]);
  };
  await fc.assert(fc.asyncProperty(anyPurchase, anyPurchase, fc.boolean(), play), {
    seed: 14,
    numRuns: 100,
    endOnFailure: true,
  });
}, 120_000);
