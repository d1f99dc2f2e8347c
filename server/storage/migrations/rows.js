import { sql } from 'kysely';

// With up to 30 columns, this stays under SQLite's limit of 32,766 values in a statement.
const ROWS_AT_ONCE = 1000;

const TASHKENT_OFFSET_MS = 5 * 60 * 60 * 1000;

/** The shop's calendar date at an instant. */
export const businessDay = instant =>
  new Date(new Date(instant).getTime() + TASHKENT_OFFSET_MS).toISOString().slice(0, 10);

/** Inserts any number of rows. */
export const insertRows = async (db, table, rows) => {
  for (let first = 0; first < rows.length; first += ROWS_AT_ONCE) {
    await db
      .insertInto(table)
      .values(rows.slice(first, first + ROWS_AT_ONCE))
      .execute();
  }
};

/** A query's rows, a batch at a time, in the order of a `column` of unique positive numbers. */
export async function* readInBatches(query, column) {
  const batchAfter = last =>
    query.where(column, '>', last).orderBy(column).limit(sql.lit(ROWS_AT_ONCE)).execute();
  let rows = await batchAfter(0);
  while (rows.length > 0) {
    yield rows;
    rows = await batchAfter(rows.at(-1)[column]);
  }
}
