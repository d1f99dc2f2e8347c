import { statSync } from 'node:fs';
import { businessDay, businessTime } from '../../domain/businessDay.js';
import { RuleError } from '../../domain/errors.js';
import { findFault, readingFile } from '../check/findFault.js';

const NOT_A_BACKUP = 'is damaged, or is not a Store Warehouse backup';

const REFUSALS = {
  blank: NOT_A_BACKUP,
  damaged: NOT_A_BACKUP,
  noCompany: 'is empty: it has no company',
  newer: 'comes from a newer version: update this program',
};

const readValue = (file, query) =>
  readingFile(file, database => database.prepare(query).pluck().get());

/** The instant of a shop's last recorded change. */
export const lastChangeIn = file =>
  readValue(
    file,
    `SELECT max((SELECT "loggedAt" FROM commands WHERE tenant = companies.tenant
      ORDER BY seq DESC LIMIT 1)) FROM companies`
  );

/** The time of a shop's last recorded change, in words. */
export const describeLastChange = file => {
  const at = lastChangeIn(file);
  return `${businessDay(at)} ${businessTime(at)} (Tashkent time)`;
};

/** The id of a database's first company, which tells one shop's files from another's. */
export const shopIdIn = file => readValue(file, 'SELECT id FROM companies ORDER BY tenant');

/** Throws unless the file is a whole shop, of a version that this one can open. */
export const checkBackup = file => {
  const cause = statSync(file).isFile() ? REFUSALS[findFault(file)] : 'is not a file';
  if (cause) throw new RuleError('invalid', `${file} ${cause}. Nothing was changed.`);
};
