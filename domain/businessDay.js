const DAY_MS = 24 * 60 * 60 * 1000;

// Uzbekistan keeps UTC+5 all year, so no time zone database is needed.
const OFFSET_MS = 5 * 60 * 60 * 1000;

const onShopClock = instant => new Date(new Date(instant).getTime() + OFFSET_MS).toISOString();

/** The shop's calendar date, `YYYY-MM-DD`, at an instant (ISO text or milliseconds). */
export const businessDay = instant => onShopClock(instant).slice(0, 10);

/** The shop's wall clock, `HH:mm`, at an instant. */
export const businessTime = instant => onShopClock(instant).slice(11, 16);

/** The instant, in milliseconds, at which a business day begins. */
export const dayStart = date => Date.parse(date) - OFFSET_MS;

/** The calendar date `count` days later. */
export const shiftDay = (date, count) => businessDay(dayStart(date) + count * DAY_MS);

/** Whole days from one calendar date to another. */
export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

/** The Monday of a calendar date's week. */
export const weekStart = date => shiftDay(date, -((new Date(date).getUTCDay() + 6) % 7));

/** The `YYYY-MM` of a calendar date. */
export const monthOf = date => date.slice(0, 7);
