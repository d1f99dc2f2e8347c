import { backupFolder, keepDailyBackups } from '../../backup/automaticBackups.js';
import { issueFirstUseCode } from '../../companies/firstUse.js';
import { explainFailure } from '../explainFailure.js';
import { listenUntilStopped, readListenSettings } from '../listen.js';
import { withDatabase } from '../withDatabase.js';

const storageLine = (place, keepBackups) => {
  if (place.databaseUrl) return 'Data: PostgreSQL. Back it up with its own tools.';
  const backups = keepBackups ? `Daily backups: ${backupFolder(place)}` : 'Daily backups are off.';
  return `Data: ${place.dataDir}\n${backups}`;
};

const firstUseLines = code =>
  code ? ['There is no company yet. Open the app to create one.', `One-time code: ${code}`] : [];

const reportFailedBackup = error =>
  console.error(
    `warning: The daily backup failed, and will be tried again. ${explainFailure(error)}`
  );

/** `serve`: the API and the browser build, with daily backups of an embedded database. */
export const serve = ({ storage, backupDir, keepBackups, ...options }) => {
  const settings = readListenSettings(options);
  const place = { ...storage, backupDir };
  return withDatabase({ ...place, create: true }, async database => {
    let stopBackups;
    await listenUntilStopped(database, settings, async () => {
      if (place.dataDir && keepBackups) {
        stopBackups = keepDailyBackups(database, {
          place,
          keep: keepBackups,
          onFailure: reportFailedBackup,
        });
      }
      return [storageLine(place, keepBackups), ...firstUseLines(await issueFirstUseCode(database))];
    }).finally(() => stopBackups?.());
  });
};
