import { accountForbidden, mayUseAccount } from '../accounts.js';
import { RuleError, invalidField } from '../errors.js';
import { formatDecimal } from '../format.js';
import { overdraftProblem } from '../payments.js';
import { isCountedAfter } from './entries.js';

/**
 * An account whose money a command moves. Its maker must be one who may. Work from before a count
 * leaves the balance as it is, so to such work the account is never short.
 */
export const accountFor = (books, id, actor) => {
  const account = books.use('account', id, { field: 'accountId' });
  if (!mayUseAccount(actor, account)) throw accountForbidden(id);
  return isCountedAfter(account, books.at) ? { ...account, balance: Infinity } : account;
};

/** Notes that an account holds less than `amount`, or gives the id of the owner who allowed it. */
export const checkFunds = (books, account, { amount, allowOverdraft }, actor) => {
  const problem = overdraftProblem(account, amount);
  if (problem && allowOverdraft) return actor.confirmedBy ?? actor.id;
  books.note(problem);
  return null;
};

/**
 * The key of `{ inForce, wasEverInForce }`: the company's rate when a command was made, and whether
 * the company has ever had the command's own.
 */
export const rateKey = ({ rate }) => ['rate', rate ?? 0];

/** The refusal for a rate that is not the one in force. */
export const rateChanged = inForce =>
  new RuleError(
    'rate_changed',
    inForce
      ? `The rate has changed: it is ${formatDecimal(inForce)}`
      : 'No USD rate is set: the owner sets it in Setup',
    { rate: inForce }
  );

/** The refusal for converting at a `rate` that is not in force, or null. Throws if there is none. */
export const rateProblem = (rate, inForce) => {
  if (!rate && inForce) throw invalidField('rate', 'is required to convert', { reason: 'noRate' });
  if (!rate) throw rateChanged(null);
  return rate === inForce ? null : rateChanged(inForce);
};

/** A command keeps a rate that the company once had, as from a phone that had not heard of the new one. */
export const valuingRate = (sent, { inForce, wasEverInForce }) =>
  wasEverInForce || !inForce ? sent : inForce;

/** The rate that values a command that converts. It notes one that is not in force. */
export const checkedRate = (books, body) => {
  const rates = books.get(...rateKey(body));
  books.note(rateProblem(body.rate, rates.inForce));
  return valuingRate(body.rate, rates);
};
