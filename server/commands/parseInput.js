import { invalidField, notFound } from '../../domain/errors.js';
import { uuid } from '../../domain/schemas/fields.js';

const describe = issue =>
  issue.code === 'invalid_type' && issue.input === undefined ? 'is required' : undefined;

/** What a schema makes of the input. Throws `invalid`, naming the first field that is wrong. */
export const parseInput = (schema, input) => {
  const { success, data, error } = schema.safeParse(input ?? {}, { error: describe });
  if (success) return data;
  const [{ path, message, params }] = error.issues;
  const line = typeof path[1] === 'number' && path[0] !== 'tenders' ? { line: path[1] } : {};
  throw invalidField(path.join('.') || 'body', message, { ...line, ...params });
};

/** The id in a route's path. What is not a UUID names no record. */
export const parsePathId = (route, id) => {
  if (!route.path.includes(':id')) return undefined;
  const { success, data } = uuid.safeParse(id);
  if (!success) throw notFound('record');
  return data;
};
