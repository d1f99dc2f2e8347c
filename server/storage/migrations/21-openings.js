import { sql } from 'kysely';

import { createTables } from './createTables.js';

const OPENINGS = {
  text: ['id', 'kind', 'customerId', 'by', 'note?', 'reversal?'],
  integer: ['tenant', 'seq', 'at', 'amount', 'paid'],
  key: ['tenant', 'seq'],
  indexes: [{ on: ['tenant', 'id'], unique: true }, { on: ['tenant', 'customerId', 'seq'] }],
  references: { customerId: 'customers.id', by: 'employees.id' },
};

// SQLite cannot drop a column's `not null`, so there the column is replaced.
const ALLOW_NO_SALE = {
  postgres: [sql`alter table contracts alter column "saleId" drop not null`],
  sqlite: [
    sql`alter table contracts rename column "saleId" to "requiredSaleId"`,
    sql`alter table contracts add column "saleId" text`,
    sql`update contracts set "saleId" = "requiredSaleId"`,
    sql`alter table contracts drop column "requiredSaleId"`,
  ],
};

/** Adds debts and contracts that no sale made. */
export const addOpenings = async (db, dialect) => {
  await createTables(db, dialect, { openings: OPENINGS });
  for (const statement of ALLOW_NO_SALE[dialect]) await statement.execute(db);
};
