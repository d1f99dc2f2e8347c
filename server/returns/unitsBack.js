import { salesOfUnits } from '../sales/saleKeys.js';
import { momentsOfTaking } from '../stock/shelfHistory.js';
import { listOf } from '../storage/companyTables.js';

/**
 * The ids of a sale's units that had left their buyer by the command's time: they are in the shop
 * again, or have been sold again.
 */
export const findUnitsBack = async ({ tables, at }, saleId) => {
  const sale = await tables.find('sales', { id: saleId });
  const lines = sale ? await tables.findAll('saleLines', 'saleNumber', [sale.number]) : [];
  const ids = lines.map(line => line.serialId).filter(Boolean);
  if (ids.length === 0) return [];

  const rows = await tables.findAll('serials', 'id', ids);
  const units = rows.map(({ id, codes }) => ({ id, code: JSON.parse(codes)[0] }));
  const laterSales = await tables
    .from('sales')
    .select('number')
    .where('number', 'in', listOf(tables, await salesOfUnits(tables, units), 'bigint'))
    .where(eb => eb(eb.refTuple('at', 'number'), '>', eb.tuple(sale.at, sale.number)))
    .where('at', '<=', at)
    .where('status', '=', 'done')
    .execute();
  const laterNumbers = laterSales.map(row => row.number);
  const soldAgain = await tables.findAll('saleLines', 'saleNumber', laterNumbers);
  const inShop = rows.filter(({ status, placedAt }) => status !== 'sold' && placedAt <= at);
  return [...inShop.map(unit => unit.id), ...soldAgain.map(line => line.serialId)].filter(id =>
    ids.includes(id)
  );
};

/**
 * Dates a late return's movements so that no unit comes back before its sale took it. A sale that
 * waited in Review takes its unit after the count that saw it, which may be after this return.
 */
export const notBeforeTaking = async ({ tables, moment }, sale, movements) => {
  const ids = movements.flatMap(movement => movement.serialIds);
  if (!moment || ids.length === 0) return movements;
  const units = await tables.findByKey('serials', 'id', ids);
  const productIds = movements.map(movement => movement.productId);
  const taking = { refId: sale.id, warehouseId: sale.warehouseId };
  const takings = await momentsOfTaking(tables, taking, productIds);
  return movements.map(movement => {
    const at = units.get(movement.serialIds[0])?.placedAt;
    const isTakenLater = at > moment.at && at === takings.get(movement.productId)?.at;
    return isTakenLater ? { ...movement, moment: { ...moment, at } } : movement;
  });
};
