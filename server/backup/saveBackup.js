import { basename, dirname } from 'node:path';
import { RuleError } from '../../domain/errors.js';
import { findFault, findObviousFault } from '../check/findFault.js';
import { requireWholeShop } from '../check/requireShop.js';
import { databaseFileIn } from '../storage/openDatabase.js';
import { requireRoom } from './backupRoom.js';
import { clearUnfinishedCopies, copyDatabase } from './copyDatabase.js';

/** Copies the shop to `file`, which changes only once the copy has passed the test of `restore`. */
export const saveBackup = async (dataDir, file) => {
  const live = databaseFileIn(dataDir);
  if (findObviousFault(live)) requireWholeShop(dataDir);
  await clearUnfinishedCopies(dirname(file), basename(file));
  requireRoom(dataDir, dirname(file));
  await copyDatabase(live, file, copy => {
    if (!findFault(copy)) return;
    requireWholeShop(dataDir);
    throw new RuleError('storage_failed', `The disk spoiled the copy in ${file}. Use another.`);
  });
};
