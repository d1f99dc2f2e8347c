import { sql } from 'kysely';

import { createTables } from './createTables.js';

const LISTED = '"listedAt" is not null';

const APPROVALS = {
  text: ['id', 'subject', 'warehouseId?', 'record'],
  integer: ['tenant', 'listedAt?'],
  key: ['tenant', 'id'],
  indexes: [
    { on: ['tenant', 'listedAt'], where: LISTED },
    { on: ['tenant', 'subject'], where: LISTED },
    { on: ['tenant', 'id'], where: LISTED },
  ],
  wide: true,
};

/** Adds the requests to the owner, an owner's PIN, and each employee's wrong tries at it. */
export const addApprovals = async (db, dialect) => {
  await sql`alter table employees add column "pinHash" text`.execute(db);
  await sql`alter table employees add column "pinTries" bigint not null default 0`.execute(db);
  await sql`alter table employees add column "pinTriedAt" bigint not null default 0`.execute(db);
  await createTables(db, dialect, { approvals: APPROVALS });
};
