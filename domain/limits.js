/** The largest amount, in so'm or cents. Sums of many such amounts are still exact in a double. */
export const MAX_AMOUNT = 10_000_000_000_000;
export const MAX_QTY = 1_000_000_000;
export const MAX_RATE = 1_000_000;
export const MAX_MONTHS = 36;
export const MAX_SALE_LINES = 500;
/** In one receipt, transfer or adjustment. Every till waits while they are written. */
export const MAX_SERIALS_AT_ONCE = 2000;
export const MAX_TENDERS = 10;
export const RESERVATION_MS = 30 * 60 * 1000;
