import { precompiled } from '../storage/store.js';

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

const editedSince = async ({ store, now }, recordId) =>
  (await store.findAll('edits', 'recordId', [recordId]))
    .filter(({ at }) => at > now)
    .map(({ field }) => field);

/**
 * Notes the time of a request's changes to a row's columns, and gives the request. From a re-sent
 * one it first takes the fields that have been edited since.
 */
export const withoutLaterEdits = async (context, row, request) => {
  const later = context.isResent ? await editedSince(context, row.id) : [];
  const kept = Object.entries(request).filter(([field]) => !later.includes(field));
  const edits = kept
    .filter(([field, value]) => value !== undefined && field in row && field !== 'id')
    .map(([field]) => ({ recordId: row.id, field, at: context.now }));
  await context.store.runForRows(noteEdit, edits);
  return Object.fromEntries(kept);
};
