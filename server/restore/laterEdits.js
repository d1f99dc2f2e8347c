import { precompiled } from '../storage/companyTables.js';

const noteEdit = precompiled((db, ...rows) =>
  db
    .insertInto('edits')
    .values(rows.map($ => ({ tenant: $.tenant, recordId: $.recordId, field: $.field, at: $.at })))
    .onConflict(conflict =>
      conflict
        .columns(['tenant', 'recordId', 'field'])
        .doUpdateSet(eb => ({ at: eb.ref('excluded.at') }))
    )
);

/** Gives `isEditedLater(recordId, field)` for some records. Only a re-sent write has later edits. */
export const readLaterEdits = async ({ tables, now, isResent }, recordIds) => {
  const rows = isResent ? await tables.findAll('edits', 'recordId', recordIds) : [];
  const later = new Set(
    rows.filter(row => row.at > now).map(row => `${row.recordId} ${row.field}`)
  );
  return (recordId, field) => later.has(`${recordId} ${field}`);
};

/** Notes the time of a command's edits, each a `{ recordId, field }`. */
export const noteEdits = ({ tables, now }, edits) =>
  tables.runForRows(
    noteEdit,
    edits.map(edit => ({ ...edit, at: now }))
  );

/**
 * Notes the time of a request's changes to a row's columns, and gives the request. From a re-sent
 * one it first takes the fields that have been edited since.
 */
export const withoutLaterEdits = async (context, row, request) => {
  const isEditedLater = await readLaterEdits(context, [row.id]);
  const kept = Object.entries(request).filter(([field]) => !isEditedLater(row.id, field));
  const edits = kept
    .filter(([field, value]) => value !== undefined && field in row && field !== 'id')
    .map(([field]) => ({ recordId: row.id, field }));
  await noteEdits(context, edits);
  return Object.fromEntries(kept);
};
