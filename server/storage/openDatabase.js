import { join } from 'node:path';

import { CompanyTables } from './companyTables.js';
import { bringUpToDate } from './migrate.js';
import { connectSqliteFile, connectSqliteMemory } from './sqlite.js';
import { createWriteQueue } from './writeQueue.js';

/** The embedded database's file, in the data folder. */
export const DATABASE_FILE = 'shop.sqlite';

export const databaseFileIn = dataDir => join(dataDir, DATABASE_FILE);

const connect = async ({ dataDir, databaseUrl, memory }) => {
  if (memory) return connectSqliteMemory(memory === true ? undefined : memory);
  // Loaded only when it is used, as most shops would hold the driver in memory for nothing.
  if (databaseUrl) return (await import('./postgres.js')).connectPostgres(databaseUrl);
  return connectSqliteFile(databaseFileIn(dataDir));
};

/**
 * Opens and migrates the database in `dataDir`, at `databaseUrl`, or in `memory` (true, or the
 * Buffer of a `serialize()`). A `tenant` is a company's internal number, or null for the server.
 */
export const openDatabase = async ({ beforeMigrate, ...place }) => {
  const connection = await connect(place);
  const { db, dialect, sqlite, write } = connection;
  try {
    await bringUpToDate(connection, beforeMigrate);
  } catch (error) {
    await db.destroy();
    throw error;
  }

  const tablesOn = (on, tenant) => new CompanyTables(on, connection, tenant);

  const queue = createWriteQueue((tenant, work) =>
    write(tenant, transaction => work(tablesOn(transaction, tenant)))
  );

  return {
    dialect,
    sqlite,
    /** For a single statement, which needs no transaction and sees only committed rows. */
    committed: tablesOn(db, null),
    /** Runs `work(tables)` on one snapshot of committed rows. */
    read: (tenant, work) =>
      db
        .transaction()
        .setIsolationLevel('repeatable read')
        .setAccessMode('read only')
        .execute(transaction => work(tablesOn(transaction, tenant))),
    /** Runs `work(tables)` under the company's lock, and settles once that is durable. */
    write: queue.write,
    /** A copy of an in-memory database, taken between transactions. */
    serialize: () => db.connection().execute(async () => sqlite.serialize()),
    close: async () => {
      await queue.idle();
      await db.destroy();
    },
  };
};
