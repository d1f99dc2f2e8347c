import { readScan } from '../../domain/codes.js';
import { isGtin } from '../../domain/gtin.js';
import { DECIMALS } from '../../domain/money.js';

/** The shortest code that a scanner is taken to have typed into a number field. */
export const SHORTEST_CODE = 8;

const EAN_13 = /^\d{13}$/;

/** Whether an amount is really a barcode that a scanner typed into its field. */
export const isScannedAmount = (shop, amount, currency) => {
  const digits = String(amount / 10 ** DECIMALS[currency]);
  if (digits.length < SHORTEST_CODE) return false;
  const isAnyBarcode = EAN_13.test(digits) && isGtin(digits) && !digits.endsWith('000');
  return isAnyBarcode || Boolean(shop.findCode(readScan(digits)));
};
