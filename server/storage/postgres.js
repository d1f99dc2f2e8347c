import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

import { executorOf } from './store.js';

const WAIT_FOR_CONNECTION_MS = 10_000;

/** Any fixed number: the advisory lock for what belongs to no one company. */
const SERVER_LOCK = 7_001;

const { INT8, NUMERIC } = pg.types.builtins;

// Amounts, and their sums, are safe integers. The driver would hand them over as text.
const types = {
  getTypeParser: (oid, format) =>
    oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format),
};

// A dropped connection fails the query that is using it; unheard, its event would end the process.
const ignore = () => {};

/** Connects to a PostgreSQL database, which other servers may be using too. */
export const connectPostgres = connectionString => {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
  });
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  return {
    dialect: 'postgres',
    db: new Kysely({ dialect: new PostgresDialect({ pool }) }),
    executorOf,
    configure: () => {},
    lock: (transaction, tenant) =>
      (tenant === null
        ? sql`select pg_advisory_xact_lock(${SERVER_LOCK})`
        : sql`select 1 from companies where tenant = ${tenant} for update`
      ).execute(transaction),
  };
};
