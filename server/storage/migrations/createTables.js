import { sql } from 'kysely';

const LARGE_TABLE_ROWS = 1_000_000;

/** About how many different values a column has in a large shop. Any other is nearly unique. */
const DISTINCT_VALUES = {
  tenant: 1,
  state: 3,
  status: 4,
  kind: 3,
  type: 6,
  payType: 3,
  warehouseId: 3,
  fromWh: 5,
  toWh: 5,
  accountId: 5,
  sellerId: 10,
  supplierId: 100,
  span: 2,
  period: 1000,
  productId: 50_000,
  customerId: 50_000,
};

// Byte order on both databases, so that lists and prefix searches agree.
const TEXT_TYPES = { sqlite: 'text', postgres: 'text collate "C"' };

const columnList = names => sql.join(names.map(name => sql.id(name)));

const columnDefinitions = ({ text = [], integer = [] }, dialect) =>
  [
    ...text.map(column => [column, TEXT_TYPES[dialect]]),
    ...integer.map(column => [column, 'bigint']),
  ].map(([column, type]) => {
    const nullable = column.endsWith('?');
    return sql`${sql.id(column.replace('?', ''))} ${sql.raw(nullable ? type : `${type} not null`)}`;
  });

const createIndex = (db, table, name, { on, unique, where }) =>
  sql`create ${sql.raw(unique ? 'unique index' : 'index')} ${sql.id(name)}
    on ${sql.id(table)} (${columnList(on)}) ${sql.raw(where ? `where ${where}` : '')}`.execute(db);

// SQLite would otherwise take `tenant = ?` for a narrow filter and walk a whole company's rows.
// With no statistics, or with those of a sampled ANALYZE, finding one of 500,000 sales by its number
// takes 0.6 s or more, and not 1 ms. Fixed ones also give a new shop the plans that a large one has.
const describeToPlanner = async (db, table, index, columns) => {
  let rows = LARGE_TABLE_ROWS;
  const rowsPerPrefix = columns.map(column => {
    rows = Math.ceil(rows / (DISTINCT_VALUES[column] ?? LARGE_TABLE_ROWS));
    return rows;
  });
  const stat = [LARGE_TABLE_ROWS, ...rowsPerPrefix].join(' ');
  await sql`delete from sqlite_stat1 where idx = ${index}`.execute(db);
  await sql`insert into sqlite_stat1 values (${table}, ${index}, ${stat})`.execute(db);
};

const addIndexes = async (db, dialect, table, indexes) => {
  for (const index of indexes) {
    const name = [table, ...index.on].join('_');
    await createIndex(db, table, name, index);
    if (dialect === 'sqlite') await describeToPlanner(db, table, name, index.on);
  }
};

const createTable = async (db, dialect, table, definition) => {
  const { key, indexes = [], references = {}, check, wide } = definition;
  const isSqlite = dialect === 'sqlite';
  const parts = [...columnDefinitions(definition, dialect), sql`primary key (${columnList(key)})`];
  for (const [column, target] of Object.entries(references)) {
    const [parent, parentColumn] = target.split('.');
    parts.push(sql`foreign key (${columnList(['tenant', column])})
      references ${sql.id(parent)} (${columnList(['tenant', parentColumn])})`);
  }
  if (check) parts.push(sql.raw(`check (${check})`));
  const layout = sql.raw(isSqlite && !wide ? 'without rowid' : '');
  await sql`create table ${sql.id(table)} (${sql.join(parts)}) ${layout}`.execute(db);
  if (isSqlite)
    await describeToPlanner(db, table, wide ? `sqlite_autoindex_${table}_1` : table, key);
  await addIndexes(db, dialect, table, indexes);
};

const forEachTable = async (db, dialect, tables, change) => {
  // Makes the statistics table the first time, and loads it the second.
  const loadStatistics = () => dialect === 'sqlite' && sql`analyze sqlite_schema`.execute(db);
  await loadStatistics();
  for (const [table, definition] of Object.entries(tables)) {
    await change(db, dialect, table, definition);
  }
  await loadStatistics();
};

/**
 * Creates tables from `{ text, integer, key, indexes, references, check, wide }`. A `?` after a
 * column lets it be null. `references` are foreign keys within a company, such as
 * `{ sellerId: 'employees.id' }`. `wide` marks rows too long to be stored inside their key's own tree.
 */
export const createTables = (db, dialect, tables) => forEachTable(db, dialect, tables, createTable);

/** Adds indexes to tables that exist, from a list of `{ on, unique, where }` for each. */
export const createIndexes = (db, dialect, tables) => forEachTable(db, dialect, tables, addIndexes);
