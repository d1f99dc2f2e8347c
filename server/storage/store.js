import { CompiledQuery, sql } from 'kysely';

class Slot {
  constructor(name, row) {
    this.name = name;
    this.row = row;
  }
}

const slotsOfRow = row => new Proxy({}, { get: (_, name) => sql.val(new Slot(name, row)) });

// Short enough for the SQLite connection to keep the statement prepared.
const MOST_ROWS_A_STATEMENT = 32;

/**
 * A query that is compiled once for each dialect. `build(db, $)` writes `$.name` where a value
 * goes, and `store.run(query, { name })` supplies it. `$.tenant` is always supplied.
 * For `store.runForRows`, `build(db, ...rows)` gets a `$` for each row of the statement.
 */
export const precompiled = build => ({ build, compiled: {} });

/** A `limit` for `query.$call`, written into the SQL: SQLite plans again whenever one is bound. */
export const atMost = count => query => query.limit(sql.lit(count));

const rowQueries = { next: new Map() };

// A tree with a branch for each word of a signature, as joining them on every call is slow.
const rowQuery = (signature, build) => {
  let branch = rowQueries;
  for (const word of signature) {
    if (!branch.next.has(word)) branch.next.set(word, { next: new Map(), query: null });
    branch = branch.next.get(word);
  }
  branch.query ??= precompiled(build);
  return branch.query;
};

const slotsFor = (row, $) => Object.fromEntries(Object.keys(row).map(name => [name, $[name]]));

const matching = (key, $) => eb => eb.and({ tenant: $.tenant, ...slotsFor(key, $) });

const insertQuery = (table, row) =>
  rowQuery(['insert', table, ...Object.keys(row)], (db, ...rows) =>
    db.insertInto(table).values(rows.map($ => ({ ...slotsFor(row, $), tenant: $.tenant })))
  );

const statement = text => precompiled(() => ({ compile: () => CompiledQuery.raw(text) }));

const SAVEPOINT = statement('savepoint attempt');
const ROLL_BACK = statement('rollback to savepoint attempt');
const RELEASE = statement('release savepoint attempt');

/** The function that gives the rows of a compiled query with some parameters, through Kysely. */
export const executorOf = db => async (query, parameters) =>
  (await db.executeQuery({ ...query, parameters })).rows;

/** One company's rows, inside one transaction. No method here reaches another company's. */
export class TenantStore {
  constructor(db, dialect, tenant, execute = executorOf(db)) {
    this.db = db;
    this.dialect = dialect;
    this.tenant = tenant;
    this.execute = execute;
  }

  /** The same transaction, for another company. */
  of(tenant) {
    return new TenantStore(this.db, this.dialect, tenant, this.execute);
  }

  /** The rows of a `precompiled` query. */
  async run(query, values = {}) {
    return this.#execute(query, [values]);
  }

  /** Runs a `precompiled` query over any number of rows, many to a statement. */
  async runForRows(query, rows) {
    // Sizes are powers of two, so that a query has few forms to compile and keep.
    let done = 0;
    for (let size = MOST_ROWS_A_STATEMENT; done < rows.length; size /= 2) {
      for (; done + size <= rows.length; done += size) {
        await this.#execute(query, rows.slice(done, done + size));
      }
    }
  }

  #execute({ build, compiled }, rows) {
    const bySize = (compiled[this.dialect] ??= {});
    bySize[rows.length] ??= build(this.db, ...rows.map((_, row) => slotsOfRow(row))).compile();
    const query = bySize[rows.length];
    const parameters = query.parameters.map(slot => {
      if (!(slot instanceof Slot)) return slot;
      return slot.name === 'tenant' ? this.tenant : (rows[slot.row][slot.name] ?? null);
    });
    return this.execute(query, parameters);
  }

  /** A query builder over this company's rows of a table. */
  from(table) {
    return this.db.selectFrom(table).where(`${table}.tenant`, '=', this.tenant);
  }

  async find(table, key) {
    const query = rowQuery(['find', table, ...Object.keys(key)], (db, $) =>
      db.selectFrom(table).selectAll().where(matching(key, $)).$call(atMost(1))
    );
    return (await this.run(query, key))[0];
  }

  /** The rows whose `column` has one of these values. */
  async findAll(table, column, values) {
    if (values.length === 0) return [];
    return this.from(table).selectAll().where(column, 'in', values).execute();
  }

  /** The next of a table's gapless numbers. The company's lock makes it safe. */
  async nextNumber(table) {
    const query = rowQuery(['last', table], (db, $) =>
      db.selectFrom(table).select(db.fn.max('number').as('last')).where(matching({}, $))
    );
    return ((await this.run(query))[0].last ?? 0) + 1;
  }

  insert(table, row) {
    return this.run(insertQuery(table, row), row);
  }

  /** Inserts rows that all have the same columns. */
  async insertAll(table, rows) {
    if (rows.length > 0) await this.runForRows(insertQuery(table, rows[0]), rows);
  }

  /** Sets `changes`, which name none of the columns in `key`. */
  update(table, key, changes) {
    const signature = ['update', table, ...Object.keys(key), '=', ...Object.keys(changes)];
    const query = rowQuery(signature, (db, $) =>
      db.updateTable(table).set(slotsFor(changes, $)).where(matching(key, $))
    );
    return this.run(query, { ...changes, ...key });
  }

  async updateAll(table, column, values, changes) {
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
    const query = rowQuery(['remove', table, ...Object.keys(key)], (db, $) =>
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
