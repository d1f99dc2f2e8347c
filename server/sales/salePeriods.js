import { businessDay, shiftDay } from '../../domain/businessDay.js';

// Sums are kept for each day, each month and all time, so that a total need not read the sales:
//
//              all time   month            day
//   company    all        all 2027-03      2027-03-10
//   customer   all:ID     all:ID 2027-03   all:ID:2027-03-10

/** The `period` of the company's sums over all time. Only the company's days sort before it. */
export const ALL_TIME = 'all';

/** What a customer's `period` has before their id. */
export const CUSTOMER_PERIOD = `${ALL_TIME}:`;

const [BEFORE_ANY_DAY, AFTER_ANY_DAY] = ['0', '9'];

/** What the company's periods have before their date. */
export const COMPANY_MARKS = { allTime: ALL_TIME, month: `${ALL_TIME} `, day: '' };

/** What a customer's periods have between their id and their date. */
export const CUSTOMER_MARKS = { allTime: '', month: ' ', day: ':' };

const monthOf = day => day.slice(0, 7);

const periodsOn = (marks, day) => [marks.day + day, marks.month + monthOf(day), marks.allTime];

/** The periods whose sums count a sale. The first is the company's day. */
export const periodsOf = ({ at, customerId }) => {
  const day = businessDay(at);
  const customers = customerId ? periodsOn(CUSTOMER_MARKS, day) : [];
  return [
    ...periodsOn(COMPANY_MARKS, day),
    ...customers.map(period => CUSTOMER_PERIOD + customerId + period),
  ];
};

/** The `[first, last]` runs of periods that add up to some days: whole months, and each end's days. */
export const spansOf = (marks, { from, to }) => {
  const days = (first, last) => [marks.day + first, marks.day + last];
  if (!from && !to) return [[marks.allTime, marks.allTime]];
  const afterFirstMonth = from ? monthOf(shiftDay(`${monthOf(from)}-01`, 31)) : BEFORE_ANY_DAY;
  const beforeLastMonth = to ? monthOf(shiftDay(`${monthOf(to)}-01`, -1)) : AFTER_ANY_DAY;
  if (afterFirstMonth > beforeLastMonth) return [days(from, to)];
  return [
    [marks.month + afterFirstMonth, marks.month + beforeLastMonth],
    ...(from ? [days(from, `${monthOf(from)}-31`)] : []),
    ...(to ? [days(`${monthOf(to)}-01`, to)] : []),
  ];
};
