import { sql } from 'kysely';

import { serialKey } from '../../domain/codes.js';
import { TAIL_LENGTH, codeSearch, numberIn, tailOf } from '../../domain/search/numbers.js';
import { printedKeysOf } from '../../domain/search/records.js';
import { listOf, precompiled } from '../storage/companyTables.js';

// `saleCodes` has a row for each code on a sale's receipt. The code is split into its last characters,
// `tail`, and the rest, `head`, so that one row serves a search for the whole and for its end.

const addRows = precompiled((db, ...rows) =>
  db
    .insertInto('saleCodes')
    .values(rows.map(({ tenant, tail, head, number }) => ({ tenant, tail, head, number })))
    .onConflict(conflict => conflict.doNothing())
);

const split = key => ({ tail: tailOf(key), head: key.slice(0, -tailOf(key).length) });

/** Makes a sale findable by its reference and serials, in place of those that it had `before`. */
export const indexSale = async (tables, sale, before) => {
  const toRow = key => ({ ...split(key), number: sale.number });
  const keys = printedKeysOf(sale);
  for (const key of before ? printedKeysOf(before) : []) {
    if (!keys.includes(key)) await tables.remove('saleCodes', toRow(key));
  }
  await tables.runForRows(addRows, keys.map(toRow));
};

const lastOf = (tables, text, length) =>
  tables.dialect === 'sqlite'
    ? sql`substr(${text}, ${sql.lit(-length)})`
    : sql`right(${text}, ${sql.lit(length)})`;

/** `codeSearch`'s rule as a condition on a `key`, which seeks the index of its `tail`. */
const matching =
  (tables, { wholes, endings }, key, tail) =>
  eb =>
    eb.and([
      eb(tail, 'in', wholes.map(tailOf)),
      eb.or([
        eb(key, 'in', wholes),
        ...endings.map(ending => eb(lastOf(tables, key, Array.from(ending).length), '=', ending)),
      ]),
    ]);

/** The key that a unit's sales get when the code on their receipts stops being its first. */
const unitKey = id => `unit ${id}`;

/**
 * The numbers of the sales of some units, given as `{ id, code }`. Each step is a query of its own,
 * as nested they can take PostgreSQL seconds until it has statistics.
 */
export const salesOfUnits = async (tables, units) => {
  const keys = units.flatMap(({ id, code }) => [serialKey(code), unitKey(id)]);
  const candidates = await tables
    .from('saleCodes')
    .select('number')
    .where('tail', 'in', listOf(tables, keys.map(tailOf)))
    .where(sql`head || tail`, 'in', listOf(tables, keys))
    .execute();
  const numbers = candidates.map(row => row.number);
  const ids = units.map(({ id }) => id);
  const lines = await tables
    .from('saleLines')
    .select('saleNumber')
    .where('saleNumber', 'in', listOf(tables, numbers, 'bigint'))
    .where('serialId', 'in', listOf(tables, ids))
    .execute();
  return [...new Set(lines.map(line => line.saleNumber))];
};

/** Keeps a unit's sales findable by its codes. Call it with the unit as it was before they changed. */
export const reindexSalesOfUnit = async (tables, unit) => {
  for (const number of await salesOfUnits(tables, [unit])) {
    await tables.run(addRows, { ...split(unitKey(unit.id)), number });
  }
};

const unitsFound = async (tables, search) => {
  const key = sql.ref('key');
  const ids = tables
    .from('serialCodes')
    .select('serialId')
    .where(matching(tables, search, key, lastOf(tables, key, TAIL_LENGTH)));
  const units = tables.from('serials').select(['id', 'codes']).where('removed', '=', 0);
  const rows = await units.where('id', 'in', ids).execute();
  return rows.map(({ id, codes }) => ({ id, code: JSON.parse(codes)[0] }));
};

/** A subquery of the numbers of the sales that `saleMatcher` finds other than by a phone. */
export const numbersNamedBy = async ({ tables }, text) => {
  const [number, search] = [numberIn(text), codeSearch(text)];
  const units = await unitsFound(tables, search);
  const ofUnits = units.length > 0 ? await salesOfUnits(tables, units) : [];
  const sales = tables.from('sales').select('number');
  return tables
    .from('saleCodes')
    .select('number')
    .where(matching(tables, search, sql`head || tail`, sql.ref('tail')))
    .$if(ofUnits.length > 0, found =>
      found.unionAll(sales.where('number', 'in', listOf(tables, ofUnits, 'bigint')))
    )
    .$if(number !== null, found => found.unionAll(sales.where('number', '=', number)));
};
