import { openDatabase } from '../../server/storage/openDatabase.js';

let image;

const migrateOnce = async () => {
  const database = await openDatabase({ memory: true });
  return database.serialize().finally(database.close);
};

/** A migrated database with no rows, to open in `memory`. Migrating takes longer than most tests. */
export const emptyImage = () => (image ??= migrateOnce());
