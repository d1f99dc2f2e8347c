import { businessDay } from '../../domain/businessDay.js';
import { addQty, fromThousandths, toThousandths } from '../../domain/quantity.js';
import { partsToRefund } from '../../domain/refunds.js';
import { repaymentsRefunded, returnedOfLine, shareOf, withReturn } from '../../domain/returns.js';
import { markRefunded, paymentsOf } from '../payments/paymentRecords.js';
import { findRow } from '../records/findRecord.js';
import { changeSale, findSale } from '../sales/saleRows.js';
import { countReturn } from '../sales/saleTotals.js';
import { toInstant } from '../storage/columns.js';

// A return is a row of `returns`, with its rows of `returnLines`. Like a sale's, its record never
// has a cost. Its sale keeps the sums of all its returns, so that a phone needs only the sale.

const toLine = ({ line, productId, name, unit, serialId, serialCode, qty, total, restock }) => ({
  line,
  productId,
  name,
  unit,
  serialId,
  serialCode,
  qty: fromThousandths(qty),
  total,
  restock: Boolean(restock),
});

const toReturn = (row, lines) => {
  const { tenant, day, lineCount, accountId, accountName, paidCurrency, paidAmount, ...own } = row;
  return {
    ...own,
    at: toInstant(row.at),
    lines: lines.map(toLine),
    paidOut: accountId && { accountId, accountName, currency: paidCurrency, amount: paidAmount },
    exchange: JSON.parse(row.exchange),
  };
};

const toReturnRow = ({ lines, paidOut, flags, ...fields }) => ({
  ...fields,
  at: Date.parse(fields.at),
  day: businessDay(fields.at),
  lineCount: lines.length,
  accountId: paidOut?.accountId ?? null,
  accountName: paidOut?.accountName ?? null,
  paidCurrency: paidOut?.currency ?? null,
  paidAmount: paidOut?.amount ?? 0,
  exchange: fields.exchange && JSON.stringify(fields.exchange),
});

/** What the first `qty` to come back of a row of `saleLines` had cost the shop. */
const costOfFirst = (sold, qty) =>
  shareOf({ qty: fromThousandths(sold.qty), total: sold.cost }, { qty: 0, total: 0 }, qty);

const costBetween = (sold, before, after) =>
  sold.cost === null ? null : costOfFirst(sold, after) - costOfFirst(sold, before);

const toLineRows = async (tables, sale, { number, lines }) => {
  const soldRows = await tables.findAll('saleLines', 'saleNumber', [sale.number]);
  const soldAt = new Map(soldRows.map(row => [row.position, row]));
  const qtyBack = new Map();
  return lines.map((each, position) => {
    const sold = soldAt.get(each.line);
    const before = qtyBack.get(each.line) ?? returnedOfLine(sale, each.line).qty;
    const after = addQty(before, each.qty);
    qtyBack.set(each.line, after);
    return {
      ...each,
      returnNumber: number,
      position,
      saleNumber: sale.number,
      qty: toThousandths(each.qty),
      restock: Number(each.restock),
      cost: costBetween(sold, before, after),
    };
  });
};

/** A query for the rows that `toReturns` reads. */
export const returnRows = tables => tables.from('returns').selectAll('returns');

/** The records of some `returnRows`, in their order. */
export const toReturns = async (tables, rows) => {
  const lines = new Map(rows.map(row => [row.number, []]));
  for (const row of await tables.findAll('returnLines', 'returnNumber', lines.keys())) {
    lines.get(row.returnNumber)[row.position] = row;
  }
  return rows.map(row => toReturn(row, lines.get(row.number)));
};

/** The record of the return with this id. Throws `not_found` when there is none. */
export const findReturn = async (tables, id) =>
  (await toReturns(tables, [await findRow(tables, 'return', id)]))[0];

/** The so'm of a return's refund that had been paid after its `sale`, as that stood before it. */
const repaymentsIn = (record, sale) =>
  repaymentsRefunded({ ...sale, returned: withReturn(sale, record) }) - repaymentsRefunded(sale);

/** Marks the payments, newest first, that a return hands back, so that none goes back twice. */
const refundPayments = async (context, sale, refund) => {
  if (refund <= 0) return;
  const [kind, refId] = sale.contractId ? ['contract', sale.contractId] : ['debt', sale.customerId];
  const payments = await paymentsOf(context.tables, kind, refId);
  // A return that arrives late handed back what had been paid by its own time.
  const isLater = ({ at }) => Date.parse(at) > context.at;
  await markRefunded(
    context,
    partsToRefund(
      payments.sort((a, b) => isLater(a) - isLater(b)),
      refund
    )
  );
};

/** Marks the payments in what a return left `owedBack`, once that has been handed back too. */
export const settleOwedBack = async (context, record) => {
  const { tables } = context;
  const rows = returnRows(tables)
    .where('saleId', '=', record.saleId)
    .where('number', '<', record.number);
  const sale = (await toReturns(tables, await rows.execute())).reduce(
    (before, each) => ({ ...before, returned: withReturn(before, each) }),
    { ...(await findSale(tables, record.saleId)), returned: null }
  );
  await refundPayments(context, sale, Math.min(record.owedBack, repaymentsIn(record, sale)));
};

/** Stores the `record` of a return, and what has now been `returned` of its `sale`. */
export const saveReturn = async (context, { record, sale, returned }) => {
  const { tables } = context;
  await tables.insert('returns', toReturnRow(record));
  await tables.insertAll('returnLines', await toLineRows(tables, sale, record));
  const debtReduction = sale.contractId ? 0 : returned.offDebt;
  await changeSale(context, sale, { returned, debtReduction });
  await refundPayments(context, sale, repaymentsIn(record, sale) - Math.max(0, record.owedBack));
  await countReturn(context, record.number);
  context.touch('return', record.id);
};

/** Gives the returns of some sales their shares of those sales' costs as they now are. */
export const recostReturns = async (context, saleNumbers) => {
  const { tables } = context;
  const rows = await tables.findAll('returnLines', 'saleNumber', saleNumbers);
  rows.sort((a, b) => a.returnNumber - b.returnNumber || a.position - b.position);
  const qtyBack = new Map();
  for (const { returnNumber, position, saleNumber, line, qty } of rows) {
    const sold = await tables.find('saleLines', { saleNumber, position: line });
    const before = qtyBack.get(`${saleNumber} ${line}`) ?? 0;
    const after = addQty(before, fromThousandths(qty));
    qtyBack.set(`${saleNumber} ${line}`, after);
    const cost = costBetween(sold, before, after);
    await countReturn(context, returnNumber, -1);
    await tables.update('returnLines', { returnNumber, position }, { cost });
    await countReturn(context, returnNumber);
  }
};
