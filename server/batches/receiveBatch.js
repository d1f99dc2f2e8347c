import { convert, lineTotal, sumAmounts } from '../../domain/money.js';
import { suggestedPrice } from '../../domain/pricing.js';
import { priceProblem } from '../../domain/saleRules.js';
import { businessDay } from '../../domain/businessDay.js';
import { requireWarehouse } from '../access/permissions.js';
import { checkRate, rateInForce } from '../companies/rates.js';
import { noteCost } from '../products/costWarnings.js';
import { checkPriceCurrency } from '../products/productKind.js';
import { forEachLine, referToProducts } from '../products/productLines.js';
import { addToBalance } from '../records/balances.js';
import { claimId } from '../records/findRecord.js';
import { referTo } from '../records/referTo.js';
import { withoutLaterEdits } from '../restore/laterEdits.js';
import { addSerials, checkSerialCount } from '../serials/serials.js';
import { matchUnits } from '../stock/moveGoods.js';
import { moveStock } from '../stock/stockLedger.js';
import { toInstant } from '../storage/columns.js';
import { addToAverageCost, setSerialCosts } from './costs.js';
import { addNewProducts } from './newProducts.js';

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

const setSalePrice = async (context, product, line, { currency, rate }) => {
  const { priceCurrency } = product;
  checkPriceCurrency(product, line.priceCurrency);
  const salePrice =
    line.salePrice ?? suggestedPrice({ ...line, costCurrency: currency, priceCurrency, rate });
  const edit = await withoutLaterEdits(context, product, { salePrice });
  if (edit.salePrice === undefined) return salePrice;
  const problem = priceProblem(product, salePrice, { currency: priceCurrency });
  if (problem) throw problem;
  await context.store.update('products', { id: product.id }, { salePrice });
  context.touch('product', product.id);
  return salePrice;
};

const receiveLine = async (context, product, line, position, batch) => {
  const { productId, qty, cost, markupPct } = line;
  const { id: batchId, warehouseId } = batch;
  const serials = line.serials ?? [];
  checkSerialCount(product, qty, serials, 'serials');
  const salePrice = await setSalePrice(context, product, line, batch);
  // A count that came after this receipt may have found its units first.
  const isBack = row => row.removed || (!row.batchId && row.placedAt > context.at);
  const place = { productId, warehouseId, batchId };
  const { ids: serialIds } = await addSerials(context, place, serials, isBack);
  const total = lineTotal(qty, cost);
  await setSerialCosts(context.store, batch, { serialIds, cost });
  await addToAverageCost(context, batch, position, { productId, qty, total });
  const movement = { productId, warehouseId, type: 'receipt', qtyDelta: qty, refId: batchId };
  await moveStock(context, movement);
  if (serials.length > 0) await matchUnits(context, movement, [warehouseId]);
  const { name: productName, unit, priceCurrency } = product;
  const prices = { cost, markupPct, salePrice, priceCurrency, total };
  return { productId, productName, unit, qty, ...prices, serials, serialIds };
};

/** Receives goods: adds their stock and serials, sets their sale price, and owes the supplier. */
export const receiveBatch = async (context, body) => {
  const { store, actor, seq, at } = context;
  const { supplierId, warehouseId, currency } = body;
  const warehouse = await referTo(context, 'warehouse', warehouseId, { field: 'warehouseId' });
  requireWarehouse(actor, warehouseId);
  const supplier = await referTo(context, 'supplier', supplierId, { field: 'supplierId' });
  await addNewProducts(context, body.lines);
  const products = await referToProducts(context, body.lines);
  const rate = await rateOfBatch(context, body, products);

  const id = await claimId(context, 'batch', body.id);
  const head = { id, supplierId, warehouseId, currency, rate };
  const costRate = rate ?? (await rateInForce(context));
  const lines = await forEachLine(body.lines, async (line, index) => {
    await noteCost(context, products[index], { amount: line.cost, currency }, costRate);
    return receiveLine(context, products[index], line, index, head);
  });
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
  await store.insert('batches', {
    id,
    seq,
    supplierId,
    warehouseId: batch.warehouseId,
    totalUzs,
    record: JSON.stringify(batch),
  });
  return batch;
};
