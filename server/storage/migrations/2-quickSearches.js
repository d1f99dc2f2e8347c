import { CONTRACT_TERMS, CUSTOMER_TERMS, addTerms } from '../../customers/customerSearch.js';
import { sumSales } from '../../sales/sumSales.js';
import { createIndexes, createTables } from '../createTables.js';
import { TenantStore } from '../store.js';

// The rows come from the program's own rules, so migrations.test.js pins them: a change to those
// rules needs a migration of its own, for the shops that have already run this one.

const TABLES = {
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

const fillTerms = async store => {
  const customers = await store
    .from('customers')
    .select(['id', 'name', 'nameKey', 'phone'])
    .orderBy('nameKey')
    .execute();
  for (const customer of customers) await addTerms(store, CUSTOMER_TERMS, customer, customer);
  const byId = new Map(customers.map(customer => [customer.id, customer]));
  for (const contract of await store.from('contracts').select(['number', 'customerId']).execute()) {
    await addTerms(store, CONTRACT_TERMS, contract, byId.get(contract.customerId));
  }
};

const moveSums = async db => {
  const columns = [...TABLES.saleSums.text, ...TABLES.saleSums.integer];
  const rows = db.selectFrom('saleTotals').select(columns);
  await db.insertInto('saleSums').columns(columns).expression(rows).execute();
  await db.schema.dropTable('saleTotals').execute();
};

// The sums that the first release kept stay as they are.
const fillSums = async store => {
  const rows = await store.from('saleSums').select('period').distinct().execute();
  const kept = new Set(rows.map(({ period }) => period));
  const sums = [...(await sumSales(store)).values()];
  await store.insertAll(
    'saleSums',
    sums.filter(({ period }) => !kept.has(period))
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
    const store = new TenantStore(db, dialect, tenant);
    await fillTerms(store);
    await fillSums(store);
  }
};
