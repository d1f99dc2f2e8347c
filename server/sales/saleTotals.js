import { sql } from 'kysely';

import { selectReturnFigures } from '../returns/returnFigures.js';
import { joinById, precompiled } from '../storage/companyTables.js';
import { LINE_DISCOUNT, LINE_UNCOSTED, inUzs, wholeSum } from './lineFigures.js';

// `saleSums` adds up the unvoided sales of each day and each month, for the whole company and for
// each customer, as adding up 500,000 sales takes 850 ms and one month of them 30 ms.

/** The `customerId` of the company's own sums. */
export const WHOLE_COMPANY = '';

/** Beside its period and customer, what sets a row of the sums apart. */
export const SUM_GROUPS = ['warehouseId', 'sellerId', 'payType', 'accountId'];
export const SUM_KEY = ['customerId', 'span', 'period', ...SUM_GROUPS];

/** `uncosted` is the part of what was sold, less returned, whose `cost` is not known. */
export const SUM_FIGURES = [
  'count',
  'sold',
  'credit',
  'financed',
  'collected',
  'returned',
  'discount',
  'cost',
  'uncosted',
];

// A sale has a row for each tender, and its own figures must count once.
const onFirstRow = figure =>
  sql`case when coalesce("saleTenders".position, 0) = 0 then ${figure} else 0 end`;

const overLines = figure => sql`(select ${wholeSum(figure)} from "saleLines" as line
  where line.tenant = sales.tenant and line."saleNumber" = sales.number)`;

/** Turns a query of `sales` into one for what they add to the sums, for `query.$call`. */
export const selectFigures = sales =>
  sales
    .leftJoin('saleTenders', join =>
      join
        .onRef('saleTenders.tenant', '=', 'sales.tenant')
        .onRef('saleTenders.saleNumber', '=', 'sales.number')
    )
    .$call(joinById('contracts', 'sales.contractId'))
    .where('sales.status', '=', 'done')
    .select(['sales.customerId', 'day', 'warehouseId', 'sellerId', 'payType'])
    .select([
      sql`coalesce("accountId", '')`.as('accountId'),
      onFirstRow(sql`1`).as('count'),
      onFirstRow(sql`"totalUzs"`).as('sold'),
      onFirstRow(sql`credit`).as('credit'),
      onFirstRow(sql`coalesce(contracts.total - "downPayment", 0)`).as('financed'),
      sql`coalesce(amount, 0)`.as('collected'),
      sql`0`.as('returned'),
      onFirstRow(inUzs(overLines(LINE_DISCOUNT))).as('discount'),
      onFirstRow(overLines(sql`line.cost`)).as('cost'),
      onFirstRow(inUzs(overLines(LINE_UNCOSTED))).as('uncosted'),
    ]);

/** The rows of `saleSums` that a row of `selectFigures` is added to. */
export const sumRowsOf = ({ customerId, day, ...figures }) =>
  (customerId ? [WHOLE_COMPANY, customerId] : [WHOLE_COMPANY]).flatMap(id => [
    { customerId: id, span: 'day', period: day, ...figures },
    { customerId: id, span: 'month', period: day.slice(0, 7), ...figures },
  ]);

const selectFiguresOfSale = precompiled((db, $) =>
  db
    .selectFrom('sales')
    .where(eb => eb.and({ 'sales.tenant': $.tenant, 'sales.number': $.number }))
    .$call(selectFigures)
);

const selectFiguresOfReturn = precompiled((db, $) =>
  db
    .selectFrom('returns')
    .where(eb => eb.and({ tenant: $.tenant, number: $.number }))
    .$call(selectReturnFigures)
);

const byName = (names, valueOf) => Object.fromEntries(names.map(name => [name, valueOf(name)]));

const addToSums = precompiled((db, ...rows) =>
  db
    .insertInto('saleSums')
    .values(rows.map($ => byName(['tenant', ...SUM_KEY, ...SUM_FIGURES], name => $[name])))
    .onConflict(conflict =>
      conflict
        .columns(['tenant', ...SUM_KEY])
        .doUpdateSet(eb =>
          byName(SUM_FIGURES, name => eb(`saleSums.${name}`, '+', eb.ref(`excluded.${name}`)))
        )
    )
);

const counting =
  selectOwnFigures =>
  async (context, number, sign = 1) => {
    for (const figures of await context.tables.run(selectOwnFigures, { number })) {
      for (const name of SUM_FIGURES) figures[name] *= sign;
      await context.tables.runForRows(addToSums, sumRowsOf(figures));
      context.touch('day', figures.day);
    }
  };

/** Adds a stored sale to the sums, or with a `sign` of -1 takes it out. A voided one adds nothing. */
export const countSale = counting(selectFiguresOfSale);

/** The same for a stored return, which counts on its own day and where it was handed in. */
export const countReturn = counting(selectFiguresOfReturn);

/** A query for the `{ period, total, count, returned }` of each of the company's days. */
export const dayTotalRows = tables =>
  tables
    .from('saleSums')
    .select(({ fn }) => [
      'period',
      fn.sum('sold').as('total'),
      fn.sum('count').as('count'),
      fn.sum('returned').as('returned'),
    ])
    .where(eb => eb.and({ customerId: WHOLE_COMPANY, span: 'day' }))
    .groupBy('period');
