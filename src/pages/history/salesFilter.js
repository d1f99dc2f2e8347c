import { shiftDay } from '../../../domain/businessDay.js';

const PERIOD_DATES = {
  today: (_, today) => ({ from: today, to: today }),
  yesterday: (_, today) => ({ from: shiftDay(today, -1), to: shiftDay(today, -1) }),
  range: ({ from, to }) => ({ from, to }),
  all: () => ({}),
};

export const PERIODS = Object.keys(PERIOD_DATES);

/** The query for `GET /sales`. A search looks through every day, as a buyer seldom knows the date. */
export const salesQuery = (filter, text, today) => ({
  ...(text ? { q: text } : PERIOD_DATES[filter.period](filter, today)),
  sellerId: filter.sellerId ?? undefined,
  customerId: filter.customerId ?? undefined,
});
