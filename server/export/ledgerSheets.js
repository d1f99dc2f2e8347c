import { sql } from 'kysely';

import { cashKindOf } from '../../domain/cashSummary.js';
import { fromThousandths } from '../../domain/quantity.js';
import { costsOfSoldLines } from '../batches/costs.js';
import { cashOpRows, toCashOps } from '../cash/cashOps.js';
import { listOf } from '../storage/companyTables.js';
import { inWholeUnits, madeWithin, onShopClock, pagesOf } from './reading.js';

const openingBalance = async ({ tables, period }, { id, balance }) => {
  const { since } = await tables
    .from('cashOps')
    .select(({ fn }) => fn.sum('delta').as('since'))
    .where('accountId', '=', id)
    .where('at', '>=', period.start)
    .executeTakeFirst();
  return balance - (since ?? 0);
};

const cashRow = ({ words }, operation, balance) => {
  const { delta, currency, subject, category, refId, type } = operation;
  const isTypedCategory = !refId && type !== 'transfer';
  return {
    account: operation.accountName,
    currency,
    time: onShopClock(operation.at),
    operation: words.operation(refId && category === 'change' ? category : cashKindOf(operation)),
    category: isTypedCategory ? category : null,
    number: subject?.number,
    customer: subject?.name,
    [delta < 0 ? 'out' : 'in']: inWholeUnits(Math.abs(delta), currency),
    balance: inWholeUnits(balance, currency),
    employee: operation.byName,
    note: operation.note,
  };
};

/** A cash book: each account's operations by time, with its balance after each. */
export const CASH_SHEET = {
  name: 'cash',
  // prettier-ignore
  columns: [
    'account', 'currency', 'time', 'operation', 'category', 'number', 'customer',
    'in', 'out', 'balance', 'employee', 'note',
  ],
  async *rows(books) {
    const { tables, period, totals } = books;
    const accounts = tables.from('accounts').selectAll().where('removed', '=', 0);
    for (const account of await accounts.orderBy('nameKey').orderBy('id').execute()) {
      const opening = await openingBalance(books, account);
      const flow = { opening, in: 0, out: 0, closing: opening };
      totals.accounts.push({ account, flow });
      const rows = cashOpRows(tables).where('accountId', '=', account.id).$call(madeWithin(period));
      for await (const page of pagesOf(rows, ['at', 'seq', 'n'])) {
        for (const operation of await toCashOps(tables, page)) {
          flow[operation.delta < 0 ? 'out' : 'in'] += operation.amount;
          flow.closing += operation.delta;
          yield cashRow(books, operation, flow.closing);
        }
      }
    }
  },
};

const sumWhere = condition => sql`sum(case when ${condition} then "qtyDelta" else 0 end)`;

/** For each of some products, its flows in each warehouse that had or moved any in the period. */
const flowsOf = async ({ tables, period }, products) => {
  const flows = new Map(products.map(({ id }) => [id, []]));
  const rows = await tables
    .from('movements')
    .select(['productId', 'warehouseId'])
    .select([
      sumWhere(sql`at < ${period.start}`).as('opening'),
      sumWhere(sql`at >= ${period.start} and "qtyDelta" > 0`).as('gained'),
      sumWhere(sql`at >= ${period.start} and "qtyDelta" < 0`).as('lost'),
    ])
    .where('productId', 'in', listOf(tables, [...flows.keys()]))
    .where('at', '<', period.end)
    .groupBy(['productId', 'warehouseId'])
    .execute();
  for (const row of rows) {
    if (row.opening || row.gained || row.lost) flows.get(row.productId).push(row);
  }
  return flows;
};

export const STOCK_SHEET = {
  name: 'stock',
  columns: [
    'product',
    'barcode',
    'warehouse',
    'unit',
    'opening',
    'came',
    'went',
    'closing',
    'costUzs',
  ],
  async *rows(books) {
    const { tables, period, totals, warehouses, words } = books;
    const products = tables.from('products').select(['id', 'name', 'nameKey', 'barcode', 'unit']);
    for await (const page of pagesOf(products, ['nameKey', 'id'])) {
      const flows = await flowsOf(books, page);
      const rows = page.flatMap(({ id, name, barcode, unit }) =>
        flows.get(id).map(({ warehouseId, opening, gained, lost }) => ({
          productId: id,
          product: name,
          barcode,
          warehouse: warehouses.get(warehouseId).name,
          unit: words.unit(unit),
          opening: fromThousandths(opening),
          came: fromThousandths(gained),
          went: fromThousandths(-lost),
          closing: fromThousandths(opening + gained + lost),
        }))
      );
      const left = rows.map(({ productId, closing }) => ({ productId, qty: closing }));
      const costs = await costsOfSoldLines(tables, left, period.end - 1);
      for (const [index, costUzs] of costs.entries()) {
        totals.stockCost += costUzs ?? 0;
        yield Object.assign(rows[index], { costUzs });
      }
    }
  },
};
