import { barcodeKey, barcodesOf } from '../../domain/codes.js';
import { findBarcodeHolders } from '../products/barcodes.js';
import { everStocked } from '../products/importProducts.js';
import { PRODUCT_KIND } from '../products/productKind.js';
import { nameKeyOf } from '../records/namedRecords.js';
import { identityOf, nameIdentity } from './readCatalogue.js';

const byIdentity = products =>
  new Map(
    products.flatMap(product => [
      ...barcodesOf(product).map(barcode => [identityOf({ barcode }), product]),
      [nameIdentity(product), product],
    ])
  );

/** Gives each entry the `existing` product that it is, if the shop has one. */
export const matchEntries = (entries, everyProduct) => {
  const products = everyProduct.filter(product => !product.deleted);
  // An archived product's barcode is free for other goods, so its name must match too.
  const wholeIdentity = product => `${identityOf(product)} ${nameIdentity(product)}`;
  const archived = new Map(
    everyProduct.filter(product => product.deleted).map(each => [wholeIdentity(each), each])
  );
  const known = byIdentity(products);
  // A file comes back with its barcodes filled in: those rows are the products that had none.
  const uncoded = new Map(
    products.filter(product => !product.barcode).map(product => [nameIdentity(product), product])
  );
  for (const { identity } of entries) uncoded.delete(identity);
  return entries.map(entry => {
    if (known.has(entry.identity)) return { ...entry, existing: known.get(entry.identity) };
    const name = nameIdentity(entry.product);
    const existing = uncoded.get(name);
    uncoded.delete(name);
    if (existing) return { ...entry, existing, gainsBarcode: true };
    return { ...entry, existing: archived.get(wholeIdentity(entry.product)) };
  });
};

/** Matches new entries again, as another import or a storekeeper may have added them since. */
export const matchAgain = async (tables, entries) => {
  const products = entries.map(entry => entry.product);
  const barcodes = products.filter(each => each.barcode).map(each => barcodeKey(each.barcode));
  const names = products.filter(each => !each.barcode).map(each => nameKeyOf(each.name));
  const rows = [
    ...(await findBarcodeHolders(tables, barcodes)).values(),
    ...(await tables.findAll('products', 'nameKey', names)),
  ];
  const known = byIdentity(
    rows.filter(row => !row.archived).map(row => PRODUCT_KIND.toRecord(row))
  );
  for (const entry of entries) entry.existing = known.get(entry.identity);
};

/** Why the product that an entry matched cannot take its quantity in any warehouse, if it cannot. */
export const stockObstacle = ({ existing, namedUnit = existing.unit }) =>
  (existing.serialTracked && 'is received with its serials') ||
  (existing.service && 'is a service') ||
  (namedUnit !== existing.unit && `is counted in ${existing.unit}`);

/** Sets `gainsStock` on the entries of the products that a warehouse has never had. */
export const matchStock = async (tables, entries, warehouseId) => {
  const stocked = await everStocked(
    tables,
    warehouseId,
    entries.map(entry => entry.existing.id)
  );
  for (const entry of entries) {
    entry.gainsStock = !stocked.has(entry.existing.id);
    stocked.add(entry.existing.id);
  }
};
