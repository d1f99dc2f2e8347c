import { sql } from 'kysely';

import { createIndexes, createTables } from './createTables.js';
import { insertRows, readInBatches } from './rows.js';

const COUNTS = {
  text: ['id', 'subject', 'by', 'note?'],
  integer: ['tenant', 'at', 'seq', 'sinceSeq', 'counted', 'difference', 'firstDifference'],
  key: ['tenant', 'subject', 'at', 'seq'],
  references: { by: 'employees.id' },
};

const NEW_COLUMNS = [
  ['movements', 'cause', 'text'],
  ['movements', 'datedAt', 'bigint'],
  ['movements', 'datedSeq', 'bigint'],
  ['stock', 'countedAt', 'bigint'],
  ['serials', 'placedAt', 'bigint not null default 0'],
  ['sales', 'arrivedAt', 'bigint'],
];

const COVERS = { on: ['tenant', 'productId', 'warehouseId', 'cause'], where: `cause = 'cover'` };

const thousandths = qty => Math.round(qty * 1000);

/** An adjustment that found no difference left no movement, so the log's answers are read. */
const addPastCounts = async (db, tenant) => {
  const logged = db
    .selectFrom('commands')
    .select(['seq', 'loggedAt', 'by', 'answer'])
    .where('tenant', '=', tenant)
    .where('answer', 'like', '{"id":%,"qtyDelta":%');
  const countedAt = new Map();
  for await (const commands of readInBatches(logged, 'seq')) {
    const counts = [];
    for (const { seq, loggedAt, by, answer } of commands) {
      const { id, productId, warehouseId, qty, qtyDelta, reason } = JSON.parse(answer);
      if (qtyDelta === undefined) continue;
      const subject = `${productId}:${warehouseId}`;
      const at = Math.max(loggedAt, countedAt.get(subject) ?? 0);
      countedAt.set(subject, at);
      const [counted, difference] = [qty, qtyDelta].map(thousandths);
      const figures = { counted, difference, firstDifference: difference };
      counts.push({
        tenant,
        id,
        subject,
        at,
        seq,
        sinceSeq: seq - 1,
        by,
        note: reason,
        ...figures,
      });

      await db
        .updateTable('movements')
        .set({ cause: 'count' })
        .where(eb => eb.and({ tenant, seq }))
        .execute();
      await db
        .insertInto('stock')
        .values({ tenant, productId, warehouseId, qty: 0, countedAt: at })
        .onConflict(conflict =>
          conflict.columns(['tenant', 'productId', 'warehouseId']).doUpdateSet({ countedAt: at })
        )
        .execute();
    }
    await insertRows(db, 'counts', counts);
  }
};

/** An adjustment that names a sale is its cover. It is dated by its arrival, as the stock took it. */
const markPastCovers = db =>
  sql`update movements set cause = 'cover', "datedSeq" = seq, "datedAt" = (
      select "loggedAt" from commands where tenant = movements.tenant and seq = movements.seq)
    where type <> 'sale' and type = 'adjust'
      and exists (select 1 from sales where tenant = movements.tenant and id = movements."refId")
  `.execute(db);

/** Keeps each stock adjustment as a count, and dates movements and units. No stock changes. */
export const addCounts = async (db, dialect) => {
  await createTables(db, dialect, { counts: COUNTS });
  for (const [table, column, type] of NEW_COLUMNS) {
    await sql`alter table ${sql.id(table)} add column ${sql.id(column)} ${sql.raw(type)}`.execute(
      db
    );
  }
  for (const { tenant } of await db.selectFrom('companies').select('tenant').execute()) {
    await addPastCounts(db, tenant);
  }
  await markPastCovers(db);
  await createIndexes(db, dialect, { movements: [COVERS] });
};
