import { statSync } from 'node:fs';
import Sqlite from 'better-sqlite3';
import { businessDay, businessTime } from '../../domain/businessDay.js';
import { RuleError } from '../../domain/errors.js';
import { SCHEMA_VERSION } from '../storage/migrate.js';

const NOT_A_BACKUP = /^SQLITE_(CORRUPT|NOTADB|ERROR)/;

/** The time of a database's last recorded change, in words. */
export const describeLastChange = file => {
  const database = new Sqlite(file, { readonly: true });
  try {
    const at = database.prepare('SELECT max("loggedAt") FROM commands').pluck().get();
    return at ? `${businessDay(at)} ${businessTime(at)} (Tashkent time)` : 'the empty shop';
  } finally {
    database.close();
  }
};

/** Throws unless the file is a whole database of ours, of a version that this one can open. */
export const checkBackup = file => {
  const refusal = cause => new RuleError('invalid', `${file} ${cause}. Nothing was changed.`);
  const damaged = refusal('is damaged, or is not a Store Warehouse backup');
  if (!statSync(file).isFile()) throw refusal('is not a file');
  const database = new Sqlite(file, { readonly: true });
  try {
    const version = database.prepare('SELECT version FROM "schemaVersion"').pluck().get();
    if (version > SCHEMA_VERSION) throw refusal('comes from a newer version: update this program');
    if (!version || database.pragma('integrity_check(1)', { simple: true }) !== 'ok') throw damaged;
  } catch (error) {
    throw NOT_A_BACKUP.test(error.code) ? damaged : error;
  } finally {
    database.close();
  }
};
