import { existsSync } from 'node:fs';
import { RuleError } from '../../domain/errors.js';
import { hasDailyBackups } from '../backup/backupFolder.js';
import { statusFileOf } from '../status/statusFile.js';
import { databaseFileIn } from '../storage/openDatabase.js';
import { findFault } from './findFault.js';

// Without these the owner could not sign in to be warned. `sqlite_schema` brings the free pages.
const SIGN_IN_TABLES = ['sqlite_schema', 'companies', 'employees', 'sessions'];

const RESTORE = 'Bring back a backup with "restore"';
const LOST = `The database is empty or gone. ${RESTORE}, or give a new shop another --data.`;

const REFUSALS = {
  damaged: `The database is damaged. ${RESTORE}.`,
  blank: LOST,
  noCompany: LOST,
  newer:
    'This database is from a newer version of the program. It was left untouched: update the program.',
};

const hasHeldShop = dataDir => statusFileOf(dataDir).exists() || hasDailyBackups(dataDir);

/** The error for a database that is sound, but has nothing to check or to keep. */
export const noCompanyError = () =>
  new RuleError('not_found', 'The database is empty: it has no company.');

/** The error for a fault that was found in a data folder's own database. */
export const faultError = fault => new RuleError('storage_failed', REFUSALS[fault]);

/** A quick look before any command: throws if the shop was lost, or nobody could sign in to it. */
export const requireUsableShop = dataDir => {
  const file = databaseFileIn(dataDir);
  const fault = findFault(file, SIGN_IN_TABLES);
  const isNew = (fault === 'noCompany' || !existsSync(file)) && !hasHeldShop(dataDir);
  if (fault && !isNew) throw faultError(fault);
};

/** Reads the whole database, and throws at a fault. The owner's Home learns what was found. */
export const requireWholeShop = dataDir => {
  const fault = findFault(databaseFileIn(dataDir));
  if (fault === 'noCompany' && !hasHeldShop(dataDir)) throw noCompanyError();
  if (fault !== 'newer' && hasHeldShop(dataDir)) {
    statusFileOf(dataDir).update({ isDamaged: Boolean(fault), checkedAt: Date.now() });
  }
  if (fault) throw faultError(fault);
};
