import { checkCounts } from './recheckCounts.js';
import { checkRefunds, checkReversals } from './recheckReversals.js';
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
import { checkReturns } from './recountReturns.js';
import { checkSaleLines, checkSaleSums } from './recountSales.js';

const compareFigures = async tables => [
  ...(await checkStock(tables)),
  ...(await checkCounts(tables)),
  ...(await checkAccounts(tables)),
  ...(await checkSuppliers(tables)),
  ...(await checkCustomers(tables)),
  ...(await checkContracts(tables)),
  ...(await checkExcesses(tables)),
  ...(await checkReversals(tables)),
  ...(await checkRefunds(tables)),
  ...(await checkNumbering(tables, 'sales')),
  ...(await checkNumbering(tables, 'contracts')),
  ...(await checkNumbering(tables, 'returns')),
  ...(await checkReturns(tables)),
  ...(await checkSaleLines(tables)),
  ...(await checkSaleSums(tables)),
  ...(await checkProducts(tables)),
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
