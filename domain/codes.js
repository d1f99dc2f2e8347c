import { readGs1 } from './gs1.js';
import { expandUpcE, isGtin, toGtin14, withCheckDigit } from './gtin.js';
import { hasImeiForm } from './imei.js';
import { hasCyrillic, inOtherLayout } from './keyboardLayout.js';
import { standardUnit } from './quantity.js';

/** The camera's names for the symbologies of retail barcodes, which end in a check digit. */
export const RETAIL_FORMATS = new Set(['ean-13', 'ean-8', 'upc-a', 'upc-e']);
// Scanners may put the symbology's identifier (`]d2`, `]C1`, `]E0`) before the content.
const SYMBOLOGY = /^\][A-Za-z]\d/;
const CONTROL = /[^ -~\u00a0-\uffff]/g;
const PASTED_UNSEEN = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060\ufeff]/g;
const SCALE_LABEL = /^(2\d{6})(\d{5})\d$/;

const distinct = values => [...new Set(values.filter(Boolean))];

const visible = text => text.replace(CONTROL, '').trim().replace(SYMBOLOGY, '').trim();

/** Eight digits may pass as EAN-8 and as UPC-E. A leading 0 is not issued for EAN-8 goods. */
const gtinReadings = text => {
  const asWritten = isGtin(text) ? toGtin14(text) : null;
  const expanded = expandUpcE(text);
  return distinct(text.startsWith('0') ? [expanded, asWritten] : [asWritten, expanded]);
};

const unitCode = ({ gtin, serial }) => `(01)${gtin}(21)${serial}`;

/** One key for every form of a product's barcode: 14 digits for a GTIN, else the text itself. */
export const barcodeKey = raw => {
  const text = visible(raw);
  return gtinReadings(text)[0] ?? readGs1(raw)?.gtin ?? text.toUpperCase();
};

/** All of a product's barcodes. A phone's copy from 0.2.0 has no `moreBarcodes`. */
export const barcodesOf = ({ barcode, moreBarcodes = [] }) =>
  (barcode ? [barcode] : []).concat(moreBarcodes);

export const barcodeKeysOf = product => distinct(barcodesOf(product).map(barcodeKey));

/** One key for every form of a unit's code. Only a GS1 serial keeps its case. */
export const serialKey = raw => {
  const gs1 = readGs1(raw);
  return gs1?.serial ? unitCode(gs1) : visible(raw).toUpperCase();
};

/** An IMEI or a barcode that was typed in groups, as it is printed, as one number. Other text stays. */
export const ungrouped = text => {
  const [unspaced, unmarked] = [text.replace(/\s/g, ''), text.replace(/[\s/-]/g, '')];
  if (hasImeiForm(unmarked)) return unmarked;
  return isGtin(unspaced) ? unspaced : text;
};

// Case is dropped first, so that Б and б are one code. Of the marks on Ж, codes have the colon.
const inEnglishLayout = text => inOtherLayout(text.toLowerCase().replace(/ж/g, 'Ж')).toUpperCase();

const meantCode = text => (hasCyrillic(text) ? visible(inEnglishLayout(text)) : ungrouped(text));

/** A code as a scale's label: the `barcode` that its product would have, its keys, and the kilograms. */
const readLabel = code => {
  const [, item, grams] = SCALE_LABEL.exec(code) ?? [];
  if (!Number(grams) || !isGtin(code)) return undefined;
  const barcode = withCheckDigit(`${item}00000`);
  // People also write a zero in place of the check digit.
  const barcodeKeys = distinct([barcode, `${item}000000`].map(barcodeKey));
  return { barcode, barcodeKeys, qty: Number(grams) / 1000 };
};

/**
 * Reads a scanned or typed code into the keys to look up, likeliest first. `barcode` and `serial`
 * are the forms to save on a new product or unit, and `label` is its reading as a scale's label.
 * `format` is the camera's name for the symbology.
 */
export const readScan = (raw, format) => {
  const text = visible(raw);
  const keyed = hasCyrillic(raw) ? inOtherLayout(raw) : raw;
  const gs1 = readGs1(keyed);
  if (gs1) {
    return {
      text,
      misread: false,
      barcode: gs1.gtin.replace(/^0/, ''),
      serial: gs1.serial ? unitCode(gs1) : visible(keyed),
      barcodeKeys: [gs1.gtin],
      serialKeys: distinct([
        serialKey(keyed),
        gs1.serial?.toUpperCase(),
        keyed !== raw && serialKey(raw),
      ]),
    };
  }

  const code = meantCode(text.replace(PASTED_UNSEEN, ''));
  const gtins = gtinReadings(code);
  const misread = RETAIL_FORMATS.has(format) && gtins.length === 0;
  // A code may also have been saved as it was typed, in either layout.
  const inRussian = /[a-z]/i.test(code) ? inOtherLayout(code) : '';
  const plain = misread ? [] : distinct([text, code, inRussian].map(each => each.toUpperCase()));
  return {
    text,
    misread,
    barcode: code,
    serial: code,
    barcodeKeys: gtins.length > 0 ? distinct([...gtins, code !== text && plain[0]]) : plain,
    serialKeys: plain,
    label: readLabel(code),
  };
};

/** Whether a product can be the one of a scale's label. */
export const isWeighed = product => Boolean(product) && standardUnit(product.unit) === 'kg';

/** The `{ product }` of a scan, with the `qty` of a scale's label, or null. `holderOf(keys)` finds one by barcode. */
export const goodsOfScan = ({ barcodeKeys, label }, holderOf) => {
  const product = holderOf(barcodeKeys);
  if (product) return { product };
  const weighed = label && holderOf(label.barcodeKeys);
  return isWeighed(weighed) ? { product: weighed, qty: label.qty } : null;
};

/** The one of a unit's codes that a scan named. */
export const scannedCodeOf = ({ code, codes }, { serialKeys }) =>
  codes.find(each => serialKeys.includes(serialKey(each))) ?? code;
