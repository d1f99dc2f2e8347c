import fc from 'fast-check';

import {
  cartReducer,
  currencySet,
  discountSet,
  paymentEdited,
  payTypeSet,
  priceTyped,
  qtySet,
  tendersSet,
  unitAdded,
} from '../../src/reducers/cart.js';
import { emptyCart, lineFor } from '../../src/till/cart.js';
import { priceCart } from '../../src/till/cartPricing.js';
import { ON_CREDIT } from '../../src/till/paymentPlan.js';
import { saleCommand } from '../../src/till/saleCommand.js';
import { viewCart, viewPayment } from '../../src/till/tillView.js';

const ID = '5b0c1f0e-7c56-4d0b-9d1e-0c6a1f3b7a01';
const ACCOUNTS = ['UZS', 'USD'].map(currency => ({
  id: `drawer ${currency}`,
  currency,
  sorted: true,
  active: true,
}));

const anyCurrency = fc.constantFrom('UZS', 'USD');
const anyIndex = fc.nat(2);
const anyProduct = fc
  .tuple(fc.integer({ min: 1, max: 200_000 }), fc.nat(50_000), fc.nat(50_000), anyCurrency)
  .map(([minPrice, margin, surcharge, priceCurrency]) => ({
    unit: 'kg',
    minPrice,
    salePrice: minPrice + margin,
    installmentPrice: minPrice + margin + surcharge,
    priceCurrency,
  }));
const anyTender = fc.record({ wayId: anyCurrency, amount: fc.option(fc.nat(5_000_000)) });

// A cashier's typed price goes in unchecked here, as if its minimum had risen since.
const anyEdit = fc.oneof(
  anyCurrency.map(currencySet),
  fc.constantFrom('cash', 'credit', 'installment').map(payTypeSet),
  fc.nat(10_000).map(hundredths => discountSet(hundredths / 100)),
  fc
    .tuple(anyIndex, fc.integer({ min: 1, max: 9000 }))
    .map(([at, grams]) => qtySet({ lineId: `product ${at}`, qty: grams / 1000 })),
  fc
    .tuple(anyIndex, fc.nat(400_000), anyCurrency)
    .map(([at, amount, currency]) =>
      priceTyped({ lineId: `product ${at}`, price: { amount, currency, belowMinConfirmed: true } })
    ),
  fc.uniqueArray(anyTender, { selector: ({ wayId }) => wayId }).map(tendersSet),
  anyCurrency.map(changeWayId => paymentEdited({ changeWayId }))
);

const tillOf = ([goods, rateHundredths, edits]) => {
  const rate = rateHundredths / 100;
  const products = goods.map((fields, at) => ({ ...fields, id: `product ${at}` }));
  const tables = {
    product: products,
    account: ACCOUNTS,
    approval: [],
    warehouse: [{ id: 'shop', active: true }],
    customer: [{ id: 'buyer', phone: '+998901234567', address: 'Chilonzor' }],
  };
  const shop = {
    all: type => tables[type],
    get: (type, id) => tables[type]?.find(record => record.id === id),
    company: () => ({ usdRate: rate }),
    stock: () => 100,
    findCode: () => null,
  };
  const additions = products.map(product =>
    unitAdded({ line: lineFor(product), warehouseId: 'shop', rate })
  );
  const cart = [...additions, ...edits].reduce(cartReducer, {
    ...emptyCart(() => ID),
    customerId: 'buyer',
  });
  const context = { shop, employee: { id: 'ali', role: 'cashier' }, chosenDrawerIds: [], now: 0 };
  // In ten-thousandths of a so'm, where nothing rounds.
  const worth = (amount, currency) =>
    BigInt(amount) * BigInt(currency === 'USD' ? rateHundredths : 10_000);
  return { cart, context, products, worth };
};

const holdsForAnyTill = check =>
  fc.assert(
    fc.property(
      fc
        .tuple(
          fc.array(anyProduct, { minLength: 1, maxLength: 3 }),
          fc.integer({ min: 1_000_000, max: 1_500_000 }),
          fc.array(anyEdit, { maxLength: 8 })
        )
        .map(tillOf),
      check
    ),
    { seed: 2027, numRuns: 400 }
  );

const commandOf = ({ cart, context }) => {
  const view = viewCart(cart, context);
  fc.pre(!view.review.blockedRow && view.review.total > 0);
  const { plan } = viewPayment(view, context, ON_CREDIT);
  fc.pre(!(plan.terms?.downPayment >= view.review.total));
  return saleCommand(view.cart, view.review, plan, context);
};

test('a total is the sum of its lines, and switching currency moves a line by less than a cent', () =>
  holdsForAnyTill(({ cart, worth }) => {
    const [inSom, inDollars] = ['UZS', 'USD'].map(currency =>
      priceCart({ ...cart, currency, payType: 'cash' })
    );
    for (const { rows, total } of [inSom, inDollars]) {
      expect(total).toBe(rows.reduce((sum, row) => sum + row.total, 0));
    }
    inSom.rows.forEach(({ total }, at) => {
      const gap = worth(inDollars.rows[at].total, 'USD') - worth(total, 'UZS');
      expect((gap < 0n ? -gap : gap) < worth(1, 'USD')).toBe(true);
    });
  }));

test('any toggling of currency and payment type comes back to the same prices', () =>
  holdsForAnyTill(({ cart }) => {
    const away = [
      currencySet('USD'),
      payTypeSet('installment'),
      currencySet('UZS'),
      payTypeSet('cash'),
      currencySet('USD'),
    ];
    const back = [...away, ...away, currencySet(cart.currency), payTypeSet(cart.payType)];
    expect(priceCart(back.reduce(cartReducer, cart))).toEqual(priceCart(cart));
  }));

test('no sale that a cashier can complete is under a minimum', () =>
  holdsForAnyTill(till => {
    const { body } = commandOf(till);
    expect(body.allowBelowMin).toBeUndefined();
    for (const { productId, qty, price, total } of body.lines) {
      const { minPrice, priceCurrency } = till.products.find(({ id }) => id === productId);
      const minTotal = (BigInt(Math.round(qty * 1000)) * BigInt(minPrice) + 500n) / 1000n;
      const isAtLeast = (paid, least) =>
        till.worth(paid, body.currency) >= till.worth(least, priceCurrency);
      const isAllowed =
        total === undefined
          ? isAtLeast(price, minPrice) || isAtLeast(Math.round(qty * price), minTotal)
          : isAtLeast(total, minTotal);
      expect(isAllowed).toBe(true);
    }
  }));

test('tenders less change, plus what is owed, come to the total within a cent', () =>
  holdsForAnyTill(till => {
    const { worth } = till;
    const { tenders, change, credit, contract, total, currency } = commandOf(till).preview;
    const taken = tenders.reduce((sum, tender) => sum + worth(tender.amount, tender.currency), 0n);
    const given = change ? worth(change.amount, change.currency) : 0n;
    const owed = worth(credit + (contract ? contract.total - contract.downPayment : 0), 'UZS');
    const gap = taken - given + owed - worth(total, currency);
    const hasDollars = [...tenders, change, { currency }].some(each => each?.currency === 'USD');
    expect((gap < 0n ? -gap : gap) <= (hasDollars ? worth(1, 'USD') + worth(1, 'UZS') : 0n)).toBe(
      true
    );
  }));
