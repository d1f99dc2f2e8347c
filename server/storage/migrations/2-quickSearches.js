import { sql } from 'kysely';

import { createIndexes, createTables } from './createTables.js';
import { businessDay, insertRows, readInBatches } from './rows.js';

const TABLES = {
  // The two tables of terms stay empty, as a later migration drops them.
  customerTerms: {
    text: ['term', 'nameKey', 'id'],
    integer: ['tenant'],
    key: ['tenant', 'term', 'nameKey', 'id'],
  },
  contractTerms: {
    text: ['term'],
    integer: ['tenant', 'number'],
    key: ['tenant', 'term', 'number'],
  },
  // `saleTotals` under a new name. On PostgreSQL an older server may still be running: its sales
  // must fail, and be sent again, as they would be missing from the new periods for ever.
  saleSums: {
    text: ['period', 'sellerId', 'payType', 'accountId'],
    integer: ['tenant', 'count', 'sold', 'credit', 'financed', 'collected'],
    key: ['tenant', 'period', 'sellerId', 'payType', 'accountId'],
  },
};

const INDEXES = {
  sales: [
    {
      // The last two let a customer's sales be filtered without reading their rows.
      on: ['tenant', 'customerId', 'at', 'number', 'sellerId', 'payType'],
      where: '"customerId" is not null',
    },
    { on: ['tenant', 'sellerId', 'payType', 'at', 'number'], where: `"payType" <> 'cash'` },
  ],
};

const moveSums = async db => {
  const columns = [...TABLES.saleSums.text, ...TABLES.saleSums.integer];
  const rows = db.selectFrom('saleTotals').select(columns);
  await db.insertInto('saleSums').columns(columns).expression(rows).execute();
  await db.schema.dropTable('saleTotals').execute();
};

const periodsOf = ({ at, customerId }) => {
  const day = businessDay(at);
  const month = day.slice(0, 7);
  const own = customerId ? [`:${day}`, ` ${month}`, ''] : [];
  return [day, `all ${month}`, 'all', ...own.map(end => `all:${customerId}${end}`)];
};

const addSale = (sums, tenant, sale) => {
  const { sellerId, payType, tenders, change, contract } = sale;
  const entries = change ? [...tenders, { ...change, amount: -change.amount }] : tenders;
  for (const period of periodsOf(sale)) {
    const sumIn = accountId => {
      const key = `${period} ${sellerId} ${payType} ${accountId}`;
      const zeros = { count: 0, sold: 0, credit: 0, financed: 0, collected: 0 };
      if (!sums.has(key)) sums.set(key, { tenant, period, sellerId, payType, accountId, ...zeros });
      return sums.get(key);
    };
    const first = sumIn(entries[0]?.accountId ?? '');
    first.count += 1;
    first.sold += sale.totalUzs;
    first.credit += sale.credit;
    first.financed += contract ? contract.total - contract.downPayment : 0;
    for (const { accountId, amount } of entries) sumIn(accountId).collected += amount;
  }
};

// The sums that the first release kept stay as they are.
const fillSums = async (db, tenant) => {
  const { rows } =
    await sql`select distinct period from "saleSums" where tenant = ${tenant}`.execute(db);
  const kept = new Set(rows.map(({ period }) => period));
  const sums = new Map();
  const sales = db.selectFrom('sales').select(['number', 'record']).where('tenant', '=', tenant);
  for await (const batch of readInBatches(sales, 'number')) {
    for (const sale of batch.map(({ record }) => JSON.parse(record))) {
      if (sale.status !== 'voided') addSale(sums, tenant, sale);
    }
  }
  await insertRows(
    db,
    'saleSums',
    [...sums.values()].filter(({ period }) => !kept.has(period))
  );
};

/** Adds the tables of search terms, indexes for paired filters, and more periods of sales' sums. */
export const speedUpSearches = async (db, dialect) => {
  await db.schema.dropTable('customerWords').execute();
  await db.schema.dropIndex('sales_tenant_customerId_at_number').execute();
  // `pg_restore --clean` of an older dump leaves the tables that the dump does not know.
  for (const table of Object.keys(TABLES)) await db.schema.dropTable(table).ifExists().execute();
  await createTables(db, dialect, TABLES);
  await moveSums(db);
  await createIndexes(db, dialect, INDEXES);
  for (const { tenant } of await db.selectFrom('companies').select('tenant').execute()) {
    await fillSums(db, tenant);
  }
};
