import { readScan } from '../../domain/codes.js';
import { isGtin } from '../../domain/gtin.js';
import { DECIMALS } from '../../domain/money.js';

/** The shortest code that a scanner is taken to have typed into a field meant for something else. */
const SHORTEST_CODE = 8;

const EAN_13 = /^\d{13}$/;

const isAnyBarcode = text => EAN_13.test(text) && isGtin(text) && !text.endsWith('000');

const isCode = (shop, text) =>
  text.length >= SHORTEST_CODE && (isAnyBarcode(text) || Boolean(shop.findCode(readScan(text))));

/** Whether an amount is really a barcode that a scanner typed into its field. */
export const isScannedAmount = (shop, amount, currency) =>
  isCode(shop, String(amount / 10 ** DECIMALS[currency]));

/**
 * A scanner types after whatever a field held. Gives the `code` that ends this text and what stood
 * `before` it, or null. A code that the shop knows wins over one that only looks like a barcode.
 */
export const splitOffScan = (shop, text) => {
  const starts = Array.from({ length: text.length - SHORTEST_CODE + 1 }, (_, start) => start);
  const start =
    starts.find(at => shop.findCode(readScan(text.slice(at)))) ??
    starts.find(at => isAnyBarcode(text.slice(at)));
  return start === undefined ? null : { before: text.slice(0, start), code: text.slice(start) };
};
