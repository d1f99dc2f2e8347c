import { isWeighed } from '../../../domain/codes.js';
import { isGtin } from '../../../domain/gtin.js';
import { hasImeiForm } from '../../../domain/imei.js';

// Stock programs number a shop's own barcodes from 2000000000008, and no scale has an item 0.
const NUMBERED_IN_STORE = /^2\d0{5}/;

/** The scale's label that a scan is, if it was on these goods. */
export const labelOn = ({ barcode, label }, product) =>
  isWeighed(product) && !NUMBERED_IN_STORE.test(barcode) ? label : undefined;

/** The barcode that a scan gives these goods. Null if it names just one unit of them. */
export const barcodeFor = (scan, product) => {
  const namesAUnit = product.serialTracked && !isGtin(scan.barcode);
  return namesAUnit ? null : (labelOn(scan, product) ?? scan).barcode;
};

/** What a scan says of a new product. */
export const knownFromScan = scan => {
  const label = labelOn(scan, { unit: 'kg' });
  if (label) return { unit: 'kg', barcode: label.barcode };
  return hasImeiForm(scan.barcode) ? { serialTracked: true } : { barcode: scan.barcode };
};

/** The change that gives a product one more barcode. */
export const withBarcode = ({ barcode, moreBarcodes = [] }, code) =>
  barcode ? { moreBarcodes: [...moreBarcodes, code] } : { barcode: code };
