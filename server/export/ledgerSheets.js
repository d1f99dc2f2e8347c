import { cashKindOf } from '../../domain/cashSummary.js';
import { fromThousandths } from '../../domain/quantity.js';
import { costsOfSoldLines } from '../batches/costs.js';
import { cashOpRows, toCashOps } from '../cash/cashOps.js';
import { inWholeUnits, onShopClock, pagesOf, pagesWithin } from './reading.js';

// A late entry's correction of a count has that entry's `at`, but belongs on the count's day.
const bookedAt = ({ at, datedAt }) => Math.max(at, datedAt);

/** An account's operations that are booked after their own time, from the period's start on. */
const readPostdated = async ({ tables, period }, account) => {
  const rows = await cashOpRows(tables)
    .where('accountId', '=', account.id)
    .where('datedAt', '>=', period.start)
    .whereRef('datedAt', '>', 'at')
    .execute();
  return rows.sort((a, b) => a.datedAt - b.datedAt || a.seq - b.seq || a.n - b.n);
};

/** The pages of an account's operations in the period, each with the `at` at which it is booked. */
async function* bookedPages({ tables, period }, account, postdated) {
  let waiting = postdated.map(row => ({ ...row, at: bookedAt(row) }));
  const takeBefore = time => {
    const due = waiting.filter(({ at }) => at < time);
    waiting = waiting.slice(due.length);
    return due;
  };
  const rows = cashOpRows(tables).where('accountId', '=', account.id);
  for await (const page of pagesWithin(period, rows, ['seq', 'n'])) {
    yield page.filter(row => bookedAt(row) === row.at).flatMap(row => [...takeBefore(row.at), row]);
  }
  yield takeBefore(period.end);
}

const openingBalance = async ({ tables, period }, { id, balance }, postdated) => {
  const { since } = await tables
    .from('cashOps')
    .select(({ fn }) => fn.sum('delta').as('since'))
    .where('accountId', '=', id)
    .where('at', '>=', period.start)
    .executeTakeFirst();
  return postdated
    .filter(({ at }) => at < period.start)
    .reduce((left, { delta }) => left - delta, balance - (since ?? 0));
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
    const { tables, totals } = books;
    const accounts = tables.from('accounts').selectAll().where('removed', '=', 0);
    for (const account of await accounts.orderBy('nameKey').orderBy('id').execute()) {
      const postdated = await readPostdated(books, account);
      const opening = await openingBalance(books, account, postdated);
      const flow = { opening, in: 0, out: 0, closing: opening };
      totals.accounts.push({ account, flow });
      for await (const page of bookedPages(books, account, postdated)) {
        for (const operation of await toCashOps(tables, page)) {
          flow[operation.delta < 0 ? 'out' : 'in'] += operation.amount;
          flow.closing += operation.delta;
          yield cashRow(books, operation, flow.closing);
        }
      }
    }
  },
};

const NO_FLOW = { came: 0, went: 0, later: 0 };

const shelfOf = ({ productId, warehouseId }) => productId + warehouseId;

/** By shelf, what came and went in the period, and the net change since. */
const readFlows = async ({ tables, period }) => {
  const flows = new Map();
  // In the order in which they are stored: by product, each would be a lookup.
  const movements = tables
    .from('movements')
    .select(['seq', 'n', 'productId', 'warehouseId', 'qtyDelta', 'at', 'datedAt'])
    .where(eb => eb('at', '>=', period.start).or('datedAt', '>=', period.start));
  for await (const page of pagesOf(movements, ['seq', 'n'])) {
    for (const movement of page) {
      const [shelf, at, { qtyDelta }] = [shelfOf(movement), bookedAt(movement), movement];
      if (!flows.has(shelf)) flows.set(shelf, { ...NO_FLOW });
      const flow = flows.get(shelf);
      if (at >= period.end) flow.later += qtyDelta;
      else flow[qtyDelta > 0 ? 'came' : 'went'] += Math.abs(qtyDelta);
    }
  }
  return flows;
};

const stockRow = ({ warehouses, words }, product, shelf, { came, went, later } = NO_FLOW) => ({
  productId: product.id,
  product: product.name,
  barcode: product.barcode,
  warehouse: warehouses.get(shelf.warehouseId).name,
  unit: words.unit(product.unit),
  opening: fromThousandths(shelf.qty - later - came + went),
  came: fromThousandths(came),
  went: fromThousandths(went),
  closing: fromThousandths(shelf.qty - later),
});

export const STOCK_SHEET = {
  name: 'stock',
  // prettier-ignore
  columns: ['product', 'barcode', 'warehouse', 'unit', 'opening', 'came', 'went', 'closing', 'costUzs'],
  async *rows(books) {
    const { tables, period, totals } = books;
    const flows = await readFlows(books);
    const products = tables.from('products').select(['id', 'name', 'nameKey', 'barcode', 'unit']);
    for await (const page of pagesOf(products, ['nameKey', 'id'])) {
      const shelvesOf = new Map(page.map(({ id }) => [id, []]));
      for (const shelf of await tables.findAll('stock', 'productId', shelvesOf.keys())) {
        shelvesOf.get(shelf.productId).push(shelf);
      }
      const rowsOf = product =>
        shelvesOf
          .get(product.id)
          .map(shelf => stockRow(books, product, shelf, flows.get(shelfOf(shelf))));
      const rows = page
        .flatMap(rowsOf)
        .filter(({ opening, came, went }) => opening || came || went);
      const left = rows.map(({ productId, closing }) => ({ productId, qty: closing }));
      const costs = await costsOfSoldLines(tables, left, period.end - 1);
      for (const [index, costUzs] of costs.entries()) {
        totals.stockCost += costUzs ?? 0;
        yield Object.assign(rows[index], { costUzs });
      }
    }
  },
};
