import { barcodeKeysOf, serialKey } from '../../../domain/codes.js';
import { isMeasured } from '../../../domain/quantity.js';

// A count holds, for each line of a transfer, the ids of its units that arrived, or else a quantity.

export const isTracked = line => line.serialIds.length > 0;

/** The count of a line of which nothing has arrived. */
export const noneOf = line => (isTracked(line) ? [] : 0);

/** A line's count as the server takes it. */
export const toArrival = (line, count) => ({
  productId: line.productId,
  ...(isTracked(line) ? { qty: count.length, serialIds: count } : { qty: count ?? 0 }),
});

/** A line's units. The phone's copy has all their codes, and the transfer only the first. */
export const unitsOf = (shop, { serialIds, serialCodes }) =>
  serialIds.map((id, index) => {
    const code = serialCodes[index];
    return shop.get('serial', id) ?? { id, code, codes: [code] };
  });

/** Like `shop.findCode`, but it also knows a transfer's goods that were archived on the way. */
export const createCodeFinder = (shop, lines) => {
  const [bySerial, byBarcode] = [new Map(), new Map()];
  for (const line of lines) {
    const product = shop.get('product', line.productId) ?? { id: line.productId };
    for (const key of barcodeKeysOf(product)) byBarcode.set(key, { product });
    for (const serial of unitsOf(shop, line)) {
      for (const code of serial.codes) bySerial.set(serialKey(code), { product, serial });
    }
  }
  const firstIn = (index, keys) => keys.map(key => index.get(key)).find(Boolean);

  return scan => {
    const known = shop.findCode(scan);
    const unit = firstIn(bySerial, scan.serialKeys) ?? (known?.serial && known);
    return unit ?? firstIn(byBarcode, scan.barcodeKeys) ?? known;
  };
};

/** A line's `{ count }` with one more of what was `found`, or the `{ problem }` that prevents it. */
export const countOneMore = (line, count, { serial }) => {
  if (serial) {
    if (!line.serialIds.includes(serial.id)) return { problem: 'notSent' };
    return count.includes(serial.id) ? { problem: 'repeated' } : { count: [...count, serial.id] };
  }
  if (isTracked(line)) return { problem: 'needsSerial' };
  if (isMeasured(line.unit)) return { problem: 'needsQuantity' };
  return count < line.qty ? { count: count + 1 } : { problem: 'allCounted' };
};
