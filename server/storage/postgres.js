import { Kysely, PostgresDialect, sql } from 'kysely';
import pg from 'pg';

const WAIT_FOR_CONNECTION_MS = 10_000;

/** Any fixed number: the advisory lock for what belongs to no one company. */
const SERVER_LOCK = 7_001;

// A server that freezes in a write is cut off, which undoes the write and frees its company's lock.
// If anything else keeps that lock, a write fails before the phone that sent it has given up.
const LIMIT_WAITS = sql`
  set local idle_in_transaction_session_timeout = '3s';
  set local lock_timeout = '10s'`;

const { INT8, NUMERIC } = pg.types.builtins;

// Amounts, and their sums, are safe integers. The driver would hand them over as text.
const types = {
  getTypeParser: (oid, format) =>
    oid === INT8 || oid === NUMERIC ? Number : pg.types.getTypeParser(oid, format),
};

// A dropped connection fails the query that is using it; unheard, its event would end the process.
const ignore = () => {};

const lock = (transaction, tenant) =>
  (tenant === null
    ? sql`select pg_advisory_xact_lock(${SERVER_LOCK})`
    : sql`select 1 from companies where tenant = ${tenant} for update`
  ).execute(transaction);

/** Connects to a PostgreSQL database, which other servers may be using too. */
export const connectPostgres = connectionString => {
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: WAIT_FOR_CONNECTION_MS,
  });
  pool.on('error', ignore);
  pool.on('connect', client => client.on('error', ignore));
  const db = new Kysely({ dialect: new PostgresDialect({ pool }) });
  return {
    dialect: 'postgres',
    db,
    configure: () => {},
    write: (tenant, work) =>
      db.transaction().execute(async transaction => {
        await LIMIT_WAITS.execute(transaction);
        await lock(transaction, tenant);
        return work(transaction);
      }),
    // With no limits: a migration may think for long, or wait for another server's.
    migrate: work =>
      db.transaction().execute(async transaction => {
        await lock(transaction, null);
        return work(transaction);
      }),
  };
};
