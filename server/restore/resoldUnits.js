import { salesOfUnits } from '../sales/saleKeys.js';

/**
 * Puts in a new sale's proof how often its units were sold before. After a restore it then waits for
 * those sales, and does not take a unit from under the first of them.
 */
export const noteEarlierSales = async ({ tables, effects }, { lines }) => {
  const units = lines
    .filter(line => line.serialId)
    .map(({ serialId: id, serialCode: code }) => ({ id, code }));
  if (units.length === 0) return;
  const sales = await tables.findAll('sales', 'number', await salesOfUnits(tables, units));
  const count = sales.filter(sale => sale.status === 'done').length;
  if (count > 0) effects.money.set('earlier sales', count);
};
