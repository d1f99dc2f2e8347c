import { checkBalances } from '../../check/checkBalances.js';
import { withDatabase } from '../withDatabase.js';

/** `check`: names each balance that its ledger does not add up to, and then exits with 1. */
export const check = async ({ storage }) => {
  const mismatches = await withDatabase(storage, checkBalances);
  for (const { company, kind, name, kept, recomputed } of mismatches) {
    console.log(`${company}: ${kind} "${name}" is ${kept}, but its ledger gives ${recomputed}`);
  }
  console.log(
    mismatches.length ? `Mismatches: ${mismatches.length}` : 'Every balance matches its ledger.'
  );
  if (mismatches.length) process.exitCode = 1;
};
