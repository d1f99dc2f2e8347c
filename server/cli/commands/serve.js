import { setTimeout as pause } from 'node:timers/promises';
import { backupFolder } from '../../backup/backupFolder.js';
import { forkUpkeep } from '../../backup/forkUpkeep.js';
import { issueFirstUseCode } from '../../companies/firstUse.js';
import { watchShop } from '../../status/watchShop.js';
import { listenUntilStopped, readListenSettings } from '../listen.js';
import { withDatabase } from '../withDatabase.js';

const LOOK_EVERY_MS = 60 * 1000;
const WAIT_AT_START_MS = 3000;
const WAIT_AT_STOP_MS = 20_000;

const atMost = (ms, work) => Promise.race([work, pause(ms, undefined, { ref: false })]);

const firstUseLines = async database => {
  const code = await issueFirstUseCode(database);
  return code
    ? ['There is no company yet. Open the app to create one.', `One-time code: ${code}`]
    : [];
};

const servePostgres = (database, settings) =>
  listenUntilStopped(database, settings, async () => [
    'Data: PostgreSQL. Back it up with its own tools.',
    ...(await firstUseLines(database)),
  ]);

const serveEmbedded = async (database, settings, place, keep) => {
  const stopping = new AbortController();
  const watch = watchShop({
    database,
    clock: Date,
    place,
    keep,
    runUpkeep: job => forkUpkeep(job, stopping.signal),
    warn: text => console.error(`warning: ${text}`),
  });
  const server = { ...settings.server, readStatus: watch.readStatus };
  let timer;
  try {
    await listenUntilStopped(
      database,
      { ...settings, server, onError: watch.noteFailure },
      async () => {
        timer = setInterval(watch.look, LOOK_EVERY_MS);
        // Whoever starts a small shop's server sees its warnings at once. Tills are served meanwhile.
        await atMost(WAIT_AT_START_MS, watch.look());
        return [
          `Data: ${place.dataDir}`,
          keep ? `Daily backups: ${backupFolder(place)}` : 'Daily backups are off.',
          ...(await firstUseLines(database)),
        ];
      }
    );
  } finally {
    clearInterval(timer);
    await atMost(WAIT_AT_STOP_MS, watch.idle());
    stopping.abort();
  }
};

/** `serve`: the API and the browser build. An embedded database is checked and backed up daily. */
export const serve = ({ storage, backupDir, keepBackups, ...options }) => {
  const settings = readListenSettings(options);
  const place = { ...storage, backupDir };
  return withDatabase({ ...place, create: true }, database =>
    place.dataDir
      ? serveEmbedded(database, settings, place, keepBackups)
      : servePostgres(database, settings)
  );
};
