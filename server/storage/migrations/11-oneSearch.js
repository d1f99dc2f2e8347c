import { sql } from 'kysely';

import { createTables } from './createTables.js';

const TABLES = {
  saleCodes: {
    text: ['tail', 'head'],
    integer: ['tenant', 'number'],
    key: ['tenant', 'tail', 'head', 'number'],
  },
};

const TAIL_OF_KEY = { sqlite: sql`substr(key, -4)`, postgres: sql`right(key, 4)` };

/** Files the codes of sales and units under their last four characters, and drops customers' terms. */
export const searchByTails = async (db, dialect) => {
  const tail = TAIL_OF_KEY[dialect];
  for (const table of ['customerTerms', 'contractTerms'])
    await db.schema.dropTable(table).execute();
  // `pg_restore --clean` of an older dump leaves the tables that the dump does not know.
  await db.schema.dropTable('saleCodes').ifExists().execute();
  await createTables(db, dialect, TABLES);
  await sql`insert into "saleCodes" (tenant, tail, head, number)
    select tenant, ${tail}, substr(key, 1, length(key) - length(${tail})), number
    from "saleKeys" order by 1, 2, 3, 4`.execute(db);
  await db.schema.dropTable('saleKeys').execute();
  await sql`create index "serialCodes_tenant_tail" on "serialCodes" (tenant, (${tail}))`.execute(
    db
  );
};
