import { sql } from 'kysely';

/** Lets a product keep its last few prices, by which a sale that arrives late is judged. */
export const addEarlierPrices = db =>
  sql`alter table products add column "earlierPrices" text`.execute(db);
