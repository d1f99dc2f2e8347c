import { hash } from 'node:crypto';

import { sql } from 'kysely';

import { HISTORY, windowStart } from '../../domain/history.js';
import { EVERYONE, SELLERS, boundWarehouseId } from '../../domain/roles.js';
import { hiddenAccountIds, showingHistory, usableAccountIds } from '../cash/accountAccess.js';
import { cashOpRows, toCashOps } from '../cash/cashOps.js';
import { paymentKindsOf, paymentRows, toPayment } from '../payments/paymentRecords.js';
import { returnRows, toReturns } from '../returns/returnRows.js';
import { saleRows, toSales } from '../sales/saleRows.js';
import { toInstant } from '../storage/columns.js';
import { whereGiven } from '../storage/companyTables.js';
import { orderedFrom } from '../storage/paging.js';

const TILL_DOCUMENT = {
  roles: SELLERS,
  key: ['id'],
  order: ['number'],
  rowCount: sql`1 + "lineCount"`,
  mostInPage: 100,
  groups: ({ actor }) => [{ warehouseId: boundWarehouseId(actor) ?? undefined }],
};

/**
 * The feed's sources of history. `groups(context)` are filters that together keep what the reader
 * may see, each of which has an index in order of time. `order` breaks ties of time.
 */
const SOURCES = [
  { ...TILL_DOCUMENT, type: 'sale', rows: saleRows, build: toSales },
  { ...TILL_DOCUMENT, type: 'return', rows: returnRows, build: toReturns },
  {
    type: 'payment',
    roles: EVERYONE,
    key: ['payments.id'],
    order: ['seq'],
    rows: paymentRows,
    groups: ({ actor }) => paymentKindsOf(actor).map(kind => ({ 'payments.kind': kind })),
    build: (tables, rows) => rows.map(toPayment),
  },
  {
    type: 'cashOp',
    roles: SELLERS,
    key: ['seq', 'n'],
    order: ['seq', 'n'],
    rows: cashOpRows,
    groups: async context => (await usableAccountIds(context)).map(accountId => ({ accountId })),
    build: toCashOps,
  },
].map(source => ({
  ...source,
  toRecords: async (rows, context) =>
    (await source.build(context.tables, rows)).map(await showingHistory(context, source.type)),
}));

export const historySourcesFor = role => SOURCES.filter(source => source.roles.includes(role));

/** A short text that changes when the reader gains or loses an account's history, or a type of it. */
export const accountsKeyOf = async context =>
  hash(
    'sha256',
    [...Object.keys(HISTORY), ...(await hiddenAccountIds(context)).sort()].join(),
    'base64url'
  ).slice(0, 8);

const inOrder = columns => (one, other) =>
  columns.map(column => one[column] - other[column]).find(Boolean) ?? 0;

const readWindow = async (context, source) => {
  const { type, order, rowCount = sql`1` } = source;
  const filters = await source.groups(context);
  const fromEachGroup = async narrow => {
    const found = [];
    for (const filter of filters) {
      found.push(
        ...(await narrow(source.rows(context.tables).$call(whereGiven(filter))).execute())
      );
    }
    return found;
  };

  const newest = await fromEachGroup(rows =>
    orderedFrom(rows.clearSelect().select(['at', rowCount.as('rows')]), ['at'], null, 'desc').limit(
      HISTORY[type].mostRows + 1
    )
  );
  const since = windowStart(type, newest, context.now);
  const rows = await fromEachGroup(each => each.where('at', '>=', since));
  const records = await source.toRecords(rows.sort(inOrder(order)), context);
  return [
    { type: 'window', id: type, record: { since: toInstant(since) }, clientId: null },
    ...records.map(record => ({ type, id: record.id, record, clientId: null })),
  ];
};

/** For each type of history, a `window` item and then all its records, in the order of arrival. */
export const readWindows = async context => {
  const items = [];
  for (const source of historySourcesFor(context.actor.role)) {
    items.push(...(await readWindow(context, source)));
  }
  return items;
};
