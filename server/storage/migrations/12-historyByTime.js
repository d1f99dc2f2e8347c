import { sql } from 'kysely';

import { createIndexes } from './createTables.js';

const index = (...columns) => ({ on: ['tenant', ...columns] });

const REPLACED = [
  'cashOps_tenant_accountId_seq_n',
  'payments_tenant_refId_seq',
  'payments_tenant_kind_seq',
];

/** Lists money in order of time and not of arrival, and goods receipts by their warehouse. */
export const listHistoryByTime = async (db, dialect) => {
  const record = dialect === 'sqlite' ? sql`record` : sql`record::json`;
  await sql`alter table batches add column "warehouseId" text`.execute(db);
  await sql`update batches set "warehouseId" = ${record} ->> 'warehouseId'`.execute(db);
  for (const name of REPLACED) await db.schema.dropIndex(name).execute();
  await createIndexes(db, dialect, {
    cashOps: [index('accountId', 'at', 'seq', 'n')],
    payments: [index('refId', 'at', 'seq'), index('kind', 'at', 'seq')],
    batches: [index('warehouseId', 'seq')],
  });
};
