import { existsSync, realpathSync, statSync } from 'node:fs';
import { RuleError } from '../../../domain/errors.js';
import { checkBackup, describeLastChange } from '../../backup/backupFile.js';
import { takeFolder } from '../../backup/folderLock.js';
import { restoreDatabase } from '../../backup/restoreDatabase.js';
import { saveBackup } from '../../backup/saveBackup.js';
import { statusFileOf } from '../../status/statusFile.js';
import { databaseFileIn } from '../../storage/openDatabase.js';
import { askToConfirm } from '../prompts.js';
import { existingDatabaseFile, prepareFolder } from '../withDatabase.js';

const embeddedFolder = ({ dataDir }, tool) => {
  if (dataDir) return dataDir;
  throw new RuleError('invalid', `This is for the embedded database. On PostgreSQL, use ${tool}.`);
};

const checkTarget = (file, live, force) => {
  if (!existsSync(file)) return;
  const target = statSync(file);
  if (!target.isFile()) throw new RuleError('invalid', `${file} is not a file. Name a new file.`);
  // The prefix also covers the -wal and -shm files beside it.
  if (realpathSync(file).startsWith(realpathSync(live))) {
    throw new RuleError('invalid', `${file} is the shop's own database. Name another file.`);
  }
  if (target.size > 0 && !force) {
    throw new RuleError('duplicate', `${file} exists. Name another file, or add --force.`);
  }
};

/** `backup`: one verified file, whether or not a server is serving. */
export const backUp = async ({ storage, file, force }) => {
  const dataDir = embeddedFolder(storage, 'pg_dump');
  checkTarget(file, existingDatabaseFile(dataDir), force);
  await saveBackup(dataDir, file);
  statusFileOf(dataDir).update({ manualAt: Date.now() });
  console.log(`Saved ${file}, which goes up to ${describeLastChange(file)}.`);
};

/** `restore`: puts a backup in place. It asks before it replaces a database, and keeps that one. */
export const restore = async ({ storage, file, force }) => {
  const dataDir = embeddedFolder(storage, 'pg_restore');
  checkBackup(file);
  prepareFolder(dataDir);
  const release = takeFolder(dataDir);
  try {
    console.log(`This backup goes back to ${describeLastChange(file)}.`);
    const occupied = `${dataDir} already holds a shop.`;
    const isFree = force || !existsSync(databaseFileIn(dataDir));
    if (!isFree && !(await askToConfirm(`${occupied} Replace it?`))) {
      throw new RuleError('in_use', `${occupied} Nothing was changed. Add --force to replace it.`);
    }
    const kept = await restoreDatabase(file, dataDir);
    if (kept) console.log(`The replaced database is kept as ${kept}`);
    console.log(
      "Restored. Start the server: phones will send their recent work again. Open the app on the owner's phone first, and enter nothing by hand before Home shows what came back."
    );
  } finally {
    release();
  }
};
