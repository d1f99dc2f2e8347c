import { findFault } from '../check/findFault.js';
import { faultError } from '../check/requireShop.js';
import { explainFailure } from '../cli/explainFailure.js';
import { databaseFileIn } from '../storage/openDatabase.js';
import { findLastGood, makeRoom, takeDailyBackup } from './automaticBackups.js';
import { openBackupFolder } from './backupFolder.js';

const FAILURES = {
  folder_missing: 'folder_missing',
  no_room: 'no_room',
  ENOSPC: 'no_room',
  SQLITE_FULL: 'no_room',
};

/** What `doUpkeep` resolves with when an error stops it. */
export const failedUpkeep = error => ({
  changes: { failure: FAILURES[error.code] ?? 'failed' },
  warning: `The daily backup failed, and will be tried again. ${explainFailure(error)}`,
});

/**
 * The server's slow work, all that is due at `now`: it reads the database through if it
 * `mustCheck`, gives sales their room back, and takes the day's backup if it `mustBackUp`.
 * Resolves with `changes` to the status, and a `warning` for the log if anything is wrong.
 */
export const doUpkeep = async ({ place, keep, now, status, mustCheck, mustBackUp }) => {
  const { dataDir } = place;
  const changes = {};
  let warning;
  try {
    if (mustCheck) {
      const fault = findFault(databaseFileIn(dataDir));
      Object.assign(changes, { isDamaged: Boolean(fault), checkedAt: now });
      if (fault) warning = `No backups are being taken. ${faultError(fault).message}`;
    }
    const folder = openBackupFolder(place);
    await makeRoom(dataDir, folder, now);
    try {
      if (mustBackUp && !(changes.isDamaged ?? status.isDamaged)) {
        changes.daily = await takeDailyBackup(dataDir, folder, keep, now);
      }
    } finally {
      // Backups that an earlier version took count once they have passed.
      if (!status.daily) changes.daily ??= findLastGood(folder, now);
    }
    return { changes: { ...changes, failure: null }, warning };
  } catch (error) {
    const failed = failedUpkeep(error);
    return { changes: { ...changes, ...failed.changes }, warning: warning ?? failed.warning };
  }
};
