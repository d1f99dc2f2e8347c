import { readScan, RETAIL_FORMATS, serialKey } from '../../../domain/codes.js';
import { MAX_CODE_LENGTH } from '../../../domain/schemas/fields.js';

const IMEI = /^\d{15}$/;

/**
 * Why a scan cannot be the code of a new unit, as a key of the `serials` strings, or null.
 * `units` are those entered so far, each a list of its codes; `found` is what the shop knows it as.
 */
export const newCodeProblem = (scan, units, found) => {
  const key = serialKey(scan.serial);
  if (scan.serial.length > MAX_CODE_LENGTH) return 'tooLong';
  if (units.some(codes => codes.some(code => serialKey(code) === key))) return 'repeated';
  if (found?.serial) return 'known';
  // A marking code holds the product's barcode and a serial of its own.
  const isBareBarcode = found && scan.barcode === scan.serial;
  return isBareBarcode ? 'isBarcode' : null;
};

/** Adds a code as a new unit or, `inPairs`, as the second IMEI of a last unit that has only one. */
export const withNewCode = (units, code, inPairs) => {
  const last = units.at(-1);
  return inPairs && last?.length === 1
    ? [...units.slice(0, -1), [...last, code]]
    : [...units, [code]];
};

/** The labels in a camera frame that may name a unit: never the goods' own barcode. */
export const unitScans = (codes, inPairs) =>
  codes
    .filter(({ format }) => !RETAIL_FORMATS.has(format))
    .map(({ value, format }) => readScan(value, format))
    .filter(({ serial }) => (inPairs ? IMEI.test(serial) : serial));
