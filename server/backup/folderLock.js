import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { RuleError } from '../../domain/errors.js';

// The lock is SQLite's own, on an empty file: the system frees it when its process dies, however
// that happens, and it works even when the shop's database is damaged.
const lock = (dataDir, statements, refusal) => {
  const holder = new Sqlite(join(dataDir, 'in-use.lock'), { timeout: 0 });
  try {
    holder.exec(statements);
  } catch (error) {
    holder.close();
    throw error.code === 'SQLITE_BUSY' ? new RuleError('in_use', refusal) : error;
  }
  return () => holder.close();
};

/** Marks a data folder as in use, beside any other users. Returns the function that frees it. */
export const shareFolder = dataDir =>
  lock(
    dataDir,
    'BEGIN; SELECT count(*) FROM sqlite_master',
    `The database in ${dataDir} is being replaced or updated. Try again when that is done.`
  );

const TAKE = 'PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE';

const inUse = dataDir => `A server or another command is using ${dataDir}. Stop it first.`;

/** Takes a data folder for this process alone. Returns the function that frees it. */
export const takeFolder = dataDir => lock(dataDir, TAKE, inUse(dataDir));

/** `takeFolder`, whose refusal says why a command that needs no stopped server asks for one. */
export const takeFolderToUpdate = dataDir =>
  lock(dataDir, TAKE, `This version must update the database. ${inUse(dataDir)}`);
