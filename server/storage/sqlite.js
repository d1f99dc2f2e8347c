import { closeSync, mkdirSync, openSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';
import { CompiledQuery, Kysely, SqliteDialect, SqliteDriver } from 'kysely';

const WAIT_FOR_OTHER_PROCESS_MS = 30_000;
const PAGE_BYTES = 2048;
const CHECKPOINT_BYTES = 8 * 1024 * 1024;
const MAX_CACHED_STATEMENTS = 500;
const MAX_CACHED_SQL_LENGTH = 2000;

const BEGIN_READING = CompiledQuery.raw('begin');
const BEGIN_WRITING = CompiledQuery.raw('begin immediate');

/** Takes the write lock at the start, as a later upgrade fails at once if another process wrote. */
class EagerlyLockingDriver extends SqliteDriver {
  async beginTransaction(connection, { accessMode }) {
    await connection.executeQuery(accessMode === 'read only' ? BEGIN_READING : BEGIN_WRITING);
  }
}

const withStatementCache = sqlite => {
  const statements = new Map();
  return {
    close: () => sqlite.close(),
    get inTransaction() {
      return sqlite.inTransaction;
    },
    prepare: text => {
      if (text.length > MAX_CACHED_SQL_LENGTH) return sqlite.prepare(text);
      if (!statements.has(text)) {
        if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
        statements.set(text, sqlite.prepare(text));
      }
      return statements.get(text);
    },
  };
};

const connect = sqlite => {
  const config = { database: withStatementCache(sqlite) };
  const dialect = Object.assign(new SqliteDialect(config), {
    createDriver: () => new EagerlyLockingDriver(config),
  });
  return {
    dialect: 'sqlite',
    sqlite,
    db: new Kysely({ dialect }),
    configure: () => {
      // A sale changes a little of some thirty pages, and each goes to the WAL whole.
      sqlite.pragma(`page_size = ${PAGE_BYTES}`);
      sqlite.pragma(`wal_autocheckpoint = ${CHECKPOINT_BYTES / PAGE_BYTES}`);
      sqlite.pragma('journal_mode = WAL');
      sqlite.pragma('synchronous = FULL');
      sqlite.pragma('temp_store = MEMORY');
    },
    // A write transaction already has the whole file to itself.
    lock: async () => {},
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
