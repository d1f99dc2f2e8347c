import { barcodesOf, readScan } from '../../../domain/codes.js';
import { TAIL_LENGTH } from '../../../domain/search/numbers.js';
import { positionOf } from '../../../domain/search/sortedNumbers.js';

const MAY_BE_A_PART = /^\S*\d{3}\S*$/;

// Most products have one barcode, and a list for each of 50,000 would hold up a keystroke.
const linesOf = product =>
  product.moreBarcodes?.length ? barcodesOf(product).join('\n') : (product.barcode ?? '');

/** Typed text as a part of a barcode, or null. Digits may stand in groups, as they are printed. */
export const barcodePartIn = text => {
  const unspaced = text.trim().replace(/(\d)\s+(?=\d)/g, '$1');
  if (unspaced.length < TAIL_LENGTH || !MAY_BE_A_PART.test(unspaced)) return null;
  return readScan(unspaced).barcode.toUpperCase();
};

/**
 * Gives `find(part, limit)`: the active products with a barcode that ends in `part`, and then, for
 * one that is longer than a tail, those that have it anywhere.
 */
export const createBarcodePartFinder = products => {
  // One text of all barcodes is quick to search, and needs no index to be built at each start.
  const lines = products.map(product => (product.deleted ? '' : linesOf(product).toUpperCase()));
  let end = -1;
  const ends = lines.map(line => (end += line.length + 1));
  const text = `${lines.join('\n')}\n`;

  return (part, limit) => {
    const found = new Set();
    for (const wanted of part.length > TAIL_LENGTH ? [`${part}\n`, part] : [`${part}\n`]) {
      let at = -1;
      while (found.size < limit && (at = text.indexOf(wanted, at + 1)) >= 0) {
        found.add(products[positionOf(ends, at)]);
      }
    }
    return [...found];
  };
};
