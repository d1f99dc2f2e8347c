import { findRow } from '../records/findRecord.js';
import { storedRecord } from '../storage/columns.js';
import { indexSale } from './saleKeys.js';
import { countSale } from './saleTotals.js';

/** A query for the rows that `toSales` reads. */
export const saleRows = store => store.from('sales').selectAll('sales');

/** The records of some `saleRows`, in their order. */
export const toSales = async (store, rows) => rows.map(storedRecord);

/** The record of the sale with this id. Throws `not_found` when there is none. */
export const findSale = async (store, id) => storedRecord(await findRow(store, 'sale', id));

/** Each `{ productId, qty }` that was added to stock to cover a sale. */
export const coversOf = async (store, id) => JSON.parse((await findRow(store, 'sale', id)).covers);

/** Stores a finished sale, makes it findable, and adds it to the totals. */
export const saveSale = async (context, sale, covers) => {
  const { id, number, sellerId, customerId, payType } = sale;
  await context.store.insert('sales', {
    id,
    number,
    at: context.at,
    sellerId,
    customerId,
    payType,
    debtReduction: 0,
    covers: JSON.stringify(covers),
    record: JSON.stringify(sale),
  });
  await indexSale(context.store, sale);
  await countSale(context, sale, 1);
};

/** Changes some fields of a stored sale, or its `covers` or `debtReduction`. Gives its new record. */
export const changeSale = async (context, sale, { covers, debtReduction, ...fields }) => {
  const changed = { ...sale, ...fields };
  await context.store.update(
    'sales',
    { number: sale.number },
    {
      record: JSON.stringify(changed),
      ...(covers && { covers: JSON.stringify(covers) }),
      ...(debtReduction && { debtReduction }),
    }
  );
  if (fields.lines) await indexSale(context.store, changed);
  if (fields.status === 'voided') await countSale(context, sale, -1);
  return changed;
};
