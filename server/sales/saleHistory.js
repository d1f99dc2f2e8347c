import { sql } from 'kysely';

import { dayStart, shiftDay } from '../../domain/businessDay.js';
import { customersByPhone } from '../customers/customerWords.js';
import { storedRecord } from '../storage/columns.js';
import { numberIn } from '../records/numberIn.js';
import { readPage } from '../storage/paging.js';
import { whereGiven } from '../storage/store.js';
import { saleKeysFor } from './saleKeys.js';
import { ALL_TIME, TOTAL_FIGURES, allTimeOf, figuresOf } from './saleTotals.js';

const numbersMatching = async (context, text) => {
  const { store } = context;
  const keys = await saleKeysFor(context, text);
  const numbered = store.from('sales').select('number');
  const [number, customers] = [numberIn(text), customersByPhone(store, text)];
  return store
    .from('saleKeys')
    .select('number')
    .where('key', 'in', keys)
    .$if(number !== null, found => found.unionAll(numbered.where('number', '=', number)))
    .$if(customers !== null, found =>
      found.unionAll(numbered.where('customerId', 'in', customers))
    );
};

const matchingSales = async (context, { from, to, sellerId, customerId, payType, q }) => {
  const numbers = q ? await numbersMatching(context, q) : null;
  return context.store
    .from('sales')
    .select(['at', 'number', 'record'])
    .$call(whereGiven({ sellerId, customerId, payType }))
    .$if(Boolean(from), sales => sales.where('at', '>=', dayStart(from)))
    .$if(Boolean(to), sales => sales.where('at', '<', dayStart(shiftDay(to, 1))))
    .$if(Boolean(numbers), sales => sales.where('number', 'in', numbers))
    .$if(Boolean(payType) && payType !== 'cash', sales =>
      // The index on payType leaves cash out, and serves only a query that says so too.
      sales.where('payType', '<>', sql.lit('cash'))
    );
};

export const listSales = async (context, query) =>
  readPage(await matchingSales(context, query), query, {
    order: ['at', 'number'],
    direction: 'desc',
    toRecord: storedRecord,
  });

const keptFigures = ({ store }, { from, to, sellerId, customerId, payType }) =>
  store
    .from('saleTotals')
    .select('accountId')
    .select(eb => TOTAL_FIGURES.map(name => eb.fn.sum(name).as(name)))
    .$call(whereGiven({ sellerId, payType }))
    .where(eb =>
      from || to
        ? eb.between('period', from ?? '0', to ?? '9')
        : eb('period', '=', customerId ? allTimeOf(customerId) : ALL_TIME)
    )
    .groupBy('accountId')
    .execute();

// No sums are kept for a search, or for one customer's days.
const hasKeptSums = ({ q, customerId, from, to }) => !q && !(customerId && (from || to));

const summedFigures = async (context, query) =>
  (await (await matchingSales(context, query)).execute())
    .map(storedRecord)
    .filter(sale => sale.status === 'done')
    .flatMap(figuresOf);

const sumOf = (rows, name) => rows.reduce((sum, row) => sum + row[name], 0);

/** The totals of the unvoided sales that a filter keeps: sold, and collected by account. */
export const totalSales = async (context, query) => {
  const rows = await (hasKeptSums(query) ? keptFigures : summedFigures)(context, query);
  const accounts = await context.store
    .from('accounts')
    .select(['id as accountId', 'name as accountName', 'currency'])
    .orderBy('nameKey')
    .orderBy('id')
    .execute();
  const collectedIn = id =>
    sumOf(
      rows.filter(row => row.accountId === id),
      'collected'
    );
  return {
    count: sumOf(rows, 'count'),
    sold: sumOf(rows, 'sold'),
    credit: sumOf(rows, 'credit'),
    financed: sumOf(rows, 'financed'),
    accounts: accounts
      .map(account => ({ ...account, amount: collectedIn(account.accountId) }))
      .filter(({ amount }) => amount !== 0),
  };
};
