const MAX_CACHED_STATEMENTS = 500;
const MAX_CACHED_SQL_LENGTH = 4000;
const CHANGES_COLUMNS = /^(alter|drop) table/;

const toRow = (names, values) => {
  const row = {};
  for (let at = 0; at < names.length; at += 1) row[names[at]] = values[at];
  return row;
};

const prepare = (sqlite, text) => {
  const statement = sqlite.prepare(text);
  if (!statement.reader) {
    return { reader: false, run: values => statement.run(values) };
  }
  // Rows are read as arrays: the driver's own objects are slower both to make and to use.
  const names = statement
    .raw()
    .columns()
    .map(({ name }) => name);
  const all = values => statement.all(values).map(row => toRow(names, row));
  return { reader: true, all };
};

/** A better-sqlite3 database as Kysely takes one, which keeps its statements prepared. */
export const withStatementCache = sqlite => {
  const statements = new Map();
  return {
    close: () => sqlite.close(),
    prepare: text => {
      if (!statements.has(text)) {
        // A kept statement has the names of the columns that its tables had when it was prepared.
        if (CHANGES_COLUMNS.test(text)) statements.clear();
        if (text.length > MAX_CACHED_SQL_LENGTH) return prepare(sqlite, text);
        if (statements.size >= MAX_CACHED_STATEMENTS) statements.clear();
        statements.set(text, prepare(sqlite, text));
      }
      return statements.get(text);
    },
  };
};
