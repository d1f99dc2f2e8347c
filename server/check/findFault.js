import { statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { SCHEMA_VERSION } from '../storage/migrate.js';

const UNREADABLE = /^SQLITE_(CORRUPT|NOTADB|ERROR|IOERR_(READ|CORRUPTFS))/;

/** Runs `read(database)` on a SQLite file, which it cannot change. */
export const readingFile = (file, read) => {
  const database = new Sqlite(file, { readonly: true });
  try {
    return read(database);
  } finally {
    database.close();
  }
};

// SQLite's own check misses a wiped page that held only the end of a long row. No text that the
// shop stores has a NUL, so a run of them is such a page.
const hasWipedText = (database, table) => {
  const wiped = database
    .pragma(`table_info("${table}")`)
    .filter(({ type }) => type === 'TEXT')
    .map(({ name }) => `instr(CAST("${name}" AS BLOB), x'00000000')`);
  if (wiped.length === 0) return false;
  return Boolean(database.prepare(`SELECT 1 FROM "${table}" WHERE ${wiped.join(' OR ')}`).get());
};

const isWhole = (database, tables, someTables) => {
  const scopes = someTables?.map(table => `"${table}"`) ?? [1];
  return (
    scopes.every(
      scope => database.pragma(`integrity_check(${scope})`, { simple: true }) === 'ok'
    ) && !(someTables ?? tables).some(table => hasWipedText(database, table))
  );
};

const faultIn = (database, someTables) => {
  const column = query => database.prepare(query).pluck().all();
  const tables = column(`SELECT name FROM sqlite_schema WHERE type = 'table'`);
  if (tables.length === 0) return 'blank';
  const [version] = column('SELECT version FROM "schemaVersion"');
  if (version > SCHEMA_VERSION) return 'newer';
  if (!version || !isWhole(database, tables, someTables)) return 'damaged';
  return column('SELECT tenant FROM companies').length === 0 ? 'noCompany' : null;
};

/**
 * Why a SQLite file is not a whole shop: `blank`, `newer`, `damaged` or `noCompany`; else null.
 * It reads every page and index, or those of `someTables`, and blocks its process meanwhile.
 */
export const findFault = (file, someTables) => {
  // Opening an empty file would delete the log beside it, which may be all that is left.
  if (!statSync(file, { throwIfNoEntry: false })?.size) return 'blank';
  try {
    return readingFile(file, database => faultIn(database, someTables));
  } catch (error) {
    if (UNREADABLE.test(error.code)) return 'damaged';
    throw error;
  }
};

/** `findFault` at once, for what shows without reading any table through. */
export const findObviousFault = file => findFault(file, []);
