import { access } from 'node:fs/promises';
import { dirname } from 'node:path';
import { businessDay } from '../../domain/businessDay.js';
import { backupFolder } from '../backup/backupFolder.js';
import { isDiskNearlyFull, spareRoom } from '../backup/backupRoom.js';
import { failedUpkeep } from '../backup/upkeep.js';
import { rememberShop, statusFileOf } from './statusFile.js';

const MINUTE_MS = 60 * 1000;
const RETRY_AFTER_MS = 10 * MINUTE_MS;
const CATCH_UP_MS = 60 * MINUTE_MS;
const STALE_AFTER_MS = 48 * 60 * MINUTE_MS;

const isThere = file =>
  access(file).then(
    () => true,
    () => false
  );

/**
 * Looks after an embedded database while it is served: checks it at the start and on each new day,
 * keeps `keep` daily backups, and knows what the owner should be told. The slow work is left to
 * `runUpkeep(job)`, and `warn(text)` hears what went wrong.
 */
export const watchShop = ({ database, clock, place, keep, runUpkeep, warn }) => {
  const { dataDir } = place;
  const statusFile = statusFileOf(dataDir);
  let watchingSince;
  let checkedOn;
  let retryAt = 0;
  let inHand;

  const hasTodaysBackup = async ({ daily }, today) =>
    daily &&
    businessDay(daily.at) === today &&
    dirname(daily.file) === backupFolder(place) &&
    isThere(daily.file);

  const findWork = async now => {
    const status = statusFile.read();
    const today = businessDay(now);
    const mustCheck = checkedOn !== today;
    const mustBackUp = !(await hasTodaysBackup(status, today));
    const isDue =
      mustCheck ||
      (!status.isDamaged && (mustBackUp || status.failure)) ||
      spareRoom(dataDir, dataDir) < 0;
    return isDue && { place, keep, now, status, mustCheck, mustBackUp };
  };

  const doWork = async job => {
    const { changes, warning } = await runUpkeep(job).catch(failedUpkeep);
    if (changes.checkedAt) checkedOn = businessDay(job.now);
    statusFile.update(changes);
    if (warning) warn(warning);
  };

  const lookOnce = async () => {
    // An empty server has nothing to keep, and its copies would push out those of a lost shop.
    if (!(await rememberShop(database, dataDir))) return;
    const now = clock.now();
    watchingSince ??= now;
    // A clock that is set back must not lengthen the pause.
    const isPaused = now < retryAt && retryAt - now <= RETRY_AFTER_MS;
    const job = keep > 0 && !isPaused && (await findWork(now));
    if (!job) return;
    await doWork(job);
    if (await findWork(now)) retryAt = clock.now() + RETRY_AFTER_MS;
  };

  const look = () =>
    (inHand ??= lookOnce()
      .catch(error => warn(error.message))
      .finally(() => (inHand = undefined)));

  const problemOf = (status, lastGoodAt) => {
    const now = clock.now();
    const isOld = now - lastGoodAt > STALE_AFTER_MS;
    if (status.isDamaged) return 'damaged';
    if (isDiskNearlyFull(dataDir)) return 'disk_nearly_full';
    if (keep === 0) return isOld ? 'off' : null;
    if (status.failure) return status.failure;
    // A server that was switched off for days has its backup in hand.
    return isOld && now - watchingSince > CATCH_UP_MS ? 'stale' : null;
  };

  return {
    /** Does whatever is due, unless it is being done. Never rejects. */
    look,
    /** Resolves when nothing is in hand. */
    idle: async () => inHand,
    /** Learns from an error that a request met. */
    noteFailure: ({ code }) => {
      if (/^SQLITE_(CORRUPT|NOTADB)/.test(code)) statusFile.update({ isDamaged: true });
      if (code === 'SQLITE_FULL') look();
    },
    readStatus: () => {
      const status = statusFile.read();
      const lastGoodAt = Math.max(status.daily?.at ?? 0, status.manualAt ?? 0);
      const problem = problemOf(status, lastGoodAt);
      return { isAutomatic: keep > 0, lastGoodAt, checkedAt: status.checkedAt, problem };
    },
  };
};
