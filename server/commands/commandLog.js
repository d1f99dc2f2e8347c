import { hash, randomInt } from 'node:crypto';

import { atMost, precompiled } from '../storage/store.js';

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
export const readLogHead = async store => (await store.run(selectHead))[0];

/**
 * Logs a command. The row answers its repeats, and tells the feed which records changed. `mark` is
 * random, so that a row written after a restore is not taken for the lost one in its place.
 */
export const appendToLog = (store, { touched, ...entry }) =>
  store.insert('commands', {
    mark: randomInt(MARK_RANGE),
    touched: JSON.stringify([...touched]),
    ...entry,
  });

/** How the log names a record that a command changed. */
export const touchKey = (type, id) => `${type}/${id}`;

/** The `{ type, id }` of each record that a log row changed. */
export const touchedBy = row =>
  JSON.parse(row.touched).map(key => {
    const [type, id] = key.split('/');
    return { type, id };
  });
