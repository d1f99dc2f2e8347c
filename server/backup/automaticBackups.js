import { existsSync, rmSync, statSync } from 'node:fs';
import { businessDay, dayStart } from '../../domain/businessDay.js';
import { findFault } from '../check/findFault.js';
import { sizeOf } from '../storage/diskRoom.js';
import { databaseFileIn } from '../storage/openDatabase.js';
import { lastChangeIn } from './backupFile.js';
import { fileStamp, openBackupFolder } from './backupFolder.js';
import { copySize, spareRoom } from './backupRoom.js';
import { clearUnfinishedCopies } from './copyDatabase.js';
import { saveBackup } from './saveBackup.js';

/** The newest of `backups` that `restore` would accept now. */
const lastGoodOf = backups => backups.find(({ file }) => !findFault(file));

// A backup from the future means that a clock was wrong, and it may be the newest of all.
const backupsUpTo = (folder, now) => folder.list().filter(({ day }) => day <= businessDay(now));

/**
 * Removes the oldest backups, but never the last good one, until sales have their room and `bytes`
 * more. For those bytes it removes nothing unless that makes them fit.
 */
export const makeRoom = async (dataDir, folder, now, bytes = 0) => {
  await clearUnfinishedCopies(folder.path);
  const spare = spareRoom(dataDir, folder.path);
  if (spare >= bytes) return;
  const backups = backupsUpTo(folder, now);
  if (backups.length < 2) return;
  const lastGood = lastGoodOf(backups) ?? backups[0];
  const removable = backups.filter(backup => backup !== lastGood).map(({ file }) => file);
  const most = removable.reduce((sum, file) => sum + sizeOf(file), spare);
  // Counted, as some file systems report freed room late.
  let missing = (most >= bytes ? bytes : 0) - spare;
  while (missing > 0 && removable.length > 0) {
    const oldest = removable.pop();
    missing -= sizeOf(oldest);
    rmSync(oldest, { force: true });
  }
};

const saveUnlessGood = async (dataDir, folder, file, now) => {
  if (existsSync(file) && !findFault(file)) return false;
  await makeRoom(dataDir, folder, now, copySize(dataDir));
  await saveBackup(dataDir, file);
  return true;
};

/** Keeps the database as it is before its tables change. Resolves with the copy's file. */
export const backUpBeforeMigration = async (place, { from }) => {
  const folder = openBackupFolder(place);
  // Named for the shop's last change, so that a retry of an interrupted update finds its copy.
  const stamp = fileStamp(lastChangeIn(databaseFileIn(place.dataDir)));
  const file = folder.fileNamed(`before-update-v${from}-${stamp}`);
  await saveUnlessGood(place.dataDir, folder, file, Date.now());
  return file;
};

const recordOf = ({ mountPoint }, { file, day }) => {
  // Copying a file changes its time, but not the day in its name.
  const modifiedAt = Math.floor(statSync(file).mtimeMs);
  return { at: businessDay(modifiedAt) === day ? modifiedAt : dayStart(day), file, mountPoint };
};

/** The newest good backup that is already in a folder, as the status file records one. */
export const findLastGood = (folder, now) => {
  const lastGood = lastGoodOf(backupsUpTo(folder, now));
  return lastGood && recordOf(folder, lastGood);
};

/**
 * Takes the business day's backup unless a good one exists, and only then drops the daily ones
 * beyond `keep`. Resolves with its record for the status file.
 */
export const takeDailyBackup = async (dataDir, folder, keep, now) => {
  const day = businessDay(now);
  const file = folder.fileNamed(`daily-${day}`);
  const isNew = await saveUnlessGood(dataDir, folder, file, now);
  const others = folder.list().filter(backup => backup.isDaily && backup.file !== file);
  for (const expired of others.slice(keep - 1)) rmSync(expired.file, { force: true });
  return { ...recordOf(folder, { file, day }), ...(isNew && { at: now }) };
};
