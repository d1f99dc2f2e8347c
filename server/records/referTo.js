import { RuleError, notFound } from '../../domain/errors.js';
import { tableOf } from './findRecord.js';

/** Notes that records of a type have history, so that they are archived and never removed. */
export const markUsed = async (context, type, ...rows) => {
  const unused = rows.filter(row => !row.used);
  // A tombstone that a queued command names comes back as an archived record.
  const ids = unused.map(row => row.id);
  await context.tables.updateAll(tableOf(type), 'id', ids, { used: 1, removed: 0 });
  for (const row of unused) if (row.removed) context.touch(type, row.id);
};

/** Throws unless a command may write history for this row: it must exist, and not be archived. */
export const requireActive = (context, type, row, details) => {
  // What a re-sent write names was in use at its time, even if it has been deleted since.
  if (!row || (row.removed && !context.isResent)) throw notFound(type, details);
  if (row.archived && !context.isResent) {
    throw new RuleError('archived', `${row.name} is archived`, { ...details, type, id: row.id });
  }
};

/** The row of an active record that a command is about to write history for. */
export const referTo = async (context, type, id, details) => {
  const row = await context.tables.find(tableOf(type), { id });
  requireActive(context, type, row, details);
  await markUsed(context, type, row);
  return row;
};
