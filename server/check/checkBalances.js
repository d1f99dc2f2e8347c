import { checkCounts } from './recheckCounts.js';
import {
  checkAccounts,
  checkContracts,
  checkCustomers,
  checkExcesses,
  checkNumbering,
  checkProducts,
  checkStock,
  checkSuppliers,
} from './recompute.js';
import { checkSaleLines, checkSaleSums } from './recountSales.js';

const compareFigures = async store => [
  ...(await checkStock(store)),
  ...(await checkCounts(store)),
  ...(await checkAccounts(store)),
  ...(await checkSuppliers(store)),
  ...(await checkCustomers(store)),
  ...(await checkContracts(store)),
  ...(await checkExcesses(store)),
  ...(await checkNumbering(store, 'sales')),
  ...(await checkNumbering(store, 'contracts')),
  ...(await checkSaleLines(store)),
  ...(await checkSaleSums(store)),
  ...(await checkProducts(store)),
];

/**
 * Recomputes every balance from the ledgers, each company in one snapshot. Gives a
 * `{ company, kind, name, kept, recomputed }` for each that differs.
 */
export const checkBalances = async database => {
  const companies = await database.committed.db
    .selectFrom('companies')
    .select(['tenant', 'name'])
    .orderBy('tenant')
    .execute();
  const mismatches = [];
  for (const { tenant, name: company } of companies) {
    for (const figure of await database.read(tenant, compareFigures)) {
      if (figure.kept !== figure.recomputed) mismatches.push({ company, ...figure });
    }
  }
  return mismatches;
};
