import { sql } from 'kysely';

/** Lets a till list warehouses and accounts oldest first. Those that exist come first, by their ids. */
export const addCreatedOrder = async db => {
  for (const table of ['warehouses', 'accounts']) {
    await sql`alter table ${sql.id(table)}
      add column "createdOrder" bigint not null default 0`.execute(db);
  }
};
