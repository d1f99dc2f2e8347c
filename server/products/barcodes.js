import { barcodeKey, barcodeKeysOf } from '../../domain/codes.js';
import { duplicate } from '../records/findRecord.js';

// A product's first barcode is found by its row's `barcodeKey`, and the others in the table
// `moreBarcodes`. Only an active product holds keys, so an archived one's barcodes are free.

/** A product row's barcodes after the first. */
export const moreBarcodesOf = row => JSON.parse(row?.moreBarcodes ?? '[]');

const heldMoreKeys = row =>
  row?.moreBarcodes && !row.archived ? barcodeKeysOf({ moreBarcodes: moreBarcodesOf(row) }) : [];

/** The row of the active product that has each of these keys. */
export const findBarcodeHolders = async (tables, keys) => {
  const holders = await tables.findByKey('products', 'barcodeKey', keys);
  const unheld = keys.filter(key => !holders.has(key));
  const more = await tables.findAll('moreBarcodes', 'key', unheld);
  const ids = more.map(({ productId }) => productId);
  const products = await tables.findByKey('products', 'id', ids);
  for (const { key, productId } of more) holders.set(key, products.get(productId));
  return holders;
};

/** A product's barcode columns after a request, with each code once. Throws for one that is taken. */
export const barcodeColumns = async (findHolders, body, before) => {
  const { barcode = before?.barcode ?? null, moreBarcodes = moreBarcodesOf(before) } = body;
  const firstKey = (barcode && barcodeKey(barcode)) || null;
  const more = new Map(moreBarcodes.map(code => [barcodeKey(code), code]));
  for (const key of [firstKey, '']) more.delete(key);

  const held = [before?.barcodeKey, ...heldMoreKeys(before)];
  const wanted = body.archived ? [] : [firstKey, ...more.keys()];
  const newKeys = wanted.filter(key => key && !held.includes(key));
  const holders = await findHolders(newKeys);
  const taken = newKeys.find(key => holders.has(key));
  if (taken) {
    const { id: productId, name } = holders.get(taken);
    const message = `The barcode ${more.get(taken) ?? barcode} belongs to ${name}`;
    throw duplicate(more.has(taken) ? 'moreBarcodes' : 'barcode', message, { productId, name });
  }
  return {
    barcode,
    barcodeKey: body.archived ? null : firstKey,
    moreBarcodes: more.size > 0 ? JSON.stringify([...more.values()]) : null,
  };
};

/** Makes a saved product's further barcodes find it, in place of those that it had `before`. */
export const indexMoreBarcodes = async ({ tables }, row, before) => {
  await tables.removeAll('moreBarcodes', 'key', heldMoreKeys(before));
  const claims = heldMoreKeys(row).map(key => ({ key, productId: row.id }));
  if (claims.length > 0) await tables.insertAll('moreBarcodes', claims);
};
