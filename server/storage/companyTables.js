import { sql } from 'kysely';

// Compiling each statement afresh makes a sale cost 1.6 times as much (1.9 with 16 tills), so the
// statements of a write are compiled once, with slots for their values.

class Slot {
  constructor(name, row) {
    this.name = name;
    this.row = row;
  }
}

const slotsOfRow = row => new Proxy({}, { get: (_, name) => sql.val(new Slot(name, row)) });

// A statement is a round trip to PostgreSQL, while every till waits. SQLite gains nothing from
// longer ones. Only the short ones stay compiled, as each length is a statement of its own.
const MOST_ROWS_A_STATEMENT = { sqlite: 32, postgres: 2000 };
const MOST_ROWS_KEPT_COMPILED = 32;

/**
 * A query that is compiled once for each dialect. `build(db, $)` writes `$.name` where a value
 * goes, and `tables.run(query, { name })` supplies it. `$.tenant` is always supplied.
 * For `tables.runForRows`, `build(db, ...rows)` gets a `$` for each row of the statement.
 */
export const precompiled = build => ({ build, compiled: { sqlite: [], postgres: [] } });

const withList =
  build =>
  (db, ...rows) =>
    build(
      db,
      rows[0],
      rows.map($ => $.listed)
    );

/** A `precompiled` query for `tables.runForList`. `build(db, $, list)` gets the list for an `in`. */
export const precompiledForList = build => precompiled(withList(build));

/** A `limit` for `query.$call`, written into the SQL: SQLite plans again whenever one is bound. */
export const atMost = count => query => query.limit(sql.lit(count));

const queriesByName = new Map();

const memoized = (name, build) => {
  if (!queriesByName.has(name)) queriesByName.set(name, precompiled(build));
  return queriesByName.get(name);
};

const slotsFor = (row, $) => Object.fromEntries(Object.keys(row).map(name => [name, $[name]]));

const matching = (key, $) => eb => eb.and({ tenant: $.tenant, ...slotsFor(key, $) });

const insertQuery = (table, row) =>
  memoized(`insert ${table} ${Object.keys(row)}`, (db, ...rows) =>
    db.insertInto(table).values(rows.map($ => ({ ...slotsFor(row, $), tenant: $.tenant })))
  );

const statement = text => precompiled(db => ({ compile: () => sql.raw(text).compile(db) }));

const SAVEPOINT = statement('savepoint attempt');
const ROLL_BACK = statement('rollback to savepoint attempt');
const RELEASE = statement('release savepoint attempt');

/** With no type checker, a misspelt field would otherwise be stored as NULL, or not at all. */
const valueIn = (row, name) => {
  if (row[name] === undefined) throw new TypeError(`${name} is undefined: write null for no value`);
  return row[name];
};

const checkChanges = (keyColumns, changes) => {
  for (const name of Object.keys(changes)) {
    if (name === 'tenant' || keyColumns.includes(name)) {
      throw new TypeError(`${name} finds the rows, so it cannot be among their changes`);
    }
    valueIn(changes, name);
  }
};

/** One company's rows, inside one transaction. No method here reaches another company's. */
export class CompanyTables {
  #connection;

  constructor(db, connection, tenant) {
    this.db = db;
    this.dialect = connection.dialect;
    this.tenant = tenant;
    this.#connection = connection;
  }

  /** The same transaction, for another company. */
  of(tenant) {
    return new CompanyTables(this.db, this.#connection, tenant);
  }

  /** The rows of a `precompiled` query. */
  run(query, values = {}) {
    return this.#execute(query, [values]);
  }

  /** Runs a `precompiled` query over any number of rows, many to a statement. Gives what it read. */
  async runForRows(query, rows) {
    const most = MOST_ROWS_A_STATEMENT[this.dialect];
    if (rows.length <= most) return rows.length > 0 ? this.#execute(query, rows) : [];
    const results = [];
    for (let done = 0; done < rows.length; done += most) {
      results.push(...(await this.#execute(query, rows.slice(done, done + most))));
    }
    return results;
  }

  /** Runs a `precompiledForList` query, with any other `values`. Gives what it read. */
  runForList(query, list, values) {
    return this.runForRows(
      query,
      [...new Set(list)].map(listed => ({ listed, ...values }))
    );
  }

  async #execute({ build, compiled }, rows) {
    const bySize = compiled[this.dialect];
    const query =
      bySize[rows.length] ?? build(this.db, ...rows.map((_, row) => slotsOfRow(row))).compile();
    if (rows.length <= MOST_ROWS_KEPT_COMPILED) bySize[rows.length] = query;
    const parameters = query.parameters.map(slot => {
      if (!(slot instanceof Slot)) return slot;
      return slot.name === 'tenant' ? this.tenant : valueIn(rows[slot.row], slot.name);
    });
    const { runInTransaction } = this.#connection;
    if (runInTransaction && this.db.isTransaction) return runInTransaction(query.sql, parameters);
    return (await this.db.executeQuery({ ...query, parameters })).rows;
  }

  /** A query builder over this company's rows of a table. */
  from(table) {
    return this.db.selectFrom(table).where(`${table}.tenant`, '=', this.tenant);
  }

  async find(table, key) {
    const query = memoized(`find ${table} ${Object.keys(key)}`, (db, $) =>
      db.selectFrom(table).selectAll().where(matching(key, $)).$call(atMost(1))
    );
    return (await this.run(query, key))[0];
  }

  /** The rows whose `column` has one of these values. */
  findAll(table, column, values) {
    const query = memoized(
      `findAll ${table} ${column}`,
      withList((db, $, list) =>
        db.selectFrom(table).selectAll().where(matching({}, $)).where(column, 'in', list)
      )
    );
    return this.runForList(query, values);
  }

  /** The rows that `findAll` gives, by a `column` that is unique. */
  async findByKey(table, column, values) {
    return new Map((await this.findAll(table, column, values)).map(row => [row[column], row]));
  }

  /** The next of a table's gapless numbers. The company's lock makes it safe. */
  async nextNumber(table) {
    const query = memoized(`last ${table}`, (db, $) =>
      db.selectFrom(table).select(db.fn.max('number').as('last')).where(matching({}, $))
    );
    return ((await this.run(query))[0].last ?? 0) + 1;
  }

  insert(table, row) {
    return this.run(insertQuery(table, row), row);
  }

  /** Inserts rows, each of which has every column that any of them has. */
  insertAll(table, rows) {
    const columns = {};
    for (const row of rows) Object.assign(columns, row);
    return this.runForRows(insertQuery(table, columns), rows);
  }

  /** Sets `changes`, which name none of the columns in `key`. */
  async update(table, key, changes) {
    checkChanges(Object.keys(key), changes);
    const name = `update ${table} ${Object.keys(key)} set ${Object.keys(changes)}`;
    const query = memoized(name, (db, $) =>
      db.updateTable(table).set(slotsFor(changes, $)).where(matching(key, $))
    );
    return this.run(query, { ...changes, ...key });
  }

  async updateAll(table, column, values, changes) {
    checkChanges([column], changes);
    if (values.length === 0) return;
    const rows = this.db.updateTable(table).where('tenant', '=', this.tenant);
    await rows.where(column, 'in', values).set(changes).execute();
  }

  async removeAll(table, column, values) {
    if (values.length === 0) return;
    const rows = this.db.deleteFrom(table).where('tenant', '=', this.tenant);
    await rows.where(column, 'in', values).execute();
  }

  remove(table, key) {
    const query = memoized(`remove ${table} ${Object.keys(key)}`, (db, $) =>
      db.deleteFrom(table).where(matching(key, $))
    );
    return this.run(query, key);
  }

  /**
   * Runs `work`, and gives `{ value }`, or `{ error }` with its writes undone. It rejects only when
   * the whole transaction is lost, as after a full disk.
   */
  async attempt(work) {
    await this.run(SAVEPOINT);
    let outcome;
    try {
      outcome = { value: await work() };
    } catch (error) {
      outcome = { error };
      await this.run(ROLL_BACK).catch(() => Promise.reject(error));
    }
    await this.run(RELEASE);
    return outcome;
  }
}

/** Joins the same company's row of `table` whose id is in `column`, for `query.$call`. */
export const joinById = (table, column) => query =>
  query.leftJoin(table, join =>
    join
      .onRef(`${table}.tenant`, '=', `${column.split('.')[0]}.tenant`)
      .onRef(`${table}.id`, '=', column)
  );

/** Keeps the rows that equal each value that is given, for `query.$call`. */
export const whereGiven = values => query =>
  Object.entries(values)
    .filter(([, value]) => value !== undefined)
    .reduce((narrowed, [column, value]) => narrowed.where(column, '=', value), query);

/** A list of values for `in`. It is bound as one value, so it may be empty or of any length. */
export const listOf = ({ dialect }, values, type = 'text') =>
  dialect === 'sqlite'
    ? sql`(select value from json_each(${JSON.stringify(values)}) as listed)`
    : sql`(select unnest(${values}::${sql.raw(type)}[]))`;
