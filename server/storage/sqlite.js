import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect, SqliteDriver } from 'kysely';

import { withStatementCache } from './sqliteStatements.js';

const WAIT_FOR_OTHER_PROCESS_MS = 30_000;
const RETRY_LOCK_MS = 4;
const PAGE_BYTES = 2048;
const CHECKPOINT_BYTES = 32 * 1024 * 1024;
const CACHE_KIB = 4096;

class ShopDriver extends SqliteDriver {
  constructor(config, sqlite) {
    super(config);
    this.sqlite = sqlite;
  }

  /**
   * Takes the write lock at the start, as a later upgrade fails at once if another process wrote.
   * It does not wait for the lock: SQLite would do that asleep, with every request of the server.
   */
  async beginTransaction(connection, { accessMode }) {
    if (accessMode === 'read only') return super.beginTransaction(connection);
    this.sqlite.exec('pragma busy_timeout = 0');
    try {
      return this.sqlite.exec('begin immediate');
    } finally {
      this.sqlite.exec(`pragma busy_timeout = ${WAIT_FOR_OTHER_PROCESS_MS}`);
    }
  }

  /** SQLite may have rolled back by itself, as after a full disk. */
  async rollbackTransaction(connection) {
    if (this.sqlite.inTransaction) await super.rollbackTransaction(connection);
  }
}

/** Runs a write transaction once no other process has one. Reads go on in the meantime. */
const writeWhenFree = async (db, work) => {
  const deadline = performance.now() + WAIT_FOR_OTHER_PROCESS_MS;
  for (;;) {
    try {
      return await db.transaction().execute(work);
    } catch (error) {
      if (!/^SQLITE_BUSY/.test(error.code) || performance.now() > deadline) throw error;
    }
    await setTimeout(RETRY_LOCK_MS);
  }
};

const connect = sqlite => {
  const config = { database: withStatementCache(sqlite) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new ShopDriver(config, sqlite),
  });
  const db = new Kysely({ dialect });
  return {
    dialect: 'sqlite',
    sqlite,
    db,
    // Calls SQLite directly, as Kysely's async path adds 8% to a sale's CPU time (14% with 16 tills).
    runInTransaction: (text, parameters) => {
      // SQLite rolls back by itself on a full disk, and would then commit each statement alone.
      if (!sqlite.inTransaction) throw new Error('The transaction has ended');
      const statement = config.database.prepare(text);
      if (statement.reader) return statement.all(parameters);
      statement.run(parameters);
      return [];
    },
    configure: () => {
      // A sale changes a little of some thirty pages, and each goes to the WAL whole.
      sqlite.pragma(`page_size = ${PAGE_BYTES}`);
      sqlite.pragma(`wal_autocheckpoint = ${CHECKPOINT_BYTES / PAGE_BYTES}`);
      // An update's log is as large as all that it rewrites, and would otherwise stay so.
      sqlite.pragma(`journal_size_limit = ${2 * CHECKPOINT_BYTES}`);
      // A commit may sweep this whole cache, and the system's own is close behind it.
      sqlite.pragma(`cache_size = -${CACHE_KIB}`);
      sqlite.pragma('journal_mode = WAL');
      sqlite.pragma('synchronous = FULL');
      sqlite.pragma('temp_store = MEMORY');
    },
    // A write transaction has the whole file to itself, so a company needs no lock of its own.
    write: (tenant, work) => writeWhenFree(db, work),
    migrate: work => writeWhenFree(db, work),
  };
};

/** Connects to a SQLite file, which only its owner can read; its WAL takes the same mode. */
export const connectSqliteFile = file => {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  try {
    closeSync(openSync(file, 'wx', 0o600));
  } catch (error) {
    if (error.code !== 'EEXIST') throw error;
  }
  return connect(new Sqlite(file, { timeout: WAIT_FOR_OTHER_PROCESS_MS }));
};

/** Connects to a new database in memory: an empty one, or a copy of a serialized one. */
export const connectSqliteMemory = image => connect(new Sqlite(image ?? ':memory:'));
