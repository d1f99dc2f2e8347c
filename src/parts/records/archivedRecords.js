import { lruMemoize } from '@reduxjs/toolkit';

import { barcodeKeysOf, readScan } from '../../../domain/codes.js';
import { searchKey } from '../../../domain/searchKey.js';

/** The archived ones of any type of record. Products and customers say so with `deleted`. */
export const archivedAmong = lruMemoize(records =>
  records.filter(record => record.deleted || record.active === false)
);

/** The archived products that a barcode or serial names. The index of barcodes leaves them out. */
export const archivedWithCode = (shop, text) => {
  const scan = readScan(text);
  const coded = shop.findCode(scan)?.product;
  return archivedAmong(shop.all('product')).filter(
    product =>
      product.id === coded?.id || barcodeKeysOf(product).some(key => scan.barcodeKeys.includes(key))
  );
};

/** The records whose name has every typed word. The search index leaves archived ones out. */
export const namedLike = (records, query) => {
  if (!query.trim()) return records;
  const words = searchKey(query).split(' ');
  return records.filter(record => {
    const name = record.searchKey ?? searchKey(record.name);
    return words.every(word => word && name.includes(word));
  });
};
