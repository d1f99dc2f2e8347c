import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { businessDay } from '../../domain/businessDay.js';
import { hasCompany } from '../companies/companies.js';
import { DATABASE_FILE } from '../storage/openDatabase.js';
import { copyDatabase } from './copyDatabase.js';

const DAILY_NAME = /^daily-\d{4}-\d\d-\d\d\.sqlite$/;
const LOOK_EVERY_MS = 10 * 60 * 1000;

/** The folder that a data folder's automatic backups go to. */
export const backupFolder = ({ dataDir, backupDir }) =>
  resolve(backupDir ?? join(dataDir, 'backups'));

/** An instant as part of a file's name. */
export const fileStamp = now => new Date(now).toISOString().replace(/[-:]/g, '');

const backUpAs = async (place, name) => {
  await mkdir(backupFolder(place), { recursive: true });
  const file = join(backupFolder(place), name);
  await copyDatabase(join(place.dataDir, DATABASE_FILE), file);
  return file;
};

/** Keeps the database as it is before its tables change. Such copies are never rotated away. */
export const backUpBeforeMigration = (place, { from }) =>
  backUpAs(place, `before-update-v${from}-${fileStamp(Date.now())}.sqlite`);

/** Takes the business day's backup unless it exists, and only then drops those beyond `keep`. */
const takeDailyBackup = async (place, keep, now) => {
  const folder = backupFolder(place);
  const today = `daily-${businessDay(now)}.sqlite`;
  if (existsSync(join(folder, today))) return;
  await backUpAs(place, today);
  const others = (await readdir(folder)).filter(name => DAILY_NAME.test(name) && name !== today);
  const expired = others
    .sort()
    .reverse()
    .slice(keep - 1);
  await Promise.all(expired.map(name => rm(join(folder, name))));
};

/** Backs up now and on each new day; a failure is tried again. Returns the function that stops. */
export const keepDailyBackups = (database, { place, keep, onFailure }) => {
  // Copies of an empty server, started after the data was lost, would push out the real ones.
  const backUpIfUsed = async () => {
    if (await hasCompany(database.committed)) await takeDailyBackup(place, keep, Date.now());
  };
  let inHand = Promise.resolve();
  const look = () => {
    inHand = inHand.then(backUpIfUsed).catch(onFailure);
  };
  const timer = setInterval(look, LOOK_EVERY_MS);
  look();
  return () => {
    clearInterval(timer);
    return inHand;
  };
};
