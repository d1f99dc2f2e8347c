import { sql } from 'kysely';

import { dayStart, shiftDay } from '../../domain/businessDay.js';
import { invalidField } from '../../domain/errors.js';
import { isStorable } from '../../domain/schemas/fields.js';
import { storedRecord } from './columns.js';
import { atMost } from './companyTables.js';

const INTEGER_FIELDS = new Set(['createdOrder', 'seq', 'n', 'at', 'number']);
const MAX_PAGE_BYTES = 4 * 1024 * 1024;

/** The name under which a row holds a column such as `sales.at`. */
export const fieldOf = column => column.split('.').pop();

/** Packs a value into a cursor's text. */
export const encodeCursor = value => Buffer.from(JSON.stringify(value)).toString('base64url');

/** The value in a cursor's text, or undefined when it is not one of ours. */
export const decodeCursor = cursor => {
  try {
    return JSON.parse(Buffer.from(cursor, 'base64url').toString());
  } catch {
    return undefined;
  }
};

const fits = (column, value) =>
  INTEGER_FIELDS.has(fieldOf(column))
    ? Number.isSafeInteger(value)
    : typeof value === 'string' && isStorable(value);

/** Whether a cursor's content is one value of the right type for each of `columns`. */
export const isPosition = (position, columns) =>
  Array.isArray(position) &&
  position.length === columns.length &&
  columns.every((column, index) => fits(column, position[index]));

/** The values of `columns` at which a cursor stands. Throws if it is another list's. */
export const readPosition = (cursor, columns) => {
  const position = decodeCursor(cursor);
  if (!isPosition(position, columns)) throw invalidField('cursor', 'is not a cursor of this list');
  return position;
};

/** Orders a query by `columns` and starts it past `position`, if there is one. */
export const orderedFrom = (query, columns, position, direction = 'asc') => {
  const ordered = columns.reduce((each, column) => each.orderBy(column, direction), query);
  if (!position) return ordered;
  const beyond = direction === 'asc' ? '>' : '<';
  // The first condition adds nothing, but lets an index seek when the columns span tables.
  return ordered
    .where(columns[0], `${beyond}=`, position[0])
    .where(eb => eb(eb.refTuple(...columns), beyond, eb.tuple(...position)));
};

/** Narrows a query to what was made before an instant, if one is given, for `query.$call`. */
export const madeBefore = instant => query =>
  instant ? query.where('at', '<', Date.parse(instant)) : query;

/** Narrows a query to what was made from one day to another, either of which may be left out. */
export const madeOnDays = (from, to) => query =>
  query
    .$if(Boolean(from), rows => rows.where('at', '>=', dayStart(from)))
    .$if(Boolean(to), rows => rows.where('at', '<', dayStart(shiftDay(to, 1))));

/** Narrows a query to the rows of one page, and one more that shows whether another follows. */
export const withinPage = (query, { limit, cursor }, { order, direction }) =>
  orderedFrom(query, order, cursor ? readPosition(cursor, order) : null, direction).$call(
    atMost(limit + 1)
  );

/**
 * A page's request, with its `limit` lowered until its rows are small enough to send at once.
 * `bytes` is an expression for a row's size. A row that is too large alone has a page to itself.
 */
export const limitBySize = async (query, page, { order, direction, bytes }) => {
  const sizes = query.clearSelect().select(bytes.as('bytes'));
  let total = 0;
  const firstOver = (await withinPage(sizes, page, { order, direction }).execute()).findIndex(
    row => (total += row.bytes) > MAX_PAGE_BYTES
  );
  return firstOver < 0 ? page : { ...page, limit: Math.max(firstOver, 1) };
};

/**
 * One page of a query as `{ items, next }`. The `order` columns are unique together;
 * `positionOf(row)` gives their values where a row holds them under other names.
 */
export const readPage = async (query, { limit, cursor }, { order, direction, ...read }) => {
  const { toRecord = row => row, positionOf = row => order.map(column => row[fieldOf(column)]) } =
    read;
  const rows = await withinPage(query, { limit, cursor }, { order, direction }).execute();
  return {
    items: rows.slice(0, limit).map(row => toRecord(row)),
    next: rows.length > limit ? encodeCursor(positionOf(rows[limit - 1])) : null,
  };
};

/** A page, newest first, of the rows that keep their `record` whole: goods receipts and transfers. */
export const readStoredPage = async (rows, page) => {
  const newestFirst = { order: ['seq'], direction: 'desc' };
  const sized = await limitBySize(rows, page, { ...newestFirst, bytes: sql`octet_length(record)` });
  return readPage(rows.select(['seq', 'record']), sized, {
    ...newestFirst,
    toRecord: storedRecord,
  });
};
