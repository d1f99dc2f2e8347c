import { barcodeKey } from '../codes.js';
import { searchKey } from '../searchKey.js';
import { createCustomerNameIndex, saleMatcher } from './records.js';

// Besides its own codes, a sale is found by its customer's name, and by a product's name or barcode.

/** Whether text is looked for in names. Digits alone are not, or "12" would bury sale 12 in iPhones. */
export const isNameSearch = text => /\p{L}/u.test(text) && text.trim().length > 1;

/** The key of the barcode that text may be, or null. A short one would be a sale's number too. */
export const barcodeIn = text => (/^\d{8,14}$/.test(text.trim()) ? barcodeKey(text.trim()) : null);

/** It reads text as for customers, so a phone's few sales are found just as the server's many are. */
export const createSoldNameIndex = createCustomerNameIndex;

/** Gives `finderOf(text)`, a test of whether text finds one of these `sales`. `get` is `saleMatcher`'s. */
export const createSaleSearch = (sales, get) => {
  const names = new Map();
  const note = (type, id, written) => id && names.set(id, get(type, id)?.name ?? written);
  for (const { customerId, customerName, lines } of sales) {
    note('customer', customerId, customerName);
    for (const { productId, name } of lines) note('product', productId, name);
  }
  const index = createSoldNameIndex();
  names.forEach((name, id) => index.put(id, searchKey(name)));

  return text => {
    const byCodes = saleMatcher(text, get);
    const ids = new Set(isNameSearch(text) ? index.search(text, Infinity) : []);
    const holder = barcodeIn(text) && get('barcode', barcodeIn(text));
    if (holder) ids.add(holder.owner);
    return sale =>
      ids.has(sale.customerId) || sale.lines.some(line => ids.has(line.productId)) || byCodes(sale);
  };
};
