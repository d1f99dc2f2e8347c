import { answerOf } from '../../server/commands/commandLog.js';
import { findSale } from '../../server/sales/saleRows.js';
import { connectPostgres } from '../../server/storage/postgres.js';
import { connectSqliteMemory } from '../../server/storage/sqlite.js';

/**
 * Stores an older release's rows in a scratch place, after the `steps` that make its tables. Gives
 * the place to open.
 */
export const storeTables = async ({ databaseUrl }, steps, tables) => {
  const { db, dialect, sqlite } = databaseUrl
    ? connectPostgres(databaseUrl)
    : connectSqliteMemory();
  for (const step of steps) await step(db, dialect);
  for (const [table, rows] of Object.entries(tables)) {
    await db.insertInto(table).values(rows).execute();
  }
  const place = databaseUrl ? { databaseUrl } : { memory: sqlite.serialize() };
  await db.destroy();
  return place;
};

/** Made afresh from the other tables. */
const DERIVED = /^(schemaVersion|sale(Totals|Sums|Keys)|customerWords|(customer|contract)Terms)$/;

const coversOf = async (tables, refId) => {
  const rows = await tables.findAll('movements', 'refId', [refId]);
  const lent = rows.filter(({ cause, qtyDelta }) => cause === 'cover' && qtyDelta > 0);
  return JSON.stringify(
    lent.map(({ productId, qtyDelta }) => ({ productId, qty: qtyDelta / 1000 }))
  );
};

/** A row as an older release stored it, from what has become of it. */
const AS_STORED = {
  sales: async (tables, row) => ({
    ...row,
    covers: await coversOf(tables, row.id),
    record: await findSale(tables, row.id),
  }),
  commands: async (tables, row) => ({ ...row, answer: JSON.parse(await answerOf(tables, row)) }),
};

const PARSED = {
  sales: row => ({ ...row, record: JSON.parse(row.record) }),
  commands: row => ({ ...row, answer: JSON.parse(row.answer) }),
};

/** Expects an updated database to have all that an older release's `tables` had. */
export const expectNothingLost = async ({ committed }, tables) => {
  for (const [table, stored] of Object.entries(tables)) {
    if (DERIVED.test(table)) continue;
    const rows = [];
    for (const row of await committed.db.selectFrom(table).selectAll().execute()) {
      rows.push((await AS_STORED[table]?.(committed.of(row.tenant), row)) ?? row);
    }
    const expected = stored.map(row => expect.objectContaining(PARSED[table]?.(row) ?? row));
    expect(rows).toEqual(expect.arrayContaining(expected));
  }
};
