import { daysBetween, monthOf, shiftDay, weekStart } from '../../../domain/businessDay.js';

const MOST_BARS = 62;

const PERIOD_DATES = {
  today: (_, today) => ({ from: today, to: today }),
  yesterday: (_, today) => ({ from: shiftDay(today, -1), to: shiftDay(today, -1) }),
  week: (_, today) => ({ from: weekStart(today), to: today }),
  month: (_, today) => ({ from: `${monthOf(today)}-01`, to: today }),
  range: ({ from, to }) => ({ from, to }),
  all: () => ({}),
};

export const PERIODS = Object.keys(PERIOD_DATES);

/** The query for `GET /sales`. A search looks through every day, as a buyer seldom knows the date. */
export const salesQuery = (filter, text, today) => ({
  ...(text ? { q: text } : PERIOD_DATES[filter.period](filter, today)),
  warehouseId: filter.warehouseId ?? undefined,
  sellerId: filter.sellerId ?? undefined,
  customerId: filter.customerId ?? undefined,
});

/** Whether a query's days are charted by `day` or by `month`. */
export const chartStepOf = ({ from, to }) =>
  from && daysBetween(from, to) < MOST_BARS ? 'day' : 'month';

/** Each day or month from one date to another, or as many of the last as a chart holds. */
export const periodsBetween = (step, from, to) => {
  const periods = [];
  for (let day = to; day >= from && periods.length < MOST_BARS;) {
    periods.unshift(step === 'day' ? day : monthOf(day));
    day = shiftDay(step === 'day' ? day : `${monthOf(day)}-01`, -1);
  }
  return periods;
};
