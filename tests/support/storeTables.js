import { connectPostgres } from '../../server/storage/postgres.js';
import { connectSqliteMemory } from '../../server/storage/sqlite.js';

/**
 * Stores an older release's rows in a scratch place, after the `steps` that make its tables. Gives
 * the place to open. An `image` of a SQLite database is written over.
 */
export const storeTables = async ({ databaseUrl, image }, steps, tables) => {
  const { db, dialect, sqlite } = databaseUrl
    ? connectPostgres(databaseUrl)
    : connectSqliteMemory(image);
  for (const step of steps) await step(db, dialect);
  for (const [table, rows] of Object.entries(tables)) {
    await db.insertInto(table).values(rows).execute();
  }
  const place = databaseUrl ? { databaseUrl } : { memory: sqlite.serialize() };
  await db.destroy();
  return place;
};
