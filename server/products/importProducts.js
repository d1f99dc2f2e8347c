import { RuleError, invalidField } from '../../domain/errors.js';
import { convert, lineTotal } from '../../domain/money.js';
import { COSTED_OPENING, addToAverageCosts } from '../batches/costs.js';
import { rateInForce } from '../companies/rates.js';
import { saveDrafts, toFlag } from '../records/namedRecords.js';
import { referTo } from '../records/referTo.js';
import { moveStock } from '../stock/stockLedger.js';
import { prepareDrafts } from './draftProducts.js';
import { PRODUCT_KIND } from './productKind.js';
import { checkQuantity, forEachLine, referToProducts } from './productLines.js';

/** Those of some products' ids that a warehouse has ever had or counted. */
export const everStocked = async (tables, warehouseId, productIds) => {
  const rows = await tables.findAll('stock', 'productId', productIds);
  return new Set(rows.filter(row => row.warehouseId === warehouseId).map(row => row.productId));
};

const openingMovement = (product, { qty, cost, costCurrency }, { warehouseId, refId, rate }) => {
  if (!warehouseId) throw invalidField('warehouseId', 'is required for an opening quantity');
  if (product.serialTracked) throw invalidField('qty', 'is received with its serials');
  checkQuantity(product, qty);
  const movement = {
    productId: product.id,
    warehouseId,
    type: 'adjust',
    qtyDelta: qty,
    refId,
    note: 'Opening stock',
  };
  if (!cost) return movement;
  const totalUzs = convert(
    lineTotal(qty, cost),
    costCurrency ?? product.priceCurrency,
    'UZS',
    rate
  );
  return { ...movement, cause: COSTED_OPENING, totalUzs };
};

const openNew = async (context, products, terms) => {
  const draft = await prepareDrafts(context, products);
  const movements = [];
  const rows = await forEachLine(products, async line => {
    const row = await draft(line);
    if (line.qty) movements.push(openingMovement(row, line, terms));
    return { ...row, used: toFlag(Boolean(line.qty)) };
  });
  await saveDrafts(context, PRODUCT_KIND, rows);
  return movements;
};

const openStored = async (context, stock, terms) => {
  const products = await referToProducts(context, stock);
  // After a restore, later work on the same shelf may have come back first.
  const ids = context.isResent ? [] : products.map(product => product.id);
  const opened = await everStocked(context.tables, terms.warehouseId, ids);
  return forEachLine(products, (product, line) => {
    if (opened.has(product.id)) {
      throw new RuleError('already_done', `${product.name} has been in this warehouse before`);
    }
    opened.add(product.id);
    return openingMovement(product, stock[line], terms);
  });
};

/**
 * Adds many `products` at once, and gives a warehouse its first `stock` of stored ones. An opening
 * quantity is an adjustment: its cost enters the average, and no supplier is owed.
 */
export const importProducts = async (context, { warehouseId, products = [], stock = [] }) => {
  if (products.length + stock.length === 0) throw invalidField('products', 'is required');
  if (warehouseId) await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  const terms = { warehouseId, refId: context.clientId, rate: await rateInForce(context) };
  const movements = [
    ...(await openStored(context, stock, terms)),
    ...(await openNew(context, products, terms)),
  ];
  await addToAverageCosts(
    context,
    terms.refId,
    movements.filter(({ cause }) => cause === COSTED_OPENING)
  );
  await moveStock(context, ...movements);
  return { count: products.length };
};
