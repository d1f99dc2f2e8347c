import { sql } from 'kysely';

import { createTables } from './createTables.js';

const TABLES = {
  moreBarcodes: { text: ['key', 'productId'], integer: ['tenant'], key: ['tenant', 'key'] },
};

/** Lets a product be a service or have more barcodes, and a sold line keep all its unit's codes. */
export const addServicesAndBarcodes = async (db, dialect) => {
  await sql`alter table products add column service bigint not null default 0`.execute(db);
  await sql`alter table products add column "moreBarcodes" text`.execute(db);
  await sql`alter table "saleLines" add column service bigint not null default 0`.execute(db);
  await sql`alter table "saleLines" add column "moreSerialCodes" text`.execute(db);
  // `pg_restore --clean` of an older dump leaves the tables that the dump does not know.
  await db.schema.dropTable('moreBarcodes').ifExists().execute();
  await createTables(db, dialect, TABLES);
};
