import moment from 'moment';

import { daysBetween } from './businessDay.js';
import { RuleError, invalidField } from './errors.js';
import { scaleAmount } from './money.js';

const MONTHLY_STEP = 1000;
const MOST_MONTHS_AHEAD = 3;

/** The so'm that a contract spreads over its months. */
export const financedAmount = ({ total, downPayment }) => total - downPayment;

/** Whether a customer can be reached, as an installment requires. */
export const hasContacts = ({ phone, address }) => Boolean(phone && address);

/** The refusal for a down payment that leaves nothing to finance, or null. */
export const downPaymentProblem = (total, downPayment) =>
  downPayment >= total
    ? invalidField('downPayment', 'must be less than the total', { reason: 'downPaymentTooLarge' })
    : null;

// Counted from the start each time, so that a short February does not pull later dates back.
const dueDateOf = (startDate, n) =>
  moment.utc(Date.parse(startDate)).add(n, 'months').toISOString().slice(0, 10);

/** Whether a contract starts over three months ahead, so that nothing is overdue for a long time. */
export const startsFarAhead = ({ startDate }, today) =>
  startDate > dueDateOf(today, MOST_MONTHS_AHEAD);

/** The refusal for a start date that only the owner may give, or null. */
export const startProblem = (terms, today, { role }) =>
  role !== 'owner' && startsFarAhead(terms, today)
    ? new RuleError('forbidden', 'Only the owner can start a contract over three months ahead', {
        field: 'contract.startDate',
        reason: 'startTooFar',
      })
    : null;

const monthlyAmount = terms =>
  scaleAmount(financedAmount(terms), 1n, BigInt(terms.months * MONTHLY_STEP), 'down') *
  MONTHLY_STEP;

/** What all the months come to, once the so'm that were `returned` in goods are taken off. */
const scheduledAmount = terms => financedAmount(terms) - (terms.returned ?? 0);

/** What the first `items` months come to. So a return comes off the last months first. */
const dueThrough = (terms, items) =>
  Math.min(items < terms.months ? monthlyAmount(terms) * items : Infinity, scheduledAmount(terms));

/** The `{ n, dueDate, amount }` items of a contract's terms. The last absorbs the remainder. */
export const plannedSchedule = terms =>
  Array.from({ length: terms.months }, (_, index) => ({
    n: index + 1,
    dueDate: dueDateOf(terms.startDate, index + 1),
    amount: dueThrough(terms, index + 1) - dueThrough(terms, index),
  }));

/** The so'm still owed. `paid` counts payments after the down payment. */
export const contractRemaining = contract =>
  contract.cancelled ? 0 : scheduledAmount(contract) - contract.paid;

/** The number of the oldest item that is not paid in full, while something is owed. */
const nextItem = contract => {
  const monthly = monthlyAmount(contract);
  const paidItems = monthly ? scaleAmount(contract.paid, 1n, BigInt(monthly), 'down') : Infinity;
  return Math.min(paidItems + 1, contract.months);
};

/** The due date of the oldest item that is not paid in full, or null when nothing is owed. */
export const nextDueDate = contract =>
  contractRemaining(contract) > 0 ? dueDateOf(contract.startDate, nextItem(contract)) : null;

/** Days since a contract's `nextDueDate`; 0 until the day after it. */
export const daysOverdue = (contract, today) =>
  contract.nextDueDate && contract.nextDueDate < today
    ? daysBetween(contract.nextDueDate, today)
    : 0;

/** A contract's status on a day, from its `cancelled` and `nextDueDate`. */
export const contractStatus = (contract, today) => {
  if (contract.cancelled) return 'cancelled';
  if (!contract.nextDueDate) return 'closed';
  return daysOverdue(contract, today) > 0 ? 'overdue' : 'active';
};

const itemStatus = ({ amount, dueDate }, paid, overdueBefore) => {
  if (paid === amount) return 'paid';
  if (dueDate < overdueBefore) return 'overdue';
  return paid > 0 ? 'partial' : 'due';
};

/** The schedule with what is paid on each item, oldest first, and its status on a day. */
export const scheduleOn = (contract, today) => {
  const overdueBefore = contract.cancelled ? '' : today;
  let unspent = contract.paid;
  return plannedSchedule(contract).map(item => {
    const paid = Math.min(unspent, item.amount);
    unspent -= paid;
    return {
      contractId: contract.id,
      ...item,
      paid,
      status: itemStatus(item, paid, overdueBefore),
    };
  });
};

const monthNumber = date => Number(date.slice(0, 4)) * 12 + Number(date.slice(5, 7));

/** The number of the last item, had the schedule no end, whose day has passed. */
const lastItemBefore = ({ startDate }, today) => {
  const thisMonths = monthNumber(today) - monthNumber(startDate);
  return dueDateOf(startDate, thisMonths) < today ? thisMonths : thisMonths - 1;
};

/** What to ask for on a day: all that is overdue, or else the rest of the next item. */
export const amountDue = (contract, today) => {
  if (contractRemaining(contract) <= 0) return 0;
  // Worked out without the schedule, as a list asks this of every contract.
  const items = Math.max(nextItem(contract), lastItemBefore(contract, today));
  return dueThrough(contract, items) - contract.paid;
};
