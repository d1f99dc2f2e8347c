import { RuleError } from '../../domain/errors.js';
import { notFound, tableOf } from './findRecord.js';

/** Notes that a record has history, so that it is archived and never removed. */
export const markUsed = async (context, type, row) => {
  if (row.used) return;
  // A tombstone that a queued command names comes back as an archived record.
  await context.store.update(tableOf(type), { id: row.id }, { used: 1, removed: 0 });
  if (row.removed) context.touch(type, row.id);
};

/** The row of a record that a command is about to write history for. It must not be archived. */
export const referTo = async (context, type, id, details) => {
  const row = await context.store.find(tableOf(type), { id });
  // What a re-sent write names was in use at its time, even if it has been deleted since.
  if (!row || (row.removed && !context.isResent)) throw notFound(type, details);
  if (row.archived && !context.isResent) {
    throw new RuleError('archived', `${row.name} is archived`, { ...details, type, id });
  }
  await markUsed(context, type, row);
  return row;
};
