import { withoutLaterEdits } from '../restore/laterEdits.js';
import { claimId, findRow, tableOf } from './findRecord.js';

// A named record is one that people create, edit and delete. Its `kind` has:
// - `type`, and `toRecord(row, actor)`
// - `defaults`, the columns of a new row that the request need not give
// - `toColumns(context, body, before)`, which checks a request and gives the columns it sets
// - where needed, `checkArchivable(context, row)`, `afterSave(context, row, before)`, and
//   `onEdit(context, row, request)`, which also sees the fields that a later edit has replaced

const withoutUndefined = fields =>
  Object.fromEntries(Object.entries(fields).filter(([, value]) => value !== undefined));

/** A flag as it is stored. Undefined stays so, for a field that was left out. */
export const toFlag = value => (value === undefined ? undefined : Number(value));

/** The form in which names are sorted and compared. */
export const nameKeyOf = name => name.toLowerCase();

const nameColumns = name => ({ name, nameKey: nameKeyOf(name) });

/** A new row of a kind, from its id, name and other columns. */
export const newNamedRow = (kind, id, name, columns) => ({
  id,
  ...nameColumns(name),
  archived: 0,
  removed: 0,
  used: 0,
  ...kind.defaults,
  ...withoutUndefined(columns),
});

const announce = async (context, kind, row, before) => {
  await kind.afterSave?.(context, row, before);
  context.touch(kind.type, row.id);
  return kind.toRecord(row, context.actor);
};

/** Stores new rows of a kind, and gives their records. */
export const saveDrafts = async (context, kind, rows) => {
  await context.tables.insertAll(tableOf(kind.type), rows);
  const records = [];
  for (const row of rows) records.push(await announce(context, kind, row));
  return records;
};

export const createNamed = async (context, kind, body) => {
  const id = await claimId(context, kind.type, body.id);
  const row = newNamedRow(kind, id, body.name, (await kind.toColumns?.(context, body)) ?? {});
  return (await saveDrafts(context, kind, [row]))[0];
};

/** Applies a request to a record. Besides its kind's fields, it may set `archived` and `removed`. */
export const changeNamed = async (context, kind, before, given) => {
  await kind.onEdit?.(context, before, given);
  const body = await withoutLaterEdits(context, before, given);
  const columns = {
    archived: body.archived ?? before.archived,
    removed: body.archived ? body.removed : undefined,
  };
  if (columns.archived && !before.archived) await kind.checkArchivable?.(context, before);
  const request = { ...body, ...columns };
  const changes = withoutUndefined({
    ...nameColumns(body.name ?? before.name),
    ...columns,
    ...(await kind.toColumns?.(context, request, before)),
  });
  await context.tables.update(tableOf(kind.type), { id: before.id }, changes);
  return announce(context, kind, { ...before, ...changes }, before);
};

/** Archives a record that has history, and leaves only a tombstone of one that has none. */
export const deleteNamed = async (context, kind) => {
  const before = await findRow(context.tables, kind.type, context.id);
  const columns = { archived: 1, removed: toFlag(!before.used) };
  return { ...(await changeNamed(context, kind, before, columns)), removed: !before.used };
};
