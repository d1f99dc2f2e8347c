import { convert, lineTotal, sumAmounts } from '../../domain/money.js';
import { businessDay } from '../../domain/businessDay.js';
import { requireWarehouse } from '../../domain/roles.js';
import { checkRate, rateInForce } from '../companies/rates.js';
import { openCostWarnings } from '../products/costWarnings.js';
import { forEachLine, referToProducts } from '../products/productLines.js';
import { addToBalance } from '../records/balances.js';
import { claimId } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { readPriceTimes } from '../restore/laterReceipts.js';
import { takePlaceOf } from '../reversals/replacements.js';
import { isOnShelf } from '../serials/placeUnits.js';
import { checkSerialCount } from '../serials/serials.js';
import { openIntake } from '../serials/unitIntake.js';
import { matchUnits } from '../stock/moveGoods.js';
import { moveStock } from '../stock/stockLedger.js';
import { toInstant } from '../storage/columns.js';
import { addToAverageCosts } from './costs.js';
import { addNewProducts } from './newProducts.js';
import { backdateCosts } from './reworkCosts.js';
import { openSalePrices } from './salePrices.js';

const isPricedByMarkup = line => (line.salePrice ?? null) === null;

/** The rate that a receipt converts at, or null. Only a cost in dollars has to bring its own. */
const rateOfBatch = async (context, { currency, rate: sent, lines }, products) => {
  const convertsCost = currency !== 'UZS';
  // A line that names its currency shows a price which may have been worked out at the rate sent.
  const usesRate = line => isPricedByMarkup(line) || Boolean(sent && line.priceCurrency);
  const convertsPrice = lines.some(
    (line, n) => usesRate(line) && products[n].priceCurrency !== currency
  );
  if (!convertsCost && !convertsPrice) return null;
  const rate = convertsCost ? sent : (sent ?? (await rateInForce(context)));
  await checkRate(context, rate);
  return rate;
};

/**
 * Checks each line in turn, and then writes them all together. Gives the `lines` as the record has
 * them, and the `earlier` prices and units that a reversal would put back.
 */
const receiveLines = async (context, batch, products, given) => {
  const { id: batchId, warehouseId, currency } = batch;
  const inUzs = amount => convert(amount, currency, 'UZS', batch.rate);
  const costRate = batch.rate ?? (await rateInForce(context));
  const productIds = products.map(product => product.id);
  const warnings = await openCostWarnings(context.tables, productIds);
  const salePrices = await openSalePrices(context, batch, productIds);
  const priceTimes = await readPriceTimes(context.tables, productIds);
  // A count that came after this receipt may have found its units first.
  const isFound = row => row.placedAt > context.at || (context.replacedMoment && isOnShelf(row));
  const isBoughtBack = row => row.status === 'sold' && row.placedAt <= context.at;
  const isBack = row => row.removed || isBoughtBack(row) || (!row.batchId && isFound(row));
  const allSerials = given.flatMap(line => line.serials ?? []);
  const intake = await openIntake(context, allSerials, isBack);
  const movements = [];

  const lines = await forEachLine(given, (line, index) => {
    const { productId, qty, cost, markupPct } = line;
    const product = products[index];
    const serials = line.serials ?? [];
    warnings.note(product, { amount: cost, currency }, costRate);
    checkSerialCount(product, qty, serials, 'serials');
    const salePrice = salePrices.set(product, line);
    const movement = { productId, warehouseId, type: 'receipt', qtyDelta: qty, refId: batchId };
    const origin = serials.length > 0 && { batchId, cost: inUzs(cost) };
    const serialIds = intake.add(movement, serials, origin);
    const total = lineTotal(qty, cost);
    movements.push({ ...movement, totalUzs: inUzs(total) });
    const { name: productName, unit, priceCurrency } = product;
    const prices = { cost, markupPct, salePrice, priceCurrency, total };
    return { productId, productName, unit, qty, ...prices, serials, serialIds };
  });

  await warnings.save();
  await salePrices.save();
  await intake.save();
  await addToAverageCosts(context, batchId, movements);
  await moveStock(context, ...movements);
  const ofUnits = movements.filter((_, index) => products[index].serialTracked);
  await matchUnits(context, batchId, ofUnits);
  const prices = Object.fromEntries(products.map(({ id, salePrice }) => [id, salePrice]));
  return { lines, earlier: { prices, priceTimes, units: intake.earlierUnits } };
};

/** Receives goods: adds their stock and serials, sets their sale price, and owes the supplier. */
export const receiveBatch = async (context, body) => {
  const { tables, actor, seq, at } = context;
  const { supplierId, warehouseId, currency } = body;
  if (body.replaces) await takePlaceOf(context, 'batch', body.replaces);
  const warehouse = await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  requireWarehouse(actor, warehouseId);
  const supplier = await referTo(context, 'supplier', supplierId, { field: 'supplierId' });
  await addNewProducts(context, body.lines);
  const products = await referToProducts(context, body.lines);
  const rate = await rateOfBatch(context, body, products);

  const id = await claimId(context, 'batch', body.id);
  const head = { id, supplierId, warehouseId, currency, rate };
  const { lines, earlier } = await receiveLines(context, head, products, body.lines);
  const total = sumAmounts(lines.map(line => line.total));
  const totalUzs = convert(total, currency, 'UZS', head.rate);
  await addToBalance(context, 'supplier', supplierId, totalUzs);

  const batch = {
    ...head,
    supplierName: supplier.name,
    warehouseName: warehouse.name,
    date: businessDay(at),
    at: toInstant(at),
    lines,
    total,
    totalUzs,
    createdBy: actor.id,
    byName: actor.name,
  };
  await tables.insert('batches', {
    id,
    seq,
    supplierId,
    warehouseId: batch.warehouseId,
    totalUzs,
    record: JSON.stringify(batch),
    earlier: JSON.stringify(earlier),
  });
  if (context.replacedMoment) await backdateCosts(context, batch, context.replacedMoment);
  return batch;
};
