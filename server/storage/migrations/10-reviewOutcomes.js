import { sql } from 'kysely';

import { createIndexes, createTables } from './createTables.js';

const NOTICES = {
  text: ['id', 'reviewId', 'employeeId', 'content'],
  integer: ['tenant'],
  key: ['tenant', 'id'],
  indexes: [{ on: ['tenant', 'reviewId'] }],
  references: { reviewId: 'reviews.id', employeeId: 'employees.id' },
  wide: true,
};

const RESOLVED = { on: ['tenant', 'seq', 'id'], where: 'resolution is not null' };

/** Adds a payment's excess, the words that name a review, and the notices to those who made the work. */
export const addReviewOutcomes = async (db, dialect) => {
  await sql`alter table payments add column excess bigint not null default 0`.execute(db);
  await sql`alter table reviews add column about text`.execute(db);
  await createTables(db, dialect, { notices: NOTICES });
  await createIndexes(db, dialect, { reviews: [RESOLVED] });
};
