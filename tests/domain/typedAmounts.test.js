import fc from 'fast-check';

import { formatAmount } from '../../domain/format.js';
import { groupTyped, readAmount, rereadAmount } from '../../domain/typedNumbers.js';

const holds = (...args) => fc.assert(fc.property(...args), { seed: 2027, numRuns: 500 });
const plain = text => text.replaceAll('\u00a0', ' ');
const typeKeys = keys => [...keys].reduce((text, key) => groupTyped(text + key).text, '');

test('so’m are grouped at every key as they will be shown', () =>
  holds(fc.integer({ min: 1, max: 1e13 }), amount => {
    expect(typeKeys(String(amount))).toBe(formatAmount(amount, 'UZS'));
  }));

test('grouping never changes what keys or a paste read as', () => {
  const keys = fc.string({ unit: fc.constantFrom(...'0012599., '), maxLength: 12 });
  holds(keys, fc.constantFrom('UZS', 'USD'), (typed, currency) => {
    const { value } = readAmount(typed, currency);
    fc.pre(value !== undefined);
    expect(readAmount(typeKeys(typed), currency)).toEqual({ value });
    expect(readAmount(groupTyped(typed).text, currency)).toEqual({ value });
  });
});

test.each([
  ['1,250,000', 'UZS', { value: 1_250_000 }],
  ['1.250.000', 'UZS', { value: 1_250_000 }],
  ['1 250 000', 'UZS', { value: 1_250_000 }],
  ['12,5', 'USD', { value: 1250 }],
  ['12,5', 'UZS', { reason: 'wholeOnly' }],
  ['1,250', 'USD', { reason: 'ambiguous' }],
  ['1250.000', 'UZS', { reason: 'ambiguous' }],
  ['12 50', 'USD', { reason: 'notANumber' }],
])('%s typed as %s reads as %j', (keys, currency, reading) => {
  expect(readAmount(typeKeys(keys), currency)).toEqual(reading);
});

test.each([
  ['15|50_000', '1 5|50 000'],
  ['1_25|_000', '125| 000'],
  ['1|250', '1| 250'],
  ['|00_000', '|00000'],
  ['2|00000', '2|00 000'],
])('an edit that leaves %s shows as %s', (edited, shown) => {
  const typed = edited.replaceAll('_', '\u00a0');
  const { text, caret } = groupTyped(typed.replace('|', ''), typed.indexOf('|'));
  expect(plain(`${text.slice(0, caret)}|${text.slice(caret)}`)).toBe(shown);
});

test('no amount but a small number of so’m changes currency without a question', () =>
  holds(fc.integer({ min: 1, max: 1e13 }), fc.boolean(), (amount, wasDollars) => {
    const [from, to] = wasDollars ? ['USD', 'UZS'] : ['UZS', 'USD'];
    const reading = rereadAmount(formatAmount(amount, from), from, to, 12_650);
    if (from === 'UZS' && amount < 1000) expect(reading).toEqual({ value: amount * 100 });
    else expect(reading).toEqual({ was: { amount, currency: from }, choices: expect.any(Array) });
  }));
