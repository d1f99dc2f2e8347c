import { sql } from 'kysely';

/** What a receipt adds: the shop's own words, and the list total of a line sold at another price. */
export const addReceiptFacts = async db => {
  await sql`alter table "saleLines" add column "listTotal" bigint`.execute(db);
  for (const column of ['receiptHeader', 'receiptFooter']) {
    await sql`alter table "companies" add column ${sql.id(column)} text`.execute(db);
  }
};
