import { hash, randomInt } from 'node:crypto';

import { saleRows, toSales } from '../sales/saleRows.js';
import { atMost, precompiled } from '../storage/companyTables.js';

const MARK_RANGE = 2 ** 47;

const selectHead = precompiled((db, $) =>
  db
    .selectFrom('commands')
    .select(['seq', 'mark'])
    .where('tenant', '=', $.tenant)
    .orderBy('seq', 'desc')
    .$call(atMost(1))
);

const DELIVERY_FIELDS = new Set(['queued', 'at', 'madeBy']);

const canonical = value => {
  if (Array.isArray(value)) return value.map(canonical);
  if (value === null || typeof value !== 'object') return value;
  const names = Object.keys(value).filter(
    name => value[name] !== undefined && !DELIVERY_FIELDS.has(name)
  );
  return { fields: names.sort().map(name => [name, canonical(value[name])]) };
};

/** What a repeat must match: the route and the content, however and by whom it is delivered. */
export const fingerprintOf = (route, id, body) =>
  hash('sha256', JSON.stringify([route.name, id, canonical(body)]), 'base64url');

/** The company's latest log row, as `{ seq, mark }`. Creating a company writes its first. */
export const readLogHead = async tables => (await tables.run(selectHead))[0];

/** How the log names a record that a command changed. */
export const touchKey = (type, id) => `${type}/${id}`;

/**
 * Logs a command, with the `record` that it answered. The row answers its repeats, and tells the
 * feed which records changed. `mark` is random, so that a row written after a restore is not taken
 * for the lost one in its place. A new sale is named and not copied, until it changes.
 */
export const appendToLog = (tables, { touched, record, ...entry }) => {
  const isOwnSale = record?.clientId === entry.clientId && touched.has(touchKey('sale', record.id));
  return tables.insert('commands', {
    mark: randomInt(MARK_RANGE),
    touched: JSON.stringify([...touched]),
    answer: isOwnSale ? null : JSON.stringify(record),
    saleNumber: isOwnSale ? record.number : null,
    ...entry,
  });
};

/** The JSON that a logged command was first answered with. */
export const answerOf = async (tables, { answer, saleNumber }) => {
  if (answer !== null) return answer;
  const rows = await saleRows(tables).where('number', '=', saleNumber).execute();
  return JSON.stringify((await toSales(tables, rows))[0]);
};

/** The `{ type, id }` of each record that a log row changed. */
export const touchedBy = row =>
  JSON.parse(row.touched).map(key => {
    const [type, id] = key.split('/');
    return { type, id };
  });
