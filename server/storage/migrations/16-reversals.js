import { sql } from 'kysely';

import { createIndexes } from './createTables.js';

const NEW_COLUMNS = [
  ['payments', 'reversal', 'text'],
  ['payments', 'refunded', 'bigint not null default 0'],
  ['payments', 'refundedUzs', 'bigint not null default 0'],
  ['payments', 'loggedAt', 'bigint not null default 0'],
  ['cashOps', 'reversal', 'text'],
  ['batches', 'reversal', 'text'],
  ['batches', 'earlier', 'text'],
];

/** Lets entries be reversed and repayments be handed back in part, and finds payments by arrival. */
export const addReversals = async (db, dialect) => {
  for (const [table, column, type] of NEW_COLUMNS) {
    await db.schema.alterTable(table).addColumn(column, sql.raw(type)).execute();
  }
  await sql`update payments set "loggedAt" = coalesce(
    (select "loggedAt" from commands where tenant = payments.tenant and seq = payments.seq), at)
  `.execute(db);
  await createIndexes(db, dialect, { payments: [{ on: ['tenant', 'refId', 'loggedAt', 'seq'] }] });
};
