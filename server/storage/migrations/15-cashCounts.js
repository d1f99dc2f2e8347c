import { sql } from 'kysely';

import { createIndexes } from './createTables.js';

/** Lets accounts be counted as shelves are. No balance changes. */
export const addCashCounts = async (db, dialect) => {
  await sql`alter table accounts add column "countedAt" bigint`.execute(db);
  await sql`alter table "cashOps" add column "datedAt" bigint`.execute(db);
  await sql`alter table "cashOps" add column "datedSeq" bigint`.execute(db);
  await createIndexes(db, dialect, {
    counts: [{ on: ['tenant', 'id'] }],
    cashOps: [{ on: ['tenant', 'accountId', 'datedAt'], where: '"datedAt" is not null' }],
  });
};
