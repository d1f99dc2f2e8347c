import { RuleError } from '../../domain/errors.js';
import { MAX_IMPORTED_AT_ONCE } from '../../domain/schemas/catalogue.js';
import { MAX_PAGE_SIZE } from '../../domain/schemas/fields.js';
import { identityOf, nameIdentity, refusalOfRows } from './readCatalogue.js';

const listAll = async (call, route, filters) => {
  const items = [];
  let cursor;
  do {
    const page = await call(route, { ...filters, limit: MAX_PAGE_SIZE, cursor });
    items.push(...page.items);
    cursor = page.next;
  } while (cursor);
  return items;
};

// A company's first warehouse is made on the way, so a new shop can import before anything else.
const findWarehouse = async (call, name) => {
  const warehouses = (await listAll(call, 'GET /warehouses')).filter(each => each.active);
  if (warehouses.length === 0) {
    if (name) return call('POST /warehouses', { name });
    throw new RuleError('invalid', 'Opening stock needs a warehouse. Name one with --warehouse.');
  }
  const matches = warehouses.filter(each => !name || nameIdentity(each) === nameIdentity({ name }));
  if (matches.length === 1) return matches[0];
  const cause = name ? `No one warehouse is named "${name}"` : 'Opening stock needs a warehouse';
  const names = warehouses.map(each => `"${each.name}"`).join(', ');
  throw new RuleError('invalid', `${cause}. Give --warehouse one of: ${names}.`);
};

/** Gives each entry the `existing` product that it is, if the shop has one. */
const matchEntries = (entries, everyProduct) => {
  const products = everyProduct.filter(product => !product.deleted);
  // An archived product's barcode is free for other goods, so its name must match too.
  const wholeIdentity = product => `${identityOf(product)} ${nameIdentity(product)}`;
  const archived = new Map(
    everyProduct.filter(product => product.deleted).map(each => [wholeIdentity(each), each])
  );
  const known = new Map(
    products.flatMap(product => [
      [identityOf(product), product],
      [nameIdentity(product), product],
    ])
  );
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

const addBatch = async (call, batch, warehouse) => {
  const products = batch.map(({ product, qty }) => ({ ...product, ...(qty > 0 && { qty }) }));
  try {
    await call('POST /product-imports', { warehouseId: warehouse?.id, products });
  } catch (error) {
    const entry = batch[error.details?.line];
    throw entry ? refusalOfRows([{ line: entry.line, message: error.message }]) : error;
  }
};

const addNewEntries = async (call, entries, { warehouseName, onProgress }) => {
  const rows = matchEntries(entries, await listAll(call, 'GET /products', { archived: 'true' }));
  for (const { product, existing } of rows.filter(row => row.gainsBarcode)) {
    await call('PATCH /products/:id', { barcode: product.barcode }, existing.id);
  }
  const added = rows.filter(row => !row.existing);
  const needsWarehouse = warehouseName || added.some(row => row.qty > 0);
  const warehouse = needsWarehouse ? await findWarehouse(call, warehouseName) : null;
  for (let done = 0; done < added.length; done += MAX_IMPORTED_AT_ONCE) {
    const batch = added.slice(done, done + MAX_IMPORTED_AT_ONCE);
    await addBatch(call, batch, warehouse);
    onProgress(done + batch.length, added.length);
  }
  return { rows, warehouse };
};

/**
 * Adds the entries that the shop lacks, with their opening stock, in one transaction. Resolves with
 * `{ rows, warehouse }`; a row's `existing` is the product that it matched, whose prices and
 * stock stay as they were.
 */
export const importCatalogue = async (owner, entries, { dryRun, ...options }) => {
  if (owner.employee.role !== 'owner') {
    throw new RuleError('forbidden', "Only an owner imports products. Give an owner's --login.");
  }
  // A dry run does the same work and undoes it, so it meets every refusal that the real one would.
  const undo = new Error('Dry run');
  let outcome;
  try {
    await owner.atomically(async call => {
      outcome = await addNewEntries(call, entries, options);
      if (dryRun) throw undo;
    });
  } catch (error) {
    if (error !== undo) throw error;
  }
  return outcome;
};
