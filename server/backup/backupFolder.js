import { hash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, realpathSync, statSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { businessDay } from '../../domain/businessDay.js';
import { RuleError } from '../../domain/errors.js';
import { findObviousFault } from '../check/findFault.js';
import { statusFileOf } from '../status/statusFile.js';
import { databaseFileIn } from '../storage/openDatabase.js';
import { shopIdIn } from './backupFile.js';

const TAG = /(-(?<tag>[\da-f]{8}))?\.sqlite$/.source;
const DAILY_NAME = new RegExp(String.raw`^daily-(?<day>\d{4}-\d\d-\d\d)${TAG}`);
const UPDATE_NAME = new RegExp(String.raw`^before-update-v\d+-(?<stamp>[\dT.]+Z)${TAG}`);

/** The folder that a data folder's automatic backups go to. */
export const backupFolder = ({ dataDir, backupDir }) =>
  resolve(backupDir ?? join(dataDir, 'backups'));

/** An instant as part of a file's name. */
export const fileStamp = instant => new Date(instant).toISOString().replace(/[-:]/g, '');

const dayOfStamp = stamp =>
  businessDay(stamp.replace(/^(....)(..)(..)T(..)(..)/, '$1-$2-$3T$4:$5:'));

/** Whether the data folder itself holds a daily backup. */
export const hasDailyBackups = dataDir => {
  const folder = backupFolder({ dataDir });
  return (
    statSync(folder, { throwIfNoEntry: false })?.isDirectory() &&
    readdirSync(folder).some(name => DAILY_NAME.test(name))
  );
};

const mountPointOf = folder => {
  const parent = dirname(folder);
  const isTop = parent === folder || statSync(parent).dev !== statSync(folder).dev;
  return isTop ? folder : mountPointOf(parent);
};

// An unmounted disk leaves no folder, or an empty one that belongs to the disk above it.
const requireMounted = (folder, { daily }) => {
  if (existsSync(folder)) {
    const mountPoint = mountPointOf(realpathSync(folder));
    const before = daily && dirname(daily.file) === folder ? daily.mountPoint : mountPoint;
    if (before === mountPoint || !before.startsWith(mountPoint)) return mountPoint;
  }
  throw new RuleError(
    'folder_missing',
    `The backup folder ${folder} is not there. Mount its disk, or make the folder.`
  );
};

/**
 * One data folder's automatic backups. Any folder but its own may be shared, so there their names
 * end in a tag, which differs even for a copy of the shop in another data folder.
 */
export const openBackupFolder = ({ dataDir, backupDir }) => {
  const path = backupFolder({ dataDir, backupDir });
  const isOwnFolder = path === backupFolder({ dataDir });
  if (isOwnFolder) mkdirSync(path, { recursive: true });
  const mountPoint = requireMounted(path, isOwnFolder ? {} : statusFileOf(dataDir).read());

  const live = databaseFileIn(dataDir);
  const ownTag = () => hash('sha256', shopIdIn(live) + realpathSync(dataDir)).slice(0, 8);
  const fileNamed = name => join(path, `${name}${isOwnFolder ? '' : `-${ownTag()}`}.sqlite`);

  // Version 0.2.0 tagged nothing, so in a shared folder only its content says whose a backup is.
  const isOurs = ({ file, tag }) =>
    tag
      ? !isOwnFolder && tag === ownTag()
      : isOwnFolder || (!findObviousFault(file) && shopIdIn(file) === shopIdIn(live));

  /** Each as `{ file, day, isDaily }`, newest first. */
  const list = () =>
    readdirSync(path)
      .flatMap(name => {
        const { day, stamp, tag } = (DAILY_NAME.exec(name) ?? UPDATE_NAME.exec(name))?.groups ?? {};
        if (!day && !stamp) return [];
        return { file: join(path, name), tag, day: day ?? dayOfStamp(stamp), isDaily: !stamp };
      })
      .filter(isOurs)
      .sort((one, other) => other.day.localeCompare(one.day) || other.isDaily - one.isDaily);

  return { path, mountPoint, fileNamed, list };
};
