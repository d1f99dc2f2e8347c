import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { RuleError } from '../../domain/errors.js';
import { backUpBeforeMigration } from '../backup/automaticBackups.js';
import { shareFolder, takeFolderToUpdate } from '../backup/folderLock.js';
import { findObviousFault } from '../check/findFault.js';
import { requireUsableShop } from '../check/requireShop.js';
import { rememberShop } from '../status/statusFile.js';
import { fitLogToDisk } from '../storage/diskRoom.js';
import { databaseFileIn, openDatabase } from '../storage/openDatabase.js';

/** The embedded database's file. Throws if it is not there: a mistyped folder is no empty shop. */
export const existingDatabaseFile = dataDir => {
  const file = databaseFileIn(dataDir);
  if (existsSync(dataDir)) accessSync(dataDir, constants.R_OK);
  if (existsSync(file)) return file;
  throw new RuleError('not_found', `There is no shop in ${dataDir}. Check --data.`);
};

/** Makes a data folder if it is missing, and throws unless it can be written. */
export const prepareFolder = dataDir => {
  mkdirSync(dataDir, { recursive: true });
  accessSync(dataDir, constants.W_OK);
};

const using = async (options, work) => {
  const database = await openDatabase(options);
  try {
    return await work(database);
  } finally {
    await database.close();
  }
};

const usingFolder = async ({ dataDir, backupDir, startOver }, work) => {
  let release = shareFolder(dataDir);
  let held = shareFolder;
  const holdFolder = hold => {
    if (hold === held) return;
    release();
    release = hold(dataDir);
    held = hold;
  };
  const beforeMigrate = async versions => {
    // An older server that went on writing would leave out what the update adds.
    holdFolder(takeFolderToUpdate);
    if (findObviousFault(databaseFileIn(dataDir)) === 'noCompany') return;
    const file = await backUpBeforeMigration({ dataDir, backupDir }, versions);
    console.error(`Updating the database. Its present state is kept in ${file}`);
  };
  const shareAndWork = async database => {
    holdFolder(shareFolder);
    fitLogToDisk(database.sqlite, dataDir);
    const result = await work(database);
    await rememberShop(database, dataDir);
    return result;
  };
  try {
    if (!startOver) requireUsableShop(dataDir);
    return await using({ dataDir, beforeMigrate }, shareAndWork);
  } finally {
    release();
  }
};

/**
 * Runs `work` on the shop's database, and closes it after. One is made only with `create`, and in
 * a folder that has held a shop only with `startOver` too.
 */
export const withDatabase = async ({ databaseUrl, create, ...folder }, work) => {
  if (databaseUrl) return using({ databaseUrl }, work);
  if (!create) existingDatabaseFile(folder.dataDir);
  prepareFolder(folder.dataDir);
  return usingFolder(folder, work);
};
