import { RuleError, notFound } from '../../domain/errors.js';

const OTHER_TABLES = { batch: 'batches', cashCount: 'counts' };

/** The table of a type of record: `products` for `product`. */
export const tableOf = type => OTHER_TABLES[type] ?? `${type}s`;

/** A value that must be unique and is taken. */
export const duplicate = (field, message, details) =>
  new RuleError('duplicate', message, { field, ...details });

export const idTaken = (type, field = 'id') =>
  duplicate(field, `There is already a ${type} with this id`);

export const inUse = (message, details) => new RuleError('in_use', message, details);

/** The company's row with this id. Throws `not_found` when there is none, or only a tombstone. */
export const findRow = async (tables, type, id, details) => {
  const row = await tables.find(tableOf(type), { id });
  if (!row || row.removed) throw notFound(type, details);
  return row;
};

/** The id for a new record: the one that the request brought, if it is free, or else a new one. */
export const claimId = async ({ tables, newId }, type, id, field = 'id') => {
  if (!id) return newId(type);
  if (await tables.find(tableOf(type), { id })) throw idTaken(type, field);
  return id;
};
