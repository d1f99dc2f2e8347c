import fc from 'fast-check';

import { spreadTotal } from '../../domain/discounts.js';
import { lineCostProblem } from '../../domain/saleRules.js';
import {
  cartReducer,
  currencySet,
  discountSet,
  lineRemoved,
  payTypeSet,
  qtySet,
  totalAgreed,
} from '../../src/reducers/cart.js';
import { emptyCart, lineFor } from '../../src/till/cart.js';
import { priceCart } from '../../src/till/cartPricing.js';
import { agreedLineTotals, hagglingRange, roundFigures } from '../../src/till/haggling.js';

const anyCurrency = fc.constantFrom('UZS', 'USD');
const anyQty = fc.oneof(
  fc.integer({ min: 1, max: 20 }),
  fc.integer({ min: 1, max: 9000 }).map(grams => grams / 1000)
);
const anyGoods = fc
  .tuple(fc.nat(20_000), fc.nat(3000), fc.constantFrom(1, 100), anyCurrency, anyQty)
  .map(([minimum, margin, scale, priceCurrency, qty]) => ({
    minPrice: minimum * scale,
    salePrice: (minimum + margin) * scale,
    priceCurrency,
    qty,
  }));

const counterOf = (goods, rate = 12_500) => {
  const products = goods.map((fields, at) => ({
    id: `${at}`,
    unit: 'kg',
    priceCurrency: 'UZS',
    installmentPrice: fields.salePrice * 2,
    ...fields,
  }));
  const lines = products.map(product => ({ ...lineFor(product), qty: product.qty ?? 1 }));
  const cart = { ...emptyCart(() => 'id'), rate, lines };
  const rangeIn = currency => hagglingRange(cart, currency, { get: (_, id) => products[id] });
  const agree = (amount, currency = 'UZS') => {
    const totalsByLineId = agreedLineTotals(cart, amount, rangeIn(currency));
    return cartReducer({ ...cart, discountPct: 3 }, totalAgreed({ totalsByLineId, currency }));
  };
  const refusals = agreed =>
    priceCart(agreed)
      .rows.map(({ line, cost }) => lineCostProblem(products[line.id], cost, agreed))
      .filter(Boolean);
  return { rangeIn, agree, refusals };
};

const anyCounter = fc
  .tuple(
    fc.array(anyGoods, { minLength: 1, maxLength: 8 }),
    fc.integer({ min: 1_000_000, max: 1_500_000 })
  )
  .map(([goods, hundredths]) => counterOf(goods, hundredths / 100));

/** A counter with a total between the bounds that `boundsOf(range)` gives, and the cart agreed at it. */
const anyDeal = boundsOf =>
  fc.tuple(anyCounter, anyCurrency).chain(([counter, currency]) => {
    const range = counter.rangeIn(currency);
    return fc.integer(boundsOf(range)).map(amount => ({
      ...counter,
      range,
      amount,
      currency,
      cart: counter.agree(amount, currency),
    }));
  });
const anyAllowedDeal = anyDeal(({ lowest, asked }) => ({ min: lowest, max: asked }));

const holds = (...property) => fc.assert(fc.property(...property), { seed: 2027, numRuns: 600 });
const lineTotals = cart => priceCart(cart).rows.map(row => row.total);

test('any allowed total is met exactly, with no line under its minimum in either currency', () =>
  holds(anyAllowedDeal, anyCurrency, ({ cart, amount, currency, refusals }, shownIn) => {
    expect(priceCart(cart)).toMatchObject({ total: amount, currency });
    expect(refusals(cartReducer(cart, currencySet(shownIn)))).toEqual([]);
  }));

test('each line gives by its room above its minimum, and never rises', () =>
  holds(anyAllowedDeal, ({ cart, amount, range: { lines, asked, lowest } }) => {
    lineTotals(cart).forEach((total, at) => {
      const room = Math.max(0, lines[at].total - lines[at].minimum);
      const fairShare = room && ((asked - amount) * room) / (asked - lowest);
      expect(total).toBeLessThanOrEqual(lines[at].total);
      expect(Math.abs(lines[at].total - total - fairShare)).toBeLessThanOrEqual(100);
    });
  }));

test('a total under the lowest is met too, and always needs the owner', () =>
  holds(
    anyDeal(({ lowest }) => ({ min: 0, max: lowest })),
    ({ cart, amount, range, refusals }) => {
      fc.pre(amount < range.lowest);
      expect(priceCart(cart).total).toBe(amount);
      expect(Math.min(...lineTotals(cart))).toBeGreaterThanOrEqual(0);
      expect(refusals(cart)[0].code).toBe('below_min_price');
    }
  ));

test('no later change of quantity takes an allowed deal under a minimum', () =>
  holds(anyAllowedDeal, anyQty, ({ cart, refusals }, qty) => {
    expect(refusals(cartReducer(cart, qtySet({ lineId: '0', qty })))).toEqual([]);
  }));

describe('after a deal', () => {
  const cart = counterOf([
    { salePrice: 100_000, minPrice: 90_000, qty: 2 },
    { salePrice: 50_000, minPrice: 40_000 },
  ]).agree(235_000);
  const after = action => lineTotals(cartReducer(cart, action));

  test('more units cost the full price, and fewer keep their share', () => {
    expect(lineTotals(cart)).toEqual([190_000, 45_000]);
    expect(after(qtySet({ lineId: '0', qty: 3 }))).toEqual([290_000, 45_000]);
    expect(after(qtySet({ lineId: '0', qty: 1 }))).toEqual([95_000, 45_000]);
    expect(after(lineRemoved('0'))).toEqual([45_000]);
  });

  test('a percent replaces it, and an installment keeps its own prices', () => {
    expect(after(discountSet(1))).toEqual([198_000, 49_500]);
    expect(after(payTypeSet('installment'))).toEqual([400_000, 100_000]);
  });
});

test('round prices give round lines', () => {
  const lines = [1, 2, 3].map(() => ({ total: 50_000, minimum: 40_000 }));
  expect(spreadTotal(lines, 140_000)).toEqual([46_700, 46_600, 46_700]);
});

test.each([
  [11_730_000, 'UZS', 11_200_000, [11_700_000, 11_600_000, 11_500_000, 11_000_000]],
  [100_000, 'UZS', 90_000, [99_000, 98_000, 95_000, 90_000]],
  [43_700, 'UZS', 43_700, [43_500]],
  [93_840, 'USD', 88_000, [93_500, 93_000, 92_000, 90_000]],
  [150, 'UZS', 0, []],
])('%d %s with a lowest of %d offers round figures', (total, currency, lowest, figures) => {
  expect(roundFigures(total, currency, lowest, 4)).toEqual(figures);
});
