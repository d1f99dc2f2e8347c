import { sql } from 'kysely';

import { createFirstTables } from './migrations/1-firstTables.js';
import { speedUpSearches } from './migrations/2-quickSearches.js';
import { addAccountKinds } from './migrations/3-accountKinds.js';
import { addAdjustedSerials } from './migrations/4-adjustedSerials.js';
import { addCostWarnings } from './migrations/5-costWarnings.js';
import { storeSalesAsRows } from './migrations/6-saleRows.js';
import { addEarlierPrices } from './migrations/7-earlierPrices.js';
import { addRestores } from './migrations/8-restores.js';
import { addCounts } from './migrations/9-counts.js';
import { addReviewOutcomes } from './migrations/10-reviewOutcomes.js';
import { searchByTails } from './migrations/11-oneSearch.js';
import { listHistoryByTime } from './migrations/12-historyByTime.js';
import { addCreatedOrder } from './migrations/13-createdOrder.js';
import { addServicesAndBarcodes } from './migrations/14-servicesAndBarcodes.js';
import { addCashCounts } from './migrations/15-cashCounts.js';
import { addReversals } from './migrations/16-reversals.js';
import { addApprovals } from './migrations/17-approvals.js';
import { addReturns } from './migrations/18-returns.js';
import { addReceiptFacts } from './migrations/19-salesReceipts.js';
import { addProfit } from './migrations/20-profit.js';
import { addOpenings } from './migrations/21-openings.js';

// Append only: a database's version is the number of these that it has run. Kysely's own migrator
// runs outside a transaction on SQLite, where a crash would leave half a schema.
const MIGRATIONS = [
  createFirstTables,
  speedUpSearches,
  addAccountKinds,
  addAdjustedSerials,
  addCostWarnings,
  storeSalesAsRows,
  addEarlierPrices,
  addRestores,
  addCounts,
  addReviewOutcomes,
  searchByTails,
  listHistoryByTime,
  addCreatedOrder,
  addServicesAndBarcodes,
  addCashCounts,
  addReversals,
  addApprovals,
  addReturns,
  addReceiptFacts,
  addProfit,
  addOpenings,
];

export const SCHEMA_VERSION = MIGRATIONS.length;

const FIND_VERSION_TABLE = {
  sqlite: sql`select 1 from sqlite_schema where name = 'schemaVersion'`,
  postgres: sql`select 1 from pg_tables
    where tablename = 'schemaVersion' and schemaname = current_schema()`,
};

const readVersion = async (db, dialect) => {
  const { rows } = await FIND_VERSION_TABLE[dialect].execute(db);
  if (rows.length === 0) return 0;
  const { version } = await db.selectFrom('schemaVersion').select('version').executeTakeFirst();
  if (version > SCHEMA_VERSION) {
    const message =
      `This database is from a newer version of the program (schema ${version}; ` +
      `this one knows ${SCHEMA_VERSION}). It was left untouched: update the program.`;
    throw Object.assign(new Error(message), { code: 'database_too_new' });
  }
  return version;
};

/** Runs the missing migrations in one transaction. A newer database is refused before any write. */
export const bringUpToDate = async ({ db, dialect, configure, migrate }, beforeMigrate) => {
  const from = await readVersion(db, dialect);
  configure();
  if (from === SCHEMA_VERSION) return;
  if (from > 0) await beforeMigrate?.({ from, to: SCHEMA_VERSION });
  await migrate(async transaction => {
    // Read again, as another process may have migrated while this one waited for the lock.
    for (const migration of MIGRATIONS.slice(await readVersion(transaction, dialect))) {
      await migration(transaction, dialect);
    }
    await transaction.deleteFrom('schemaVersion').execute();
    await transaction.insertInto('schemaVersion').values({ version: SCHEMA_VERSION }).execute();
  });
};
