import { accessSync, constants, existsSync, mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { RuleError } from '../../domain/errors.js';
import { backUpBeforeMigration } from '../backup/automaticBackups.js';
import { shareFolder, takeFolderToUpdate } from '../backup/folderLock.js';
import { DATABASE_FILE, openDatabase } from '../storage/openDatabase.js';

/** The embedded database's file. Throws if it is not there: a mistyped folder is no empty shop. */
export const existingDatabaseFile = dataDir => {
  const file = join(dataDir, DATABASE_FILE);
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

const usingFolder = async ({ dataDir, backupDir }, work) => {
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
    const file = await backUpBeforeMigration({ dataDir, backupDir }, versions);
    console.error(`Updating the database. Its present state is kept in ${file}`);
  };
  const shareAndWork = database => {
    holdFolder(shareFolder);
    return work(database);
  };
  return using({ dataDir, beforeMigrate }, shareAndWork).finally(() => release());
};

/** Runs `work` on the shop's database, which is made only with `create`, and closes it after. */
export const withDatabase = async ({ databaseUrl, dataDir, backupDir, create }, work) => {
  if (databaseUrl) return using({ databaseUrl }, work);
  if (!create) existingDatabaseFile(dataDir);
  prepareFolder(dataDir);
  return usingFolder({ dataDir, backupDir }, work);
};
