import { toHundredths } from '../../domain/money.js';

/** A rate as it is stored, in hundredths, or null. */
export const toRateColumn = rate => (rate ? Number(toHundredths(rate)) : null);

/** The rate in a stored column, or null. */
export const fromRateColumn = hundredths => (hundredths ? hundredths / 100 : null);

/** A stored instant as ISO text. */
export const toInstant = ms => new Date(ms).toISOString();

/** The record that a row keeps whole, as JSON. */
export const storedRecord = row => JSON.parse(row.record);
