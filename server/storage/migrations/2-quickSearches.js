import { CONTRACT_TERMS, CUSTOMER_TERMS, addTerms } from '../../customers/customerSearch.js';
import { sumSales } from '../../sales/sumSales.js';
import { createIndexes, createTables } from '../createTables.js';
import { TenantStore } from '../store.js';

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

// The sums that the first release kept stay as they are.
const fillSums = async store => {
  const rows = await store.from('saleTotals').select('period').distinct().execute();
  const kept = new Set(rows.map(({ period }) => period));
  const sums = [...(await sumSales(store)).values()];
  await store.insertAll(
    'saleTotals',
    sums.filter(({ period }) => !kept.has(period))
  );
};

/** Adds the tables of search terms, indexes for paired filters, and more periods of sales' sums. */
export const speedUpSearches = async (db, dialect) => {
  await db.schema.dropTable('customerWords').execute();
  await db.schema.dropIndex('sales_tenant_customerId_at_number').execute();
  await createTables(db, dialect, TABLES);
  await createIndexes(db, dialect, INDEXES);
  for (const { tenant } of await db.selectFrom('companies').select('tenant').execute()) {
    const store = new TenantStore(db, dialect, tenant);
    await fillTerms(store);
    await fillSums(store);
  }
};
