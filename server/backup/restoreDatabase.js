import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { readingFile } from '../check/findFault.js';
import { NUMBERED_TABLES, ROOM_FOR_LOST_NUMBERS } from '../restore/numbers.js';
import { newRestore, restoreOf } from '../restore/restoreState.js';
import { statusFileOf } from '../status/statusFile.js';
import { databaseFileIn } from '../storage/openDatabase.js';
import { backupFolder, fileStamp } from './backupFolder.js';
import { clearUnfinishedCopies, copyDatabase } from './copyDatabase.js';

// Moved and not copied, since it may be too damaged to read. Its newest writes may be in its log.
const setAside = async (live, dataDir) => {
  const folder = backupFolder({ dataDir });
  const kept = join(folder, `before-restore-${fileStamp(Date.now())}.sqlite`);
  await mkdir(folder, { recursive: true });
  await rename(live, kept);
  if (existsSync(`${live}-wal`)) await rename(`${live}-wal`, `${kept}-wal`);
  return kept;
};

/** By each company's id, the last number in each numbered table of a database, plus some `room`. */
const lastNumbersIn = (shop, room) => {
  const lastOf = (company, table) => {
    // A backup may be from a version that had no such table.
    if (shop.pragma(`table_info("${table}")`).length === 0) return room;
    const query = shop.prepare(`SELECT max(number) FROM "${table}" WHERE tenant = ?`).pluck();
    const stillLost = restoreOf(company)?.lastNumbers?.[table] ?? 0;
    return Math.max(query.get(company.tenant) + room, stillLost);
  };
  const numbersOf = company =>
    Object.fromEntries(NUMBERED_TABLES.map(table => [table, lastOf(company, table)]));
  const companies = shop.prepare('SELECT * FROM companies').all();
  return new Map(companies.map(company => [company.id, numbersOf(company)]));
};

// A database that is gone or damaged vouches for no session, and tells no numbers.
const readReplaced = live => {
  try {
    return readingFile(live, shop => ({
      tokenHashes: shop.prepare('SELECT "tokenHash" FROM sessions').pluck().all(),
      lastNumbers: lastNumbersIn(shop, 0),
    }));
  } catch {
    return { tokenHashes: [], lastNumbers: new Map() };
  }
};

/** Ends the sessions that were ended after the backup, and opens each company's restore. */
const markRestored = (incoming, live) => {
  const { tokenHashes, lastNumbers } = readReplaced(live);
  const shop = new Sqlite(incoming);
  try {
    shop
      .prepare('DELETE FROM sessions WHERE "tokenHash" NOT IN (SELECT value FROM json_each(?))')
      .run(JSON.stringify(tokenHashes));
    // An older version's backup has no place for this. Its restore opens when a phone finds it out.
    if (!shop.pragma('table_info(companies)').some(({ name }) => name === 'restore')) return;
    for (const [id, guessed] of lastNumbersIn(shop, ROOM_FOR_LOST_NUMBERS)) {
      const restore = JSON.stringify(newRestore(Date.now(), lastNumbers.get(id) ?? guessed));
      shop.prepare('UPDATE companies SET restore = ? WHERE id = ?').run(restore, id);
    }
  } finally {
    shop.close();
  }
};

/**
 * Puts a checked backup in place of a data folder's database; the caller holds the folder.
 * Resolves with where the replaced database now is, or null if there was none.
 */
export const restoreDatabase = async (file, dataDir) => {
  const live = databaseFileIn(dataDir);
  const incoming = `${live}.incoming`;
  await clearUnfinishedCopies(dataDir);
  await copyDatabase(file, incoming);
  markRestored(incoming, live);
  const kept = existsSync(live) ? await setAside(live, dataDir) : null;
  // A log left by another database would be replayed into this one.
  await Promise.all(['-wal', '-shm'].map(suffix => rm(`${live}${suffix}`, { force: true })));
  await rename(incoming, live);
  statusFileOf(dataDir).update({ isDamaged: false });
  return kept;
};
