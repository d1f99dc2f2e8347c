import { invalidField } from './errors.js';
import { MAX_AMOUNT } from './limits.js';
import { toThousandths } from './quantity.js';

export const CURRENCIES = ['UZS', 'USD'];

/** Digits after the decimal mark. An amount is a whole number of so'm or of cents. */
export const DECIMALS = { UZS: 0, USD: 2 };

/** Throws on anything but a whole amount within the limit, so a float never reaches a ledger. */
export const checkedAmount = amount => {
  if (Math.abs(amount) > MAX_AMOUNT) {
    throw invalidField('amount', 'is above the limit of 10 000 000 000 000', {
      reason: 'tooLarge',
    });
  }
  if (!Number.isInteger(amount)) throw new TypeError(`Money must be an integer, not ${amount}`);
  return amount;
};

/** A rate or a percentage, which has at most two decimals, as an exact integer. */
export const toHundredths = value => BigInt(Math.round(value * 100));

const ROUNDING_OFFSETS = {
  down: () => 0n,
  halfUp: denominator => denominator / 2n,
  up: denominator => denominator - 1n,
};

/** `amount x numerator / denominator` with one rounding, which is away from 0 for a negative. */
export const scaleAmount = (amount, numerator, denominator, rounding) => {
  const product = BigInt(Math.abs(checkedAmount(amount))) * numerator;
  const size = Number((product + ROUNDING_OFFSETS[rounding](denominator)) / denominator);
  return checkedAmount(amount < 0 ? 0 - size : size);
};

/** The exact fraction `[numerator, denominator]` that takes an amount from one currency to another. */
export const exchangeFraction = (from, to, rate) => {
  if (from === to) return [1n, 1n];
  if (!rate) throw invalidField('rate', 'a USD rate is needed', { reason: 'noRate' });
  return from === 'USD' ? [toHundredths(rate), 10_000n] : [10_000n, toHundredths(rate)];
};

/** Converts at `rate` so'm a dollar. Money that moves rounds half up; a price passes `'up'`. */
export const convert = (amount, from, to, rate, rounding = 'halfUp') =>
  scaleAmount(amount, ...exchangeFraction(from, to, rate), rounding);

/** Whether one `{ amount, currency }` is worth less than another, with no rounding. */
export const isWorthLess = (one, other, rate) => {
  const [numerator, denominator] = exchangeFraction(one.currency, other.currency, rate);
  return BigInt(one.amount) * numerator < BigInt(other.amount) * denominator;
};

/** Whether a difference in so'm is no more than one cent, which dollars cannot pay more finely. */
export const isWithinACent = (differenceUzs, rate) =>
  !isWorthLess(
    { amount: 1, currency: 'USD' },
    { amount: Math.abs(differenceUzs), currency: 'UZS' },
    rate
  );

/** The sum of amounts, within the limit. */
export const sumAmounts = amounts => checkedAmount(amounts.reduce((sum, each) => sum + each, 0));

/** `qty x price`, rounded half up. */
export const lineTotal = (qty, price) =>
  scaleAmount(price, BigInt(toThousandths(qty)), 1000n, 'halfUp');

/** Whether a line states its total, and not just a price for one unit. */
export const hasOwnTotal = ({ total }) => typeof total === 'number';

/** What a line costs: its own `total` if it has one, or else `qty x price`. */
export const totalOfLine = ({ qty, price, total }) => total ?? lineTotal(qty, price);

/** A line's `{ price, total }`. With a total of its own, the price is `total / qty`, rounded half up. */
export const lineFigures = line => {
  const total = totalOfLine(line);
  const qty = BigInt(toThousandths(line.qty));
  return {
    price: hasOwnTotal(line) ? scaleAmount(total, 1000n, qty, 'halfUp') : line.price,
    total,
  };
};

/** The total of lines. */
export const linesTotal = lines => sumAmounts(lines.map(totalOfLine));

/** Whether a new rate is over 5% from the last, which is more often a typo than the market. */
export const isRateJump = (lastRate, newRate) => {
  if (!lastRate) return false;
  const last = toHundredths(lastRate);
  const step = toHundredths(newRate) - last;
  return (step < 0n ? -step : step) * 20n > last;
};
