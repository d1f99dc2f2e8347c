import { checkBalances } from '../../check/checkBalances.js';
import { noCompanyError, requireWholeShop } from '../../check/requireShop.js';
import { hasCompany } from '../../companies/companies.js';
import { existingDatabaseFile, withDatabase } from '../withDatabase.js';

/** `check`: exits with 1 if the database is damaged or empty, or a ledger does not add up. */
export const check = async ({ storage }) => {
  if (storage.dataDir) {
    existingDatabaseFile(storage.dataDir);
    requireWholeShop(storage.dataDir);
    console.log('Every page and index is whole.');
  }
  const mismatches = await withDatabase(storage, async database => {
    if (!(await hasCompany(database.committed))) throw noCompanyError();
    return checkBalances(database);
  });
  for (const { company, kind, name, kept, recomputed } of mismatches) {
    console.log(`${company}: ${kind} "${name}" is ${kept}, but its ledger gives ${recomputed}`);
  }
  console.log(
    mismatches.length ? `Mismatches: ${mismatches.length}` : 'Every balance matches its ledger.'
  );
  if (mismatches.length) process.exitCode = 1;
};
