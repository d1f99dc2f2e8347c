import { setImmediate } from 'node:timers/promises';

import { sql } from 'kysely';

import { fromThousandths } from '../../domain/quantity.js';
import { readLogHead } from '../commands/commandLog.js';
import { followLog, memoryOf } from '../commands/followLog.js';
import { filteredReturns } from '../returns/returnHistory.js';
import { encodeCursor, readPosition } from '../storage/paging.js';
import { COST_RESTOCKED, LINE_DISCOUNT, LINE_UNCOSTED, inUzs, wholeSum } from './lineFigures.js';
import { filteredSales } from './saleHistory.js';

// Stored sums by product would slow every sale, for a page that is opened a few times a day. So a
// day's lines are summed when they are first asked for, and kept in memory until that day changes.

const MOST_LINES_KEPT = 150_000;
const FIGURES = ['qty', 'sold', 'discount', 'returnedQty', 'returned', 'cost', 'uncosted'];

const createDays = () => {
  const days = new Map();
  const slots = new Map();
  const countLines = () =>
    [...days.values()]
      .flatMap(lists => [...lists.values()])
      .reduce((sum, { length }) => sum + length, 0);
  return {
    /** A small number for each product, by which its sums are found without hashing. */
    slots,
    follow: changed => changed.forEach(day => days.delete(day)),
    get: (day, filter) => days.get(day)?.get(filter),
    keep: (day, filter, lines) => {
      if (countLines() > MOST_LINES_KEPT) days.clear();
      days.set(day, (days.get(day) ?? new Map()).set(filter, lines));
    },
  };
};

const DAYS_OF_LINES = {
  name: 'daysOfLines',
  types: ['day'],
  create: createDays,
  readAll: () => [],
  readChanged: (tables, idsOf) => idsOf('day'),
};

const linesOf = (tables, table, figures) =>
  tables.db
    .selectFrom(`${table} as line`)
    .innerJoin('sales', join =>
      join.onRef('sales.tenant', '=', 'line.tenant').onRef('sales.number', '=', 'saleNumber')
    )
    .where('line.tenant', '=', tables.tenant)
    .select(['productId', sql`0`.as('slot')])
    .select(FIGURES.map(name => wholeSum(figures[name] ?? sql`0`).as(name)))
    .groupBy('productId');

const readLines = (tables, query) => {
  const sales = filteredSales(tables, query).select('number').where('status', '=', 'done');
  const sold = linesOf(tables, 'saleLines', {
    qty: sql`qty`,
    sold: inUzs(sql`line.total`),
    discount: inUzs(LINE_DISCOUNT),
    cost: sql`coalesce(cost, 0)`,
    uncosted: inUzs(LINE_UNCOSTED),
  }).where('saleNumber', 'in', sales);
  const returned = linesOf(tables, 'returnLines', {
    returnedQty: sql`qty`,
    returned: inUzs(sql`line.total`),
    cost: sql`0 - ${COST_RESTOCKED}`,
    uncosted: sql`0 - ${inUzs(LINE_UNCOSTED)}`,
  }).where('returnNumber', 'in', filteredReturns(tables, query).select('number'));
  return sold.unionAll(returned).execute();
};

const filterOf = ({ warehouseId, sellerId, customerId, payType }) => ({
  warehouseId,
  sellerId,
  customerId,
  payType,
});

/** For each of some days, the lines that a `filter` keeps, as `lineLists`. */
const readDays = async (context, days, filter) => {
  const { tables } = context;
  const kept = await followLog(context, DAYS_OF_LINES);
  const { seq } = await readLogHead(tables);
  const key = JSON.stringify(filter);
  const lineLists = [];
  for (const day of days) {
    let lines = kept.get(day, key);
    if (!lines) {
      lines = await readLines(tables, { ...filter, from: day, to: day });
      for (const line of lines) {
        if (!kept.slots.has(line.productId)) kept.slots.set(line.productId, kept.slots.size);
        line.slot = kept.slots.get(line.productId);
      }
      // On PostgreSQL, a read that began later may have seen this day change meanwhile.
      if (kept.head.seq === seq) kept.keep(day, key, lines);
    }
    lineLists.push(lines);
  }
  return { lineLists, slotCount: kept.slots.size };
};

/** Reads the days that are not in memory yet, each in a transaction of its own, so that tills go on. */
export const readDaysInTurns = async ({ database, memories }, tenant, days, query) => {
  const filter = filterOf(query);
  const kept = memoryOf(memories, tenant)[DAYS_OF_LINES.name];
  for (const day of days.filter(each => !kept?.get(each, JSON.stringify(filter)))) {
    await database.read(tenant, tables => readDays({ tables, memories }, [day], filter));
    await setImmediate();
  }
};

/** The sums of the `count` products that sold for most, and of any that tie with the last of them. */
const sumLeaders = ({ lineLists, slotCount }, count) => {
  const sold = new Float64Array(slotCount);
  for (const lines of lineLists) for (const line of lines) sold[line.slot] += line.sold;
  const least = sold.slice().sort().at(-count) ?? 0;

  const sums = new Map();
  for (const lines of lineLists) {
    for (const line of lines) {
      if (sold[line.slot] < least) continue;
      const sum = sums.get(line.slot);
      if (sum) for (const name of FIGURES) sum[name] += line[name];
      else sums.set(line.slot, { ...line });
    }
  }
  return [...sums.values()].sort((a, b) => b.sold - a.sold || (a.productId < b.productId ? -1 : 1));
};

/** A page of each product's figures over some days, the one that sold for most first. */
export const totalProducts = async (context, days, { limit, cursor, ...query }) => {
  const start = cursor ? Math.max(0, readPosition(cursor, ['n'])[0]) : 0;
  const end = start + limit;
  const leaders = sumLeaders(await readDays(context, days, filterOf(query)), end + 1);
  const page = leaders.slice(start, end);
  const ids = page.map(sum => sum.productId);
  const products = await context.tables.findByKey('products', 'id', ids);
  const items = page.map(({ productId: id, slot, qty, returnedQty, ...figures }) => {
    const { name, unit } = products.get(id);
    const quantities = { qty: fromThousandths(qty), returnedQty: fromThousandths(returnedQty) };
    return { id, name, unit, ...quantities, ...figures };
  });
  return { items, next: leaders.length > end ? encodeCursor([end]) : null };
};
