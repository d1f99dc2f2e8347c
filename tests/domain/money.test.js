import fc from 'fast-check';

import { formatAmount, formatMoney } from '../../domain/format.js';
import { convert, isRateJump, lineTotal, linesTotal } from '../../domain/money.js';
import { appliedPayment } from '../../domain/payments.js';
import {
  discountedPrice,
  isBelowMinimum,
  listPrice,
  suggestedPrice,
} from '../../domain/pricing.js';
import { addQty } from '../../domain/quantity.js';
import { quantityProblem, stockProblems } from '../../domain/saleRules.js';
import { readAmount, readQuantity, readRate } from '../../domain/typedNumbers.js';

const holds = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 500 });
const anyRate = fc.integer({ min: 100_000, max: 3_000_000 }).map(hundredths => hundredths / 100);
const anyCurrency = fc.constantFrom('UZS', 'USD');
const kettle = { id: 'kettle', unit: 'pcs', minPrice: 90_000, priceCurrency: 'UZS' };

describe('conversion and totals', () => {
  test('dollars become the nearest so’m, a half going up', () =>
    holds(fc.integer({ min: 0, max: 2e9 }), anyRate, (cents, rate) => {
      const exact = BigInt(cents) * BigInt(rate.toFixed(2).replace('.', ''));
      const error = BigInt(convert(cents, 'USD', 'UZS', rate)) * 10_000n - exact;
      expect(error > -5000n && error <= 5000n).toBe(true);
    }));

  test('a line rounds half up, and a total is the sum of its rounded lines', () => {
    expect(lineTotal(2.3, 3000)).toBe(6900);
    expect(lineTotal(1.005, 100)).toBe(101);
    expect(linesTotal(Array(3).fill({ qty: 0.5, price: 1 }))).toBe(3);
  });

  test('amounts are exact up to the limit and refused past it', () => {
    expect(lineTotal(3, 3_333_333_333_333)).toBe(9_999_999_999_999);
    expect(() => lineTotal(2, 5_000_000_000_001)).toThrow('above the limit');
    expect(() => lineTotal(1, 0.1)).toThrow('must be an integer');
  });

  test('converting with no rate says so', () => {
    expect(() => convert(100, 'USD', 'UZS', null)).toThrow('a USD rate is needed');
  });

  test('a rate over 5% from the last is a jump', () => {
    const jumps = [13_125, 13_125.01, 11_875, 11_874.99].map(rate => isRateJump(12_500, rate));
    expect(jumps).toEqual([false, true, false, true]);
  });

  test('a dollar payment within a cent settles what is owed', () => {
    const pay = amount => appliedPayment({ amount, currency: 'USD', rate: 12_650 }, 100_000);
    expect([789, 790, 791].map(pay)).toEqual([99_809, 100_000, 100_000]);
    expect(() => pay(792)).toThrow('Overpayment');
  });
});

describe('prices', () => {
  test.each([
    [100_000, 'UZS', 10, 'UZS', 110_000],
    [10_000, 'USD', 10, 'USD', 11_000],
    [80_000, 'UZS', 25, 'UZS', 100_000],
    [80_001, 'UZS', 25, 'UZS', 101_000],
    [1000, 'USD', 12.5, 'UZS', 141_000],
  ])('cost %d %s plus %d percent in %s', (cost, costCurrency, markupPct, priceCurrency, price) => {
    expect(suggestedPrice({ cost, costCurrency, markupPct, priceCurrency, rate: 12_500 })).toBe(
      price
    );
  });

  test.each([
    [89_999, 'UZS', true],
    [90_000, 'UZS', false],
    [711, 'USD', true],
    [712, 'USD', false],
  ])('%d %s against a minimum of 90,000 at 12,650', (price, currency, isBelow) => {
    expect(isBelowMinimum(kettle, price, currency, 12_650)).toBe(isBelow);
  });

  test('the minimum that is shown is the lowest price allowed', () =>
    holds(
      fc.nat(1e8),
      anyCurrency,
      anyCurrency,
      anyRate,
      (minPrice, priceCurrency, shown, rate) => {
        const product = { minPrice, priceCurrency };
        const lowest = listPrice(product, 'minPrice', shown, rate);
        expect(isBelowMinimum(product, lowest, shown, rate)).toBe(false);
        expect(isBelowMinimum(product, lowest - 1, shown, rate)).toBe(true);
      }
    ));

  test('a discount stops at the minimum and never raises a price', () => {
    expect(discountedPrice(100_000, 5, 90_000)).toBe(95_000);
    expect(discountedPrice(100_000, 15, 90_000)).toBe(90_000);
    expect(discountedPrice(85_000, 15, 90_000)).toBe(85_000);
  });
});

describe('quantities', () => {
  test('fractions add up exactly', () => expect(addQty(addQty(0.3, -0.1), -0.2)).toBe(0));

  test('only measured goods sell in fractions', () => {
    expect(quantityProblem(kettle, 0.5).code).toBe('invalid');
    expect(quantityProblem({ unit: 'м' }, 0.5)).toBeNull();
  });

  test('stock is checked on the sum of a product’s lines', () => {
    const lines = Array(2).fill({ productId: 'kettle', qty: 2 });
    expect(stockProblems(lines, () => 3)[0].message).toBe('Insufficient stock: 3 left');
    expect(stockProblems(lines, () => 4)).toEqual([]);
  });
});

describe('typed numbers', () => {
  test.each([
    ['12,5', 'USD', 1250],
    ['12.5', 'USD', 1250],
    ['.5', 'USD', 50],
    ['1,250.50', 'USD', 125_050],
    ['1.250,5', 'USD', 125_050],
    ['100,000', 'UZS', 100_000],
    [' 1 250 000 ', 'UZS', 1_250_000],
    ['1\u00a0250\u202f000', 'UZS', 1_250_000],
    ['1,250,000', 'UZS', 1_250_000],
    ['1.250.000', 'UZS', 1_250_000],
    ['1 250 000,00', 'UZS', 1_250_000],
  ])('%s %s', (text, currency, value) => expect(readAmount(text, currency)).toEqual({ value }));

  test.each([
    ['1e3', 'UZS', 'notANumber'],
    ['1,25,000', 'UZS', 'notANumber'],
    ['-5', 'UZS', 'negative'],
    ['', 'UZS', 'empty'],
    ['12,5', 'UZS', 'wholeOnly'],
    ['1250.000', 'UZS', 'ambiguous'],
    ['1,250', 'USD', 'ambiguous'],
    ['0.125', 'USD', 'tooManyDecimals'],
    ['10000000000001', 'UZS', 'tooLarge'],
  ])('%s %s is refused as %s', (text, currency, reason) =>
    expect(readAmount(text, currency)).toEqual({ reason })
  );

  test('a quantity follows its unit', () => {
    expect(readQuantity('1,250', 'kg')).toEqual({ value: 1.25 });
    expect(readQuantity('1,250', 'kg', { fromFile: true })).toEqual({ reason: 'ambiguous' });
    expect(readQuantity('0.5', 'pcs')).toEqual({ reason: 'wholeOnly' });
    expect(readQuantity('0', 'pcs')).toEqual({ reason: 'zero' });
    expect(readQuantity('4780000123454', 'pcs')).toEqual({ reason: 'tooLarge' });
  });

  test('a rate takes grouping and decimals', () => {
    const rates = ['12,500', '12 650,55'].map(text => readRate(text).value);
    expect(rates).toEqual([12_500, 12_650.55]);
  });

  test('what a field shows reads back as the same amount', () =>
    holds(fc.integer({ min: 0, max: 1e13 }), anyCurrency, (value, currency) => {
      expect(readAmount(formatAmount(value, currency), currency)).toEqual({ value });
    }));

  test('odd text gives a whole amount or a reason', () =>
    holds(
      fc.string({ unit: fc.constantFrom(..."0123456789 .,-e'$\u00a0٣") }),
      anyCurrency,
      (text, currency) => {
        const { value, reason } = readAmount(text, currency);
        expect(Number.isSafeInteger(value)).toBe(!reason);
      }
    ));

  test('money is written with its currency', () => {
    expect(formatMoney(-5, 'USD')).toBe('-$0.05');
    expect(formatMoney(1_250_000, 'UZS')).toBe("1\u00a0250\u00a0000\u00a0so'm");
  });
});
