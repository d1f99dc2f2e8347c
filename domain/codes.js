import { readGs1 } from './gs1.js';
import { expandUpcE, isGtin, toGtin14 } from './gtin.js';

/** The camera's names for the symbologies of retail barcodes, which end in a check digit. */
export const RETAIL_FORMATS = new Set(['ean-13', 'ean-8', 'upc-a', 'upc-e']);
// Scanners may put the symbology's identifier (`]d2`, `]C1`, `]E0`) before the content.
const SYMBOLOGY = /^\][A-Za-z]\d/;
const CONTROL = /[^ -~\u00a0-\uffff]/g;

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

/** The keys of all of a product's barcodes. A phone's copy from 0.2.0 has no `moreBarcodes`. */
export const barcodeKeysOf = ({ barcode, moreBarcodes = [] }) =>
  distinct([barcode, ...moreBarcodes].map(code => code && barcodeKey(code)));

/** One key for every form of a unit's code. Only a GS1 serial keeps its case. */
export const serialKey = raw => {
  const gs1 = readGs1(raw);
  return gs1?.serial ? unitCode(gs1) : visible(raw).toUpperCase();
};

/**
 * Reads a scanned or typed code into the keys to look up, likeliest first. `barcode` and `serial`
 * are the forms to save on a new product or unit. `format` is the camera's name for the symbology.
 */
export const readScan = (raw, format) => {
  const text = visible(raw);
  const gs1 = readGs1(raw);
  if (gs1) {
    return {
      text,
      misread: false,
      barcode: gs1.gtin.replace(/^0/, ''),
      serial: gs1.serial ? unitCode(gs1) : text,
      barcodeKeys: [gs1.gtin],
      serialKeys: distinct([serialKey(raw), gs1.serial?.toUpperCase()]),
    };
  }

  const gtins = gtinReadings(text);
  const misread = RETAIL_FORMATS.has(format) && gtins.length === 0;
  const plain = misread ? [] : distinct([text.toUpperCase()]);
  return {
    text,
    misread,
    barcode: text,
    serial: text,
    barcodeKeys: gtins.length > 0 ? gtins : plain,
    serialKeys: plain,
  };
};
