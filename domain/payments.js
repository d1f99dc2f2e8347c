import { RuleError } from './errors.js';
import { formatMoney } from './format.js';
import { convert, isWithinACent } from './money.js';

/** The so'm that a payment in an account's currency is worth against `owed`, which may be less. */
export const paymentWorth = ({ amount, currency, rate }, owed) => {
  const worth = convert(amount, currency, 'UZS', rate);
  return currency === 'USD' && owed > 0 && isWithinACent(worth - owed, rate) ? owed : worth;
};

/** The so'm that a payment takes off `owed`. Throws `overpayment` past it. */
export const appliedPayment = (payment, owed) => {
  const worth = paymentWorth(payment, owed);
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
