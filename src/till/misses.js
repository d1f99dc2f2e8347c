import { barcodeKey, barcodesOf } from '../../domain/codes.js';

// A miss is a scan that added nothing, so the buyer may be holding goods that nobody charged for.
// Its `key` names what was scanned: the same thing is one miss, and adding it ends that miss.

const codeKey = code => `code/${barcodeKey(code)}`;
const productKey = product => `product/${product.id}`;

/** The miss of a code that the shop does not know. */
export const unknownCodeMiss = code => ({
  key: codeKey(code),
  code: 'unknown_code',
  details: { code },
});

/** The miss of a product, or of one of its units, that `refusal` kept out of the cart. */
export const refusedMiss = ({ product, serial }, { code, message, details }) => ({
  key: serial ? codeKey(serial.codes[0]) : productKey(product),
  code,
  message,
  details,
  productId: product.id,
  name: product.name,
  serialId: serial?.id,
});

/** The keys of the misses that end when this product, or this unit of it, is added. */
export const missKeysOf = (product, serial) => [
  productKey(product),
  ...[...barcodesOf(product), ...(serial?.codes ?? [])].map(codeKey),
];

/** Both lists as one, oldest first, with each thing once. */
export const withMisses = (misses, added) => [
  ...misses.filter(({ key }) => !added.some(miss => miss.key === key)),
  ...added,
];
