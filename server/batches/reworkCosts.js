import { byMoment, momentOf } from '../counts/counts.js';
import { changeLineCosts } from '../sales/lineCosts.js';
import { listOf } from '../storage/companyTables.js';
import { COSTED_OPENING, averageAfter, costOfLine, readOwned } from './costs.js';

// When a goods receipt is reversed, or one takes its place, the averages after it and the cost of
// what was sold since are worked out again, as if the books had been right from the start.

const byPlace = (a, b) => a.seq - b.seq || a.position - b.position;

const groupByProduct = (productIds, rows) => {
  const groups = new Map(productIds.map(id => [id, []]));
  for (const row of rows) groups.get(row.productId).push(row);
  return groups;
};

const movementsFrom = (tables, productIds, { seq }) =>
  tables
    .from('movements')
    .where('productId', 'in', listOf(tables, productIds))
    .where('warehouseId', 'in', tables.from('warehouses').select('id'))
    .where('seq', '>=', seq);

const linesSoldFrom = (tables, productIds, moment) => {
  const saleIds = movementsFrom(tables, productIds, moment).select('refId');
  return tables
    .from('sales')
    .innerJoin('saleLines', join =>
      join.onRef('saleLines.tenant', '=', 'sales.tenant').onRef('saleNumber', '=', 'number')
    )
    .select(['saleNumber', 'position', 'productId', 'serialId', 'qty', 'cost', 'at'])
    .where('sales.id', 'in', saleIds)
    .where('productId', 'in', listOf(tables, productIds))
    .execute();
};

/** Gives one product's rows of `productCosts` from a moment on their new averages. */
const reaverage = (rows, moment, ownedNow, movements) => {
  const others = movements
    .filter(({ type }) => type !== 'receipt' && !type.startsWith('transfer'))
    .filter(({ cause }) => cause !== COSTED_OPENING)
    .map(row => ({ ...momentOf(row), qtyDelta: row.qtyDelta }));
  let toCome = rows.reduce((sum, { qty }) => sum + qty, 0);
  rows.forEach((row, index) => {
    if (row.seq >= moment.seq) {
      const later = others.filter(movement => byMoment(movement, row) > 0);
      const owned = later.reduce((left, { qtyDelta }) => left - qtyDelta, ownedNow - toCome);
      Object.assign(row, averageAfter({ ...rows[index - 1], ownedQty: Math.max(owned, 0) }, row));
      row.position = index;
    }
    toCome -= row.qty;
  });
};

const recostLines = async (context, batch, lines, costRows) => {
  const serialIds = lines.map(line => line.serialId).filter(Boolean);
  const units = await context.tables.findByKey('serials', 'id', serialIds);
  const received = new Set(batch.lines.flatMap(line => line.serialIds));
  const changed = lines.flatMap(line => {
    const unit = units.get(line.serialId);
    // Another receipt's unit has kept its own cost, and may have been bought back at a new one.
    if (unit?.batchId && !received.has(unit.id)) return [];
    const average = costRows.get(line.productId).findLast(row => row.at <= line.at);
    const cost = costOfLine(unit, average, line.qty);
    return cost === line.cost ? [] : [{ ...line, cost }];
  });
  await changeLineCosts(context, changed);
};

/** `revise(row)` gives the rows that stand in for one of the receipt's own in `productCosts`. */
const reworkCosts = async (context, batch, moment, revise) => {
  const { tables } = context;
  const productIds = [...new Set(batch.lines.map(line => line.productId))];
  const stored = await tables.findAll('productCosts', 'productId', productIds);
  const rows = stored.flatMap(row => (row.batchId === batch.id ? revise(row) : [row]));
  const costRows = groupByProduct(productIds, rows.sort(byPlace));
  const owned = await readOwned(tables, batch.lines);
  const moved = await movementsFrom(tables, productIds, moment)
    .select(['productId', 'type', 'cause', 'qtyDelta', 'at', 'seq', 'datedAt', 'datedSeq'])
    .execute();
  for (const [productId, movements] of groupByProduct(productIds, moved)) {
    reaverage(costRows.get(productId), moment, owned.get(productId).ownedQty, movements);
  }

  await tables.db
    .deleteFrom('productCosts')
    .where('tenant', '=', tables.tenant)
    .where('productId', 'in', listOf(tables, productIds))
    .where('seq', '>=', moment.seq)
    .execute();
  const reworked = rows.filter(row => row.seq >= moment.seq);
  await tables.insertAll('productCosts', reworked);
  await recostLines(context, batch, await linesSoldFrom(tables, productIds, moment), costRows);
};

/** Takes a reversed receipt, which was made at a `moment`, out of all costs. */
export const dropFromCosts = (context, batch, moment) =>
  reworkCosts(context, batch, moment, () => []);

/** Makes a new receipt count in all costs from the `moment` of the one that it replaces. */
export const backdateCosts = (context, batch, moment) =>
  reworkCosts(context, batch, moment, row => [{ ...row, ...moment }]);
