import fc from 'fast-check';

import { businessDay, shiftDay } from '../../domain/businessDay.js';
import {
  amountDue,
  contractStatus,
  nextDueDate,
  plannedSchedule,
  scheduleOn,
} from '../../domain/contracts.js';

const terms = { total: 1_200_000, downPayment: 200_000, months: 3, startDate: '2027-01-15' };
const afterPaying = paid => ({ ...terms, paid, nextDueDate: nextDueDate({ ...terms, paid }) });

test('1,000,000 over 3 months is 333,000, 333,000 and 334,000', () => {
  expect(plannedSchedule(terms).map(item => item.amount)).toEqual([333_000, 333_000, 334_000]);
});

test('due dates keep the start’s day, or the month’s last', () => {
  const schedule = plannedSchedule({ ...terms, months: 4, startDate: '2027-12-31' });
  expect(schedule.map(item => item.dueDate)).toEqual([
    '2028-01-31',
    '2028-02-29',
    '2028-03-31',
    '2028-04-30',
  ]);
});

test('a contract is overdue from the day after a due date, until that item is paid', () => {
  expect(contractStatus(afterPaying(0), '2027-02-15')).toBe('active');
  expect(contractStatus(afterPaying(332_999), '2027-02-16')).toBe('overdue');
  expect(contractStatus(afterPaying(333_000), '2027-02-16')).toBe('active');
  expect(contractStatus(afterPaying(1_000_000), '2030-01-01')).toBe('closed');
});

test('the amount due is all that is overdue, or else the next item', () => {
  expect(amountDue(afterPaying(100_000), '2027-03-16')).toBe(566_000);
  expect(amountDue(afterPaying(400_000), '2027-02-16')).toBe(266_000);
});

const anyContract = fc
  .tuple(
    fc.oneof(fc.integer({ min: 1, max: 50_000 }), fc.integer({ min: 1, max: 9e12 })),
    fc.nat(1e9),
    fc.integer({ min: 1, max: 36 }),
    fc.nat(100)
  )
  .map(([financed, downPayment, months, paidPercent]) => ({
    total: financed + downPayment,
    downPayment,
    months,
    startDate: '2027-01-31',
    paid: Math.floor((financed * paidPercent) / 100),
  }));

test('a schedule sums to what was financed, and payments fill it oldest first', () => {
  fc.assert(
    fc.property(anyContract, contract => {
      const schedule = scheduleOn(contract, '2027-06-01');
      const sumOf = field => schedule.reduce((sum, item) => sum + item[field], 0);
      const firstOpen = schedule.find(item => item.paid < item.amount);
      expect(sumOf('amount')).toBe(contract.total - contract.downPayment);
      expect(sumOf('paid')).toBe(contract.paid);
      expect(nextDueDate(contract)).toBe(firstOpen?.dueDate ?? null);
      expect(schedule.filter(item => item.n > firstOpen?.n && item.paid > 0)).toEqual([]);
    }),
    { seed: 2027, numRuns: 300 }
  );
});

test('on any day, the amount due is what the schedule shows', () => {
  const anyDay = most => fc.nat(most).map(days => shiftDay('2027-01-01', days));
  fc.assert(
    fc.property(anyContract, anyDay(430), anyDay(1600), (anyTerms, startDate, today) => {
      const contract = { ...anyTerms, startDate };
      const unpaid = scheduleOn(contract, today).filter(item => item.paid < item.amount);
      const asked = unpaid.filter((item, place) => place === 0 || item.status === 'overdue');
      expect(amountDue(contract, today)).toBe(
        asked.reduce((sum, item) => sum + item.amount - item.paid, 0)
      );
    }),
    { seed: 2027, numRuns: 500 }
  );
});

test('the business day turns at midnight in Tashkent', () => {
  expect(businessDay('2027-03-09T18:59:00Z')).toBe('2027-03-09');
  expect(businessDay('2027-03-09T19:01:00Z')).toBe('2027-03-10');
});
