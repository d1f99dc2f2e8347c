import { invalidField, RuleError } from './errors.js';
import { formatMoney } from './format.js';
import { convert, isWithinACent } from './money.js';

/** The so'm that a payment in an account's currency takes off `owed`. Throws `overpayment` past it. */
export const appliedPayment = ({ amount, currency, rate }, owed) => {
  const worth = convert(amount, currency, 'UZS', rate);
  if (currency === 'USD' && owed > 0 && isWithinACent(worth - owed, rate)) return owed;
  if (worth > owed) {
    throw new RuleError('overpayment', `Overpayment: only ${formatMoney(owed, 'UZS')} is owed`, {
      owed,
    });
  }
  return worth;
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
