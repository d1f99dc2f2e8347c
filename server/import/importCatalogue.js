import { setTimeout } from 'node:timers/promises';
import { RuleError } from '../../domain/errors.js';
import { MAX_IMPORTED_AT_ONCE } from '../../domain/schemas/catalogue.js';
import { MAX_PAGE_SIZE } from '../../domain/schemas/fields.js';
import { warehouseSchema } from '../../domain/schemas/setup.js';
import { parseInput } from '../commands/parseInput.js';
import { matchAgain, matchEntries, matchStock, stockObstacle } from './matchEntries.js';
import { nameIdentity } from './readCatalogue.js';

const BARCODES_AT_ONCE = 50;
const PAUSE_MS = 20;

// SQLite gives its lock to whoever asks first, and a server that waits asks only every few ms.
const letTillsSell = () => setTimeout(PAUSE_MS);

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

/** The warehouse for opening stock. It has no `id` if it is the company's first, yet to be made. */
const findWarehouse = async (call, name) => {
  const warehouses = (await listAll(call, 'GET /warehouses')).filter(each => each.active);
  if (warehouses.length === 0) {
    if (name) return parseInput(warehouseSchema, { name });
    throw new RuleError('invalid', 'Opening stock needs a warehouse. Name one with --warehouse.');
  }
  const matches = warehouses.filter(each => !name || nameIdentity(each) === nameIdentity({ name }));
  if (matches.length === 1) return matches[0];
  const cause = name ? `No one warehouse is named "${name}"` : 'Opening stock needs a warehouse';
  const names = warehouses.map(each => `"${each.name}"`).join(', ');
  throw new RuleError('invalid', `${cause}. Give --warehouse one of: ${names}.`);
};

// Looks again under the lock, as another import may be making it too.
const makeFirstWarehouse = (owner, name) =>
  owner.atomically(async call => {
    const warehouse = await findWarehouse(call, name);
    return warehouse.id ? warehouse : call('POST /warehouses', warehouse);
  });

const atLine = (line, error) =>
  line && error instanceof RuleError
    ? new RuleError(error.code, `line ${line}: ${error.message}`)
    : error;

const giveBarcodes = async (call, tables, rows) => {
  for (const { line, product, existing } of rows) {
    await call('PATCH /products/:id', { barcode: product.barcode }, existing.id).catch(error => {
      throw atLine(line, error);
    });
  }
};

const sendRows = async (call, rows, body) => {
  if (rows.length === 0) return;
  await call('POST /product-imports', body).catch(error => {
    throw atLine(rows[error.details?.line]?.line, error);
  });
};

const openingOf = ({ qty, cost, costCurrency }) => qty > 0 && { qty, cost, costCurrency };

const addProducts = async (call, tables, batch, warehouse) => {
  await matchAgain(tables, batch);
  const rows = batch.filter(row => !row.existing);
  const products = rows.map(row => ({ ...row.product, ...openingOf(row) }));
  await sendRows(call, rows, { warehouseId: warehouse?.id, products });
};

const addStock = async (call, tables, batch, warehouse) => {
  await matchStock(tables, batch, warehouse.id);
  const rows = batch.filter(row => row.gainsStock);
  const stock = rows.map(row => ({ productId: row.existing.id, ...openingOf(row) }));
  await sendRows(call, rows, { warehouseId: warehouse.id, stock });
};

/** Whether a row's quantity enters the warehouse. */
export const opensStock = row => (row.existing ? row.gainsStock : row.qty > 0);

const requireRateFor = async (call, rows) => {
  const inDollars = rows.find(row => opensStock(row) && row.costCurrency === 'USD');
  if (!inDollars || (await call('GET /company')).usdRate) return;
  throw new RuleError(
    'invalid',
    `line ${inDollars.line}: a cost in dollars needs a rate. Set it in the app's Setup.`
  );
};

const storeRows = async (owner, rows, warehouse, onProgress) => {
  const gaining = rows.filter(row => row.gainsBarcode);
  // Rows with no barcode go first. After a stop, one that was left out would otherwise be taken
  // for the product of the same name that has a barcode.
  const added = rows
    .filter(row => !row.existing)
    .sort((a, b) => Boolean(a.product.barcode) - Boolean(b.product.barcode));

  const inBatches = async (all, size, store, onStored) => {
    for (let at = 0; at < all.length; at += size) {
      const batch = all.slice(at, at + size);
      await owner.atomically((call, tables) => store(call, tables, batch, warehouse));
      onStored?.(at + batch.length, all.length);
      await letTillsSell();
    }
  };
  await inBatches(gaining, BARCODES_AT_ONCE, giveBarcodes);
  await inBatches(added, MAX_IMPORTED_AT_ONCE, addProducts, onProgress);
  await inBatches(
    rows.filter(row => row.gainsStock),
    MAX_IMPORTED_AT_ONCE,
    addStock,
    onProgress
  );
};

/**
 * Adds the entries that the shop lacks, and resolves with `{ rows, warehouse }`. A row's `existing`
 * is the product that it matched, whose prices stay as they were. It `gainsStock` only in a warehouse
 * that has never had it.
 *
 * Each batch is a short transaction of its own, so that tills sell in between. A product is stored
 * with its opening stock or not at all, so an import that was stopped can simply be run again.
 */
export const importCatalogue = async (owner, entries, { dryRun, warehouseName, onProgress }) => {
  if (owner.employee.role !== 'owner') {
    throw new RuleError('forbidden', "Only an owner imports products. Give an owner's --login.");
  }
  const products = await listAll(owner.call, 'GET /products', { archived: 'true' });
  const rows = matchEntries(entries, products);
  const counted = rows.filter(
    row => row.qty > 0 && row.existing && !row.existing.deleted && !stockObstacle(row)
  );
  const needsWarehouse =
    warehouseName || counted.length > 0 || rows.some(row => !row.existing && row.qty > 0);
  let warehouse = needsWarehouse ? await findWarehouse(owner.call, warehouseName) : null;
  await owner.read(tables => matchStock(tables, counted, warehouse?.id));
  await requireRateFor(owner.call, rows);
  if (dryRun) return { rows, warehouse };

  if (warehouse && !warehouse.id) warehouse = await makeFirstWarehouse(owner, warehouse.name);
  await storeRows(owner, rows, warehouse, onProgress);
  return { rows, warehouse };
};
