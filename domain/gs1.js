import gs1Parser from 'gs1-barcode-parser-mod';

import { isGtin } from './gtin.js';

const SEPARATOR = '\u001d';
// A symbology identifier, or the opening FNC1 as a separator or as its DataMatrix codeword.
const LEAD_IN = new RegExp(`^(?:\\][A-Za-z]\\d)?[${SEPARATOR}\u00e8]*`);
const OPENS_WITH_GTIN = /^(?:01|\(01\))(\d{14})/;
const BRACKETED_UNIT = /^\(01\)\d{14}\(21\)(.{1,20})$/;

// Keyboard scanners drop separators. A marking code's signature has a fixed length, which
// still shows where its serial ends.
const LONG_SIGNATURE = /^01\d{14}21(.{1,20})91.{4}92(?:.{44}|.{88})$/;
const SHORT_SIGNATURE = /^01\d{14}21(.{6,7}|.{13})93.{4}$/;
const TOBACCO_PACK = /^(0\d{13})(.{7}).{8}$/;
// Marking serials are random. A maker's own are capitals and digits, where 93 is just a number.
const LOOKS_RANDOM = /[^A-Z\d-]/;

const signedSerial = text => {
  if (text.includes(SEPARATOR)) return undefined;
  const short = LOOKS_RANDOM.test(text) ? SHORT_SIGNATURE.exec(text) : null;
  return (LONG_SIGNATURE.exec(text) ?? short)?.[1];
};

/** The parser throws on anything that is not a whole GS1 element string. */
const parseElements = text => {
  try {
    return gs1Parser.parseBarcode(text).parsedCodeItems;
  } catch {
    return null;
  }
};

const readTobaccoPack = text => {
  const [, gtin, serial] = TOBACCO_PACK.exec(text) ?? [];
  return gtin && isGtin(gtin) && LOOKS_RANDOM.test(text) ? { gtin, serial } : null;
};

const readElementString = text => {
  const gtin = OPENS_WITH_GTIN.exec(text)?.[1];
  if (!gtin || !isGtin(gtin)) return null;

  const signed = signedSerial(text);
  if (signed) return { gtin, serial: signed };

  const elements = parseElements(text);
  if (elements) return { gtin, serial: elements.find(({ ai }) => ai === '21')?.data || null };

  // Brackets inside a serial confuse the parser.
  const bracketed = BRACKETED_UNIT.exec(text);
  return bracketed && { gtin, serial: bracketed[1] };
};

/** `{ gtin, serial }` of a GS1-128, GS1 DataMatrix or marking code; null for any other text. */
export const readGs1 = raw => {
  const text = raw.trim().replace(LEAD_IN, '');
  return readElementString(text) ?? readTobaccoPack(text);
};
