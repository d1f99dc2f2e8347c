import { isDeepStrictEqual } from 'node:util';

import { businessDay } from '../../domain/businessDay.js';
import { fromThousandths, toThousandths } from '../../domain/quantity.js';
import { accountEntries } from '../../domain/settlement.js';
import { costsOfSoldLines } from '../batches/costs.js';
import { findRow } from '../records/findRecord.js';
import { noteEarlierSales } from '../restore/resoldUnits.js';
import { fromRateColumn, toInstant, toRateColumn } from '../storage/columns.js';
import { indexSale } from './saleKeys.js';
import { countSale } from './saleTotals.js';

// A sale is a row of `sales`, with its rows of `saleLines` and `saleTenders`. Its record never has
// a cost, so it can go to any seller. A field that has no column fails the write.

const toListColumn = list => (list.length > 0 ? JSON.stringify(list) : null);
const fromListColumn = text => JSON.parse(text) ?? [];

const toLine = row => ({
  productId: row.productId,
  name: row.name,
  unit: row.unit,
  serialId: row.serialId,
  serialCode: row.serialCode,
  ...(row.moreSerialCodes && { moreSerialCodes: fromListColumn(row.moreSerialCodes) }),
  ...(row.service && { service: true }),
  ...(row.serialMissing && { serialMissing: true }),
  qty: fromThousandths(row.qty),
  price: row.price,
  total: row.total,
  ...(row.listTotal !== null && { listTotal: row.listTotal }),
});

const toTender = ({ accountId, accountName, currency, amount }) => ({
  accountId,
  accountName,
  currency,
  amount: Math.abs(amount),
});

const toTerms = ({ id, number, total, downPayment, months, startDate }) => ({
  id,
  number,
  total,
  downPayment,
  months,
  startDate,
});

const toSale = (row, lines, money, contract) => ({
  id: row.id,
  clientId: row.clientId,
  number: row.number,
  reference: row.reference,
  at: toInstant(row.at),
  ...(row.arrivedAt && { arrivedAt: toInstant(row.arrivedAt) }),
  sellerId: row.sellerId,
  sellerName: row.sellerName,
  warehouseId: row.warehouseId,
  customerId: row.customerId,
  customerName: row.customerName,
  customerPhone: row.customerPhone,
  currency: row.currency,
  lines: lines.map(toLine),
  rate: fromRateColumn(row.rate),
  total: row.total,
  totalUzs: row.totalUzs,
  payType: row.payType,
  accountId: money.find(({ amount }) => amount > 0)?.accountId ?? null,
  tenders: money.filter(({ amount }) => amount > 0).map(toTender),
  change: money.filter(({ amount }) => amount < 0).map(toTender)[0] ?? null,
  credit: row.credit,
  contractId: row.contractId,
  contract: contract ? toTerms(contract) : null,
  overrides: fromListColumn(row.overrides),
  status: row.status,
  void: JSON.parse(row.void),
  flags: fromListColumn(row.flags),
  ...(row.exchange && { exchange: JSON.parse(row.exchange) }),
  ...(row.returned && { returned: JSON.parse(row.returned) }),
  ...(row.resent && { resent: true }),
});

const toSaleRow = ({ number, lines, accountId, tenders, change, contract, resent, ...fields }) => ({
  ...fields,
  at: Date.parse(fields.at),
  arrivedAt: fields.arrivedAt ? Date.parse(fields.arrivedAt) : null,
  day: businessDay(fields.at),
  lineCount: lines.length,
  rate: toRateColumn(fields.rate),
  overrides: toListColumn(fields.overrides),
  void: fields.void && JSON.stringify(fields.void),
  exchange: fields.exchange ? JSON.stringify(fields.exchange) : null,
  returned: fields.returned ? JSON.stringify(fields.returned) : null,
  flags: toListColumn(fields.flags),
});

const toLineRows = async (tables, { lines, at }) => {
  const costs = await costsOfSoldLines(tables, lines, Date.parse(at));
  return lines.map((line, position) => ({
    ...line,
    moreSerialCodes: toListColumn(line.moreSerialCodes ?? []),
    service: line.service ? 1 : 0,
    serialMissing: line.serialMissing ? 1 : 0,
    qty: toThousandths(line.qty),
    listTotal: line.listTotal ?? null,
    cost: costs[position],
  }));
};

/** A query for the rows that `toSales` reads. */
export const saleRows = tables => tables.from('sales').selectAll('sales');

const partsBySale = async (tables, table, numbers) => {
  const parts = new Map(numbers.map(number => [number, []]));
  for (const row of await tables.findAll(table, 'saleNumber', numbers)) {
    parts.get(row.saleNumber)[row.position] = row;
  }
  return parts;
};

/** The records of some `saleRows`, in their order. It takes three queries, however many they are. */
export const toSales = async (tables, rows) => {
  const numbers = rows.map(row => row.number);
  const contractIds = rows.map(row => row.contractId).filter(Boolean);
  const lines = await partsBySale(tables, 'saleLines', numbers);
  const money = await partsBySale(tables, 'saleTenders', numbers);
  const contracts = await tables.findByKey('contracts', 'id', contractIds);
  return rows.map(row =>
    toSale(row, lines.get(row.number), money.get(row.number), contracts.get(row.contractId))
  );
};

/** The record of the sale with this id. Throws `not_found` when there is none. */
export const findSale = async (tables, id) =>
  (await toSales(tables, [await findRow(tables, 'sale', id)]))[0];

/** What each line of a sale cost the shop in so'm, or null where that is not known. */
export const readSaleCosts = async ({ tables, id }) => {
  const { number } = await findRow(tables, 'sale', id);
  const lines = (await partsBySale(tables, 'saleLines', [number])).get(number);
  return { lines: lines.map(({ productId, cost }) => ({ productId, cost })) };
};

/** Stores a finished sale, after its contract. It also becomes findable, and joins the totals. */
export const saveSale = async (context, sale) => {
  const { tables } = context;
  const { number } = sale;
  const numbered = rows => rows.map((row, position) => ({ saleNumber: number, position, ...row }));
  const lines = await toLineRows(tables, sale);
  await noteEarlierSales(context, sale);

  const resent = context.isResent ? 1 : null;
  await tables.insert('sales', { number, resent, debtReduction: 0, ...toSaleRow(sale) });
  await tables.insertAll('saleLines', numbered(lines));
  await tables.insertAll('saleTenders', numbered(accountEntries(sale)));
  await indexSale(tables, sale);
  await countSale(context, number, 1);
  context.touch('sale', sale.id);
};

/** A repeat gets the first answer, so the log takes its own copy of a sale that is about to change. */
const keepFirstAnswer = async (tables, sale) => {
  const { seq, answer } = (await tables.find('commands', { clientId: sale.clientId })) ?? {};
  if (answer === null) await tables.update('commands', { seq }, { answer: JSON.stringify(sale) });
};

/**
 * Changes some fields of a stored sale, or its `debtReduction`, and gives its new
 * record. Its lines stay as many as they were, and its tenders never change.
 */
export const changeSale = async (context, sale, { debtReduction, ...fields }) => {
  const { tables } = context;
  const { number } = sale;
  const changed = { ...sale, ...fields };
  await keepFirstAnswer(tables, sale);
  await countSale(context, number, -1);
  await tables.update(
    'sales',
    { number },
    {
      ...toSaleRow(changed),
      ...(debtReduction !== undefined && { debtReduction }),
    }
  );
  const lineRows = fields.lines ? await toLineRows(tables, changed) : [];
  for (const [position, row] of lineRows.entries()) {
    if (isDeepStrictEqual(changed.lines[position], sale.lines[position])) continue;
    await tables.update('saleLines', { saleNumber: number, position }, row);
  }
  await indexSale(tables, changed, sale);
  await countSale(context, number, 1);
  context.touch('sale', sale.id);
  return changed;
};
