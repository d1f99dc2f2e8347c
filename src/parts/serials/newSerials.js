import { readScan, RETAIL_FORMATS, serialKey } from '../../../domain/codes.js';
import { hasImeiForm } from '../../../domain/imei.js';
import { MAX_CODE_LENGTH } from '../../../domain/schemas/fields.js';

/**
 * What the field for new serials holds: `units`, each a list of its codes, whether they come
 * `inPairs`, and the text that is `typed` but not yet added.
 */
export const serialEntry = (units = []) => ({
  units,
  inPairs: units.some(codes => codes.length > 1),
  typed: '',
});

/** Whether any of `units` has this code. */
export const holdsCode = (units, code) => {
  const key = serialKey(code);
  return units.some(codes => codes.some(other => serialKey(other) === key));
};

/**
 * Why a scan cannot be the code of a new unit, as a key of the `serials` strings, or null.
 * `units` are those entered so far; `found` is what the shop knows it as.
 */
export const newCodeProblem = (scan, units, found) => {
  if (scan.serial.length > MAX_CODE_LENGTH) return 'tooLong';
  if (holdsCode(units, scan.serial)) return 'repeated';
  if (found?.serial) return 'known';
  // A marking code holds the product's barcode and a serial of its own.
  const isBareBarcode = found && scan.barcode === scan.serial;
  return isBareBarcode ? 'isBarcode' : null;
};

/** Adds a code as a new unit or, `inPairs`, as the second IMEI of a last unit that has only one. */
export const withNewCode = (entry, code) => {
  const { units, inPairs } = entry;
  const last = units.at(-1);
  const isSecond = inPairs && last?.length === 1;
  return {
    ...entry,
    units: isSecond ? [...units.slice(0, -1), [...last, code]] : [...units, [code]],
  };
};

/** The labels in a camera frame that may name a unit: never the goods' own barcode. */
export const unitScans = (codes, inPairs) =>
  codes
    .filter(({ format }) => !RETAIL_FORMATS.has(format))
    .map(({ value, format }) => readScan(value, format))
    .filter(({ serial }) => (inPairs ? hasImeiForm(serial) : serial));
