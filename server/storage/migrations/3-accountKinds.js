import { sql } from 'kysely';

/**
 * Gives accounts a kind, a warehouse and a holder. A name says nothing sure about them, so each
 * account becomes a drawer of no warehouse, which is not `sorted` until the owner names its kind.
 */
export const addAccountKinds = async (db, dialect) => {
  const text = dialect === 'postgres' ? 'text collate "C"' : 'text';
  const columns = {
    kind: `${text} not null default 'drawer'`,
    warehouseId: text,
    holderId: text,
    sorted: 'bigint not null default 0',
  };
  for (const [column, type] of Object.entries(columns)) {
    await sql`alter table accounts add column ${sql.id(column)} ${sql.raw(type)}`.execute(db);
  }
};
