import { existsSync } from 'node:fs';
import { mkdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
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

/**
 * Puts a checked backup in place of a data folder's database; the caller holds the folder.
 * Resolves with where the replaced database now is, or null if there was none.
 */
export const restoreDatabase = async (file, dataDir) => {
  const live = databaseFileIn(dataDir);
  const incoming = `${live}.incoming`;
  await clearUnfinishedCopies(dataDir);
  await copyDatabase(file, incoming);
  const kept = existsSync(live) ? await setAside(live, dataDir) : null;
  // A log left by another database would be replayed into this one.
  await Promise.all(['-wal', '-shm'].map(suffix => rm(`${live}${suffix}`, { force: true })));
  await rename(incoming, live);
  statusFileOf(dataDir).update({ isDamaged: false });
  return kept;
};
