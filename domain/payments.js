import { invalidField, RuleError } from './errors.js';
import { formatMoney } from './format.js';
import { convert, isWithinACent } from './money.js';

/**
 * Splits a payment in an account's currency into the so'm that it takes off `owed`, as `amountUzs`,
 * and the `excess` that is left of it, in its own currency.
 */
export const splitPayment = ({ amount, currency, rate }, owed) => {
  const worth = convert(amount, currency, 'UZS', rate);
  const isExact = currency === 'USD' && owed > 0 && isWithinACent(worth - owed, rate);
  if (isExact) return { amountUzs: owed, excess: 0 };
  if (worth <= owed) return { amountUzs: worth, excess: 0 };
  return { amountUzs: owed, excess: amount - convert(owed, 'UZS', currency, rate, 'up') };
};

/** The refusal for a payment that has an excess. */
export const overpayment = owed =>
  new RuleError('overpayment', `Overpayment: only ${formatMoney(owed, 'UZS')} is owed`, { owed });

/** The so'm that a payment takes off `owed`. Throws `overpayment` past it. */
export const appliedPayment = (payment, owed) => {
  const { amountUzs, excess } = splitPayment(payment, owed);
  if (excess > 0) throw overpayment(owed);
  return amountUzs;
};

/** The refusal for taking `amount` out of an account that holds less, or null. */
export const overdraftProblem = ({ id, balance, currency }, amount) =>
  amount > balance
    ? new RuleError(
        'insufficient_balance',
        `Insufficient balance: ${formatMoney(balance, currency)} in the account`,
        { accountId: id, balance, currency }
      )
    : null;

/** What a transfer adds to an account in the currency `to`. Throws if that comes to nothing. */
export const transferredAmount = (amount, from, to, rate) => {
  const received = convert(amount, from, to, rate);
  if (received === 0) throw invalidField('amount', 'is less than a cent', { reason: 'zero' });
  return received;
};
