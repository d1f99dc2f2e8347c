import { existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { hasCompany } from '../companies/companies.js';

/**
 * What is known of a data folder's backups and damage. It is kept beside the database, since it
 * matters most when that cannot be read. The file is made with the first company, so it also
 * shows that the folder has held a shop.
 *
 * - `daily`: `{ at, file, mountPoint }` of the newest verified daily backup.
 * - `manualAt`: when `backup` last saved one.
 * - `failure`: why the last daily backup failed, or null.
 * - `checkedAt` and `isDamaged`: when the database was last read through, and what was found.
 */
export const statusFileOf = dataDir => {
  const file = join(dataDir, 'status.json');
  // What a full disk would not take is still reported, and saved with the next update.
  let unsaved = {};

  const read = () => {
    try {
      return { ...JSON.parse(readFileSync(file, 'utf8')), ...unsaved };
    } catch {
      // The next backup finds everything out again.
      return unsaved;
    }
  };

  const update = changes => {
    const draft = `${file}.${process.pid}`;
    unsaved = { ...unsaved, ...changes };
    try {
      writeFileSync(draft, JSON.stringify(read()));
      renameSync(draft, file);
      unsaved = {};
    } catch {
      if (existsSync(draft)) rmSync(draft);
    }
  };

  return { exists: () => existsSync(file), read, update };
};

/** Whether a data folder holds a shop, or once did. From then on, an empty database is a loss. */
export const rememberShop = async (database, dataDir) => {
  const statusFile = statusFileOf(dataDir);
  if (statusFile.exists()) return true;
  if (!(await hasCompany(database.committed))) return false;
  statusFile.update({});
  return true;
};
